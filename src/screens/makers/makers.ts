import { cushionMaker } from './cushion';
import type { AnyMaker } from './maker';

/** In the order that they are offered. */
export const MAKERS: readonly AnyMaker[] = [cushionMaker];
