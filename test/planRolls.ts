import { mm } from '../src/domain/lengths';
import { rollDraft } from './loft';

/** A roll as the planning rules see it, with this many millimetres that a plan may take. */
export const planRoll = (id, roomMm, changes = {}) => ({ ...rollDraft(changes), id, room: mm(roomMm) });
