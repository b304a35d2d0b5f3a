import { cutList, odsParts, odsRow, stockList, xlsxParts, xlsxRow, zipped } from '../../../test/lists';
import { FUZZ_RUNS, mutate } from '../../../test/mutate';
import { defaultSettings } from '../../domain/records';
import { panelProblems, rollProblems } from '../../domain/validation';
import { seededRandom } from '../../planner/random';
import { Refusal } from '../input';

const OPTIONS = { units: { size: 'mm', allowance: 'mm', stock: 'm' }, priceBasis: 'm²', currency: '€' };

const panels = async (bytes) =>
  (await cutList(bytes, OPTIONS)).drafts.map((draft) => panelProblems(draft, 'metric'));
const rolls = async (bytes) =>
  (await stockList(bytes, OPTIONS)).drafts.map((draft) => rollProblems(draft, defaultSettings('metric')));

const HEADER = ['Code', 'Qty', 'Width', 'Length'];
const XLSX = xlsxParts(
  [
    {
      before: '<cols><col min="2" max="2" hidden="1"/></cols>',
      rows: [
        HEADER,
        xlsxRow(['<c r="A2" t="s"><v>0</v></c>', 2, '<c s="1"><f>1</f><v>1.5</v></c>', 900], 'r="2"'),
        ['B', 1, '', '<c s="2"><v>9</v></c>'],
      ],
      after: '<mergeCell ref="C2:C3"/>',
    },
  ],
  { strings: ['<t>A</t>'], formats: ['0.0" m"', 16] },
);
const ODS = odsParts([
  HEADER,
  odsRow(
    [
      'A',
      '<table:table-cell office:value-type="float" office:value="20" table:number-columns-repeated="3" table:number-rows-spanned="2"/>',
    ],
    'table:number-rows-repeated="2"',
  ),
]);

const text = (sample) => (random) => mutate(sample, random);

/** Damages one part of a workbook, and now and then the archive round it. */
const workbook = (parts) => (random) => {
  const below = (count) => Math.floor(random() * count);
  const names = Object.keys(parts);
  const name = names[random() < 0.5 ? names.length - 1 : below(names.length)];
  // Most edits break the XML, so half are made only to its values.
  const odd = () => ['', '0', '-1', '1e308', '999999999', 'NaN', 'ZZZZ9', '__proto__'][below(8)];
  const edited =
    random() < 0.5
      ? mutate(parts[name], random).toString()
      : parts[name].replace(/(?<==")[^"]*|(?<=>)[^<]+/g, (value) => (below(10) === 0 ? odd() : value));
  const bytes = zipped({ ...parts, [name]: edited });
  if (below(4) === 0) bytes[below(bytes.length)] = below(256);
  return bytes;
};

test.each([
  [
    'cut list',
    text(
      'Code,Qty,Width (in),Length,Hem,Cut width,Shape,Narrow end,Outline,Notes\nA,2,54 1/2,2000,,,Taper,300,,"x, y"\nB,1,36,900,,,Outline,,0 0|900 0|0 914,\nC,1,",50,150,,,,,\nD,1,10,20,,300,,,,\n',
    ),
    panels,
  ],
  [
    'stock list',
    text(
      'Label;Material;Weight;Width;Length;Used (m²);Price;One way\nD1;Dacron;6,5 oz;1372;50;12,5;18,50/roll;no\nM1;Mesh;340 gsm;3000;30;;4;yes\n',
    ),
    rolls,
  ],
  ['.xlsx', workbook(XLSX), panels],
  ['.ods', workbook(ODS), panels],
])(
  'a damaged %s gives valid drafts or a refusal',
  async (_, damage, problemsOf) => {
    const random = seededRandom(1);
    const outcomes = new Set();
    for (let run = 0; run < FUZZ_RUNS; run++) {
      const problems = await problemsOf(damage(random)).catch((error) => {
        if (!(error instanceof Refusal)) throw error;
      });
      outcomes.add(problems ? (problems.length > 0 ? 'read' : 'asked') : 'refused');
      expect(problems?.flatMap(Object.values) ?? []).toEqual([]);
    }
    expect([...outcomes]).toEqual(expect.arrayContaining(['read', 'refused']));
  },
  150 * FUZZ_RUNS,
);
