import { sql } from 'drizzle-orm';
import { sketchOf } from '../../domain/sketch';
import { searchKey } from '../../domain/text';
import type { Outline } from '../../geometry';
import type { Db } from '../connection';

/** Schema 7 fills in what SQL cannot: the clients' search keys, the assemblies' sketches and the currency. */
export async function quotesAndReports(
  { db, firstCurrency }: { db: Db; firstCurrency: string },
  runScript: () => Promise<void>,
): Promise<void> {
  await runScript();
  const clients = await db.all<[string, string]>(
    sql`select id, client_label from projects where client_label is not null`,
  );
  const keys = JSON.stringify(clients.map(([id, client]) => [id, searchKey(client)]));
  await db.run(sql`update projects set client_key = given.value ->> 1
    from json_each(${keys}) as given where projects.id = given.value ->> 0`);

  for (const [id] of await db.all<[string]>(sql`select id from assemblies`)) {
    const [places] = await db.get<[string]>(sql`select drawing -> 'places' from assemblies where id = ${id}`);
    const sketch = sketchOf(JSON.parse(places) as { outline: Outline }[]);
    await db.run(sql`update assemblies set sketch = ${sketch} where id = ${id}`);
  }
  await db.run(sql`update settings set currency = ${firstCurrency}`);
}
