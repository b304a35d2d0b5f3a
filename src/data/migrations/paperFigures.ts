import { groupBy, maxBy } from 'es-toolkit/array';
import { clamp, sumBy } from 'es-toolkit/math';

// Schema 3 rounded every length to a millimetre. These work out, in nanometres, what an imperial loft had typed.

export const MM = 1_000_000;
export const SIXTEENTH = 1_587_500;
const YARD = 914_400_000;

/** The multiple of `step` that rounds to that many millimetres, if there is one. */
function multipleAt(mm: number, step: number): number | undefined {
  const nm = Math.round((Math.abs(mm) * MM) / step) * step;
  return Math.round(nm / MM) === Math.abs(mm) ? Math.sign(mm) * nm : undefined;
}

export const asSixteenths = (mm: number) => multipleAt(mm, SIXTEENTH) ?? mm * MM;

export const asYards = (mm: number) => multipleAt(mm, YARD / 100) ?? mm * MM;

const sixteenthsIn = (mm: number) => Math.sign(mm) * Math.round((Math.abs(mm) * MM) / SIXTEENTH);

export interface OldRoll {
  id: string;
  isOffcut: number;
  originalMm: number;
  remainingMm: number;
  /** A second balance, from which each cut was taken as it was on paper. */
  remainingSixteenths: number;
  countedAtEntry: number;
}

export interface OldEntry {
  rollId: string;
  entryNo: number;
  deltaMm: number;
  originalDeltaMm: number;
  balanceMm: number;
  /** Null for a cut or a revert. */
  manualNote: string | null;
}

export interface OldCut {
  id: string;
  rollId: string | null;
  batchId: string;
  entryNo: number;
  mm: number;
  sixteenths: number;
  /** It took just its panel's length, so nothing was typed for it. */
  isOwnLength: number;
}

/** Each cut's length by its id. A batch that comes to a twentieth of a yard had that typed as the length used. */
export function paperLengthsOf(cuts: OldCut[]): Map<string, number> {
  return new Map(
    Object.values(groupBy(cuts, ({ batchId }) => batchId)).flatMap((batch) => {
      const [mm, sixteenths] = [sumBy(batch, (cut) => cut.mm), sumBy(batch, (cut) => cut.sixteenths)];
      const typed =
        !batch.every((cut) => cut.isOwnLength) && sixteenthsIn(mm) === sixteenths
          ? multipleAt(mm, YARD / 20)
          : undefined;
      const difference = typed === undefined ? 0 : typed - sixteenths * SIXTEENTH;
      const largest = maxBy(batch, (cut) => cut.sixteenths);
      return batch.map((cut) => [cut.id, cut.sixteenths * SIXTEENTH + (cut === largest ? difference : 0)]);
    }),
  );
}

/** Cloth that was used for no job was typed in yards or in inches. An offcut was always typed as a size. */
const paperChangeOf = ({ deltaMm, manualNote }: OldEntry) =>
  (manualNote?.includes('Kept as offcut') ? undefined : multipleAt(deltaMm, YARD / 100)) ??
  asSixteenths(deltaMm);

/** Starts from the roll's last measured length, and makes each later change as it was on paper. */
export function paperBalanceOf(
  roll: OldRoll,
  entries: OldEntry[],
  cuts: OldCut[],
  cutLengths: Map<string, number>,
) {
  const asOriginal = roll.isOffcut ? asSixteenths : asYards;
  const original = asOriginal(roll.originalMm);
  if (roll.remainingMm === roll.originalMm) return { original, remaining: original };
  if (roll.remainingMm === 0) return { original, remaining: 0 };

  const measured =
    entries.find(({ entryNo }) => entryNo === roll.countedAtEntry) ??
    entries.find(({ entryNo, manualNote }) => entryNo === 1 && manualNote === 'Already part-used');
  const isLater = ({ entryNo }: { entryNo: number }) => entryNo > (measured?.entryNo ?? 0);
  const [later, laterCuts] = [entries.filter(isLater), cuts.filter(isLater)];
  const manual = later.filter(({ manualNote }) => manualNote !== null);
  const grownMm = sumBy(later, (entry) => entry.originalDeltaMm);
  const originalThen = asOriginal(roll.originalMm - grownMm);
  const startMm = measured?.balanceMm ?? roll.originalMm - grownMm;
  const start = measured ? asYards(startMm) : originalThen;

  // The second balance knows of every cut, even those of deleted jobs. A change to the original length reset it,
  // and then the cuts on record serve, with the ledger's own figures for the rest.
  const recorded = sumBy(laterCuts, (cut) => cut.sixteenths);
  const onRecord = new Set(laterCuts.map(({ entryNo }) => entryNo));
  const unrecorded = later.filter(({ entryNo, manualNote }) => manualNote === null && !onRecord.has(entryNo));
  const inSixteenths = (some: OldEntry[]) => sumBy(some, (entry) => sixteenthsIn(entry.deltaMm));
  const cutSixteenths = grownMm
    ? recorded - inSixteenths(unrecorded)
    : sixteenthsIn(startMm) + inSixteenths(manual) - roll.remainingSixteenths;
  const cut = (cutSixteenths - recorded) * SIXTEENTH + sumBy(laterCuts, ({ id }) => cutLengths.get(id) ?? 0);

  const remaining = start + original - originalThen + sumBy(manual, paperChangeOf) - cut;
  // Where part of the history is known only to the millimetre, a balance that near a round figure is that figure.
  const isRough = start % (YARD / 100) !== 0 || inSixteenths(unrecorded) !== 0;
  const round = Math.round(remaining / (YARD / 20)) * (YARD / 20);
  const isRound = isRough && remaining % SIXTEENTH !== 0 && Math.abs(remaining - round) <= SIXTEENTH / 2;
  return { original, remaining: clamp(isRound ? round : remaining, 0, original) };
}
