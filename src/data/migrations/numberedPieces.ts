import { sql } from 'drizzle-orm';
import type { Rotation } from '../../geometry';
import type { Length } from '../../domain/lengths';
import { cutLineOf } from '../../domain/plans/cutLine';
import { numbered, placementOf } from '../../domain/plans/pieces';
import type { Db } from '../connection';
import { asPlanned } from '../queries/plans';

/** Schema 6 gives each piece of a saved plan its number, cut line, area and reach. */
export async function numberedPieces({ db }: { db: Db }, runScript: () => Promise<void>): Promise<void> {
  await runScript();
  for (const [planId, length] of await db.all<[string, Length]>(sql`select id, length_nm from plans`)) {
    const stored = await db.all<[string, string, Length, Length, Rotation]>(
      sql`select id, planned_as, along_nm, across_nm, rotation from plan_pieces where plan_id = ${planId}`,
    );
    const laid = stored.map(([id, plannedAs, along, across, rotation]) => {
      const panel = asPlanned(plannedAs);
      return { id, panel, cutLine: cutLineOf(panel), placement: placementOf({ along, across, rotation }) };
    });
    for (const { id, number, cutLine, areaMm2, reach } of numbered(laid, length))
      await db.run(sql`update plan_pieces set number = ${number}, cut_line = ${JSON.stringify(cutLine)},
        area_mm2 = ${areaMm2}, reach_nm = ${reach} where id = ${id}`);
  }
}
