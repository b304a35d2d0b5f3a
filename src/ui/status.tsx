import { memo } from 'react';
import { View } from 'react-native';
import { PROJECT_STATUSES, type PanelStatus, type ProjectStatus } from '../domain/records';
import { useTextScale } from '../platform/surface';
import { Text } from './Text';
import { makeStyles, RADIUS, SPACE, TONES, useEdges, useFills, type ColorName, type Tone } from './theme';
import { Touch } from './Touch';
import { memoControl } from './memoControl';

type Status = PanelStatus | ProjectStatus;

const STATUS_TONES = {
  Marked: 'neutral',
  Lofted: 'neutral',
  Cut: 'info',
  Measured: 'info',
  Sewn: 'success',
} as const;

/** An empty ring, a half-filled ring, then a tick. Plain views, since every row of a list has one. */
export function StatusMark({ status, color }: { status: Status; color?: ColorName }) {
  const styles = useStyles();
  const tone = STATUS_TONES[status];
  const [fills, edges] = [useFills(), useEdges()];
  const ink = color ?? TONES[tone].ink;
  if (tone === 'success') return <View style={[styles.tick, edges[ink]]} />;
  return (
    <View style={[styles.ring, edges[ink]]}>
      {tone === 'info' && <View style={[styles.half, fills[ink]]} />}
    </View>
  );
}

export const StatusChip = memo(function StatusChip({ status, count }: { status: Status; count?: string }) {
  const styles = useStyles();
  const { ink, tint } = TONES[STATUS_TONES[status]];
  return (
    <View style={[styles.chip, useFills()[tint]]}>
      <StatusMark status={status} />
      <Text variant="caption" color={ink}>
        {count ? `${count} ${status}` : status}
      </Text>
    </View>
  );
});

export function Tag({ label, tone = 'neutral' }: { label: string; tone?: Tone }) {
  const styles = useStyles();
  const { ink, tint } = TONES[tone];
  return (
    <Text variant="caption" color={ink} style={[styles.tag, useFills()[tint], useEdges()[ink]]}>
      {label}
    </Text>
  );
}

interface StepperProps {
  value: ProjectStatus;
  onChange: (status: ProjectStatus) => void;
}

export const Stepper = memoControl(function Stepper({ value, onChange }: StepperProps) {
  const styles = useStyles();
  const [fills, edges] = [useFills(), useEdges()];
  const stacked = useTextScale() > 1.15;
  const reached = PROJECT_STATUSES.indexOf(value);
  return (
    <View role="radiogroup" aria-label="Status" style={[styles.steps, stacked && styles.stacked]}>
      {PROJECT_STATUSES.map((status, index) => {
        const current = index === reached;
        const fill = TONES[STATUS_TONES[status]].ink;
        const ink = current ? 'onFill' : index < reached ? 'text' : 'secondary';
        return (
          <Touch
            key={status}
            role="radio"
            aria-checked={current}
            filled={current}
            onPress={() => current || onChange(status)}
            style={[styles.step, index > reached && styles.ahead, current && [fills[fill], edges[fill]]]}
          >
            <StatusMark status={status} color={ink} />
            <Text variant="label" color={ink}>
              {status}
            </Text>
          </Touch>
        );
      })}
    </View>
  );
});

const useStyles = makeStyles((colors) => ({
  ring: { width: 14, height: 14, borderRadius: 7, borderWidth: 2, overflow: 'hidden' },
  half: { width: 5, height: 10 },
  tick: {
    width: 8,
    height: 14,
    marginHorizontal: 3,
    borderRightWidth: 2.5,
    borderBottomWidth: 2.5,
    transform: [{ translateY: -2 }, { rotate: '45deg' }],
  },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'flex-start',
    gap: 6,
    paddingVertical: SPACE.xs,
    paddingLeft: SPACE.sm,
    paddingRight: 10,
    borderRadius: 99,
  },
  tag: {
    alignSelf: 'flex-start',
    paddingVertical: 3,
    paddingHorizontal: SPACE.sm,
    borderWidth: 1,
    borderRadius: RADIUS.tag,
  },
  steps: { flexDirection: 'row', gap: 6 },
  stacked: { flexDirection: 'column' },
  step: {
    flexGrow: 1,
    minHeight: 64,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.xs,
    padding: 6,
    borderWidth: 1.5,
    borderColor: colors.edge,
    borderRadius: RADIUS.control,
    backgroundColor: colors.card,
  },
  ahead: { borderStyle: 'dashed', backgroundColor: 'transparent' },
}));
