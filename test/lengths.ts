import { lengthOf } from '../src/domain/lengths';

export const inches = (amount) => lengthOf(amount, 'in');
export const yards = (amount) => lengthOf(amount, 'yd');
export const metres = (amount) => lengthOf(amount, 'm');
