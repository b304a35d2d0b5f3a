import { isEqual } from 'es-toolkit/predicate';
import type { PanelRow } from '../data/queries/panels';

/** A panel, or a fold of like panels. */
export interface PanelLine {
  kind: 'panel' | 'fold';
  key: string;
  panel: PanelRow;
  /** The panels that it stands for. */
  ids: string[];
  /** A fold whose panels follow it. */
  open: boolean;
}

export type Line = PanelLine | { kind: 'job'; key: string; name: string };

/** A fold is remembered by its panels, so that it stays open as they are edited, cut and sewn. */
export function withFoldToggled(opened: ReadonlySet<string>, { ids, open }: PanelLine): Set<string> {
  const next = new Set(opened);
  for (const id of ids)
    if (open) next.delete(id);
    else next.add(id);
  return next;
}

const lineOf = (panel: PanelRow): PanelLine => ({
  kind: 'panel',
  key: panel.id,
  panel,
  ids: [panel.id],
  open: false,
});

function linesOfRow(panel: PanelRow, opened: ReadonlySet<string>): PanelLine[] {
  if (!panel.members) return [lineOf(panel)];
  const ids = panel.members.map(({ id }) => id);
  const open = ids.some((id) => opened.has(id));
  const inside = open ? panel.members.map((member) => lineOf({ ...panel, ...member, members: null })) : [];
  return [{ kind: 'fold', key: `fold ${panel.id}`, panel, ids, open }, ...inside];
}

/** Gives a function that lays out a list's rows. A line that has not changed keeps its identity, and is not redrawn. */
export function createLines() {
  let before = new Map<string, Line>();
  return (rows: readonly PanelRow[], opened: ReadonlySet<string>, withJobs: boolean): Line[] => {
    const lines = rows.flatMap((row, index): Line[] => {
      const own = linesOfRow(row, opened);
      const startsJob = withJobs && rows[index - 1]?.projectId !== row.projectId;
      return startsJob ? [{ kind: 'job', key: `job ${row.id}`, name: row.projectName }, ...own] : own;
    });
    const kept = lines.map((line) =>
      isEqual(before.get(line.key), line) ? (before.get(line.key) ?? line) : line,
    );
    before = new Map(kept.map((line) => [line.key, line]));
    return kept;
  };
}
