import { isEqual } from 'es-toolkit/predicate';
import type { MakerSourceRecords } from '../../data/queries/assemblies';
import { clothFor, panelCutOf, type PartCloth } from '../../domain/assemblies';
import {
  excess,
  lengthOf,
  mm,
  NOTHING,
  times,
  type Length,
  type LengthEntry,
  type UnitSystem,
} from '../../domain/lengths';
import { spacingProblem } from '../../domain/plans/options';
import { widthProblem } from '../../domain/validation';
import type { Part, Piece } from '../../patterns/assembly';
import { clothNeedsOf } from '../../patterns/clothNeeds';
import type { Units } from '../../ui';
import type { FieldReader } from '../common/fieldReader';

// The fields that every maker has: a roll for each part, or else the width of its cloth.

export const PARTS = ['body', 'patches', 'pockets', 'tapes'] as const satisfies Part[];

export const forEachPart = <Value>(valueOf: (part: Part) => Value) =>
  Object.fromEntries(PARTS.map((part) => [part, valueOf(part)])) as Record<Part, Value>;

/** `body` follows whatever the body is cut from. */
export type RollChoice = { id: string; width: Length } | null | 'body';

export type ClothValues = Record<`clothRoll_${Part}`, RollChoice> &
  Record<`clothWidth_${Part}`, LengthEntry> & { clothMargin: LengthEntry };

const fieldsOf = <Roll, Width>(valuesOf: (part: Part) => [Roll, Width]) =>
  Object.fromEntries(
    PARTS.flatMap((part): [string, Roll | Width][] => {
      const [roll, width] = valuesOf(part);
      return [
        [`clothRoll_${part}`, roll],
        [`clothWidth_${part}`, width],
      ];
    }),
  ) as Record<`clothRoll_${Part}`, Roll> & Record<`clothWidth_${Part}`, Width>;

export const CLOTH_LABELS = {
  ...fieldsOf((part) =>
    part === 'body' ? ['Roll', 'Cloth width'] : [`Roll for ${part}`, `Cloth width for ${part}`],
  ),
  clothMargin: 'Edge margin',
};

export const USUAL_WIDTH = { metric: mm(1370), imperial: lengthOf(54, 'in') };

export function clothValuesOf(
  { stored, latest, rolls, narrowRollId, margin, pricedOn }: MakerSourceRecords,
  units: Units,
  usualWidth = USUAL_WIDTH,
): ClothValues {
  const body = stored?.cloths.body ?? {
    rollId: null,
    width: pricedOn ?? latest?.cloths.body.width ?? usualWidth[units.system],
  };
  const clothOf = (part: Part) => stored?.cloths[part] ?? body;
  const isLikeBody = (part: Part) => isEqual(clothOf(part), body);
  // If the parts come from several cloths, only the person knows which of them the narrow roll is for.
  const givenRollId = PARTS.every(isLikeBody) ? narrowRollId : null;
  const parts = fieldsOf((part): [RollChoice, LengthEntry] => {
    const { rollId, width } = clothOf(part);
    const roll = rolls.find(({ id }) => id === (givenRollId ?? rollId)) ?? null;
    return [part !== 'body' && isLikeBody(part) ? 'body' : roll, units.entryFor('size', width)];
  });
  return { ...parts, clothMargin: units.entryFor('allowance', margin) };
}

export function readCloths(reader: FieldReader<ClothValues>, values: ClothValues, system: UnitSystem) {
  function clothOf(part: Part): PartCloth {
    const roll = values[`clothRoll_${part}`];
    if (roll === 'body') return clothOf('body');
    if (roll) return { rollId: roll.id, width: roll.width };
    const width = reader.length(`clothWidth_${part}`);
    reader.check({ [`clothWidth_${part}`]: widthProblem(width, system) });
    return { rollId: null, width };
  }
  const margin = reader.optionalLength('clothMargin');
  if (margin) reader.check({ clothMargin: spacingProblem(margin, system) });
  return forEachPart((part): PartCloth => (margin ? { ...clothOf(part), margin } : clothOf(part)));
}

export const usableWidthOf = ({ width, margin = NOTHING }: PartCloth) => excess(width, times(margin, 2));

/** What the pieces that are still to be cut will reserve once they are saved. */
export function needsOf(
  pieces: readonly Piece[],
  cloths: Record<Part, PartCloth>,
  { stored, panels, rolls }: MakerSourceRecords,
) {
  const panelOf = new Map(panels.map((panel) => [panel.piece, panel]));
  const toCut = pieces.filter(({ code }) => (panelOf.get(code)?.status ?? 'Marked') === 'Marked');
  return clothNeedsOf(toCut, ({ code, part, pattern }) => {
    const own = rolls.find(({ id }) => id === panelOf.get(code)?.rollId);
    const now = cloths[part];
    return stored ? clothFor(panelCutOf(pattern), own, { before: stored.cloths[part], now }) : now;
  });
}
