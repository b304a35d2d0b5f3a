import { isDay } from './days';
import type { Flaw } from './flaws';
import { formatLength, formatMillimetres, formatSize, formatStock, mm, plus, toMm } from './lengths';
import type { Length, LengthKind, UnitSystem } from './lengths';
import type { PanelDraft, PanelSize, ProjectDraft, RollDraft, Settings } from './records';
import { isDrawn, outlineOf } from './shape';

/** Forms, file imports, commands and the schema all take their limits from here. */
export const LIMITS = {
  width: mm(10_000),
  length: mm(60_000),
  longestRoll: mm(500_000),
  allowance: mm(100),
  name: 60,
  label: 40,
  code: 20,
  line: 120,
  notes: 4000,
  weightOz: 100,
  priceCents: 100_000_000,
  quantity: 500,
} as const;

export const DUPLICATE_CODE = 'This code is already used in this project';

/** A message for each field that is wrong; empty when all is well. */
export type Problems<Draft> = Partial<Record<keyof Draft, string>>;

type Limits = Pick<Settings, 'unitSystem' | 'longestRoll'>;

function found<Draft>(checks: Partial<Record<keyof Draft, string | undefined>>): Problems<Draft> {
  return Object.fromEntries(Object.entries(checks).filter(([, problem]) => problem)) as Problems<Draft>;
}

export const textProblem = (text: string | null, most: number) =>
  text !== null && [...text].length > most ? `Use at most ${most} characters` : undefined;

const nameProblem = (text: string, what: string, most: number) =>
  text.trim() ? textProblem(text.trim(), most) : `Enter a ${what}`;

export const reasonProblem = (reason: string) => nameProblem(reason, 'reason', LIMITS.line);

const limitText = (limit: Length, kind: LengthKind, system: UnitSystem) =>
  system === 'metric' ? formatMillimetres(limit) : formatLength(limit, kind, system);

/** The specification sets its limits in whole millimetres, so 3 15/16 in is within 100 mm. */
const nearestMm = (length: Length) => Math.round(toMm(length));

export function lengthProblem(length: Length | null, most: Length, kind: LengthKind, system: UnitSystem) {
  if (length === null) return undefined;
  if (!(length > 0)) return 'Must be greater than 0';
  if (nearestMm(length) < 1) return 'Must be at least 1 mm';
  return nearestMm(length) > nearestMm(most)
    ? `Cannot be more than ${limitText(most, kind, system)}`
    : undefined;
}

export const widthProblem = (width: Length, system: UnitSystem) =>
  lengthProblem(width, LIMITS.width, 'size', system);

export const panelLengthProblem = (length: Length, system: UnitSystem) =>
  lengthProblem(length, LIMITS.length, 'size', system);

export const edgeProblem = (edge: Length | null, system: UnitSystem) =>
  lengthProblem(edge, LIMITS.length, 'edge', system);

/** For the length of a whole roll. */
export const stockProblem = (length: Length, { unitSystem, longestRoll }: Limits) =>
  lengthProblem(length, longestRoll, 'stock', unitSystem);

/** For a length that is taken from a roll, or held on one. */
export const takeProblem = (length: Length | null, system: UnitSystem) =>
  lengthProblem(length, LIMITS.longestRoll, 'stock', system);

const within = (value: number, most: number) => Number.isInteger(value) && value >= 0 && value <= most;

export const isWithin = (length: Length, most: Length) => length >= 0 && nearestMm(length) <= toMm(most);

export const allowanceProblem = (allowance: Length, system: UnitSystem) =>
  isWithin(allowance, LIMITS.allowance)
    ? undefined
    : `Must be between 0 and ${limitText(LIMITS.allowance, 'allowance', system)}`;

export const remainingProblem = (remaining: Length, original: Length, system: UnitSystem) =>
  within(remaining, original)
    ? undefined
    : `Must be between 0 and the original length, ${formatStock(original, system)}`;

/** For a recount. With `raise`, a roll may measure more than its original length. */
export const countProblem = (length: Length, original: Length, raise: boolean, limits: Limits) =>
  raise && length > original
    ? stockProblem(length, limits)
    : remainingProblem(length, original, limits.unitSystem);

export const reefPercentProblem = (percent: number) =>
  percent >= 1 && percent <= 50 ? undefined : 'Must be between 1 and 50';

export const quantityProblem = (count: number) =>
  count >= 1 && within(count, LIMITS.quantity)
    ? undefined
    : `Enter a whole number from 1 to ${LIMITS.quantity}`;

export const projectProblems = (draft: ProjectDraft, system: UnitSystem) =>
  found<ProjectDraft>({
    name: nameProblem(draft.name, 'name', LIMITS.name),
    clientLabel: textProblem(draft.clientLabel, LIMITS.line),
    luff: edgeProblem(draft.luff, system),
    foot: edgeProblem(draft.foot, system),
    leech: edgeProblem(draft.leech, system),
    dueDate: draft.dueDate === null || isDay(draft.dueDate) ? undefined : 'Not a date',
    notes: textProblem(draft.notes, LIMITS.notes),
  });

export const rollProblems = (draft: RollDraft, limits: Limits) =>
  found<RollDraft>({
    label: nameProblem(draft.label, 'label', LIMITS.label),
    color: textProblem(draft.color, LIMITS.line),
    weightOz:
      draft.weightOz === null || (draft.weightOz > 0 && draft.weightOz <= LIMITS.weightOz)
        ? undefined
        : draft.weightOz > 0
          ? 'Heavier than any cloth. Check the unit'
          : 'Must be greater than 0',
    width: widthProblem(draft.width, limits.unitSystem),
    originalLength: stockProblem(draft.originalLength, limits),
    remainingLength:
      draft.originalLength > 0
        ? remainingProblem(draft.remainingLength, draft.originalLength, limits.unitSystem)
        : undefined,
    dyeLot: textProblem(draft.dyeLot, LIMITS.label),
    shelf: textProblem(draft.shelf, LIMITS.label),
    product: textProblem(draft.product ?? null, LIMITS.name),
    notes: textProblem(draft.notes ?? null, LIMITS.notes),
    priceCents: within(draft.priceCents ?? 0, LIMITS.priceCents) ? undefined : 'Too large for a price',
  });

export const sizeProblems = (size: PanelSize, system: UnitSystem) =>
  found<PanelSize>({
    width: widthProblem(size.width, system),
    length: panelLengthProblem(size.length, system),
    seamAllowance: allowanceProblem(size.seamAllowance, system),
  });

function shapeProblem({ shape, width, length, seamAllowance }: PanelDraft): string | undefined {
  if (shape?.kind === 'taper')
    return shape.endWidth > 0 && shape.endWidth < width
      ? undefined
      : 'The narrow end must be greater than 0 and less than the width';
  if (!isDrawn(shape)) return undefined;
  if (shape.kind === 'pattern' && seamAllowance)
    return 'A pattern has its own allowances, and takes no other';
  const points = outlineOf({ shape, width, length });
  const inside = points.every(([x, y]) => x >= 0 && mm(x) <= length && y >= 0 && mm(y) <= width);
  return inside && points.length >= 3 ? undefined : 'The outline does not match the width and length';
}

export const panelProblems = (draft: PanelDraft, system: UnitSystem) =>
  found<PanelDraft>({
    code: nameProblem(draft.code, 'code', LIMITS.code),
    ...sizeProblems(draft, system),
    shape: shapeProblem(draft),
    notes: textProblem(draft.notes, LIMITS.notes),
  });

export const settingsProblems = ({ unitSystem, ...settings }: Settings) =>
  found<Settings>({
    lowThreshold: isWithin(settings.lowThreshold, LIMITS.longestRoll)
      ? undefined
      : `Must be between 0 and ${formatStock(LIMITS.longestRoll, unitSystem)}`,
    defaultSeamAllowance: allowanceProblem(settings.defaultSeamAllowance, unitSystem),
    longestRoll:
      settings.longestRoll >= LIMITS.length && isWithin(settings.longestRoll, LIMITS.longestRoll)
        ? undefined
        : `Must be between ${formatStock(LIMITS.length, unitSystem, 'up')} and ${formatStock(LIMITS.longestRoll, unitSystem)}`,
  });

/** An original length cannot be less than what has been used of it. */
export const usedProblem = (original: Length, used: Length, system: UnitSystem) =>
  original > 0 && original < used
    ? `${formatStock(used, system, 'up')} of this roll is used already`
    : undefined;

export const offcutProblems = (
  offcut: { label: string; width: Length; length: Length },
  system: UnitSystem,
) =>
  found<typeof offcut>({
    label: nameProblem(offcut.label, 'label', LIMITS.label),
    width: widthProblem(offcut.width, system),
    length: panelLengthProblem(offcut.length, system),
  });

export function flawProblems(
  flaw: Flaw & { note: string | null },
  roll: Pick<RollDraft, 'width' | 'remainingLength'>,
  system: UnitSystem,
) {
  const [width, left] = [formatSize(roll.width, system, 'down'), formatStock(roll.remainingLength, system)];
  const tooWide = nearestMm(plus(flaw.across, flaw.width)) > nearestMm(roll.width);
  return found<typeof flaw>({
    along:
      flaw.along >= 0 && flaw.along < roll.remainingLength
        ? undefined
        : `Must be within the ${left} that is left`,
    length: panelLengthProblem(flaw.length, system),
    across: flaw.across >= 0 && flaw.across < roll.width ? undefined : `The roll is only ${width} wide`,
    width:
      widthProblem(flaw.width, system) ??
      (tooWide && flaw.across < roll.width ? `Runs past the far edge: the roll is ${width} wide` : undefined),
    note: textProblem(flaw.note, LIMITS.line),
  });
}
