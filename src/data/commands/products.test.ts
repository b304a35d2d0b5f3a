import { mm } from '../../domain/lengths';
import { EVERYTHING, openLoft, rollDraft } from '../../../test/loft';

let loft;

beforeEach(async () => (loft = await openLoft()));

const found = async (search) =>
  (await loft.read('rollPage', { search }, EVERYTHING)).map(({ label }) => label);
const edit = async (id, changes) => loft.must('updateRoll', id, { ...(await loft.roll(id)), ...changes });
const keep = async (id, label, length) =>
  (await loft.must('keepOffcut', id, { label, width: mm(500), length: mm(length), batchId: null })).value;

test('a product name and notes are found by search, and go with an offcut', async () => {
  const id = await loft.addRoll({
    label: 'V1',
    product: ' Stamoid Top ',
    notes: 'From Søren\nCrease at the core',
  });
  await loft.addRoll({ label: 'Other roll' });
  expect(await loft.roll(await keep(id, 'End', 900))).toMatchObject({
    product: 'Stamoid Top',
    notes: 'From Søren\nCrease at the core',
  });
  // An edit that does not mention them keeps them.
  await loft.must('updateRoll', id, rollDraft({ label: 'V2' }));
  expect([await found('stamoid'), await found('soren crease')]).toEqual([
    ['V2', 'End'],
    ['V2', 'End'],
  ]);
  expect(await loft.run('addRolls', [rollDraft({ product: 'x'.repeat(61) })])).toMatchObject({
    field: 'product',
  });
});

test('a product name that is added later reaches the offcuts that have no other', async () => {
  const id = await loft.addRoll();
  const [child, renamed] = [await keep(id, 'Child', 2000), await keep(id, 'Renamed', 900)];
  await keep(child, 'Grandchild', 900);
  await edit(renamed, { product: 'Contender' });
  await edit(id, { product: 'Newport' });
  expect(await found('newport')).toEqual(['Dacron 1', 'Child', 'Grandchild']);
});

test('offcuts with one label are numbered, however long it is', async () => {
  const [id, label] = [await loft.addRoll(), `É${'x'.repeat(39)}`];
  const labels = [];
  for (const typed of [label, label.toLowerCase(), label])
    labels.push((await loft.roll(await keep(id, typed, 500))).label);
  expect(labels.map((each) => each.slice(-3))).toEqual(['xxx', 'x 2', 'x 3']);
});

test('the warning of mixed dye lots follows a roll that is named after it was cut from', async () => {
  const job = await loft.addProject();
  const [first, second] = [await loft.addRoll({ dyeLot: 'A' }), await loft.addRoll({ dyeLot: 'B' })];
  await loft.must('cutPanels', [await loft.addPanel(job, { rollId: first })]);
  await loft.addPanel(job, { rollId: second });
  const mixed = [];
  for (const [id, product] of [
    [second, 'Newport'],
    [first, 'Contender'],
    [first, 'newport'],
  ]) {
    await edit(id, { product });
    mixed.push((await loft.project(job)).cloth.mixedLots);
  }
  expect(mixed).toEqual([[['A', 'B']], [], [['A', 'B']]]);
});
