import { and, count, eq, isNull } from 'drizzle-orm';
import { pick } from 'es-toolkit/object';
import { clothKey } from '../../domain/cloth';
import { formatStock, longer, minus, NOTHING, type Length } from '../../domain/lengths';
import type { RollDraft } from '../../domain/records';
import { usedOf } from '../../domain/stock';
import { countOf, searchKey, sortKey, tidied } from '../../domain/text';
import { rollProblems, usedProblem } from '../../domain/validation';
import { insertAll } from '../bulk';
import { IS_USED } from '../queries/offcuts';
import { cuts, entries, panels, plans, reservations, rolls, spentOffcuts, type Roll } from '../schema';
import { dropPlans } from '../settlePlans';
import { refuseProblems, type Command, type Transaction } from '../transaction';
import { findRoll } from './find';
import { confirmSlivers, post, postCounts } from './ledger';
import { refuseOutgrown } from './waste';

const DRAFT_FIELDS = [
  'label',
  'material',
  'color',
  'weightOz',
  'weightUnit',
  'width',
  'originalLength',
  'remainingLength',
  'dyeLot',
  'shelf',
  'priceCents',
  'priceUnit',
  'oneWay',
  'product',
  'notes',
] as const satisfies (keyof RollDraft)[];

const searchKeyOf = ({ label, product, material, color, dyeLot, shelf, notes }: RollDraft) =>
  searchKey([label, product, material, color, dyeLot, shelf, notes].filter(Boolean).join(' '));

/** `storedLength` is always allowed, so that lowering "Longest roll" never locks a longer roll. */
export function checkedRoll(tx: Transaction, given: RollDraft, storedLength = NOTHING, detail?: string) {
  const draft = tidied(pick(given, DRAFT_FIELDS), 'label');
  const longestRoll = longer(tx.settings.longestRoll, storedLength);
  refuseProblems(rollProblems(draft, { ...tx.settings, longestRoll }), detail);
  return { ...draft, searchKey: searchKeyOf(draft), sortKey: sortKey(draft.label) };
}

export const newRoll = (tx: Transaction, roll: ReturnType<typeof checkedRoll>) => ({
  ...roll,
  id: tx.newId(),
  countedAtEntry: 0,
  isOffcut: false,
  createdAt: tx.now,
});

/** All arrive or none, and an import can be undone. Returns their ids. */
export const addRolls =
  (drafts: readonly RollDraft[], from: 'import' | 'form' = 'import'): Command<string[]> =>
  async (tx) => {
    const added = drafts.map((draft) =>
      newRoll(tx, checkedRoll(tx, draft, NOTHING, drafts.length > 1 ? `Roll ${draft.label}` : undefined)),
    );
    confirmSlivers(tx, ...added.flatMap((roll) => [roll.originalLength, roll.remainingLength]));
    await insertAll(tx.db, rolls, added);
    await insertAll(
      tx.db,
      entries,
      added
        .filter((roll) => roll.remainingLength < roll.originalLength)
        .map((roll) => ({
          id: tx.newId(),
          rollId: roll.id,
          entryNo: 1,
          delta: minus(roll.remainingLength, roll.originalLength),
          originalDelta: NOTHING,
          balance: roll.remainingLength,
          reason: 'Manual' as const,
          note: 'Already part-used',
          createdAt: tx.now,
        })),
    );
    const message = `${added.length === 1 ? added[0]?.label : countOf(added.length, 'roll')} added`;
    if (from === 'import') tx.offerUndo(message);
    else tx.report(message);
    return added.map(({ id }) => id);
  };

/** A new original length moves the remaining length with it, unless a counted length is given too. */
async function changeLengths(tx: Transaction, roll: Roll, originalLength: Length, counted?: Length) {
  const originalChange = minus(originalLength, roll.originalLength);
  if (originalChange > 0) await refuseOutgrown(tx, roll, { width: roll.width, length: originalLength });
  confirmSlivers(tx, originalChange && originalLength, counted);
  if (counted !== undefined)
    return postCounts(tx, [{ roll, length: counted, originalLength }], 'Length edited on the roll form');
  const note = 'Original length changed';
  await post(tx, roll, [{ reason: 'Manual', change: NOTHING, originalChange, note }]);
}

/**
 * A roll that is described anew holds the cloth that it always did. Its cuts take the new key, so that they still
 * count against other dye lots, and those of its offcuts that were named as it was take its product name.
 */
async function renameCloth(tx: Transaction, was: Roll, now: Roll): Promise<void> {
  const key = clothKey(now);
  if (key !== clothKey(was)) await tx.db.update(cuts).set({ clothKey: key }).where(eq(cuts.rollId, now.id));
  if (now.product === was.product) return;
  for (const offcut of await tx.db.select().from(rolls).where(eq(rolls.parentRollId, now.id))) {
    if (offcut.product !== was.product) continue;
    const named = { ...offcut, product: now.product };
    await tx.db
      .update(rolls)
      .set({ product: named.product, searchKey: searchKeyOf(named) })
      .where(eq(rolls.id, offcut.id));
    await renameCloth(tx, offcut, named);
  }
}

/** A length that the person did not touch is left out, so that a stale form cannot write it back. */
export type RollEdit = Omit<RollDraft, 'originalLength' | 'remainingLength'> & Partial<RollDraft>;

export const updateRoll =
  (id: string, edit: RollEdit): Command =>
  async (tx) => {
    const stored = await findRoll(tx, id);
    const newOriginal = edit.originalLength ?? stored.originalLength;
    const used = usedOf(stored);
    if (edit.remainingLength === undefined)
      refuseProblems({ originalLength: usedProblem(newOriginal, used, tx.system) });

    const lengths = {
      originalLength: newOriginal,
      remainingLength: edit.remainingLength ?? minus(newOriginal, used),
    };
    const { originalLength, remainingLength, ...fields } = checkedRoll(
      tx,
      { ...stored, ...edit, ...lengths },
      stored.originalLength,
    );
    if (fields.width > stored.width)
      await refuseOutgrown(tx, stored, { width: fields.width, length: originalLength }, 'width');
    await tx.db.update(rolls).set(fields).where(eq(rolls.id, id));
    await renameCloth(tx, stored, { ...stored, ...fields });

    const recounted = remainingLength !== originalLength - used;
    if (!recounted && originalLength === stored.originalLength) return;
    await changeLengths(tx, stored, originalLength, recounted ? remainingLength : undefined);
    tx.offerUndo(`${fields.label} now has ${formatStock(remainingLength, tx.system)}`);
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
    const roll = await findRoll(tx, id);
    const { label, fromCutId, width, originalLength: length } = roll;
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
    if (fromCutId && (await tx.db.$count(rolls, and(eq(rolls.id, id), IS_USED))))
      await tx.db.insert(spentOffcuts).values({ id, fromCutId, label, width, length });
    await tx.db.delete(rolls).where(eq(rolls.id, id));
    tx.offerUndo(`${label} deleted`);
  };

/** An archived roll keeps its history, and has nothing waiting on it. */
export const setArchived =
  (id: string, archived: boolean): Command =>
  async (tx) => {
    const { label, remainingLength } = await findRoll(tx, id);
    if (archived) {
      const { marked } = await panelsOn(tx, id);
      const held = await tx.db.delete(reservations).where(eq(reservations.rollId, id)).returning();
      if (marked || held.some(({ holdLeft }) => holdLeft))
        tx.confirm(
          `Archive ${label}?`,
          [
            `It still has ${formatStock(remainingLength, tx.system)}, and its reservations are released.`,
            needAnotherRoll(marked),
          ],
          'Archive',
        );
      const onRoll = await tx.db.select({ id: plans.id }).from(plans).where(eq(plans.rollId, id));
      await dropPlans(
        tx.db,
        onRoll.map((plan) => plan.id),
      );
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
