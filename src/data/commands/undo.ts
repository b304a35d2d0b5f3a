import { sql } from 'drizzle-orm';
import { uniq, without } from 'es-toolkit/array';
import { columnsInBits, JOURNALLED } from '../journal';
import { rolls } from '../schema';
import { refuse, type Command, type Transaction } from '../transaction';
import { reverseEntries } from './ledger';
import { refuseOutgrown } from './waste';

const LEDGER = 'yardage_adjustments';

const movedOn = () =>
  refuse("Can't undo", { detail: 'These records have changed since. Nothing was undone.' });

const inStep = (step: number, table: string) => sql`journal.step = ${step} and journal.tbl = ${table}`;

/** Drizzle keeps the database's own error as the cause. */
const breaksRule = (error: Error) => /constraint failed/i.test(String(error.cause));

async function putRowsBack({ db }: Transaction, step: number): Promise<void> {
  const kinds = await db.all<[string, 'deleted' | 'updated' | 'inserted', number]>(sql`
    select distinct tbl, iif(was is null, 'inserted', iif(now is null, 'deleted', 'updated')), changed
    from journal where step = ${step} and was is not now`);
  if (!kinds.length) {
    const [known] = await db.get<[number]>(sql`select exists (select 1 from journal where step = ${step})`);
    if (!known) movedOn();
  }
  const tablesWith = (...wanted: string[]) =>
    JOURNALLED.filter(({ name }) => kinds.some(([table, kind]) => table === name && wanted.includes(kind)));
  const oldValues = (columns: string[]) => sql.raw(columns.map((column) => `was ->> '${column}'`).join());

  for (const { name, asJson } of tablesWith('deleted', 'updated', 'inserted')) {
    const [differs] = await db.get<[number]>(sql`
      select exists (select 1 from journal where ${inStep(step, name)} and now is not
        (select ${sql.raw(`${asJson(name)} from ${name} where ${name}.id = journal.id`)}))`);
    if (differs) movedOn();
  }
  for (const { name, columns } of tablesWith('deleted'))
    await db.run(sql`
      insert into ${sql.raw(`${name} (${columns.join()})`)} select ${oldValues(columns)}
      from journal where ${inStep(step, name)} and now is null and was is not null`);
  for (const { name, columns } of tablesWith('updated')) {
    const changes = kinds.filter(([table, kind]) => table === name && kind === 'updated');
    const fields = without(uniq(changes.flatMap(([, , bits]) => columnsInBits(columns, bits))), 'id');
    await db.run(sql`
      update ${sql.raw(`${name} set (${fields.join()})`)} = (${oldValues(fields)})
      from journal where ${inStep(step, name)} and was <> now and journal.id = ${sql.raw(name)}.id`);
  }
  for (const { name } of tablesWith('inserted').reverse())
    if (name !== LEDGER)
      await db.run(sql`
        delete from ${sql.raw(name)} where id in (select id from journal where ${inStep(step, name)} and was is null)`);

  // A cascade that reached beyond the step has found a later record that depends on it.
  const [strayed, waitsOnArchived] = await db.get<[number, number]>(sql`
    select exists (select 1 from journal as undone where step = 0 and not exists
      (select 1 from journal where step = ${step} and tbl = undone.tbl and id = undone.id)),
    exists (select 1 from rolls cross join panels on panels.roll_id = rolls.id
      where archived_at is not null and cut_at is null and exists (select 1 from journal where step = 0
        and (tbl = 'panels' and journal.id = panels.id or tbl = 'rolls' and journal.id = rolls.id)))`);
  if (strayed || waitsOnArchived) movedOn();
}

/** Puts back every row that a command changed, provided that none of them has changed since. */
export const undo =
  (token: number): Command =>
  async (tx) => {
    await putRowsBack(tx, token).catch((error: Error) => {
      if (breaksRule(error)) movedOn();
      throw error;
    });
    // A deleted offcut's waste may have been kept again. If not, it comes back whatever has become of its cut.
    const offcutsBack = sql`id in (select id from journal where ${inStep(token, 'rolls')} and now is null and was ->> 'from_cut_id' is not null)
      and exists (select 1 from journal where step > ${token} and tbl = 'rolls' and now ->> 'from_cut_id' is not null)`;
    for (const offcut of await tx.db.select().from(rolls).where(offcutsBack))
      await refuseOutgrown(tx, offcut, { width: offcut.width, length: offcut.originalLength });
    await reverseEntries(tx, sql`select id from journal where ${inStep(token, LEDGER)} and was is null`);
    await tx.db.run(sql`delete from journal where step = ${token}`);
    tx.report('Undone');
  };
