import type {
  IArcEntity,
  IDxf,
  IEllipseEntity,
  IEntity,
  IInsertEntity,
  ILineEntity,
  ILwpolylineEntity,
  IMtextEntity,
  IPoint,
  IPolylineEntity,
  ISplineEntity,
  ITextEntity,
} from 'dxf-parser';
import type { Point } from '../../geometry';
import { unitArc, type Vertex } from '../../geometry/arcs';
import { apply, compose, scaling, shift, turning, type Matrix } from '../../geometry/matrix';
import { Refusal } from '../input';
import { damaged, notFlat, tooDetailed } from './design';

const MOST_ENTITIES = 200_000;
const DEEPEST_BLOCK = 16;
const FULL_TURN = 2 * Math.PI;
const AS_DRAWN = scaling(1);

/** A line of the drawing, closed or not. */
export interface Stroke {
  vertices: readonly Vertex[];
  closed: boolean;
  /** For a spline, the vertices are only control points. They show where it is, but not its shape. */
  spline: boolean;
  /** Converts its own coordinates to the drawing's. */
  matrix: Matrix;
  layer: string;
  colour: number | undefined;
  block: string | undefined;
}

/** What model space shows, with every block put in its place. */
export interface Drawing {
  strokes: Stroke[];
  labels: { text: string; at: Point }[];
  /** Layers that are off or frozen and have something on them. */
  hiddenLayers: Set<string>;
}

interface Place {
  matrix: Matrix;
  layer: string;
  block?: string;
  depth: number;
}

type Path = Pick<Stroke, 'vertices' | 'closed' | 'matrix'>;

/** CAD mirrors a flat entity by turning its extrusion down, which reverses its x axis. */
function facing({ x = 0, y = 0, z = 1 }: Partial<IPoint> = {}): Matrix {
  if (Math.hypot(x, y) > 1e-4 * Math.abs(z)) throw notFlat();
  return z < 0 ? scaling(-1, 1) : AS_DRAWN;
}

const facingOf = (entity: ILwpolylineEntity | IArcEntity) =>
  facing({ x: entity.extrusionDirectionX, y: entity.extrusionDirectionY, z: entity.extrusionDirectionZ });

function arcPath(start: number, end: number, matrix: Matrix): Path {
  const sweep = end > start ? end - start : end - start + FULL_TURN;
  return { vertices: unitArc(start, sweep), closed: sweep > FULL_TURN - 1e-6, matrix };
}

function polylinePath(line: IPolylineEntity): Path {
  if (line.is3dPolygonMesh || line.isPolyfaceMesh) throw notFlat();
  const vertices = line.vertices.filter((vertex) => !vertex.splineControlPoint);
  const level = vertices[0]?.z ?? 0;
  if (vertices.some(({ z = 0 }) => Math.abs(z - level) > 1e-3)) throw notFlat();
  const matrix = line.is3dPolyline ? AS_DRAWN : facing(line.extrusionDirection);
  return { vertices, closed: line.shape, matrix };
}

function pathOf(entity: IEntity): Path | undefined {
  switch (entity.type) {
    case 'POLYLINE':
      return polylinePath(entity as IPolylineEntity);
    case 'LWPOLYLINE': {
      const line = entity as ILwpolylineEntity;
      return { vertices: line.vertices, closed: line.shape, matrix: facingOf(line) };
    }
    case 'LINE':
      return { vertices: (entity as ILineEntity).vertices, closed: false, matrix: AS_DRAWN };
    case 'ARC': {
      const arc = entity as IArcEntity;
      const { center, radius, startAngle = 0, endAngle = 0 } = arc;
      if (!center) throw damaged('an arc has no centre');
      return arcPath(
        startAngle,
        endAngle,
        compose(facingOf(arc), [radius, 0, 0, radius, center.x, center.y]),
      );
    }
    case 'ELLIPSE': {
      const {
        center,
        majorAxisEndPoint: axis,
        axisRatio,
        startAngle = 0,
        endAngle = 0,
      } = entity as IEllipseEntity;
      if (!center || !axis) throw damaged('an ellipse has no axis');
      const minor = [-axis.y * axisRatio, axis.x * axisRatio] as const;
      return arcPath(startAngle, endAngle, [axis.x, axis.y, ...minor, center.x, center.y]);
    }
    case 'SPLINE': {
      const { controlPoints, fitPoints, closed } = entity as ISplineEntity;
      return { vertices: fitPoints ?? controlPoints ?? [], closed, matrix: AS_DRAWN };
    }
    case '3DFACE':
      throw notFlat();
    default:
      return undefined;
  }
}

export function drawingOf(dxf: IDxf): Drawing {
  const drawing: Drawing = { strokes: [], labels: [], hiddenLayers: new Set() };
  const blocks = new Map(Object.entries(dxf.blocks ?? {}));
  const layers = new Map(Object.entries(dxf.tables?.layer?.layers ?? {}));
  let budget = MOST_ENTITIES;

  function insert(entity: IInsertEntity, place: Place): void {
    const {
      name,
      position,
      rotation = 0,
      xScale = 1,
      yScale = 1,
      columnSpacing = 0,
      rowSpacing = 0,
    } = entity;
    const block = blocks.get(name);
    if (!block || block.xrefPath)
      throw new Refusal(
        `This drawing places “${name}”, which is not in the file. Bind external references and export again.`,
      );
    if (place.depth > DEEPEST_BLOCK) throw damaged(`the block “${name}” contains itself`);

    const outer = compose(
      place.matrix,
      facing(entity.extrusionDirection),
      shift(position?.x ?? 0, position?.y ?? 0),
      turning((rotation * Math.PI) / 180),
    );
    const inner = compose(
      scaling(xScale, yScale),
      shift(-(block.position?.x ?? 0), -(block.position?.y ?? 0)),
    );
    const columns = Math.max(1, entity.columnCount || 1);
    const copies = columns * Math.max(1, entity.rowCount || 1);
    for (let copy = 0; copy < copies; copy++) {
      const cell = shift((copy % columns) * columnSpacing, Math.floor(copy / columns) * rowSpacing);
      visit(block.entities ?? [], {
        matrix: compose(outer, cell, inner),
        layer: place.layer,
        block: name,
        depth: place.depth + 1,
      });
    }
  }

  function visit(entities: IEntity[], place: Place): void {
    budget -= 1 + entities.length;
    if (budget < 0) throw tooDetailed();
    for (const entity of entities) {
      if (entity.inPaperSpace || entity.visible === false) continue;
      // Layer 0 inside a block stands for the layer that the block is placed on.
      const layer = entity.layer && entity.layer !== '0' ? entity.layer : place.layer;
      const settings = layers.get(layer);
      if (settings?.frozen || (settings?.visible === false && entity.type !== 'INSERT')) {
        drawing.hiddenLayers.add(layer);
      } else if (entity.type === 'INSERT') {
        insert(entity as IInsertEntity, { ...place, layer });
      } else if (entity.type === 'TEXT' || entity.type === 'MTEXT') {
        const at = (entity as ITextEntity).startPoint ?? (entity as IMtextEntity).position;
        const { text } = entity as ITextEntity;
        if (at && text) drawing.labels.push({ text, at: apply(place.matrix, at.x, at.y) });
      } else {
        const path = pathOf(entity);
        if (!path) continue;
        drawing.strokes.push({
          ...path,
          matrix: compose(place.matrix, path.matrix),
          spline: entity.type === 'SPLINE',
          layer,
          colour: entity.colorIndex,
          block: place.block,
        });
      }
    }
  }

  visit(dxf.entities ?? [], { matrix: AS_DRAWN, layer: '0', depth: 0 });
  return drawing;
}
