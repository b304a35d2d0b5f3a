import { openLoft } from '../../../test/loft';
import { layOut, plan } from '../../../test/plans';
import { mm, toMm } from '../../domain/lengths';

const flawAt = (alongMm, acrossMm = 0, widthMm = 1500) => ({
  along: mm(alongMm),
  length: mm(100),
  across: mm(acrossMm),
  width: mm(widthMm),
  note: null,
});

async function flawed(...flaws) {
  const loft = await openLoft();
  const [rollId, projectId] = [await loft.addRoll(), await loft.addProject()];
  for (const flaw of flaws) await loft.must('addFlaw', rollId, flaw);
  return {
    ...loft,
    rollId,
    projectId,
    add: (count, lengthMm, changes) =>
      loft.addPanels(projectId, count, { rollId, length: mm(lengthMm), ...changes }),
    distances: async () => (await loft.read('rollFlaws', rollId)).map(({ along }) => toMm(along)),
    entries: async () => (await loft.statement(rollId)).map(({ delta, note }) => [toMm(delta), note]),
  };
}

test('a flaw at 7 m is at 4 m after a 3 m cut, and back at 7 m after a revert', async () => {
  const { must, answering, add, distances, rollId } = await flawed(flawAt(7000));
  const ids = await add(1, 3000);
  await must('cutPanels', ids);
  expect(await distances()).toEqual([4000]);
  await must('revertCuts', ids);
  expect(await distances()).toEqual([7000]);

  await must('cutPanels', ids);
  await must('adjustYardage', rollId, mm(9000), 'Recount');
  expect(await distances()).toEqual([4000]);
  await answering(['included'], 'revertCuts', ids);
  expect(await distances()).toEqual([7000]);
});

test('a cut that would cross flaws offers to start past them, in an entry of its own', async () => {
  const { run, answering, add, distances, entries, project, projectId } = await flawed(
    flawAt(1000),
    flawAt(2500),
  );
  const ids = await add(1, 2000);
  expect((await run('cutPanels', ids)).question).toMatchObject({
    title: 'This crosses a flaw on Dacron 1',
    choices: [{ label: 'Skip 2.60 m and start past it' }, { label: 'Cut from the free end' }],
  });
  await answering(['past'], 'cutPanels', ids);
  expect(await entries()).toEqual([
    [-2600, 'Skipped for a flaw'],
    [-2000, null],
  ]);
  expect([await distances(), (await project(projectId)).cloth.used]).toEqual([[], mm(2000)]);
});

test('so does a use, unless too little cloth lies past the flaw', async () => {
  const { run, answering, rollId, entries } = await flawed(flawAt(1000));
  expect((await run('recordUse', rollId, mm(9000), 'Repair')).question.choices).toHaveLength(1);
  await answering(['past'], 'recordUse', rollId, mm(1001), 'Repair');
  expect(await entries()).toEqual([
    [-1100, 'Skipped for a flaw'],
    [-1001, 'Repair'],
  ]);
});

test('an offcut that is taken off the roll keeps its flaws', async () => {
  const { must, read, rollId, distances } = await flawed(flawAt(1500), flawAt(5000));
  await must('recordUse', rollId, mm(500), 'Repair');
  const { value } = await must('keepOffcut', rollId, {
    label: 'End',
    width: mm(1500),
    length: mm(2000),
    batchId: null,
  });
  expect([await read('rollFlaws', value), await distances()]).toMatchObject([[{ along: mm(1000) }], [2500]]);
});

test.each([
  [flawAt(10_000), 'along'],
  [flawAt(0, 1500, 10), 'across'],
  [flawAt(0, 1000, 600), 'width'],
  [{ ...flawAt(0), length: 0 }, 'length'],
])('a flaw that is not on the roll is refused (%#)', async (flaw, field) => {
  const { run, rollId } = await flawed();
  expect(await run('addFlaw', rollId, flaw)).toMatchObject({ kind: 'refused', field });
});

test.each([{}, { gap: mm(10) }, { straightCuts: true }])(
  'a plan nests round a flaw, with %j',
  async (options) => {
    const it = await flawed(flawAt(2500));
    await it.add(2, 2000);
    const id = await plan(it, { projectId: it.projectId }, it.rollId, options);
    for (const number of [1, 2]) {
      const { stale, flaws, length } = await it.read('planDetail', id);
      expect([stale, flaws]).toEqual([false, [{ x: 2500, y: 0, l: 100, w: 1500 }]]);
      expect(length).toBe(mm(4600) + (options.gap ?? 0));
      expect((await it.run('cutPiece', id, number)).kind).toBe('done');
    }
    expect((await it.read('planDetail', id)).flaws).toHaveLength(1);
  },
);

test('a plan goes out of date when a flaw is added under an uncut piece, and not in its waste', async () => {
  const it = await flawed();
  await it.add(1, 2000, { shape: { kind: 'triangle', square: false } });
  const id = await plan(it, { projectId: it.projectId }, it.rollId);
  expect((await it.must('addFlaw', it.rollId, flawAt(1000, 0, 100))).warnings).toEqual([]);
  expect((await it.must('addFlaw', it.rollId, flawAt(1000, 650, 100))).warnings).toHaveLength(1);
  expect(await it.read('planDetail', id)).toMatchObject({
    stale: true,
    staleNote: 'A flaw lies under piece 1.',
  });
});

test('or when another cut moves one under it', async () => {
  const it = await flawed(flawAt(3000));
  await it.add(1, 2000);
  const id = await plan(it, { projectId: it.projectId }, it.rollId);
  await it.must('recordUse', it.rollId, mm(1000), 'Repair');
  expect((await it.read('planDetail', id)).stale).toBe(false);
  await it.must('recordUse', it.rollId, mm(50), 'Repair');
  expect((await it.read('planDetail', id)).stale).toBe(true);
});

test('a layout is not saved if a flaw was marked during the search', async () => {
  const it = await flawed();
  await it.add(1, 2000);
  const { save } = await layOut(it, { projectId: it.projectId }, it.rollId);
  await it.must('addFlaw', it.rollId, flawAt(500));
  expect((await save()).message).toBe('Dacron 1 changed during the search');
});

test('a split keeps off the flaws of both rolls', async () => {
  const it = await flawed(flawAt(1000));
  await it.must('addFlaw', await it.addRoll({ label: 'Second' }), flawAt(500));
  await it.add(4, 3000);
  const { parts, save } = await layOut(it, { projectId: it.projectId }, it.rollId, { split: true });
  expect(parts.map(({ length }) => toMm(length))).toEqual([7100, 6600]);
  expect((await save()).kind).toBe('done');
});
