import ArrowRight from 'lucide-react-native/icons/arrow-right';
import { observer } from 'mobx-react-lite';
import { useMemo, useState } from 'react';
import { View } from 'react-native';
import type { Report } from '../../data/queries/report';
import { addDays, daysBetween, formatDue } from '../../domain/days';
import { formatArea, formatCount, formatNeed } from '../../domain/lengths';
import { formatPeriod, holdsDay, periodOf, SPANS, type Span } from '../../domain/periods';
import type { Day } from '../../domain/records';
import { countOf, joined } from '../../domain/text';
import { liveReport } from '../../stores/week';
import {
  Card,
  DateField,
  EmptyState,
  Figures,
  IconButton,
  makeStyles,
  Row,
  Screen,
  Section,
  Segmented,
  Silhouette,
  SPACE,
  Text,
  useUnits,
} from '../../ui';
import { ReadFailure } from '../common/Loaded';
import { useLoft, useWatched } from '../common/loft';
import { useToday } from '../common/useToday';
import { useGo } from '../routes';
import { Few } from './Few';
import { shortDay, WorkChart } from './WorkChart';

function Jobs({ finished, open, today }: Pick<Report, 'finished' | 'open'> & { today: Day }) {
  const go = useGo();
  const waiting = open.map((job) => ({
    ...job,
    isLate: job.dueDate < today,
    words: formatDue(job.dueDate, today),
  }));
  const done = finished.map((job) => {
    const daysLate = job.dueDate ? daysBetween(job.dueDate, job.finishedOn) : 0;
    const isLate = daysLate > 0;
    const words = `Finished ${shortDay(job.finishedOn)}${isLate ? `, ${countOf(daysLate, 'day')} late` : ''}`;
    return { ...job, isLate, words };
  });
  const overdue = waiting.filter(({ isLate }) => isLate);
  const lateCount = overdue.length + done.filter(({ isLate }) => isLate).length;
  return (
    <Few
      title="Jobs"
      most={3}
      detail={joined([`${formatCount(done.length)} finished`, `${formatCount(lateCount)} late`])}
      items={[...overdue, ...done, ...waiting.filter(({ isLate }) => !isLate)]}
    >
      {({ id, name, type, isLate, words }) => (
        <Row
          chevron
          title={name}
          leading={<Silhouette type={type} />}
          onPress={() => go.navigate('Project', { id })}
        >
          <Text variant={isLate ? 'label' : 'detail'} color={isLate ? 'danger' : undefined}>
            {words}
          </Text>
        </Row>
      )}
    </Few>
  );
}

function Cloth({ used, waste, wasteShare, recut, recutCount }: Report['cloth']) {
  const { system } = useUnits();
  const styles = useStyles();
  const area = formatArea(waste, system);
  return (
    <Section title="Cloth">
      <Card style={styles.cloth}>
        <Figures
          facts={[
            { label: 'Used', value: formatNeed(used, system) },
            wasteShare === null
              ? { label: 'Wasted', value: area }
              : { label: 'Wasted', value: `${Math.round(100 * wasteShare)}%`, detail: area },
            recutCount
              ? {
                  label: 'Recut',
                  value: formatNeed(recut, system),
                  detail: countOf(recutCount, 'panel'),
                }
              : { label: 'Recut', value: 'None' },
          ]}
        />
      </Card>
    </Section>
  );
}

function Contents({ days, cloth, finished, open, today }: Report & { today: Day }) {
  const worked = days.some(({ cut, sewn }) => cut + sewn);
  const tookCloth = cloth.used > 0 || cloth.recutCount > 0;
  if (!worked && !tookCloth && !finished.length && !open.length)
    return (
      <EmptyState icon="panels" title="Nothing cut or sewn" message="No job was finished or late, either." />
    );
  return (
    <>
      <Jobs {...{ finished, open, today }} />
      <Section title="Panels">
        {worked ? <WorkChart {...{ days, today }} /> : <Text color="secondary">None cut or sewn.</Text>}
      </Section>
      {tookCloth && <Cloth {...cloth} />}
    </>
  );
}

export const WeekScreen = observer(function WeekScreen() {
  const styles = useStyles();
  const [loft, today] = [useLoft(), useToday()];
  const [span, setSpan] = useState<Span>('Week');
  const [chosen, setChosen] = useState<Day | null>(null);
  const period = useMemo(() => periodOf(span, chosen ?? today), [span, chosen, today]);
  const live = useWatched(useMemo(() => liveReport(loft, period, today), [loft, period, today]));
  // The last period stays on show, under its own title, until the next has been read.
  const [shown, setShown] = useState<Report>();
  if (live.value && live.value !== shown) setShown(live.value);

  const titled = (!live.failed && shown?.period) || period;
  const isCurrent = holdsDay(titled, today);
  const stepTo = (day: Day) => setChosen(holdsDay(periodOf(span, day), today) ? null : day);
  const unit = span.toLowerCase();
  const footer = (
    <View style={styles.stepper}>
      <IconButton
        outlined
        icon="back"
        label={`Previous ${unit}`}
        onPress={() => stepTo(addDays(period.first, -1))}
      />
      <View style={styles.spans}>
        <Segmented hideLabel label="Period" options={SPANS} value={span} onChange={setSpan} />
      </View>
      <IconButton
        outlined
        icon={ArrowRight}
        label={`Next ${unit}`}
        onPress={() => stepTo(addDays(period.last, 1))}
      />
    </View>
  );
  return (
    <Screen
      title={isCurrent ? `This ${titled.span.toLowerCase()}` : formatPeriod(titled)}
      subtitle={isCurrent ? formatPeriod(titled) : undefined}
      back
      footer={footer}
    >
      {live.failed ? <ReadFailure live={live} /> : shown && <Contents {...shown} today={today} />}
      {shown && <DateField label="Go to a date" value={chosen} onChange={setChosen} />}
    </Screen>
  );
});

const useStyles = makeStyles(() => ({
  cloth: { padding: SPACE.md },
  stepper: { flexDirection: 'row', alignItems: 'center', gap: SPACE.sm },
  spans: { flex: 1 },
}));
