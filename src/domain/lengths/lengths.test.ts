import * as fc from 'fast-check';
import {
  formatEdge,
  formatExact,
  formatLength,
  formatNeed,
  formatSize,
  formatStock,
  IMPERIAL_UNIT,
  lengthEntry,
  parseLength,
  readEntry,
  switchUnit,
} from '.';

const SEEDED = { seed: 1, numRuns: 2000 };

describe('reading', () => {
  test.each([
    ['54', 'in', 1372],
    ['54.5', 'in', 1384],
    ['54,5', 'in', 1384],
    ['54 1/2', 'in', 1384],
    ['54-1/2', 'in', 1384],
    ['54½', 'in', 1384],
    ['54 ½"', 'mm', 1384],
    ['54¹⁄₂', 'in', 1384],
    ['5/8', 'in', 16],
    ['.5', 'in', 13],
    [`4' 6 1/2"`, 'in', 1384],
    [`4'-6"`, 'in', 1372],
    [`4'6`, 'in', 1372],
    ['4ft 6in', 'mm', 1372],
    ['4 ft. 6 in.', 'mm', 1372],
    ['4’ 6”', 'in', 1372],
    ['4′ 6″', 'in', 1372],
    [`54''`, 'mm', 1372],
    ['12 yds', 'in', 10_973],
    ['1 yd 9 in', 'yd', 1143],
    ['137,2 cm', 'in', 1372],
    ['9m', 'mm', 9000],
    ['9 M', 'mm', 9000],
    ['1 350 mm', 'in', 1350],
    ['1\u202f350', 'mm', 1350],
    ['  54   1 / 2  ', 'in', 1384],
    ['12,5 m', 'mm', 12_500],
    ['9,000 mm', 'in', 9000],
    ['9.000 mm', 'in', 9000],
    ['1.200 cm', 'mm', 12_000],
    ['0,500 cm', 'mm', 5],
    ['1,350.4', 'mm', 1350],
    ['1.350,6', 'mm', 1351],
    ['9,000 m', 'mm', 9000],
    ['1.500 yd', 'mm', 1372],
  ])('%s, assuming %s, is %i mm anywhere', (text, unit, mm) => {
    for (const decimalMark of '.,')
      expect(parseLength(text, unit, decimalMark)).toMatchObject({ ok: true, mm });
  });

  test.each([
    ['1,200', '.', 30_480],
    ['1.200', '.', 30],
    ['1,200', ',', 30],
    ['1.200', ',', 30_480],
  ])('%s in, where the decimal mark is "%s", is %i mm', (text, decimalMark, mm) => {
    expect(parseLength(text, 'in', decimalMark).mm).toBe(mm);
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

  test('any text gives whole millimetres or a reason', () => {
    const pieces = fc.constantFrom(
      ...`0 1 9 54 000 . , / - ' " ½ ⁄ ′ m mm cm in ft yd e \u0000`.split(' '),
      ' ',
    );
    const texts = fc.oneof(
      fc.string({ unit: 'binary' }),
      fc.array(pieces).map((parts) => parts.join('')),
    );
    fc.assert(
      fc.property(texts, fc.constantFrom('mm', 'in', 'yd'), (text, unit) => {
        const reading = parseLength(text, unit);
        return reading.ok ? Number.isInteger(reading.mm) && reading.mm >= 0 : reading.error.length > 0;
      }),
      SEEDED,
    );
  });
});

describe('showing', () => {
  test.each([
    [formatSize(1372, 'metric'), '137.2 cm'],
    [formatSize(1384, 'imperial'), '54 1/2 in'],
    [formatSize(16, 'imperial'), '5/8 in'],
    [formatSize(914, 'imperial'), '36 in'],
    [formatEdge(9000, 'metric'), '9.00 m'],
    [formatEdge(9000, 'imperial'), '29 ft 6 5/16 in'],
    [formatEdge(9144, 'imperial'), '30 ft'],
    [formatStock(2980, 'metric'), '2.98 m'],
    [formatStock(2989, 'metric'), '2.98 m'],
    [formatStock(2980, 'imperial'), '3.25 yd'],
    [formatStock(4571, 'imperial'), '4.99 yd'],
    [formatStock(4572, 'imperial'), '5 yd'],
    [formatStock(parseLength('12.3', 'yd').mm, 'imperial'), '12.3 yd'],
    [formatNeed(1, 'imperial'), '0.01 yd'],
    [formatNeed(2981, 'metric'), '2.99 m'],
    [formatExact(2980), '2,980 mm'],
  ])('%s', (shown, expected) => expect(shown).toBe(expected));

  const kinds = fc.constantFrom('size', 'allowance', 'edge', 'stock');
  const systems = fc.constantFrom('metric', 'imperial');

  test('a shown value, typed back, shows the same again', () => {
    fc.assert(
      fc.property(fc.nat(500_000), kinds, systems, fc.constantFrom('.', ','), (mm, kind, system, mark) => {
        const shown = formatLength(mm, kind, system);
        return formatLength(parseLength(shown, IMPERIAL_UNIT[kind], mark).mm, kind, system) === shown;
      }),
      SEEDED,
    );
  });

  test('stock is never overstated, nor a need understated', () => {
    fc.assert(
      fc.property(fc.nat(500_000), systems, (mm, system) => {
        const typedBack = (text) => parseLength(text, 'mm').mm;
        return typedBack(formatStock(mm, system)) <= mm && typedBack(formatNeed(mm, system)) >= mm;
      }),
      SEEDED,
    );
  });
});

describe('a field', () => {
  test('left untouched keeps its stored value', () => {
    const entry = lengthEntry(12, 'in');
    expect([entry.text, readEntry(entry, '.').mm]).toEqual(['1/2', 12]);
    expect(readEntry({ ...entry, text: '0.5' }, '.').mm).toBe(13);
  });

  test('converts a stored value to a new unit, and leaves a typed number as typed', () => {
    expect(switchUnit(lengthEntry(1372, 'mm'), 'cm').text).toBe('137.2');
    expect(readEntry(switchUnit({ text: '9', unit: 'mm' }, 'm'), '.').mm).toBe(9000);
  });
});
