import { countBy, maxBy } from 'es-toolkit/array';
import Papa from 'papaparse';
import { formatCount } from '../../domain/lengths';
import { checkpoint, type Progress } from '../../longWork';
import { decode, isGarbled, Refusal, UnknownEncoding } from '../input';
import { type Grid, hasFigures, type Line, MOST_COLUMNS, MOST_LINES, tooManyRows } from './grid';

/** A space stands for two or more, as in a table that is typed or copied from a PDF. */
const SEPARATORS = ['\t', ';', '|', ',', ' '];
const CHARACTERS_PER_STEP = 16_000;
const SAMPLE_LINES = 100;
/** The fence round a paste from a chat or a note, and the rule under a typed header. */
const DECORATION = /^(?:(?:```|~~~).*|(?=.*[-=]{3})[-=|+: \t]+)$/gm;

/** The text of a list's file. Without an `encoding`, it has to be Unicode. */
export function listText(bytes: Uint8Array, encoding?: string): string {
  const text = decode(bytes, encoding);
  if (/^(PK[\x03\x05]|%PDF|.PNG|GIF8|SQLite format)|^.{6}(JFIF|Exif)/s.test(text))
    throw new Refusal('This is not a list or a design. Choose an .xlsx, .ods or CSV file, or a drawing.');
  // UTF-16 without its mark is valid UTF-8, with a NUL beside each letter.
  if (isGarbled(text) || /\0[^\0]\0/.test(text)) throw new UnknownEncoding(encoding);
  return text;
}

/**
 * People write a lone `"` for "as above", which CSV takes for the start of a quoted cell. It becomes a ditto mark,
 * unless a quoted cell plainly does start there. Spaces before an opening quote go too.
 */
function withDittos(text: string, separator: string): string {
  const end = `[${separator}\\n]`;
  const lone = `"(?= *(?:${end}|$))(?!${end}[^"\\n${separator}]*[^"\\n\\d¼-¾⅛-⅞${separator}]"(?:${end}|$))`;
  const cell = new RegExp(`(^|${end}) *(?:${lone}|("[^"]*(?:""[^"]*)*"))`, 'g');
  return text.replace(cell, (_, before: string, quoted = '〃') => `${before}${quoted}`);
}

const prepared = (text: string, separator: string): string =>
  separator === ' '
    ? prepared(text.replace(/^ +/gm, '').replace(/ {2,}/g, '\t').replace(/\t$/gm, ''), '\t')
    : text.includes('"')
      ? withDittos(text, separator)
      : text;

/** The rows of a text, each with where it ends. */
function rowsOf(text: string, separator: string) {
  const rows: { cells: string[]; end: number; unclosed: boolean }[] = [];
  Papa.parse<string[]>(text, {
    delimiter: separator === ' ' ? '\t' : separator,
    newline: '\n',
    step({ data, errors, meta }) {
      const cells = data.slice(0, MOST_COLUMNS).map((cell) => cell.trim());
      rows.push({ cells, end: meta.cursor, unclosed: errors.length > 0 });
    },
  });
  return rows;
}

/** The separator that splits out a header. Failing that, the one that splits the most rows of figures alike. */
function separatorOf(text: string, isHeader: (cells: string[]) => boolean): string {
  const start = text.trimStart().slice(0, CHARACTERS_PER_STEP).split('\n', SAMPLE_LINES).join('\n');
  const tries = SEPARATORS.map((separator) => {
    const rows = rowsOf(prepared(start, separator), separator).map(({ cells }) => cells);
    const alike = countBy(rows.filter(hasFigures), (cells) => cells.length);
    return { separator, rows, score: Math.max(0, ...Object.values({ ...alike, 1: 0 })) };
  });
  const headed = tries.find(({ rows }) => rows.some((cells) => cells.length > 1 && isHeader(cells)));
  return (headed ?? maxBy(tries, ({ score }) => score))?.separator ?? ',';
}

/** Splits a CSV file's text, or pasted cells. */
export async function gridOfText(
  source: string,
  isHeader: (cells: string[]) => boolean,
  progress?: Progress,
): Promise<Grid> {
  const plain = source.replaceAll('\ufeff', '').replace(/\r\n?/g, '\n').replace(DECORATION, '');
  const separator = separatorOf(plain, isHeader);
  await checkpoint(progress, 0);
  const text = prepared(plain, separator);
  const lines: Line[] = [];
  let [at, number, reach] = [0, 0, CHARACTERS_PER_STEP];
  while (at < text.length) {
    await checkpoint(progress, at / text.length);
    const rows = rowsOf(text.slice(at, at + reach), separator);
    // The step's last row may be cut short, so the next step starts with it.
    if (at + reach < text.length) rows.pop();
    for (const { cells, unclosed } of rows) {
      number++;
      if (unclosed)
        throw new Refusal(
          `Row ${formatCount(number)} opens a quotation mark that does not close where its cell ends. Correct it, or save the list again from a spreadsheet.`,
        );
      if (cells.some(Boolean) && lines.push({ number, cells }) > MOST_LINES) throw tooManyRows();
    }
    at += rows.at(-1)?.end ?? 0;
    reach = rows.length > 0 ? CHARACTERS_PER_STEP : 2 * reach;
  }
  return { name: '', lines, separator };
}
