import * as fc from 'fast-check';
import Papa from 'papaparse';
import { mm } from '../../domain/lengths';
import { rectangularPattern } from '../../../test/loft';
import { panelCutOf } from '../../domain/assemblies';
import { toSailmakerOz } from '../../domain/cloth';
import { withDistinctCodes } from '../codes';
import { sheetHeader, sheetLines } from './exports';
import { inches, yards } from '../../../test/lengths';
import { cutList, stockList } from '../../../test/lists';

describe.each(['metric', 'imperial'])('an export in %s', (system) => {
  const loft = { unitSystem: system, currency: '€' };
  const sheet = (name, rows) => sheetHeader(name, system) + sheetLines(name, rows, loft);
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
      fc.asyncProperty(fc.array(panel, { minLength: 1 }), name, async (panels, projectName) => {
        const rows = panels.map((each) => ({
          ...each,
          projectName,
          status: 'Cut',
          rollLabel: 'D1',
          cutLength: mm(5),
        }));
        expect((await cutList(sheet('panels', rows))).drafts).toEqual(panels);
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
        product: fc.constantFrom(null, 'Top Gun'),
        notes: fc.option(name),
        isOffcut: fc.boolean(),
        isArchived: fc.boolean(),
      })
      .map((each) => ({
        ...each,
        weightOz: each.weightOz && toSailmakerOz(each.weightOz / 100, each.weightUnit),
      }));
    return fc.assert(
      fc.asyncProperty(fc.array(roll, { minLength: 1 }), async (rolls) => {
        const rows = rolls.map((each) => ({ ...each, archivedAt: each.isArchived ? 1 : null }));
        expect((await stockList(sheet('rolls', rows), loft)).drafts).toMatchObject(rolls);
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
    expect(sheetLines('ledger', [entry], loft)).toBe(
      `2027-03-14 09:05:00,"'=SUM(A1)",Cut,${system === 'metric' ? -1828.8 : -2},,0,,,\r\n`,
    );
  });

  const hemmed = (marks) => ({
    ...panelCutOf(rectangularPattern(2000, 1000, [10, 40, 10, 10], marks)),
    ...{ code: 'C1', freeToTurn: false, notes: null },
  });

  test('of a pattern, or of an import with its seam line, imports again exactly', async () => {
    const marks = [{ kind: 'notch', points: [[1000 / 3, 0]], label: 'A, "1"' }];
    const {
      shape: { pattern },
      ...sizes
    } = hemmed(marks);
    const panels = [hemmed(marks), { ...sizes, shape: { kind: 'imported', points: pattern.cutLine, marks } }];
    expect((await cutList(sheet('panels', panels))).drafts).toEqual(panels);
  });

  test('of a pattern that was edited wrongly is a bad row, and never gets a second allowance', async () => {
    const text = sheet('panels', [hemmed()]);
    for (const edited of [
      text.replace('hem', 'ham'),
      text.replace('allowanceMm', 'x'),
      text.replace('{', '['),
      sheet('panels', [{ ...hemmed(), seamAllowance: mm(10) }]),
      sheet('panels', [{ ...hemmed(), width: mm(900) }]),
    ])
      expect(await cutList(edited)).toMatchObject({ drafts: [], badRows: [expect.anything()] });
  });

  test('of an outline or marks too long for a cell goes on in further lines, and imports again exactly', async () => {
    const points = Array.from({ length: 4000 }, (_, i) => [i + 1 / 3, 100 + (i % 7) / 7]);
    const outlined = { ...hemmed(), code: 'P1', length: mm(4001), shape: { kind: 'imported', points } };
    const panels = [outlined, hemmed(Array(999).fill({ kind: 'notch', points: [[9, 0]] })), hemmed()];
    const text = sheet('panels', panels);
    expect(
      Math.max(
        ...Papa.parse(text)
          .data.flat()
          .map((cell) => cell.length),
      ),
    ).toBe(32_767);
    expect((await cutList(text)).drafts).toEqual(panels);

    const lines = text.split('\r\n');
    for (const lost of [2, 3])
      expect((await cutList(lines.toSpliced(lost, 1).join('\n'))).drafts).toEqual(panels.slice(1));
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
