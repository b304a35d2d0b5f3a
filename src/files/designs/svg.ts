import { inRange } from 'es-toolkit/math';
import { mmPer } from '../../domain/lengths';
import { areaOf } from '../../geometry';
import { apply, compose, scaling, shift, type Matrix } from '../../geometry/matrix';
import { stage } from '../../geometry/steps';
import type { Steps } from '../../longWork';
import { Refusal } from '../input';
import { cadDesign } from './cad';
import { budgetOf, damaged, halfDrawn, type Design, type DrawingUnit } from './design';
import { roleOf } from './layerRoles';
import type { Drawing } from './strokes';
import {
  lengthIn,
  matrixOf,
  pixelsIn,
  resolvePercentages,
  shapesOf,
  type Shape,
  type View,
} from './svgShapes';
import { styleFinder, type Style } from './svgStyles';
import type { XmlElement } from './xml';

const MOST_ELEMENTS = 300_000;
const DEEPEST = 220;
const UNITS: DrawingUnit[] = ['px', 'pt', 'mm', 'cm', 'in'];
const GROUPS = ['svg', 'g', 'a', 'switch'];
/** The ids that programs make up, such as `path1234`, `Layer_1` and CorelDRAW's `_1922961280`. */
const MADE_UP =
  /^(path|rect|circle|ellipse|polygon|polyline|line|use|g|svg|layer|xmlid|svgid|fs|_\d{6})[\d _-]*$/i;

interface Place {
  matrix: Matrix;
  style: Style;
  layer: string;
  name?: string;
  depth: number;
  view: View;
}

const isPaint = (paint: string | undefined) =>
  paint !== undefined && paint !== 'none' && paint !== 'transparent';

const textOf = ({ text, children }: XmlElement): string =>
  text.trim() || children.map(textOf).find(Boolean) || '';

function viewBoxOf({ attributes }: XmlElement) {
  const [x = 0, y = 0, width = 0, height = 0] =
    attributes.viewBox
      ?.trim()
      .split(/[\s,]+/)
      .map(Number) ?? [];
  return width > 0 && height > 0 ? { x, y, width, height } : undefined;
}

/** Fits an element's `viewBox` to its width and height, which `sized` gives in the case of a symbol. */
function viewOf(element: XmlElement, sized = element): Matrix {
  const box = viewBoxOf(element);
  if (!box) return scaling(1);
  const [width, height] = [pixelsIn(sized, 'width', NaN), pixelsIn(sized, 'height', NaN)];
  const fits = [width / box.width, height / box.height].filter((scale) => scale > 0);
  const fitting = element.attributes.preserveAspectRatio ?? '';
  const even = fits.length === 0 ? 1 : fitting.includes('slice') ? Math.max(...fits) : Math.min(...fits);
  const [x = even, y = x] = fitting.includes('none') ? fits : [];
  const margin = (spare: number, axis: string) =>
    fitting.includes(`${axis}Min`) ? 0 : (spare || 0) / (fitting.includes(`${axis}Max`) ? 1 : 2);
  return compose(
    shift(margin(width - x * box.width, 'x'), margin(height - y * box.height, 'Y')),
    scaling(x, y),
    shift(-box.x, -box.y),
  );
}

const WHITE = /^(white|#fff|#ffffff|rgb\(((255|100%)[, ]*){3}\))$/;
const FEW_STRAIGHT_STEPS = /^[^acqst]{1,200}$/i;

const sizeOfView = (element: XmlElement): View =>
  viewBoxOf(element) ?? { width: pixelsIn(element, 'width'), height: pixelsIn(element, 'height') };

/** In square pixels. It is 0 for a page of no stated size. */
function areaOfPage(root: XmlElement): number {
  const { width, height } = sizeOfView(root);
  const [x, , , y] = viewOf(root);
  return width * x * height * y;
}

/** Illustrator writes a space in an id as `_x20_`. */
const unescaped = (id: string) =>
  id.replace(/_x([\dA-F]{2,4})_/g, (_, hex: string) => String.fromCharCode(parseInt(hex, 16)));

/** A transform in a style outranks the attribute, and has units. */
const transformOf = ({ attributes: { style, transform } }: XmlElement) =>
  /(?:^|;)\s*transform\s*:([^;]*)/.exec(style ?? '')?.[1]?.replace(/px|deg/g, '') ?? transform;

function* drawingOf(root: XmlElement, scale: number): Steps<Drawing> {
  const drawing: Drawing = { strokes: [], labels: [], hiddenLayers: new Set() };
  const all = [root];
  for (const { children } of all) for (const child of children) all.push(child);
  const byId = new Map<string, XmlElement>(
    all.flatMap((element) =>
      element.attributes.id ? [[`#${element.attributes.id}`, element] as const] : [],
    ),
  );
  const styleOf = styleFinder(all.flatMap(({ name, text }) => (name === 'style' ? text : [])).join('\n'));
  const spend = budgetOf(MOST_ELEMENTS);
  const shapes = new Map<XmlElement, Shape[]>();
  let visited = 0;
  const done = (more = 0) => Math.min(1, (visited - 1 + more) / all.length);

  const page = areaOfPage(root) * scale ** 2;

  function* draw(element: XmlElement, place: Place): Steps {
    const { matrix, style, name } = place;
    const isFilled = isPaint(style.fill ?? 'black');
    if (style.visibility === 'hidden') return;
    if (style.stroke === 'none' && !isFilled) return;
    if (isPaint(style.stroke) && [element.attributes.width, element.attributes.height].join().includes('%'))
      throw new Refusal(
        'An outline is a percentage of a page that has no size. Set the page’s size and export again.',
      );
    const drawn = shapes.get(element) ?? (yield* stage(done(), done(1), shapesOf(element)));
    shapes.set(element, drawn);
    spend(drawn.length);
    // A fill shows as a closed shape, even where its path is left open.
    const isPatch = isPaint(style.fill) && !isPaint(style.stroke);
    const pen = `${style.stroke} ${style['stroke-dasharray'] ?? 'none'}`;
    const { d = '', points = '' } = element.attributes;
    const mayBeBackground =
      !isPaint(style.stroke) && (element.name === 'rect' || FEW_STRAIGHT_STEPS.test(d + points));
    for (const { curve, closed } of drawn) {
      // What fills the page and has no line is the paper if it is white. Otherwise it is asked about, as a border is.
      const isBackground = mayBeBackground && inRange(areaOf([...curve(matrix)].flat()) / page, 0.98, 1.5);
      if (isBackground && WHITE.test(style.fill ?? '')) continue;
      const layer = isBackground ? 'Page' : place.layer;
      drawing.strokes.push({ curve, closed: closed || isPatch, matrix, layer, name, style: pen });
    }
  }

  function* visit(element: XmlElement, outer: Place, usedBy?: XmlElement): Steps {
    spend(1);
    if (visited++ % 8 === 0) yield done();
    if (outer.depth > DEEPEST) throw damaged('a group contains itself');
    const { name: tag, attributes, children } = element;
    resolvePercentages(element, outer.view);
    const style = { ...outer.style, ...styleOf(element) };
    const given = attributes['inkscape:label'] ?? attributes['data-name'] ?? unescaped(attributes.id ?? '');
    const isLayer = tag === 'g' && (attributes['inkscape:groupmode'] === 'layer' || outer.depth === 1);
    const layer = given && (isLayer || roleOf(given)) ? given : outer.layer;
    if (style.display === 'none' || Number(style.opacity) === 0) {
      if (isLayer && children.length > 0) drawing.hiddenLayers.add(layer);
      return;
    }
    // FreeSewing says what a line is only by the name of its arrowhead.
    const arrow = attributes['marker-start'] ?? '';
    if (arrow.includes('cutonfold')) throw halfDrawn();
    const isName = given && element !== root && !MADE_UP.test(given) && !roleOf(given);
    const transform = transformOf(element);
    const matrix = transform ? compose(outer.matrix, matrixOf(transform)) : outer.matrix;
    const place = {
      ...outer,
      matrix,
      style,
      layer,
      name: isName ? given : outer.name,
      depth: outer.depth + 1,
    };
    if (arrow.includes('grainline')) place.layer = 'Grain';
    const moved = () => compose(matrix, shift(pixelsIn(element, 'x'), pixelsIn(element, 'y')));

    if (tag === 'use') {
      const used = byId.get(attributes.href ?? attributes['xlink:href'] ?? '');
      if (used) yield* visit(used, { ...place, matrix: moved() }, element);
    } else if (GROUPS.includes(tag) || (tag === 'symbol' && usedBy)) {
      if (tag === 'svg') place.matrix = compose(moved(), viewOf(element));
      if (tag === 'symbol') place.matrix = compose(matrix, viewOf(element, usedBy));
      if (tag === 'svg' || tag === 'symbol') place.view = sizeOfView(element);
      for (const child of children) yield* visit(child, place);
    } else if (tag === 'text') {
      const anchor = attributes.x === undefined ? (children[0] ?? element) : element;
      const at = apply(matrix, pixelsIn(anchor, 'x'), pixelsIn(anchor, 'y'));
      drawing.labels.push({ text: textOf(element), at });
    } else yield* draw(element, place);
  }

  // An SVG's y runs down the page, so it is turned over to keep each piece the way that it is seen.
  yield* visit(root, {
    matrix: scaling(scale, -scale),
    style: {},
    layer: 'Layer 1',
    depth: 0,
    view: { width: 0, height: 0 },
  });
  return drawing;
}

/** What a file's pixel measures. Illustrator's is a point, and Inkscape had 90 to the inch before 0.92. */
function scaleOf(root: XmlElement, start: string): Pick<Design, 'unit' | 'units'> & { scale: number } {
  const { width, height, 'inkscape:version': inkscape, 'data-name': layerName } = root.attributes;
  const isReal = (lengthIn(width) ?? lengthIn(height))?.isReal;
  const pixel = /^0\.(4|91)/.test(inkscape ?? '') && !(isReal && viewBoxOf(root)) ? 96 / 90 : 1;
  if (isReal) return { unit: 'mm', units: [], scale: (pixel * mmPer('in')) / 96 };
  const isIllustrator = layerName !== undefined || start.includes('Adobe Illustrator');
  if (inkscape && !isIllustrator) return { unit: 'px', units: UNITS, scale: pixel };
  // Each keeps the other's name in a file, so one that has been through both could be in either's pixels.
  return { unit: isIllustrator && !inkscape ? 'pt' : undefined, units: UNITS, scale: 1 };
}

/** `start` is the beginning of the file's text, where a comment may name the program that wrote it. */
export function* svgDesign(root: XmlElement, start: string): Steps<Design> {
  const { scale, unit, units } = scaleOf(root, start);
  const drawing = yield* drawingOf(root, scale);
  if (drawing.strokes.length === 0 && drawing.hiddenLayers.size === 0)
    throw new Refusal('This drawing has no outlines. If it holds a picture, trace that and export again.');
  return cadDesign(drawing, { unit, units });
}
