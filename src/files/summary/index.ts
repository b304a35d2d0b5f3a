import { dayOf } from '../../domain/days';
import { printedPage } from '../printedPage';
import { heading, MARKDOWN_STYLE, paragraph, render } from './markdown';
import { overview } from './overview';
import { panelTable, projectHead } from './projects';
import { ledgerTable, rollHead } from './rolls';
import type { SummarySource } from './source';
import { wordingFor } from './wording';

export interface SummaryOptions {
  now: number;
  currencySymbol: string;
  /** From 0 to 1, after every slice. */
  onProgress?: (share: number) => void;
  /** Once it aborts, the build rejects with its reason. */
  signal?: AbortSignal;
}

/** The whole loft as a page to print. Each slice is rendered as it is read, so the app stays responsive. */
export async function buildSummary(source: SummarySource, options: SummaryOptions) {
  const { now, currencySymbol, onProgress, signal } = options;
  const { projects, rolls } = source;
  const wording = wordingFor(source.settings.unitSystem, currencySymbol);
  const total = projects.length + source.totals.totalPanels + rolls.length + source.entryCount;
  const html: string[] = [];
  let done = 0;

  function add(blocks: string[], records = 0) {
    signal?.throwIfAborted();
    html.push(render(blocks));
    done += records;
    onProgress?.(total ? done / total : 1);
  }

  const addSection = (title: string, { length }: unknown[]) =>
    add([heading(2, title), length ? '' : paragraph('None yet')]);

  add(overview(source, now));

  addSection('Projects', projects);
  for (const project of projects) {
    add(projectHead(project, wording), 1);
    await source.panelsOf(project.id, (panels) => add([panelTable(panels, wording)], panels.length));
  }

  addSection('Cloth', rolls);
  for (const roll of rolls) {
    add(rollHead(roll, wording), 1);
    await source.entriesOf(roll.id, (entries) => add([ledgerTable(entries, wording)], entries.length));
  }

  const name = `Sail Loft summary ${dayOf(now)}`;
  return { name, html: printedPage(name, html.join(''), MARKDOWN_STYLE) };
}
