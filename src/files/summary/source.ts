import type { Length } from '../../domain/lengths';
import type {
  EntryReason,
  PanelDraft,
  PanelStatus,
  ProjectDraft,
  ProjectStatus,
  RollDraft,
  Settings,
} from '../../domain/records';
import type { Availability } from '../../domain/stock';

export interface Totals {
  totalPanels: number;
  panels: Record<PanelStatus, number>;
  totalProjects: number;
  projects: Record<ProjectStatus, number>;
  averageLuff: Length | null;
}

export interface SummaryProject extends ProjectDraft {
  id: string;
  status: ProjectStatus;
  createdAt: number;
  updatedAt: number;
  /** Null until cloth is cut for it. */
  cloth: { used: Length; spoiled: Length; unpriced: Length; costCents: number | null } | null;
}

export interface SummaryPanel extends PanelDraft {
  status: PanelStatus;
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
  stale: boolean;
}

export interface SummaryRoll extends RollDraft, Availability {
  id: string;
  isOffcut: boolean;
  parentLabel: string | null;
  low: boolean;
  littleFree: boolean;
  archivedAt: number | null;
  createdAt: number;
  line: SummaryClaim[];
  plans: SummaryPlan[];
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

/** The most rows that are read and written at a stretch. */
export const SLICE = 250;

/** Hands one record's rows to `take` in order, a slice at a time. */
export type Slices<Row> = (id: string, take: (rows: Row[]) => Promise<void>) => Promise<void>;

/** The whole loft. Its panels and ledger are too many to hold at once. */
export interface SummarySource {
  settings: Settings;
  totals: Totals;
  projects: SummaryProject[];
  rolls: SummaryRoll[];
  entryCount: number;
  panelsOf: Slices<SummaryPanel>;
  entriesOf: Slices<SummaryEntry>;
}
