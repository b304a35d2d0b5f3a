import { observer } from 'mobx-react-lite';
import { useState } from 'react';
import type { ProjectRow } from '../../data/queries/projects';
import { Button, EmptyState, memoControl, Row, SearchField, Sheet, StatusChip, type Action } from '../../ui';
import { ProjectMark } from '../projects/ProjectMark';
import { Filters, isFiltering, NoMatches } from './Filters';
import { PagedList } from './Loaded';
import { useLoft } from './loft';

interface ProjectPickerProps {
  selectedId?: string | null;
  /** The sheet closes itself first. */
  onPick: (project: ProjectRow) => void;
  onClose: () => void;
  /** Replaces the client's label beneath the name. */
  describe?: (project: ProjectRow) => string | undefined;
  /** Offered when the loft has no projects. */
  add?: Action;
}

interface ProjectChoiceProps {
  project: ProjectRow;
  subtitle?: string;
  selected: boolean;
  onPress: () => void;
}

const ProjectChoice = memoControl(function ProjectChoice({ project, ...row }: ProjectChoiceProps) {
  return (
    <Row
      title={project.name}
      leading={<ProjectMark type={project.type} sketch={project.sketch} />}
      badge={<StatusChip status={project.status} />}
      {...row}
    />
  );
});

export const ProjectPicker = observer(function ProjectPicker(props: ProjectPickerProps) {
  const { selectedId, onPick, onClose, describe, add } = props;
  const loft = useLoft();
  const [listing] = useState(() => loft.listProjects());
  return (
    <Sheet title="Choose a project" scroll={false} onClose={onClose}>
      <Filters>
        <SearchField label="Search projects" value={listing.filter.search ?? ''} onChange={listing.search} />
      </Filters>
      <PagedList
        listing={listing}
        renderItem={(project) => (
          <ProjectChoice
            project={project}
            subtitle={describe ? describe(project) : (project.clientLabel ?? undefined)}
            selected={project.id === selectedId}
            onPress={() => {
              onClose();
              onPick(project);
            }}
          />
        )}
        empty={(filter) =>
          isFiltering(filter) ? (
            <NoMatches what="projects" onClear={() => listing.show({})} />
          ) : (
            <EmptyState icon="projects" title="No projects yet">
              {add && <Button variant="add" {...add} />}
            </EmptyState>
          )
        }
      />
    </Sheet>
  );
});
