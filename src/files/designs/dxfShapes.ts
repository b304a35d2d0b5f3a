import { boundsOf, sizeOf, type Point } from '../../geometry';
import { fineSag, flatten, unitArc, type Vertex } from '../../geometry/arcs';
import { applyToAll, compose, scaling, type Matrix } from '../../geometry/matrix';
import { bezier, clampedKnots, spansOf, splineThrough } from '../../geometry/splines';
import { Refusal } from '../input';
import { damaged, notFlat } from './design';
import { DxfRecord } from './dxfRecords';
import type { Curve, Stroke } from './strokes';

const FULL_TURN = 2 * Math.PI;
const AS_DRAWN = scaling(1);
const HIGHEST_DEGREE = 11;
/** A line that rises by less than this share of its size is flat enough: its length is right to 1 part in 5,000. */
const FLAT = 0.02;
/** A rise of less than this many units is rounding. */
const LEVEL = 1e-3;
const VERTICES_A_RUN = 2000;

const POLYLINE = { closed: 1, inSpace: 8, mesh: 16 | 64 };
const SPLINE_FRAME_VERTEX = 16;

const HATCH = { path: 92, isPolyline: 2, edge: 72, pattern: 75 };
const HATCH_EDGES = ['LWPOLYLINE', 'LINE', 'ARC', 'ELLIPSE', 'SPLINE'];
/** In a hatch, a spline has other codes for its degree and its weights. */
const AS_SPLINE: Record<number, number> = { 94: 71, 42: 41 };

export type Shape = Pick<Stroke, 'curve' | 'closed' | 'matrix'>;

export const radians = (degrees: number) => (degrees * Math.PI) / 180;

/** CAD mirrors a flat entity by turning its extrusion down, which reverses its x axis. */
export function facingOf(entity: DxfRecord): Matrix {
  const z = entity.number(230, 1);
  if (Math.hypot(...entity.point(210)) > FLAT * Math.abs(z)) throw notFlat();
  return z < 0 ? scaling(-1, 1) : AS_DRAWN;
}

function checkFlat(heights: readonly number[], points: () => Point[]): void {
  const [level = 0] = heights;
  const rise = heights.reduce((most, height) => Math.max(most, Math.abs(height - level)), 0);
  if (rise > LEVEL && rise > FLAT * sizeOf(boundsOf(points()))) throw notFlat();
}

const straight = (...points: Point[]): Shape => ({
  curve: (toMm) => [applyToAll(toMm, points)],
  closed: false,
  matrix: AS_DRAWN,
});

function through(vertices: readonly Vertex[], closed: boolean, matrix: Matrix): Shape {
  const path = closed ? [...vertices, ...vertices.slice(0, 1)] : vertices;
  function* curve(toMm: Matrix) {
    for (let from = 0; from < path.length; from += VERTICES_A_RUN)
      yield flatten(path.slice(from, from + VERTICES_A_RUN + 1), false, toMm, fineSag);
  }
  return { curve, closed, matrix };
}

/** Part of the unit circle, which `matrix` stretches and places. */
function arc(start: number, end: number, matrix: Matrix): Shape {
  const sweep = (((end - start) % FULL_TURN) + FULL_TURN) % FULL_TURN;
  // A whole ellipse ends at 2π, which its file may have rounded up.
  const isWhole = sweep === 0 || Math.abs(end - start - FULL_TURN) < 1e-4;
  return { ...through(unitArc(start, isWhole ? FULL_TURN : sweep), false, matrix), closed: isWhole };
}

function lightPolyline(line: DxfRecord, closed = line.hasFlag(POLYLINE.closed)): Shape {
  const vertices: Vertex[] = [];
  line.codes.forEach((code, index) => {
    const last = vertices[vertices.length - 1];
    if (code === 10) vertices.push({ x: line.numberAt(index), y: NaN, bulge: 0 });
    else if (last && code === 20) last.y = line.numberAt(index);
    else if (last && code === 42) last.bulge = line.numberAt(index);
  });
  // Some programs count the first point of a closed line twice.
  if (line.number(90) > vertices.length + 1)
    throw damaged(`the polyline at line ${line.line} miscounts its points`);
  return through(vertices, closed, facingOf(line));
}

function polyline(line: DxfRecord): Shape {
  if (line.hasFlag(POLYLINE.mesh)) throw notFlat();
  const members = line.members.filter((vertex) => !vertex.hasFlag(SPLINE_FRAME_VERTEX));
  checkFlat(
    members.map((vertex) => vertex.number(30)),
    () => members.map((vertex) => vertex.point(10)),
  );
  return through(
    members.map((vertex) => ({
      x: vertex.number(10, NaN),
      y: vertex.number(20, NaN),
      bulge: vertex.number(42),
    })),
    line.hasFlag(POLYLINE.closed),
    line.hasFlag(POLYLINE.inSpace) ? AS_DRAWN : facingOf(line),
  );
}

/** A spline is given by its control points, or else only by points that it passes through. */
function spline(entity: DxfRecord): Shape {
  const [controls, fits] = [entity.points(10), entity.points(11)];
  checkFlat(entity.numbers(30), () => controls);
  checkFlat(entity.numbers(31), () => fits);
  if (controls.length === 0) {
    const closed = entity.hasFlag(POLYLINE.closed);
    const direction = (code: number) => (entity.point(code).some(Boolean) ? entity.point(code) : undefined);
    const curve: Curve = function* (toMm) {
      for (const span of splineThrough(fits, closed, [direction(12), direction(13)]))
        yield bezier(applyToAll(toMm, span));
    };
    return { curve, closed, matrix: AS_DRAWN };
  }

  const degree = Math.min(entity.number(71, 3), controls.length - 1);
  const [given, weighed] = [entity.numbers(40), entity.numbers(41)];
  const isCurve = Number.isInteger(degree) && degree >= 1 && degree <= HIGHEST_DEGREE;
  const knots = given.length > 0 || !isCurve ? given : clampedKnots(controls.length, degree);
  if (
    !isCurve ||
    knots.length !== controls.length + degree + 1 ||
    knots.some((knot, i) => knot < (knots[i - 1] ?? knot))
  )
    throw damaged(`the knots of the spline at line ${entity.line} do not match its points`);
  const weights = weighed.length === controls.length ? weighed : undefined;
  return {
    curve: (toMm) => spansOf({ degree, knots, weights, controls: applyToAll(toMm, controls) }),
    closed: false,
    matrix: AS_DRAWN,
  };
}

function shapeOf(entity: DxfRecord): Shape | undefined {
  switch (entity.type) {
    case 'POINT':
      return straight(entity.point(10));
    case 'LINE': {
      const ends = [entity.point(10), entity.point(11)];
      checkFlat([entity.number(30), entity.number(31)], () => ends);
      return straight(...ends);
    }
    case 'LWPOLYLINE':
      return lightPolyline(entity);
    case 'POLYLINE':
      return polyline(entity);
    case 'CIRCLE':
    case 'ARC': {
      const radius = entity.number(40);
      const matrix = compose(facingOf(entity), [radius, 0, 0, radius, ...entity.point(10)]);
      return arc(radians(entity.number(50)), radians(entity.number(51)), matrix);
    }
    case 'ELLIPSE': {
      // An ellipse is placed in the drawing's own axes, and its extrusion only gives the way that it runs.
      const [x, y] = entity.point(11);
      const ratio = entity.number(40, 1) * facingOf(entity)[0];
      return arc(entity.number(41), entity.number(42), [x, y, -y * ratio, x * ratio, ...entity.point(10)]);
    }
    case 'SPLINE':
      return spline(entity);
    case 'REGION':
      throw new Refusal('An outline in this drawing is a region. Explode it into lines and export again.');
    case '3DFACE':
    case '3DSOLID':
    case 'MESH':
    case 'SURFACE':
      throw notFlat();
    default:
      return undefined;
  }
}

/** The edges of a hatch's boundary, each as a record of its own. */
function edgesOf(hatch: DxfRecord): DxfRecord[] {
  const edges: DxfRecord[] = [];
  let isPolyline = false;
  for (const [index, code] of hatch.codes.entries()) {
    if (code === HATCH.pattern) break;
    if (code === HATCH.path) isPolyline = (hatch.numberAt(index) & HATCH.isPolyline) !== 0;
    if (code === (isPolyline ? HATCH.path : HATCH.edge))
      edges.push(new DxfRecord(HATCH_EDGES[isPolyline ? 0 : hatch.numberAt(index)] ?? '', hatch.line));
    const edge = edges.at(-1);
    edge?.codes.push(edge.type === 'SPLINE' ? (AS_SPLINE[code] ?? code) : code);
    edge?.values.push(hatch.values[index] ?? '');
  }
  return edges;
}

function shapeOfEdge(edge: DxfRecord): Shape | undefined {
  if (edge.type === 'LWPOLYLINE') return lightPolyline(edge, true);
  if (edge.type !== 'ARC' && edge.type !== 'ELLIPSE') return shapeOf(edge);
  const [x, y, ratio] = edge.type === 'ARC' ? [edge.number(40), 0, 1] : [...edge.point(11), edge.number(40)];
  // Its ends are true angles, measured the way that it runs, and not those of the circle before it is squashed.
  function onCircle(code: number): number {
    const angle = radians(edge.number(code));
    const [cos, sin] = [Math.cos(angle), Math.sin(angle)];
    return angle + Math.atan2((1 - ratio) * sin * cos, ratio * cos ** 2 + sin ** 2);
  }
  const across = edge.number(73, 1) ? ratio : -ratio;
  return arc(onCircle(50), onCircle(51), [x, y, -y * across, x * across, ...edge.point(10)]);
}

/** The lines that an entity draws. Hatching gives its boundary, and text and dimensions give none. */
export function shapesOf(entity: DxfRecord): Shape[] {
  if (entity.type === 'HATCH')
    return edgesOf(entity)
      .flatMap((edge) => shapeOfEdge(edge) ?? [])
      .map((shape) => ({ ...shape, matrix: compose(facingOf(entity), shape.matrix) }));
  const shape = shapeOf(entity);
  return shape ? [shape] : [];
}
