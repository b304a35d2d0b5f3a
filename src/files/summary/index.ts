import { sumBy } from 'es-toolkit/math';
import { dayOf, formatDay, formatMoment } from '../../domain/days';
import { countingTo, type Progress } from '../../longWork';
import { printedPage } from '../printedPage';
import { heading, MARKDOWN_STYLE, paragraph, render } from './markdown';
import { overview } from './overview';
import type { SummaryPart } from './parts';
import { panelTable, projectHead, titleOf } from './projects';
import { ledgerTable, rollHead } from './rolls';
import { readSections, type Section } from './sections';
import type { Owner, ReadRows, RowReader, Scope, SummarySource } from './source';
import { wordingFor, type Wording } from './wording';

interface SummaryOptions {
  now: number;
  currencySymbol: string;
  progress?: Progress;
}

/** `inName` goes into the file's name, and `holds` opens every part. */
function wordsFor(scope: Scope): { inName: string; holds: string } {
  if (scope === 'everything') return { inName: '', holds: 'All records' };
  if (scope === 'open')
    return { inName: ' open jobs', holds: 'Open jobs and the rolls they use, without the ledger,' };
  return {
    inName: ` ${scope.since} to`,
    holds: `Jobs worked on and ledger entries made since ${formatDay(scope.since)},`,
  };
}

/** Builds one part of a summary as a page to print. The loft's totals and settings go in the first part. */
export async function buildSummary(
  source: SummarySource,
  part: SummaryPart,
  reader: RowReader,
  { now, currencySymbol, progress }: SummaryOptions,
) {
  const { number, partCount, projects, rolls } = part;
  const wording = wordingFor(source.settings.unitSystem, currencySymbol);
  const { inName, holds } = wordsFor(source.scope);
  const place = partCount > 1 ? `, part ${number} of ${partCount}` : '';
  const total = sumBy([...projects, ...rolls], ({ from, count }) => count + (from ? 0 : 1));
  const countDone = countingTo(total, progress);
  let html = '';

  function add(blocks: string[], records = 0) {
    html += render(blocks);
    return countDone(records);
  }

  await add([
    heading(1, `Sail Loft summary${place}`),
    paragraph(`${holds} as of ${formatMoment(now)}`),
    partCount > 1 ? paragraph(`In this part: ${part.covers}`) : '',
    ...(number === 1 ? overview(source) : []),
  ]);

  async function addChapter<Of extends Owner, Row>(
    title: string,
    sections: Section<Of>[],
    read: ReadRows<Row>,
    nameOf: (owner: Of) => string,
    headOf: (owner: Of, wording: Wording) => string[],
    tableOf: (rows: Row[], wording: Wording) => string,
  ) {
    const [first] = sections;
    if (first || partCount === 1) await add([heading(2, title)]);
    if (!first && partCount === 1)
      await add([paragraph(source.scope === 'everything' ? 'None yet' : 'None')]);
    if (first?.from) await add([heading(3, `${nameOf(first.owner)}, continued`)]);
    await readSections(sections, read, async ({ owner, from }, rows) => {
      if (from === 0) await add(headOf(owner, wording), 1);
      await add([tableOf(rows, wording)], rows.length);
    });
  }

  await addChapter('Projects', projects, reader.panels, titleOf, projectHead, panelTable);
  await addChapter('Cloth', rolls, reader.entries, ({ label }) => label, rollHead, ledgerTable);

  const name = `Sail Loft summary${inName} ${dayOf(now)}${place}`;
  return { name, html: printedPage(name, html, MARKDOWN_STYLE) };
}
