import { XMLParser } from 'fast-xml-parser';
import { mmPer } from '../../domain/lengths';
import { flatten, type Vertex } from '../../geometry/arcs';
import { scaling } from '../../geometry/matrix';
import { numbered } from '../codes';
import { Refusal } from '../input';
import { checkCount, cutShort, damaged, type Design, notFlat } from './design';

/** An element as the parser gives it: attributes are text, and children are lists by tag. */
type Element = Record<string, unknown>;

const children = (element: Element | undefined, tag: string): Element[] =>
  Array.isArray(element?.[tag]) ? (element[tag] as Element[]) : [];

const named = (elements: Element[], name: string) => elements.find((element) => element['@_name'] === name);

/** Sailcut wraps every list in a `vector`. */
const listed = (element: Element | undefined, tag: string) =>
  children(element, 'vector').flatMap((vector) => children(vector, tag));

const panelsOf = (group: Element): Element[] => [
  ...listed(group, 'CPanel'),
  ...listed(group, 'CPanelGroup').flatMap(panelsOf),
];

function vertexOf(point: Element): Vertex {
  const coordinate = (axis: string) => {
    const value = Number(named(children(point, 'real'), axis)?.['@_value'] || NaN);
    if (!Number.isFinite(value)) throw damaged(`a point’s ${axis} is not a number`);
    return value;
  };
  if (Math.abs(coordinate('z')) > 0.1) throw notFlat();
  return { x: coordinate('x'), y: coordinate('y') };
}

const CUT_SIDES = ['cutLeft', 'cutTop', 'cutRight', 'cutBottom'];
const FINISHED_SIDES = ['left', 'top', 'right', 'bottom'];

/** Joins four sides into a loop, or gives null if the panel lacks one. The last two are stored backwards. */
function loopOf(panel: Element, names: string[]): Vertex[] | null {
  const sides = names.map((name) => listed(named(children(panel, 'CSide'), name), 'CPoint3d').map(vertexOf));
  if (sides.some((side) => side.length === 0)) return null;
  return sides.flatMap((side, index) => (index < 2 ? side : side.reverse()));
}

function linesOf(panel: Element) {
  // Only a developed panel has cut sides.
  if (!named(children(panel, 'CSide'), 'cutLeft')) throw notFlat();
  const cut = loopOf(panel, CUT_SIDES);
  if (!cut) throw damaged('a panel lacks one of its sides');
  return { cut, finished: loopOf(panel, FINISHED_SIDES) };
}

function parse(text: string): Element {
  const parser = new XMLParser({
    ignoreAttributes: false,
    processEntities: false,
    jPath: false,
    isArray: (_tag, _path, _isLeaf, isAttribute) => !isAttribute,
  });
  try {
    // Without validation, a file that is cut short parses as a sail with fewer panels.
    return parser.parse(text, true) as Element;
  } catch {
    throw text.includes('</CSailDoc>') ? damaged('it is not well-formed XML') : cutShort();
  }
}

export function readPanel3d(text: string): Design {
  const [document] = children(parse(text.trim()), 'CSailDoc');
  const panels = children(document, 'CPanelGroup').flatMap(panelsOf);
  if (panels.length === 0)
    throw new Refusal('This Sailcut file holds no panels. In Sailcut use File > Export development.');
  checkCount(panels.length);
  const lines = panels.map(linesOf);
  return {
    unit: 'mm',
    cutouts: (unit) => ({
      notices: [],
      cutouts: lines.map(({ cut, finished }, index) => ({
        code: numbered(index),
        outline: flatten(cut, true, scaling(mmPer(unit))),
        seamLine: finished ? flatten(finished, true, scaling(mmPer(unit))) : undefined,
      })),
    }),
  };
}
