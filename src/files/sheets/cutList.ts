import { type DecimalMark, type Length, longer, mm, NOTHING } from '../../domain/lengths';
import type { PanelDraft, Settings } from '../../domain/records';
import { isDrawn, outlineOf, type Shape } from '../../domain/shape';
import { countOf, nameSome, searchKey } from '../../domain/text';
import { LIMITS, panelProblems, quantityProblem, sizeProblems } from '../../domain/validation';
import { between, type Progress } from '../../longWork';
import type { Cells } from './cells';
import { countIn } from './columns';
import type { Grid } from './grid';
import { CUT_LIST, type PanelField } from './panelFields';
import { hemmed, type HemPlace, sizeAsCut, sizesIn } from './panelSizes';
import { type ListChoices, type ListReading, namer, readRows, shortened } from './rows';
import { markedShape, outlineIn } from './shapeCells';
import { readTable, type Row } from './table';

/** A list may hold several projects, or several cloths, of which an import can take one. */
export const PARTINGS = ['project', 'material'] as const;
export type Parting = (typeof PARTINGS)[number];

export interface CutListChoices extends ListChoices<PanelField>, Partial<Record<Parting, string>> {
  hemPlace?: HemPlace;
}

export interface CutListReading extends ListReading<PanelField, PanelDraft> {
  /** How many rows each project and each material has. */
  parts: Record<Parting, Map<string, number>>;
  /** Whether any panel took the default allowance for want of its own. */
  usesDefaultAllowance: boolean;
  hasHems: boolean;
}

type Options = CutListChoices &
  Pick<Settings, 'unitSystem' | 'defaultSeamAllowance'> & { decimalMark: DecimalMark };

/** Undefined for a shape that is named but not known, or not described. */
function shapeOf(cells: Cells<PanelField>): Shape | null | undefined {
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

/** The rows of the chosen project and material. */
function chosenRows(all: Row<PanelField>[], choices: CutListChoices) {
  const parts = { project: new Map<string, number>(), material: new Map<string, number>() };
  // A choice may be left over from other cells that were pasted before.
  const parted = PARTINGS.filter((parting) => all.some(({ columns }) => columns[parting]));
  const rows = all.filter(({ cells, columns }) =>
    PARTINGS.every((parting) => {
      const name = cells[columns[parting]?.index ?? -1] ?? '';
      parts[parting].set(name, (parts[parting].get(name) ?? 0) + 1);
      return !parted.includes(parting) || (choices[parting] ?? name) === name;
    }),
  );
  return { rows, parts };
}

/** `2 x Side`, `Side (x2)` or `Side (cut 2)`. */
const COUNTED_NAME = /^(?:(\d+) ?[x×] +(\p{L}.*)|(.*\p{L}) \(?(?:[x×]|[Cc]ut(?= \d+\))) ?(\d+)\)?)$/u;

const SOURCES = {
  code: 'code',
  width: 'width',
  length: 'length',
  seamAllowance: 'allowance',
  notes: 'notes',
} as const;

export async function readCutList(
  grid: Grid,
  options: Options,
  progress?: Progress,
): Promise<CutListReading> {
  const { unitSystem, hemPlace = 'All edges' } = options;
  const table = await readTable(grid, CUT_LIST, options, between(progress, 0, 0.3));
  const { rows, parts } = chosenRows(table.rows, options);
  const nextCode = namer(table, 'code', 'P');
  const [squaredOff, unmarked]: [string[], string[]] = [[], []];
  let [usesDefaultAllowance, hasHems] = [false, false];

  function usualAllowance() {
    usesDefaultAllowance = true;
    return options.defaultSeamAllowance;
  }

  function cutOf(cells: Cells<PanelField>, sizes: ReturnType<typeof sizesIn>, shape: Shape | null) {
    const asCut = sizeAsCut(cells, sizes, usualAllowance);
    if (asCut) return { ...asCut, shape };
    const { width, length, allowance, hem } = sizes;
    const needsNone = shape?.kind === 'pattern' || (hem && hemPlace === 'All edges');
    const size = {
      width: holdingOutline(width ?? cells.fail('width', 'Enter a width'), shape, 1),
      length: holdingOutline(length ?? cells.fail('length', 'Enter a length'), shape, 0),
      seamAllowance: allowance ?? (needsNone ? NOTHING : usualAllowance()),
    };
    if (!hem) return { ...size, shape };
    hasHems = true;
    cells.check(sizeProblems(size, unitSystem), SOURCES);
    return hemmed(cells, size, shape, hem, hemPlace);
  }

  function draftsOf(cells: Cells<PanelField>) {
    if (cells.raw('enabled') && !cells.flag('enabled')) return 'as not enabled';
    const sets = countIn(cells.raw('sets') || '1');
    if (sets === 0) return 'with a quantity of 0';
    const problem = quantityProblem(sets);
    if (problem) cells.fail('sets', problem);
    const [given, description, material] = [
      cells.line('code'),
      cells.line('description'),
      cells.line('material'),
    ];
    const written = given ?? description ?? nextCode();
    // Our own exports have a row for each panel, whatever its code says.
    const counted =
      cells.column('quantity') || cells.column('marking')
        ? undefined
        : COUNTED_NAME.exec(written.slice(0, 200));
    const name = counted?.[2] ?? counted?.[3] ?? written;
    const code = shortened(name, LIMITS.code);
    const sizes = sizesIn(cells);
    const shape = shapeOf(cells);
    const draft: PanelDraft = {
      code,
      ...cutOf(cells, sizes, shape ?? null),
      freeToTurn: cells.flag('freeToTurn'),
      notes: null,
    };
    const codes = cells.copies(code, LIMITS.code, counted?.[1] ?? counted?.[4], sets);
    const isCutShort = !codes.at(-1)?.startsWith(name);
    draft.notes = cells.notes(isCutShort && name, given && description, material && `Material: ${material}`);
    cells.check(panelProblems(draft, unitSystem), {
      ...SOURCES,
      ...(sizes.cutWidth !== null && { width: 'cutWidth' }),
      ...(sizes.cutLength !== null && { length: 'cutLength' }),
    });
    if (shape === undefined) squaredOff.push(code);
    if (shape?.kind === 'imported' && searchKey(cells.raw('shape')) === 'pattern') unmarked.push(code);
    return codes.map((each) => ({ ...draft, code: each }));
  }

  const reading = await readRows({ ...table, rows }, options, draftsOf, between(progress, 0.3, 1));
  if (squaredOff.length > 0)
    reading.notices.push(
      `The list does not describe the shape of ${countOf(squaredOff.length, 'panel')}, so each comes as a rectangle: ${nameSome(squaredOff)}.`,
    );
  if (unmarked.length > 0)
    reading.notices.push(
      `The list has the cut line of ${nameSome(unmarked)}, but no finished line or marks.`,
    );
  return { ...reading, parts, usesDefaultAllowance, hasHems };
}
