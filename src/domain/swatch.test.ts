import { swatchOf, visibleOn } from './swatch';

const rgb = (color) => [1, 3, 5].map((at) => parseInt(swatchOf(color).slice(at, at + 2), 16));
const lightness = (color) => rgb(color).reduce((sum, value) => sum + value);
const strongest = (color) => ['red', 'green', 'blue'][rgb(color).indexOf(Math.max(...rgb(color)))];

test.each([
  ['Tanbark', 'red'],
  ['tan bark', 'red'],
  ['Jockey Red', 'red'],
  ['Black Cherry', 'red'],
  ['Pacific blue', 'blue'],
  ['CAPTAIN NAVY', 'blue'],
  ['forest green', 'green'],
  ['Brunswick green', 'green'],
])('%s is mostly %s', (color, channel) => expect(strongest(color)).toBe(channel));

test.each([
  ['Desert Sand', 'sand'],
  [' Pacific  Blue 4601 ', 'pacific blue'],
  ['Navy #462', 'navy'],
  ['navy blue', 'navy'],
  ['Charcoal Gray', 'charcoal'],
  ['Off-white', 'off white'],
  ['Écru', 'ecru'],
  ['black, matte', 'black'],
])('%j is the colour of %j', (typed, name) => {
  expect(swatchOf(name)).toMatch(/^#[\dA-F]{6}$/);
  expect(swatchOf(typed)).toBe(swatchOf(name));
});

test('shades come in the order that the eye puts them', () => {
  const names = ['white', 'natural', 'light blue', 'blue', 'dark blue', 'captain navy', 'black'];
  expect(names.toSorted((a, b) => lightness(b) - lightness(a))).toEqual(names);
});

test('a colour is changed only where it would vanish into the page', () => {
  const shown = (scheme) => ['#FFFFFF', '#000000', '#10204A'].map((hex) => visibleOn(scheme, hex));
  expect(shown('light')).toEqual(['#C8C8C8', '#000000', '#10204A']);
  expect(shown('dark')).toEqual(['#FFFFFF', '#5F5F5F', '#315FD8']);
});

test('a hex code is taken as it stands', () => {
  expect(['#1b4f9c', ' #F80'].map((code) => swatchOf(code))).toEqual(['#1B4F9C', '#FF8800']);
});

test.each([
  null,
  '',
  'Navy/White',
  'blue green',
  'Striped navy',
  'Blue stripe',
  'white on white',
  'Red Sea',
  'Black Forest',
  'not white',
  'Aruba',
  'RAL 9016',
  '460100',
  '#4601',
  'facade',
  'constructor',
  'light',
  '紺',
])('%j has no swatch', (color) => expect(swatchOf(color)).toBeNull());
