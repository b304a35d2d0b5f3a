import { observer } from 'mobx-react-lite';
import { formatNeed, formatSize } from '../../domain/lengths';
import { lotsMixedBy, MIXED_LOTS } from '../../domain/plans/lots';
import { countOf } from '../../domain/text';
import type { Part, Planning } from '../../stores/plans/planning';
import { Banner, useUnits } from '../../ui';

export interface FitProps {
  planning: Planning;
  /** Whether other rolls of this cloth could take any of the panels. */
  canSplit: boolean;
  split: boolean;
  onSplit: (split: boolean) => void;
}

/** Says whether the panels fit. It asks for an order only once every roll has been tried. */
export const Fit = observer(function Fit({ planning, canSplit, split, onSplit }: FitProps) {
  const { system } = useUnits();
  const { parts, searching, ready } = planning;
  if (!ready) return null;
  const over = parts.find(({ isNew }) => isNew);
  const action = split
    ? { label: 'Use one roll', onPress: () => onSplit(false) }
    : canSplit
      ? { label: 'Split over rolls', onPress: () => onSplit(true) }
      : undefined;
  const lots = lotsMixedBy(parts.filter(({ isNew }) => !isNew)).map((sentence) => (
    <Banner key={sentence} tone="warning" message={MIXED_LOTS} detail={sentence} />
  ));
  if (!over) {
    const where = parts.length > 1 ? countOf(parts.length, 'roll') : parts[0]?.roll.label;
    return [split && <Banner key="fits" message={`Fits on ${where}`} action={action} />, lots];
  }

  function verdict({ roll, length }: Part) {
    if (canSplit && !split)
      return { message: 'Does not fit on this roll', detail: 'You have more of this cloth.' };
    if (searching) return { message: 'Does not fit yet', detail: 'Still looking for a way.' };
    if (roll.isOffcut) return { message: 'Does not fit', detail: 'Choose another roll.' };
    return {
      message: `Does not fit: order ${formatNeed(length, system)} more`,
      detail: `That much, ${formatSize(roll.width, system)} wide, cuts the rest with no joins.`,
    };
  }
  return [<Banner key="over" tone="warning" {...verdict(over)} action={action} />, lots];
});
