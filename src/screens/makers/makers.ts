import { crossCutMaker, finishingMaker } from './crossCut';
import { cushionMaker } from './cushion';
import { flatMaker } from './flat';
import type { AnyMaker } from './maker';
import { shadeMaker } from './shade';
import { stripMaker } from './strip';

/** In the order that they are offered. */
export const MAKERS: readonly AnyMaker[] = [
  shadeMaker,
  crossCutMaker,
  finishingMaker,
  flatMaker,
  cushionMaker,
  stripMaker,
];
