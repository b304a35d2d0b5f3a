import { mm } from '../../domain/lengths';
import { LIMITS } from '../../domain/validation';
import {
  type Column,
  COMMON_FIELDS,
  countIn,
  type FieldRule,
  headingReader,
  type Holding,
  isNumbering,
  isUnexplained,
  LENGTH_NAMES,
  MATERIAL_NAMES,
  pairIn,
  QUANTITY,
  WIDTH_NAMES,
} from './columns';
import { isFigure } from './grid';
import type { ListKind } from './sections';

export const WIDEST_HEM = mm(300);

/** Matches a heading such as `Width incl. seams` or `W + SA`. */
const withSeams = (names: string) =>
  `^(${names})\\b.*(\\b(inc|incl|including|with|plus)\\b|\\bw/(?!o)|\\+).*(seam|allow|hem|\\bsa\\b)`;

export const PANEL_FIELDS = {
  code: {
    title: 'Code',
    names:
      'panel code, label, name, panel, panel name, panel no, panel number, panel #, panel id, part, part name, part no, part number, part #, piece, piece name, designation, mark, id, ref, reference, item, nom, bezeichnung, teil, repere, nome, naam, pieza, codigo, nombre',
  },
  quantity: {
    ...QUANTITY,
    names: `${QUANTITY.names}, no panels, number panels, no pieces, number pieces, pairs`,
  },
  sets: {
    title: 'Quantity multiplier',
    effect: 'As a multiplier, 3 sets with a quantity of 2 are 6 panels.',
  },
  width: {
    title: 'Width',
    names: `finished width, finish width, panel width, finished w, net width, ${WIDTH_NAMES}`,
    kind: 'size',
    most: LIMITS.width,
  },
  length: {
    title: 'Length',
    names: `finished length, finish length, panel length, finished l, net length, ${LENGTH_NAMES}, height, finished height, panel height, h, drop, finished drop, hohe, hauteur, alto`,
    kind: 'size',
    most: LIMITS.length,
  },
  size: COMMON_FIELDS.size,
  cutWidth: {
    title: 'Cut width',
    pattern: new RegExp(withSeams('w|width'), 'i'),
    names:
      'cutting width, width to cut, cut w, blank width, gross width, raw width, zuschnittbreite, largeur de coupe',
    kind: 'size',
    most: LIMITS.width,
  },
  cutLength: {
    title: 'Cut length',
    pattern: new RegExp(withSeams('l|length'), 'i'),
    names:
      'cutting length, length to cut, cut l, blank length, gross length, raw length, cut height, cut drop, zuschnittlange, longueur de coupe',
    kind: 'size',
    most: LIMITS.length,
  },
  cutSize: {
    title: 'Cut width × length',
    pattern: new RegExp(
      `^(cut|cutting|blank) (size|dimensions?|dims)\\W*(\\(.*\\)|\\w\\w?)?$|${withSeams('size(?!.*(width|length))')}`,
      'i',
    ),
  },
  allowance: {
    title: 'Seam allowance',
    names: 'allowance, seam, seams, sa, s/a, seam allow, nahtzugabe, zugabe, couture, naadtoeslag',
    kind: 'allowance',
    most: LIMITS.allowance,
  },
  hem: {
    title: 'Hem',
    isSum: true,
    effect:
      'All the columns taken as Hem are added together. Of hems on different edges, take only the deepest.',
    names: 'hem allowance, hems, hem width, hem depth, saum, saumzugabe, ourlet, zoom, dobladillo',
    kind: 'allowance',
    most: WIDEST_HEM,
  },
  unit: COMMON_FIELDS.unit,
  material: { title: 'Material', names: MATERIAL_NAMES },
  project: { title: 'Project', names: 'job, project name, job name, projekt, projet' },
  description: { title: 'Description', names: 'desc, beschreibung, descripcion' },
  notes: COMMON_FIELDS.notes,
  enabled: { title: 'Enabled', names: 'include, included, active' },
  shape: { title: 'Shape' },
  narrowEnd: { title: 'Narrow end', names: 'end width', kind: 'size', most: LIMITS.width },
  freeToTurn: { title: 'Free to turn', names: 'can rotate, rotatable, allow rotation' },
  outline: { title: 'Outline', isOurs: true },
  marking: { title: 'Edges and marks', isOurs: true },
} satisfies Record<string, FieldRule>;

export type PanelField = keyof typeof PANEL_FIELDS;

const SETS = /\b(sets?|kits?|batches|repeats|times|multiplier|plies|satze?|jeux)\b/;

const isCount = (cell: string) => countIn(cell) <= LIMITS.quantity;
const isPair = (cell: string) => isFigure(cell) && pairIn(cell).length > 1;

const hasDigits = (cell: string) => /\p{N}/u.test(cell);

function review(columns: Column<PanelField>[], holding: Holding<PanelField>): void {
  for (const column of columns) {
    const { field, name, values } = column;
    // A Hem column may only say Yes, a Seam column Felled, and a Size column Large.
    if ((field === 'hem' || name === 'seam') && !values.some(hasDigits)) column.field = null;
    if (field === 'size' && holding('width') && holding('length')) column.field = null;
    if (field === 'code' && isNumbering(column) && holding('description')) column.field = null;
    // An Amount may be money, and a Qty in yards is the cloth that the row needs.
    if (field === 'quantity' && (column.measure?.unit ?? (name === 'amount' && !values.some(isCount))))
      column.field = null;
  }

  // `Nombre` is a name in Spanish and a count in French.
  const nombre = columns.find(({ name }) => name === 'nombre');
  if (nombre && !holding('quantity') && nombre.values.every(isCount)) {
    const isSpanish = columns.some(({ name }) => name.startsWith('anch'));
    if (nombre.field === 'code' && isSpanish) nombre.doubt = ['quantity', 'code'];
    nombre.field = nombre.doubt ? null : 'quantity';
  }

  if (!holding('size') && !(holding('width') && holding('length')) && !holding('cutSize')) {
    const pairs = columns.find(
      (column) => column.field !== 'code' && column.values.length > 0 && column.values.every(isPair),
    );
    if (pairs && !holding('cutWidth')) pairs.field = 'size';
  }
}

function doubtsOf(column: Column<PanelField>, holding: Holding<PanelField>): PanelField[] {
  const { name, measure, values } = column;
  if (!values.some(isFigure) && !values.some(isCount)) return [];
  const quantity = holding('quantity');
  const lacks = (field: PanelField) => !holding('cutSize') && !holding(field);
  // Passing over a hem, a pocket or a greater size would have the cloth cut too small.
  if (/\b(hems?|pockets?|seams?|allowances?|overlap)\b/.test(name))
    return lacks('cutWidth') || lacks('cutLength') ? ['hem', 'allowance'] : [];
  const isTotal = /\btotal\b/.test(name);
  if (isTotal ? !quantity : /\b(overall|max|maximum|top|bottom|2)\b/.test(name)) {
    if (/\bwidth\b/.test(name) && lacks('cutWidth')) return ['cutWidth', 'width'];
    if (/\blength\b/.test(name) && lacks('cutLength')) return ['cutLength', 'length'];
  }
  // The quantity may be for one set, or for them all.
  if (quantity && SETS.test(name)) return values.some((cell) => countIn(cell) !== 1) ? ['sets'] : [];
  if (quantity && !(isTotal && /\b(qty|quantity|pcs|pieces)\b/.test(name))) return [];
  const differs = values.some((cell, at) => countIn(cell) !== countIn(quantity?.values[at] ?? '1'));
  return differs && !measure?.unit && name !== 'roll' && isUnexplained(column, isCount) ? ['quantity'] : [];
}

function missing(has: (field: PanelField) => boolean): PanelField[] {
  if (has('size') || has('cutSize')) return [];
  return (['width', 'length'] as const).filter(
    (field) => !has(field) && !has(field === 'width' ? 'cutWidth' : 'cutLength'),
  );
}

export const CUT_LIST: ListKind<PanelField> = {
  rules: PANEL_FIELDS,
  claimOf: headingReader<PanelField>(PANEL_FIELDS),
  naming: 'code',
  missing,
  review,
  doubtsOf,
};
