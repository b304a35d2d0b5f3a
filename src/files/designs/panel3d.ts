import type { Point } from '../../geometry';
import { inTurn } from '../../geometry/steps';
import type { Steps } from '../../longWork';
import { numbered } from '../codes';
import { Refusal } from '../input';
import { checkCount, damaged, type Design, notFlat, type Tracing } from './design';
import { sailcutPanel } from './sailcut';
import type { XmlElement as Element } from './xml';

const children = (element: Element | undefined, tag: string) =>
  element?.children.filter(({ name }) => name === tag) ?? [];

const named = (elements: Element[], name: string) =>
  elements.find(({ attributes }) => attributes.name === name);

/** Sailcut wraps every list in a `vector`. */
const listed = (element: Element | undefined, tag: string) =>
  children(element, 'vector').flatMap((vector) => children(vector, tag));

const panelsOf = (group: Element): Element[] => [
  ...listed(group, 'CPanel'),
  ...listed(group, 'CPanelGroup').flatMap(panelsOf),
];

function pointOf(point: Element): Point {
  const coordinate = (axis: string) => {
    const value = Number(named(children(point, 'real'), axis)?.attributes.value || NaN);
    if (!Number.isFinite(value)) throw damaged(`a point’s ${axis} is not a number`);
    return value;
  };
  if (Math.abs(coordinate('z')) > 0.1) throw notFlat();
  return [coordinate('x'), coordinate('y')];
}

const CUT_SIDES = ['cutLeft', 'cutTop', 'cutRight', 'cutBottom'];
const FINISHED_SIDES = ['left', 'top', 'right', 'bottom'];

/** Joins four sides into a loop, or gives null if the panel lacks one. The last two are stored backwards. */
function loopOf(panel: Element, names: string[]): Point[] | null {
  const sides = names.map((name) => listed(named(children(panel, 'CSide'), name), 'CPoint3d').map(pointOf));
  if (sides.some((side) => side.length === 0)) return null;
  return sides.flatMap((side, index) => (index < 2 ? side : side.reverse()));
}

function tracingOfPanel(panel: Element, index: number): Tracing {
  // Only a developed panel has cut sides.
  if (!named(children(panel, 'CSide'), 'cutLeft')) throw notFlat();
  const cut = loopOf(panel, CUT_SIDES);
  if (!cut) throw damaged('a panel lacks one of its sides');
  return sailcutPanel(numbered(index), cut, loopOf(panel, FINISHED_SIDES) ?? undefined);
}

export function panel3dDesign(document: Element): Design {
  const panels = children(document, 'CPanelGroup').flatMap(panelsOf);
  if (panels.length === 0)
    throw new Refusal('This Sailcut file holds no panels. In Sailcut use File > Export development.');
  checkCount(panels.length);
  function* trace(): Steps<Tracing[]> {
    const tracings: Tracing[] = [];
    yield* inTurn(panels, (panel, index) => tracings.push(tracingOfPanel(panel, index)));
    return tracings;
  }
  return { unit: 'mm', units: [], trace };
}
