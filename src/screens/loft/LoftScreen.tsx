import { isEqual } from 'es-toolkit/predicate';
import { computed } from 'mobx';
import { observer } from 'mobx-react-lite';
import { View } from 'react-native';
import { memo, useMemo, type ComponentProps } from 'react';
import type { Dashboard } from '../../data/queries/dashboard';
import { formatCount, formatEdge } from '../../domain/lengths';
import { PROJECT_STATUSES, type PanelStatus } from '../../domain/records';
import type { Live } from '../../stores/live';
import {
  BelowTheFold,
  Button,
  Card,
  Columns,
  EmptyState,
  Inline,
  Screen,
  Section,
  Silhouette,
  SPACE,
  StatusMark,
  Text,
  useUnits,
} from '../../ui';
import { BackupReminder } from '../backup/BackupReminder';
import { useGo, useOpenTab } from '../routes';
import { SampleOffer } from '../sample/SampleOffer';
import { ReadFailure } from '../common/Loaded';
import { useLoft, useWatched } from '../common/loft';
import { RollItem } from '../common/RollItem';
import { useToday } from '../common/useToday';
import { TheWeek } from './TheWeek';
import { ErrorBoundary } from '../errors/ErrorBoundary';

/** Two stand side by side on a tablet. */
const COLUMN_WIDTH = 360;
const COLUMN = { gap: SPACE.md };
const TILE = { flexGrow: 1, gap: 2, padding: SPACE.md, justifyContent: 'space-between' } as const;

// The dashboard follows every command, even while it is covered, so each part is drawn again only if it has changed.

const Tile = memo(function Tile({
  label,
  figure,
  status,
}: {
  label: string;
  figure: string;
  status?: PanelStatus;
}) {
  const loft = useLoft();
  const openTab = useOpenTab();
  function open() {
    loft.panels.show({ status });
    openTab('Panels');
  }
  return (
    <Card name={`${label}, ${figure}`} onPress={open} style={TILE}>
      <Inline>
        {status && <StatusMark status={status} />}
        <Text variant="label" color="secondary">
          {label}
        </Text>
      </Inline>
      <Text variant={figure.length > 8 ? 'heading' : 'figure'}>{figure}</Text>
    </Card>
  );
});

function Tiles({ totalPanels, panels, averageLuff }: Dashboard) {
  const { system } = useUnits();
  return (
    <>
      <Columns least={120}>
        <Tile label="Total panels" figure={formatCount(totalPanels)} />
        <Tile label="Marked" status="Marked" figure={formatCount(panels.Marked)} />
      </Columns>
      <Columns least={120}>
        <Tile label="Sewn" status="Sewn" figure={formatCount(panels.Sewn)} />
        <Tile label="Average luff" figure={averageLuff === null ? '—' : formatEdge(averageLuff, system)} />
      </Columns>
    </>
  );
}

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

const ProjectCounts = memo(function ProjectCounts({ projects }: Pick<Dashboard, 'projects'>) {
  const loft = useLoft();
  const openTab = useOpenTab();
  return (
    <Section title="Projects">
      <Columns least={84}>
        {PROJECT_STATUSES.map((status) => (
          <Card
            key={status}
            name={`${formatCount(projects[status])} ${status}`}
            style={{ gap: 0, paddingVertical: SPACE.sm, paddingHorizontal: 0, alignItems: 'center' }}
            onPress={() => {
              loft.projects.show({ status });
              openTab('Projects');
            }}
          >
            <Text variant="heading">{formatCount(projects[status])}</Text>
            <Text variant="detail">{status}</Text>
          </Card>
        ))}
      </Columns>
    </Section>
  );
}, isEqual);

const LowRoll = memo(function LowRoll({ roll }: { roll: Dashboard['lowestRolls'][number] }) {
  const go = useGo();
  return <RollItem roll={roll} onPress={({ id }) => go.navigate('Roll', { id })} />;
}, isEqual);

const Contents = observer(function Contents({ live }: { live: Live<Dashboard> }) {
  const loft = live.value;
  return (
    <>
      {live.failed && <ReadFailure live={live} />}
      {loft && (
        <Columns least={COLUMN_WIDTH}>
          <View style={COLUMN}>
            <Tiles {...loft} />
            {loft.totalPanels === 0 && <FirstSteps {...loft} />}
            {loft.totalProjects > 0 && <ProjectCounts projects={loft.projects} />}
            {loft.lowestRolls.length > 0 && (
              <Section title="Least cloth left">
                {loft.lowestRolls.map((roll) => (
                  <LowRoll key={roll.id} roll={roll} />
                ))}
              </Section>
            )}
          </View>
          <View style={COLUMN}>
            <BelowTheFold>
              <BackupReminder />
              <TheWeek {...loft} />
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
