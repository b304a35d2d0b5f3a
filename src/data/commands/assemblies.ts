import { and, eq, sql } from 'drizzle-orm';
import { compact, uniq } from 'es-toolkit/array';
import { isEqual } from 'es-toolkit/predicate';
import { clothFor, describeMismatch, freeCode, isSameCut, panelCutOf } from '../../domain/assemblies';
import type { PanelCut, Remake } from '../../domain/assemblies';
import { sketchOf } from '../../domain/sketch';
import { codeKey, countOf, joined, sortKey } from '../../domain/text';
import { sizeProblems } from '../../domain/validation';
import type { Assembly, Impossible, Part } from '../../patterns/assembly';
import { among, insertAll, updateAll } from '../bulk';
import { rollWidths } from '../queries/assemblies';
import { takenCodes } from '../queries/panels';
import { assemblies, panels, type Panel, type StoredAssembly } from '../schema';
import { refuse, type Command, type Transaction } from '../transaction';
import { findOpenRoll, findPanels, findProject } from './find';
import { offerToReopen } from './reopening';

export interface AssemblyDraft extends Pick<StoredAssembly, 'projectId' | 'kind' | 'inputs' | 'cloths'> {
  /** Left out for a new assembly. */
  id?: string;
  /** What its maker is called. */
  title: string;
  made: Assembly | Impossible;
  /** A Marked panel that the new assembly's cloths take the place of. */
  replaces?: string;
}

interface Wanted {
  piece: string;
  part: Part;
  cut: PanelCut;
}

async function findAssembly({ db }: Transaction, id: string): Promise<StoredAssembly> {
  const [assembly] = await db.select().from(assemblies).where(eq(assemblies.id, id));
  return assembly ?? refuse('That assembly has been deleted');
}

const panelsOf = ({ db }: Transaction, assemblyId: string) =>
  db.select().from(panels).where(eq(panels.assemblyId, assemblyId)).orderBy(panels.sortKey);

function wantedOf(tx: Transaction, { pieces }: Assembly): Wanted[] {
  return pieces.map(({ code, part, pattern }) => {
    const cut = panelCutOf(pattern);
    const [fault] = Object.entries(sizeProblems(cut, tx.system));
    if (fault) refuse(`${code} cannot be a panel`, { detail: `Its ${fault[0]} ${fault[1].toLowerCase()}.` });
    return { piece: code, part, cut };
  });
}

/** A second set of the same pieces is told apart by a number in its name and before each of its codes. */
async function numberedIn(tx: Transaction, draft: AssemblyDraft, wanted: Wanted[], taken: Set<string>) {
  const others = await tx.db
    .select({ name: assemblies.name })
    .from(assemblies)
    .where(eq(assemblies.projectId, draft.projectId));
  for (let count = 1; ; count++) {
    const [name, codePrefix] = count > 1 ? [`${draft.title} ${count}`, `${count}-`] : [draft.title, ''];
    const isFree = wanted.every(({ piece }) => !taken.has(codeKey(codePrefix + piece)));
    if (isFree && others.every((other) => other.name !== name)) return { name, codePrefix };
  }
}

/** Brings the panels that an assembly has already into line with the pieces that it now has. */
async function remakePanels(tx: Transaction, before: StoredAssembly, draft: AssemblyDraft, wanted: Wanted[]) {
  const missing = new Map(wanted.map((want) => [want.piece, want]));
  const remade: (PanelCut & Pick<Panel, 'id' | 'rollId' | 'updatedAt'>)[] = [];
  const removed: string[] = [];
  const outdated: { panel: Panel; remake: Remake | null }[] = [];
  const own = await panelsOf(tx, before.id);
  const rolls = await rollWidths(tx.db, compact(own.map(({ rollId }) => rollId)));
  const rollFor = (panel: Panel, { cut, part }: Wanted) =>
    clothFor(
      cut,
      rolls.find(({ id }) => id === panel.rollId),
      { before: before.cloths[part], now: draft.cloths[part] },
    ).rollId;
  for (const panel of own) {
    const want = missing.get(panel.piece ?? '');
    missing.delete(panel.piece ?? '');
    const matches = !!want && isSameCut(panel, want.cut);
    const rollId = want ? rollFor(panel, want) : null;
    if (panel.status !== 'Marked') {
      const remake = matches ? null : { as: want?.cut ?? null, rollId };
      if (!isEqual(remake, panel.remake)) outdated.push({ panel, remake });
    } else if (!want) removed.push(panel.id);
    else if (!matches || rollId !== panel.rollId)
      remade.push({ id: panel.id, ...want.cut, rollId, updatedAt: tx.now });
  }

  const mismatches = outdated.flatMap(({ panel, remake }) =>
    remake ? describeMismatch(panel, remake, tx.system) : [],
  );
  if (mismatches.length)
    tx.confirm(
      `${countOf(mismatches.length, 'cut panel no longer matches', 'cut panels no longer match')}`,
      [`${mismatches.join('\n')}\nWhat is cut stays as it is. Recut a panel to get its new pattern.`],
      'Save anyway',
    );
  await updateAll(tx.db, panels, remade);
  await updateAll(
    tx.db,
    panels,
    outdated.map(({ panel, remake }) => ({ id: panel.id, remake })),
  );
  await tx.db.delete(panels).where(among(panels.id, removed));
  return { missing: [...missing.values()], remade: remade.length, removed: removed.length };
}

/** Makes the assembly's panels, or remakes those that are still Marked. Returns its id. */
export const saveAssembly =
  (draft: AssemblyDraft): Command<string> =>
  async (tx) => {
    const { projectId, kind, inputs, cloths, made } = draft;
    if (!made.ok) refuse(made.message, { field: made.fields[0] });
    await findProject(tx, projectId);
    const before = draft.id ? await findAssembly(tx, draft.id) : null;
    const [replaced] = draft.replaces ? await findPanels(tx, [draft.replaces], 'Marked') : [];
    if ([before, replaced].some((record) => record && record.projectId !== projectId))
      refuse('That is now in another project');
    if (replaced?.assemblyId) refuse(`${replaced.code} is part of an assembly. Change that instead`);
    const wanted = wantedOf(tx, made);
    for (const rollId of uniq(wanted.map(({ part }) => cloths[part].rollId)))
      if (rollId) await findOpenRoll(tx, rollId);

    // The codes of panels that are about to go stay taken, so that an undo can bring those back.
    const taken = await takenCodes(projectId)(tx.db, tx.settings);
    const { name, codePrefix } =
      before ?? (await numberedIn(tx, { ...draft, title: replaced?.code ?? draft.title }, wanted, taken));
    const id = before?.id ?? tx.newId();
    const places = made.pieces.flatMap(({ code, place }) => (place ? { piece: code, outline: place } : []));
    const saved = {
      kind,
      inputs,
      cloths,
      drawing: { ...made.drawing, places },
      sketch: sketchOf(places),
      updatedAt: tx.now,
    };
    if (before) await tx.db.update(assemblies).set(saved).where(eq(assemblies.id, id));
    else
      await tx.db.insert(assemblies).values({ ...saved, id, projectId, name, codePrefix, createdAt: tx.now });
    if (replaced) await tx.db.delete(panels).where(eq(panels.id, replaced.id));

    const { missing, remade, removed } = before
      ? await remakePanels(tx, before, draft, wanted)
      : { missing: wanted, remade: 0, removed: 0 };
    const added = missing.map(({ piece, part, cut }) => {
      const code = freeCode(codePrefix + piece, taken);
      taken.add(codeKey(code));
      return {
        ...cut,
        id: tx.newId(),
        projectId,
        assemblyId: id,
        piece,
        code,
        sortKey: sortKey(code),
        rollId: cloths[part].rollId,
        freeToTurn: false,
        notes: replaced?.notes,
        status: 'Marked' as const,
        createdAt: tx.now,
        updatedAt: tx.now,
      };
    });
    await insertAll(tx.db, panels, added);
    if (added.length || remade) await offerToReopen(tx, [{ projectId }]);

    const changes = joined([
      added.length > 0 && `${countOf(added.length, 'panel')} made`,
      remade > 0 && `${countOf(remade, 'panel')} remade`,
      removed > 0 && `${countOf(removed, 'panel')} removed`,
    ]);
    tx.offerUndo(changes ? `${name}: ${changes}` : `${name} saved`);
    return id;
  };

/** Its Marked panels go with it. Those that are cut stay in the project, as they were cut. */
export const deleteAssembly =
  (id: string): Command =>
  async (tx) => {
    const { name } = await findAssembly(tx, id);
    const own = eq(panels.assemblyId, id);
    const waiting = and(own, eq(sql`+${panels.status}`, 'Marked'));
    const marked = await tx.db.$count(panels, waiting);
    const cut = (await tx.db.$count(panels, own)) - marked;
    tx.confirm(
      `Delete ${name}?`,
      [
        `Its measurements ${marked ? `and ${countOf(marked, 'Marked panel')} ` : ''}are deleted.`,
        cut > 0 && `${countOf(cut, 'cut panel stays', 'cut panels stay')} in the project.`,
      ],
      'Delete',
      'danger',
    );
    await tx.db.delete(panels).where(waiting);
    await tx.db.update(panels).set({ assemblyId: null, piece: null, remake: null }).where(own);
    await tx.db.delete(assemblies).where(eq(assemblies.id, id));
    tx.offerUndo(`${name} deleted`);
  };
