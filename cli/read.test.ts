import { mkdtempSync, rmSync, truncateSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { CROSS_CUT, sailcutDxf } from '../test/dxf';
import { read } from './read';

const folder = mkdtempSync(join(tmpdir(), 'loft-read-'));
afterAll(() => rmSync(folder, { recursive: true }));
afterEach(() => jest.restoreAllMocks());

function saved(name, content) {
  writeFileSync(join(folder, name), content);
  return join(folder, name);
}

function run(...args) {
  const stdout = jest.spyOn(process.stdout, 'write').mockReturnValue(true);
  const stderr = jest.spyOn(console, 'error').mockReturnValue();
  read(args);
  return { panels: JSON.parse(stdout.mock.lastCall[0]), remarks: stderr.mock.calls.flat() };
}

test('prints the panels of split files, and remarks on those too wide', () => {
  const files = [0, 1].map((index) => saved(`jib-${index}.dxf`, sailcutDxf([CROSS_CUT])));
  const panel = { widthMm: 900, lengthMm: 2500, seamAllowanceMm: 0, outline: CROSS_CUT };
  expect(run(...files, '--roll-width', '899')).toEqual({
    panels: [
      { code: 'P1', ...panel },
      { code: 'P2', ...panel },
    ],
    remarks: ['Panel wider than roll: P1 and P2.'],
  });
});

test('names the option that a list needs', () => {
  const list = saved('list.csv', Buffer.from('Code,Width,Length\nÉole,90,200', 'latin1'));
  expect(() => run(list)).toThrow('--encoding windows-1252');
  expect(() => run(list, '--encoding', 'windows-1252')).toThrow('--unit');
  expect(run(list, '--encoding', 'windows-1252', '--unit', 'cm').panels).toMatchObject([
    { code: 'Éole', widthMm: 900, lengthMm: 2000 },
  ]);
});

test('fails on a bad row, a missing file and a huge one', () => {
  expect(() => run(saved('bad.csv', 'Code,Width,Length\nA,1m,2m\nB,0,2m'))).toThrow(
    /^Row 3 .*greater than 0/,
  );
  expect(() => run(join(folder, 'none.csv'))).toThrow('There is no file');
  truncateSync(saved('huge.dxf', ''), 11 * 2 ** 20);
  expect(() => run(join(folder, 'huge.dxf'))).toThrow('larger than 10 MB');
});
