import { rowReader, summarySource } from '../data/queries/summary';
import { buildSummary } from '../files/summary';
import { partsOf, type SummaryPart } from '../files/summary/parts';
import type { Scope } from '../files/summary/source';
import { between, type Progress } from '../longWork';
import type { Loft } from './loft';
import { outletOf } from './outlet';

export interface Summary {
  parts: SummaryPart[];
  /** It prints nothing if the records have changed since they were divided, because the parts might then overlap. */
  print: (part: SummaryPart, progress?: Progress) => Promise<'printed' | 'changed'>;
}

/**
 * Divides the records into parts. Each is read only when it is printed, so the database is free between parts.
 * Import this module only when it is wanted, because it brings marked and the print code with it.
 */
export async function openSummary(loft: Loft, scope: Scope, currencySymbol: string): Promise<Summary> {
  const { database } = loft;
  const now = database.environment.now();
  const { source, readAt } = await database.read(async (db, settings) => ({
    source: await summarySource(scope)(db, settings),
    readAt: database.commandsDone,
  }));

  async function print(part: SummaryPart, progress?: Progress) {
    const options = { now, currencySymbol, progress: between(progress, 0, 0.8) };
    const page = await database.read(async (db) =>
      database.commandsDone === readAt
        ? await buildSummary(source, part, rowReader(db, scope), options)
        : null,
    );
    if (!page) return 'changed';
    // Progress stops short of 1, so that Cancel stays on offer for as long as the system is busy.
    await outletOf(loft).print(page.html, page.name, between(progress, 0.8, 0.95));
    return 'printed';
  }

  return { parts: partsOf(source), print };
}
