import { eq } from 'drizzle-orm';
import { groupBy } from 'es-toolkit/array';
import { formatNeed, minus, NOTHING, shorter, totalOf, type Length } from '../../domain/lengths';
import type { Choice } from '../../domain/outcome';
import { apportion } from '../../domain/shares';
import { spanOfOffcuts, usedOf } from '../../domain/stock';
import { nameSome } from '../../domain/text';
import { among, updateAll } from '../bulk';
import { offcutsFrom } from '../queries/offcuts';
import { cuts, rolls, type Cut, type Roll } from '../schema';
import type { Transaction } from '../transaction';
import type { FoundPanel } from './find';
import { post, type Posting } from './ledger';

interface Share {
  cut: Cut;
  panel: FoundPanel;
  /** What it took from the roll. */
  due: Length;
  /** Set if other pieces of its plan stay cut. They share whatever does not go back. */
  planGoesOn: boolean;
}

/** The shares that one cut took off the roll. */
interface Batch {
  id: string;
  shares: Share[];
  length: Length;
}

/**
 * The length that lives on in offcuts left the roll through this cut, so it stays in the job's total, with no panel.
 * The offcuts then still cost nothing, and that cloth is counted once.
 */
async function leaveWithJobs({ db }: Transaction, { shares }: Batch, kept: Length): Promise<void> {
  const lengths = apportion(
    kept,
    shares.map(({ cut }) => BigInt(cut.length)),
  );
  const rows = shares.map(({ cut: { id, length: was, costMillicents: cost } }, index) => {
    const length = lengths[index] ?? NOTHING;
    return {
      id,
      panelId: null,
      length,
      wasteMm2: 0,
      costMillicents: cost && Math.round((cost * length) / was),
    };
  });
  await updateAll(db, cuts, rows);
}

/** For each batch, the length that stays off the roll because it lives on in offcuts. */
async function keptAsOffcuts(
  tx: Transaction,
  roll: Roll,
  batches: Batch[],
  counted: Set<Batch>,
): Promise<Map<Batch, Length>> {
  const batchIds = batches.map(({ id }) => id);
  const offcuts = await offcutsFrom(tx.db, batchIds);
  if (!offcuts.length) return new Map();

  const byBatch = groupBy(offcuts, (offcut) => offcut.batchId);
  const spanIn = ({ id, length }: Batch) => spanOfOffcuts(byBatch[id] ?? [], { width: roll.width, length });
  const withheld = totalOf(batches, (batch) => (counted.has(batch) ? NOTHING : spanIn(batch)));
  const less = `${formatNeed(withheld, tx.system)} less`;
  const [unused, gone] = (['unused', 'deleted'] as const).map((state) =>
    offcuts.every((offcut) => offcut.state === state),
  );
  const [offcut, is] = offcuts.length > 1 ? ['offcuts', 'are'] : ['offcut', 'is'];
  const keepBack = gone ? `Put back ${less}` : `Keep the ${offcut}, put back ${less}`;
  const choices: Choice<'remove' | 'keep'>[] = [
    { label: `Delete the ${offcut}${withheld ? ' and put it all back' : ''}`, value: 'remove' },
    { label: withheld ? keepBack : gone ? 'Back to marked' : `Keep the ${offcut}`, value: 'keep' },
  ];
  const names = nameSome(offcuts.map(({ label }) => label));
  const answer = tx.ask({
    title: `${offcuts.length > 1 ? 'Offcuts were' : 'An offcut was'} kept from this cut`,
    message: gone
      ? `${names} ${is} used and deleted, so that cloth cannot go back on the roll.`
      : `${names} cannot be both kept and back on the roll.${unused ? '' : ' Some of that cloth is used, or reserved for a job.'}`,
    choices: unused ? choices : choices.slice(1),
  });
  if (answer === 'remove') {
    await tx.db.delete(rolls).where(
      among(
        rolls.id,
        offcuts.map(({ id }) => id),
      ),
    );
    return new Map();
  }
  for (const batch of batches)
    if (byBatch[batch.id] && !batch.shares[0]?.planGoesOn) await leaveWithJobs(tx, batch, spanIn(batch));
  return new Map(batches.map((batch) => [batch, spanIn(batch)]));
}

/** The batches whose cloth is in the roll's length already, because it was counted after they were cut. */
function inRecount(tx: Transaction, roll: Roll, batches: Batch[]): Batch[] {
  const earlier = batches.filter(({ shares }) => shares.some(({ cut }) => cut.entryNo < roll.countedAtEntry));
  const length = totalOf(earlier, (batch) => batch.length);
  if (!length) return [];
  const answer = tx.ask({
    title: `${roll.label} was recounted after this cut`,
    message: `Did that count already include these ${formatNeed(length, tx.system)}?`,
    choices: [
      { label: 'Yes, leave the length as it is', value: 'included' },
      { label: 'No, put the cloth back', value: 'missing' },
    ],
  });
  return answer === 'included' ? earlier : [];
}

/** Puts batches back on their roll. Says how much cloth that was, and gives the length of each that is uncut again. */
export async function putBack(tx: Transaction, roll: Roll, taken: Share[]) {
  const batches = Object.entries(groupBy(taken, ({ cut }) => cut.batchId)).map(([id, shares]): Batch => ({
    id,
    shares,
    length: totalOf(shares, ({ due }) => due),
  }));
  const counted = new Set(inRecount(tx, roll, batches));
  const kept = await keptAsOffcuts(tx, roll, batches, counted);

  const returned = new Map(
    batches.map((batch) => [batch.id, minus(batch.length, kept.get(batch) ?? NOTHING)]),
  );

  let [room, isFull] = [usedOf(roll), false];
  const postings = batches.flatMap((batch) => {
    const uncut = returned.get(batch.id) ?? NOTHING;
    const due = counted.has(batch) ? NOTHING : uncut;
    const restored = shorter(due, room);
    room = minus(room, restored);
    isFull ||= restored < due;
    const lengths = batch.shares.map((share) => share.due);
    const changes = restored === batch.length ? lengths : apportion(restored, lengths.map(BigInt));
    const whyLess = restored < due ? 'Up to the original length' : 'Less the offcut that was kept';
    const note = restored === batch.length ? null : counted.has(batch) ? 'Already in the recount' : whyLess;
    return batch.shares.map(({ panel }, index): Posting => ({
      reason: 'Revert',
      panel,
      note,
      change: changes[index] ?? NOTHING,
      atFreeEnd: index ? NOTHING : uncut,
    }));
  });
  await post(tx, roll, postings);

  const restored = totalOf(postings, ({ change }) => change);
  if (restored && roll.archivedAt !== null) {
    await tx.db.update(rolls).set({ archivedAt: null }).where(eq(rolls.id, roll.id));
    tx.warnings.push(`${roll.label} is no longer archived`);
  }
  const amount = restored ? formatNeed(restored, tx.system) : 'Nothing';
  const said = `${amount} put back on ${roll.label}${isFull ? ', which is now at its original length' : ''}`;
  return { said, returned };
}
