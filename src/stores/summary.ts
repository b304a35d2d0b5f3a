import { withSummarySource } from '../data/queries/summary';
import { buildSummary, type SummaryOptions } from '../files/summary';
import { printHtml } from '../platform/print';
import type { Loft } from './loft';

/** Import this only when it is wanted: it brings marked and the print code with it. */
export async function exportSummary({ database }: Loft, options: Omit<SummaryOptions, 'now'>): Promise<void> {
  const { name, html } = await database.read(
    withSummarySource((source) => buildSummary(source, { ...options, now: database.environment.now() })),
  );
  await printHtml(html, name, options.signal);
}
