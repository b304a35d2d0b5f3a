import { groupBy, uniq } from 'es-toolkit/array';
import { describeSize } from '../../domain/calculators';
import { describeCloth } from '../../domain/cloth';
import { formatDay, dayOf } from '../../domain/days';
import { formatSize, formatStock, type UnitSystem } from '../../domain/lengths';
import type { PanelDraft, RollDraft } from '../../domain/records';
import { joined, nameSome } from '../../domain/text';
import type { Rotation } from '../../geometry';

export interface Label {
  title: string;
  /** Four at most. */
  lines: string[];
  /** What its QR code opens. */
  link: string;
}

interface JobsPanel extends PanelDraft {
  id: string;
  projectId: string;
  projectName: string;
  assemblyId: string | null;
}

/** A panel to label. One that is in a plan has its number there, and may have been turned. */
export interface Labelled {
  projectId: string;
  code: string;
  number?: number;
  rotation?: Rotation;
}

/** The codes that each panel is sewn to. The two sides of a numbered seam share its name. */
function neighboursAmong(panels: readonly JobsPanel[]): Map<string, string[]> {
  const sides = panels.flatMap(({ id, code, assemblyId, shape }) => {
    const edges = assemblyId && shape?.kind === 'pattern' ? shape.pattern.edges : [];
    const seams = edges.filter(({ finish, name }) => finish === 'seam' && /\d/.test(name));
    return uniq(seams.map(({ name }) => name)).map((name) => ({ id, code, seam: `${assemblyId} ${name}` }));
  });
  const neighbours = new Map<string, string[]>();
  for (const pair of Object.values(groupBy(sides, ({ seam }) => seam)))
    for (const { id } of pair) {
      const others = pair.filter((side) => side.id !== id).map(({ code }) => code);
      neighbours.set(id, uniq([...(neighbours.get(id) ?? []), ...others]));
    }
  return neighbours;
}

function grainOf(panel: JobsPanel, rotation: Rotation | undefined, system: UnitSystem): string {
  if (rotation === undefined && panel.freeToTurn) return 'Grain either way';
  return (rotation ?? 0) % 180
    ? `Grain along the ${formatSize(panel.width, system)} width`
    : `Grain along the ${formatSize(panel.length, system)} length`;
}

/** `panels` has every panel of the jobs concerned, since a neighbour may not be among those that are wanted. */
export function pieceLabels(
  wanted: readonly Labelled[],
  panels: readonly JobsPanel[],
  system: UnitSystem,
  linkTo: (path: string) => string,
): Label[] {
  const keyOf = ({ projectId, code }: Labelled) => `${projectId} ${code}`;
  const byKey = new Map(panels.map((panel) => [keyOf(panel), panel]));
  const neighbours = neighboursAmong(panels);
  return wanted.flatMap((piece) => {
    const panel = byKey.get(keyOf(piece));
    if (!panel) return [];
    const [{ id }, { number, rotation }] = [panel, piece];
    const joins = nameSome(neighbours.get(id) ?? [], 4);
    const size = joined([!!number && `Piece #${number}`, describeSize(panel, system)]);
    return {
      title: panel.code,
      lines: [panel.projectName, size, grainOf(panel, rotation, system), joins && `Joins ${joins}`].filter(
        Boolean,
      ),
      link: linkTo(`panels/${encodeURIComponent(id)}`),
    };
  });
}

/** A tag outlasts the length on it, so that is dated. */
export const rollTag = (
  roll: RollDraft & { id: string },
  now: number,
  system: UnitSystem,
  linkTo: (path: string) => string,
): Label => ({
  title: roll.label,
  lines: [
    describeCloth(roll),
    joined([`${formatSize(roll.width, system)} wide`, roll.oneWay && 'One-way']),
    joined([roll.dyeLot && `Lot ${roll.dyeLot}`, roll.shelf]),
    `${formatStock(roll.remainingLength, system)} on ${formatDay(dayOf(now))}`,
  ].filter(Boolean),
  link: linkTo(`cloth/${encodeURIComponent(roll.id)}`),
});
