import { and, eq, isNotNull, sql } from 'drizzle-orm';
import { groupBy, uniq } from 'es-toolkit/array';
import { sumBy } from 'es-toolkit/math';
import { formatStock, span } from '../../domain/lengths';
import type { Choice } from '../../domain/outcome';
import { apportion } from '../../domain/shares';
import { countOf, nameSome } from '../../domain/text';
import { among } from '../bulk';
import { cuts, panels, rolls, type Cut, type Roll } from '../schema';
import type { Command, Transaction } from '../transaction';
import { findPanels, findRoll, listCodes, namePanels, type FoundPanel } from './find';
import { post, type Posting } from './ledger';

async function returnToMarked(tx: Transaction, ids: readonly string[]): Promise<void> {
  tx.keepsPlaces = true;
  await tx.db
    .update(panels)
    .set({
      status: 'Marked',
      cutLengthMm: null,
      cutAt: null,
      sewnAt: null,
      updatedAt: tx.now,
      rollId: sql`(select id from rolls where id = panels.roll_id and archived_at is null)`,
    })
    .where(among(panels.id, ids));
}

async function spoil(tx: Transaction, ids: readonly string[]): Promise<void> {
  await tx.db.update(cuts).set({ spoiled: true, panelId: null }).where(among(cuts.panelId, ids));
  await returnToMarked(tx, ids);
}

/** A spoiled panel goes back to Marked. Its cloth stays used, and stays in the job's cost. */
export const recutPanels =
  (panelIds: readonly string[]): Command =>
  async (tx) => {
    const spoiled = (await findPanels(tx, panelIds)).filter((panel) => panel.status !== 'Marked');
    if (!spoiled.length) await findPanels(tx, panelIds, 'Cut');
    await spoil(tx, panelIds);
    tx.offerUndo(`${namePanels(spoiled)} marked for recutting. No cloth was put back`);
  };

/** A share of a batch cannot come back alone. Returns the whole batches to revert, and the panels to recut. */
async function splitByBatch(tx: Transaction, chosen: FoundPanel[]) {
  const chosenIds = new Set(chosen.map(({ id }) => id));
  const members = await tx.db
    .select({ cut: cuts, id: panels.id, code: panels.code, status: panels.status })
    .from(cuts)
    .innerJoin(panels, eq(panels.id, cuts.panelId))
    .where(
      and(
        isNotNull(cuts.rollId),
        sql`${cuts.batchId} in (select batch_id from cuts where ${among(sql`panel_id`, [...chosenIds])})`,
      ),
    )
    .orderBy(cuts.entryNo);

  const isShort = (batch: typeof members) => batch.length < (batch[0]?.cut.batchSize ?? 1);
  const batches = Object.values(groupBy(members, ({ cut }) => cut.batchId));
  const partial = batches.filter((batch) => isShort(batch.filter(({ id }) => chosenIds.has(id)))).flat();
  const picked = partial.filter(({ id }) => chosenIds.has(id));
  if (!picked.length) return { members, recut: [] };

  const sewn = partial.filter(({ status }) => status === 'Sewn');
  const obstacle = batches.some(isShort)
    ? ' The whole batch cannot go back either, since some of it was recut or deleted.'
    : sewn.length > 0 && ` To revert the whole batch, first move ${listCodes(sewn)} back to Cut.`;
  const choices: Choice<'batch' | 'recut'>[] = [
    { label: `Revert the whole batch (${countOf(partial.length, 'panel')})`, value: 'batch' },
    { label: picked.length > 1 ? 'Recut these panels' : 'Recut this one', value: 'recut' },
  ];
  const answer = tx.ask({
    title: `${listCodes(picked)} ${picked.length > 1 ? 'were' : 'was'} cut together with other panels`,
    message:
      'One share of a batch cannot go back on the roll. Recutting returns the panel to Marked and puts no cloth back.' +
      (obstacle || ''),
    choices: obstacle ? choices.slice(1) : choices,
  });
  if (answer === 'batch') return { members, recut: [] };
  const left = new Set(partial);
  return { members: members.filter((member) => !left.has(member)), recut: picked };
}

/** The length that stays off the roll because it lives on as offcuts. */
async function keptAsOffcuts(tx: Transaction, parent: Roll, batchIds: string[]): Promise<number> {
  const offcuts = await tx.db
    .select({
      id: rolls.id,
      label: rolls.label,
      lengthMm: rolls.originalLengthMm,
      touched: sql<number>`${rolls.remainingLengthMm} < ${rolls.originalLengthMm}
        or exists (select 1 from reservations where reservations.roll_id = rolls.id and reserved_mm > 0)`,
    })
    .from(cuts)
    .innerJoin(rolls, eq(rolls.fromCutId, cuts.id))
    .where(among(cuts.batchId, batchIds));
  if (!offcuts.length) return 0;

  const ids = offcuts.map(({ id }) => id);
  const lengthMm = sumBy(offcuts, (offcut) => offcut.lengthMm);
  const used = offcuts.some(({ touched }) => touched);
  const choices: Choice<'remove' | 'keep'>[] = [
    { label: 'Delete the offcut and put it all back', value: 'remove' },
    { label: `Keep the offcut, put back ${formatStock(lengthMm, tx.system, 'nearest')} less`, value: 'keep' },
  ];
  const answer = tx.ask({
    title: 'An offcut was kept from this cut',
    message: `${nameSome(offcuts.map(({ label }) => label))} cannot be both an offcut and back on the roll.${used ? ' Some of it is used, or reserved for a job.' : ''}`,
    choices: used ? choices.slice(1) : choices,
  });
  if (answer === 'remove') {
    await tx.db.delete(rolls).where(among(rolls.id, ids));
    return 0;
  }
  // No job has paid for it any more.
  const { priceCents, priceUnit } = parent;
  await tx.db.update(rolls).set({ fromCutId: null, priceCents, priceUnit }).where(among(rolls.id, ids));
  return lengthMm;
}

const countIncluded = (tx: Transaction, roll: Roll, lengthMm: number) =>
  tx.ask({
    title: `${roll.label} was recounted after this cut`,
    message: `Did that count already include these ${formatStock(lengthMm, tx.system, 'nearest')}?`,
    choices: [
      { label: 'Yes, leave the length as it is', value: 'included' },
      { label: 'No, put the cloth back', value: 'missing' },
    ],
  }) === 'included';

/** Puts cloth back on one roll, and says how much. */
async function restore(
  tx: Transaction,
  roll: Roll,
  taken: { cut: Cut; panel: FoundPanel }[],
): Promise<string> {
  const totalOf = (some: typeof taken) => sumBy(some, ({ cut }) => cut.lengthMm);
  const beforeCount = taken.filter(({ cut }) => cut.entryNo < roll.countedAtEntry);
  const counted = new Set(
    totalOf(beforeCount) && countIncluded(tx, roll, totalOf(beforeCount)) ? beforeCount : [],
  );
  const offcutMm = await keptAsOffcuts(tx, roll, uniq(taken.map(({ cut }) => cut.batchId)));

  const due = taken.map((one) => (counted.has(one) ? 0 : one.cut.lengthMm));
  const dueMm = Math.max(0, totalOf(taken) - totalOf([...counted]) - offcutMm);
  const restoredMm = Math.min(dueMm, roll.originalLengthMm - roll.remainingLengthMm);
  const shares = restoredMm ? apportion(restoredMm, due) : [];
  const whyLess = restoredMm < dueMm ? 'Up to the original length' : 'Less the offcut that was kept';

  const postings = taken.map((one, index): Posting => {
    const { cut, panel } = one;
    const mm = shares[index] ?? 0;
    if (mm === cut.lengthMm) return { reason: 'Revert', panel, change: { mm, sixteenths: cut.sixteenths } };
    return {
      reason: 'Revert',
      panel,
      change: span(mm),
      note: counted.has(one) ? 'Already in the recount' : whyLess,
    };
  });
  await post(tx, roll, postings);
  if (restoredMm && roll.archivedAt !== null) {
    await tx.db.update(rolls).set({ archivedAt: null }).where(eq(rolls.id, roll.id));
    tx.warnings.push(`${roll.label} is no longer archived`);
  }
  const amount = restoredMm ? formatStock(restoredMm, tx.system, 'nearest') : 'Nothing';
  return `${amount} put back on ${roll.label}${restoredMm < dueMm ? ', which is now at its original length' : ''}`;
}

/** Cut → Marked, restoring what the cut took. */
export const revertCuts =
  (panelIds: readonly string[]): Command =>
  async (tx) => {
    const chosen = await findPanels(tx, panelIds, 'Cut');
    const { members, recut } = await splitByBatch(tx, chosen);
    const recutIds = new Set(recut.map(({ id }) => id));
    const ids = uniq([...panelIds, ...members.map(({ id }) => id)]);
    const all = ids.length > chosen.length ? await findPanels(tx, ids, 'Cut') : chosen;
    const panelById = new Map(all.map((panel) => [panel.id, panel]));

    const said: string[] = [];
    for (const [rollId, onRoll] of Object.entries(groupBy(members, ({ cut }) => cut.rollId ?? ''))) {
      const taken = onRoll.map(({ cut, id }) => ({ cut, panel: panelById.get(id) as FoundPanel }));
      said.push(await restore(tx, await findRoll(tx, rollId), taken));
    }
    if (recut.length) {
      await spoil(tx, [...recutIds]);
      said.push(`No cloth was put back for ${listCodes(recut)}`);
    }
    if (all.some((panel) => panel.cutLengthMm !== null && !panel.rollId))
      said.push('Nothing was put back on the deleted roll');

    await tx.db.delete(cuts).where(among(cuts.panelId, ids));
    await returnToMarked(tx, ids);
    tx.offerUndo([`${namePanels(all)} back to marked`, ...said].join('. '));
  };
