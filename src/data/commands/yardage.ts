import { eq } from 'drizzle-orm';
import { keyBy } from 'es-toolkit/array';
import { formatStock, longer, minus, NOTHING, plus, times, type Length } from '../../domain/lengths';
import { isSliver } from '../../domain/stock';
import { countOf, nameSome, tidyLine } from '../../domain/text';
import { countProblem, reasonProblem, takeProblem } from '../../domain/validation';
import { among } from '../bulk';
import { reservations, rolls, type Roll } from '../schema';
import { reservationId } from '../settle';
import { refuse, refuseProblems, type Command, type Transaction } from '../transaction';
import { findOpenRoll, findProject, findRoll } from './find';
import { bookSkipped, lengthToSkip, partCutCautions } from './freeEnd';
import {
  confirmDespite,
  confirmSlivers,
  lastEntryNo,
  leftOn,
  post,
  postCounts,
  refuseOvercut,
  reservedCautions,
  sliverCautions,
  warnIfLow,
  type Counted,
} from './ledger';
import { refuseOutgrown } from './waste';

/** What one roll was found to measure. */
export interface RollCount {
  rollId: string;
  length: Length;
  /** A roll that measures more than its label gets that as its original length. */
  raiseOriginal?: boolean;
  /** Its remaining length when it was measured. If that has changed since, the count is out of date. */
  onRecord?: Length;
}

/** The rules of a recount. Among many rolls, `detail` names the one that is refused. */
async function checkedCount(
  tx: Transaction,
  roll: Roll,
  count: RollCount,
  detail?: string,
): Promise<Counted> {
  const { length, raiseOriginal = false } = count;
  refuseProblems({ length: countProblem(length, roll.originalLength, raiseOriginal, tx.settings) }, detail);
  if (length > roll.originalLength) await refuseOutgrown(tx, roll, { width: roll.width, length });
  return { roll, length, originalLength: longer(length, roll.originalLength) };
}

/** A recount of one roll. */
export const adjustYardage =
  (rollId: string, length: Length, reason: string, raiseOriginal = false): Command =>
  async (tx) => {
    const roll = await findRoll(tx, rollId);
    const counted = await checkedCount(tx, roll, { rollId, length, raiseOriginal });
    refuseProblems({ reason: reasonProblem(reason) });
    confirmSlivers(tx, length);
    await postCounts(tx, [counted], tidyLine(reason));
    tx.offerUndo(leftOn({ ...roll, remainingLength: length }, tx));
  };

export interface Recount {
  /** How many rolls measured what was on record. */
  same: number;
  changed: { id: string; label: string; was: Length; now: Length }[];
  /** The ids of rolls that were left as they are, being deleted or changed since they were measured. */
  outOfDate: string[];
}

/** Recounts many rolls. If one figure is refused, none is booked. A roll that is the same gets an entry of 0. */
export const recountRolls =
  (counts: readonly RollCount[], reason = 'Stock count'): Command<Recount> =>
  async (tx) => {
    refuseProblems({ reason: reasonProblem(reason) });
    if (!counts.length) refuse('No rolls have been counted');
    const ids = counts.map(({ rollId }) => rollId);
    const found = keyBy(await tx.db.select().from(rolls).where(among(rolls.id, ids)), ({ id }) => id);
    const counted = new Map<string, Counted>();
    const outOfDate: string[] = [];
    for (const count of counts) {
      const { rollId, onRecord } = count;
      const roll = found[rollId];
      if (onRecord !== undefined && onRecord !== roll?.remainingLength) outOfDate.push(rollId);
      else if (!roll) refuse('One of these rolls has been deleted');
      else if (counted.has(rollId)) refuse(`${roll.label} is counted twice`);
      else counted.set(rollId, await checkedCount(tx, roll, count, `Roll ${roll.label}`));
    }

    const changed = [...counted.values()]
      .map(({ roll: { id, label, remainingLength }, length }) => ({
        id,
        label,
        was: remainingLength,
        now: length,
      }))
      .filter(({ was, now }) => was !== now);
    const slivers = changed.filter(({ now }) => isSliver(now, tx.system));
    const [caution] = sliverCautions(tx, slivers[0]?.now);
    if (caution) {
      const text = `That is very little for ${nameSome(slivers.map(({ label }) => label))}. Check the figure and its unit.`;
      confirmDespite(tx, [{ ...caution, text }], 'Yes, that is right');
    }
    await postCounts(tx, [...counted.values()], tidyLine(reason));
    if (counted.size) tx.offerUndo(`${countOf(counted.size, 'roll')} counted`);
    return { same: counted.size - changed.length, changed, outOfDate };
  };

/** Takes cloth that is for no job, so every reservation stands before it. */
export async function takeOff(tx: Transaction, roll: Roll, length: Length, note: string): Promise<Roll> {
  refuseProblems({ length: takeProblem(length, tx.system) });
  refuseOvercut(tx, roll, length, 'length');
  const skip = await lengthToSkip(tx, roll, length);
  const cautions = [
    ...sliverCautions(tx, length),
    ...(await partCutCautions(tx, roll)),
    ...(await reservedCautions(tx, roll, [{ projectId: null, length: plus(skip, length) }])),
  ];
  confirmDespite(tx, cautions, 'Use it anyway');
  const from = await bookSkipped(tx, roll, skip);
  const posted = await post(tx, from, [{ reason: 'Manual', change: times(length, -1), note }]);
  warnIfLow(tx, posted.roll);
  return posted.roll;
}

export const recordUse =
  (rollId: string, length: Length, reason: string): Command =>
  async (tx) => {
    refuseProblems({ reason: reasonProblem(reason) });
    const after = await takeOff(tx, await findRoll(tx, rollId), length, tidyLine(reason));
    const left = tx.warnings.length ? '' : `. ${leftOn(after, tx)}`;
    tx.offerUndo(`Used ${formatStock(length, tx.system, 'up')}${left}`);
  };

/** `length` is what the job is to have held from now on. 0 releases the hold. */
export const setHold =
  (rollId: string, projectId: string, length: Length): Command =>
  async (tx) => {
    const roll = await findOpenRoll(tx, rollId);
    const project = await findProject(tx, projectId);
    if (project.status === 'Sewn')
      refuse(`${project.name} is Sewn, so it reserves nothing`, { field: 'projectId' });
    if (length) refuseProblems({ length: takeProblem(length, tx.system) });
    const id = reservationId(rollId, projectId);
    const [was] = await tx.db.select().from(reservations).where(eq(reservations.id, id));
    if (length !== was?.holdLeft) confirmSlivers(tx, length);

    // A change to a hold that is part-used keeps count of those cuts, so that reverting one gives it back.
    const hold =
      length && was?.holdLeft
        ? { hold: plus(minus(was.hold, was.holdLeft), length), holdAfterEntry: was.holdAfterEntry }
        : { hold: length, holdAfterEntry: await lastEntryNo(tx, rollId) };
    await tx.db
      .insert(reservations)
      .values({ id, rollId, projectId, place: 0, reserved: NOTHING, holdLeft: NOTHING, ...hold })
      .onConflictDoUpdate({ target: reservations.id, set: { holdLeft: NOTHING, ...hold } });

    const stock = (held: Length) => formatStock(held, tx.system, 'up');
    const before =
      length && was?.holdLeft && was.holdLeft !== length ? `, in place of ${stock(was.holdLeft)}` : '';
    tx.offerUndo(
      `${length ? `${stock(length)} held` : 'Hold released'} on ${roll.label} for ${project.name}${before}`,
    );
  };
