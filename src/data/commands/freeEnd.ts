import { and, eq, not, sql } from 'drizzle-orm';
import { uniq } from 'es-toolkit/array';
import { clearStart, describeDistance, flawsIn } from '../../domain/flaws';
import { formatNeed, NOTHING, times, type Length } from '../../domain/lengths';
import type { Choice } from '../../domain/outcome';
import { countOf, nameSome } from '../../domain/text';
import { flawsOnRolls } from '../queries/flaws';
import { planPieces, plans, type Roll } from '../schema';
import type { Transaction } from '../transaction';
import { post, type Caution } from './ledger';

// What stands in the way of taking cloth from a roll's free end: a part-cut plan, or a flaw.

/** Names any plan but `ownId` that is part-cut on this roll. Taking other cloth puts it out of date. */
export async function partCutCautions(tx: Transaction, roll: Roll, ownId = ''): Promise<Caution[]> {
  const left = await tx.db
    .select({ projectName: planPieces.projectName })
    .from(plans)
    .crossJoin(planPieces)
    .where(
      and(
        eq(plans.rollId, roll.id),
        eq(plans.state, 'started'),
        not(plans.stale),
        sql`plans.id <> ${ownId} and plan_id = plans.id`,
        eq(planPieces.state, 'waiting'),
      ),
    );
  if (!left.length) return [];
  const jobs = nameSome(uniq(left.map(({ projectName }) => projectName)));
  const text = `The plan for ${jobs} has ${countOf(left.length, 'piece')} still to cut from ${roll.label}. Taking other cloth now puts it out of date.`;
  return [{ title: 'A plan is part-cut on this roll', text }];
}

/** If this length has a flaw in it, asks whether to start past that. Gives the length to skip. */
export async function lengthToSkip(tx: Transaction, roll: Roll, length: Length): Promise<Length> {
  const flaws = await flawsOnRolls(tx.db, [roll.id]);
  const [first, ...others] = flawsIn(flaws, length);
  if (!first) return NOTHING;
  const skip = clearStart(flaws, length);
  const fits = skip + length <= roll.remainingLength;
  const choices: Choice<'past' | 'yes'>[] = [
    { label: `Skip ${formatNeed(skip, tx.system)} and start past it`, value: 'past' },
    { label: 'Cut from the free end', value: 'yes', tone: 'danger' },
  ];
  const where = describeDistance(first, tx.system).toLowerCase();
  const answer = tx.ask({
    title: `This crosses ${others.length ? countOf(others.length + 1, 'flaw') : 'a flaw'} on ${roll.label}`,
    message: `${others.length ? 'The first' : 'It'} is ${where}. ${
      fits
        ? 'Starting past it books the cloth skipped in an entry of its own.'
        : 'Too little clear cloth is left past it.'
    }`,
    choices: fits ? choices : choices.slice(1),
  });
  return answer === 'past' ? skip : NOTHING;
}

/** The skipped cloth belongs to no job. Returns the roll as it then is. */
export async function bookSkipped(tx: Transaction, roll: Roll, skip: Length): Promise<Roll> {
  if (!skip) return roll;
  return (await post(tx, roll, [{ reason: 'Manual', change: times(skip, -1), note: 'Skipped for a flaw' }]))
    .roll;
}
