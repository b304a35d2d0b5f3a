import type { ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { useTextScale } from '../../platform/surface';
import { Button, type Action, type ButtonVariant } from '../Button';
import type { IconSource } from '../Icon';
import { Text } from '../Text';
import { makeStyles, RADIUS, SEAM, SPACE, type ColorName } from '../theme';
import { Touch } from '../Touch';

interface BlockProps {
  children: ReactNode;
  style?: StyleProp<ViewStyle>;
}

interface CardProps extends BlockProps {
  /** Makes the whole card one button, which then holds no other control. */
  onPress?: () => void;
  name?: string;
}

export function Card({ children, style, onPress, name }: CardProps) {
  const styles = useStyles();
  if (!onPress) return <View style={[styles.card, style]}>{children}</View>;
  return (
    <Touch aria-label={name} onPress={() => onPress()} style={[styles.card, style]}>
      {children}
    </Touch>
  );
}

/** A few rows outside a `List`, laid as a list lays them. */
export const Rows = ({ children }: BlockProps) => <View style={useStyles().rows}>{children}</View>;

interface SectionProps {
  title: string;
  /** A few words after the title. */
  detail?: string;
  action?: Action & { variant?: ButtonVariant; icon?: IconSource };
  children?: ReactNode;
}

export function Section({ title, detail, action, children }: SectionProps) {
  const styles = useStyles();
  return (
    <View style={styles.section}>
      <View style={styles.spread}>
        <Text variant="heading" level={2}>
          {title}
        </Text>
        {detail ? (
          <Text variant="detail" style={styles.after}>
            {detail}
          </Text>
        ) : null}
        {action && <Button variant="quiet" compact {...action} />}
      </View>
      {children}
    </View>
  );
}

interface FactProps {
  label: string;
  value: string;
  /** A second reading of the value, such as its exact millimetres. */
  detail?: string;
  color?: ColorName;
}

export function Fact({ label, value, detail, color }: FactProps) {
  const styles = useStyles();
  return (
    <View accessible style={[styles.spread, styles.fact]}>
      <Text color="secondary">{label}</Text>
      <Text variant="strong" color={color}>
        {value}
        {detail ? <Text variant="detail">{` · ${detail}`}</Text> : null}
      </Text>
    </View>
  );
}

/** Several short facts across one line, each label above its value. */
export function Figures({ facts }: { facts: (FactProps | false | null)[] }) {
  const styles = useStyles();
  const shown = facts.filter((fact) => !!fact);
  if (!shown.length) return null;
  return (
    <View style={styles.figures}>
      {shown.map(({ label, value, detail, color }) => (
        <View key={label} accessible style={styles.figure}>
          <Text variant="detail">{label}</Text>
          <Text variant="strong" color={color}>
            {value}
          </Text>
          {detail ? <Text variant="detail">{detail}</Text> : null}
        </View>
      ))}
    </View>
  );
}

/** Things in a line, which wraps. `spread` pushes them to its two ends. */
export function Inline({ children, style, spread }: BlockProps & { spread?: boolean }) {
  const styles = useStyles();
  return <View style={[spread ? styles.spread : styles.inline, style]}>{children}</View>;
}

interface ColumnsProps {
  children: ReactNode[];
  /** The narrowest that a column gets at the usual text size, before they stack. */
  least?: number;
}

export function Columns({ children, least = 136 }: ColumnsProps) {
  const styles = useStyles();
  const column = { flexGrow: 1, flexShrink: 1, flexBasis: least * useTextScale() };
  return (
    <View style={styles.columns}>
      {children.map(
        (child, index) =>
          child && (
            <View key={index} style={column}>
              {child}
            </View>
          ),
      )}
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  card: { backgroundColor: colors.card, borderRadius: RADIUS.card, padding: SPACE.lg, gap: SPACE.md },
  rows: { gap: SEAM },
  section: { gap: SPACE.sm, paddingTop: SPACE.sm },
  inline: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: SPACE.sm },
  spread: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACE.md,
  },
  figures: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACE.lg, rowGap: SPACE.sm },
  figure: { flexGrow: 1, flexShrink: 1 },
  after: { flexGrow: 1 },
  fact: { alignItems: 'baseline' },
  columns: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.md },
}));
