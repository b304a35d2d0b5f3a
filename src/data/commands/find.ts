import { eq, getTableColumns } from 'drizzle-orm';
import { codesOf, type JobPanel } from '../../domain/codes';
import type { PanelStatus } from '../../domain/records';
import { countOf, nameSome } from '../../domain/text';
import { among } from '../bulk';
import { prepared, type Param } from '../prepared';
import { projectById } from '../queries/projects';
import { rollsById } from '../queries/rolls';
import { panels, plans, projects, type Plan, type Project, type Roll } from '../schema';
import { refuse, type Transaction } from '../transaction';

// A screen may be out of date, so a command starts by reading what is stored now.

export async function findProject({ db }: Transaction, id: string): Promise<Project> {
  return (await projectById(id)(db)) ?? refuse('That project has been deleted');
}

export async function findRoll({ db }: Transaction, id: string): Promise<Roll> {
  const [roll] = await rollsById(db, id);
  return roll ?? refuse('That roll has been deleted');
}

export async function findOpenRoll(tx: Transaction, id: string): Promise<Roll> {
  const roll = await findRoll(tx, id);
  return roll.archivedAt === null ? roll : refuse(`${roll.label} is archived`);
}

export async function findPlan({ db }: Transaction, id: string): Promise<Plan> {
  const [plan] = await db.select().from(plans).where(eq(plans.id, id));
  return plan ?? refuse('That plan has been deleted');
}

const panelsById = prepared((db, ids: Param<readonly string[]>) =>
  db
    .select({ ...getTableColumns(panels), projectName: projects.name })
    .from(panels)
    .innerJoin(projects, eq(projects.id, panels.projectId))
    .where(among(panels.id, ids))
    .orderBy(projects.createdAt, panels.sortKey),
);

export async function findPanels({ db }: Transaction, ids: readonly string[], status?: PanelStatus) {
  const found = await panelsById(db, ids);
  if (!ids.length) refuse('No panels are selected');
  if (found.length < new Set(ids).size)
    refuse(ids.length > 1 ? 'Some of these panels have been deleted' : 'That panel has been deleted');
  const moved = status && found.find((panel) => panel.status !== status);
  return moved ? refuse(`${moved.code} is already ${moved.status}`) : found;
}

export type FoundPanel = Awaited<ReturnType<typeof findPanels>>[number];

export async function findPanel(tx: Transaction, id: string): Promise<FoundPanel> {
  const [panel] = await findPanels(tx, [id]);
  return panel as FoundPanel;
}

/** `P3`, or `12 panels`. */
export const namePanels = (named: readonly { code: string }[]) =>
  named.length === 1 ? (named[0]?.code ?? '') : countOf(named.length, 'panel');

/** Names some of a set of panels, with their jobs if the set has several. */
export const listCodes = (some: readonly JobPanel[], all = some) => nameSome(some.map(codesOf(all)));
