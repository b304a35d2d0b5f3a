import { costInCents, formatMoney, formatWeight, parseAmount, toSailmakerOz, weightIn } from './cloth';
import { mm } from './lengths';

test("a sailmaker's ounce is 42.83 g/m², or 1.26 oz/yd²", () => {
  expect([formatWeight(1, 'sm oz'), formatWeight(1, 'g/m²'), formatWeight(1, 'oz/yd²')]).toEqual([
    '1 sm oz',
    '42.83 g/m²',
    '1.26 oz/yd²',
  ]);
});

test.each([
  [340, 'g/m²'],
  [9.25, 'oz/yd²'],
  [0.75, 'sm oz'],
])('%d %s shows as it was typed', (weight, unit) =>
  expect(weightIn(toSailmakerOz(weight, unit), unit)).toBe(weight),
);

test('cost follows the unit of the price', () => {
  expect(formatMoney(costInCents(mm(91_440), 1250, 'yd'), '$')).toBe('$1,250.00');
  expect(formatMoney(costInCents(mm(2020), 1999, 'm'), '€')).toBe('€40.38');
});

test('an amount is read whole or refused', () => {
  expect(['6.5', '6,5', ' 12 '].map((text) => parseAmount(text).value)).toEqual([6.5, 6.5, 12]);
  expect(['1,250', '-1', '6oz', '1e3'].map((text) => parseAmount(text).ok)).toEqual([
    false,
    false,
    false,
    false,
  ]);
});
