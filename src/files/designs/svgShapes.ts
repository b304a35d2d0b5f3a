import {
  SVGPathData,
  SVGPathDataParser,
  SVGPathDataTransformer,
  type CommandA,
  type SVGCommand,
} from 'svg-pathdata';
import svgPath from 'svgpath';
import { pointAt, type Point } from '../../geometry';
import { fineSag, flatten } from '../../geometry/arcs';
import { apply, applyToAll, compose, scaling, turning, type Matrix } from '../../geometry/matrix';
import { bezier } from '../../geometry/splines';
import type { Steps } from '../../longWork';
import { damaged } from './design';
import type { Stroke } from './strokes';
import type { XmlElement } from './xml';

const PIXELS: Record<string, number> = {
  '': 1,
  px: 1,
  pt: 96 / 72,
  pc: 16,
  in: 96,
  cm: 96 / 2.54,
  mm: 96 / 25.4,
};
const STEPS_A_RUN = 50;
const CHARACTERS_A_STEP = 2000;

/** A length in pixels, and whether it was given in a unit of the real world. A percentage gives nothing. */
export function lengthIn(text: string | undefined) {
  const [, number, unit = ''] =
    /^([-+\d.]+(?:e[-+]?\d+)?)\s*(px|pt|pc|in|cm|mm)?$/.exec(text?.trim().toLowerCase() ?? '') ?? [];
  const pixels = Number(number) * (PIXELS[unit] ?? NaN);
  return Number.isFinite(pixels) ? { pixels, isReal: unit !== '' && unit !== 'px' } : undefined;
}

export const pixelsIn = ({ attributes }: XmlElement, name: string, otherwise = 0) =>
  lengthIn(attributes[name])?.pixels ?? otherwise;

export type View = Record<'width' | 'height', number>;

/** Rewrites an element's percentages as lengths, where the view that it lies in has a size. */
export function resolvePercentages({ attributes }: XmlElement, { width, height }: View): void {
  for (const name in attributes) {
    const value = attributes[name];
    if (!value?.endsWith('%') || !/^([cr]?[xy][12]?|r|width|height)$/.test(name)) continue;
    const whole =
      name === 'r' ? Math.hypot(width, height) / Math.SQRT2 : /x|width/.test(name) ? width : height;
    if (whole > 0) attributes[name] = String((parseFloat(value) * whole) / 100);
  }
}

/** The matrix of a `transform` attribute, found from where it takes three points. */
export function matrixOf(transform: string): Matrix {
  const points: Point[] = [];
  svgPath('M0 0L1 0L0 1')
    .transform(transform)
    .iterate((segment) => void points.push([Number(segment[1]), Number(segment[2])]));
  const [[e, f], [a, b], [c, d]] = [pointAt(points, 0), pointAt(points, 1), pointAt(points, 2)];
  return [a - e, b - f, c - e, d - f, e, f];
}

function rectangle(element: XmlElement): string {
  const at = (name: string) => pixelsIn(element, name);
  const [x, y, width, height] = [at('x'), at('y'), at('width'), at('height')];
  if (!(width > 0 && height > 0)) return '';
  const rx = Math.min(width / 2, pixelsIn(element, 'rx', at('ry')));
  const ry = Math.min(height / 2, pixelsIn(element, 'ry', at('rx')));
  const corner = (across: number, down: number) => `a${rx} ${ry} 0 0 1 ${across * rx} ${down * ry}`;
  const [right, bottom] = [x + width, y + height];
  return `M${x + rx} ${y}H${right - rx}${corner(1, 1)}V${bottom - ry}${corner(-1, 1)}H${x + rx}${corner(-1, -1)}V${y + ry}${corner(1, -1)}Z`;
}

/** Any shape as path data. */
function pathOf(element: XmlElement): string {
  const at = (name: string) => pixelsIn(element, name);
  const { d = '', points = '' } = element.attributes;
  switch (element.name) {
    case 'path':
      return d;
    case 'rect':
      return rectangle(element);
    case 'line':
      return `M${at('x1')} ${at('y1')}L${at('x2')} ${at('y2')}`;
    case 'polyline':
    case 'polygon':
      return points.trim() && `M${points.replace(/,\s*$/, '')}${element.name === 'polygon' ? 'Z' : ''}`;
    case 'circle':
    case 'ellipse': {
      const [rx, ry] = [pixelsIn(element, 'rx', at('r')), pixelsIn(element, 'ry', at('r'))];
      if (!(rx > 0 && ry > 0)) return '';
      const half = (way: number) => `a${rx} ${ry} 0 0 1 ${2 * way * rx} 0`;
      return `M${at('cx') - rx} ${at('cy')}${half(1)}${half(-1)}Z`;
    }
    default:
      return '';
  }
}

type Step = (toMm: Matrix) => Point[];

/** An elliptical arc is a circular one, seen through the matrix that stretches the unit circle to its ellipse. */
function arcStep(from: Point, arc: CommandA): Step {
  const { rX: rx, rY: ry, xRot: degrees, lArcFlag: isLarge, sweepFlag: isPositive, x, y } = arc;
  if (!rx || !ry) return (toMm) => [apply(toMm, x, y)];
  const angle = (degrees * Math.PI) / 180;
  const toCircle = compose(scaling(1 / rx, 1 / ry), turning(-angle));
  const [[x0, y0], [x1, y1]] = [apply(toCircle, ...from), apply(toCircle, x, y)];
  const half = Math.asin(Math.min(1, Math.hypot(x1 - x0, y1 - y0) / 2));
  const bulge = Math.tan((isLarge ? Math.PI - half : half) / 2) * (isPositive ? 1 : -1);
  const stretch = compose(turning(angle), scaling(rx, ry));
  const ends = [
    { x: x0, y: y0, bulge },
    { x: x1, y: y1 },
  ];
  return (toMm) => [...flatten(ends, false, compose(toMm, stretch), fineSag).slice(1, -1), apply(toMm, x, y)];
}

const straightTo =
  (to: Point): Step =>
  (toMm) => [apply(toMm, to[0], to[1])];

function stepOf(command: SVGCommand, from: Point, to: Point): Step {
  if (command.type === SVGPathData.ARC) return arcStep(from, command);
  if (!('x1' in command)) return straightTo(to);
  const controls: Point[] = [from, [command.x1, command.y1]];
  if ('x2' in command) controls.push([command.x2, command.y2]);
  return (toMm) => bezier(applyToAll(toMm, [...controls, to]));
}

export type Shape = Pick<Stroke, 'curve' | 'closed'>;

/** The lines that an element draws, one for each subpath. */
export function* shapesOf(element: XmlElement): Steps<Shape[]> {
  const subpaths: { start: Point; steps: Step[]; closed: boolean }[] = [];
  let at: Point = [0, 0];
  const begin = (start: Point) => subpaths.push({ start, steps: [straightTo(start)], closed: false });
  const [absolute, spelledOut] = [SVGPathDataTransformer.TO_ABS(), SVGPathDataTransformer.NORMALIZE_ST()];
  function take(given: SVGCommand): void {
    const command = spelledOut(absolute(given) as SVGCommand) as SVGCommand;
    const last = subpaths[subpaths.length - 1];
    const to: Point = ['x' in command ? command.x : at[0], 'y' in command ? command.y : at[1]];
    if (command.type === SVGPathData.CLOSE_PATH && last) {
      last.closed = true;
      at = last.start;
      return;
    }
    if (command.type === SVGPathData.MOVE_TO) begin(to);
    else {
      // A line that follows a closed subpath starts where that one did.
      if (last?.closed !== false) begin(at);
      subpaths[subpaths.length - 1]?.steps.push(stepOf(command, at, to));
    }
    at = to;
  }

  const path = pathOf(element);
  const parser = new SVGPathDataParser();
  try {
    for (let from = 0; from < path.length; from += CHARACTERS_A_STEP) {
      if (from > 0) yield from / path.length;
      parser.parse(path.slice(from, from + CHARACTERS_A_STEP)).forEach(take);
    }
    parser.finish().forEach(take);
  } catch {
    throw damaged(`the points of a ${element.name} cannot be read`);
  }
  return subpaths.map(({ steps, closed }) => ({
    closed,
    *curve(toMm) {
      for (let from = 0; from < steps.length; from += STEPS_A_RUN)
        yield steps.slice(from, from + STEPS_A_RUN).flatMap((step) => step(toMm));
    },
  }));
}
