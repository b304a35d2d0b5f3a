import { useState } from 'react';
import {
  formatLength,
  formatMillimetres,
  formatStock,
  inSystemOf,
  METRIC_UNITS,
  namesUnit,
  readEntry,
  switchUnit,
  type Length,
  type LengthEntry,
  type LengthKind,
  type MetricUnit,
  type Rounding,
  type Unit,
  type UnitSystem,
} from '../../domain/lengths';
import { joined } from '../../domain/text';
import { Text } from '../Text';
import { makeStyles, RADIUS, SIZE } from '../theme';
import { Touch } from '../Touch';
import { useUnits } from '../units';
import type { Key } from './KeyStrip';
import { IMPERIAL_KEYS, isFraction, pressKey } from './lengthKeys';
import { Affix, Input, type TextFieldProps } from './TextField';
import { memoControl } from '../memoControl';

interface LengthFieldProps extends Omit<TextFieldProps, 'value' | 'onChange' | 'multiline' | 'inputMode'> {
  kind: LengthKind;
  value: LengthEntry;
  onChange: (entry: LengthEntry) => void;
}

const nextUnit = (unit: Unit): MetricUnit => (unit === 'mm' ? 'cm' : unit === 'cm' ? 'm' : 'mm');

/** The length as the app shows it, or in exact millimetres where that would only repeat or round the text. */
function echo(
  length: Length,
  typedIn: Unit,
  kind: LengthKind,
  system: UnitSystem,
  rounding?: Rounding,
): string {
  if (kind === 'stock' && system === 'imperial') return `= ${formatStock(length, system, rounding)}`;
  const exact = system === 'metric' && typedIn !== 'mm' && kind !== 'allowance';
  return `= ${exact ? formatMillimetres(length) : formatLength(length, kind, system)}`;
}

export const LengthField = memoControl(function LengthField({
  kind,
  value: given,
  onChange,
  error,
  hint,
  fix,
  onFocus,
  onBlur,
  ...props
}: LengthFieldProps) {
  const styles = useStyles();
  const { system, decimalMark, unitFor, rememberUnit } = useUnits();
  const [typing, setTyping] = useState(false);
  const value = inSystemOf(given, unitFor(kind), decimalMark);
  const unit = value.text ? value.unit : unitFor(kind);
  const reading = readEntry(value, decimalMark);

  // A stored value stands for its text only in the unit that it was shown in.
  const type = (text: string) =>
    onChange(unit === given.unit ? { ...value, text } : { text, unit, expected: value.expected });
  const unread = reading?.ok === false ? reading : null;
  const meanings = unread?.meanings?.map((label) => ({ label, onPress: () => type(label) }));

  function chooseUnit(next: MetricUnit) {
    rememberUnit(kind, next);
    // An empty field follows the remembered unit, and its form has not changed.
    if (value.text) onChange(switchUnit(value, next));
  }

  const keys: Key[] =
    system === 'metric'
      ? METRIC_UNITS.map((label) => ({ label, tinted: label === unit, onPress: () => chooseUnit(label) }))
      : IMPERIAL_KEYS[kind].map((label) => ({
          label,
          tinted: !isFraction(label),
          onPress: () => type(pressKey(value.text, label)),
        }));

  const unitChip =
    system === 'metric' && !props.disabled ? (
      <Touch
        aria-label={`${unit}, change unit`}
        onPress={() => chooseUnit(nextUnit(unit))}
        style={styles.unit}
      >
        <Text variant="label" color="accent">
          {unit}
        </Text>
      </Touch>
    ) : (
      !namesUnit(value.text) && <Affix>{unit}</Affix>
    );

  return (
    <Input
      inputMode="decimal"
      autoCapitalize="none"
      autoCorrect={false}
      keepLine
      keys={meanings?.map((meaning) => ({ ...meaning, tinted: true })) ?? keys}
      after={unitChip}
      value={value.text}
      onChange={type}
      // Half-typed text, such as `54 1/`, is not yet a mistake.
      error={error ?? (typing ? undefined : unread?.error)}
      fix={meanings ?? fix}
      hint={
        meanings
          ? unread?.error
          : joined([
              reading?.ok && echo(reading.length, reading.unit, kind, system, value.expected?.rounding),
              hint,
            ])
      }
      onFocus={() => {
        setTyping(true);
        onFocus?.();
      }}
      onBlur={() => {
        setTyping(false);
        onBlur?.();
      }}
      {...props}
    />
  );
});

const useStyles = makeStyles((colors) => ({
  unit: {
    minWidth: SIZE.target,
    minHeight: SIZE.target,
    alignItems: 'center',
    justifyContent: 'center',
    marginRight: 2.5,
    paddingHorizontal: 6,
    borderRadius: RADIUS.control - 3,
    backgroundColor: colors.accentTint,
  },
}));
