import { formatSize, mm } from '../domain/lengths';
import type { Edge, Mark, Pattern } from '../domain/pattern';
import { boundsOf, distance, type Point } from '../geometry';
import { apply, turning } from '../geometry/matrix';
import { withAllowances } from './allowances';
import type { Setting } from './assembly';
import { anticlockwise, cutAt, mapFigure, outlineOfEdges, type Figure } from './clothsCut';
import { NARROWEST_CLOTH_MM, seamsAcross, tipsOf } from './clothsSeams';

export { NARROWEST_CLOTH_MM } from './clothsSeams';
export { outlineOfEdges, type Figure } from './clothsCut';

export interface Cutting {
  /** The way the seams run in the drawing, anticlockwise from its x axis. It becomes along the roll. */
  directionDegrees: number;
  /** The overlap. Each side of a seam is allowed half of it. */
  seamMm: number;
  clothWidthMm: number;
  /** `whole` shares the rest between the two outer cloths. From a point, whole cloths go both ways. */
  spacing: 'equal' | 'whole' | { from: Point };
  /**
   * Lays flat one cloth of a surface. It is given the cloth as drawn, anticlockwise, and must keep the order of
   * its edges. Without it the drawing is flat already, and each cloth is only turned to lie along the roll.
   */
  flatten?: (cloth: Figure) => Figure;
}

export interface Cloth {
  pattern: Pattern;
  /** Its finished line in the drawing that it was cut from. */
  place: Point[];
}

const NOTCH_SPACING_MM = 1000;
const MOST_TRIES = 12;

const turnedBy = (degrees: number) => {
  const matrix = turning((degrees * Math.PI) / 180);
  return (point: Point) => apply(matrix, point[0], point[1]);
};

function pointAtShare(line: readonly Point[], share: number): Point[] {
  const steps = line.slice(1).map((to, index) => ({ from: line[index] ?? to, to }));
  let left = share * steps.reduce((sum, { from, to }) => sum + distance(from, to), 0);
  for (const { from, to } of steps) {
    const part = left / distance(from, to);
    if (part <= 1) return [[from[0] + part * (to[0] - from[0]), from[1] + part * (to[1] - from[1])]];
    left -= distance(from, to);
  }
  return [];
}

/** Notches sit off centre along their seam, so that they do not match if a cloth is laid end for end. */
function notchesOf(drawn: Edge, flat: Edge): Mark[] {
  const run = (drawn.points.at(-1)?.[0] ?? 0) - (drawn.points[0]?.[0] ?? 0);
  const count = Math.ceil(Math.abs(run) / NOTCH_SPACING_MM);
  return Array.from({ length: count }, (_, index) => {
    const share = (index + 1 / 3) / count;
    return { kind: 'notch', points: pointAtShare(flat.points, run > 0 ? share : 1 - share) };
  });
}

/** How far the cut line reaches across, less half a seam at each side. */
function reachOf({ edges }: Figure, seamMm: number) {
  const whole = withAllowances(edges);
  const start = (edges[0]?.points[0]?.[1] ?? 0) - (whole.edges[0]?.points[0]?.[1] ?? 0);
  return { low: start + seamMm / 2, high: start + boundsOf(whole.cutLine).maxY - seamMm / 2 };
}

/**
 * Cuts a figure into cloths that fit the roll, in order across the seams, which are named "Seam 1" onwards. A
 * figure that fits already is one cloth. It gives undefined if the cloth is too narrow to do it with no cloth
 * under `NARROWEST_CLOTH_MM`.
 */
export function intoCloths(figure: Figure, cutting: Cutting): Cloth[] | undefined {
  const { directionDegrees, seamMm, clothWidthMm, spacing, flatten } = cutting;
  const [turn, turnBack] = [turnedBy(-directionDegrees), turnedBy(directionDegrees)];
  const turned = mapFigure({ ...figure, edges: anticlockwise(figure.edges) }, turn);
  let { low, high } = reachOf(turned, seamMm);
  const tips = tipsOf(outlineOfEdges(turned.edges));
  const taken = new Set(figure.edges.map(({ name }) => name));

  function layOut(cloth: Figure): Cloth {
    const drawn = mapFigure(cloth, turnBack);
    const flat = flatten ? flatten(drawn) : cloth;
    const notches = cloth.edges.flatMap((edge, index) =>
      taken.has(edge.name) ? [] : notchesOf(edge, flat.edges[index] ?? edge),
    );
    return {
      pattern: withAllowances(flat.edges, [...flat.marks, ...notches]),
      place: outlineOfEdges(drawn.edges),
    };
  }

  // A slope, a curved seam or a hem beside a seam can make a cloth wider than its strip. The strips then narrow.
  for (let tries = 0, pitch = clothWidthMm - seamMm; tries < MOST_TRIES; tries++) {
    const start = typeof spacing === 'string' ? spacing : turn(spacing.from)[1];
    const seams = seamsAcross({ low, high, pitch, tips }, start);
    if (!seams) return undefined;
    let number = 0;
    const strips = cutAt(turned, seams, () => {
      while (taken.has(`Seam ${++number}`));
      return { name: `Seam ${number}`, finish: 'seam', allowanceMm: seamMm / 2, points: [] };
    });

    const cloths: Cloth[] = [];
    const allFit = strips.every((strip, index) =>
      strip.every((figureOfCloth) => {
        const cloth = layOut(figureOfCloth);
        cloths.push(cloth);
        const over = boundsOf(cloth.pattern.cutLine).maxY - clothWidthMm;
        if (mm(over) <= 0) return true;
        // A mitre that stands out from an outer cloth costs that cloth alone.
        if (!flatten && tries < 2 && index === 0) low -= over;
        else if (!flatten && tries < 2 && index === seams.length) high += over;
        else pitch = (seams[index] ?? high) - (seams[index - 1] ?? low) - Math.max(over, 2 ** tries);
        return false;
      }),
    );
    if (allFit) return cloths;
  }
  return undefined;
}

/** Why `intoCloths` gave nothing. */
export const tooNarrowToSeam = ({ clothWidths, system }: Setting) =>
  `Cloth ${formatSize(clothWidths.body, system)} wide cannot make this without a piece under ${formatSize(mm(NARROWEST_CLOTH_MM), system)} wide.`;
