import { eq, isNull, max, sql } from 'drizzle-orm';
import { formatNeed } from '../../domain/lengths';
import type { ProjectDraft, ProjectStatus } from '../../domain/records';
import { countOf, nameSome, searchKey, tidied, withSuffix } from '../../domain/text';
import { LIMITS, projectProblems } from '../../domain/validation';
import { insertAll } from '../bulk';
import { claimsOf, panelCounts } from '../queries/projects';
import { PRICED_AS } from '../queries/quotes';
import { assemblies, cuts, panels, projects, rolls, spentOffcuts, type StoredAssembly } from '../schema';
import { refuse, refuseProblems, type Command, type Transaction } from '../transaction';
import { findProject } from './find';

function checked(
  tx: Transaction,
  { name, type, clientLabel, luff, foot, leech, dueDate, notes }: ProjectDraft,
) {
  const draft = tidied({ name, type, clientLabel, luff, foot, leech, dueDate, notes }, 'name');
  refuseProblems(projectProblems(draft, tx.system));
  return {
    ...draft,
    searchKey: searchKey(draft.name),
    clientKey: searchKey(draft.clientLabel ?? ''),
    updatedAt: tx.now,
  };
}

/** Returns the new project's id. */
export const addProject =
  (draft: ProjectDraft, { isQuote = false } = {}): Command<string> =>
  async (tx) => {
    const [newest] = await tx.db.select({ at: max(projects.createdAt) }).from(projects);
    const id = tx.newId();
    const createdAt = Math.max(tx.now, (newest?.at ?? 0) + 1);
    await tx.db.insert(projects).values({ ...checked(tx, draft), id, status: 'Lofted', isQuote, createdAt });
    return id;
  };

export const updateProject =
  (id: string, draft: ProjectDraft): Command =>
  async (tx) => {
    await findProject(tx, id);
    await tx.db.update(projects).set(checked(tx, draft)).where(eq(projects.id, id));
  };

/** `5 m held on Dacron 1 and 2 m reserved on Navy`, or nothing if the job has no claim. */
const describeClaims = async ({ db, system }: Transaction, projectId: string) =>
  nameSome(
    (await claimsOf(db, projectId)).map(
      ({ reserved, holdLeft, rollLabel }) =>
        `${formatNeed(reserved, system)} ${holdLeft === reserved ? 'held' : 'reserved'} on ${rollLabel}`,
    ),
    6,
  );

export const setProjectStatus =
  (id: string, status: ProjectStatus): Command =>
  async (tx) => {
    const project = await findProject(tx, id);
    if (project.status === status) return;
    const released = status === 'Sewn' && (await describeClaims(tx, id));
    if (status === 'Sewn') {
      const { Marked, Cut } = await panelCounts(tx.db, id);
      if (Marked + Cut)
        tx.confirm(
          'Mark the project as Sewn?',
          [
            `${countOf(Marked + Cut, 'panel is', 'panels are')} not sewn yet.`,
            !!released && `This releases ${released}.`,
          ],
          'Mark as Sewn',
        );
    }
    const finishedAt = status === 'Sewn' ? tx.now : null;
    await tx.db.update(projects).set({ status, finishedAt, updatedAt: tx.now }).where(eq(projects.id, id));
    if (released) tx.warnings.push(`Released ${released}`);
    tx.offerUndo(`${project.name} moved to ${status}`);
  };

/** A quote becomes a Lofted project. */
export const winQuote =
  (id: string): Command =>
  async (tx) => {
    const { name, isQuote } = await findProject(tx, id);
    if (!isQuote) refuse(`${name} is already a project`);
    await tx.db.update(projects).set({ isQuote: false, updatedAt: tx.now }).where(eq(projects.id, id));
    tx.offerUndo(`${name} is now a Lofted project`);
  };

/** Each copy is Marked, and is as its assembly now has it. Returns how many there are. */
async function copyPanels({ db, now, newId }: Transaction, fromId: string, projectId: string) {
  const fresh = () => ({ id: newId(), projectId, createdAt: now });
  const originals = await db
    .select()
    .from(assemblies)
    .where(eq(assemblies.projectId, fromId))
    .orderBy(assemblies.createdAt);
  const copyOf = new Map<string | null, StoredAssembly>(
    originals.map((each) => [each.id, { ...each, ...fresh() }]),
  );
  await insertAll(db, assemblies, [...copyOf.values()]);

  const inUse = await db.select({ id: rolls.id }).from(rolls).where(isNull(rolls.archivedAt));
  const openRolls = new Set<string | null>(inUse.map(({ id }) => id));
  const stored = await db.select().from(panels).where(eq(panels.projectId, fromId));
  const copies = stored.flatMap(({ remake, cutLength, cutAt, sewnAt, ...panel }) => {
    if (remake && !remake.as) return [];
    const { rollId } = remake ?? panel;
    return {
      ...panel,
      ...remake?.as,
      ...fresh(),
      assemblyId: copyOf.get(panel.assemblyId)?.id,
      rollId: openRolls.has(rollId) ? rollId : null,
      status: 'Marked' as const,
      updatedAt: now,
    };
  });
  await insertAll(db, panels, copies);
  return copies.length;
}

/** The copy is out of date only if the original is. */
const copyEstimate = ({ db }: Transaction, fromId: string, toId: string) =>
  db.run(sql`insert into estimates (id, cloths, layouts, priced_at, priced_as)
    select ${toId}, cloths, layouts, priced_at,
      iif(priced_as = ${PRICED_AS}, (select ${PRICED_AS} from projects where id = ${toId}), '')
    from estimates join projects using (id) where id = ${fromId}`);

/** The copy is Lofted and has no due date; its panels are Marked. A quote's copy is a quote. Returns its id. */
export const duplicateProject =
  (id: string): Command<string> =>
  async (tx) => {
    const project = await findProject(tx, id);
    const name = withSuffix(project.name, ' (copy)', LIMITS.name);
    const copyId = await addProject({ ...project, name, dueDate: null }, project)(tx);
    const count = await copyPanels(tx, id, copyId);
    if (project.isQuote) await copyEstimate(tx, id, copyId);
    tx.offerUndo(`Copied with ${countOf(count, 'panel')}`);
    return copyId;
  };

export const deleteProject =
  (id: string): Command =>
  async (tx) => {
    const { name } = await findProject(tx, id);
    const { Marked, Cut, Sewn } = await panelCounts(tx.db, id);
    const total = Marked + Cut + Sewn;
    const released = await describeClaims(tx, id);
    const hasCut = Cut + Sewn > 0 || (await tx.db.$count(cuts, eq(cuts.projectId, id))) > 0;
    tx.confirm(
      `Delete ${name}?`,
      [
        total ? `Its ${countOf(total, 'panel is', 'panels are')} deleted with it.` : 'It has no panels.',
        hasCut && 'Cloth that was already cut is not restored.',
        !!released && `This releases ${released}.`,
      ],
      'Delete',
      'danger',
    );
    // An offcut from a batch that other jobs shared is recorded against one of their cuts from now on.
    for (const table of [rolls, spentOffcuts])
      await tx.db
        .run(sql`update ${table} set from_cut_id = other.id from cuts as own join cuts as other using (batch_id)
        where own.id = from_cut_id and own.project_id = ${id} and other.project_id <> ${id}`);
    await tx.db.run(
      sql`update plans set worked_at = ${tx.now} where batch_id in (select batch_id from cuts where project_id = ${id})`,
    );
    await tx.db.delete(projects).where(eq(projects.id, id));
    tx.offerUndo(`${name} deleted`);
  };
