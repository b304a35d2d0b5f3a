import { groupBy } from 'es-toolkit/array';
import { describeTooWide, fitsAcross, SPLIT, TOO_WIDE } from '../../domain/calculators';
import { codesOf } from '../../domain/codes';
import { formatNeed, totalOf, type Length } from '../../domain/lengths';
import { layRows, lengthOfRows } from '../../domain/rows';
import { clothAreaOfAll, shareByArea } from '../../domain/shares';
import { countOf } from '../../domain/text';
import { updateAll } from '../bulk';
import { plansHolding } from '../queries/plans';
import { panels, type Roll } from '../schema';
import type { Command, Transaction } from '../transaction';
import { book } from './booking';
import { findPanels, findRoll, namePanels, type FoundPanel } from './find';
import { bookSkipped, lengthToSkip, partCutCautions } from './freeEnd';
import {
  confirmDespite,
  leftOn,
  refuseOvercut,
  reservedCautions,
  sliverCautions,
  warnIfLow,
  type Caution,
} from './ledger';
import { refuseTooShort, tooLongCautions } from './lengthUsed';
import { offerToCutAsPlanned } from './pieces';

/** The panels that come off each roll in one length. Too little cloth is refused before any caution is raised. */
async function batchesOf(tx: Transaction, all: FoundPanel[], corrected: Readonly<Record<string, Length>>) {
  const batches = [];
  for (const [rollId, together] of Object.entries(groupBy(all, (panel) => panel.rollId ?? ''))) {
    if (!rollId) continue;
    const roll = await findRoll(tx, rollId);
    const [laid, used] = [lengthOfRows(layRows(together, roll.width)), corrected[rollId]];
    const length = used ?? laid;
    refuseOvercut(tx, roll, length);
    if (used !== undefined) refuseTooShort(tx, roll, clothAreaOfAll(together), laid, used);
    batches.push({ roll, together, length, used, shares: shareByArea(length, together) });
  }
  return batches;
}

type Batch = Awaited<ReturnType<typeof batchesOf>>[number];

function sizeCautions(
  tx: Transaction,
  all: FoundPanel[],
  { roll, together, length, used }: Batch,
): Caution[] {
  const tooWide = together.filter((panel) => !fitsAcross(panel, roll.width));
  return [
    ...(tooWide.length
      ? [{ title: TOO_WIDE, text: describeTooWide(tooWide, codesOf(all), roll, tx.system) }]
      : []),
    ...(used ? tooLongCautions(tx, roll, together, used, all) : []),
    ...sliverCautions(tx, length),
  ];
}

/**
 * The panels of each roll are cut together, in simple rows, unless they are a plan's and the person cuts them as
 * planned. `used` corrects a roll's length, by its id. Gives `split`, and cuts nothing, if the person would rather
 * split a lone panel that is too wide.
 */
export const cutPanels =
  (panelIds: readonly string[], used: Readonly<Record<string, Length>> = {}): Command<'cut' | 'split'> =>
  async (tx) => {
    const all = await findPanels(tx, panelIds, 'Marked');
    const holding = await plansHolding(tx.db, panelIds);
    const [plan] = holding;
    const asked =
      plan &&
      holding.length === 1 &&
      !Object.keys(used).length &&
      (await offerToCutAsPlanned(tx, plan.id, all));
    if (asked === 'cut') return 'cut';

    const batches = [];
    for (const batch of await batchesOf(tx, all, used))
      batches.push({ ...batch, skip: await lengthToSkip(tx, batch.roll, batch.length) });
    const cautions = batches.flatMap((batch) => sizeCautions(tx, all, batch));
    for (const { roll, shares, skip } of batches) {
      const takes = shares.map(({ panel, share }) => ({ projectId: panel.projectId, length: share }));
      const skipped = takes.slice(0, 1).map((take) => ({ ...take, length: skip }));
      cautions.push(
        ...(await partCutCautions(tx, roll, asked ? plan?.id : undefined)),
        ...(await reservedCautions(tx, roll, [...skipped, ...takes])),
      );
    }
    for (const { length, pieceCount } of asked ? [] : holding)
      cautions.push({
        title: 'Part of a cut plan',
        text: `A plan lays ${countOf(pieceCount, 'panel')} in ${formatNeed(length, tx.system)}. Cutting without it books whole rows, and puts it out of date.`,
      });
    const maySplit = all.length === 1 && cautions.some(({ title }) => title === TOO_WIDE);
    if (!confirmDespite(tx, cautions, 'Cut anyway', maySplit ? SPLIT : undefined)) return 'split';

    const after: Roll[] = [];
    for (const { roll, shares, skip } of batches)
      after.push((await book(tx, await bookSkipped(tx, roll, skip), shares)).roll);
    await updateAll(
      tx.db,
      panels,
      all.flatMap(({ id, rollId }) =>
        rollId ? [] : { id, status: 'Cut' as const, cutAt: tx.now, updatedAt: tx.now },
      ),
    );

    for (const roll of after) warnIfLow(tx, roll);
    const [only] = after;
    const total = totalOf(batches, ({ length }) => length);
    const inAll = after.length > 1 ? `, ${formatNeed(total, tx.system)} in all` : '';
    const left = only && after.length === 1 && !tx.warnings.length ? `. ${leftOn(only, tx)}` : '';
    tx.offerUndo(`${namePanels(all)} cut${inAll}${left}`);
    return 'cut';
  };
