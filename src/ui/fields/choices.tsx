import { useContext, type ReactNode } from 'react';
import { View } from 'react-native';
import { BesideContext } from '../layout/beside';
import { Sideways } from '../layout/Sideways';
import { Text } from '../Text';
import { makeStyles, RADIUS, SIZE, SPACE } from '../theme';
import { Touch } from '../Touch';
import { Field, type FieldProps } from './Field';
import { memoControl } from '../memoControl';

export interface Option<Value> {
  value: Value;
  label: string;
  leading?: ReactNode;
}

interface ChoiceProps<Value> extends FieldProps {
  /** A plain string is its own label. */
  options: readonly (Option<Value> | (Value & string))[];
  value: Value | null;
  onChange: (value: Value) => void;
  /** The label is then for screen readers only. */
  hideLabel?: boolean;
}

function Options<Value>({
  options,
  value,
  onChange,
  look,
}: ChoiceProps<Value> & { look: 'chip' | 'segment' }) {
  const styles = useStyles();
  return options.map((given) => {
    const option: Option<Value> = typeof given === 'string' ? { value: given, label: given } : given;
    const chosen = option.value === value;
    return (
      <Touch
        key={option.label}
        role="radio"
        aria-checked={chosen}
        filled={chosen}
        onPress={() => onChange(option.value)}
        style={[styles.option, styles[look], chosen && styles.chosen]}
      >
        {option.leading}
        <Text variant="label" color={chosen ? 'onFill' : 'text'} center>
          {option.label}
        </Text>
      </Touch>
    );
  });
}

/** Wraps, or with `scroll` keeps to one line that runs to the screen's edges. */
export const ChoiceChips = memoControl(function ChoiceChips<Value>({
  scroll: oneLine,
  ...props
}: ChoiceProps<Value> & { scroll?: boolean }) {
  const styles = useStyles();
  // A mouse cannot drag a line sideways, and beside a detail there is room to wrap.
  const scroll = useContext(BesideContext) === null && oneLine;
  const chips = (
    <View role="radiogroup" aria-label={props.label} style={[styles.chips, scroll && styles.line]}>
      <Options {...props} look="chip" />
    </View>
  );
  return <Field {...props}>{scroll ? <Sideways style={styles.bleed}>{chips}</Sideways> : chips}</Field>;
});

export const Segmented = memoControl(function Segmented<Value>(props: ChoiceProps<Value>) {
  const styles = useStyles();
  return (
    <Field {...props}>
      <View role="radiogroup" aria-label={props.label} style={styles.segments}>
        <Options {...props} look="segment" />
      </View>
    </Field>
  );
});

interface ToggleProps extends Pick<FieldProps, 'label' | 'hint'> {
  value: boolean;
  onChange: (value: boolean) => void;
}

/** The whole line is the switch, which is easier to hit than a platform switch at its end. */
export const Toggle = memoControl(function Toggle({ label, hint, value, onChange }: ToggleProps) {
  const styles = useStyles();
  return (
    <Touch role="switch" aria-checked={value} onPress={() => onChange(!value)} style={styles.toggle}>
      <View style={styles.words}>
        <Text variant="strong">{label}</Text>
        {hint ? <Text variant="detail">{hint}</Text> : null}
      </View>
      <View style={[styles.track, value && styles.trackOn]}>
        <View style={[styles.thumb, value && styles.thumbOn]} />
      </View>
    </Touch>
  );
});

const useStyles = makeStyles((colors) => ({
  option: {
    minHeight: SIZE.target,
    minWidth: SIZE.target,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    borderRadius: RADIUS.control,
  },
  chip: { paddingHorizontal: 14, borderWidth: 1.5, borderColor: colors.edge, backgroundColor: colors.card },
  segment: { flexGrow: 1, paddingHorizontal: 6, borderRadius: RADIUS.control - 3 },
  chosen: { borderColor: colors.accent, backgroundColor: colors.accent },
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.sm },
  line: { flexWrap: 'nowrap', paddingHorizontal: SPACE.lg },
  bleed: { flexGrow: 0, marginHorizontal: -SPACE.lg },
  segments: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    padding: 2,
    borderWidth: 1.5,
    borderColor: colors.edge,
    borderRadius: RADIUS.control,
    backgroundColor: colors.card,
  },
  toggle: {
    minHeight: SIZE.control,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.md,
    paddingVertical: SPACE.xs,
    borderRadius: RADIUS.control,
  },
  words: { flex: 1 },
  track: { width: 54, padding: 3, borderWidth: 2, borderColor: colors.edge, borderRadius: 16 },
  trackOn: { alignItems: 'flex-end', borderColor: colors.accent, backgroundColor: colors.accent },
  thumb: { width: 22, height: 22, borderRadius: 11, backgroundColor: colors.edge },
  thumbOn: { backgroundColor: colors.onFill },
}));
