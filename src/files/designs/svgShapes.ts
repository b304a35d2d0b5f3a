import { chunk } from 'es-toolkit/array';
import svgPath from 'svgpath';
import { pointAt, type Point } from '../../geometry';
import { fineSag, flatten } from '../../geometry/arcs';
import { apply, applyToAll, compose, scaling, turning, type Matrix } from '../../geometry/matrix';
import { bezier } from '../../geometry/splines';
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

/** A length in pixels, and whether it was given in a unit of the real world. A percentage gives nothing. */
export function lengthIn(text: string | undefined) {
  const [, number, unit = ''] =
    /^([-+\d.]+(?:e[-+]?\d+)?)\s*(px|pt|pc|in|cm|mm)?$/.exec(text?.trim().toLowerCase() ?? '') ?? [];
  const pixels = Number(number) * (PIXELS[unit] ?? NaN);
  return Number.isFinite(pixels) ? { pixels, isReal: unit !== '' && unit !== 'px' } : undefined;
}

export const pixelsIn = ({ attributes }: XmlElement, name: string, otherwise = 0) =>
  lengthIn(attributes[name])?.pixels ?? otherwise;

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
      const half = (way: number) => `a${rx} ${ry} 0 0 1 ${2 * way * rx} 0`;
      return `M${at('cx') - rx} ${at('cy')}${half(1)}${half(-1)}Z`;
    }
    default:
      return '';
  }
}

type Step = (toMm: Matrix) => Point[];

/** An elliptical arc is a circular one, seen through the matrix that stretches the unit circle to its ellipse. */
function arcStep(
  from: Point,
  [rx = 0, ry = 0, degrees = 0, isLarge, isPositive, x = 0, y = 0]: number[],
): Step {
  if (!rx || !ry) return (toMm) => [apply(toMm, x, y)];
  const angle = (degrees * Math.PI) / 180;
  const toCircle = compose(scaling(1 / Math.abs(rx), 1 / Math.abs(ry)), turning(-angle));
  const [[x0, y0], [x1, y1]] = [apply(toCircle, ...from), apply(toCircle, x, y)];
  const half = Math.asin(Math.min(1, Math.hypot(x1 - x0, y1 - y0) / 2));
  const bulge = Math.tan((isLarge ? Math.PI - half : half) / 2) * (isPositive ? 1 : -1);
  const stretch = compose(turning(angle), scaling(Math.abs(rx), Math.abs(ry)));
  const ends = [
    { x: x0, y: y0, bulge },
    { x: x1, y: y1 },
  ];
  return (toMm) => [...flatten(ends, false, compose(toMm, stretch), fineSag).slice(1, -1), apply(toMm, x, y)];
}

function stepOf(command: string, values: number[], from: Point): Step {
  if (command === 'A') return arcStep(from, values);
  const pairs = command === 'H' ? [...values, from[1]] : command === 'V' ? [from[0], ...values] : values;
  const points = chunk(pairs, 2).map(([x = 0, y = 0]): Point => [x, y]);
  return points.length > 1
    ? (toMm) => bezier(applyToAll(toMm, [from, ...points]))
    : (toMm) => applyToAll(toMm, points);
}

/** The lines that an element draws, one for each subpath. */
export function shapesOf(element: XmlElement): Pick<Stroke, 'curve' | 'closed'>[] {
  const path = svgPath(pathOf(element));
  if (path.err) throw damaged(`the points of a ${element.name} cannot be read`);
  const subpaths: { steps: Step[]; closed: boolean }[] = [];
  path
    .abs()
    .unshort()
    .iterate(([command, ...values], _, x, y) => {
      const last = subpaths.at(-1);
      if (command === 'M') subpaths.push({ steps: [stepOf(command, values, [x, y])], closed: false });
      else if (command === 'Z' && last) last.closed = true;
      else if (last && !last.closed) last.steps.push(stepOf(command, values, [x, y]));
      // A line that follows a closed subpath starts where that one did.
      else
        subpaths.push({
          steps: [stepOf('M', [x, y], [x, y]), stepOf(command, values, [x, y])],
          closed: false,
        });
    });
  return subpaths.map(({ steps, closed }) => ({
    closed,
    *curve(toMm) {
      for (let from = 0; from < steps.length; from += STEPS_A_RUN)
        yield steps.slice(from, from + STEPS_A_RUN).flatMap((step) => step(toMm));
    },
  }));
}
