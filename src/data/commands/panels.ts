import { and, eq, not } from 'drizzle-orm';
import { omit, pick } from 'es-toolkit/object';
import { isEqual } from 'es-toolkit/predicate';
import { isSameCut } from '../../domain/assemblies';
import { cutLength, cutWidth, describeTooWide, fitsAcross, TOO_WIDE } from '../../domain/calculators';
import { formatSize, NOTHING } from '../../domain/lengths';
import { ROLL_LOCKED } from '../../domain/moves';
import type { PanelDraft, PanelSize } from '../../domain/records';
import { codeKey, countOf, countUp, sortKey, tidied } from '../../domain/text';
import { DUPLICATE_CODE, LIMITS, panelProblems, quantityProblem, textProblem } from '../../domain/validation';
import { among, insertAll } from '../bulk';
import { takenCodes } from '../queries/panels';
import { cuts, panels } from '../schema';
import { refuse, refuseProblems, type Command, type Transaction } from '../transaction';
import {
  findOpenRoll,
  findPanel,
  findPanels,
  findProject,
  findRoll,
  listCodes,
  namePanels,
  type FoundPanel,
} from './find';
import { confirmDespite, type Caution } from './ledger';
import { offerToReopen } from './reopening';

export type PanelOnRoll = PanelDraft & { rollId: string | null };

function checked(tx: Transaction, given: PanelOnRoll, detail?: string) {
  const { code, width, length, seamAllowance, shape, freeToTurn, notes, rollId } = given;
  const draft = tidied({ code, width, length, seamAllowance, shape, freeToTurn, notes }, 'code');
  refuseProblems(panelProblems(draft, tx.system), detail);
  return { ...draft, rollId, sortKey: sortKey(draft.code), updatedAt: tx.now };
}

/** All arrive, Marked, or none. Returns their ids. */
export const addPanels =
  (projectId: string, drafts: readonly PanelOnRoll[]): Command<string[]> =>
  async (tx) => {
    await findProject(tx, projectId);
    for (const rollId of new Set(drafts.map((draft) => draft.rollId)))
      if (rollId) await findOpenRoll(tx, rollId);
    const taken = await takenCodes(projectId)(tx.db, tx.settings);
    const added = drafts.map((draft) => {
      const detail = drafts.length > 1 ? `Panel ${draft.code}` : undefined;
      const panel = checked(tx, draft, detail);
      if (taken.has(codeKey(panel.code))) refuse(DUPLICATE_CODE, { field: 'code', detail });
      taken.add(codeKey(panel.code));
      return { ...panel, id: tx.newId(), projectId, status: 'Marked' as const, createdAt: tx.now };
    });
    await insertAll(tx.db, panels, added);
    await offerToReopen(tx, added);
    tx.offerUndo(`${namePanels(added)} added`);
    return added.map(({ id }) => id);
  };

/** The codes count up from the draft's own, passing over any that are taken. */
export const addLikePanels =
  (projectId: string, draft: PanelOnRoll, quantity: number): Command<string[]> =>
  async (tx) => {
    refuseProblems({ quantity: quantityProblem(quantity) });
    const { code: first } = checked(tx, draft);
    const taken = await takenCodes(projectId)(tx.db, tx.settings);
    if (taken.has(codeKey(first))) refuse(DUPLICATE_CODE, { field: 'code' });
    const codes = countUp(first, quantity, taken);
    if (textProblem(codes.at(-1) ?? '', LIMITS.code))
      refuse(`Use a shorter code: ${codes.at(-1)} would be over ${LIMITS.code} characters`, {
        field: 'code',
      });
    const ids = await addPanels(
      projectId,
      codes.map((code) => ({ ...draft, code })),
    )(tx);
    // Only an import offers Undo, which would otherwise follow the person from every form.
    tx.report(tx.message ?? '');
    return ids;
  };

/** Editing cut panels moves no cloth, so a size that their cut could not have had is queried. */
async function resizeCautions(tx: Transaction, stored: FoundPanel[], edited: PanelSize): Promise<Caution[]> {
  const [first] = stored;
  if (!first?.rollId || first.cutLength === null) return [];
  const roll = await findRoll(tx, first.rollId);
  const cautions: Caution[] = [];
  if (cutWidth(edited) > cutWidth(first) && !fitsAcross(edited, roll.width)) {
    const resized = stored.map(({ code }) => ({ ...edited, code }));
    cautions.push({ title: TOO_WIDE, text: describeTooWide(resized, ({ code }) => code, roll, tx.system) });
  }
  const short = stored.find((panel) => cutLength(edited) > (panel.cutLength ?? NOTHING));
  if (short && cutLength(edited) > cutLength(first)) {
    const text = `${short.code} would take ${formatSize(cutLength(edited), tx.system, 'up')}, and ${formatSize(short.cutLength ?? NOTHING, tx.system, 'down')} was booked for it.`;
    cautions.push({ title: 'Panel longer than its cut', text });
  }
  const [itIs, it] = stored.length > 1 ? ['They are', 'one'] : ['It is', 'it'];
  const advice = `${itIs} already cut, so ${roll.label} stays as it is. To cut ${it} again, choose Recut.`;
  return cautions[0] ? [...cautions, { title: cautions[0].title, text: advice }] : [];
}

type Edit = Omit<ReturnType<typeof checked>, 'code' | 'sortKey' | 'notes'>;

/** Makes one edit to panels that are alike, the first of which speaks for them all. They carry their new codes. */
async function applyEdit(tx: Transaction, stored: FoundPanel[], projectId: string, edit: Edit) {
  const first = stored[0] as FoundPanel;
  const ids = stored.map(({ id }) => id);
  const made = stored.find((panel) => panel.assemblyId);
  if (made && !isSameCut(edit, made))
    refuse(`${made.code} takes its size from its assembly`, { detail: 'Change the measurements there.' });
  if (edit.rollId !== first.rollId) {
    if (first.status !== 'Marked') refuse(ROLL_LOCKED, { field: 'rollId' });
    if (edit.rollId) await findOpenRoll(tx, edit.rollId);
  }
  const keys = stored.map(({ code }) => sortKey(code));
  const [twin] = await tx.db
    .select({ code: panels.code })
    .from(panels)
    .where(and(eq(panels.projectId, projectId), among(panels.sortKey, keys), not(among(panels.id, ids))));
  if (twin && ids.length > 1) refuse(`That project already has a ${twin.code}`, { field: 'projectId' });
  if (twin) refuse(DUPLICATE_CODE, { field: 'code' });
  confirmDespite(tx, await resizeCautions(tx, stored, edit), 'Save anyway');
  const moves = projectId !== first.projectId;
  if (moves) {
    await findProject(tx, projectId);
    await tx.db.update(cuts).set({ projectId }).where(among(cuts.panelId, ids));
  }
  await tx.db
    .update(panels)
    .set({ ...edit, projectId, ...(moves && { assemblyId: null, piece: null, remake: null }) })
    .where(among(panels.id, ids));
  const claimsAnew = moves || (edit.rollId && edit.rollId !== first.rollId);
  if (first.status === 'Marked' && claimsAnew) await offerToReopen(tx, [{ projectId }]);
}

export const updatePanel =
  (id: string, projectId: string, draft: PanelOnRoll): Command =>
  async (tx) => {
    const stored = await findPanel(tx, id);
    const panel = checked(tx, draft);
    await applyEdit(tx, [{ ...stored, code: panel.code }], projectId, panel);
  };

/** One edit for all the panels of a fold. Each keeps its own code and notes. */
export const updateLikePanels =
  (panelIds: readonly string[], projectId: string, draft: PanelOnRoll): Command =>
  async (tx) => {
    const stored = await findPanels(tx, panelIds);
    const first = stored[0] as FoundPanel;
    const likeness = (panel: FoundPanel) => pick(panel, ['projectId', 'status', 'rollId', 'freeToTurn']);
    const odd = stored.find(
      (panel) => !isSameCut(panel, first) || !isEqual(likeness(panel), likeness(first)),
    );
    if (odd) refuse(`${first.code} and ${odd.code} are no longer alike`, { detail: 'Go back to the list.' });
    await applyEdit(tx, stored, projectId, omit(checked(tx, draft), ['code', 'sortKey', 'notes']));
    tx.offerUndo(`${namePanels(stored)} changed`);
  };

export const assignRoll =
  (panelIds: readonly string[], rollId: string | null): Command =>
  async (tx) => {
    const chosen = await findPanels(tx, panelIds);
    const locked = chosen.filter((panel) => panel.status !== 'Marked' && panel.rollId !== rollId);
    if (locked.length) refuse(ROLL_LOCKED, { detail: `Already cut: ${listCodes(locked, chosen)}.` });
    const roll = rollId ? await findOpenRoll(tx, rollId) : null;
    await tx.db.update(panels).set({ rollId, updatedAt: tx.now }).where(among(panels.id, panelIds));
    if (roll)
      await offerToReopen(
        tx,
        chosen.filter((panel) => panel.status === 'Marked'),
      );
    tx.offerUndo(`${namePanels(chosen)} ${roll ? `assigned to ${roll.label}` : 'left without a roll'}`);
  };

/** Cut → Sewn, or back. No cloth moves. */
export const setSewn =
  (panelIds: readonly string[], sewn: boolean): Command =>
  async (tx) => {
    const chosen = await findPanels(tx, panelIds, sewn ? 'Cut' : 'Sewn');
    await tx.db
      .update(panels)
      .set({ status: sewn ? 'Sewn' : 'Cut', sewnAt: sewn ? tx.now : null, updatedAt: tx.now })
      .where(among(panels.id, panelIds));
    tx.offerUndo(`${namePanels(chosen)} ${sewn ? 'sewn' : 'back to cut'}`);
  };

export const deletePanels =
  (panelIds: readonly string[]): Command =>
  async (tx) => {
    const chosen = await findPanels(tx, panelIds);
    const cutCount = chosen.filter((panel) => panel.status !== 'Marked').length;
    const already = chosen.length === 1 ? 'It is' : countOf(cutCount, 'is', 'are');
    tx.confirm(
      `Delete ${namePanels(chosen)}?`,
      [
        cutCount > 0
          ? `${already} already cut. Deleting restores no cloth to the roll.`
          : `Any cloth reserved for ${chosen.length === 1 ? 'it' : 'them'} is released. No roll's length changes.`,
      ],
      'Delete',
      'danger',
    );
    await tx.db.delete(panels).where(among(panels.id, panelIds));
    tx.offerUndo(`${namePanels(chosen)} deleted`);
  };
