import { sum } from 'es-toolkit';
import { openLoft, projectDraft } from '../../../test/loft';
import { layOut, plan } from '../../../test/plans';
import { option, price } from '../../../test/quotes';
import { lengthOf, mm, toMm } from '../../domain/lengths';
import { orderText } from '../../files/orderText';
import { seededRandom } from '../../planner/random';
import { orderList } from './orders';

const STAMOID = { material: 'Other', product: 'Stamoid Top', color: 'White' };

async function start(unitSystem = 'metric') {
  const loft = await openLoft({ unitSystem });
  const job = await loft.addProject({ name: 'Bimini' });
  const list = () => loft.database.read(orderList());
  return {
    ...loft,
    job,
    list,
    stock: (label, length, changes = {}) =>
      loft.addRoll({ ...STAMOID, label, length: mm(length), ...changes }),
    async need(rollId, lengths, projectId = job) {
      for (const length of lengths) await loft.addPanel(projectId, { rollId, length: mm(length) });
    },
    ordered: async () =>
      (await list()).orders.map(({ name, width, length }) => [toMm(length), name, toMm(width)]),
  };
}

test('the list reads as an order, with its jobs, the low cloths and what it leaves out', async () => {
  const loft = await start('imperial');
  const yards = (amount) => toMm(lengthOf(amount, 'yd'));
  const width = lengthOf(59, 'in');
  const [one, other] = [
    await loft.stock('A', yards(1), { width, dyeLot: '77' }),
    await loft.stock('B', yards(1), { width }),
  ];
  const dodger = await loft.addProject({ name: 'Dodger' });
  await loft.need(one, [yards(3)]);
  await loft.need(other, [yards(2.01)], dodger);
  await loft.addRoll({ color: 'Tanbark', width, length: lengthOf(4, 'yd') });
  await loft.need(null, [500, 500], dodger);
  await loft.need(null, [500], (await loft.must('addProject', projectDraft(), { isQuote: true })).value);
  expect(orderText(await loft.list(), '2027-01-06', 'imperial')).toBe(`Cloth to order, 6 Jan 2027

6 yd of Stamoid Top, white
59 in wide · To match lot 77
For Bimini: 3 yd
For Dodger: 2.01 yd

Running low
- Dacron, tanbark: 59 in wide · 4 yd free

No roll yet
- Dodger: 2 panels`);
});

test('a roll that is a little short needs a whole panel, and a shorter panel still uses its end', async () => {
  const loft = await start();
  const rollId = await loft.stock('A', 5500);
  await loft.need(rollId, [3000, 3000]);
  await loft.need(rollId, [2000], await loft.addProject({ name: 'Later' }));
  expect((await loft.list()).orders).toMatchObject([{ length: mm(3000), jobs: [{ projectName: 'Bimini' }] }]);
});

test('free cloth on another roll covers a panel only if it is the same cloth, and holds it whole', async () => {
  const loft = await start();
  await loft.need(await loft.stock('Short', 1000, { dyeLot: 'A' }), [3000]);
  await loft.stock('Two ends', 2000);
  await loft.stock('Make four', 2000);
  await loft.stock('Narrow', 9000, { width: mm(1300) });
  await loft.stock('Navy', 9000, { color: 'Navy' });
  await loft.stock('Light', 9000, { product: 'Stamoid Light' });
  await loft.must('setArchived', await loft.stock('Archived', 9000), true);
  await loft.need(await loft.stock('Spoken for', 9000), [6500], await loft.addProject());
  const flaw = { along: mm(2500), length: mm(100), across: 0, width: mm(100), note: null };
  await loft.must('addFlaw', await loft.stock('Flawed', 5000), flaw);
  expect(await loft.ordered()).toEqual([[3000, 'Stamoid Top, white', 1500]]);

  await loft.stock('Wider', 3000, { width: mm(2000), dyeLot: 'B' });
  const move = { projectName: 'Bimini', shortRoll: 'Short', length: mm(3000) };
  expect(await loft.list()).toMatchObject({
    orders: [],
    moves: [{ ...move, spareRoll: 'Wider', isOtherLot: true }],
  });
  await loft.stock('Own lot', 30_000, { dyeLot: 'a' });
  expect((await loft.list()).moves).toMatchObject([{ ...move, spareRoll: 'Own lot', isOtherLot: false }]);
});

test('rolls that say nothing of their cloth are not taken for one another', async () => {
  const loft = await start();
  await loft.need(await loft.addRoll({ label: 'Old end', length: mm(1000) }), [2000]);
  await loft.addRoll({ label: 'New', length: mm(50_000) });
  expect(await loft.ordered()).toEqual([[2000, 'the cloth on Old end', 1500]]);
});

test('a short offcut is ordered at the width of its roll, and a hold needs only what it lacks', async () => {
  const loft = await start();
  const rollId = await loft.stock('A', 5000);
  const offcut = { label: 'End', width: mm(600), length: mm(1000), batchId: null };
  const { value: offcutId } = await loft.must('keepOffcut', rollId, offcut);
  await loft.must('setHold', rollId, await loft.addProject(), mm(4400));
  await loft.addPanel(loft.job, { rollId: offcutId, width: mm(500), length: mm(1500) });
  expect(await loft.ordered()).toEqual([[2000, 'Stamoid Top, white', 1500]]);
});

test('an offcut of an offcut is ordered at the width of the first roll', async () => {
  const loft = await start();
  let rollId = await loft.stock('A', 3000);
  for (const size of [1200, 600])
    rollId = (
      await loft.must('keepOffcut', rollId, {
        label: 'End',
        width: mm(size),
        length: mm(size),
        batchId: null,
      })
    ).value;
  await loft.addPanel(loft.job, { rollId, width: mm(500), length: mm(2000) });
  expect(await loft.ordered()).toEqual([[2000, 'Stamoid Top, white', 1500]]);
});

test('a roll that is long enough lacks a panel that its flaws leave no room for', async () => {
  const loft = await start();
  const rollId = await loft.stock('A', 20_000);
  for (const along of [4000, 12_000])
    await loft.must('addFlaw', rollId, {
      along: mm(along),
      length: mm(100),
      across: 0,
      width: mm(1500),
      note: null,
    });
  await loft.need(rollId, [8000]);
  expect(await loft.ordered()).toEqual([[8000, 'Stamoid Top, white', 1500]]);
  // These fill the three clear lengths, the shortest of which comes first.
  await loft.need(rollId, [7900, 7900, 4000]);
  expect(await loft.ordered()).toEqual([[8000, 'Stamoid Top, white', 1500]]);
});

test('cloth that a job needs in order to pass a flaw is not offered to another', async () => {
  const loft = await start();
  const rollId = await loft.stock('Flawed', 7000);
  await loft.must('addFlaw', rollId, {
    along: mm(2000),
    length: mm(100),
    across: 0,
    width: mm(1500),
    note: null,
  });
  await loft.need(rollId, [3000], await loft.addProject());
  await loft.need(await loft.stock('Short', 1000), [3000]);
  expect(await loft.list()).toMatchObject({ orders: [{ length: mm(3000) }], moves: [] });
});

test('a plan that runs off its roll needs enough for the pieces that cross the end', async () => {
  const loft = await start();
  const rollId = await loft.stock('A', 8900);
  await loft.need(rollId, [3000, 3000, 3000]);
  await plan(loft, { projectId: loft.job }, rollId);
  expect((await loft.list()).orders[0].jobs).toMatchObject([{ length: mm(3000) }]);
  await loft.must('adjustYardage', rollId, mm(5900), 'Count');
  expect((await loft.list()).orders[0].jobs).toMatchObject([{ length: mm(6000) }]);
});

test('a job that is split over rolls orders what the planner said, before and after it is saved', async () => {
  const loft = await start();
  const rollId = await loft.stock('A', 8000);
  await loft.stock('B', 4000);
  await loft.need(rollId, [3000, 3000, 3000, 3000]);
  const { parts, save } = await layOut(loft, { projectId: loft.job }, rollId, { split: true });
  expect(parts.at(-1)).toMatchObject({ isNew: true, length: mm(3000) });
  expect((await loft.list()).orders).toMatchObject([{ length: mm(3000) }]);
  await save({ confirm: true });
  expect((await loft.list()).orders).toMatchObject([{ length: mm(3000) }]);
});

test('a shared plan orders its last pieces once, for the jobs that are short', async () => {
  const loft = await start();
  const rollId = await loft.stock('A', 1000);
  for (const job of [loft.job, await loft.addProject({ name: 'Dodger' })])
    await loft.addPanel(job, { rollId, width: mm(700), length: mm(3000) });
  expect((await loft.list()).orders).toMatchObject([{ length: mm(6000), mayNest: true }]);
  await plan(loft, { rollId }, rollId);
  expect((await loft.list()).orders).toMatchObject([
    { mayNest: false, jobs: [{ projectName: 'Bimini and Dodger', length: mm(3000) }] },
  ]);
});

test('a quote that was won says what it was priced on, until it has a roll', async () => {
  const loft = await start();
  const id = await loft.addQuote();
  await loft.need(null, [2000, 2000], id);
  await price(loft, id, [option(1500)]);
  await loft.must('winQuote', id);
  expect(orderText(await loft.list(), '2027-01-06', 'metric')).toMatch(
    /No roll yet\n- Sloop main: 2 panels · Quoted on 4.00\sm, 150\scm wide$/,
  );
  await plan(loft, { projectId: id }, await loft.stock('A', 30_000));
  expect((await loft.list()).withoutRoll).toEqual([]);
});

test('a low roll is listed until the loft has a fuller one of its cloth', async () => {
  const loft = await start();
  await loft.stock('End', 2000);
  await loft.need(await loft.stock('Mostly reserved', 9000), [8000]);
  expect((await loft.list()).low).toMatchObject([{ name: 'Stamoid Top, white', free: mm(3000) }]);
  await loft.stock('Full', 30_000);
  expect((await loft.list()).low).toEqual([]);
});

test('what is ordered and what is in stock always hold every panel', async () => {
  const random = seededRandom(3);
  const upTo = (most) => 1 + Math.floor(random() * most);
  const canCut = ([panel, ...rest], rolls) =>
    !panel || rolls.some((left, at) => left >= panel && canCut(rest, rolls.with(at, left - panel)));
  const outcomes = new Set();
  for (let round = 0; round < 25; round++) {
    const loft = await start();
    const jobs = [loft.job, await loft.addProject()];
    const [rolls, panels, ids] = [[upTo(9000), upTo(9000), upTo(9000)].map((each) => each + 50), [], []];
    for (const length of rolls) ids.push(await loft.stock(`Roll ${ids.length}`, length));
    for (let count = 0; count < 6; count++) {
      panels.push(50 + upTo(4000));
      await loft.need(ids[upTo(2) - 1], panels.slice(-1), jobs[upTo(2) - 1]);
    }
    const { orders, moves } = await loft.list();
    const ordered = sum(orders.map(({ length }) => toMm(length)));
    expect([round, canCut(panels, [...rolls, ordered])]).toEqual([round, true]);
    outcomes.add(`${orders.length > 0} ${moves.length > 0}`);
  }
  expect(outcomes.size).toBeGreaterThan(2);
});

test('a panel that is too wide for its roll still needs one', async () => {
  const loft = await start();
  const rollId = await loft.stock('A', 30_000);
  for (const width of [1500, 1501]) await loft.addPanel(loft.job, { rollId, width: mm(width) });
  await loft.addPanel(loft.job, { rollId, width: mm(2000), length: mm(1500), freeToTurn: true });
  await loft.need(null, [500]);
  expect(orderText(await loft.list(), '2027-01-06', 'metric')).toContain(
    'No roll yet\n- Bimini: 2 panels · 1 too wide for the roll',
  );
});
