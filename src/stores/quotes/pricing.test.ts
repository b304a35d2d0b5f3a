import { when } from 'mobx';
import { inches } from '../../../test/lengths';
import { assemblyDraft, EVERYTHING, openLoft, panelDraft } from '../../../test/loft';
import { layOut } from '../../../test/plans';
import { openPricing, option, price } from '../../../test/quotes';
import { checkRecords } from '../../data/queries/check';
import { chosenOf, costOf, totalCostOf } from '../../domain/estimates';
import { mm, toMm } from '../../domain/lengths';
import { groupsOf } from '../../domain/plans/choices';
import { makeCushion as cushion } from '../../patterns/cushion';

const NO_SEARCH = { rectangles: 0, shapes: 0 };

let loft, id;

beforeEach(async () => {
  loft = await openLoft();
  id = await loft.addQuote();
});

afterEach(async () => expect(await loft.database.read(checkRecords())).toEqual([]));

const lengthsOf = (results) =>
  results.map((trials) => trials.map((each) => each.problem ?? toMm(each.length)));
const estimate = async (of = id) => (await loft.project(of)).estimate;
const withOptions = (cloth, ...options) => ({ ...cloth, options, chosen: 0 });

test.each([
  [{ length: mm(12_341), priceCents: 2000, priceUnit: 'm' }, 24_700],
  [{ length: inches(36 * 7), priceCents: 1895, priceUnit: 'yd' }, 13_265],
  [{ length: inches(37), priceCents: 1000, priceUnit: 'yd' }, 1030],
  [{ length: mm(1000), priceCents: null, priceUnit: 'm' }, null],
])('a cost is the length as shown times the price (%#)', (priced, cents) => {
  expect(costOf(priced)).toBe(cents);
  expect(totalCostOf([priced, { length: mm(1000), priceCents: 100, priceUnit: 'm' }])).toBe(
    cents && cents + 100,
  );
});

test('ten panels are compared on two widths, and both are kept with the quote', async () => {
  await loft.addPanels(id, 10, { width: mm(700) });
  await price(loft, id, [option(1500, 2000), option(2100, 2400)]);
  const { cloths, isStale } = await estimate();
  expect([
    isStale,
    cloths[0].options.map(({ length }) => toMm(length)),
    cloths[0].options.map(costOf),
  ]).toEqual([false, [10_000, 8000], [20_000, 19_200]]);
  expect(loft.dump()).toMatchObject({ rolls: [], reservations: [], plans: [] });
  expect((await openPricing(loft, id)).cloths).toEqual(cloths);
});

test('a cloth that is too narrow names the panel, and cannot be chosen', async () => {
  const panelId = await loft.addPanel(id);
  const { cloths, tryOn, pricing, save } = await openPricing(loft, id);
  const both = withOptions(cloths[0], option(1000), option(1400));
  expect((await tryOn([both]))[0][0]).toEqual({
    problem: expect.stringMatching(/^Cloth 100\scm wide is too narrow for P1$/),
    splitId: panelId,
  });
  expect(pricing.saving([both])).toBe(null);
  await save([{ ...both, chosen: 1 }]);
  expect((await estimate()).cloths).toMatchObject([{ chosen: 0, options: [{ width: mm(1400) }] }]);
});

test('two triangles lie head to foot unless the cloth is one-way, and open again as they were saved', async () => {
  await loft.addPanels(id, 2, {
    width: mm(1000),
    length: mm(2000.4),
    shape: { kind: 'triangle', square: true },
  });
  const { cloths, pricing } = await openPricing(loft, id, undefined, { shapes: Infinity });
  // The one-way cloth has its turn first, so it has been searched at least as long as the other.
  const both = [true, false].map((oneWay) => ({ ...withOptions(cloths[0], option(1000)), oneWay }));
  void pricing.layOut(both);
  await when(() => pricing.resultsOf(both)[1][0]?.length < mm(2100));
  pricing.stop();
  expect(pricing.resultsOf(both)[0][0].length).toBe(mm(4000.8));

  await loft.database.run(pricing.saving([both[1]]));
  const reopened = await openPricing(loft, id, undefined, NO_SEARCH);
  const [[{ length }]] = await reopened.tryOn(reopened.cloths);
  expect(length).toBe(pricing.resultsOf(both)[1][0].length);
});

test('an estimate says when its panels have changed, in the list too, and a copy is as fresh as its original', async () => {
  const [first] = await loft.addPanels(id, 2);
  const copyIsStale = async () => (await estimate((await loft.must('duplicateProject', id)).value)).isStale;
  await price(loft, id, [option(1500, 1000)]);
  expect(await copyIsStale()).toBe(false);

  const { undoToken } = await loft.must('deletePanels', [first]);
  expect([(await estimate()).isStale, await copyIsStale()]).toEqual([true, true]);
  await loft.must('undo', undoToken);
  expect((await estimate()).isStale).toBe(false);

  const opened = await openPricing(loft, id);
  await loft.must('updatePanel', first, id, panelDraft({ length: mm(2100) }));
  const rows = await loft.read('projectPage', { quotes: true }, EVERYTHING);
  expect(rows.find((row) => row.id === id).isStale).toBe(true);
  expect(await opened.save(opened.cloths)).toMatchObject({ message: 'Its panels have changed' });
});

test('an assembly is made again for the width that is chosen, and takes what it was priced at', async () => {
  const inputs = { length: mm(2000), width: mm(1200), thickness: mm(100), count: 1, seamAllowance: mm(10) };
  const draft = assemblyDraft({ projectId: id, inputs });
  const made = cushion(inputs, { system: 'metric', clothWidths: { body: mm(1500), tapes: mm(1500) } });
  const assemblyId = (await loft.must('saveAssembly', { ...draft, made })).value;
  const before = await loft.panelsOf(assemblyId);

  const { cloths, tryOn, save } = await openPricing(loft, id, cushion);
  const compared = [withOptions(cloths[0], option(1500), option(900))];
  const [[wide, narrow]] = await tryOn(compared);
  expect([wide.remakes, wide.diagram.pieces.length, narrow.remakes]).toEqual([false, before.length, true]);
  await save(compared);
  expect(await loft.panelsOf(assemblyId)).toEqual(before);

  const again = await openPricing(loft, id, cushion, NO_SEARCH);
  const { undoToken } = await again.save([{ ...again.cloths[0], chosen: 1 }]);
  const after = await loft.panelsOf(assemblyId);
  // Each of the two plates is now two cloths.
  expect([after.length, narrow.diagram.pieces.length]).toEqual([before.length + 2, before.length + 2]);
  expect(after.filter(({ width, seamAllowance }) => width + 2 * seamAllowance > mm(900))).toEqual([]);
  const { cloths: kept, isStale } = await estimate();
  expect([isStale, chosenOf(kept[0]).length]).toEqual([false, narrow.length]);

  const reopened = await openPricing(loft, id, cushion, NO_SEARCH);
  expect(lengthsOf(await reopened.tryOn(reopened.cloths))).toEqual(lengthsOf([[wide, narrow]]));
  await loft.must('undo', undoToken);
  expect(await loft.panelsOf(assemblyId)).toEqual(before);
});

test('parts in different cloths are laid and priced apart, and the assembly keeps their widths', async () => {
  const draft = assemblyDraft({ projectId: id, pieces: { C1: 2000, C2: 2000, Tape: 950 } });
  await loft.must('saveAssembly', draft);
  await loft.addPanel(id, { length: mm(500) });
  const make = () => draft.made;
  const { cloths, save } = await openPricing(loft, id, make);
  expect(cloths).toMatchObject([
    { parts: ['Awning/body', 'Awning/tapes', ''], options: [{ width: mm(1500) }] },
  ]);

  await save([
    { ...withOptions(cloths[0], option(1500, 1000)), parts: ['Awning/body', ''] },
    { ...withOptions(cloths[0], option(1100, 500)), parts: ['Awning/tapes'] },
  ]);
  const chosen = (await estimate()).cloths.map(chosenOf);
  expect([chosen.map(({ length }) => toMm(length)), totalCostOf(chosen)]).toEqual([[4600, 1000], 5100]);
  const [{ cloths: stored }] = (await loft.read('quoteToPrice', id)).assemblies;
  expect([stored.body.width, stored.patches.width, stored.tapes.width]).toEqual([1500, 1500, 1100].map(mm));
  expect((await openPricing(loft, id, make)).cloths).toEqual((await estimate()).cloths);
});

test('a part that was deleted whole is in the price of a width that brings it back', async () => {
  const draft = assemblyDraft({ projectId: id, pieces: { C1: 2000, C2: 2000, Tape: 950 } });
  const assemblyId = (await loft.must('saveAssembly', draft)).value;
  await loft.must('deletePanels', [(await loft.panelsOf(assemblyId))[2].id]);
  await price(loft, id, [option(1400), option(1500)], () => draft.made);
  expect(await loft.panelsOf(assemblyId)).toHaveLength(3);
  expect((await estimate()).cloths[0].options.map(({ length }) => toMm(length))).toEqual([5100, 4100]);
});

test('pricing again keeps the layout of the panels that have not changed', async () => {
  const triangle = { width: mm(900), shape: { kind: 'triangle', square: true } };
  for (const length of [2000, 1700, 1400, 1100, 800])
    await loft.addPanel(id, { ...triangle, length: mm(length) });
  const { cloths, pricing } = await openPricing(loft, id, undefined, { shapes: Infinity });
  const tried = [withOptions(cloths[0], option(1000))];
  const atOnce = async () =>
    (await (await openPricing(loft, id, undefined, NO_SEARCH)).tryOn(tried))[0][0].length;
  const [rough, priced] = [await atOnce(), () => pricing.resultsOf(tried)[0][0]?.length];
  void pricing.layOut(tried);
  await when(() => priced() < rough - mm(100));
  pricing.stop();
  await loft.database.run(pricing.saving(tried));

  const added = await loft.addPanel(id, { code: 'A', width: mm(1000), length: mm(30) });
  expect(await atOnce()).toBeLessThanOrEqual(priced() + mm(30));
  await (await openPricing(loft, id, undefined, NO_SEARCH)).save(tried);
  await loft.must('updatePanel', added, id, panelDraft({ code: 'A', width: mm(1000), length: mm(50) }));
  expect(await atOnce()).toBeLessThanOrEqual(priced() + mm(50));
  await loft.must('deletePanels', [added]);
  expect(await atOnce()).toBeLessThanOrEqual(priced());
});

test('a quote that was won in the meantime is not priced', async () => {
  await loft.addPanel(id, { width: mm(700) });
  const { cloths, save } = await openPricing(loft, id);
  await loft.must('winQuote', id);
  expect(await save(cloths)).toMatchObject({ message: 'Sloop main is no longer a quote' });
});

test('a won quote is planned from the layout that it was priced on, if that suits the roll and the options', async () => {
  for (const length of [2000, 1700, 1400, 1100, 800])
    await loft.addPanel(id, {
      width: mm(900),
      length: mm(length),
      shape: { kind: 'triangle', square: true },
    });
  const rollId = await loft.addRoll({ width: mm(1000) });
  const planned = async (options) => (await layOut(loft, { projectId: id }, rollId, options)).parts[0].length;
  const unsearched = await planned();
  const { cloths, pricing } = await openPricing(loft, id, undefined, { shapes: Infinity });
  const tried = [withOptions(cloths[0], option(1000))];
  const priced = () => pricing.resultsOf(tried)[0][0]?.length;
  void pricing.layOut(tried);
  await when(() => priced() < unsearched);
  pricing.stop();
  await loft.database.run(pricing.saving(tried));
  await loft.must('winQuote', id);
  expect(await planned()).toBe(priced());
  expect(await planned({ straightCuts: true })).toBe(mm(7000));

  await loft.must('addFlaw', rollId, { along: 0, length: mm(2000), across: 0, width: mm(1000), note: null });
  expect(await planned()).toBeGreaterThan(priced());
});

test('a won quote offers its cloths to be planned apart, as they were priced', async () => {
  const draft = assemblyDraft({ projectId: id, pieces: { C1: 2000, C2: 2000, Tape: 950 } });
  await loft.must('saveAssembly', draft);
  const { cloths, save } = await openPricing(loft, id, () => draft.made);
  await save(cloths[0].parts.map((part) => ({ ...cloths[0], parts: [part] })));
  await loft.must('winQuote', id);
  const groups = groupsOf(await loft.read('panelsToPlan', { projectId: id }));
  expect(groups.map(({ label }) => label)).toEqual(['Awning (2)', 'Awning tapes (1)', 'All (3)']);
});
