import type { Length, LengthKind, Unit } from '../../domain/lengths';
import { type Measure, measureNamed, wordsOf } from './measures';

/** Something that a list can say of each row. */
export interface FieldRule {
  /** As our exports head it. */
  title: string;
  /** Its other usual headings, best first, with their words in any order. A `*` stands for a unit. */
  names?: string;
  /** Matches headings that are too varied to list. */
  pattern?: RegExp;
  /** Set on a field of lengths, with the most that one can be. */
  kind?: LengthKind;
  most?: Length;
  /** A Unit column does not speak for this length. */
  ignoresRowUnit?: boolean;
  /** Several columns may be taken for it, and are added together. */
  isSum?: boolean;
  /** What taking a doubtful column for this field does, where that is not plain. */
  effect?: string;
  /** Only our own exports have it, so it is not offered for other columns. */
  isOurs?: boolean;
}

/** One column of a list, and what it is taken for. */
export interface Column<Field extends string> {
  /** Stays the same when the list's rows are mended. */
  key: string;
  index: number;
  /** Its heading, or its letter. */
  text: string;
  /** The heading's words, without its unit. */
  name: string;
  measure: Measure | undefined;
  /** Its cells that are not empty. */
  values: string[];
  field: Field | null;
  /** What it could be, where only the person can say. */
  doubt?: Field[];
  /** Where its unit is, or the inches that go with its feet. That column `isPart` of this one. */
  unitAt?: number;
  inchesAt?: number;
  isPart?: boolean;
  /** The column before it that is taken for the same sum. */
  addsTo?: Column<Field>;
}

/** What the person has said of each column, by its key. A null field leaves it unused. */
export type ColumnChoices<Field extends string> = Partial<
  Record<string, { field: Field | null; unit?: Unit }>
>;

const LONGEST_HEADING = 80;
const BRACKETS = /[([{]([^)\]}]*)[)\]}]?/g;
/** These words add nothing to another: `Cut size width` is `Cut width`. */
const FILLER = /^(size|sizes|dimensions?|of|the|approx)$/;

function keyOf(words: readonly string[]): string {
  const telling = words.filter((word) => !FILLER.test(word));
  return (telling.length > 0 ? telling : [...words]).sort().join(' ');
}

/** Takes the measure out of `Width mm`, `Width in inches` or `Yards left`. */
function withoutMeasure(words: string[], bracketed: boolean): { words: string[]; measure?: Measure } {
  // `Yards per roll` is in yards.
  const last =
    words.length -
    (words.slice(0, -2).some((word) => measureNamed(word)?.unit) &&
    /^per roll$/.test(words.slice(-2).join(' '))
      ? 3
      : 1);
  for (let at = last; at >= 0; at--) {
    const word = words[at] ?? '';
    const measure = measureNamed(word);
    const led = /^(in|en|per)$/.test(words[at - 1] ?? '');
    // `In stock` has no inches, and `Roll width` is not counted in rolls.
    const isWord = measure?.unit
      ? at < words.length - 1 && /^(in|foot|['’])$/.test(word)
      : !bracketed && !led && word !== '%';
    if (measure && !isWord)
      return { words: [...words.slice(0, at - Number(led)), ...words.slice(at + 1)], measure };
  }
  return { words };
}

/** A heading's name with and without what it has in brackets, and its measure. */
function readHeading(cell: string) {
  const text = cell.slice(0, LONGEST_HEADING).replace(/\/ ?(?=roll)/i, ' per ');
  const outside = withoutMeasure(wordsOf(text.replace(BRACKETS, ' ')), false);
  const inside = [...text.matchAll(BRACKETS)].map(([, words = '']) => withoutMeasure(wordsOf(words), true));
  return {
    name: keyOf(outside.words),
    fullName: keyOf([outside, ...inside].flatMap(({ words }) => words)),
    measure: inside.find(({ measure }) => measure)?.measure ?? outside.measure,
  };
}

export interface Claim<Field extends string> {
  name: string;
  measure: Measure | undefined;
  field?: Field;
  /** The lowest rank has the best claim to the field. */
  rank: number;
}

const LAST_RANK = 100;

/** Returns a function that says which field a heading names. */
export function headingReader<Field extends string>(rules: Record<Field, FieldRule>) {
  const fields = Object.entries(rules) as [Field, FieldRule][];
  const named = new Map<string, { field: Field; rank: number }>();
  for (const [field, { title, names }] of fields)
    [title, ...(names?.split(', ') ?? [])].forEach((name, rank) =>
      named.set(keyOf(wordsOf(name)) + (name.endsWith('*') ? '*' : ''), { field, rank }),
    );

  return (text: string): Claim<Field> => {
    if (!text) return { name: '', measure: undefined, rank: LAST_RANK };
    const { name, fullName, measure } = readHeading(text);
    const byName = (key: string) => (measure?.unit && named.get(`${key}*`)) || named.get(key);
    const [field] = fields.find(([, { pattern }]) => pattern?.test(text.slice(0, LONGEST_HEADING))) ?? [];
    const claim = (fullName ? byName(fullName) : undefined) ?? (field ? { field } : byName(name));
    return { name, measure, rank: LAST_RANK, ...claim };
  };
}

export const WIDTH_NAMES =
  'w, wd, wide, breadth, across, breite, largeur, laize, ancho, anchura, larghezza, largura, breedte, bredd, bredde, leveys, szerokosc';
export const LENGTH_NAMES =
  'l, len, lgth, long, along, lange, laenge, longueur, largo, longitud, lunghezza, comprimento, lengte, langd, laengde, lengde, pituus, dlugosc';
export const MATERIAL_NAMES =
  'material name, fabric, cloth, stoff, tuch, tissu, toile, matiere, tela, tejido, tessuto, materiaal, doek';
/** These count things whatever the list is. */
export const COUNT_NAMES =
  'count, pcs, pieces, copies, no off, off, stuck, stueck, stk, anzahl, stuckzahl, aantal, antal';

/** Fields that cut lists and stock lists share. */
export const COMMON_FIELDS = {
  unit: { title: 'Unit', names: 'units, uom, unit measure, length unit, einheit, unite, unidad' },
  size: {
    title: 'Width × length',
    names:
      'size, dimensions, dimension, dims, finished size, w x l, wxl, w x h, width x height, width x drop, masse, mass, grosse, taille, medidas',
  },
  notes: {
    title: 'Notes',
    names: 'note, comments, comment, remarks, remark, bemerkung, bemerkungen, notiz, remarques, notas',
  },
} satisfies Record<string, FieldRule>;

export const QUANTITY: FieldRule = {
  title: 'Quantity',
  names: `qty, quant, qnty, total qty, total quantity, qty required, qty needed, menge, quantite, qte, cantidad, ilosc, quantita, ${COUNT_NAMES}, amount`,
};

/** `24 x 36`, as its two figures. */
export const pairIn = (cell: string) => cell.slice(0, 100).split(/\s*(?:[x×*]|by)\s*(?=[~≈.,]?\s?\p{N})/iu);

const COUNT =
  /^(?:[x×]|cut)? ?(\d+)(?:[.,]00?|\.0+)? ?(?:[x×]|pcs?\.?|pieces?|off|ea\.?|each|stk?\.?|st(?:ü|ue?)ck|pièces?|roll(?:s|en?)?|(pairs?|prs?))?$/i;

/** How many a cell asks for: `2`, `x2`, `2 off`, `2.00` or `1 pair`. */
export function countIn(cell: string, inPairs = false): number {
  const [, count, pairs] = COUNT.exec(cell) ?? [];
  return Number(count) * (pairs || inPairs ? 2 : 1);
}

/** Whether a column only numbers its rows. A few quantities could be 1, 2 and 3 by chance. */
export const isNumbering = ({ name, index, values }: Column<string>) =>
  values.length > (/^(#|n|no|nr|number|pos|position|row|line|item)$/.test(name) ? 0 : index === 0 ? 2 : 4) &&
  values.every((value, at) => Number(value) === at + 1);

/** Headings of numbers that are plainly neither a quantity nor a length of cloth. */
const OTHER_FIGURES =
  /\b(area|weight|price|cost|value|sku|id|ref|code|page|phone|reorder|on order|min|minimum|reserved|angle|time|hours|minutes|priority|thickness|perimeter|layer|rev|revision|version|pos|position|barcode)\b/;
/** These say nothing once the heading names an amount or a unit: `Order` is a number, and `Order qty` a quantity. */
const OCCASIONS = /\b(po|order|invoice|job|date|year|week|row|line)\b/;
const AMOUNTS = /\b(qty|quantity|count|pcs|pieces|left|remaining|used|stock|balance)\b/;

/** Whether a column that is taken for nothing could change what the list means. Half of its cells have to pass. */
export const isUnexplained = (column: Column<string>, couldBe: (cell: string) => boolean) =>
  !OTHER_FIGURES.test(column.name) &&
  (!OCCASIONS.test(column.name) || AMOUNTS.test(column.name) || !!column.measure?.unit) &&
  !isNumbering(column) &&
  column.values.filter(couldBe).length >= Math.max(1, column.values.length / 2);

/** Gives the column that is taken for a field. */
export type Holding<Field extends string> = (field: Field) => Column<Field> | undefined;
