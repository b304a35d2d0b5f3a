import { pick } from 'es-toolkit/object';
import { isEqual } from 'es-toolkit/predicate';
import { boundsOf, isRectangle, type Point } from '../geometry';
import { cutLength, cutWidth } from './calculators';
import { formatSizes, mm, NOTHING, toMm, type Length, type UnitSystem } from './lengths';
import type { Pattern } from './pattern';
import type { PanelDraft } from './records';
import { finishedLineOf } from './shape';
import { codeKey, withSuffix } from './text';
import { LIMITS } from './validation';

// How a maker's pieces become a project's panels.

/** All that decides how a panel is cut. */
export type PanelCut = Pick<PanelDraft, 'width' | 'length' | 'seamAllowance' | 'shape'>;

export const cutOf = (panel: PanelCut): PanelCut =>
  pick(panel, ['width', 'length', 'seamAllowance', 'shape']);

export const isSameCut = (a: PanelCut, b: PanelCut) => isEqual(cutOf(a), cutOf(b));

/** A part of an assembly is cut from this roll, or else from any cloth of this width. */
export interface PartCloth {
  rollId: string | null;
  width: Length;
  /** Left clear along each edge, so that a plan with that edge margin holds the cloths. */
  margin?: Length;
}

/**
 * Where a remade panel is cut from. One that the person moved to another roll stays there, until its part is given
 * a new roll or it grows too wide. `own` is the roll that it is on, if that is in use.
 */
export function clothFor(
  cut: PanelCut,
  own: { id: string; width: Length } | undefined,
  part: { before: PartCloth; now: PartCloth },
): PartCloth {
  const { before, now } = part;
  const stays = own && now.rollId === before.rollId && (!now.rollId || cutWidth(cut) <= own.width);
  return stays ? { rollId: own.id, width: own.width } : now;
}

/** Whether a maker's sizes are typed in feet and inches, as a sail's are, rather than in inches alone. */
export const isMeasuredInFeet = (kind: string) =>
  ['shade-sail', 'cross-cut-sail', 'sail-finishing'].includes(kind);

/**
 * What a panel would be now, had it not been cut before its assembly changed. It takes effect if the panel goes
 * back to Marked. `as` is null if the assembly no longer has that piece.
 */
export interface Remake {
  as: PanelCut | null;
  rollId: string | null;
}

/** Rounds to the nanometre, which drops floating-point error and keeps every typed length exact. */
const exact = (points: readonly Point[]) => points.map(([x, y]): Point => [toMm(mm(x)), toMm(mm(y))]);

/** The panel that holds a pattern. A rectangle with one allowance and nothing to mark is the plain panel. */
export function panelCutOf(pattern: Pattern): PanelCut {
  const { edges, marks, cutLine } = pattern;
  const finished = finishedLineOf(pattern);
  const seamAllowance = mm(edges[0]?.allowanceMm ?? 0);
  if (
    isRectangle(finished) &&
    seamAllowance <= LIMITS.allowance &&
    edges.every(({ allowanceMm }) => mm(allowanceMm) === seamAllowance) &&
    marks.every(({ kind }) => kind === 'grain line')
  ) {
    const { minX, minY, maxX, maxY } = boundsOf(finished);
    return { width: mm(maxY - minY), length: mm(maxX - minX), seamAllowance, shape: null };
  }
  const { maxX, maxY } = boundsOf(cutLine);
  const stored: Pattern = {
    edges: edges.map((edge) => ({ ...edge, points: exact(edge.points) })),
    marks: marks.map(({ kind, points, label }) => ({ kind, points: exact(points), ...(label && { label }) })),
    cutLine: exact(cutLine),
  };
  return {
    width: mm(maxY),
    length: mm(maxX),
    seamAllowance: NOTHING,
    shape: { kind: 'pattern', pattern: stored },
  };
}

/** The code itself if it is free, or else the first free one of `code (2)`, `code (3)` and so on. */
export function freeCode(code: string, takenKeys: ReadonlySet<string>): string {
  let free = withSuffix(code, '', LIMITS.code);
  for (let count = 2; takenKeys.has(codeKey(free)); count++)
    free = withSuffix(code, ` (${count})`, LIMITS.code);
  return free;
}

/** Says how a cut panel differs from what its assembly now needs. */
export function describeMismatch(panel: PanelCut & { code: string }, { as }: Remake, system: UnitSystem) {
  if (!as) return `${panel.code} is no longer needed.`;
  const [cut, wanted] = [panel, as].map(({ shape }) => shape?.kind === 'pattern' && shape.pattern.edges);
  if (cut && isEqual(cut, wanted)) return `${panel.code} is cut right, but its marks have changed.`;
  const [was, now] = [panel, as].map((each) => formatSizes(cutWidth(each), cutLength(each), system));
  return was === now
    ? `${panel.code} is still cut from ${now}, but its outline, allowances or marks have changed.`
    : `${panel.code} was cut ${was}, and should now be cut ${now}.`;
}
