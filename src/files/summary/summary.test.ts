import { mm } from '../../domain/lengths';
import { openLoft, panelDraft, projectDraft } from '../../../test/loft';
import { rowReader, summarySource } from '../../data/queries/summary';
import { buildSummary } from '.';
import { partsOf } from './parts';

const NOW = new Date(2027, 0, 8, 14, 5).getTime();

const summarise = (loft, progress) =>
  loft.database.read(async (db, settings) => {
    const source = await summarySource('everything')(db, settings);
    const options = { now: NOW, currencySymbol: '€', progress };
    return buildSummary(source, partsOf(source)[0], rowReader(db, 'everything'), options);
  });

async function textOf(loft) {
  const { html } = await summarise(loft);
  return html
    .slice(html.indexOf('<body>'))
    .replace(/<[^>]+>/g, ' ')
    .replace(/\s+/g, ' ');
}

async function workedLoft() {
  const loft = await openLoft();
  const main = await loft.addProject({
    clientLabel: 'Søren',
    luff: mm(9004),
    foot: mm(3200),
    leech: mm(9400),
    dueDate: '2027-03-14',
    notes: 'Two reefs',
  });
  const awning = await loft.addProject({ name: 'Patio awning', type: 'Awning' });
  const rollId = await loft.addRoll({
    color: 'White',
    weightOz: 6.5,
    dyeLot: 'L7',
    shelf: 'B2',
    priceCents: 2000,
    oneWay: true,
  });
  const cut = await loft.addPanel(main, { rollId, seamAllowance: mm(10), notes: 'Foot panel' });
  await loft.must('cutPanels', [cut]);
  await loft.must('setSewn', [cut], true);
  const shape = { kind: 'taper', endWidth: mm(600), square: true };
  await loft.addPanel(main, { rollId, shape, freeToTurn: true });
  await loft.must('setHold', rollId, awning, mm(7000));
  await loft.must('adjustYardage', rollId, mm(7900), 'Stocktake');
  await loft.must('setArchived', await loft.addRoll({ label: 'Old mesh', material: 'Mesh' }), true);
  return loft;
}

it('summarises an empty loft', async () => {
  const loft = await openLoft();
  const text = await textOf(loft);
  expect(text).toContain('All records as of 8 Jan 2027, 14:05');
  expect(text).toContain('Total panels 0');
  expect(text).toContain('Average luff —');
  expect(text).toContain('Projects None yet Cloth None yet');
  expect((await summarise(loft)).name).toBe('Sail Loft summary 2027-01-08');
});

it('heads a quote as one and counts none of it, and names a roll by its product', async () => {
  const loft = await openLoft();
  await loft.addPanel(
    (await loft.must('addProject', projectDraft({ luff: mm(9000) }), { isQuote: true })).value,
  );
  await loft.addRoll({ product: 'Stamoid Top', notes: 'Keep rolled' });
  const text = await textOf(loft);
  for (const part of [
    'Quote: Sloop main',
    'Total panels 0',
    'Total projects 0',
    'Average luff —',
    'Product Stamoid Top',
    'Notes Keep rolled',
  ])
    expect(text).toContain(part);
});

it('holds the figures, the settings, and every project and roll in full', async () => {
  const text = await textOf(await workedLoft());
  for (const part of [
    'Total panels 2 Panels marked 1 Panels cut 0 Panels sewn 1 Total projects 2 Projects lofted 2',
    'Average luff 9.00 m',
    'Unit system Metric Low-yardage threshold 4.57 m Default seam allowance 13 mm Longest roll 60.00 m',
    'Sloop main Type Mainsail Status Lofted Client Søren Due 14 Mar 2027 Luff 9,004 mm',
    'Foot 3,200 mm Leech 9,400 mm Cloth used 2,020 mm Cloth cost €40.40',
    'Notes Two reefs',
    'P1 140 × 200 cm 10 mm Sewn Dacron 1 2,020 mm 6 Jan 2027 6 Jan 2027 Foot panel',
    'P2 140 × 200 cm 0 mm Marked Dacron 1 Square taper to 60 cm · Free to turn',
    'Dacron 1 Material Dacron Color White Weight 6.5 sm oz Width 150 cm Original length 10,000 mm',
    'Remaining 7,900 mm Reserved 9,000 mm Short 1,100 mm',
    'Dye lot L7 Shelf B2 Price €20.00 per m Direction One way',
    'Sloop main 2,000 mm Patio awning 7,000 mm 7,000 mm 1,100 mm',
    '6 Jan 2027 Cut Sloop main P1 −2,020 mm 7,980 mm',
    'Manual Stocktake −80 mm 7,900 mm',
    'Old mesh Material Mesh',
    'Archived 6 Jan 2027',
  ])
    expect(text).toContain(part);
});

it('writes an imperial loft in inches, feet and yards', async () => {
  const loft = await workedLoft();
  await loft.must('changeSettings', { unitSystem: 'imperial' });
  const text = await textOf(loft);
  expect(text).toContain('Luff 29 ft 6 1/2 in');
  expect(text).toContain('P1 55 1/8 × 78 3/4 in 3/8 in');
  expect(text).toContain('Remaining 8.63 yd');
  expect(text).not.toMatch(/\d [cm]?m\b/);
});

describe('a long summary', () => {
  async function largeLoft(count) {
    const loft = await openLoft();
    const rollId = await loft.addRoll({ length: mm(60_000) });
    const drafts = Array.from({ length: count }, (_, index) =>
      panelDraft({ code: `P${index + 1}`, width: mm(100), length: mm(100), rollId }),
    );
    await loft.must('cutPanels', (await loft.must('addPanels', await loft.addProject(), drafts)).value);
    return loft;
  }

  it.each([250, 251, 1001])('lists %i panels once each, in order, and their entries', async (count) => {
    const [projects, cloth] = (await textOf(await largeLoft(count))).split('Material');
    const codes = Array.from({ length: count }, (_, index) => `P${index + 1}`);
    expect(projects.match(/P\d+/g)).toEqual(codes);
    expect(cloth.match(/P\d+/g).sort()).toEqual(codes.sort());
  });

  it('reads many small jobs together, and lists each one under its own name', async () => {
    const loft = await openLoft();
    const counts = [3, 0, 251, ...Array(60).fill(7), 0];
    const lines = [];
    for (const [job, count] of counts.entries()) {
      const id = await loft.addProject({ name: `Job${job}` });
      if (count) await loft.addPanels(id, count, { code: `J${job}x1` });
      lines.unshift([`Job${job}`, ...Array.from({ length: count }, (_, index) => `J${job}x${index + 1}`)]);
    }
    loft.sqlite.onStatement = jest.fn();
    expect((await textOf(loft)).match(/Job\d+|J\d+x\d+/g)).toEqual(lines.flat());
    expect(loft.sqlite.onStatement.mock.calls.length).toBeLessThan(20);
  });

  it('reports progress in small steps, up to 1', async () => {
    const shares = [];
    await summarise(await largeLoft(1001), (share) => shares.push(share));
    const steps = shares.slice(1).map((share, index) => share - shares[index]);
    expect(Math.min(...steps)).toBeGreaterThanOrEqual(0);
    expect(Math.max(...steps)).toBeLessThan(0.13);
    expect(shares.at(-1)).toBe(1);
  });

  it('stops at the next slice when cancelled, and frees the database', async () => {
    const loft = await largeLoft(1001);
    const onProgress = jest.fn((share) => share > 0.1 && Promise.reject(new Error('cancelled')));
    await expect(summarise(loft, onProgress)).rejects.toThrow('cancelled');
    expect(onProgress.mock.lastCall[0]).toBeLessThan(0.2);
    await loft.addProject({ name: 'Next job' });
  });

  it('shows one moment, whatever is saved meanwhile', async () => {
    const loft = await largeLoft(251);
    const [{ id }] = await loft.read('projectPage', {}, { offset: 0, limit: 1 });
    let deleting;
    const { html } = await summarise(loft, () => void (deleting ??= loft.must('deleteProject', id)));
    await deleting;
    expect(html.match(/>P251</g)).toHaveLength(2);
  });
});

test('a pattern is listed at the size that it is cut, with the finish of each edge', async () => {
  const loft = await openLoft();
  await loft.addAssembly(await loft.addProject(), { pieces: { C1: 2000 } });
  expect(await textOf(loft)).toMatch(
    /C1 102 × 205 cm overall By edge Marked .*10 mm seam: Near, Far, Foot · 40 mm hem: Head/,
  );
});

test("a roll's flaws are listed where they now are", async () => {
  const loft = await openLoft();
  const rollId = await loft.addRoll();
  await loft.must('addFlaw', rollId, {
    along: mm(7000),
    length: mm(100),
    across: mm(200),
    width: mm(50),
    note: 'Snag',
  });
  await loft.must('recordUse', rollId, mm(3000), 'Repair');
  expect(await textOf(loft)).toContain('4.00 m from the free end 5 × 10 cm, 20 cm from the near edge Snag');
});
