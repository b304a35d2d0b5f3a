import { observer } from 'mobx-react-lite';
import { useState } from 'react';
import { View } from 'react-native';
import type { DrawnAssembly } from '../../data/queries/assemblies';
import type { ProjectDetail } from '../../data/queries/projects';
import { formatDay, formatDue } from '../../domain/days';
import { formatCount, formatEdge, type Length } from '../../domain/lengths';
import { commands } from '../../stores/commands';
import type { Selection } from '../../stores/selection';
import {
  Button,
  Figures,
  makeStyles,
  Section,
  Silhouette,
  SPACE,
  Stepper,
  Text,
  useTextScale,
  useUnits,
} from '../../ui';
import { useLoft } from '../common/loft';
import { useRunner } from '../common/run';
import { useToday } from '../common/useToday';
import { AssemblyPlanning, ProjectAssemblies } from '../makers/ProjectAssemblies';
import { ProjectPlans } from '../plans/ProjectPlans';
import { ProjectCloth } from './ProjectCloth';
import { QuoteCloth } from './QuoteCloth';

/** The project's own fields. Where it has no drawing, they stand beside the picture of its type. */
function Facts({ project, pictured }: { project: ProjectDetail; pictured: boolean }) {
  const styles = useStyles();
  const { system } = useUnits();
  const today = useToday();
  const roomy = useTextScale() <= 1.3;
  const { type, clientLabel, luff, foot, leech, dueDate, notes, status, isQuote } = project;
  const edge = (label: string, length: Length | null) =>
    length !== null && { label, value: formatEdge(length, system) };
  const late =
    dueDate && dueDate < today && status !== 'Sewn' && !isQuote ? formatDue(dueDate, today) : undefined;
  return (
    <>
      {[clientLabel, luff, foot, leech, dueDate].some(Boolean) && (
        <View style={styles.facts}>
          {pictured && roomy && <Silhouette type={type} size={88} />}
          <View style={styles.figures}>
            <Figures
              facts={[
                !!clientLabel && { label: 'Client', value: clientLabel },
                !!dueDate && {
                  label: 'Due',
                  value: formatDay(dueDate),
                  detail: late,
                  color: late ? 'danger' : undefined,
                },
              ]}
            />
            <Figures facts={[edge('Luff', luff), edge('Foot', foot), edge('Leech', leech)]} />
          </View>
        </View>
      )}
      {notes && (
        <Text variant="detail" color="text">
          {notes}
        </Text>
      )}
    </>
  );
}

interface OverviewProps {
  project: ProjectDetail;
  assemblies?: DrawnAssembly[];
  selection: Selection;
}

const NONE: DrawnAssembly[] = [];

/** All that stands above a project's panels. */
export const Overview = observer(function Overview({ project, assemblies = NONE, selection }: OverviewProps) {
  const { projects } = useLoft();
  const { run } = useRunner();
  const { id, counts, isQuote, estimate, assemblyCount } = project;
  const total = counts.Marked + counts.Cut + counts.Sewn;
  // One assembly is drawn at a time: the first, until another is chosen or made.
  const [choice, setChoice] = useState({ index: 0, among: assemblyCount });
  const index = choice.among < assemblyCount ? assemblyCount - 1 : choice.index;
  const drawn = assemblies[index] ?? assemblies[0];

  async function win() {
    if (await run(commands.winQuote(id))) projects.clearFilter();
  }

  return (
    <>
      {drawn && (
        <ProjectAssemblies
          {...{ assemblies, drawn, project }}
          onDraw={(at) => setChoice({ index: at, among: assemblyCount })}
        />
      )}
      <Facts project={project} pictured={!assemblyCount} />
      {isQuote ? (
        <>
          <QuoteCloth project={project} />
          <Button
            variant={estimate && !estimate.isStale ? 'primary' : 'quiet'}
            icon="check"
            label="Mark as won"
            onPress={win}
          />
        </>
      ) : (
        <>
          <Stepper value={project.status} onChange={(status) => run(commands.setProjectStatus(id, status))} />
          <ProjectCloth project={project} />
          {drawn && <AssemblyPlanning assembly={drawn} project={project} />}
          <ProjectPlans project={project} />
        </>
      )}
      {total > 0 && (
        <Section
          title="Panels"
          detail={isQuote ? formatCount(total) : `${formatCount(counts.Sewn)} / ${formatCount(total)} sewn`}
          action={{ label: 'Select', onPress: () => selection.choose([]) }}
        />
      )}
    </>
  );
});

const useStyles = makeStyles(() => ({
  facts: { flexDirection: 'row', alignItems: 'center', gap: SPACE.lg },
  figures: { flex: 1, gap: SPACE.sm },
}));
