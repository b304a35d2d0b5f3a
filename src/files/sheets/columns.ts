import { type LengthKind, type Unit, unitNamed } from '../../domain/lengths';
import { searchKey } from '../../domain/text';
import { Refusal } from '../input';

export interface Column {
  /** As our exports head it. */
  title: string;
  /** Its other usual names, best first, folded for search. One that ends in `*` counts only with a unit. */
  names?: readonly string[];
  /** Set on a column of lengths. */
  kind?: LengthKind;
  /** A Unit column speaks for this one. It does not for a roll's width, only for its length. */
  takesRowUnit?: boolean;
}

export interface Heading {
  index: number;
  text: string;
  unit: Unit | undefined;
}

export type Headings<Field extends string> = Partial<Record<Field, Heading>>;

const LONGEST_HEADING = 80;
const BRACKETS = /[([{]([^)\]}]*)[)\]}]?/g;

const wordsOf = (text: string) =>
  searchKey(text.replace(/([a-z]{2})([A-Z])/g, '$1 $2')).match(/[\p{L}\d#]+|["'″′”’]/gu) ?? [];

/** The unit in `mm`, `(in)`, `in inches` or `per yd`. */
export const unitIn = (text: string) => unitNamed(wordsOf(text.slice(0, LONGEST_HEADING)).at(-1) ?? '');

/** Splits `Width (mm)`, `width_mm`, `width` or `Width in inches` into its name and its unit. */
function readHeading(cell: string): { name: string; unit: Unit | undefined } {
  const text = cell.slice(0, LONGEST_HEADING).normalize('NFKC');
  const words = wordsOf(text.replace(BRACKETS, ' '));
  const trailing = unitNamed(words.at(-1) ?? '');
  if (trailing) words.length -= /^(in|per)$/.test(words.at(-2) ?? '') ? 2 : 1;
  const bracketed = [...text.matchAll(BRACKETS)].map(([, inside = '']) => unitIn(inside)).find(Boolean);
  return { name: words.join(' '), unit: trailing ?? bracketed };
}

/** Which cell heads which column. `rivals` are two cells with an equal claim to one. */
export function matchHeadings<Field extends string>(
  cells: readonly string[],
  columns: Record<Field, Column>,
) {
  const claims = new Map<string, { field: Field; rank: number }>();
  for (const [field, { title, names = [] }] of Object.entries(columns) as [Field, Column][])
    [searchKey(title), ...names].forEach((name, rank) => claims.set(name, { field, rank }));

  const found = cells.flatMap((text, index) => {
    if (!text) return [];
    const { name, unit } = readHeading(text);
    const claim = (unit && claims.get(`${name}*`)) || claims.get(name);
    return claim ? { ...claim, heading: { index, text, unit } } : [];
  });
  const headings: Headings<Field> = {};
  const ranks = new Map<Field, number>();
  let rivals: Refusal | undefined;
  for (const { field, rank, heading } of found.sort((a, b) => a.rank - b.rank)) {
    if (ranks.get(field) === rank)
      rivals ??= new Refusal(
        `“${headings[field]?.text}” and “${heading.text}” could both be the ${columns[field].title} column. Delete or rename one of them.`,
      );
    if (ranks.has(field)) continue;
    ranks.set(field, rank);
    headings[field] = heading;
  }
  return { headings, rivals };
}

export const WIDTH_NAMES = [
  'w',
  'wide',
  'breadth',
  'breite',
  'largeur',
  'ancho',
  'larghezza',
  'breedte',
  'bredd',
];
export const LENGTH_NAMES = [
  'l',
  'len',
  'long',
  'lange',
  'longueur',
  'largo',
  'lunghezza',
  'lengte',
  'langd',
];

/** Columns that cut lists and stock lists share. */
export const COMMON_COLUMNS = {
  quantity: {
    title: 'Quantity',
    names: [
      'qty',
      'count',
      'pcs',
      'pieces',
      'copies',
      'no off',
      'anzahl',
      'menge',
      'quantite',
      'qte',
      'cantidad',
      'aantal',
      'antal',
    ],
  },
  unit: { title: 'Unit', names: ['units', 'uom'] },
} satisfies Record<string, Column>;
