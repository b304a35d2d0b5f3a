import { dayOf } from '../../domain/days';
import { printedPage } from '../printedPage';
import { countingTo, type Progress } from '../../longWork';
import { heading, MARKDOWN_STYLE, paragraph, render } from './markdown';
import { overview } from './overview';
import { panelTable, projectHead } from './projects';
import { ledgerTable, rollHead } from './rolls';
import type { SummarySource } from './source';
import { wordingFor } from './wording';

export interface SummaryOptions {
  now: number;
  currencySymbol: string;
}

/** The whole loft as a page to print. Each slice is rendered as it is read, so the app stays responsive. */
export async function buildSummary(source: SummarySource, options: SummaryOptions, progress?: Progress) {
  const { now, currencySymbol } = options;
  const { projects, rolls } = source;
  const wording = wordingFor(source.settings.unitSystem, currencySymbol);
  const total = projects.length + source.totals.totalPanels + rolls.length + source.entryCount;
  const count = countingTo(total, progress);
  // Appended rather than joined, so that the whole page is copied only once, when it is printed.
  let html = '';

  function add(blocks: string[], records = 0) {
    html += render(blocks);
    return count(records);
  }

  const addSection = (title: string, { length }: unknown[]) =>
    add([heading(2, title), length ? '' : paragraph('None yet')]);

  await add(overview(source, now));

  await addSection('Projects', projects);
  for (const project of projects) {
    await add(projectHead(project, wording), 1);
    await source.panelsOf(project.id, (panels) => add([panelTable(panels, wording)], panels.length));
  }

  await addSection('Cloth', rolls);
  for (const roll of rolls) {
    await add(rollHead(roll, wording), 1);
    await source.entriesOf(roll.id, (entries) => add([ledgerTable(entries, wording)], entries.length));
  }

  const name = `Sail Loft summary ${dayOf(now)}`;
  return { name, html: printedPage(name, html, MARKDOWN_STYLE) };
}
