import { checkpoint, type Progress } from '../../longWork';
import { type InputFile, Refusal } from '../input';
import { gridOfText, listText } from './delimited';
import type { Grid } from './grid';
import { CUT_LIST } from './panelFields';
import { STOCK_LIST } from './rollFields';
import { isHeader, type ListKind, namedHeaderIn } from './sections';

/** The sheets of a workbook, or the one sheet of a text. */
export interface OpenedList {
  sheets: Grid[];
  /** The sheets that are in view and have a header of this kind of list. */
  likely: Grid[];
}

const startsWith = (bytes: Uint8Array, ...start: number[]) =>
  start.every((byte, index) => bytes[index] === byte);

async function sheetsOf<Field extends string>(
  source: (InputFile & { encoding?: string }) | string,
  kind: ListKind<Field>,
  progress?: Progress,
): Promise<Grid[]> {
  if (typeof source !== 'string') {
    if (startsWith(source.bytes, 0x50, 0x4b, 3, 4))
      return (await import('./workbook')).readWorkbook(source.bytes, progress);
    // Excel keeps a workbook with a password in the same container as its old format.
    if (startsWith(source.bytes, 0xd0, 0xcf, 0x11, 0xe0))
      throw new Refusal(
        'This is an old .xls workbook, or it has a password. Save it as .xlsx with no password, or as CSV.',
      );
  }
  const text = typeof source === 'string' ? source : listText(source.bytes, source.encoding);
  const grid = await gridOfText(text, (cells) => isHeader(cells, kind), progress);
  return grid.lines.length > 0 ? [grid] : [];
}

/** Opens a file, whatever its name says, or pasted cells. */
export async function openList<Field extends string>(
  ...[source, kind, progress]: Parameters<typeof sheetsOf<Field>>
): Promise<OpenedList> {
  const sheets = await sheetsOf(source, kind, progress);
  if (sheets.length === 0) throw new Refusal('This list is empty. Save or copy it again.');
  const headed: { sheet: Grid; isOtherKind: boolean }[] = [];
  for (const sheet of sheets.filter(({ hidden }) => !hidden)) {
    await checkpoint(progress, 1);
    const at = namedHeaderIn(sheet, kind);
    if (at < 0) continue;
    const header = sheet.lines.slice(Math.max(0, at - 1), at + 1).flatMap(({ cells }) => cells);
    // A workbook may hold both kinds of list, and each has a Width and a Length.
    const known = ({ claimOf }: Pick<ListKind<string>, 'claimOf'>) =>
      header.filter((cell) => claimOf(cell).field).length;
    headed.push({ sheet, isOtherKind: Math.max(known(CUT_LIST), known(STOCK_LIST)) > known(kind) });
  }
  const ofKind = headed.filter(({ isOtherKind }) => !isOtherKind);
  return { sheets, likely: (ofKind.length > 0 ? ofKind : headed).map(({ sheet }) => sheet) };
}

/** The sheet of that name, or else the likeliest. */
export const sheetOf = ({ sheets, likely }: OpenedList, name?: string) =>
  (sheets.find((sheet) => sheet.name === name) ??
    likely[0] ??
    sheets.find(({ hidden }) => !hidden) ??
    sheets[0]) as Grid;
