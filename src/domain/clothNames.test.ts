import { clothKey, describeCloth, isOtherLot, mixedLots, nameCloth } from './cloth';

const cloth = (changes) => ({
  label: 'Roll 7',
  material: 'Other',
  color: 'White',
  weightOz: null,
  weightUnit: 'sm oz',
  ...changes,
});

test.each([
  [{ product: 'Stamoid Top' }, 'Stamoid Top, white', 'Stamoid Top · White'],
  [{}, 'Roll 7, white', 'Other · White'],
  [{ label: 'Vinyl white' }, 'Vinyl white', 'Other · White'],
  [{ material: 'Dacron', weightOz: 6.5 }, 'Dacron 6.5 sm oz, white', 'Dacron · White · 6.5 sm oz'],
  [
    { material: 'Dacron', product: 'Newport 6oz', weightOz: 6, color: null },
    'Newport 6oz',
    'Newport 6oz · Dacron · 6 sm oz',
  ],
  [
    { material: 'Sunbrella', product: 'Sunbrella Plus', color: 'Pacific Blue' },
    'Sunbrella Plus, Pacific Blue',
    'Sunbrella Plus · Pacific Blue',
  ],
])('%j is asked for as %j', (changes, name, description) => {
  expect([nameCloth(cloth(changes)), describeCloth(cloth(changes))]).toEqual([name, description]);
});

test('a cloth with no product name keeps the key that earlier releases stored', () => {
  expect(clothKey(cloth({ material: 'Dacron', weightOz: 6.5, product: null }))).toBe('Dacron|white|6.5');
});

test('two products are two cloths, and a cloth with no product name may be either', () => {
  const lot = (product, dyeLot) => ({ clothKey: clothKey(cloth({ product })), dyeLot });
  const [top, light, unnamed] = [lot('Stamoid Top', 'A'), lot('Stamoid Light', 'B'), lot(null, 'C')];
  expect(mixedLots([top, light])).toEqual([]);
  expect(mixedLots([top, light, lot('stamoid  top', 'D')])).toEqual([['A', 'D']]);
  expect(mixedLots([unnamed, top])).toEqual([['C', 'A']]);
  expect([light, unnamed, lot(null, 'a')].map((other) => isOtherLot(top, [other]))).toEqual([
    false,
    true,
    false,
  ]);
  expect(isOtherLot(unnamed, [top])).toBe(true);
});
