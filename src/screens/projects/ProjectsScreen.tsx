import { observer } from 'mobx-react-lite';
import { memo, useCallback } from 'react';
import type { ProjectRow } from '../../data/queries/projects';
import { formatDue } from '../../domain/days';
import { formatCount } from '../../domain/lengths';
import { PROJECT_TYPES, type Day } from '../../domain/records';
import {
  ChoiceChips,
  EmptyState,
  Inline,
  ProgressBar,
  Row,
  Screen,
  SearchField,
  Silhouette,
  StatusChip,
  Text,
} from '../../ui';
import { ActiveFilter, Filters, isFiltering, NoMatches, withAll } from '../common/Filters';
import { PagedList } from '../common/Loaded';
import { useLoft } from '../common/loft';
import { useToday } from '../common/useToday';
import { useGo } from '../routes';

const TYPES = withAll(PROJECT_TYPES);

interface ProjectItemProps {
  project: ProjectRow;
  today: Day;
  onOpen: (id: string) => void;
}

const ProjectItem = memo(function ProjectItem({ project, today, onOpen }: ProjectItemProps) {
  const { id, name, type, status, clientLabel, panelCount, sewnCount } = project;
  const dueDate = status === 'Sewn' ? null : project.dueDate;
  return (
    <Row
      recordId={id}
      title={name}
      subtitle={clientLabel ? `${type} · ${clientLabel}` : type}
      leading={<Silhouette type={type} />}
      badge={<StatusChip status={status} />}
      onPress={() => onOpen(id)}
    >
      <Inline spread>
        <Text variant="detail">{`${formatCount(sewnCount)} / ${formatCount(panelCount)} sewn`}</Text>
        {dueDate && (
          <Text
            variant={dueDate < today ? 'label' : 'detail'}
            color={dueDate < today ? 'danger' : 'secondary'}
          >
            {formatDue(dueDate, today)}
          </Text>
        )}
      </Inline>
      <ProgressBar value={sewnCount / panelCount} />
    </Row>
  );
});

const ProjectFilters = observer(function ProjectFilters() {
  const { projects } = useLoft();
  const { search = '', type, status } = projects.filter;
  return (
    <Filters>
      <SearchField label="Search projects" value={search} onChange={projects.search} />
      <ChoiceChips
        scroll
        hideLabel
        label="Type"
        options={TYPES}
        value={type}
        onChange={(chosen) => projects.narrow({ type: chosen })}
      />
      {status && (
        <ActiveFilter label={`Only ${status}`} onClear={() => projects.narrow({ status: undefined })} />
      )}
    </Filters>
  );
});

export function ProjectsScreen() {
  const { projects } = useLoft();
  const go = useGo();
  const today = useToday();
  const open = useCallback((id: string) => go.navigate('Project', { id }), [go]);
  const renderItem = useCallback(
    (project: ProjectRow) => <ProjectItem project={project} today={today} onOpen={open} />,
    [today, open],
  );
  return (
    <Screen
      title="Projects"
      scroll={false}
      add={{ label: 'Add project', onPress: () => go.navigate('NewProject') }}
    >
      <ProjectFilters />
      <PagedList
        listing={projects}
        renderItem={renderItem}
        empty={(filter) =>
          isFiltering(filter) ? (
            <NoMatches what="projects" onClear={() => projects.show({})} />
          ) : (
            <EmptyState
              icon="projects"
              title="No projects yet"
              message="A project is one job: a sail, an awning or a cover. Tap + to add one."
            />
          )
        }
      />
    </Screen>
  );
}
