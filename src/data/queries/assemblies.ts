import { and, desc, eq, isNull, sql } from 'drizzle-orm';
import { compact, groupBy } from 'es-toolkit/array';
import type { Length } from '../../domain/lengths';
import type { Settings } from '../../domain/records';
import { among } from '../bulk';
import type { Db } from '../connection';
import { prepared, type Param } from '../prepared';
import { assemblies, panels, planPieces, plans, rolls } from '../schema';
import { panelDetail } from './panels';
import { withRoom } from './plans';
import { projectById } from './projects';

const drawingsOf = prepared((db, projectId: Param<string>) =>
  db
    .select({
      id: assemblies.id,
      kind: assemblies.kind,
      name: assemblies.name,
      drawing: assemblies.drawing,
      sketch: assemblies.sketch,
    })
    .from(assemblies)
    .where(eq(assemblies.projectId, projectId))
    .orderBy(assemblies.createdAt),
);

/** A project's assemblies as they are drawn, each with its panels. */
export const assembliesOf = (projectId: string) => async (db: Db) => {
  const found = await drawingsOf(db, projectId);
  if (!found.length) return [];
  const made = await db
    .select({
      id: panels.id,
      assemblyId: assemblies.id,
      piece: panels.piece,
      code: panels.code,
      status: panels.status,
      rollId: panels.rollId,
      rollLabel: rolls.label,
      outdated: sql`${panels.remake} is not null`.mapWith(Boolean),
      planned: sql`coalesce(not ${plans.stale} and ${planPieces.state} = 'waiting', 0)`.mapWith(Boolean),
    })
    .from(assemblies)
    .innerJoin(panels, eq(panels.assemblyId, assemblies.id))
    .leftJoin(rolls, eq(rolls.id, panels.rollId))
    .leftJoin(planPieces, eq(planPieces.id, panels.id))
    .leftJoin(plans, eq(plans.id, planPieces.planId))
    .where(eq(assemblies.projectId, projectId))
    .orderBy(panels.sortKey);
  const panelsOf = groupBy(made, (panel) => panel.assemblyId);
  return found.map((assembly) => ({ ...assembly, panels: panelsOf[assembly.id] ?? [] }));
};

export type DrawnAssembly = Awaited<ReturnType<ReturnType<typeof assembliesOf>>>[number];

const openAmong = (rollIds: string[]) => and(among(rolls.id, rollIds), isNull(rolls.archivedAt));

/** Those of these rolls that are in use. */
export const rollWidths = (db: Db, rollIds: string[]) =>
  db.select({ id: rolls.id, width: rolls.width }).from(rolls).where(openAmong(rollIds));

/** A saved assembly, or a new one: for a project, or in place of a panel that is too wide for a roll. */
export type MakerSource =
  | { assemblyId: string }
  | { kind: string; projectId: string }
  | { kind: string; panelId: string; rollId?: string; margin?: Length; pricedOn?: Length };

/** What a maker's form opens with. Null if any of it has been deleted. */
export const makerStart = (source: MakerSource) => async (db: Db) => {
  const tooWide = 'panelId' in source ? await panelDetail(source.panelId)(db) : null;
  const narrowRollId = ('panelId' in source && source.rollId) || tooWide?.rollId;
  // A panel that came from an assembly is narrowed by making that again.
  const assemblyId = 'assemblyId' in source ? source.assemblyId : tooWide?.assemblyId;
  const [stored] = await db
    .select()
    .from(assemblies)
    .where(eq(assemblies.id, assemblyId ?? ''));
  const panel = stored ? null : tooWide;
  const projectId = 'projectId' in source ? source.projectId : (stored ?? panel)?.projectId;
  const project = await projectById(projectId ?? '')(db);
  if (!project) return null;

  const kind = stored?.kind ?? ('kind' in source ? source.kind : '');
  const [latest] = await db
    .select({ inputs: assemblies.inputs, cloths: assemblies.cloths })
    .from(assemblies)
    .where(eq(assemblies.kind, kind))
    .orderBy(desc(assemblies.updatedAt))
    .limit(1);
  const own = await db
    .select({
      id: panels.id,
      code: panels.code,
      piece: panels.piece,
      status: panels.status,
      rollId: panels.rollId,
    })
    .from(panels)
    .where(eq(panels.assemblyId, stored?.id ?? ''))
    .orderBy(panels.sortKey);
  const onRolls = [...Object.values(stored?.cloths ?? {}), ...own];
  const inUse = await rollWidths(db, compact([narrowRollId, ...onRolls.map(({ rollId }) => rollId)]));
  const pricedOn = 'panelId' in source ? source.pricedOn : undefined;
  const margin = ('panelId' in source && source.margin) || stored?.cloths.body.margin;
  return { kind, project, stored, panel, latest, panels: own, rolls: inUse, narrowRollId, margin, pricedOn };
};

export type MakerSourceRecords = NonNullable<Awaited<ReturnType<ReturnType<typeof makerStart>>>>;

/** Those of these rolls that are in use, each with the room that it has for a job once these panels have left it. */
export const rollsToMakeFrom =
  (rollIds: string[], projectId: string, leaving: string[]) => async (db: Db, settings: Settings) => {
    const found = await db.select().from(rolls).where(openAmong(rollIds));
    return withRoom(db, found, leaving, settings, [projectId]);
  };
