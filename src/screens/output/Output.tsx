import { uniq } from 'es-toolkit/array';
import { useMemo, type ComponentProps } from 'react';
import type { PanelDetail } from '../../data/queries/panels';
import type { ProjectDetail } from '../../data/queries/projects';
import type { Roll } from '../../data/schema';
import { nameSome } from '../../domain/text';
import { jobTicket } from '../../files/labels/ticket';
import { outletOf } from '../../stores/outlet';
import { labelsOf, readTicket, tagOf } from '../../stores/output/labels';
import { inOrder, layoutOfPanel, layoutOfPlan } from '../../stores/output/layouts';
import type { PlanDiagram } from '../../stores/plans/diagram';
import { useLoft } from '../common/loft';
import { OutputSheet } from './OutputSheet';
import { ticketPictures } from './ticketPictures';

interface Closing {
  onClose: () => void;
}

function PlanOutput({ diagram, rollLabel, onClose }: Closing & { diagram: PlanDiagram; rollLabel: string }) {
  const loft = useLoft();
  const layout = useMemo(() => layoutOfPlan(diagram), [diagram]);
  const panels = diagram.pieces.map(({ panel }) => panel);
  const wanted = () =>
    inOrder(diagram).map(({ panel, number, rotation }) => ({ ...panel, number, rotation }));
  return (
    <OutputSheet
      title="Plot or label"
      name={`${nameSome(uniq(panels.map(({ projectName }) => projectName)), 2)} on ${rollLabel}`}
      kinds={['DXF', 'HP-GL', 'SVG', 'PDF', 'Labels']}
      labels={() =>
        labelsOf(
          loft,
          panels.map(({ projectId }) => projectId),
          wanted(),
        )
      }
      {...{ layout, onClose }}
    />
  );
}

function PanelOutput({ panel, onClose }: Closing & { panel: PanelDetail }) {
  const loft = useLoft();
  const layout = useMemo(() => layoutOfPanel(panel), [panel]);
  return (
    <OutputSheet
      title="Plot or label"
      name={`${panel.code} of ${panel.projectName}`}
      kinds={['DXF', 'HP-GL', 'SVG', 'PDF', 'Tiled PDF', 'Labels']}
      labels={() => labelsOf(loft, [panel.projectId], [panel])}
      {...{ layout, onClose }}
    />
  );
}

function ProjectOutput({ project, onClose }: Closing & { project: ProjectDetail }) {
  const loft = useLoft();
  return (
    <OutputSheet
      title="Ticket or labels"
      name={project.name}
      kinds={Object.values(project.counts).some(Boolean) ? ['Job ticket', 'Labels'] : ['Job ticket']}
      labels={() => labelsOf(loft, [project.id])}
      ticket={async (progress) => {
        const job = await readTicket(loft, project);
        const { name, html } = jobTicket({ ...job, pictures: ticketPictures(job) });
        await outletOf(loft).print(html, name, progress);
      }}
      onClose={onClose}
    />
  );
}

function RollOutput({ roll, onClose }: Closing & { roll: Roll }) {
  const loft = useLoft();
  return (
    <OutputSheet
      title="Print a tag"
      name={roll.label}
      kinds={['Tag']}
      labels={() => [tagOf(loft, roll)]}
      onClose={onClose}
    />
  );
}

type OutputProps = ComponentProps<
  typeof PlanOutput | typeof PanelOutput | typeof ProjectOutput | typeof RollOutput
>;

export function Output(props: OutputProps) {
  if ('diagram' in props) return <PlanOutput {...props} />;
  if ('panel' in props) return <PanelOutput {...props} />;
  return 'project' in props ? <ProjectOutput {...props} /> : <RollOutput {...props} />;
}
