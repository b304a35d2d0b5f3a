import {
  block,
  box,
  CROSS_CUT,
  dxf,
  lwpolyline,
  panel3d,
  polyline,
  record,
  sailcutDxf,
  turned,
} from '../../test/dxf';
import { defaultSettings } from '../domain/records';
import { panelProblems, rollProblems } from '../domain/validation';
import { seededRandom } from '../planner/random';
import { designPanels, openDesign } from './designs';
import { Refusal } from './input';
import { openCutList, readCutList } from './sheets/cutList';
import { openStockList, readStockList } from './sheets/stockList';
import { sheetText } from './sheets/table';

const RUNS = Number(process.env.FUZZ_RUNS ?? 400);
const OPTIONS = {
  ...defaultSettings('metric'),
  units: { size: 'mm', allowance: 'mm', stock: 'm' },
  decimalMark: '.',
};
const ODD = [
  '',
  '0',
  '-1',
  '1e308',
  '1e-320',
  '999999999',
  'NaN',
  '"',
  ',',
  '\n',
  '\0',
  '<',
  'é',
  'EOF',
  'ENDSEC',
  'ENDTAB',
  'ENDBLK',
  'SECTION',
  'SEQEND',
  'VERTEX',
  'LAYER',
  'constructor',
  '__proto__',
];

const CAD = dxf(
  [
    lwpolyline(
      [
        [0, 0],
        [1000, 0, 0.4],
        [1000, 500],
        [0, 500],
      ],
      { layer: 'Cut' },
    ),
    polyline(box(2000, 0, 900, 400), 70, 1),
    record('CIRCLE', 10, 100, 20, 100, 40, 12),
    record('ELLIPSE', 10, 9000, 20, 0, 11, 400, 21, 0, 40, 0.5),
    record('TEXT', 10, 50, 20, 50, 1, 'Head'),
    record('INSERT', 2, 'Gore', 10, 4000, 20, 0, 41, 1, 50, 30, 70, 2, 44, 1500),
  ],
  {
    blocks: [block('Gore', lwpolyline(box(0, 0, 700, 300)))],
    layers: [record('LAYER', 2, 'Cut', 62, 7, 70, 0)],
  },
);

const panelsOf = (drafts) => drafts.map((draft) => panelProblems(draft, 'metric'));
const design = (file) => panelsOf(designPanels([openDesign(file)], 'mm', 'metric').drafts);

// dxf-parser logs what it skips.
beforeAll(() => jest.spyOn(console, 'error').mockReturnValue());

/** A few edits to the sample's words, and now and then a cut or a changed byte. */
function mutate(sample, random) {
  const below = (count) => Math.floor(random() * count);
  const words = sample.split(/([\n,;"<>])/);
  for (let edits = 1 + below(3); edits > 0; edits--) {
    const at = below(words.length);
    [
      () => (words[at] = ODD[below(ODD.length)]),
      () => (words[at] = words[below(words.length)]),
      () => words.splice(at, 4 * below(4)),
      () => words.splice(at, 0, ...words.slice(at, at + 4 * below(10))),
    ][below(4)]();
  }
  const bytes = Buffer.from(words.join(''));
  if (below(8) === 0) bytes[below(bytes.length)] = below(256);
  return below(8) === 0 ? bytes.subarray(0, below(bytes.length)) : bytes;
}

test.each([
  ['CAD DXF', CAD, design],
  ['Sailcut DXF', sailcutDxf([CROSS_CUT, turned(CROSS_CUT, 2)]), design],
  ['.panel3d', panel3d([CROSS_CUT]), design],
  [
    'cut list',
    'Code,Qty,Width (in),Length,Shape,Narrow end,Outline,Notes\nA,2,54 1/2,2000,Taper,300,,"x, y"\nB,1,36,900,Outline,,0 0|900 0|0 914,\n',
    (file) => panelsOf(readCutList(openCutList(sheetText(file)), OPTIONS).drafts),
  ],
  [
    'stock list',
    'Label;Material;Weight;Width;Length;Remaining;Price;One way\nD1;Dacron;6,5 oz;1372;50;12,5;18,50/m;no\nM1;Mesh;340 gsm;3000;30;;;yes\n',
    (file) =>
      readStockList(openStockList(sheetText(file)), OPTIONS).drafts.map((draft) =>
        rollProblems(draft, OPTIONS),
      ),
  ],
])('a damaged %s gives valid drafts or a refusal', (_, sample, problemsOf) => {
  const random = seededRandom(1);
  const outcomes = new Set();
  for (let run = 0; run < RUNS; run++) {
    let problems = [];
    try {
      problems = problemsOf({ name: 'sample', bytes: mutate(sample, random) });
      outcomes.add('read');
    } catch (error) {
      if (!(error instanceof Refusal)) throw error;
      outcomes.add('refused');
    }
    expect(problems.flatMap(Object.values)).toEqual([]);
  }
  expect(outcomes.size).toBe(2);
});
