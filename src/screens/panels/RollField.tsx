import { observer } from 'mobx-react-lite';
import { useState } from 'react';
import { describeTooWide, fitsAcross, TOO_WIDE } from '../../domain/calculators';
import { formatSize, formatStock } from '../../domain/lengths';
import { ROLL_LOCKED } from '../../domain/moves';
import type { PanelSize } from '../../domain/records';
import { Banner, PickerField, useUnits, type Action } from '../../ui';
import { useLive } from '../common/loft';
import { RollPicker } from '../common/RollPicker';

interface RollFieldProps {
  label: string;
  value: string | null;
  error?: string;
  onChange: (rollId: string | null) => void;
  /** Once its sizes can be read. */
  panel?: PanelSize;
  several?: boolean;
  projectId?: string;
  locked?: boolean;
  /** Offered if the panel is too wide. Without it, the warning says where splitting is to be had. */
  split?: Action;
}

export const RollField = observer(function RollField(props: RollFieldProps) {
  const { label, value, error, onChange, panel, several, projectId, locked, split } = props;
  const { system } = useUnits();
  const [picking, setPicking] = useState(false);
  const roll = useLive('rollDetail', value ?? '').value;
  const about = roll
    ? `${formatSize(roll.width, system)} wide · ${formatStock(roll.free, system)} free`
    : undefined;
  return (
    <>
      <PickerField
        label={label}
        value={roll?.label ?? null}
        placeholder={value ? ' ' : 'No roll'}
        error={error}
        hint={locked ? ROLL_LOCKED : about}
        disabled={locked}
        onPress={() => setPicking(true)}
        onClear={() => onChange(null)}
      />
      {roll && panel && !fitsAcross(panel, roll.width) && (
        <Banner
          tone="warning"
          message={TOO_WIDE}
          detail={
            describeTooWide([panel], () => 'This panel', roll, system) +
            (split || locked ? '' : ' Once it is in the project, it can be split into cloths.')
          }
          action={split}
        />
      )}
      {picking && (
        <RollPicker
          {...{ panel, several, projectId }}
          selectedId={value}
          onPick={({ id }) => onChange(id)}
          onClose={() => setPicking(false)}
        />
      )}
    </>
  );
});
