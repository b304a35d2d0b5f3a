import { eq, getTableColumns, max, sql } from 'drizzle-orm';
import type { ProjectDraft, ProjectStatus } from '../../domain/records';
import { countOf, searchKey, tidied, withSuffix } from '../../domain/text';
import { LIMITS, projectProblems } from '../../domain/validation';
import { panelCounts } from '../queries/projects';
import { panels, projects } from '../schema';
import { refuseProblems, type Command, type Transaction } from '../transaction';
import { findProject } from './find';
import { addPanels } from './panels';

function checked(
  tx: Transaction,
  { name, type, clientLabel, luffMm, footMm, leechMm, dueDate, notes }: ProjectDraft,
) {
  const draft = tidied({ name, type, clientLabel, luffMm, footMm, leechMm, dueDate, notes }, 'name');
  refuseProblems(projectProblems(draft, tx.system));
  return { ...draft, searchKey: searchKey(draft.name), updatedAt: tx.now };
}

/** Returns the new project's id. */
export const addProject =
  (draft: ProjectDraft): Command<string> =>
  async (tx) => {
    const [newest] = await tx.db.select({ at: max(projects.createdAt) }).from(projects);
    const id = tx.newId();
    const createdAt = Math.max(tx.now, (newest?.at ?? 0) + 1);
    await tx.db.insert(projects).values({ ...checked(tx, draft), id, status: 'Lofted', createdAt });
    return id;
  };

export const updateProject =
  (id: string, draft: ProjectDraft): Command =>
  async (tx) => {
    await findProject(tx, id);
    await tx.db.update(projects).set(checked(tx, draft)).where(eq(projects.id, id));
  };

export const setProjectStatus =
  (id: string, status: ProjectStatus): Command =>
  async (tx) => {
    const project = await findProject(tx, id);
    if (project.status === status) return;
    if (status === 'Sewn') {
      const { Marked, Cut } = await panelCounts(tx.db, id);
      if (Marked + Cut)
        tx.confirm(
          'Mark the project as Sewn?',
          [
            `${countOf(Marked + Cut, 'panel is', 'panels are')} not sewn yet.`,
            Marked > 0 && 'Any cloth it has reserved is released.',
          ],
          'Mark as Sewn',
        );
    }
    await tx.db.update(projects).set({ status, updatedAt: tx.now }).where(eq(projects.id, id));
    tx.offerUndo(`${project.name} moved to ${status}`);
  };

/** The copy is Lofted and has no due date; its panels are Marked. Returns its id. */
export const duplicateProject =
  (id: string): Command<string> =>
  async (tx) => {
    const project = await findProject(tx, id);
    const name = withSuffix(project.name, ' (copy)', LIMITS.name);
    const copyId = await addProject({ ...project, name, dueDate: null })(tx);
    const drafts = await tx.db
      .select({
        ...getTableColumns(panels),
        rollId: sql<string | null>`(select id from rolls where rolls.id = roll_id and archived_at is null)`,
      })
      .from(panels)
      .where(eq(panels.projectId, id));
    await addPanels(copyId, drafts)(tx);
    tx.report(`Copied with ${countOf(drafts.length, 'panel')}`);
    return copyId;
  };

export const deleteProject =
  (id: string): Command =>
  async (tx) => {
    const { name } = await findProject(tx, id);
    const { Marked, Cut, Sewn } = await panelCounts(tx.db, id);
    const total = Marked + Cut + Sewn;
    tx.confirm(
      `Delete ${name}?`,
      [
        total ? `Its ${countOf(total, 'panel is', 'panels are')} deleted with it.` : 'It has no panels.',
        Cut + Sewn > 0 && 'Cloth that was already cut is not restored.',
      ],
      'Delete',
      'danger',
    );
    await tx.db.delete(projects).where(eq(projects.id, id));
    tx.offerUndo(`${name} deleted`);
  };
