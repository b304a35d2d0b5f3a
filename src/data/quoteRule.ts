import { sql } from 'drizzle-orm';
import { among } from './bulk';
import { refuse, type Transaction } from './transaction';

/** True of a row of `projects` that is a quote, and yet has cloth set aside or work done. */
export const QUOTE_AT_WORK = `is_quote and (projects.status <> 'Lofted'
  or exists (select 1 from panels where project_id = projects.id and (roll_id is not null or cut_at is not null))
  or exists (select 1 from reservations where project_id = projects.id)
  or exists (select 1 from cuts where project_id = projects.id))`;

/** Every command passes through here before its commit, so no route gives a quote cloth. */
export async function refuseWorkOnQuotes({ db }: Transaction, projectIds: string[]): Promise<void> {
  const [found] = await db.all<[string]>(
    sql`select name from projects where ${among(sql`id`, projectIds)} and ${sql.raw(QUOTE_AT_WORK)} limit 1`,
  );
  if (found)
    refuse(`${found[0]} is only a quote`, {
      detail: 'Mark it as won before you give it a roll or cut its panels.',
    });
}
