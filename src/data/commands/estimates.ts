import { eq } from 'drizzle-orm';
import type { PricedCloth, QuoteLayouts } from '../../domain/estimates';
import type { Assembly } from '../../patterns/assembly';
import { PRICED_AS } from '../queries/quotes';
import { assemblies, estimates, projects, type StoredAssembly } from '../schema';
import { refuse, type Command, type Transaction } from '../transaction';
import { saveAssembly } from './assemblies';
import { findProject } from './find';

export interface EstimateDraft {
  projectId: string;
  /** The quote's `PRICED_AS` when it was read. */
  readAs: string;
  cloths: PricedCloth[];
  layouts: QuoteLayouts;
  /** Each assembly whose cloths have changed. It has `made` if its panels have changed with them. */
  changed: (StoredAssembly & { made: Assembly | null })[];
}

async function pricedAsNow({ db }: Transaction, id: string) {
  const [row] = await db.select({ pricedAs: PRICED_AS }).from(projects).where(eq(projects.id, id));
  return row?.pricedAs ?? '';
}

/** Keeps the figures with the quote, and makes its assemblies for the widths that were chosen. */
export const saveEstimate =
  ({ projectId: id, readAs, cloths, layouts, changed }: EstimateDraft): Command =>
  async (tx) => {
    const { name, isQuote } = await findProject(tx, id);
    if (!isQuote) refuse(`${name} is no longer a quote`);
    if (readAs !== (await pricedAsNow(tx, id)))
      refuse('Its panels have changed', { detail: 'Go back, and price it again.' });
    for (const { made, ...assembly } of changed)
      if (made) await saveAssembly({ ...assembly, title: assembly.name, made })(tx);
      else
        await tx.db.update(assemblies).set({ cloths: assembly.cloths }).where(eq(assemblies.id, assembly.id));

    const estimate = { cloths, layouts, pricedAs: await pricedAsNow(tx, id), pricedAt: tx.now };
    await tx.db
      .insert(estimates)
      .values({ id, ...estimate })
      .onConflictDoUpdate({ target: estimates.id, set: estimate });
    tx.offerUndo(
      changed.some(({ made }) => made) ? 'Priced, with its panels remade for the new width' : 'Priced',
    );
  };
