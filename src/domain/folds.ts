import { uniqBy } from 'es-toolkit/array';
import { upperFirst } from 'es-toolkit/string';
import { formatCount } from './lengths';
import { codeKey, nameSome, nextCode } from './text';

/** This many like panels, or more, are listed as one row. */
export const LEAST_FOLD = 4;

/** A letter or two, as in `P7` or `LT3`, is no name. */
const SHORTEST_NAME = 3;

/** `Plate 3`, `Plate-3`, `Plate C` and `2-Plate 3 (2)` all give `Plate`. */
const stemOf = (code: string) =>
  code
    .replace(/^\d+-/, '')
    .replace(/\d.*|[\s_-]\S$/, '')
    .replace(/[\s_#(.-]+$/, '');

/** The one or two words that the codes share, if they do. */
function nameOf(codes: readonly string[]): string | null {
  const whole = uniqBy(codes.map(stemOf), codeKey);
  // Top zip and Bottom zip are both zips.
  const endings = uniqBy(
    whole.map((stem) => upperFirst(stem.replace(/.* /, ''))),
    codeKey,
  );
  const stems = whole.length > 1 && endings.length === 1 ? endings : whole;
  return stems.length <= 2 && stems.every((stem) => stem.length >= SHORTEST_NAME) ? nameSome(stems) : null;
}

/** `P1 to P12`, or `P1, P3 and 4 more` if there is a gap. */
function spanOf(codes: readonly string[]): string {
  const unbroken = codes.slice(1).every((code, before) => code === nextCode(codes[before] ?? ''));
  return unbroken ? `${codes[0]} to ${codes.at(-1)}` : nameSome(codes);
}

/** `Plate × 12`. Codes that hold no name give `Panel × 12`, and are then spelt out beside it. */
export function describeFold(codes: readonly string[]) {
  const name = nameOf(codes);
  return { title: `${name ?? 'Panel'} × ${formatCount(codes.length)}`, span: name ? null : spanOf(codes) };
}
