import { isEqual } from 'es-toolkit/predicate';
import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import type { Dashboard } from '../../data/queries/dashboard';
import { formatCount, formatEdge, formatStock } from '../../domain/lengths';
import { PROJECT_STATUSES, type PanelStatus } from '../../domain/records';
import { countOf } from '../../domain/text';
import {
  Card,
  Icon,
  Inline,
  makeStyles,
  RADIUS,
  Row,
  Rows,
  Section,
  SIZE,
  SPACE,
  StatusMark,
  Tag,
  Text,
  Touch,
  useTextScale,
  useUnits,
} from '../../ui';
import { Swatch } from '../../ui/drawings/Swatch';
import { SEAM } from '../../ui/theme';
import { useLoft } from '../common/loft';
import { useGo, useOpenTab } from '../routes';

// The dashboard follows every command, even while it is covered, so each part is drawn again only if it has changed.

/** Says what is late or short, and is not there when all is well. */
export const Trouble = memo(function Trouble({ late, short }: { late: number; short: number }) {
  const styles = useStyles();
  const go = useGo();
  if (!late && !short) return null;
  const part = (words: string, screen: 'Week' | 'Orders') => (
    <Touch onPress={() => go.navigate(screen)} style={styles.matter}>
      <Text variant="label" color="danger">
        {words}
      </Text>
      <Icon icon="forward" color="danger" size={20} />
    </Touch>
  );
  return (
    <View style={styles.trouble}>
      {late > 0 && part(`${countOf(late, 'job')} late`, 'Week')}
      {short > 0 && part(`${countOf(short, 'job')} short of cloth`, 'Orders')}
    </View>
  );
});

const useIsStacked = () => useTextScale() > 1.15;

const SHORT_FIGURE = 8;

/** Feet and inches fit a tile at full size only if their units, and any fraction, are set small. */
const withSmallUnits = (figure: string) =>
  figure.split(/((?: \d+\/\d+)? [a-z]+ ?)/).map((part, index) =>
    index % 2 ? (
      <Text key={index} variant="label">
        {part}
      </Text>
    ) : (
      part
    ),
  );

interface TileProps {
  label: string;
  figure: string;
  status?: PanelStatus;
}

const Tile = memo(function Tile({ label, figure, status }: TileProps) {
  const styles = useStyles();
  const loft = useLoft();
  const openTab = useOpenTab();
  const isStacked = useIsStacked();
  function open() {
    loft.panels.show({ status });
    openTab('Panels');
  }
  return (
    <Card name={`${label}, ${figure}`} onPress={open} style={[styles.tile, !isStacked && styles.half]}>
      <Inline>
        {status && <StatusMark status={status} />}
        <Text variant="label" color="secondary">
          {label}
        </Text>
      </Inline>
      <Text variant="figure">{figure.length > SHORT_FIGURE ? withSmallUnits(figure) : figure}</Text>
    </Card>
  );
});

export function Tiles({ totalPanels, panels, averageLuff, children }: Dashboard & { children: ReactNode }) {
  const styles = useStyles();
  const { system } = useUnits();
  const pair = useIsStacked() ? styles.stacked : styles.pair;
  return (
    <Rows>
      <View style={pair}>
        <Tile label="Total panels" figure={formatCount(totalPanels)} />
        <Tile label="Marked" status="Marked" figure={formatCount(panels.Marked)} />
      </View>
      <View style={pair}>
        <Tile label="Sewn" status="Sewn" figure={formatCount(panels.Sewn)} />
        <Tile label="Average luff" figure={averageLuff === null ? '—' : formatEdge(averageLuff, system)} />
      </View>
      {children}
    </Rows>
  );
}

export const WeekLine = memo(function WeekLine({ cut, sewn }: Dashboard['week']) {
  const go = useGo();
  return (
    <Row
      chevron
      title="This week"
      badge={<Text variant="detail">{`${formatCount(cut)} cut · ${formatCount(sewn)} sewn`}</Text>}
      onPress={() => go.navigate('Week')}
    />
  );
});

export const ProjectCounts = memo(function ProjectCounts({ projects }: Pick<Dashboard, 'projects'>) {
  const styles = useStyles();
  const loft = useLoft();
  const openTab = useOpenTab();
  return (
    <Section title="Projects">
      <View style={styles.counts}>
        {PROJECT_STATUSES.map((status) => (
          <Card
            key={status}
            name={`${formatCount(projects[status])} ${status}`}
            style={styles.count}
            onPress={() => {
              loft.projects.show({ status });
              openTab('Projects');
            }}
          >
            <Text variant="heading">{formatCount(projects[status])}</Text>
            <Text variant="detail">{status}</Text>
          </Card>
        ))}
      </View>
    </Section>
  );
}, isEqual);

export const LowRoll = memo(function LowRoll({ roll }: { roll: Dashboard['lowestRolls'][number] }) {
  const { system } = useUnits();
  const go = useGo();
  return (
    <Row
      title={roll.label}
      leading={<Swatch color={roll.color} />}
      badge={
        <Inline>
          {roll.short > 0 && <Tag tone="danger" label="Short" />}
          {roll.low && <Tag tone="warning" label="Low" />}
          {roll.littleFree && <Tag tone="warning" label="Little free" />}
          <Text variant="strong">{formatStock(roll.remainingLength, system)}</Text>
        </Inline>
      }
      onPress={() => go.navigate('Roll', { id: roll.id })}
    />
  );
}, isEqual);

export const OrdersLine = memo(function OrdersLine() {
  const go = useGo();
  return <Row chevron title="Cloth to order" onPress={() => go.navigate('Orders')} />;
});

const useStyles = makeStyles((colors) => ({
  trouble: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    borderRadius: RADIUS.control,
    backgroundColor: colors.dangerTint,
  },
  matter: {
    flexGrow: 1,
    maxWidth: '100%',
    minHeight: SIZE.target,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 2,
    paddingLeft: SPACE.md,
    paddingRight: SPACE.xs,
    borderRadius: RADIUS.control,
  },
  pair: { flexDirection: 'row', gap: SEAM },
  stacked: { gap: SEAM },
  half: { flexBasis: 0 },
  tile: { flexGrow: 1, gap: 2, padding: SPACE.md, justifyContent: 'space-between' },
  counts: { flexDirection: 'row', flexWrap: 'wrap', gap: SEAM },
  count: {
    flexGrow: 1,
    minHeight: SIZE.target,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: SPACE.sm,
    paddingVertical: SPACE.md,
  },
}));
