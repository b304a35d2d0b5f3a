import { observer } from 'mobx-react-lite';
import { useMemo, useState } from 'react';
import { commands } from '../../stores/commands';
import { Selection } from '../../stores/selection';
import { Button, EmptyState, Screen } from '../../ui';
import { HoldSheet } from '../cloth/HoldSheet';
import { PanelList } from '../panels/PanelList';
import { SelectionBar } from '../panels/SelectionBar';
import { NotLoaded } from '../common/Loaded';
import { useLive, useLoft, useWatched } from '../common/loft';
import { useMenu } from '../common/menu';
import { useRunner } from '../common/run';
import { Output } from '../output';
import { useGo, type ScreenProps } from '../routes';
import { Overview } from './Overview';

export const ProjectScreen = observer(function ProjectScreen({ route }: ScreenProps<'Project'>) {
  const { id } = route.params;
  const loft = useLoft();
  const go = useGo();
  const showMenu = useMenu();
  const { run } = useRunner();
  const [selection] = useState(() => new Selection());
  const [holding, setHolding] = useState(false);
  const [printing, setPrinting] = useState(false);
  const listing = useMemo(() => loft.listPanels({ projectId: id }), [loft, id]);
  // The panels and assemblies are read first, so that the screen arrives whole.
  useWatched(listing.pages);
  const assemblies = useLive('assembliesOf', id).value;
  const live = useLive('projectDetail', id);
  const project = live.value;
  if (!project) return <NotLoaded live={live} what="Project" />;

  const { isQuote } = project;
  const what = isQuote ? 'quote' : 'project';
  const importPanels = () => go.navigate('ImportPanels', { projectId: id });
  const makePanels = () => go.navigate('MakePanels', { projectId: id });
  const openMenu = () =>
    showMenu(project.name, [
      { label: 'Make panels', icon: 'tools', onPress: makePanels },
      { label: 'Import panels', icon: 'file', onPress: importPanels },
      !isQuote &&
        project.status !== 'Sewn' && { label: 'Hold cloth', icon: 'cloth', onPress: () => setHolding(true) },
      !isQuote && { label: 'Ticket or labels', icon: 'print', onPress: () => setPrinting(true) },
      {
        label: `Duplicate ${what}`,
        icon: 'copy',
        onPress: async () => {
          const done = await run(commands.duplicateProject(id));
          if (done) go.replace('Project', { id: done.value });
        },
      },
      {
        label: `Delete ${what}`,
        icon: 'delete',
        tone: 'danger',
        onPress: async () => (await run(commands.deleteProject(id))) && go.popToTop(),
      },
    ]);

  return (
    <Screen
      title={project.name}
      subtitle={isQuote ? 'Quote' : project.type}
      back
      scroll={false}
      actions={[
        { label: 'Edit', icon: 'edit', onPress: () => go.navigate('EditProject', { id }) },
        { label: 'More actions', icon: 'more', onPress: openMenu },
      ]}
      add={
        selection.active
          ? undefined
          : { label: 'Add panel', onPress: () => go.navigate('NewPanel', { projectId: id }) }
      }
      footer={selection.active && <SelectionBar selection={selection} filter={listing.filter} />}
    >
      <PanelList
        listing={listing}
        selection={selection}
        inProject
        header={<Overview project={project} assemblies={assemblies} selection={selection} />}
        empty={() => (
          <EmptyState
            title="No panels yet"
            message="Tap + to add them, make them from measurements, or bring in a sail design or a cut list."
          >
            <Button variant="secondary" icon="tools" label="Make panels" onPress={makePanels} />
            <Button variant="secondary" icon="file" label="Import panels" onPress={importPanels} />
          </EmptyState>
        )}
      />
      {holding && <HoldSheet project={project} onClose={() => setHolding(false)} />}
      {printing && <Output project={project} onClose={() => setPrinting(false)} />}
    </Screen>
  );
});
