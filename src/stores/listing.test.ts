import { autorun, when } from 'mobx';
import { openLoft, panelDraft } from '../../test/loft';
import { mm } from '../domain/lengths';
import { commands } from './commands';
import { Loft } from './loft';

async function withPanels(count) {
  const records = await openLoft();
  // They differ in length, so that each has a row.
  const drafts = Array.from({ length: count }, (_, i) =>
    panelDraft({ code: `P${i + 1}`, length: mm(900 + i) }),
  );
  const { value: ids } = await records.must('addPanels', await records.addProject(), drafts);
  const loft = new Loft(records.database);
  const stop = loft.panels.pages.watch();
  await when(() => !!loft.panels.pages.value);
  const settled = () => loft.read('projectById', '').then(() => new Promise(setImmediate));
  return { records, loft, ids, stop, settled, rows: () => loft.panels.pages.value.rows };
}

test('a list is read in pages, to its end', async () => {
  const { loft, rows, settled } = await withPanels(100);
  const lengths = [rows().length];
  while (!loft.panels.pages.value.complete) {
    loft.panels.more();
    loft.panels.more();
    await settled();
    lengths.push(rows().length);
  }
  expect(lengths).toEqual([20, 80, 100]);
  expect(rows().map(({ code }) => code)).toEqual(Array.from({ length: 100 }, (_, index) => `P${index + 1}`));
});

test('a change replaces only the rows that it changed', async () => {
  const { loft, ids, rows, settled } = await withPanels(3);
  const before = rows();
  await loft.run(commands.cutPanels([ids[1]]));
  await settled();
  expect(rows().map((row, index) => row === before[index])).toEqual([true, false, true]);
});

test('a covered list follows a change unasked, however far it has been scrolled', async () => {
  const { loft, ids, rows, stop, settled } = await withPanels(100);
  const far = loft.listPanels({});
  await far.pages.load();
  while (!far.pages.value.complete) {
    far.more();
    await settled();
  }
  stop();
  [loft.panels, far].forEach(({ pages }) => pages.keep());

  await loft.run(commands.cutPanels([ids[0]]));
  await settled();
  expect([rows()[0].status, far.pages.value.rows[0].status]).toEqual(['Cut', 'Cut']);
  expect(far.pages.value.rows).toHaveLength(100);
});

test('answers that are asked for together are shown together', async () => {
  const { loft, ids, rows } = await withPanels(1);
  const detail = loft.live('panelDetail', ids[0]);
  detail.watch();
  await when(() => !!detail.value);
  const seen = [];
  autorun(() => seen.push([rows()[0].status, detail.value.status]));

  await loft.run(commands.cutPanels(ids));
  await when(() => detail.value.status === 'Cut');
  expect(seen).toEqual([
    ['Marked', 'Marked'],
    ['Cut', 'Cut'],
  ]);
});

test('a list that no screen has drawn reads nothing until it is back', async () => {
  const { loft, ids, rows, stop, settled } = await withPanels(1);
  stop();
  await loft.run(commands.cutPanels(ids));
  await settled();
  expect(rows()[0].status).toBe('Marked');
  loft.panels.pages.watch();
  await settled();
  expect(rows()[0].status).toBe('Cut');
});

test('a failed read shows as a failure, not as the rows from before', async () => {
  const { records, loft } = await withPanels(1);
  records.sqlite.onStatement = () => {
    throw new Error('disk I/O error');
  };
  await loft.panels.pages.load();
  expect(loft.panels.pages).toMatchObject({ failed: true, value: undefined });
});
