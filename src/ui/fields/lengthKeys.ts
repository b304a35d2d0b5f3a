import type { LengthKind } from '../../domain/lengths';

/** Coarsest first, as they are most often wanted. */
const FRACTIONS = [2, 4, 8, 16].flatMap((bottom) =>
  Array.from({ length: bottom / 2 }, (_, index) => `${2 * index + 1}/${bottom}`),
);

/** What the imperial strip offers for each kind of length, most useful first. */
export const IMPERIAL_KEYS: Record<LengthKind, string[]> = {
  size: [...FRACTIONS, 'ft', 'in', 'yd', 'mm'],
  allowance: [...FRACTIONS, 'in', 'mm'],
  edge: ['ft', 'in', ...FRACTIONS, 'm', 'mm'],
  stock: ['yd', 'ft', 'in', ...FRACTIONS, 'm', 'mm'],
};

const LAST_UNIT = /\s*([a-z]+|['"’”′″])\s*$/i;
const LAST_FRACTION = /[\s-]*(\d+\/\d*|[¼-¾⅐-⅞])$/;

export const isFraction = (key: string) => key.includes('/');

function withFraction(text: string, fraction: string): string {
  // After feet a fraction starts the inches; after inches or yards it belongs to them.
  const [tail = '', yards] = /\s*(?:in|["”″]|(yd))\s*$/i.exec(text) ?? [];
  const number = text
    .slice(0, text.length - tail.length)
    .trimEnd()
    .replace(LAST_FRACTION, '');
  const whole = number.replace(/(\d)[.,]\d{0,2}$/, '$1');
  return `${whole} ${fraction}${tail && (yards ? ' yd' : ' in')}`.trimStart();
}

function withUnit(text: string, unit: string): string {
  const number = text.replace(LAST_UNIT, '').trim();
  return number ? `${number} ${unit} ` : text;
}

/** A second fraction or unit replaces the first, so that a slip is mended in one tap. */
export const pressKey = (text: string, key: string) =>
  isFraction(key) ? withFraction(text, key) : withUnit(text, key);
