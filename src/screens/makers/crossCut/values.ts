import { NOTHING } from '../../../domain/lengths';
import type { CrossCutInputs, FinishingInputs } from '../../../patterns/sail';
import type { FieldReader } from '../../common/fieldReader';
import { bendOf, curveOf, depthOf } from '../curve';
import type { MakerStart } from '../maker';
import { USUAL } from '../usual';

export const EDGES = ['luff', 'foot', 'leech'] as const;
export const REEFS = ['reef1', 'reef2', 'reef3'] as const;

export const LABELS = {
  luff: 'Luff',
  foot: 'Foot',
  leech: 'Leech',
  head: 'Head',
  luffBend: 'Luff curve',
  footBend: 'Foot curve',
  leechBend: 'Leech curve',
  luffRound: 'Depth of luff curve',
  footRound: 'Depth of foot curve',
  leechRound: 'Depth of leech curve',
  seam: 'Seam',
  trim: 'Trim allowance',
  reef1: 'Reef 1',
  reef2: 'Reef 2',
  reef3: 'Reef 3',
  reefRise: 'Rise at the leech',
  patches: 'Patches',
  patchesLayers: 'Layers',
  patchesReach: 'Patch size',
  pockets: 'Batten pockets',
  pocketsCount: 'Battens',
  pocketsLength: 'Pocket length',
  pocketsWidth: 'Pocket width',
  tapes: 'Tapes',
  tapesWidth: 'Tape width',
  tapesLongestPiece: 'Longest piece',
};

export function valuesOf({
  stored,
  latest,
  project,
  units,
}: MakerStart<FinishingInputs & Partial<CrossCutInputs>>) {
  const { entryFor, system } = units;
  const [usual, kept] = [USUAL[system], stored ?? latest];
  const size = stored ?? project;
  const tapes = stored?.tapes ?? latest?.tapes ?? { width: usual.tapeWidth, longestPiece: usual.longestTape };
  const reefAt = (index: number) => String(stored?.reefs[index] ?? '');
  return {
    luff: entryFor('edge', size.luff),
    foot: entryFor('edge', size.foot),
    leech: entryFor('edge', size.leech),
    head: entryFor('size', stored?.head || null),
    luffBend: bendOf(stored?.luffRound),
    footBend: bendOf(stored?.footRound),
    leechBend: bendOf(stored?.leechRound),
    luffRound: depthOf(units, stored?.luffRound),
    footRound: depthOf(units, stored?.footRound),
    leechRound: depthOf(units, stored?.leechRound),
    seam: entryFor('allowance', kept?.seam ?? usual.overlap),
    trim: entryFor('allowance', kept?.trim ?? usual.trim),
    reef1: reefAt(0),
    reef2: reefAt(1),
    reef3: reefAt(2),
    reefRise: entryFor('allowance', kept?.reefs.length ? kept.reefRise : usual.reefRise),
    patches: !!stored?.patches,
    patchesLayers: String(stored?.patches?.layers ?? latest?.patches?.layers ?? 3),
    patchesReach: entryFor('size', stored?.patches?.reach ?? usual.patchReach),
    pockets: !!stored?.pockets,
    pocketsCount: String(stored?.pockets?.count ?? 3),
    pocketsLength: entryFor('size', stored?.pockets?.length ?? usual.pocketLength),
    pocketsWidth: entryFor('size', stored?.pockets?.width ?? latest?.pockets?.width ?? usual.pocketWidth),
    tapes: !!stored?.tapes,
    tapesWidth: entryFor('size', tapes.width),
    tapesLongestPiece: entryFor('size', tapes.longestPiece),
  };
}

export type Values = ReturnType<typeof valuesOf>;

export const reefsTyped = (values: Values) => REEFS.filter((reef) => values[reef].trim());

/** `patches.reach` is the field `patchesReach`, and `reefs.0` is the first reef that is filled in. */
export function fieldOf(input: string, values: Values): string {
  const [name = input, part = ''] = input.split('.');
  if (name === 'reefs') return reefsTyped(values)[Number(part)] ?? input;
  return name + part.charAt(0).toUpperCase() + part.slice(1);
}

export function readFinishing(reader: FieldReader<Values>, values: Values): FinishingInputs {
  const roundOf = (edge: (typeof EDGES)[number]) =>
    curveOf(values[`${edge}Bend`], () => reader.length(`${edge}Round`));
  const reefs = REEFS.flatMap((reef) => reader.optionalAmount(reef) ?? []);
  return {
    luff: reader.length('luff'),
    foot: reader.length('foot'),
    leech: reader.length('leech'),
    head: reader.optionalLength('head') ?? NOTHING,
    luffRound: roundOf('luff'),
    footRound: roundOf('foot'),
    leechRound: roundOf('leech'),
    seam: reader.length('seam'),
    reefs,
    reefRise: (reefs.length ? reader.optionalLength('reefRise') : null) ?? NOTHING,
    patches: values.patches
      ? { layers: reader.optionalAmount('patchesLayers') ?? 0, reach: reader.length('patchesReach') }
      : null,
    pockets: values.pockets
      ? {
          count: reader.optionalAmount('pocketsCount') ?? 0,
          length: reader.length('pocketsLength'),
          width: reader.length('pocketsWidth'),
        }
      : null,
    tapes: values.tapes
      ? { width: reader.length('tapesWidth'), longestPiece: reader.optionalLength('tapesLongestPiece') }
      : null,
  };
}
