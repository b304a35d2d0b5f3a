import { observer } from 'mobx-react-lite';
import { useMemo, useState } from 'react';
import type { DrawnAssembly } from '../../data/queries/assemblies';
import type { ProjectDetail } from '../../data/queries/projects';
import { formatDay, formatDue } from '../../domain/days';
import { formatCount, formatEdge, type Length } from '../../domain/lengths';
import { joined } from '../../domain/text';
import { commands } from '../../stores/commands';
import { Selection } from '../../stores/selection';
import {
  Button,
  Card,
  EmptyState,
  Fact,
  Figures,
  SPACE,
  Screen,
  Section,
  Stepper,
  Text,
  useUnits,
} from '../../ui';
import { HoldSheet } from '../cloth/HoldSheet';
import { ProjectAssemblies } from '../makers/ProjectAssemblies';
import { PanelList } from '../panels/PanelList';
import { SelectionBar } from '../panels/SelectionBar';
import { ProjectPlans } from '../plans/ProjectPlans';
import { NotLoaded } from '../common/Loaded';
import { useLive, useLoft, useWatched } from '../common/loft';
import { useMenu } from '../common/menu';
import { useRunner } from '../common/run';
import { useToday } from '../common/useToday';
import { Output } from '../output';
import { useGo, type ScreenProps } from '../routes';
import { ProjectCloth } from './ProjectCloth';

function Facts({ project }: { project: ProjectDetail }) {
  const { system } = useUnits();
  const today = useToday();
  const { luff, foot, leech, dueDate, notes, status } = project;
  if (![luff, foot, leech, dueDate, notes].some(Boolean)) return null;
  const edge = (label: string, length: Length | null) =>
    length !== null && { label, value: formatEdge(length, system) };
  const overdue = dueDate && dueDate < today && status !== 'Sewn' ? formatDue(dueDate, today) : undefined;
  return (
    <Card style={{ gap: SPACE.sm, padding: SPACE.md }}>
      <Figures facts={[edge('Luff', luff), edge('Foot', foot), edge('Leech', leech)]} />
      {dueDate && (
        <Fact
          label="Due"
          value={formatDay(dueDate)}
          detail={overdue}
          color={overdue ? 'danger' : undefined}
        />
      )}
      {notes && (
        <Text variant="detail" color="text">
          {notes}
        </Text>
      )}
    </Card>
  );
}

const Overview = observer(function Overview({
  project,
  assemblies,
  selection,
}: {
  project: ProjectDetail;
  assemblies?: DrawnAssembly[];
  selection: Selection;
}) {
  const { run } = useRunner();
  const { id, counts } = project;
  const total = counts.Marked + counts.Cut + counts.Sewn;
  return (
    <>
      <Stepper value={project.status} onChange={(status) => run(commands.setProjectStatus(id, status))} />
      <Facts project={project} />
      {assemblies?.length ? <ProjectAssemblies assemblies={assemblies} project={project} /> : null}
      <ProjectCloth project={project} />
      <ProjectPlans project={project} />
      {total > 0 && (
        <Section
          title="Panels"
          detail={`${formatCount(counts.Sewn)} / ${formatCount(total)} sewn`}
          action={{ label: 'Select', onPress: () => selection.choose([]) }}
        />
      )}
    </>
  );
});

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

  const importPanels = () => go.navigate('ImportPanels', { projectId: id });
  const makePanels = () => go.navigate('MakePanels', { projectId: id });
  const openMenu = () =>
    showMenu(project.name, [
      { label: 'Make panels', icon: 'tools', onPress: makePanels },
      { label: 'Import panels', icon: 'file', onPress: importPanels },
      project.status !== 'Sewn' && { label: 'Hold cloth', icon: 'cloth', onPress: () => setHolding(true) },
      { label: 'Ticket or labels', icon: 'print', onPress: () => setPrinting(true) },
      {
        label: 'Duplicate project',
        icon: 'copy',
        onPress: async () => {
          const done = await run(commands.duplicateProject(id));
          if (done) go.replace('Project', { id: done.value });
        },
      },
      {
        label: 'Delete project',
        icon: 'delete',
        tone: 'danger',
        onPress: async () => (await run(commands.deleteProject(id))) && go.popToTop(),
      },
    ]);

  return (
    <Screen
      title={project.name}
      subtitle={joined([project.type, project.clientLabel])}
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
