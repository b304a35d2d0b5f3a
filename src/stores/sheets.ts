import { withSummarySource } from '../data/queries/summary';
import { dayOf } from '../domain/days';
import type { ExportOptions } from '../files/progress';
import { buildSheet, type Sheet } from '../files/sheets/exports';
import { shareFile } from '../platform/files';
import type { Loft } from './loft';

/** Import this only when it is wanted: it brings the CSV library with it. */
export async function exportSheet({ database }: Loft, sheet: Sheet, options: ExportOptions): Promise<void> {
  const csv = await database.read(withSummarySource((source) => buildSheet(sheet, source, options)));
  if (options.signal?.aborted) return;
  await shareFile(`Sail Loft ${sheet} ${dayOf(database.environment.now())}.csv`, csv, 'text/csv');
}
