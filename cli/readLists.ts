import { unitNamed } from '../src/domain/lengths';
import { defaultSettings } from '../src/domain/records';
import { countOf, nameSome, searchKey } from '../src/domain/text';
import { LIMITS } from '../src/domain/validation';
import { type InputFile, UnknownEncoding } from '../src/files/input';
import type { ColumnChoices, FieldRule } from '../src/files/sheets/columns';
import { readCutList } from '../src/files/sheets/cutList';
import { columnLetter, type Grid } from '../src/files/sheets/grid';
import { openList, sheetOf } from '../src/files/sheets/open';
import { CUT_LIST } from '../src/files/sheets/panelFields';
import { STOCK_LIST } from '../src/files/sheets/rollFields';
import { type ListChoices, type ListReading, NO_CHOICES } from '../src/files/sheets/rows';
import type { ListKind } from '../src/files/sheets/sections';
import { readStockList } from '../src/files/sheets/stockList';
import { type Layout, readTable } from '../src/files/sheets/table';

/** The options of `read` that answer the questions which the app's preview would ask of a list. */
export const LIST_OPTIONS = {
  rolls: { type: 'boolean' },
  sheet: { type: 'string' },
  column: { type: 'string', multiple: true },
  unit: { type: 'string' },
  'width-unit': { type: 'string' },
  'hidden-rows': { type: 'boolean' },
  encoding: { type: 'string' },
} as const;

export const LIST_USAGE = `LIST [--rolls] [--sheet NAME] [--column HEADING=FIELD]... [--unit U]
         [--width-unit U] [--hidden-rows] [--encoding NAME] [--roll-width MM]`;

type Values = Partial<
  Record<'sheet' | 'unit' | 'width-unit' | 'encoding', string> & { column: string[]; 'hidden-rows': boolean }
>;

const UNIT_NAMES = 'mm, cm, m, in, ft or yd';
const LOFT = { ...defaultSettings('metric'), longestRoll: LIMITS.longestRoll, decimalMark: '.' } as const;

function unitIn(name: string | undefined) {
  const unit = unitNamed(name ?? '');
  if (name !== undefined && !unit) throw new Error(`“${name}” is not a unit. Use ${UNIT_NAMES}.`);
  return unit;
}

/** Reads `How many=Quantity`, `C=Width` or `Qty=none`. */
function columnChoices<Field extends string>({ columns, rules }: Layout<Field>, answers: string[]) {
  const fields = Object.entries(rules) as [Field, FieldRule][];
  const choices: ColumnChoices<Field> = {};
  for (const answer of answers) {
    const [, heading = '', name = ''] = /^(.*)=(.*)$/.exec(answer)?.map(searchKey) ?? [];
    const column =
      columns.find(({ text }) => searchKey(text) === heading) ??
      columns.find(({ index }) => searchKey(columnLetter(index)) === heading);
    const [field = null] =
      fields.find(([key, { title }]) => [key, title].map(searchKey).includes(name)) ?? [];
    if (!column)
      throw new Error(
        `--column ${answer}: the columns are ${nameSome(
          columns.map(({ text }) => text),
          30,
        )}.`,
      );
    if (!field && name !== 'none')
      throw new Error(
        `--column ${answer}: a column can be ${fields.map(([, { title }]) => title).join(', ')} or none.`,
      );
    choices[column.key] = { field };
  }
  return choices;
}

/** Fails on whatever the preview would ask, and names the option that answers it. */
function refuseQuestions<Field extends string>(
  { layout, bareNumbers, badRows }: ListReading<Field, unknown>,
  { units }: ListChoices<Field>,
  widthOption: string,
) {
  const titleOf = (field: Field) => layout.rules[field].title;
  const questions = [
    ...layout.missing.map(
      (field) =>
        `No column is headed ${titleOf(field)}. Add --column "LETTER=${titleOf(field)}" to say which it is.`,
    ),
    ...layout.open.map(
      ({ text, doubt = [] }) =>
        `The column “${text}” could be ${doubt.map(titleOf).join(' or ')}. Add ${[...doubt.map(titleOf), 'none'].map((name) => `--column "${text}=${name}"`).join(' or ')}.`,
    ),
    ...[...bareNumbers].flatMap(([kind, first]) =>
      units[kind]
        ? []
        : `This list has numbers with no unit in the header or the cell, such as ${first}. Add ${kind === 'size' ? widthOption : '--unit'} with ${UNIT_NAMES}.`,
    ),
  ];
  const faults =
    questions.length > 0
      ? questions
      : badRows.map(({ number, text, cause }) => `Row ${number} (${text}): ${cause}.`);
  if (faults.length > 0) throw new Error(faults.join('\n'));
}

async function readList<Field extends string, Draft>(
  file: InputFile,
  values: Values,
  kind: ListKind<Field>,
  read: (grid: Grid, choices: ListChoices<Field>) => Promise<ListReading<Field, Draft>>,
  widthOption: string,
) {
  const list = await openList({ ...file, encoding: values.encoding }, kind).catch((error: unknown) => {
    if (!(error instanceof UnknownEncoding || (error instanceof RangeError && values.encoding))) throw error;
    throw new Error(`${error.message}\nFor a file from Excel on Windows, add --encoding windows-1252.`);
  });
  const grid = sheetOf(list, values.sheet);
  const namesOf = (sheets: Grid[]) =>
    nameSome(
      sheets.map(({ name }) => `“${name}”`),
      30,
    );
  if (values.sheet !== undefined && values.sheet !== grid.name)
    throw new Error(
      `--sheet: ${grid.name ? `the sheets are ${namesOf(list.sheets)}` : 'this is not a workbook'}.`,
    );

  const unit = unitIn(values.unit);
  const choices: ListChoices<Field> = {
    ...NO_CHOICES,
    units: { size: unitIn(values['width-unit']) ?? unit, allowance: unit, stock: unit },
    takeHiddenRows: values['hidden-rows'] ?? false,
  };
  if (values.column)
    choices.columns = columnChoices((await readTable(grid, kind, choices)).layout, values.column);
  const reading = await read(grid, choices);
  refuseQuestions(reading, choices, widthOption);

  const { drafts, notices, layout } = reading;
  const unused = layout.columns.filter(({ field }) => !field).map(({ text }) => text);
  if (unused.length > 0)
    notices.push(`${countOf(unused.length, 'column')} not used: ${nameSome(unused, 6)}.`);
  if (layout.hiddenRows > 0 && !choices.takeHiddenRows)
    notices.push(`Left out: ${countOf(layout.hiddenRows, 'hidden row')}. Add --hidden-rows to take them.`);
  if (list.likely.length > 1 && !values.sheet)
    notices.push(`${namesOf(list.likely)} hold lists, and the first was read. Add --sheet to read another.`);
  return { drafts, notices };
}

export const readPanelList = (file: InputFile, values: Values) =>
  readList(file, values, CUT_LIST, (grid, choices) => readCutList(grid, { ...LOFT, ...choices }), '--unit');

export const readRollList = (file: InputFile, values: Values) =>
  readList(
    file,
    values,
    STOCK_LIST,
    (grid, choices) => readStockList(grid, { ...LOFT, ...choices }),
    '--width-unit',
  );
