import { formatDay } from '../../domain/days';
import type { Day } from '../../domain/records';
import { DayInput } from '../../platform/DayInput';
import { Button, IconButton } from '../Button';
import { Icon, type IconSource } from '../Icon';
import { Sheet } from '../overlays/Sheet';
import { Text, typeStyle } from '../Text';
import { makeStyles, RADIUS, SIZE, SPACE, useTheme } from '../theme';
import { Touch } from '../Touch';
import { Box, Field, type FieldProps } from './Field';
import { memoControl } from '../memoControl';

interface OpenerProps {
  label: string;
  /** The words for what is chosen. */
  value: string | null;
  placeholder?: string;
  onPress: () => void;
  disabled?: boolean;
  icon?: IconSource;
}

function Opener({ label, value, placeholder = 'Choose', onPress, disabled, icon = 'down' }: OpenerProps) {
  const styles = useStyles();
  return (
    <Touch
      aria-label={`${label}, ${value ?? placeholder}`}
      aria-disabled={disabled}
      onPress={disabled ? undefined : () => onPress()}
      style={styles.opener}
    >
      <Text
        color={value === null ? 'secondary' : 'text'}
        style={[styles.value, value === null && styles.placeholder]}
      >
        {value ?? placeholder}
      </Text>
      {!disabled && <Icon icon={icon} color="secondary" size={22} />}
    </Touch>
  );
}

const Clear = ({ label, onPress }: { label: string; onPress: () => void }) => (
  <IconButton icon="close" color="secondary" label={`Clear ${label.toLowerCase()}`} onPress={onPress} />
);

interface PickerFieldProps extends FieldProps, OpenerProps {
  hideLabel?: boolean;
  /** Offered while something is chosen. */
  onClear?: () => void;
}

export const PickerField = memoControl(function PickerField({ onClear, ...props }: PickerFieldProps) {
  return (
    <Field {...props}>
      <Box invalid={!!props.error} locked={props.disabled}>
        <Opener {...props} />
        {onClear && props.value !== null && !props.disabled && (
          <Clear label={props.label} onPress={onClear} />
        )}
      </Box>
    </Field>
  );
});

interface DateFieldProps extends FieldProps {
  value: Day | null;
  onChange: (day: Day | null) => void;
}

export const DateField = memoControl(function DateField({ value, onChange, ...field }: DateFieldProps) {
  const { scheme, colors } = useTheme();
  const { label } = field;
  return (
    <Field {...field}>
      <Box invalid={!!field.error}>
        <DayInput
          {...{ label, value, onChange, scheme }}
          textStyle={{ ...typeStyle('body', true), color: colors.text }}
          renderOpener={(open) => (
            <Opener
              label={label}
              value={value && formatDay(value)}
              placeholder="No date"
              icon="calendar"
              onPress={open}
            />
          )}
          renderSheet={(calendar, accept, close) => (
            <Sheet title={label} onClose={close} footer={<Button label="Use this date" onPress={accept} />}>
              {calendar}
            </Sheet>
          )}
        />
        {value ? <Clear label={label} onPress={() => onChange(null)} /> : null}
      </Box>
    </Field>
  );
});

const useStyles = makeStyles(() => ({
  opener: {
    flex: 1,
    minHeight: SIZE.target + SPACE.xs,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.sm,
    paddingHorizontal: SPACE.md,
    paddingVertical: SPACE.sm,
    borderRadius: RADIUS.control - 2,
  },
  value: { flex: 1 },
  placeholder: { fontStyle: 'italic' },
}));
