import { mkdtempSync, readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { plan } from './plan';

const folder = mkdtempSync(join(tmpdir(), 'plan-'));
const path = join(folder, 'jobs.json');
afterAll(() => rmSync(folder, { recursive: true }));
afterEach(() => jest.restoreAllMocks());

const jobs = (...pieces) => JSON.stringify({ instances: [{ name: 'jib', width: 900, pieces }] });
const flawed = (flaws) =>
  JSON.stringify({ instances: [{ name: 'jib', width: 900, pieces: [{ w: 900, l: 500 }], flaws }] });

async function planned(text, ...options) {
  writeFileSync(path, text);
  const write = jest.spyOn(process.stdout, 'write').mockImplementation((_, written) => written());
  await plan([path, ...options]);
  return JSON.parse(write.mock.calls[0][0]);
}

it('prints a placement for each copy of each piece', async () => {
  const polygon = JSON.parse('[[0, 0], [800, 0], [0, 900]]');
  const plans = await planned(jobs({ count: 2, polygon }, { count: 1, w: 900, l: 100 }), '--steps', '200');
  const placement = { rotation: expect.any(Number), x: expect.any(Number), y: expect.any(Number) };
  expect(plans).toEqual([{ name: 'jib', placed: [0, 0, 1].map((piece) => ({ piece, ...placement })) }]);
});

it('starts past a flaw that a piece cannot pass', async () => {
  const [{ placed }] = await planned(flawed([{ x: 300, y: 400, l: 100, w: 100 }]), '--steps', '0');
  expect(placed).toEqual([{ piece: 0, rotation: 0, x: 400, y: 0 }]);
});

it('writes each job as DXF, HP-GL and SVG, inside the folder whatever its name', async () => {
  const out = join(folder, 'plots');
  const job = { name: '../jib', width: 900, pieces: [{ w: 900, l: 500, rotations: [0] }] };
  await planned(JSON.stringify({ instances: [job] }), '--steps', '0', '--out', out);
  expect(readdirSync(out).sort()).toEqual(['-jib.dxf', '-jib.plt', '-jib.svg']);
  expect(readFileSync(join(out, '-jib.plt'), 'ascii')).toContain(
    'SP4;\nPU0,0;PD20000,0;PD20000,36000;PD0,36000;PD0,0;',
  );
  const twins = JSON.stringify({ instances: [job, { ...job, name: '../Jib' }] });
  await expect(planned(twins, '--steps', '0', '--out', out)).rejects.toThrow('would both write');
});

it.each([
  [flawed({}), ['--ms', '1'], 'Job "jib" needs its "flaws" as a list.'],
  [flawed([{ x: 0, y: 0, l: 5 }]), ['--ms', '1'], 'Flaw 0 of job "jib" needs an "x" and a "y", and an "l"'],
  [jobs(), [], 'Usage:'],
  [jobs(), ['--ms', 'soon'], '--ms needs a whole number, not "soon".'],
  ['{"instances": [', ['--ms', '1'], 'is not valid JSON'],
  ['[]', ['--ms', '1'], 'needs a list of jobs named "instances".'],
  [jobs({ w: 0, l: 5 }), ['--ms', '1'], 'Piece 0 of job "jib" needs a "polygon", or a "w" and an "l"'],
  [jobs({ polygon: [[0, 0]] }), ['--ms', '1'], 'points that enclose an area'],
  [jobs({ w: 5, l: 5, count: 1.5 }), ['--ms', '1'], '"count" that is a whole number'],
  [jobs({ w: 5, l: 5, rotations: [45] }), ['--ms', '1'], '"rotations" from 0, 90, 180 and 270'],
  [jobs({ w: 5, l: 5, count: 2 }, { w: 901, l: 5 }), ['--ms', '1'], 'Piece 1 of job "jib" is wider'],
])('refuses %s with %j', async (text, options, message) => {
  await expect(planned(text, ...options)).rejects.toThrow(message);
});
