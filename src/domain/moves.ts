import type { PanelStatus } from './records';

export interface Move {
  label: string;
  from: PanelStatus;
  to: PanelStatus;
}

const CUT: Move = { label: 'Mark as cut', from: 'Marked', to: 'Cut' };
const SEW: Move = { label: 'Mark as sewn', from: 'Cut', to: 'Sewn' };
const UNPICK: Move = { label: 'Back to cut', from: 'Sewn', to: 'Cut' };
const UNCUT: Move = { label: 'Back to marked', from: 'Cut', to: 'Marked' };

/** The most usual first. */
export const MOVES = [CUT, SEW, UNPICK, UNCUT];

export const ADVANCE: Partial<Record<PanelStatus, Move>> = { Marked: CUT, Cut: SEW };
export const REVERT: Partial<Record<PanelStatus, Move>> = { Cut: UNCUT, Sewn: UNPICK };

export const ROLL_LOCKED = 'A panel that is cut keeps its roll. Move it back to Marked first';
