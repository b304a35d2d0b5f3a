import ListChecks from 'lucide-react-native/icons/list-checks';
import { observer } from 'mobx-react-lite';
import { useEffect, useState } from 'react';
import { formatDay } from '../../domain/days';
import { PANEL_STATUSES } from '../../domain/records';
import { Selection } from '../../stores/selection';
import { Button, EmptyState, Screen, Segmented } from '../../ui';
import { ActiveFilter, Filters, isFiltering, NoMatches, withAll } from '../common/Filters';
import { useLive, useLoft } from '../common/loft';
import { ProjectPicker } from '../common/ProjectPicker';
import { useGo } from '../routes';
import { PanelList } from './PanelList';
import { PanelSearch } from './PanelSearch';
import { SelectionBar } from './SelectionBar';

const STATUSES = withAll(PANEL_STATUSES);

const PanelFilters = observer(function PanelFilters() {
  const { panels } = useLoft();
  const [picking, setPicking] = useState(false);
  const { status, projectId, worked } = panels.filter;
  const project = useLive('projectById', projectId ?? '').value;

  const gone = !!projectId && (project === null || !!project?.isQuote);
  useEffect(() => {
    if (gone) panels.narrow({ projectId: undefined });
  }, [gone, panels]);

  return (
    <Filters>
      <PanelSearch listing={panels}>
        <Button
          variant="secondary"
          compact
          label="Project"
          name={`Project, ${project?.name ?? 'All projects'}`}
          onPress={() => setPicking(true)}
        />
      </PanelSearch>
      <Segmented
        hideLabel
        label="Status"
        options={STATUSES}
        value={status}
        onChange={(chosen) => panels.narrow({ status: chosen })}
      />
      {project && (
        <ActiveFilter label={project.name} onClear={() => panels.narrow({ projectId: undefined })} />
      )}
      {worked && (
        <ActiveFilter
          label={`${worked.move === 'cut' ? 'Cut' : 'Sewn'} on ${formatDay(worked.day)}`}
          onClear={() => panels.narrow({ worked: undefined })}
        />
      )}
      {picking && (
        <ProjectPicker
          selectedId={projectId}
          onPick={({ id }) => panels.narrow({ projectId: id })}
          onClose={() => setPicking(false)}
        />
      )}
    </Filters>
  );
});

export const PanelsScreen = observer(function PanelsScreen() {
  const { panels } = useLoft();
  const go = useGo();
  const [selection] = useState(() => new Selection());
  const add = () =>
    go.navigate('NewPanel', panels.filter.projectId ? { projectId: panels.filter.projectId } : undefined);
  return (
    <Screen
      title="Panels"
      scroll={false}
      actions={
        selection.active ? [] : [{ label: 'Select', icon: ListChecks, onPress: () => selection.choose([]) }]
      }
      add={selection.active ? undefined : { label: 'Add panel', onPress: add }}
      footer={selection.active && <SelectionBar selection={selection} filter={panels.filter} />}
    >
      {!selection.active && <PanelFilters />}
      <PanelList
        listing={panels}
        selection={selection}
        empty={(filter) =>
          isFiltering(filter) ? (
            <NoMatches what="panels" onClear={() => panels.show({})} />
          ) : (
            <EmptyState
              icon="panels"
              title="No panels yet"
              message="Tap + to add one to a project. Then swipe it right to cut and sew it, or left to go back."
            />
          )
        }
      />
    </Screen>
  );
});
