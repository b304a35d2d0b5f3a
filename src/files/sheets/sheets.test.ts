import * as fc from 'fast-check';
import { mm, toMm } from '../../domain/lengths';
import { rectangularPattern } from '../../../test/loft';
import { panelCutOf } from '../../domain/assemblies';
import { toSailmakerOz } from '../../domain/cloth';
import { defaultSettings } from '../../domain/records';
import { withDistinctCodes } from '../codes';
import { UnknownEncoding } from '../input';
import { byProject, openCutList, readCutList } from './cutList';
import { sheetHeader, sheetLines } from './exports';
import { openStockList, readStockList } from './stockList';
import { sheetText } from './table';
import { inches, yards } from '../../../test/lengths';

const OPTIONS = { ...defaultSettings('metric'), units: {}, decimalMark: '.' };
const textOf = (bytes, encoding) => sheetText({ name: 'list.csv', bytes: Buffer.from(bytes) }, encoding);
const cutList = (text, options) => readCutList(openCutList(textOf(text)), { ...OPTIONS, ...options });
const stockList = (text, options) => readStockList(openStockList(textOf(text)), { ...OPTIONS, ...options });
const sizes = (text, options) =>
  cutList(text, options).drafts.map((p) => `${p.code} ${toMm(p.width)}×${toMm(p.length)}`);

describe('a cut list', () => {
  const PLAIN = 'Code,Width (cm),Length (cm)\nÉole,137.2,1250.5\nP2,90,200\n';

  test.each([
    ['plain', PLAIN],
    ['a byte order mark and CRLF', `\ufeff${PLAIN.replaceAll('\n', '\r\n')}`],
    ['UTF-16 with tabs', Buffer.from(`\ufeff${PLAIN.replaceAll(',', '\t')}`, 'utf16le')],
    ['a title, empty rows and a total', `Main, 2027\n\n${PLAIN},,\nTotal,227.2,1450.5`],
    ['semicolons and decimal commas', 'Cut list\nName;Breite [cm];Länge [cm]\nÉole;137,2;1.250,5\nP2;90;200'],
    ['units in the cells', 'LENGTH,label,width\n12.505 m,Éole,1372mm\n2m,P2,90 cm'],
    ['a row of units', 'Code,Width,Length\n,(mm),m\nÉole,1372,12.505\nP2,900,2'],
    ['a unit column', 'Code,Width,Length,Unit\nÉole,1372,12505,mm\nP2,90,200,cm'],
    ['units as suffixes', 'code,widthMm,length_in_cm\nÉole,"1,372",1250.5\nP2,900,200'],
    ['wrapped headings', 'Code,"Width\n(mm)","Length\n(mm)"\nÉole,1.372E+03,12505\nP2,900,2000'],
    ['three decimals throughout', 'Code,Width cm,Length cm\nÉole,137.200,1250.500\nP2,90.000,200.000'],
    ['a second table', 'Code,Width mm,Length mm\nÉole,1372,12505\n\nLength cm,Width cm,Code\n200,90,P2'],
  ])('%s', (_, text) => {
    expect(sizes(text)).toEqual(['Éole 1372×12505', 'P2 900×2000']);
    expect(cutList(text).badRows).toEqual([]);
  });

  test('inches in a cell are kept exactly', () => {
    expect(cutList('Code,Width,Length\nP1,35 7/16",2m').drafts[0].width).toBe(inches(35 + 7 / 16));
  });

  test('bare numbers wait for their unit', () => {
    const text = 'Code,Width,Length,Seam\nA,54,100,1/2';
    expect(cutList(text)).toMatchObject({
      drafts: [],
      badRows: [],
      bareNumbers: new Map([
        ['size', '54'],
        ['allowance', '1/2'],
      ]),
    });
    expect(cutList(text, { units: { size: 'in', allowance: 'in' } }).drafts).toMatchObject([
      { width: inches(54), length: inches(100), seamAllowance: inches(0.5) },
    ]);
  });

  test('only a finished size without its own allowance takes the default', () => {
    expect(cutList(PLAIN)).toMatchObject({
      usesDefaultAllowance: true,
      drafts: [{ seamAllowance: mm(13) }, {}],
    });
    expect(cutList('Cut width mm,Cut length mm\n900,2000')).toMatchObject({
      usesDefaultAllowance: false,
      drafts: [{ code: 'P1', seamAllowance: 0 }],
    });
  });

  test('a quantity makes numbered copies', () => {
    expect(sizes('Code,Qty,W mm,L mm\nTab,2,50,90')).toEqual(['Tab-1 50×90', 'Tab-2 50×90']);
  });

  test('each bad row has its number and cause', () => {
    const { drafts, badRows } = cutList(
      'Title\n\nCode,Qty,Width mm,Length mm,Notes\nA,1,n/a,9,\nB,1.5,9,9,\n,1,9,9,\nD,1,9,60001,\nE,1,9,5,90,\nF,1,9,9,',
    );
    expect(drafts).toMatchObject([{ code: 'F' }]);
    expect(badRows.map(({ number, cause }) => `${number} ${cause}`)).toEqual([
      '4 Width mm: “n/a” is not a length',
      '5 Qty: Enter a whole number from 1 to 500',
      '6 Code: Enter a code',
      '7 Length mm: Cannot be more than 60,000 mm',
      expect.stringMatching(/^8 More cells than the header/),
    ]);
  });

  test('columns that are not read are named', () => {
    expect(cutList('Code,How many,W mm,L mm\nA,3,9,9').notices).toEqual(['1 column not used: How many.']);
  });

  test('bytes that are not Unicode need their encoding', () => {
    const western = Buffer.from(PLAIN, 'latin1');
    expect(() => textOf(western)).toThrow(UnknownEncoding);
    expect(() => textOf(Buffer.from('Code,Width', 'utf16le'))).toThrow(UnknownEncoding);
    expect(() => textOf([0x81, 0x41], 'windows-1252')).toThrow('garbled');
    expect(textOf(western, 'windows-1252')).toBe(PLAIN);
  });

  test.each([
    ['', 'is empty'],
    ['A,900,2000', 'No header row'],
    ['Code,Width,Length\n', 'no rows'],
    ['Code,Width (mm),Width (in),Length\nA,1,1,1', 'could both be the Width column'],
    ['Code,Width,Length\n"A,1,1\nB,1,1', 'Row 2 opens a quotation mark'],
    ['PK\x03\x04', 'not a list'],
    [`W,L\n${'1,1\n'.repeat(50_001)}`, 'more than 50,000 rows'],
    [`Qty,W mm,L mm\n${'500,1,1\n'.repeat(101)}`, 'add up to more than 50,000'],
  ])('refusal %#', (text, message) => expect(() => cutList(text)).toThrow(message));

  test('splits by project', () => {
    const parts = byProject(openCutList('Project,Code,W,L\nJib,A,1,1\nMain,A,1,1\nJib,B,1,1'));
    expect([...parts].map(([name, { rows }]) => [name, rows.length])).toEqual([
      ['Jib', 2],
      ['Main', 1],
    ]);
  });
});

describe('a stock list', () => {
  test('reads a supplier’s words', () => {
    const { drafts, notices } = stockList(
      'Roll,Fabric,Weight,Width (in),Qty (yds),Cost\nD1,Dacron HT,6.5 oz,54,50,$18.50/yd\nS1,Sunbrella,9.25,60,12.3,\nV1,Vinyl,610 gsm,61,5,',
    );
    expect(drafts).toMatchObject([
      {
        material: 'Dacron',
        weightUnit: 'sm oz',
        weightOz: 6.5,
        width: inches(54),
        remainingLength: mm(45_720),
        priceCents: 1850,
        priceUnit: 'yd',
      },
      { material: 'Sunbrella', weightUnit: 'oz/yd²', originalLength: yards(12.3) },
      { material: 'Other', weightUnit: 'g/m²' },
    ]);
    expect(notices).toEqual(['Filed under the material Other: Vinyl.']);
  });

  test('asks for the units of width and length apart, and a Unit column is the length’s', () => {
    expect([...stockList('Label,Width,Length\nD1,54,50').bareNumbers.keys()]).toEqual(['size', 'stock']);
    expect([...stockList('Label,Width,Length,Unit\nD1,54,50,yd').bareNumbers.keys()]).toEqual(['size']);
  });

  test('says when only the longest-roll setting is in the way', () => {
    expect(stockList('Label,Width mm,Length m\nD1,900,100')).toMatchObject({
      drafts: [],
      overlong: mm(100_000),
    });
  });
});

describe.each(['metric', 'imperial'])('an export in %s', (system) => {
  const sheet = (name, rows) => sheetHeader(name, system) + sheetLines(name, rows, system);
  const upTo = (max, min = 1) => fc.integer({ min, max });
  const lengthUpTo = (maxMm, minMm = 1) =>
    fc.oneof(
      upTo(maxMm, minMm).map(mm),
      upTo(Math.floor(maxMm / 1.5875), minMm).map((count) => inches(count / 16)),
    );
  const name = fc.constantFrom(
    'P1',
    '=SUM(A1)',
    "'=A1",
    "'tis",
    '-3',
    '@home',
    '54" wide',
    'a;b,c',
    'Søren',
    'Total',
  );

  test('of panels imports again exactly', () => {
    const panel = fc.record({
      code: name,
      width: lengthUpTo(10_000, 10),
      length: lengthUpTo(60_000, 10),
      seamAllowance: lengthUpTo(100, 0),
      freeToTurn: fc.boolean(),
      notes: fc.constantFrom(null, '+1\nsecond line'),
      shape: fc.oneof(
        fc.constantFrom(null, {
          kind: 'imported',
          points: [
            [0, 0],
            [9.25, 0],
            [0.01, 7],
          ],
        }),
        fc.record({ kind: fc.constant('triangle'), square: fc.boolean() }),
        fc.record({ kind: fc.constant('taper'), square: fc.boolean(), endWidth: lengthUpTo(9) }),
      ),
    });
    return fc.assert(
      fc.property(fc.array(panel, { minLength: 1 }), name, (panels, projectName) => {
        const rows = panels.map((each) => ({
          ...each,
          projectName,
          status: 'Cut',
          rollLabel: 'D1',
          cutLength: mm(5),
        }));
        expect(cutList(sheet('panels', rows)).drafts).toEqual(panels);
      }),
      { seed: 1 },
    );
  });

  test('of rolls imports again exactly', () => {
    const roll = fc
      .record({
        label: name,
        material: fc.constantFrom('Dacron', 'Mesh', 'Other'),
        color: fc.option(name),
        weightOz: fc.option(upTo(5000)),
        weightUnit: fc.constantFrom('sm oz', 'oz/yd²', 'g/m²'),
        width: lengthUpTo(10_000),
        originalLength: lengthUpTo(60_000, 30_000),
        remainingLength: lengthUpTo(30_000, 0),
        dyeLot: fc.option(name),
        shelf: fc.option(name),
        priceCents: fc.option(upTo(100_000_000, 0)),
        priceUnit: fc.constantFrom('yd', 'm'),
        oneWay: fc.boolean(),
      })
      .map((each) => ({
        ...each,
        weightOz: each.weightOz && toSailmakerOz(each.weightOz / 100, each.weightUnit),
      }));
    return fc.assert(
      fc.property(fc.array(roll, { minLength: 1 }), (rolls) => {
        expect(stockList(sheet('rolls', rolls)).drafts).toEqual(rolls);
      }),
      { seed: 1 },
    );
  });

  test('keeps a formula as text, and a negative length as a number', () => {
    const entry = {
      createdAt: new Date(2027, 2, 14, 9, 5).getTime(),
      rollLabel: '=SUM(A1)',
      reason: 'Cut',
      delta: yards(-2),
      balance: 0,
      projectName: null,
      panelCode: null,
      note: null,
    };
    expect(sheetLines('ledger', [entry], system)).toBe(
      `2027-03-14 09:05:00,"'=SUM(A1)",Cut,${system === 'metric' ? -1828.8 : -2},,0,,,\r\n`,
    );
  });

  const hemmed = (marks) => ({
    ...panelCutOf(rectangularPattern(2000, 1000, [10, 40, 10, 10], marks)),
    ...{ code: 'C1', freeToTurn: false, notes: null },
  });

  test('of a pattern, or of an import with its seam line, imports again exactly', () => {
    const marks = [{ kind: 'notch', points: [[1000 / 3, 0]], label: 'A, "1"' }];
    const {
      shape: { pattern },
      ...sizes
    } = hemmed(marks);
    const panels = [hemmed(marks), { ...sizes, shape: { kind: 'imported', points: pattern.cutLine, marks } }];
    expect(cutList(sheet('panels', panels)).drafts).toEqual(panels);
  });

  test('of a pattern that was edited wrongly is a bad row, and never gets a second allowance', () => {
    const text = sheet('panels', [hemmed()]);
    for (const edited of [
      text.replace('hem', 'ham'),
      text.replace('allowanceMm', 'x'),
      text.replace('{', '['),
      sheet('panels', [{ ...hemmed(), seamAllowance: mm(10) }]),
      sheet('panels', [{ ...hemmed(), width: mm(900) }]),
    ])
      expect(cutList(edited)).toMatchObject({ drafts: [], badRows: [expect.anything()] });
  });

  test('of a pattern with too many marks for a cell keeps its cut line, and says so', () => {
    const { drafts, notices } = cutList(
      sheet('panels', [hemmed(Array(999).fill({ kind: 'notch', points: [[9, 0]] }))]),
    );
    expect(drafts).toMatchObject([{ width: mm(1020), seamAllowance: 0, shape: { kind: 'imported' } }]);
    expect(notices).toContain('The list has the cut line of C1, but no finished line or marks.');
  });

  test('of an outline too long for a cell comes back as a rectangle, and says so', () => {
    const points = Array.from({ length: 4000 }, (_, i) => [i + 0.25, 100.25]);
    const panel = {
      code: 'P1',
      width: mm(900),
      length: mm(4000),
      seamAllowance: 0,
      shape: { kind: 'imported', points },
    };
    const { drafts, notices } = cutList(sheet('panels', [panel]));
    expect(drafts).toMatchObject([{ width: mm(900), shape: null }]);
    expect(notices).toContainEqual(expect.stringContaining('comes as a rectangle: P1'));
  });
});

test('repeated and taken codes are numbered within the longest code', () => {
  const long = 'A code of 20 letters';
  const panels = ['P1', 'p1', 'P1 (2)', 'P2', long, long].map((code) => ({ code }));
  expect(withDistinctCodes(panels, new Set(['p2'])).map(({ code }) => code)).toEqual([
    'P1',
    'p1 (3)',
    'P1 (2)',
    'P2 (2)',
    long,
    'A code of 20 let (2)',
  ]);
});
