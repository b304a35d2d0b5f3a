import { nm, NOTHING, type Length, type LengthEntry } from '../../domain/lengths';
import { LengthField, Segmented, type Units } from '../../ui';

// A length cannot be typed as negative, so a round or a hollow is a choice and a depth.

const BENDS = ['Straight', 'Round', 'Hollow'] as const;

export type Bend = (typeof BENDS)[number];

export const bendOf = (curve: Length = NOTHING): Bend =>
  curve > 0 ? 'Round' : curve < 0 ? 'Hollow' : 'Straight';

export const depthOf = ({ entryFor }: Units, curve?: Length) =>
  entryFor('size', curve ? nm(Math.abs(curve)) : null);

/** The depth is read only where there is a bend, since its field is hidden otherwise. */
export const curveOf = (bend: Bend, readDepth: () => Length) =>
  bend === 'Straight' ? NOTHING : nm(bend === 'Round' ? readDepth() : -readDepth());

interface Control<Value> {
  label: string;
  value: Value;
  error?: string;
  onChange: (value: Value) => void;
}

export function CurveFields({ bend, depth }: { bend: Control<Bend>; depth: Control<LengthEntry> }) {
  return (
    <>
      <Segmented {...bend} options={BENDS} />
      {bend.value !== 'Straight' && (
        <LengthField {...depth} kind="size" hint="From the straight line, at its middle" />
      )}
    </>
  );
}
