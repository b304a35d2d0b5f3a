import { eq, sql } from 'drizzle-orm';
import type { Db } from '../connection';
import { assemblies, estimates, panels, projects } from '../schema';

/** Of a row of `projects`. It changes whenever a panel is added, edited or deleted, or a part gets another cloth. */
export const PRICED_AS = sql<string>`(
  (select count(*) || ' ' || coalesce(sum(updated_at), 0) from panels where panels.project_id = projects.id)
  || (select coalesce(group_concat(cloths), '') from assemblies where assemblies.project_id = projects.id))`;

/** Everything that a quote is priced from, and how it was last priced. */
export const quoteToPrice = (id: string) => async (db: Db) => {
  const [[found], own, made] = await Promise.all([
    db
      .select({ project: projects, estimate: estimates, readAs: PRICED_AS })
      .from(projects)
      .leftJoin(estimates, eq(estimates.id, projects.id))
      .where(eq(projects.id, id)),
    db.select().from(panels).where(eq(panels.projectId, id)).orderBy(panels.sortKey),
    db.select().from(assemblies).where(eq(assemblies.projectId, id)).orderBy(assemblies.createdAt),
  ]);
  return found ? { ...found, panels: own, assemblies: made } : null;
};

export type QuoteToPrice = NonNullable<Awaited<ReturnType<ReturnType<typeof quoteToPrice>>>>;
