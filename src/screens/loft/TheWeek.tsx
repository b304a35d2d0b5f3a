import { sumBy } from 'es-toolkit/math';
import { isEqual } from 'es-toolkit/predicate';
import { memo, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import type { Dashboard } from '../../data/queries/dashboard';
import { formatDue, weekdayOf } from '../../domain/days';
import { formatCount, formatNeed } from '../../domain/lengths';
import {
  Button,
  Card,
  makeStyles,
  RADIUS,
  Row,
  Section,
  Silhouette,
  SIZE,
  SPACE,
  Text,
  Touch,
  useTextScale,
  useUnits,
} from '../../ui';
import { useLoft } from '../common/loft';
import { useGo, useOpenTab } from '../routes';

const FIRST_FEW = 3;
const DAY_WIDTH = 56;
const MOVES = ['cut', 'sewn'] as const;

interface DayProps {
  worked: Dashboard['week'][number];
  name: string;
  /** The count that fills a bar. */
  most: number;
}

const WorkedDay = memo(function WorkedDay({ worked, name, most }: DayProps) {
  const styles = useStyles();
  const loft = useLoft();
  const openTab = useOpenTab();
  const textScale = useTextScale();
  return (
    <View style={styles.day}>
      <Text variant="label" style={{ width: DAY_WIDTH * textScale }}>
        {name}
      </Text>
      {MOVES.map((move) => {
        const count = worked[move];
        const words = `${formatCount(count)} ${move}`;
        return (
          <Touch
            key={move}
            aria-label={`${words}, ${name}`}
            style={styles.work}
            onPress={() => {
              loft.panels.show({ worked: { move, day: worked.day } });
              openTab('Panels');
            }}
          >
            <Text variant={count ? 'label' : 'detail'}>{words}</Text>
            <View style={[styles.bar, styles[move], { width: `${(100 * count) / most}%` }]} />
          </Touch>
        );
      })}
    </View>
  );
}, isEqual);

function Days({ week, today }: Dashboard) {
  const styles = useStyles();
  const days = week.filter(({ day }) => day <= today);
  const most = Math.max(1, ...days.flatMap(({ cut, sewn }) => [cut, sewn]));
  return (
    <Card style={styles.days}>
      {days.map((worked) => (
        <WorkedDay
          key={worked.day}
          worked={worked}
          name={worked.day === today ? 'Today' : weekdayOf(worked.day)}
          most={most}
        />
      ))}
    </Card>
  );
}

function Few<Item>({
  title,
  items,
  children,
}: {
  title: string;
  items: Item[];
  children: (item: Item) => ReactElement;
}) {
  const [all, setAll] = useState(false);
  if (!items.length) return null;
  const hidden = all ? 0 : Math.max(0, items.length - FIRST_FEW);
  return (
    <Section title={title}>
      {items.slice(0, items.length - hidden).map(children)}
      {hidden > 0 && (
        <Button variant="quiet" compact label={`Show ${hidden} more`} onPress={() => setAll(true)} />
      )}
    </Section>
  );
}

const JobsToWatch = memo(function JobsToWatch({
  today,
  due,
  short,
}: Pick<Dashboard, 'today' | 'due' | 'short'>) {
  const { system } = useUnits();
  const go = useGo();
  return (
    <>
      <Few title="Short of cloth" items={short}>
        {({ id, name, shortfalls }) => (
          <Row key={id} title={name} chevron onPress={() => go.navigate('Project', { id })}>
            {shortfalls.map(({ rollLabel, short, isOffcut }, index) => (
              <Text key={index} variant="label" color="danger">
                {isOffcut
                  ? `${rollLabel} is ${formatNeed(short, system)} too short. Use another roll`
                  : `Order ${formatNeed(short, system)} like ${rollLabel}`}
              </Text>
            ))}
          </Row>
        )}
      </Few>
      <Few title="Overdue or due soon" items={due}>
        {({ id, name, type, dueDate }) => (
          <Row
            key={id}
            title={name}
            leading={<Silhouette type={type} />}
            chevron
            onPress={() => go.navigate('Project', { id })}
          >
            <Text variant="label" color={dueDate < today ? 'danger' : 'secondary'}>
              {formatDue(dueDate, today)}
            </Text>
          </Row>
        )}
      </Few>
    </>
  );
}, isEqual);

export function TheWeek(loft: Dashboard) {
  const { week, today, due, short } = loft;
  return (
    <>
      <JobsToWatch {...{ today, due, short }} />
      {loft.totalPanels > 0 && (
        <Section title="This week">
          {sumBy(week, ({ cut, sewn }) => cut + sewn) ? (
            <Days {...loft} />
          ) : (
            <Text color="secondary">Nothing cut or sewn yet.</Text>
          )}
        </Section>
      )}
    </>
  );
}

const useStyles = makeStyles((colors) => ({
  days: { gap: 0, paddingVertical: SPACE.sm },
  day: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: SPACE.sm },
  work: {
    flexGrow: 1,
    flexBasis: 80,
    minWidth: 'auto',
    minHeight: SIZE.target,
    justifyContent: 'center',
    gap: 2,
    paddingHorizontal: SPACE.xs,
    borderRadius: RADIUS.tag,
  },
  bar: { height: 6, borderRadius: 3 },
  cut: { backgroundColor: colors.accent },
  sewn: { backgroundColor: colors.success },
}));
