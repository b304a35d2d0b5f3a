import { groupBy, keyBy, minBy } from 'es-toolkit/array';
import { useMemo } from 'react';
import type { DrawnAssembly } from '../../data/queries/assemblies';
import type { ProjectDetail } from '../../data/queries/projects';
import { isMeasuredInFeet } from '../../domain/assemblies';
import { feetText, formatCount, formatMillimetres, type UnitSystem } from '../../domain/lengths';
import { PANEL_STATUSES } from '../../domain/records';
import { countOf, nameSome } from '../../domain/text';
import { areaOf, type Point } from '../../geometry';
import { distanceToLine, isInside } from '../../geometry/nearness';
import { Banner, Button, Card, Inline, SPACE, StatusChip, Text, useUnits } from '../../ui';
import { AssemblyPicture } from '../../ui/drawings/AssemblyPicture';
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

function AssemblyCard({ assembly, project }: { assembly: DrawnAssembly; project: ProjectDetail }) {
  const go = useGo();
  const differences = differingEdges(assembly, project, useUnits().system);
  const { id, kind, name, drawing, panels } = assembly;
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
  const outdated = panels.filter((panel) => panel.outdated).map(({ code }) => code);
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
        : `Plan the cut of ${countOf(group.length, 'panel')} with no roll`,
      onPress: () => go.navigate('NewPlan', { panelIds: group.map((panel) => panel.id).join() }),
    };
  }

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
    <Card style={{ gap: SPACE.sm, padding: SPACE.md }}>
      <Inline spread>
        <Text variant="heading" level={2}>
          {name}
        </Text>
        <Button
          variant="quiet"
          compact
          icon="edit"
          label="Change"
          name={`Change ${name}`}
          onPress={() => go.navigate('EditAssembly', { id })}
        />
      </Inline>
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
      <Inline>
        {counts.map(({ status, count }) => (
          <StatusChip key={status} status={status} count={formatCount(count)} />
        ))}
        {pieces.length > 0 && <Text variant="detail">Tap a panel to open it</Text>}
      </Inline>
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
      {toPlan.map((group) => (
        <Button key={group[0]?.rollId ?? ''} variant="secondary" compact icon="cut" {...planning(group)} />
      ))}
    </Card>
  );
}

export function ProjectAssemblies({
  assemblies,
  project,
}: {
  assemblies: DrawnAssembly[];
  project: ProjectDetail;
}) {
  return assemblies.map((assembly) => (
    <AssemblyCard key={assembly.id} assembly={assembly} project={project} />
  ));
}
