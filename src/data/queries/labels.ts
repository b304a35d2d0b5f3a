import { eq, getTableColumns, sql } from 'drizzle-orm';
import { among } from '../bulk';
import type { Db } from '../connection';
import { assemblies, panels, projects, rolls } from '../schema';

/** Every panel of these jobs, whole. */
export const panelsOfJobs = (projectIds: readonly string[]) => (db: Db) =>
  db
    .select({ ...getTableColumns(panels), projectName: projects.name })
    .from(panels)
    .innerJoin(projects, eq(projects.id, panels.projectId))
    .where(among(panels.projectId, projectIds))
    .orderBy(projects.createdAt, panels.sortKey);

/** The rolls that a job has panels on, or has cloth reserved on. */
export const rollsOfJob = (projectId: string) => (db: Db) =>
  db
    .select()
    .from(rolls)
    .where(
      sql`${rolls.id} in (select roll_id from panels where project_id = ${projectId}
        union select roll_id from reservations where project_id = ${projectId})`,
    )
    .orderBy(rolls.sortKey);

/** What was typed to make each of a job's assemblies. */
export const assemblyInputs = (projectId: string) => (db: Db) =>
  db
    .select({ id: assemblies.id, inputs: assemblies.inputs })
    .from(assemblies)
    .where(eq(assemblies.projectId, projectId));
