import { and, eq, isNotNull, isNull, sql } from 'drizzle-orm';
import { countBy, groupBy, partition, uniq } from 'es-toolkit/array';
import { NOTHING } from '../../domain/lengths';
import type { Choice } from '../../domain/outcome';
import { countOf, nameSome } from '../../domain/text';
import { among } from '../bulk';
import { HAS_OFFCUTS } from '../queries/offcuts';
import { cuts, panels, projects } from '../schema';
import { refuse, type Command, type Transaction } from '../transaction';
import { findPanels, findRoll, listCodes, namePanels, type FoundPanel } from './find';
import { cutTogether, findPiece } from './pieces';
import { lengthsDue, onlyReverted, reopenPlan, sortOutPieces, type GoingBack } from './piecesBack';
import { putBack } from './puttingBack';
import { offerToReopen } from './reopening';
import { spoilPieces } from './spoiling';

/** A panel whose assembly changed after it was cut comes back as the assembly now has it, or not at all. */
async function takeNewPatterns({ db, warnings }: Transaction, ids: readonly string[]): Promise<void> {
  const outdated = await db
    .select({ id: panels.id, code: panels.code, remake: panels.remake })
    .from(panels)
    .where(and(among(panels.id, ids), isNotNull(panels.remake)));
  const [needed, spare] = partition(outdated, ({ remake }) => !!remake?.as);
  const codesOf = (some: typeof outdated) => nameSome(some.map(({ code }) => code));
  for (const { id, remake } of needed) {
    const rollId = sql`(select id from rolls where id = ${remake?.rollId})`;
    await db
      .update(panels)
      .set({ ...remake?.as, rollId, remake: null })
      .where(eq(panels.id, id));
  }
  if (needed.length) warnings.push(`New pattern for ${codesOf(needed)}`);
  if (!spare.length) return;
  await db.delete(panels).where(
    among(
      panels.id,
      spare.map(({ id }) => id),
    ),
  );
  warnings.push(`Removed ${codesOf(spare)}, no longer needed`);
}

async function returnToMarked(tx: Transaction, ids: readonly string[]): Promise<void> {
  tx.keepsPlaces = true;
  await takeNewPatterns(tx, ids);
  await tx.db
    .update(panels)
    .set({
      status: 'Marked',
      cutLength: null,
      cutAt: null,
      sewnAt: null,
      updatedAt: tx.now,
      rollId: sql`(select id from rolls where id = panels.roll_id and archived_at is null)`,
    })
    .where(among(panels.id, ids));
}

/** Returns how many of the panels were laid again in their plans. */
async function spoil(tx: Transaction, ids: readonly string[], reopenPlans = false): Promise<number> {
  await tx.db.update(cuts).set({ spoiled: true, panelId: null }).where(among(cuts.panelId, ids));
  await returnToMarked(tx, ids);
  return spoilPieces(tx, ids, reopenPlans);
}

/** A spoiled panel goes back to Marked. Its cloth stays used, and stays in the job's cost. */
export const recutPanels =
  (panelIds: readonly string[]): Command =>
  async (tx) => {
    const spoiled = (await findPanels(tx, panelIds)).filter((panel) => panel.status !== 'Marked');
    if (!spoiled.length) await findPanels(tx, panelIds, 'Cut');
    await spoil(tx, panelIds);
    await offerToReopen(tx, spoiled);
    tx.offerUndo(`${namePanels(spoiled)} marked for recutting. No cloth was put back`);
  };

/**
 * A share of a batch cannot come back alone. Returns the whole batches to revert, and the panels to recut. Of a
 * plan, the batch is the pieces that could go back.
 */
async function splitByBatch(tx: Transaction, chosen: FoundPanel[], going: GoingBack[]) {
  const chosenIds = new Set(chosen.map(({ id }) => id));
  const turnOf = new Map(going.flatMap(({ back }) => back.map(({ id, turn }) => [id, turn])));
  const turnSizes = countBy(
    going.flatMap(({ plan, back }) => back.map(({ turn }) => `${plan.batchId}/${turn}`)),
    (key) => key,
  );
  const inBatches = await tx.db
    .select({
      cut: cuts,
      id: panels.id,
      code: panels.code,
      status: panels.status,
      projectId: projects.id,
      projectName: projects.name,
    })
    .from(cuts)
    .innerJoin(panels, eq(panels.id, cuts.panelId))
    .innerJoin(projects, eq(projects.id, panels.projectId))
    .where(
      and(
        isNotNull(cuts.rollId),
        sql`${cuts.batchId} in (select batch_id from cuts where ${among(sql`panel_id`, [...chosenIds])})`,
      ),
    )
    .orderBy(cuts.entryNo);

  const members = inBatches.filter(({ id, cut }) => cut.entryLength === null || turnOf.has(id));
  const keyOf = ({ id, cut }: (typeof members)[number]) => `${cut.batchId}/${turnOf.get(id)}`;
  const isShort = ([first, ...others]: typeof members) =>
    !!first && others.length + 1 < (turnSizes[keyOf(first)] ?? first.cut.batchSize);
  const batches = Object.values(groupBy(members, keyOf));
  const partial = batches.filter((batch) => isShort(batch.filter(({ id }) => chosenIds.has(id)))).flat();
  const picked = partial.filter(({ id }) => chosenIds.has(id));
  if (!picked.length) return { members, recut: [] };

  const sewn = partial.filter(({ status }) => status === 'Sewn');
  const obstacle = batches.some(isShort)
    ? ' The whole batch cannot go back either, since some of it was recut or deleted.'
    : sewn.length > 0 && ` To revert the whole batch, first move ${listCodes(sewn, partial)} back to Cut.`;
  const choices: Choice<'batch' | 'recut'>[] = [
    { label: `Revert the whole batch (${countOf(partial.length, 'panel')})`, value: 'batch' },
    { label: picked.length > 1 ? 'Recut these panels' : 'Recut this one', value: 'recut' },
  ];
  const answer = tx.ask({
    title: `${listCodes(picked, partial)} ${picked.length > 1 ? 'were' : 'was'} cut together with other panels`,
    message:
      'One share of a batch cannot go back on the roll. Recutting returns the panel to Marked and puts no cloth back.' +
      (obstacle || ''),
    choices: obstacle ? choices.slice(1) : choices,
  });
  if (answer === 'batch') return { members, recut: [] };
  const left = new Set(partial);
  return { members: members.filter((member) => !left.has(member)), recut: picked };
}

/** Cut → Marked, restoring what the cut took. */
export const revertCuts =
  (panelIds: readonly string[]): Command =>
  async (tx) => {
    const chosen = await findPanels(tx, panelIds, 'Cut');
    const pieces = await sortOutPieces(tx, chosen);
    const { members, ...split } = await splitByBatch(tx, chosen, pieces.going);
    const going = onlyReverted(pieces.going, new Set(members.map(({ id }) => id)));
    const recut = [...pieces.recut, ...split.recut];
    const recutIds = new Set(recut.map(({ id }) => id));
    const ids = uniq([...panelIds, ...members.map(({ id }) => id)]);
    const all = ids.length > chosen.length ? await findPanels(tx, ids, 'Cut') : chosen;
    const panelById = new Map(all.map((panel) => [panel.id, panel]));

    const said: string[] = [];
    const due = lengthsDue(
      going,
      members.map(({ cut }) => cut),
    );
    for (const [rollId, onRoll] of Object.entries(groupBy(members, ({ cut }) => cut.rollId ?? ''))) {
      const taken = onRoll.map(({ cut, id }) => ({
        cut,
        panel: panelById.get(id) as FoundPanel,
        due: due.get(cut.id) ?? NOTHING,
        planGoesOn: going.some(({ plan, staying }) => plan.batchId === cut.batchId && staying.length),
      }));
      const put = await putBack(tx, await findRoll(tx, rollId), taken);
      said.push(put.said);
      for (const each of going.filter(({ plan }) => plan.rollId === rollId))
        await reopenPlan(tx, each, put.returned.get(each.plan.batchId ?? '') ?? NOTHING);
    }
    if (recut.length) {
      await spoil(tx, [...recutIds]);
      said.push(`No cloth was put back for ${listCodes(recut, all)}`);
    }
    if (all.some((panel) => panel.cutLength !== null && !panel.rollId)) {
      said.push('Nothing was put back on the deleted roll');
      // Offcuts from such a cut are free only as long as the job has paid for it.
      await tx.db
        .update(cuts)
        .set({ panelId: null })
        .where(and(among(cuts.panelId, ids), isNull(cuts.rollId), HAS_OFFCUTS));
    }

    await tx.db.delete(cuts).where(among(cuts.panelId, ids));
    await returnToMarked(tx, ids);
    await offerToReopen(tx, all);
    tx.offerUndo([`${namePanels(all)} back to marked`, ...said].join('. '));
  };

/** Puts a plan's latest piece back, restoring its entry. For an earlier one it offers a recut. */
export const uncutPiece =
  (planId: string, number: number): Command =>
  async (tx) => {
    const { piece } = await findPiece(tx, planId, number);
    if (piece.state !== 'cut')
      refuse(`Piece ${number} is ${piece.state === 'waiting' ? 'not cut' : 'spoiled'}`);
    await revertCuts([piece.id])(tx);
  };

/**
 * Spoils a piece, whether or not it was recorded as cut: its cloth is charged, and its panel is laid again as the
 * plan's last piece. Returns that piece's number, or null if the plan cannot go on and the panel is simply Marked.
 */
export const spoilPiece =
  (planId: string, number: number): Command<number | null> =>
  async (tx) => {
    const { plan, pieces, piece } = await findPiece(tx, planId, number);
    if (piece.state === 'spoiled') refuse(`Piece ${number} is already spoiled`);
    const spoiled = await findPanels(tx, [piece.id]);
    if (piece.state === 'waiting') await cutTogether(tx, plan, pieces, [piece]);
    const next = (await spoil(tx, [piece.id], true)) ? (pieces.at(-1)?.number ?? 0) + 1 : null;
    await offerToReopen(tx, spoiled);
    tx.offerUndo(`${namePanels(spoiled)} ${next ? `laid again as piece ${next}` : 'marked for recutting'}`);
    return next;
  };
