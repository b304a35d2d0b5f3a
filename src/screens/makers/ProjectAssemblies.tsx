import { groupBy, keyBy, minBy } from 'es-toolkit/array';
import { useMemo } from 'react';
import { View } from 'react-native';
import type { DrawnAssembly } from '../../data/queries/assemblies';
import type { ProjectDetail } from '../../data/queries/projects';
import { isMeasuredInFeet } from '../../domain/assemblies';
import { feetText, formatMillimetres, type UnitSystem } from '../../domain/lengths';
import { PANEL_STATUSES } from '../../domain/records';
import { countOf, nameSome } from '../../domain/text';
import { areaOf, type Point } from '../../geometry';
import { distanceToLine, isInside } from '../../geometry/nearness';
import { Banner, Button, makeStyles, RADIUS, SIZE, SPACE, Text, Touch, useUnits } from '../../ui';
import { AssemblyPicture } from '../../ui/drawings/AssemblyPicture';
import { ProjectMark } from '../projects/ProjectMark';
import { useGo } from '../routes';

const MOST_HEIGHT = 340;

/** A sail keeps the edges that it was made from, so changing the project's does not remake it. */
function differingEdges({ drawing }: DrawnAssembly, project: ProjectDetail, system: UnitSystem) {
  const format = system === 'metric' ? formatMillimetres : feetText;
  return (['luff', 'foot', 'leech'] as const).flatMap((edge) => {
    const lengths = [
      drawing.dimensions.find(({ name }) => name?.toLowerCase() === edge)?.length,
      project[edge],
    ];
    const [made, now] = lengths.map((length) => length && format(length));
    return made && now && made !== now ? `Made for a ${edge} of ${made}, but the project has ${now}.` : [];
  });
}

interface AssemblyProps {
  assembly: DrawnAssembly;
  project: ProjectDetail;
}

function Picture({ assembly: { kind, name, drawing, panels } }: { assembly: DrawnAssembly }) {
  const go = useGo();
  const pieces = useMemo(() => {
    const panelOf = keyBy(panels, (panel) => panel.piece ?? '');
    return drawing.places.flatMap(({ piece, outline }) => {
      const panel = panelOf[piece];
      return panel ? { id: panel.id, label: panel.code, status: panel.status, outline } : [];
    });
  }, [drawing, panels]);
  const counts = PANEL_STATUSES.map((status) => ({
    status,
    count: panels.filter((panel) => panel.status === status).length,
  })).filter(({ count }) => count);
  const statuses = counts.map(({ count, status }) => `${count} ${status}`).join(', ');

  /** A patch lies on a cloth, so the smallest piece under the finger is the one that is meant. */
  function open(point: Point, reachMm: number) {
    const under = pieces.filter(({ outline }) => isInside(point, outline));
    const near = pieces.filter(({ outline }) => distanceToLine(point, outline) <= reachMm);
    const piece =
      minBy(under, ({ outline }) => areaOf(outline)) ??
      minBy(near, ({ outline }) => distanceToLine(point, outline));
    if (piece) go.push('Panel', { id: piece.id });
  }

  return (
    <AssemblyPicture
      name={
        panels.length
          ? `${name}, assembled: ${statuses}. Its panels are listed below.`
          : `${name}, with nothing to cut`
      }
      {...{ drawing, pieces }}
      height={MOST_HEIGHT}
      shrinks
      inInches={!isMeasuredInFeet(kind)}
      onTap={open}
    />
  );
}

function Warnings({ assembly, project }: AssemblyProps) {
  const differences = differingEdges(assembly, project, useUnits().system);
  const outdated = assembly.panels.filter((panel) => panel.outdated).map(({ code }) => code);
  return (
    <>
      {differences.length > 0 && (
        <Banner tone="warning" message="The project’s measurements differ" detail={differences.join('\n')} />
      )}
      {outdated.length > 0 && (
        <Banner
          tone="warning"
          message={`${nameSome(outdated)} no longer ${outdated.length > 1 ? 'match' : 'matches'}`}
          detail={`${outdated.length > 1 ? 'They were' : 'It was'} cut before the last change.`}
        />
      )}
    </>
  );
}

interface ProjectAssembliesProps {
  assemblies: DrawnAssembly[];
  drawn: DrawnAssembly;
  project: ProjectDetail;
  onDraw: (index: number) => void;
}

/** One assembly's picture, with a line for each assembly beneath it. */
export function ProjectAssemblies({ assemblies, drawn, project, onDraw }: ProjectAssembliesProps) {
  const styles = useStyles();
  const go = useGo();
  return (
    <>
      <View>
        <Picture assembly={drawn} />
        {assemblies.map(({ id, name, sketch }, index) => (
          <View key={id} style={styles.line}>
            {assemblies.length > 1 ? (
              <Touch
                aria-current={id === drawn.id}
                accessibilityState={{ selected: id === drawn.id }}
                onPress={() => onDraw(index)}
                style={[styles.choice, id === drawn.id && styles.drawn]}
              >
                <ProjectMark type="Other" sketch={sketch} size={32} />
                <Text variant="label" style={styles.words}>
                  {name}
                </Text>
              </Touch>
            ) : (
              <Text variant="detail" style={styles.words}>
                {drawn.drawing.places.length ? 'Tap a panel to open it' : name}
              </Text>
            )}
            <Button
              variant="quiet"
              compact
              icon="edit"
              label="Change"
              name={`Change ${name}`}
              onPress={() => go.navigate('EditAssembly', { id })}
            />
          </View>
        ))}
      </View>
      {assemblies.map((assembly) => (
        <Warnings key={assembly.id} assembly={assembly} project={project} />
      ))}
    </>
  );
}

/** A button for each roll that the assembly has panels to plan on. */
export function AssemblyPlanning({ assembly: { name, panels }, project }: AssemblyProps) {
  const go = useGo();
  const { assemblyCount, markedInAssemblies, counts, cloth } = project;
  const isWholeJob = assemblyCount === 1 && markedInAssemblies === counts.Marked;
  // The job's own button then does the same, and nests this with the rest.
  if (!isWholeJob && cloth.claims.length === 1 && !cloth.withoutRoll) return null;
  const marked = panels.filter(({ status }) => status === 'Marked');
  // A plan is for one roll.
  const toPlan = Object.values(groupBy(marked, ({ rollId }) => rollId ?? '')).filter((group) =>
    group.some(({ planned }) => !planned),
  );

  function planning(group: typeof panels) {
    if (group.length === project.counts.Marked)
      return { label: 'Plan the cut', onPress: () => go.navigate('NewPlan', { projectId: project.id }) };
    return {
      label: group[0]?.rollLabel
        ? `Plan the cut on ${group[0].rollLabel}`
        : group.length === marked.length
          ? `Plan the cut of ${name}`
          : `Plan the cut of ${countOf(group.length, 'panel')} with no roll`,
      onPress: () => go.navigate('NewPlan', { panelIds: group.map((panel) => panel.id).join() }),
    };
  }

  return toPlan.map((group) => (
    <Button
      key={group[0]?.rollId ?? ''}
      variant={isWholeJob ? 'secondary' : 'quiet'}
      compact
      icon="cut"
      {...planning(group)}
    />
  ));
}

const useStyles = makeStyles((colors) => ({
  line: { flexDirection: 'row', alignItems: 'center', gap: SPACE.sm },
  choice: {
    flex: 1,
    minHeight: SIZE.target,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.md,
    paddingHorizontal: SPACE.sm,
    borderWidth: 1.5,
    borderColor: 'transparent',
    borderRadius: RADIUS.control,
  },
  drawn: { borderColor: colors.accent },
  words: { flex: 1 },
}));
