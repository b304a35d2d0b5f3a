import { eq, sql } from 'drizzle-orm';
import { groupBy, partition } from 'es-toolkit/array';
import { excess, longer, minus, NOTHING, plus, totalOf, type Length } from '../../domain/lengths';
import { among } from '../bulk';
import { planPieces, plans, rolls, spentOffcuts, type Cut, type Plan } from '../schema';
import type { Transaction } from '../transaction';
import { listCodes, type FoundPanel } from './find';
import { piecesIn, shareAmongJobs, type PieceRow } from './pieces';

/** The pieces of one plan that go back, and those that stay cut or spoiled. */
export interface GoingBack {
  plan: Plan;
  back: PieceRow[];
  staying: PieceRow[];
}

/**
 * A plan's pieces go back latest first, and those of one turn together. Of the chosen panels, gives the ones that
 * the person recuts because later pieces stand in their way, and each plan's pieces that could go back.
 */
export async function sortOutPieces(tx: Transaction, chosen: readonly FoundPanel[]) {
  const ids = new Set(chosen.map(({ id }) => id));
  const holding = await tx.db
    .select()
    .from(plans)
    .where(sql`id in (select plan_id from plan_pieces where state = 'cut' and ${among(sql`id`, [...ids])})`);
  const going: GoingBack[] = [];
  const stuck = new Set<string>();
  for (const plan of holding) {
    const cut = (await piecesIn(tx, plan.id)).filter(({ turn }) => turn !== null);
    const turns = Object.values(groupBy(cut, ({ turn }) => turn ?? 0)).reverse();
    const back: PieceRow[] = [];
    for (const turn of plan.state === 'dropped' ? [] : turns) {
      const picked = turn.filter(({ id }) => ids.has(id)).length;
      if (picked) back.push(...turn);
      if (picked < turn.length) break;
    }
    const inBack = new Set(back);
    const staying = cut.filter((piece) => !inBack.has(piece));
    for (const { id } of staying) if (ids.has(id)) stuck.add(id);
    going.push({ plan, back, staying });
  }
  const recut = chosen.filter(({ id }) => stuck.has(id));
  if (recut.length)
    tx.ask({
      title: `${listCodes(recut, chosen)} cannot go back on the roll`,
      message: `${
        holding.some(({ state }) => state === 'dropped')
          ? 'What a dropped plan has taken stays taken.'
          : 'Only the latest piece of a plan can go back.'
      } Recutting returns a panel to Marked and puts no cloth back.`,
      choices: [{ label: recut.length > 1 ? 'Recut these panels' : 'Recut this one', value: 'recut' }],
    });
  return { going, recut };
}

/** Narrows each plan's pieces to those whose panels do go back in the end. */
export const onlyReverted = (going: readonly GoingBack[], ids: ReadonlySet<string>): GoingBack[] =>
  going.flatMap(({ plan, back: could, staying }) => {
    const [back, left] = partition(could, ({ id }) => ids.has(id));
    return back.length ? { plan, back, staying: [...staying, ...left] } : [];
  });

/**
 * What each cut is due to put back, by its id. A plan's pieces answer for all that it has taken beyond those that
 * stay, so a length that an earlier revert held back for an offcut is not held back twice.
 */
export function lengthsDue(going: readonly GoingBack[], taken: readonly Cut[]): Map<string, Length> {
  const due = new Map(taken.map(({ id, entryLength, length }) => [id, entryLength ?? length]));
  const dueFor = (piece?: PieceRow) => due.get(piece?.cutId ?? '') ?? NOTHING;
  for (const { plan, back, staying } of going) {
    const beyond = excess(plan.charged, staying.map(({ reach }) => reach).reduce(longer, NOTHING));
    due.set(back[0]?.cutId ?? '', plus(dueFor(back[0]), excess(beyond, totalOf(back, dueFor))));
  }
  return due;
}

/** The pieces wait to be cut again. `returned` is the length that has gone back onto the free end. */
export async function reopenPlan(tx: Transaction, { plan, back, staying }: GoingBack, returned: Length) {
  const { db } = tx;
  await db
    .update(planPieces)
    .set({ state: 'waiting', turn: null, cutId: null })
    .where(
      among(
        planPieces.id,
        back.map(({ id }) => id),
      ),
    );
  const charged = minus(plan.charged, returned);
  const cost = plan.costMillicents;
  const changes = staying.length
    ? {
        state: 'started' as const,
        charged,
        costMillicents: cost && Math.round((cost * charged) / plan.charged),
      }
    : { state: 'waiting' as const, charged: NOTHING, costMillicents: null, start: null, batchId: null };
  await db
    .update(plans)
    .set({ ...changes, workedAt: tx.now })
    .where(eq(plans.id, plan.id));
  if (!staying.length) return;
  await shareAmongJobs(tx, { ...plan, ...changes }, staying);
  // The plan's offcuts must be recorded against a cut that stays.
  const leaving = back.map(({ cutId }) => cutId ?? '');
  for (const table of [rolls, spentOffcuts])
    await db.run(sql`update ${table} set from_cut_id = other.id from cuts as other
      where ${among(sql`from_cut_id`, leaving)} and other.batch_id = ${plan.batchId} and not ${among(sql`other.id`, leaving)}`);
}
