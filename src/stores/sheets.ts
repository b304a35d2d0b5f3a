import { rowReader, summarySource } from '../data/queries/summary';
import { dayOf } from '../domain/days';
import type { Progress } from '../longWork';
import { buildSheet, type Sheet } from '../files/sheets/exports';
import type { Loft } from './loft';
import { outletOf } from './outlet';

/** Import this only when it is wanted: it brings the CSV library with it. */
export async function exportSheet(loft: Loft, sheet: Sheet, progress?: Progress): Promise<void> {
  const { database } = loft;
  // One query reads it all, so that no command can change the records part of the way through.
  const csv = await database.read(async (db, settings) =>
    buildSheet(sheet, await summarySource('everything')(db, settings), rowReader(db, 'everything'), progress),
  );
  await progress?.(1);
  await outletOf(loft).shareFile(
    `Sail Loft ${sheet} ${dayOf(database.environment.now())}.csv`,
    csv,
    'text/csv',
  );
}
