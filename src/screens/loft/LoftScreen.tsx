import { computed } from 'mobx';
import { observer } from 'mobx-react-lite';
import { useMemo, type ComponentProps } from 'react';
import { View } from 'react-native';
import type { Dashboard } from '../../data/queries/dashboard';
import type { Live } from '../../stores/live';
import {
  BelowTheFold,
  Button,
  Columns,
  EmptyState,
  Rows,
  Screen,
  Section,
  Silhouette,
  SPACE,
} from '../../ui';
import { BackupReminder } from '../backup/BackupReminder';
import { ReadFailure } from '../common/Loaded';
import { useLoft, useWatched } from '../common/loft';
import { useToday } from '../common/useToday';
import { ErrorBoundary } from '../errors/ErrorBoundary';
import { useGo } from '../routes';
import { SampleOffer } from '../sample/SampleOffer';
import { LowRoll, OrdersLine, ProjectCounts, Tiles, Trouble, WeekLine } from './parts';

/** Two stand side by side on a tablet. */
const COLUMN_WIDTH = 360;
const COLUMN = { gap: SPACE.md };

function FirstSteps({ totalProjects, lowestRolls }: Dashboard) {
  const go = useGo();
  const isNew = !totalProjects && !lowestRolls.length;
  return (
    <EmptyState
      title="No panels yet"
      message={
        totalProjects ? 'Open a project to add its panels.' : 'Start with a job, and the cloth for it.'
      }
      picture={isNew && <Silhouette type="Mainsail" size={72} />}
    >
      <Button variant="add" label="Add project" onPress={() => go.navigate('NewProject')} />
      <Button variant="add" label="Add roll" onPress={() => go.navigate('NewRoll')} />
      {isNew && <SampleOffer />}
    </EmptyState>
  );
}

const Contents = observer(function Contents({ live }: { live: Live<Dashboard> }) {
  const loft = live.value;
  return (
    <>
      {live.failed && <ReadFailure live={live} />}
      {loft && <Trouble late={loft.lateJobs} short={loft.shortJobs} />}
      {loft && (
        <Columns least={COLUMN_WIDTH}>
          <View style={COLUMN}>
            <Tiles {...loft}>{loft.totalProjects > 0 && <WeekLine {...loft.week} />}</Tiles>
            {loft.totalPanels === 0 && <FirstSteps {...loft} />}
            {loft.totalProjects > 0 && <ProjectCounts projects={loft.projects} />}
          </View>
          <View style={COLUMN}>
            {loft.lowestRolls.length > 0 && (
              <Section title="Least cloth left">
                <Rows>
                  {loft.lowestRolls.map((roll) => (
                    <LowRoll key={roll.id} roll={roll} />
                  ))}
                  <OrdersLine />
                </Rows>
              </Section>
            )}
            {!loft.lowestRolls.length && loft.panels.Marked > 0 && <OrdersLine />}
            <BelowTheFold>
              <BackupReminder />
            </BelowTheFold>
          </View>
        </Columns>
      )}
    </>
  );
});

const Overview = observer(function Overview({ actions }: Pick<ComponentProps<typeof Screen>, 'actions'>) {
  const live = useWatched(useLoft().dashboard(useToday()));
  const hasPanels = useMemo(() => computed(() => !!live.value?.totalPanels), [live]).get();
  return (
    <Screen title="Loft" typing={false} wide={hasPanels} actions={actions}>
      <Contents live={live} />
    </Screen>
  );
});

/** It has a boundary of its own, so that Settings and its backups can be reached even if the dashboard is faulty. */
export function LoftScreen() {
  const go = useGo();
  const actions = [{ label: 'Settings', icon: 'settings' as const, onPress: () => go.navigate('Settings') }];
  return (
    <ErrorBoundary actions={actions}>
      <Overview actions={actions} />
    </ErrorBoundary>
  );
}
