import { sumBy } from 'es-toolkit/math';
import { View } from 'react-native';
import type { Report } from '../../data/queries/report';
import { formatDay, weekdayOf } from '../../domain/days';
import { formatCount } from '../../domain/lengths';
import type { Day } from '../../domain/records';
import { Button, Card, Inline, makeStyles, More, SPACE, StatusMark, Text } from '../../ui';
import { useLoft } from '../common/loft';
import { useOpenTab } from '../routes';

const MOVES = [
  { move: 'cut', status: 'Cut' },
  { move: 'sewn', status: 'Sewn' },
] as const;

const TALLEST = 44;
const DAYS_IN_WEEK = 7;

/** `Tue 5 Jan`. */
export const shortDay = (day: Day) => `${weekdayOf(day)} ${formatDay(day).replace(/ \d+$/, '')}`;

/** The chart in words. Each figure opens its panels. */
function DayByDay({ days, today }: { days: Report['days']; today: Day }) {
  const styles = useStyles();
  const loft = useLoft();
  const openTab = useOpenTab();
  return days.map(({ day, ...counts }) => {
    const name = day === today ? 'Today' : shortDay(day);
    return (
      <Inline key={day}>
        <Text variant="label" style={styles.dayName}>
          {name}
        </Text>
        <Inline>
          {MOVES.map(({ move }) => (
            <View key={move} style={styles.count}>
              {counts[move] > 0 && (
                <Button
                  variant="quiet"
                  compact
                  label={`${formatCount(counts[move])} ${move}`}
                  name={`${formatCount(counts[move])} ${move}, ${name}`}
                  onPress={() => {
                    loft.panels.show({ worked: { move, day } });
                    openTab('Panels');
                  }}
                />
              )}
            </View>
          ))}
        </Inline>
      </Inline>
    );
  });
}

/** A row of bars for the panels cut and another for those sewn, to one scale. */
export function WorkChart({ days, today }: { days: Report['days']; today: Day }) {
  const styles = useStyles();
  const most = Math.max(1, ...days.flatMap(({ cut, sewn }) => [cut, sewn]));
  const isWeek = days.length === DAYS_IN_WEEK;
  const worked = days.filter(({ cut, sewn }) => cut + sewn);
  return (
    <Card style={styles.card}>
      {MOVES.map(({ move, status }) => (
        <View key={move}>
          <Inline>
            <StatusMark status={status} />
            <Text variant="strong">{`${formatCount(sumBy(days, (day) => day[move]))} ${move}`}</Text>
          </Inline>
          <View aria-hidden style={styles.bars}>
            {days.map(({ day, [move]: count }) => (
              <View key={day} style={styles.column}>
                {isWeek && count > 0 && <Text variant="tab">{count}</Text>}
                {count > 0 && (
                  <View
                    style={[styles.bar, styles[move], { height: Math.max(3, (TALLEST * count) / most) }]}
                  />
                )}
              </View>
            ))}
          </View>
        </View>
      ))}
      <View aria-hidden style={styles.axis}>
        {days.map(({ day }, index) =>
          isWeek ? (
            <Text
              key={day}
              variant="tab"
              center
              color={day === today ? 'accent' : 'secondary'}
              style={styles.tick}
            >
              {weekdayOf(day)}
            </Text>
          ) : (
            index % DAYS_IN_WEEK === 0 && (
              <Text
                key={day}
                variant="tab"
                color="secondary"
                style={{ flex: Math.min(DAYS_IN_WEEK, days.length - index) }}
                numberOfLines={1}
              >
                {index + 2 < days.length ? index + 1 : ''}
              </Text>
            )
          ),
        )}
      </View>
      <More label="Day by day">
        <View>
          <DayByDay days={worked} today={today} />
        </View>
      </More>
    </Card>
  );
}

const useStyles = makeStyles((colors) => ({
  card: { gap: SPACE.sm, padding: SPACE.md, paddingBottom: 0 },
  bars: { height: TALLEST + 22, flexDirection: 'row', borderBottomWidth: 1, borderColor: colors.edge },
  column: { flex: 1, alignItems: 'center', justifyContent: 'flex-end' },
  bar: { width: '70%', maxWidth: 40, borderTopLeftRadius: 3, borderTopRightRadius: 3 },
  cut: { backgroundColor: colors.accent },
  sewn: { backgroundColor: colors.success },
  axis: { flexDirection: 'row', marginTop: -SPACE.xs },
  tick: { flex: 1 },
  count: { minWidth: 84 },
  dayName: { flexGrow: 1 },
}));
