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

function cutLineOf(panel: Element): Vertex[] {
  const sides = children(panel, 'CSide');
  // Only a developed panel has cut sides.
  if (!named(sides, 'cutLeft')) throw notFlat();
  const side = (name: string) => {
    const points = listed(named(sides, name), 'CPoint3d');
    if (points.length === 0) throw damaged('a panel lacks one of its sides');
    return points.map(vertexOf);
  };
  return [
    ...side('cutLeft'),
    ...side('cutTop'),
    ...side('cutRight').reverse(),
    ...side('cutBottom').reverse(),
  ];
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
  const cutLines = panels.map(cutLineOf);
  return {
    unit: 'mm',
    cutouts: (unit) => ({
      notices: [],
      cutouts: cutLines.map((vertices, index) => ({
        code: numbered(index),
        outline: flatten(vertices, true, scaling(mmPer(unit))),
      })),
    }),
  };
}
