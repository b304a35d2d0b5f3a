import { isDay } from './days';
import { formatExact, formatLength, formatStock, type LengthKind, type UnitSystem } from './lengths';
import type { PanelDraft, PanelSize, ProjectDraft, RollDraft, Settings } from './records';

/** Forms, file imports, commands and the schema all take their limits from here. */
export const LIMITS = {
  widthMm: 10_000,
  lengthMm: 60_000,
  longestRollMm: 500_000,
  allowanceMm: 100,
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

type Limits = Pick<Settings, 'unitSystem' | 'longestRollMm'>;

function found<Draft>(checks: Partial<Record<keyof Draft, string | undefined>>): Problems<Draft> {
  return Object.fromEntries(Object.entries(checks).filter(([, problem]) => problem)) as Problems<Draft>;
}

export const textProblem = (text: string | null, most: number) =>
  text !== null && [...text].length > most ? `Use at most ${most} characters` : undefined;

const nameProblem = (text: string, what: string, most: number) =>
  text.trim() ? textProblem(text.trim(), most) : `Enter a ${what}`;

export const reasonProblem = (reason: string) => nameProblem(reason, 'reason', LIMITS.line);

const limitText = (mm: number, kind: LengthKind, system: UnitSystem) =>
  system === 'metric' ? formatExact(mm) : formatLength(mm, kind, system);

export function lengthProblem(mm: number | null, mostMm: number, kind: LengthKind, system: UnitSystem) {
  if (mm === null) return undefined;
  if (!(mm > 0)) return 'Must be greater than 0';
  if (mm > mostMm) return `Cannot be more than ${limitText(mostMm, kind, system)}`;
  return Number.isInteger(mm) ? undefined : 'Must be whole millimetres';
}

export const widthProblem = (mm: number, system: UnitSystem) =>
  lengthProblem(mm, LIMITS.widthMm, 'size', system);

export const edgeProblem = (mm: number | null, system: UnitSystem) =>
  lengthProblem(mm, LIMITS.lengthMm, 'edge', system);

export const stockProblem = (mm: number, { unitSystem, longestRollMm }: Limits) =>
  lengthProblem(mm, longestRollMm, 'stock', unitSystem);

const within = (value: number, most: number) => Number.isInteger(value) && value >= 0 && value <= most;

export const allowanceProblem = (mm: number, system: UnitSystem) =>
  within(mm, LIMITS.allowanceMm)
    ? undefined
    : `Must be between 0 and ${limitText(LIMITS.allowanceMm, 'allowance', system)}`;

export const remainingProblem = (mm: number, originalMm: number, system: UnitSystem) =>
  within(mm, originalMm)
    ? undefined
    : `Must be between 0 and the original length, ${formatStock(originalMm, system)}`;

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
    luffMm: edgeProblem(draft.luffMm, system),
    footMm: edgeProblem(draft.footMm, system),
    leechMm: edgeProblem(draft.leechMm, system),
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
    widthMm: widthProblem(draft.widthMm, limits.unitSystem),
    originalLengthMm: stockProblem(draft.originalLengthMm, limits),
    remainingLengthMm:
      draft.originalLengthMm > 0
        ? remainingProblem(draft.remainingLengthMm, draft.originalLengthMm, limits.unitSystem)
        : undefined,
    dyeLot: textProblem(draft.dyeLot, LIMITS.label),
    shelf: textProblem(draft.shelf, LIMITS.label),
    priceCents: within(draft.priceCents ?? 0, LIMITS.priceCents) ? undefined : 'Too large for a price',
  });

export const sizeProblems = (size: PanelSize, system: UnitSystem) =>
  found<PanelSize>({
    widthMm: widthProblem(size.widthMm, system),
    lengthMm: lengthProblem(size.lengthMm, LIMITS.lengthMm, 'size', system),
    seamAllowanceMm: allowanceProblem(size.seamAllowanceMm, system),
  });

function shapeProblem({ shape, widthMm, lengthMm }: PanelDraft): string | undefined {
  if (shape?.kind === 'taper')
    return shape.endWidthMm > 0 && shape.endWidthMm < widthMm
      ? undefined
      : 'The narrow end must be greater than 0 and less than the width';
  if (shape?.kind !== 'imported') return undefined;
  const inside = shape.points.every(([x, y]) => x >= 0 && x < lengthMm + 1 && y >= 0 && y < widthMm + 1);
  return inside && shape.points.length >= 3 ? undefined : 'The outline does not match the width and length';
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
    lowThresholdMm: within(settings.lowThresholdMm, LIMITS.longestRollMm)
      ? undefined
      : `Must be between 0 and ${formatStock(LIMITS.longestRollMm, unitSystem)}`,
    defaultSeamAllowanceMm: allowanceProblem(settings.defaultSeamAllowanceMm, unitSystem),
    longestRollMm:
      settings.longestRollMm >= LIMITS.lengthMm && within(settings.longestRollMm, LIMITS.longestRollMm)
        ? undefined
        : `Must be between ${formatStock(LIMITS.lengthMm, unitSystem, 'up')} and ${formatStock(LIMITS.longestRollMm, unitSystem)}`,
  });

/** An original length cannot be less than what has been used of it. */
export const usedProblem = (originalMm: number, usedMm: number, system: UnitSystem) =>
  originalMm > 0 && originalMm < usedMm
    ? `${formatStock(usedMm, system, 'up')} of this roll is used already`
    : undefined;

export const offcutProblems = (
  offcut: { label: string; widthMm: number; lengthMm: number },
  system: UnitSystem,
) =>
  found<typeof offcut>({
    label: nameProblem(offcut.label, 'label', LIMITS.label),
    widthMm: widthProblem(offcut.widthMm, system),
    lengthMm: lengthProblem(offcut.lengthMm, LIMITS.lengthMm, 'size', system),
  });
