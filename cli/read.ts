import { readFileSync, statSync } from 'node:fs';
import { parseArgs } from 'node:util';
import { fitsAcross, TOO_WIDE } from '../src/domain/calculators';
import { parseLength, toMm, type Length, unitNamed } from '../src/domain/lengths';
import { defaultSettings, type PanelDraft } from '../src/domain/records';
import { outlineOf } from '../src/domain/shape';
import { nameSome } from '../src/domain/text';
import { widthProblem } from '../src/domain/validation';
import { withDistinctCodes } from '../src/files/codes';
import { isDesign } from '../src/files/designs';
import { checkSize, type InputFile, UnknownEncoding } from '../src/files/input';
import { openCutList, readCutList } from '../src/files/sheets/cutList';
import { sheetText } from '../src/files/sheets/table';
import { DRAWING_OPTIONS, DRAWING_USAGE, readDrawings } from './drawings';

const USAGE = `Usage: npm run -s loft -- read LIST [--roll-width MM] [--encoding NAME] [--unit U]
       npm run -s loft -- read ${DRAWING_USAGE} [--roll-width MM]`;
const NAME_THE_UNIT = 'Add --unit with mm, cm, m, in, ft or yd.';

interface Panels {
  drafts: PanelDraft[];
  notices: string[];
}

function load(name: string): InputFile {
  const stats = statSync(name, { throwIfNoEntry: false });
  if (!stats?.isFile()) throw new Error(`There is no file at ${name}.`);
  checkSize(name, stats.size);
  return { name, bytes: readFileSync(name) };
}

function rollWidthIn(text: string): Length {
  const reading = parseLength(text, 'mm');
  const problem = reading.ok ? widthProblem(reading.length, 'metric') : reading.error;
  if (!reading.ok || problem) throw new Error(`--roll-width: ${problem}.`);
  return reading.length;
}

function textOf(file: InputFile, encoding: string | undefined): string {
  try {
    return sheetText(file, encoding);
  } catch (error) {
    if (!(error instanceof UnknownEncoding || error instanceof RangeError)) throw error;
    throw new Error(`${error.message}\nFor a file from Excel on Windows, add --encoding windows-1252.`);
  }
}

function readList(file: InputFile, unitName: string | undefined, encoding: string | undefined): Panels {
  const unit = unitNamed(unitName ?? '');
  if (unitName !== undefined && !unit) throw new Error(`“${unitName}” is not a unit. ${NAME_THE_UNIT}`);
  const { drafts, notices, badRows, bareNumbers } = readCutList(openCutList(textOf(file, encoding)), {
    ...defaultSettings('metric'),
    units: { size: unit, allowance: unit },
    decimalMark: '.',
  });
  if (!unit && bareNumbers.size > 0)
    throw new Error(`This list has numbers with no unit, in the header or the cell. ${NAME_THE_UNIT}`);
  if (badRows.length > 0)
    throw new Error(
      badRows.map(({ number, text, cause }) => `Row ${number} (${text}): ${cause}.`).join('\n'),
    );
  return { drafts, notices };
}

/** Prints the panels of a cut list, or of one or more design files, as JSON. Remarks go to stderr. */
export function read(args: string[]): void {
  const { values, positionals } = parseArgs({
    args,
    allowPositionals: true,
    options: { 'roll-width': { type: 'string' }, encoding: { type: 'string' }, ...DRAWING_OPTIONS },
  });
  const rollWidth = values['roll-width'] === undefined ? undefined : rollWidthIn(values['roll-width']);
  const files = positionals.map(load);
  const [first] = files;
  if (!first || (files.length > 1 && !isDesign(first))) throw new Error(USAGE);

  const { drafts, notices } = isDesign(first)
    ? readDrawings(files, values)
    : readList(first, values.unit, values.encoding);
  const panels = withDistinctCodes(drafts);
  const renamed = panels.filter((panel, index) => panel !== drafts[index]);
  const tooWide = panels.filter((panel) => rollWidth && !fitsAcross(panel, rollWidth));
  const codes = (some: PanelDraft[]) =>
    nameSome(
      some.map(({ code }) => code),
      10,
    );
  if (renamed.length > 0) notices.push(`Repeated codes are numbered: ${codes(renamed)}.`);
  if (tooWide.length > 0) notices.push(`${TOO_WIDE}: ${codes(tooWide)}.`);
  for (const notice of notices) console.error(notice);

  const lines = panels.map((panel) => {
    const [widthMm, lengthMm, seamAllowanceMm] = [panel.width, panel.length, panel.seamAllowance].map(toMm);
    return JSON.stringify({
      code: panel.code,
      widthMm,
      lengthMm,
      seamAllowanceMm,
      outline: outlineOf(panel),
    });
  });
  process.stdout.write(`[\n${lines.join(',\n')}\n]\n`);
}
