import { longer, mm, NOTHING, type Length } from '../../domain/lengths';
import type { PanelDraft, Settings } from '../../domain/records';
import { isDrawn, outlineOf, type Shape } from '../../domain/shape';
import { countOf, nameSome, searchKey } from '../../domain/text';
import { LIMITS, panelProblems } from '../../domain/validation';
import { numbered } from '../codes';
import { type Cells, type ListReading, readRows, type SheetOptions } from './cells';
import { type Column, COMMON_COLUMNS, LENGTH_NAMES, WIDTH_NAMES } from './columns';
import { markedShape, outlineIn } from './shapeCells';
import { readTable, type Table } from './table';

export const PANEL_COLUMNS = {
  ...COMMON_COLUMNS,
  project: { title: 'Project', names: ['job', 'project name'] },
  code: {
    title: 'Code',
    names: [
      'panel code',
      'label',
      'name',
      'panel',
      'panel name',
      'panel no',
      'panel #',
      'panel id',
      'part',
      'part name',
      'piece',
      'id',
      'ref',
      'item',
      'nom',
      'nombre',
      'bezeichnung',
    ],
  },
  width: {
    title: 'Width',
    names: ['panel width', 'finished width', ...WIDTH_NAMES],
    kind: 'size',
    takesRowUnit: true,
  },
  length: {
    title: 'Length',
    names: ['panel length', 'finished length', ...LENGTH_NAMES, 'height', 'h', 'drop'],
    kind: 'size',
    takesRowUnit: true,
  },
  cutWidth: { title: 'Cut width', kind: 'size', takesRowUnit: true },
  cutLength: { title: 'Cut length', kind: 'size', takesRowUnit: true },
  allowance: {
    title: 'Seam allowance',
    names: ['allowance', 'seam', 'sa', 'nahtzugabe'],
    kind: 'allowance',
    takesRowUnit: true,
  },
  shape: { title: 'Shape' },
  narrowEnd: { title: 'Narrow end', names: ['end width'], kind: 'size', takesRowUnit: true },
  outline: { title: 'Outline' },
  marking: { title: 'Edges and marks' },
  freeToTurn: { title: 'Free to turn' },
  notes: { title: 'Notes', names: ['note', 'comments', 'comment', 'remarks', 'description'] },
} satisfies Record<string, Column>;

type Field = keyof typeof PANEL_COLUMNS;

export type CutList = Table<Field>;

export const openCutList = (text: string): CutList =>
  readTable<Field>(text, {
    columns: PANEL_COLUMNS,
    isHeader: ({ width, length, cutWidth, cutLength }) =>
      Boolean((width && length) || (cutWidth && cutLength)),
    needs: 'its Width and Length columns',
  });

const projectOf = ({ cells, headings }: CutList['rows'][number]) =>
  cells[headings.project?.index ?? -1] ?? '';

/** The list as each of its projects has it, by the project's name. */
export function byProject(list: CutList): Map<string, CutList> {
  const lists = new Map<string, CutList>();
  for (const row of list.rows) {
    const name = projectOf(row);
    const part = lists.get(name) ?? { ...list, rows: [] };
    part.rows.push(row);
    lists.set(name, part);
  }
  return lists;
}

/** Undefined for a shape that is named but not known, or not described. */
function shapeOf(cells: Cells<Field>): Shape | null | undefined {
  const name = cells.raw('shape') && searchKey(cells.raw('shape'));
  const square = /^(square|right)/.test(name);
  const endWidth = cells.length('narrowEnd');
  if (cells.raw('outline')) {
    const points = outlineIn(cells.raw('outline'));
    if (!points) return cells.fail('outline', 'Not a list of points');
    if (!cells.raw('marking')) return { kind: 'imported', points };
    return markedShape(points, cells.raw('marking')) ?? cells.fail('marking', 'Not as the app exported it');
  }
  if (name.endsWith('triangle')) return { kind: 'triangle', square };
  if (endWidth !== null) return { kind: 'taper', endWidth, square };
  return /^(|rect|rectangle|square)$/.test(name) ? null : undefined;
}

/** A list may round a size to just under its outline's. Within a millimetre, the size grows to hold the outline. */
function holdingOutline(size: Length, shape: Shape | null | undefined, axis: 0 | 1): Length {
  if (!isDrawn(shape)) return size;
  const reach = outlineOf({ shape, width: size, length: size }).reduce(
    (most, point) => longer(most, mm(point[axis])),
    NOTHING,
  );
  return reach - size < mm(1) ? longer(size, reach) : size;
}

export interface CutListReading extends ListReading<PanelDraft> {
  /** Whether any panel took the default allowance for want of its own. */
  usesDefaultAllowance: boolean;
}

export function readCutList(
  list: CutList,
  options: SheetOptions & Pick<Settings, 'unitSystem' | 'defaultSeamAllowance'>,
): CutListReading {
  const [squaredOff, unmarked]: [string[], string[]] = [[], []];
  let usesDefaultAllowance = false;

  const reading = readRows<Field, PanelDraft>(list, options, (cells, index) => {
    // A cut size already includes its allowance.
    const finished = cells.heading('width') && cells.heading('length');
    const [widthField, lengthField] = finished
      ? (['width', 'length'] as const)
      : (['cutWidth', 'cutLength'] as const);
    const [width, length] = [cells.length(widthField), cells.length(lengthField)];
    const shape = shapeOf(cells);
    const allowance = finished
      ? (cells.length('allowance') ?? (shape?.kind === 'pattern' ? NOTHING : null))
      : NOTHING;
    const draft: PanelDraft = {
      code: cells.heading('code') ? (cells.line('code') ?? '') : numbered(index),
      width: holdingOutline(width ?? cells.fail(widthField, 'Enter a width'), shape, 1),
      length: holdingOutline(length ?? cells.fail(lengthField, 'Enter a length'), shape, 0),
      seamAllowance: allowance ?? options.defaultSeamAllowance,
      shape: shape ?? null,
      freeToTurn: cells.flag('freeToTurn'),
      notes: cells.notes('notes'),
    };
    cells.check(panelProblems(draft, options.unitSystem), {
      code: 'code',
      width: widthField,
      length: lengthField,
      seamAllowance: 'allowance',
      notes: 'notes',
    });
    const codes = cells.copies(draft.code, LIMITS.code);
    if (shape === undefined) squaredOff.push(draft.code);
    if (shape?.kind === 'imported' && searchKey(cells.raw('shape')) === 'pattern') unmarked.push(draft.code);
    usesDefaultAllowance ||= !cells.raw('allowance') && allowance === null;
    return codes.map((code) => ({ ...draft, code }));
  });

  if (squaredOff.length > 0)
    reading.notices.push(
      `The list does not describe the shape of ${countOf(squaredOff.length, 'panel')}, so each comes as a rectangle: ${nameSome(squaredOff)}.`,
    );
  if (unmarked.length > 0)
    reading.notices.push(
      `The list has the cut line of ${nameSome(unmarked)}, but no finished line or marks.`,
    );
  return { ...reading, usesDefaultAllowance };
}
