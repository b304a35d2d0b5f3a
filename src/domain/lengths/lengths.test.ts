import * as fc from 'fast-check';
import {
  areaOfRectangle,
  formatAllowance,
  formatArea,
  formatChange,
  formatEdge,
  formatMillimetres,
  formatLength,
  formatNeed,
  formatSize,
  formatStock,
  IMPERIAL_UNIT,
  inSystemOf,
  lengthOf,
  lengthEntry,
  mm,
  parseLength,
  readEntry,
  switchUnit,
} from '.';

const anyLength = fc.integer({ min: 0, max: mm(500_000) });
const SEEDED = { seed: 1, numRuns: 2000 };

describe('reading', () => {
  test.each([
    ['54', 'in', 1371.6],
    ['54.5', 'in', 1384.3],
    ['54,5', 'in', 1384.3],
    ['54 1/2', 'in', 1384.3],
    ['54-1/2', 'in', 1384.3],
    ['54½', 'in', 1384.3],
    ['54 ½"', 'mm', 1384.3],
    ['54¹⁄₂', 'in', 1384.3],
    ['5/8', 'in', 15.875],
    ['.5', 'in', 12.7],
    [`4' 6 1/2"`, 'in', 1384.3],
    [`4'-6"`, 'in', 1371.6],
    [`4'6`, 'in', 1371.6],
    ['4ft 6in', 'mm', 1371.6],
    ['4 ft. 6 in.', 'mm', 1371.6],
    ['4’ 6”', 'in', 1371.6],
    ['4′ 6″', 'in', 1371.6],
    [`54''`, 'mm', 1371.6],
    ['12 yds', 'in', 10_972.8],
    ['1 yd 9 in', 'yd', 1143],
    ['137,2 cm', 'in', 1372],
    ['9m', 'mm', 9000],
    ['9 M', 'mm', 9000],
    ['1 350 mm', 'in', 1350],
    ['1\u202f350', 'mm', 1350],
    ['  54   1 / 2  ', 'in', 1384.3],
    ['12,5 m', 'mm', 12_500],
    ['9,000 mm', 'in', 9000],
    ['9.000 mm', 'in', 9000],
    ['1.200 cm', 'mm', 12_000],
    ['0,500 cm', 'mm', 5],
    ['1,350.4', 'mm', 1350.4],
    ['1.350,6', 'mm', 1350.6],
    ['9,000 m', 'mm', 9000],
    ['1.500 yd', 'mm', 1371.6],
  ])('%s, assuming %s, is %d mm anywhere', (text, unit, millimetres) => {
    for (const decimalMark of '.,')
      expect(parseLength(text, unit, decimalMark)).toMatchObject({ ok: true, length: mm(millimetres) });
  });

  test.each([
    ['1,200', '.', 30_480],
    ['1.200', '.', 30.48],
    ['1,200', ',', 30.48],
    ['1.200', ',', 30_480],
  ])('%s in, where the decimal mark is "%s", is %d mm', (text, decimalMark, millimetres) => {
    expect(parseLength(text, 'in', decimalMark).length).toBe(mm(millimetres));
  });

  test.each([
    ['12abc', '“abc” is not a unit'],
    ['1/0', 'cannot be over 0'],
    ['-5', 'cannot be negative'],
    ['−5', 'cannot be negative'],
    ['1e3', '“e” is not a unit'],
    ['3 4', 'two numbers'],
    ['541/2', 'Put a space before the fraction'],
    ['6 in 4 ft', 'ft cannot follow in'],
    ['1 m 5 in', 'in cannot follow m'],
    ['1 yd 9', 'needs a unit'],
    ['1.2.3', 'not a number'],
    ['5²', 'not a number'],
    ['cm', 'Put a number before'],
    ['', 'Enter a length'],
    ['9'.repeat(400), 'Too many characters'],
  ])('%s is refused with its cause', (text, cause) => {
    expect(parseLength(text, 'in').error).toContain(cause);
  });

  test('any text gives a whole number of nanometres or a reason', () => {
    const pieces = fc.constantFrom(
      ...`0 1 9 54 000 . , / - ' " ½ ⁄ ′ m mm cm in ft yd e \u0000`.split(' '),
      ' ',
    );
    const texts = fc.oneof(
      fc.string({ unit: 'binary' }),
      fc.array(pieces).map((parts) => parts.join('')),
    );
    return fc.assert(
      fc.property(texts, fc.constantFrom('mm', 'in', 'yd'), (text, unit) => {
        const reading = parseLength(text, unit);
        return reading.ok
          ? Number.isInteger(reading.length) && reading.length >= 0
          : reading.error.length > 0;
      }),
      SEEDED,
    );
  });
});

describe('showing', () => {
  test.each([
    [formatSize(mm(1372), 'metric'), '137.2 cm'],
    [formatSize(mm(1384), 'imperial'), '54 1/2 in'],
    [formatSize(mm(16), 'imperial'), '5/8 in'],
    [formatSize(mm(914), 'imperial'), '36 in'],
    [formatEdge(mm(9000), 'metric'), '9.00 m'],
    [formatEdge(mm(9000), 'imperial'), '29 ft 6 5/16 in'],
    [formatEdge(mm(9144), 'imperial'), '30 ft'],
    [formatStock(mm(2980), 'metric'), '2.98 m'],
    [formatStock(mm(2989), 'metric'), '2.98 m'],
    [formatStock(mm(2980), 'imperial'), '3.25 yd'],
    [formatStock(mm(4571), 'imperial'), '4.99 yd'],
    [formatStock(mm(4572), 'imperial'), '5 yd'],
    [formatStock(parseLength('12.3', 'yd').length, 'imperial'), '12.3 yd'],
    [formatNeed(mm(1), 'imperial'), '0.01 yd'],
    [formatNeed(mm(2981), 'metric'), '2.99 m'],
    [formatMillimetres(mm(2980)), '2,980 mm'],
    [formatAllowance(lengthOf(1 / 8, 'in'), 'metric'), '3.2 mm'],
    [formatChange(lengthOf(-1.5, 'yd'), 'imperial'), '−1.5 yd'],
    [formatChange(mm(0.6), 'imperial'), '+<0.01 yd'],
    [formatChange(mm(0), 'metric'), '0 mm'],
    // Exactly 0.125, which floating point puts either side of the half.
    [formatArea(areaOfRectangle(lengthOf(6, 'in'), lengthOf(3, 'in')), 'imperial'), '0.13 ft²'],
  ])('%s', (shown, expected) => expect(shown).toBe(expected));

  const kinds = fc.constantFrom('size', 'allowance', 'edge', 'stock');
  const systems = fc.constantFrom('metric', 'imperial');

  test('a shown value, typed back, shows the same again', () => {
    return fc.assert(
      fc.property(anyLength, kinds, systems, fc.constantFrom('.', ','), (length, kind, system, mark) => {
        const shown = formatLength(length, kind, system);
        return formatLength(parseLength(shown, IMPERIAL_UNIT[kind], mark).length, kind, system) === shown;
      }),
      SEEDED,
    );
  });

  test('stock is never overstated, nor a need understated', () => {
    return fc.assert(
      fc.property(anyLength, systems, (length, system) => {
        const typedBack = (text) => parseLength(text, 'mm').length;
        return (
          typedBack(formatStock(length, system)) <= length && typedBack(formatNeed(length, system)) >= length
        );
      }),
      SEEDED,
    );
  });
});

describe('a field', () => {
  test('left untouched keeps its stored value', () => {
    const entry = lengthEntry(mm(12), 'in');
    expect([entry.text, readEntry(entry, '.').length]).toEqual(['1/2', mm(12)]);
    expect(readEntry({ ...entry, text: '0.5' }, '.').length).toBe(mm(12.7));
  });

  test('converts a stored value to a new unit, and leaves a typed number as typed', () => {
    expect(switchUnit(lengthEntry(mm(1372), 'mm'), 'cm').text).toBe('137.2');
    expect(readEntry(switchUnit({ text: '9', unit: 'mm' }, 'm'), '.').length).toBe(mm(9000));
  });

  test('shows any stored length in a text that reads back as the same text', () => {
    const units = fc.constantFrom('mm', 'cm', 'm', 'in', 'ft', 'yd');
    return fc.assert(
      fc.property(anyLength, units, fc.constantFrom('.', ','), (length, unit, mark) => {
        const { text } = lengthEntry(length, unit);
        return lengthEntry(readEntry({ text, unit }, mark).length, unit).text === text;
      }),
      SEEDED,
    );
  });

  test('for cloth that is wanted rounds up, as the figure beside it does', () => {
    expect(lengthEntry(lengthOf(145, 'in'), 'yd', { rounding: 'up' }).text).toBe('4.03');
  });

  test('keeps its length when the unit system changes, and takes the new unit', () => {
    const entry = inSystemOf({ text: '54', unit: 'in' }, 'mm', '.');
    expect([entry.text, entry.unit, readEntry(entry, '.').length]).toEqual(['1371.6', 'mm', mm(1371.6)]);
  });
});

describe('a bare number in a field that is in metres', () => {
  const read = (text, mostM = 500, leastM = 0) =>
    readEntry(
      { text, unit: 'm', expected: { plausible: [lengthOf(leastM, 'm'), lengthOf(mostM, 'm')] } },
      '.',
    );

  test.each([
    ['1.8', 1800],
    ['9', 9000],
    ['9000', 9000],
    ['9,000', 9000],
    ['1 350', 1350],
    ['60', 60_000],
    ['501', 501],
    ['300 m', 300_000],
    ['300 mm', 300],
  ])('%s is %i mm', (text, millimetres) => expect(read(text).length).toBe(mm(millimetres)));

  test.each(['61', '300', '500'])('%s is asked about', (text) => {
    expect(read(text)).toEqual({
      ok: false,
      error: `${text} mm or ${text} m?`,
      meanings: [`${text} mm`, `${text} m`],
    });
  });

  test('is not asked about when only one reading can be right', () => {
    expect(read('300', 60).length).toBe(mm(300));
    expect(read('100', 500, 60).length).toBe(lengthOf(100, 'm'));
  });
});
