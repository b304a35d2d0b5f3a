import { NOTHING } from '../../../domain/lengths';
import type { Point } from '../../../geometry';
import type { AssemblyDrawing } from '../../../patterns/assembly';
import {
  makeCrossCut,
  makeFinishing,
  type CrossCutInputs,
  type FinishingInputs,
} from '../../../patterns/sail';
import { defineMaker } from '../maker';
import { CrossCutFields, FinishingFields } from './fields';
import { fieldOf, LABELS, readFinishing, valuesOf, type Values } from './values';

function sketch(): AssemblyDrawing {
  // prettier-ignore
  const [tack, clew, head]: [Point, Point, Point] = [[0, 0], [4, 0], [0, 9]];
  return {
    guides: [[tack, clew, head, tack]],
    labels: [],
    dimensions: [
      { from: tack, to: clew, length: NOTHING, name: 'Foot' },
      { from: clew, to: head, length: NOTHING, name: 'Leech' },
      { from: head, to: tack, length: NOTHING, name: 'Luff' },
    ],
  };
}

const shared = { suits: ['Mainsail', 'Jib', 'Genoa'] as const, labels: LABELS, fieldOf, valuesOf, sketch };

export const crossCutMaker = defineMaker<CrossCutInputs, Values>({
  ...shared,
  kind: 'cross-cut-sail',
  title: 'Cross-cut sail',
  about: 'Blanks from luff, foot and leech, with reefs, patches and tapes',
  make: makeCrossCut,
  read: (reader, values) => ({ ...readFinishing(reader, values), trim: reader.length('trim') }),
  Fields: CrossCutFields,
});

export const finishingMaker = defineMaker<FinishingInputs, Values>({
  ...shared,
  kind: 'sail-finishing',
  title: 'Sail finishing',
  about: 'Reefs, patches, batten pockets and tapes for an imported sail',
  make: makeFinishing,
  valuesOf: (start) => ({ ...valuesOf(start), patches: !start.stored || !!start.stored.patches }),
  read: readFinishing,
  Fields: FinishingFields,
});
