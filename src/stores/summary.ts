import { withSummarySource } from '../data/queries/summary';
import { buildSummary } from '../files/summary';
import { between, type Progress } from '../longWork';
import { printHtml } from '../platform/print';
import type { Loft } from './loft';

/** Import this only when it is wanted: it brings marked and the print code with it. */
export async function exportSummary(
  { database }: Loft,
  currencySymbol: string,
  progress: Progress,
): Promise<void> {
  const { name, html } = await database.read(
    withSummarySource((source) =>
      buildSummary(source, { currencySymbol, now: database.environment.now() }, between(progress, 0, 0.8)),
    ),
  );
  await printHtml(html, name, between(progress, 0.8, 0.95));
}
