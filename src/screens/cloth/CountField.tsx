import { observer } from 'mobx-react-lite';
import type { Roll } from '../../data/schema';
import {
  formatStock,
  NOTHING,
  times,
  type Expected,
  type Length,
  type LengthEntry,
} from '../../domain/lengths';
import { LengthField, useUnits } from '../../ui';
import { useRaiseLongestRoll } from './longerRolls';

/** A roll may measure more than its label, though hardly twice as much. */
export const expectedOf = (roll: Pick<Roll, 'originalLength'>): Expected => ({
  plausible: [NOTHING, times(roll.originalLength, 2)],
});

interface CountFieldProps {
  roll: Pick<Roll, 'originalLength'>;
  label: string;
  value: LengthEntry;
  error?: string;
  onChange: (entry: LengthEntry) => void;
  onSubmit?: () => void;
  /** What the text reads as. */
  length: Length;
  /** Whether that is to be the original length too. */
  raise: boolean;
  onRaise: (raise: boolean) => void;
}

/** What a roll measures. If that is more than its label, the error offers to raise its original length. */
export const CountField = observer(function CountField(props: CountFieldProps) {
  const { roll, length, raise, onRaise, onChange, ...field } = props;
  const { system } = useUnits();
  const raiseLongestRoll = useRaiseLongestRoll(length);
  const isOver = length > roll.originalLength;
  const raiseOriginal = isOver
    ? { label: `Raise original length to ${formatStock(length, system)}`, onPress: () => onRaise(true) }
    : undefined;
  return (
    <LengthField
      {...field}
      kind="stock"
      autoFocus
      hint={raise && isOver ? 'Also the new original length' : undefined}
      fix={raise && isOver ? raiseLongestRoll : raiseOriginal}
      onChange={(entry) => {
        onChange(entry);
        onRaise(false);
      }}
    />
  );
});
