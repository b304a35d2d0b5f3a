import { and, count, eq, isNull } from 'drizzle-orm';
import { pick } from 'es-toolkit/object';
import { formatStock, NOTHING, span, toSixteenths } from '../../domain/lengths';
import type { RollDraft } from '../../domain/records';
import { countOf, searchKey, sortKey, tidied } from '../../domain/text';
import { rollProblems, usedProblem } from '../../domain/validation';
import { insertAll } from '../bulk';
import { entries, panels, plans, reservations, rolls, type Roll } from '../schema';
import { refuseProblems, type Command, type Transaction } from '../transaction';
import { findRoll } from './find';
import { post, type Posting } from './ledger';

const DRAFT_FIELDS = [
  'label',
  'material',
  'color',
  'weightOz',
  'weightUnit',
  'widthMm',
  'originalLengthMm',
  'remainingLengthMm',
  'dyeLot',
  'shelf',
  'priceCents',
  'priceUnit',
  'oneWay',
] as const satisfies (keyof RollDraft)[];

/** `storedLengthMm` is always allowed, so that lowering "Longest roll" never locks a longer roll. */
export function checkedRoll(tx: Transaction, given: RollDraft, storedLengthMm = 0, detail?: string) {
  const draft = tidied(pick(given, DRAFT_FIELDS), 'label');
  const longestRollMm = Math.max(tx.settings.longestRollMm, storedLengthMm);
  refuseProblems(rollProblems(draft, { ...tx.settings, longestRollMm }), detail);
  const findBy = [draft.label, draft.material, draft.color, draft.dyeLot, draft.shelf].filter(Boolean);
  return { ...draft, searchKey: searchKey(findBy.join(' ')), sortKey: sortKey(draft.label) };
}

export const newRoll = (tx: Transaction, roll: ReturnType<typeof checkedRoll>) => ({
  ...roll,
  id: tx.newId(),
  remainingSixteenths: toSixteenths(roll.remainingLengthMm),
  countedAtEntry: 0,
  isOffcut: false,
  createdAt: tx.now,
});

/** All arrive or none. Returns their ids. */
export const addRolls =
  (drafts: readonly RollDraft[]): Command<string[]> =>
  async (tx) => {
    const added = drafts.map((draft) =>
      newRoll(tx, checkedRoll(tx, draft, 0, drafts.length > 1 ? `Roll ${draft.label}` : undefined)),
    );
    await insertAll(tx.db, rolls, added);
    await insertAll(
      tx.db,
      entries,
      added
        .filter((roll) => roll.remainingLengthMm < roll.originalLengthMm)
        .map((roll) => ({
          id: tx.newId(),
          rollId: roll.id,
          entryNo: 1,
          deltaMm: roll.remainingLengthMm - roll.originalLengthMm,
          originalDeltaMm: 0,
          balanceMm: roll.remainingLengthMm,
          reason: 'Manual' as const,
          note: 'Already part-used',
          createdAt: tx.now,
        })),
    );
    if (added.length > 1) tx.report(`${countOf(added.length, 'roll')} added`);
    return added.map(({ id }) => id);
  };

/** A new original length moves the remaining length with it, unless a counted length is given too. */
export async function changeLengths(
  tx: Transaction,
  roll: Roll,
  originalLengthMm: number,
  counted?: { lengthMm: number; note: string },
): Promise<Roll> {
  const originalChangeMm = originalLengthMm - roll.originalLengthMm;
  const changeMm = counted ? counted.lengthMm - roll.remainingLengthMm - originalChangeMm : 0;
  const note = counted?.note ?? 'Original length changed';
  const posting: Posting = {
    reason: 'Manual',
    change: counted ? span(changeMm) : NOTHING,
    originalChangeMm,
    note,
  };
  const posted = await post(tx, roll, [posting]);
  if (counted)
    await tx.db
      .update(rolls)
      .set({ countedAtEntry: posted.firstEntryNo, remainingSixteenths: toSixteenths(counted.lengthMm) })
      .where(eq(rolls.id, roll.id));
  return posted.roll;
}

/** A length that the person did not touch is left out, so that a stale form cannot write it back. */
export type RollEdit = Omit<RollDraft, 'originalLengthMm' | 'remainingLengthMm'> & Partial<RollDraft>;

export const updateRoll =
  (id: string, edit: RollEdit): Command =>
  async (tx) => {
    const stored = await findRoll(tx, id);
    const newOriginalMm = edit.originalLengthMm ?? stored.originalLengthMm;
    const usedMm = stored.originalLengthMm - stored.remainingLengthMm;
    if (edit.remainingLengthMm === undefined)
      refuseProblems({ originalLengthMm: usedProblem(newOriginalMm, usedMm, tx.system) });

    const lengths = {
      originalLengthMm: newOriginalMm,
      remainingLengthMm: edit.remainingLengthMm ?? newOriginalMm - usedMm,
    };
    const { originalLengthMm, remainingLengthMm, ...fields } = checkedRoll(
      tx,
      { ...edit, ...lengths },
      stored.originalLengthMm,
    );
    await tx.db.update(rolls).set(fields).where(eq(rolls.id, id));

    const recounted = remainingLengthMm !== originalLengthMm - usedMm;
    if (!recounted && originalLengthMm === stored.originalLengthMm) return;
    const counted = recounted
      ? { lengthMm: remainingLengthMm, note: 'Length edited on the roll form' }
      : undefined;
    await changeLengths(tx, stored, originalLengthMm, counted);
    tx.offerUndo(`${fields.label} now has ${formatStock(remainingLengthMm, tx.system)}`);
  };

async function panelsOn({ db }: Transaction, rollId: string) {
  const [row] = await db
    .select({ all: count(), cut: count(panels.cutAt) })
    .from(panels)
    .where(eq(panels.rollId, rollId));
  return { cut: row?.cut ?? 0, marked: (row?.all ?? 0) - (row?.cut ?? 0) };
}

const needAnotherRoll = (marked: number) =>
  marked > 0 && `${countOf(marked, 'Marked panel')} will need another roll.`;

export const deleteRoll =
  (id: string): Command =>
  async (tx) => {
    const { label } = await findRoll(tx, id);
    const { cut, marked } = await panelsOn(tx, id);
    tx.confirm(
      `Delete ${label}?`,
      [
        cut > 0 && `The ${countOf(cut, 'panel')} cut from it will be kept, with no roll.`,
        needAnotherRoll(marked),
        'Its statement is deleted. To keep that, archive the roll instead.',
      ],
      'Delete',
      'danger',
    );
    await tx.db.delete(rolls).where(eq(rolls.id, id));
    tx.offerUndo(`${label} deleted`);
  };

/** An archived roll keeps its history, and has nothing waiting on it. */
export const setArchived =
  (id: string, archived: boolean): Command =>
  async (tx) => {
    const { label, remainingLengthMm } = await findRoll(tx, id);
    if (archived) {
      const { marked } = await panelsOn(tx, id);
      const held = await tx.db.delete(reservations).where(eq(reservations.rollId, id)).returning();
      if (marked || held.some(({ holdLeftMm }) => holdLeftMm))
        tx.confirm(
          `Archive ${label}?`,
          [
            `It still has ${formatStock(remainingLengthMm, tx.system)}, and its reservations are released.`,
            needAnotherRoll(marked),
          ],
          'Archive',
        );
      await tx.db.delete(plans).where(eq(plans.rollId, id));
      await tx.db
        .update(panels)
        .set({ rollId: null, updatedAt: tx.now })
        .where(and(eq(panels.rollId, id), isNull(panels.cutAt)));
    }
    await tx.db
      .update(rolls)
      .set({ archivedAt: archived ? tx.now : null })
      .where(eq(rolls.id, id));
    tx.offerUndo(archived ? `${label} archived` : `${label} is back in the list`);
  };
