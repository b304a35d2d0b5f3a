import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import { computed } from 'mobx';
import { observer } from 'mobx-react-lite';
import { memo, useCallback, useContext, useMemo, useState } from 'react';
import type { ProjectFilter, ProjectRow } from '../../data/queries/projects';
import { formatMoney } from '../../domain/cloth';
import { formatDay, formatDue } from '../../domain/days';
import { chosenOf, totalCostOf } from '../../domain/estimates';
import { formatCount, formatNeed, totalOf } from '../../domain/lengths';
import type { Day } from '../../domain/records';
import { joined } from '../../domain/text';
import {
  BesideContext,
  EmptyState,
  Inline,
  ProgressBar,
  Row,
  Screen,
  StatusChip,
  Tag,
  Text,
  useUnits,
} from '../../ui';
import { NoMatches } from '../common/Filters';
import { PagedList } from '../common/Loaded';
import { useLoft } from '../common/loft';
import { useToday } from '../common/useToday';
import { useGo } from '../routes';
import { MatchingQuotes, ProjectFilters, SortSheet } from './ProjectFilters';
import { ProjectMark } from './ProjectMark';

interface ProjectItemProps {
  project: ProjectRow;
  today: Day;
  onOpen: (id: string) => void;
}

function Quoted({ project: { pricedOn, isStale } }: { project: ProjectRow }) {
  const { system, currencySymbol } = useUnits();
  if (!pricedOn || isStale)
    return <Text variant="detail">{pricedOn ? 'Changed since it was priced' : 'Not priced yet'}</Text>;
  const options = pricedOn.map(chosenOf);
  const cents = totalCostOf(options);
  const figure =
    cents === null
      ? formatNeed(
          totalOf(options, ({ length }) => length),
          system,
        )
      : formatMoney(cents, currencySymbol);
  return <Text variant="label">{`${figure} of cloth`}</Text>;
}

const ProjectItem = memo(function ProjectItem({ project, today, onOpen }: ProjectItemProps) {
  const { id, name, type, status, isQuote, sketch, clientLabel, panelCount, sewnCount } = project;
  const dueDate = status === 'Sewn' ? null : project.dueDate;
  // Nothing is late until it has been ordered.
  const late = !isQuote && !!dueDate && dueDate < today;
  return (
    <Row
      recordId={id}
      title={name}
      subtitle={joined([type, clientLabel])}
      leading={<ProjectMark type={type} sketch={sketch} />}
      badge={isQuote ? <Tag label="Quote" /> : <StatusChip status={status} />}
      onPress={() => onOpen(id)}
    >
      <Inline spread>
        {isQuote ? (
          <Quoted project={project} />
        ) : (
          <Text variant="detail">{`${formatCount(sewnCount)} / ${formatCount(panelCount)} sewn`}</Text>
        )}
        {dueDate && (
          <Text variant={late ? 'label' : 'detail'} color={late ? 'danger' : 'secondary'}>
            {isQuote ? `For ${formatDay(dueDate)}` : formatDue(dueDate, today)}
          </Text>
        )}
      </Inline>
      {sewnCount > 0 && status !== 'Sewn' && <ProgressBar value={sewnCount / panelCount} />}
    </Row>
  );
});

const quotesMatching = ({ search, quotes }: ProjectFilter) => (
  <>{!quotes && !!search?.trim() && <MatchingQuotes search={search} />}</>
);

function NoProjects({ filter }: { filter: ProjectFilter }) {
  const { projects } = useLoft();
  const { search, type, status, quotes } = filter;
  if (search?.trim() || type || status)
    return (
      <>
        <NoMatches what={quotes ? 'quotes' : 'projects'} onClear={() => projects.show({})} />
        {quotesMatching(filter)}
      </>
    );
  return quotes ? (
    <EmptyState
      icon="projects"
      title="No quotes yet"
      message="A quote shows what a job will take before you win it, and needs no roll. Tap + to add one."
    />
  ) : (
    <EmptyState
      icon="projects"
      title="No projects yet"
      message="A project is one job: a sail, an awning or a cover. Tap + to add one."
    />
  );
}

const AfterLastRow = observer(function AfterLastRow() {
  const pages = useLoft().projects.pages.value;
  return pages?.rows.length ? quotesMatching(pages.filter) : null;
});

export const ProjectsScreen = observer(function ProjectsScreen() {
  const { projects } = useLoft();
  const go = useGo();
  const today = useToday();
  const beside = useContext(BesideContext) !== null;
  const [sorting, setSorting] = useState(false);
  // Computed, so that typing a search does not draw the whole screen again.
  const quotes = useMemo(() => computed(() => !!projects.filter.quotes), [projects]).get();
  const open = useCallback((id: string) => go.navigate('Project', { id }), [go]);
  const renderItem = useCallback(
    (project: ProjectRow) => <ProjectItem project={project} today={today} onOpen={open} />,
    [today, open],
  );
  return (
    <Screen
      title="Projects"
      scroll={false}
      actions={[{ label: 'Filter and sort', icon: SlidersHorizontal, onPress: () => setSorting(true) }]}
      add={{
        label: quotes ? 'Add quote' : 'Add project',
        onPress: () => go.navigate(quotes ? 'NewQuote' : 'NewProject'),
        // The project beside the list has an add button too.
        worded: beside,
      }}
    >
      <ProjectFilters />
      <PagedList
        listing={projects}
        renderItem={renderItem}
        end={() => <AfterLastRow />}
        empty={(filter) => <NoProjects filter={filter} />}
      />
      {sorting && <SortSheet onClose={() => setSorting(false)} />}
    </Screen>
  );
});
