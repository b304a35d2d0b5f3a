import { THEMES, TONES } from './theme';

function luminance(hex) {
  const [red, green, blue] = hex.match(/\w\w/g).map((pair) => {
    const value = parseInt(pair, 16) / 255;
    return value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

const INKS = Object.values(TONES).map(({ ink }) => ink);

const TEXT_PAIRS = [
  ...[...INKS, 'secondary'].flatMap((ink) => ['page', 'card', 'accentTint'].map((ground) => [ink, ground])),
  ...Object.values(TONES).flatMap(({ ink, tint }) => [
    [ink, tint],
    ['text', tint],
    ['secondary', tint],
    ['onFill', ink],
  ]),
  ['accent', 'sunken'],
  ['onAdd', 'add'],
];

describe.each(Object.values(THEMES))('$scheme', ({ colors }) => {
  function contrast([a, b]) {
    const pair = [luminance(colors[a]), luminance(colors[b])];
    return (Math.max(...pair) + 0.05) / (Math.min(...pair) + 0.05);
  }

  test('text reaches 7:1 on every ground that it is set on', () => {
    expect(TEXT_PAIRS.filter((pair) => contrast(pair) < 7)).toEqual([]);
  });

  test("a control's edge reaches 3:1", () => {
    expect(Math.min(contrast(['edge', 'page']), contrast(['edge', 'card']))).toBeGreaterThanOrEqual(3);
  });
});
