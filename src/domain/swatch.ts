import { memoize } from 'es-toolkit/function';
import { searchKey } from './text';

/** Each plain colour, led by its own name, with the shades of it that cloth is sold in. They are by eye. */
// prettier-ignore
const SHADES: Record<string, string>[] = [
  { white: '#FFFFFF', 'off white': '#F6F2E7', natural: '#F3EEDF', ivory: '#F7F0D8', cream: '#F0E4C2', egyptian: '#EBDDB8',
    oyster: '#E7E1D3', parchment: '#E8DDC0', ecru: '#E4D9BF', eggshell: '#F0EADA' },
  { beige: '#D8C7A4', sand: '#D6BF94', sandstone: '#CDB48C', linen: '#CBBB9F', hemp: '#BBA685', buff: '#D9BE8C',
    wheat: '#DDC088', khaki: '#B5A478', tan: '#BD9B6C', toast: '#A9865F', taupe: '#8F8173' },
  { brown: '#6A472D', mocha: '#6E5644', cocoa: '#7A5C43', walnut: '#54402F', chocolate: '#45291A' },
  { grey: '#8B9096', silver: '#BFC3C7', cadet: '#9A9FA1', steel: '#737B83', slate: '#5B6670', gunmetal: '#4D545B',
    graphite: '#45484D', charcoal: '#3B3E42', anthracite: '#33373B' },
  { black: '#141517', jet: '#141517' },
  { blue: '#1F5FB4', sky: '#79B5E3', capri: '#2B8FCF', ocean: '#1B4FA6', pacific: '#14509E', royal: '#1E3F9E',
    cobalt: '#1445A8', sapphire: '#2D4F7C', mediterranean: '#1A3A84', 'marine blue': '#182C5C', navy: '#16244A',
    'captain navy': '#141C33', midnight: '#121A33' },
  { turquoise: '#1FA9B3', aqua: '#4BBFC4', aquamarine: '#2FB3B0', teal: '#11707A' },
  { green: '#23814A', lime: '#8CC63F', mint: '#A9DDBF', sage: '#97A585', olive: '#62663A', 'olive drab': '#565A34',
    emerald: '#0E7A55', erin: '#0F7550', 'persian green': '#0C6E6B', forest: '#17432F', hunter: '#1F4A34',
    'bottle green': '#123F2C', 'racing green': '#0F3D2A' },
  { yellow: '#F6CF2B', lemon: '#F6E24B', sunflower: '#F4B91E', buttercup: '#F3CB62', gold: '#D2A233', mustard: '#C99C23' },
  { orange: '#EC6B1F', tangerine: '#F08226', terracotta: '#B4573A', 'terra cotta': '#B4573A', rust: '#A04A26' },
  { red: '#C42127', scarlet: '#D1231F', jockey: '#AE1A2B', crimson: '#A3162C', tanbark: '#843A26', 'tan bark': '#843A26',
    maroon: '#6A1B26', burgundy: '#621A2B', 'black cherry': '#431824' },
  { pink: '#EE8FB4', 'hot pink': '#EA3C8F', coral: '#F0796A', fuchsia: '#CF2A8A', magenta: '#C4238A' },
  { purple: '#5E3591', violet: '#6D45B0', lavender: '#B3A2D8', plum: '#5A2A52' },
  { clear: '#DDEEF3', transparent: '#DDEEF3' },
];

const NAMES = new Map(
  SHADES.flatMap((shades, family) =>
    Object.entries(shades).map(([name, hex], place) => [name, { hex, family, plain: place === 0 }] as const),
  ),
);

const HEX = /^#([\da-f]{3}|[\da-f]{6})$/;
const NOT_ONE_COLOUR =
  /\b(stripe[sd]?|check(s|ed)?|plaid|camo\w*|multi\w*|print(ed)?|and|or|on|with|not?)\b|[/&+]/;
/** A maker's number, or a word for the finish. */
const BESIDE_THE_POINT = /\S*\d\S*|\b(matte?|gloss|tweed|solid)\b/g;

const channelsOf = (hex: string) => [1, 3, 5].map((at) => parseInt(hex.slice(at, at + 2), 16));

const hexOf = (channels: number[]) =>
  `#${channels.map((value) => Math.round(value).toString(16).padStart(2, '0')).join('')}`.toUpperCase();

const mixed = (hex: string, towards: number, share: number) =>
  hexOf(channelsOf(hex).map((value) => value + (towards - value) * share));

/** The names among these words, where a name of two words comes before its parts. */
function namesIn(words: readonly string[]): string[] {
  const pair = words.slice(0, 2).join(' ');
  if (NAMES.has(pair)) return [pair, ...namesIn(words.slice(2))];
  return words.length ? [...words.slice(0, 1), ...namesIn(words.slice(1))] : [];
}

/**
 * A roll's colour as `#RRGGBB`, from its name in the trade or a hex code. A wrong swatch would send someone to the
 * wrong roll, so a pattern, a mix of colours or a name that is not known gives null.
 */
export const swatchOf = memoize((color: string | null | undefined): string | null => {
  const typed = searchKey(color ?? '');
  if (HEX.test(typed)) return (typed.length === 4 ? typed.replace(/\w/g, '$&$&') : typed).toUpperCase();
  const plain = typed.replace(BESIDE_THE_POINT, '').replaceAll('gray', 'grey');
  if (NOT_ONE_COLOUR.test(plain)) return null;

  // The last word names the colour: "Desert Sand" is a sand, and "Red Sea" is no red.
  const words = namesIn(plain.match(/[a-z]+/g) ?? []);
  const last = NAMES.get(words.at(-1) ?? '');
  const named = words.flatMap((word) => NAMES.get(word) ?? []);
  if (!last || named.some(({ family }) => family !== last.family)) return null;
  const { hex } = named.find((shade) => !shade.plain) ?? last;
  if (words.some((word) => /^(light|lt|pale|baby|powder|ice)$/.test(word))) return mixed(hex, 255, 0.5);
  return words.some((word) => /^(dark|dk|deep)$/.test(word)) ? mixed(hex, 0, 0.4) : hex;
});

function brightnessOf(hex: string): number {
  const [red = 0, green = 0, blue = 0] = channelsOf(hex);
  return 0.299 * red + 0.587 * green + 0.114 * blue;
}

/** The same hue, shaded or lit until it shows on the page. A bar of plain white on white would look empty. */
export function visibleOn(scheme: 'light' | 'dark', hex: string): string {
  const brightness = brightnessOf(hex);
  if (scheme === 'light') return brightness > 200 ? mixed(hex, 0, 1 - 200 / brightness) : hex;
  if (brightness >= 95) return hex;
  return hexOf(channelsOf(hex).map((value) => Math.min(255, ((value + 1) * 95) / (brightness + 1))));
}
