import { readFileSync, statSync } from 'node:fs';
import { parseArgs } from 'node:util';
import { fitsAcross, TOO_WIDE } from '../src/domain/calculators';
import { parseLength, toMm, type Length } from '../src/domain/lengths';
import type { PanelDraft } from '../src/domain/records';
import { outlineOf } from '../src/domain/shape';
import { nameSome } from '../src/domain/text';
import { widthProblem } from '../src/domain/validation';
import { withDistinctCodes } from '../src/files/codes';
import { isDesign } from '../src/files/designs';
import { checkSize, type InputFile } from '../src/files/input';
import { DRAWING_OPTIONS, DRAWING_USAGE, readDrawings } from './drawings';
import { LIST_OPTIONS, LIST_USAGE, readPanelList, readRollList } from './readLists';

const USAGE = `Usage: npm run -s loft -- read ${LIST_USAGE}
       npm run -s loft -- read ${DRAWING_USAGE} [--roll-width MM]`;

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

function print(records: object[], notices: string[]) {
  for (const notice of notices) console.error(notice);
  process.stdout.write(`[\n${records.map((record) => JSON.stringify(record)).join(',\n')}\n]\n`);
}

/** Prints as JSON the panels of a cut list or of drawings, or the rolls of a stock list. Remarks go to stderr. */
export async function read(args: string[]): Promise<void> {
  const { values, positionals } = parseArgs({
    args,
    allowPositionals: true,
    options: { 'roll-width': { type: 'string' }, ...LIST_OPTIONS, ...DRAWING_OPTIONS },
  });
  const rollWidth = values['roll-width'] === undefined ? undefined : rollWidthIn(values['roll-width']);
  const files = positionals.map(load);
  const [first] = files;
  if (!first || (files.length > 1 && !isDesign(first))) throw new Error(USAGE);

  if (values.rolls) {
    if (isDesign(first)) throw new Error('This is a drawing, not a stock list. Leave out --rolls.');
    const { drafts, notices } = await readRollList(first, values);
    const rolls = drafts.map((roll) => ({
      label: roll.label,
      widthMm: toMm(roll.width),
      originalLengthMm: toMm(roll.originalLength),
      remainingLengthMm: toMm(roll.remainingLength),
    }));
    return print(rolls, notices);
  }

  const { drafts, notices } = isDesign(first)
    ? readDrawings(files, values)
    : await readPanelList(first, values);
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
  const printed = panels.map((panel) => {
    const [widthMm, lengthMm, seamAllowanceMm] = [panel.width, panel.length, panel.seamAllowance].map(toMm);
    return { code: panel.code, widthMm, lengthMm, seamAllowanceMm, outline: outlineOf(panel) };
  });
  print(printed, notices);
}
