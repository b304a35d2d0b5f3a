import type { PanelStatus } from './records';

export interface Move {
  label: string;
  from: PanelStatus;
  to: PanelStatus;
}

export const ADVANCE: Partial<Record<PanelStatus, Move>> = {
  Marked: { label: 'Mark as cut', from: 'Marked', to: 'Cut' },
  Cut: { label: 'Mark as sewn', from: 'Cut', to: 'Sewn' },
};

export const REVERT: Partial<Record<PanelStatus, Move>> = {
  Cut: { label: 'Back to marked', from: 'Cut', to: 'Marked' },
  Sewn: { label: 'Back to cut', from: 'Sewn', to: 'Cut' },
};

export const ROLL_LOCKED = 'A panel that is cut keeps its roll. Move it back to Marked first';
