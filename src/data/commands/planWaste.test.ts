import { openLoft } from '../../../test/loft';
import { plan } from '../../../test/plans';
import { mm, toMm } from '../../domain/lengths';
import { checkRecords } from '../queries/check';

/** Plans rectangles, each `[width, length]` in millimetres, on a 10 m roll that is 1,500 wide. */
async function planned(sizes, options = {}) {
  const loft = await openLoft();
  const [rollId, projectId] = [await loft.addRoll({ priceCents: 1000 }), await loft.addProject()];
  for (const [width, length] of sizes)
    await loft.addPanel(projectId, { rollId, width: mm(width), length: mm(length) });
  const id = await plan(loft, { projectId }, rollId, options);
  return {
    ...loft,
    id,
    rollId,
    detail: () => loft.read('planDetail', id),
    async cut(...numbers) {
      for (const number of numbers) await loft.must('cutPiece', id, number);
    },
    async figures() {
      expect(await loft.database.read(checkRecords())).toEqual([]);
      const [roll, { cloth }] = [await loft.roll(rollId), await loft.project(projectId)];
      return { left: toMm(roll.remainingLength), used: toMm(cloth.used), cents: cloth.costCents };
    },
  };
}

const THREE_IN_FILE = Array(3).fill([800, 2000]);

async function withOffcut() {
  const it = await planned(THREE_IN_FILE);
  await it.cut(1, 2, 3);
  const { batchId } = await it.detail();
  await it.must('keepOffcut', it.rollId, { label: 'Strip', width: mm(700), length: mm(500), batchId });
  return it;
}

test('an offcut that is typed by hand must be clear of the flaws in the waste', async () => {
  const it = await planned(THREE_IN_FILE);
  await it.must('addFlaw', it.rollId, {
    along: mm(2500),
    length: mm(100),
    across: mm(1100),
    width: mm(100),
    note: null,
  });
  await it.cut(1, 2, 3);
  const { batchId } = await it.detail();
  const keep = (width, length) =>
    it.run('keepOffcut', it.rollId, { label: 'Strip', width: mm(width), length: mm(length), batchId });
  expect((await keep(700, 3500)).message).toMatch(/has a flaw in it/);
  expect((await keep(700, 3400)).kind).toBe('done');
  expect((await keep(700, 2600)).message).toMatch(/has a flaw in it/);
  expect((await keep(700, 2500)).kind).toBe('done');
});

test('an offcut is held back once, however many pieces go back', async () => {
  const { answering, id, figures } = await withOffcut();
  for (const [number, left] of [
    [3, 5500],
    [2, 7500],
    [1, 9500],
  ]) {
    await answering(['keep'], 'uncutPiece', id, number);
    expect(await figures()).toMatchObject({ left, used: 10_000 - left });
  }
});

test('deleting that offcut puts back what was held for it', async () => {
  const { answering, id, figures } = await withOffcut();
  await answering(['keep'], 'uncutPiece', id, 3);
  await answering(['remove'], 'uncutPiece', id, 2);
  expect(await figures()).toEqual({ left: 8000, used: 2000, cents: 2000 });
});

test('a piece that goes back after a change of price leaves the cost as it was before it', async () => {
  const { cut, must, roll, rollId, id, figures } = await planned(THREE_IN_FILE);
  await cut(1);
  await must('updateRoll', rollId, { ...(await roll(rollId)), priceCents: 2000 });
  await cut(2);
  await must('uncutPiece', id, 2);
  expect(await figures()).toEqual({ left: 8000, used: 2000, cents: 2000 });
});

test.each([
  [false, 6000],
  [true, 2000],
])('with straight cuts %s, the offcut on offer is %i mm long', async (straightCuts, length) => {
  const { must, read, id } = await planned(THREE_IN_FILE, { straightCuts });
  await must('cutPlan', id);
  expect(await read('largestOffcut', id)).toMatchObject({ width: mm(700), length: mm(length) });
});

test('a spoiled piece is never laid again across a straight cut', async () => {
  const sizes = [
    [800, 1000],
    [800, 1000],
    [800, 1000],
    [1500, 100],
  ];
  const { must, cut, id, detail, sqlite } = await planned([...sizes, [600, 1500]], { straightCuts: true });
  // Three pieces in file are parted by cuts right across, at 1,000 and 2,000, and the long one lies after them.
  const places = { P1: 0, P2: 1000, P3: 2000, P4: 3000, P5: 3100 };
  for (const [index, [code, along]] of Object.entries(places).entries())
    await sqlite.execAsync(`update plan_pieces set along_nm = ${mm(along)}, across_nm = 0, rotation = 0,
      number = ${index + 11}, reach_nm = ${mm([1000, 2000, 3000, 3100, 4600][index])} where code = '${code}'`);
  await sqlite.execAsync(`update plans set length_nm = ${mm(4600)}`);
  await cut(11, 12, 13, 14);
  await must('spoilPiece', id, 15);
  expect((await detail()).pieces.at(-1).placement).toMatchObject({ x: 3100, y: 600 });
});
