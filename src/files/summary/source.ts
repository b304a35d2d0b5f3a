import type { Flaw } from '../../domain/flaws';
import type { Length } from '../../domain/lengths';
import type {
  Day,
  EntryReason,
  PanelDraft,
  PanelStatus,
  ProjectDraft,
  ProjectStatus,
  RollDraft,
  Settings,
} from '../../domain/records';
import type { Availability } from '../../domain/stock';

/** What a summary holds: the open jobs, the work done from a day onwards, or all the records. */
export type Scope = 'open' | { since: Day } | 'everything';

/** A project, whose rows are its panels, or a roll, whose rows are its ledger entries. */
export interface Owner {
  id: string;
  notes?: string | null;
  /** The number of its rows that are in the scope. */
  rowCount: number;
  /** The number of characters in the notes of those rows. */
  noteLength: number;
}

export interface Totals {
  totalPanels: number;
  panels: Record<PanelStatus, number>;
  totalProjects: number;
  projects: Record<ProjectStatus, number>;
  averageLuff: Length | null;
  rolls: { inUse: number; low: number; short: number };
}

export interface SummaryProject extends ProjectDraft, Omit<Owner, 'notes'> {
  status: ProjectStatus | 'Quote';
  createdAt: number;
  updatedAt: number;
  isQuote: boolean;
  /** This is null until cloth has been cut for the project. */
  cloth: { used: Length; spoiled: Length; unpriced: Length; costCents: number | null } | null;
}

export interface SummaryPanel extends PanelDraft {
  status: PanelStatus | 'Quote';
  rollLabel: string | null;
  cutLength: Length | null;
  cutAt: number | null;
  sewnAt: number | null;
}

export interface SummaryClaim {
  projectName: string;
  reserved: Length;
  holdLeft: Length;
  short: Length;
}

export interface SummaryPlan {
  createdAt: number;
  pieceCount: number;
  length: Length;
  /** What a part-cut plan has taken so far. */
  charged: Length;
  stale: boolean;
}

export interface SummaryFlaw extends Flaw {
  note: string | null;
}

export interface SummaryRoll extends RollDraft, Availability, Owner {
  isOffcut: boolean;
  parentLabel: string | null;
  low: boolean;
  littleFree: boolean;
  archivedAt: number | null;
  createdAt: number;
  line: SummaryClaim[];
  plans: SummaryPlan[];
  flaws: SummaryFlaw[];
}

export interface SummaryEntry {
  createdAt: number;
  reason: EntryReason;
  delta: Length;
  originalDelta: Length;
  balance: Length;
  panelCode: string | null;
  projectName: string | null;
  note: string | null;
}

/** Reads a range of the rows of these owners, in order. */
export type ReadRows<Row> = (
  ownerIds: string[],
  offset: number,
  limit: number,
) => Promise<(Row & { ownerId: string })[]>;

export interface RowReader {
  panels: ReadRows<SummaryPanel>;
  entries: ReadRows<SummaryEntry>;
}

/** The projects and rolls of a scope. Their rows are too many to hold at once, so a `RowReader` fetches them. */
export interface SummarySource {
  scope: Scope;
  settings: Settings;
  /** These count the whole loft, whatever the scope. */
  totals: Totals;
  projects: SummaryProject[];
  rolls: SummaryRoll[];
}
