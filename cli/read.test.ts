import { mkdtempSync, rmSync, truncateSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { CROSS_CUT, sailcutDxf } from '../test/dxf';
import { xlsxParts, zipped } from '../test/lists';
import { read } from './read';

const folder = mkdtempSync(join(tmpdir(), 'loft-read-'));
afterAll(() => rmSync(folder, { recursive: true }));
afterEach(() => jest.restoreAllMocks());

function saved(name, content) {
  writeFileSync(join(folder, name), content);
  return join(folder, name);
}

async function run(...args) {
  const stdout = jest.spyOn(process.stdout, 'write').mockReturnValue(true);
  const stderr = jest.spyOn(console, 'error').mockReturnValue();
  await read(args);
  return { panels: JSON.parse(stdout.mock.lastCall[0]), remarks: stderr.mock.calls.flat() };
}

test('prints the panels of split files, and remarks on those too wide', async () => {
  const files = [0, 1].map((index) => saved(`jib-${index}.dxf`, sailcutDxf([CROSS_CUT])));
  const panel = { widthMm: 900, lengthMm: 2500, seamAllowanceMm: 0, outline: CROSS_CUT };
  expect(await run(...files, '--roll-width', '899')).toEqual({
    panels: [
      { code: 'P1', ...panel },
      { code: 'P2', ...panel },
    ],
    remarks: ['Panel wider than roll: P1 and P2.'],
  });
});

test('names the option that a list needs', async () => {
  const list = saved('list.csv', Buffer.from('Code,Width,Length\nÉole,90,200', 'latin1'));
  await expect(run(list)).rejects.toThrow('--encoding windows-1252');
  await expect(run(list, '--encoding', 'windows-1252')).rejects.toThrow('--unit');
  expect((await run(list, '--encoding', 'windows-1252', '--unit', 'cm')).panels).toMatchObject([
    { code: 'Éole', widthMm: 900, lengthMm: 2000 },
  ]);
});

test('fails on a bad row, a missing file and a huge one', async () => {
  await expect(run(saved('bad.csv', 'Code,Width,Length\nA,1m,2m\nB,0,2m'))).rejects.toThrow(
    /^Row 3 .*greater than 0/,
  );
  await expect(run(join(folder, 'none.csv'))).rejects.toThrow('There is no file');
  truncateSync(saved('huge.dxf', ''), 11 * 2 ** 20);
  await expect(run(join(folder, 'huge.dxf'))).rejects.toThrow('larger than 10 MB');
});

test('prints the rolls of a chosen sheet, once a doubtful column is settled', async () => {
  const sheets = ['Shed', 'Loft'].map((name) => ({
    name,
    rows: [
      ['Label', 'Width', 'Length', 'Now'],
      [name, 137, 100, 12.5],
    ],
  }));
  const list = [
    saved('stock.xlsx', zipped(xlsxParts(sheets))),
    '--rolls',
    '--width-unit',
    'cm',
    '--unit',
    'm',
  ];
  await expect(run(...list)).rejects.toThrow('--column "Now=Remaining length"');
  await expect(run(...list, '--sheet', 'Barn')).rejects.toThrow('“Shed” and “Loft”');
  expect((await run(...list, '--sheet', 'Loft', '--column', 'Now=Remaining length')).panels).toEqual([
    { label: 'Loft', widthMm: 1370, originalLengthMm: 100_000, remainingLengthMm: 12_500 },
  ]);
});
