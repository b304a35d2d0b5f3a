import { eq } from 'drizzle-orm';
import { formatStock, minus, NOTHING, plus, times, type Length } from '../../domain/lengths';
import { tidyLine } from '../../domain/text';
import { reasonProblem, remainingProblem, stockProblem, takeProblem } from '../../domain/validation';
import { reservations, type Roll } from '../schema';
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
  refuseOvercut,
  reservedCautions,
  sliverCautions,
  warnIfLow,
} from './ledger';
import { changeLengths } from './rolls';

/** A recount. With `raiseOriginal`, a roll that measures more than its label gets that as its original length. */
export const adjustYardage =
  (rollId: string, length: Length, reason: string, raiseOriginal = false): Command =>
  async (tx) => {
    const roll = await findRoll(tx, rollId);
    const raised = raiseOriginal && length > roll.originalLength;
    refuseProblems({
      length: raised
        ? stockProblem(length, tx.settings)
        : remainingProblem(length, roll.originalLength, tx.system),
      reason: reasonProblem(reason),
    });
    const original = raised ? length : roll.originalLength;
    const after = await changeLengths(tx, roll, original, { length, note: tidyLine(reason) });
    tx.offerUndo(leftOn(after, tx));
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
    tx.offerUndo(`Used ${formatStock(length, tx.system, 'nearest')}${left}`);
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
