import { type Unit, unitNamed } from '../../domain/lengths';
import { searchKey } from '../../domain/text';

/** What a list counts cloth in. A `square` unit is an area. */
export type Measure =
  { unit: Unit; square?: boolean } | { unit?: undefined; of: 'percent' | 'roll' | 'weight' };

const UNIT = '(mm|cm|m|mtrs?|met(?:re|er)s?|yds?|yards?|ft|foot|feet|inch(?:es)?)';
const SQUARE = new RegExp(`\\b(?:(?:sq|square)[. ]*${UNIT}|${UNIT}(?:\\^?2| sq| squared))\\b`, 'g');
const LINEAR = new RegExp(`\\b(?:lin|linear|lineal|running|lfd)[. ]*${UNIT}\\b`, 'g');

/** The trade's short forms, and units in other languages. */
const SHORT_FORMS = new Map(
  Object.entries({
    m: 'lm lfm ml m1 laufmeter metro metros metri',
    yd: 'ly lyd',
    ft: 'lf',
    in: 'zoll pouces pulgadas',
    sqm: 'qm',
    sqyd: 'sy',
    sqft: 'sf',
  }).flatMap(([unit, forms]) => forms.split(' ').map((form) => [form, unit])),
);

/** The words of a heading or a unit, folded, with each measure as one word. */
export function wordsOf(text: string): string[] {
  const folded = searchKey(text.normalize('NFKC').replace(/([a-z]{2})([A-Z])/g, '$1 $2'))
    .replaceAll('_', ' ')
    .replace(/\b(\p{L})\.(?=\p{L}\b)/gu, '$1')
    .replace(/×/g, ' x ')
    .replace(SQUARE, ' sq$1$2')
    .replace(LINEAR, ' $1');
  return (folded.match(/[\p{L}\d]+|''|[#%"'′”’〃]/gu) ?? []).map((word) => SHORT_FORMS.get(word) ?? word);
}

/** The measure that one of those words names. */
export function measureNamed(word: string): Measure | undefined {
  if (word === '%' || word === 'percent') return { of: 'percent' };
  if (/^(rolls?|rolle|rollen|rouleaux?|rollos?|bolts?|ea|each|pcs?)$/.test(word)) return { of: 'roll' };
  if (/^(kg|lbs?)$/.test(word)) return { of: 'weight' };
  const square = word.startsWith('sq');
  const unit = word === '〃' ? 'in' : unitNamed(square ? word.slice(2) : word);
  return unit && { unit, square };
}

/** The measure of a text that says nothing else, such as `mm`, `(in)`, `in inches` or `per sq yd`. */
export function measureIn(text: string): Measure | undefined {
  const words = wordsOf(text.slice(0, 40));
  if (words.length > 1 && /^(in|en|per|pro|par|por|je|a)$/.test(words[0] ?? '')) words.shift();
  return words.length === 1 ? measureNamed(words[0] ?? '') : undefined;
}
