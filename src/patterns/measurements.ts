import { formatSize, mm, type Length, type UnitSystem } from '../domain/lengths';
import { LIMITS, lengthProblem } from '../domain/validation';
import { boundsOf } from '../geometry';
import type { Impossible, Piece, Setting } from './assembly';

const WIDEST_HEM = mm(300);

export const impossible = (message: string, ...fields: string[]): Impossible => ({
  ok: false,
  message,
  fields,
});

/** An input, its name as the person sees it, and what is wrong with it, if anything. */
export type Check = readonly [field: string, name: string, problem: string | undefined];

export function firstProblem(checks: readonly Check[]): Impossible | undefined {
  const [field, name, problem] = checks.find((check) => check[2]) ?? [];
  if (!field || !problem) return undefined;
  return impossible(`${name}: ${problem.charAt(0).toLowerCase()}${problem.slice(1)}.`, field);
}

/** For a hem or a pocket, which may be wider than a seam allowance, or nothing at all. */
export const hemProblem = (hem: Length, system: UnitSystem) =>
  hem === 0 ? undefined : lengthProblem(hem, WIDEST_HEM, 'allowance', system);

export const countProblem = (count: number, least: number, most: number) =>
  Number.isInteger(count) && count >= least && count <= most
    ? undefined
    : `Must be a whole number from ${least} to ${most}`;

/** A sentence about the first piece that cannot be a panel on its cloth, if there is one. */
export function sizeProblem(pieces: readonly Piece[], { clothWidths, system }: Setting): string | undefined {
  for (const { code, part, pattern } of pieces) {
    const { maxX, maxY } = boundsOf(pattern.cutLine);
    if (mm(maxY) > clothWidths[part])
      return `${code} is cut ${formatSize(mm(maxY), system, 'up')} wide, and its cloth is ${formatSize(clothWidths[part], system, 'down')} wide.`;
    if (mm(maxX) > LIMITS.length)
      return `${code} is cut ${formatSize(mm(maxX), system, 'up')} long, and no panel can be over ${formatSize(LIMITS.length, system, 'down')}.`;
  }
  return undefined;
}
