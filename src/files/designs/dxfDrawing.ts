import { apply, compose, scaling, shift, turning, type Matrix } from '../../geometry/matrix';
import type { Steps } from '../../longWork';
import { Refusal } from '../input';
import { budgetOf, damaged } from './design';
import type { Dxf, DxfRecord } from './dxfRecords';
import { facingOf, radians, shapesOf, type Shape } from './dxfShapes';
import type { Drawing, Label, Stroke } from './strokes';

const MOST_ENTITIES = 300_000;
const DEEPEST_BLOCK = 16;
const FROZEN_LAYER = 1;
const EXTERNAL_BLOCK = 4;
const BY_LAYER = 256;

export interface DxfStroke extends Stroke {
  colour: number;
}

/** One placing of a block in model space. */
export interface Placed {
  name: string;
  strokes: DxfStroke[];
  labels: Label[];
}

/** What model space shows, with every block put in its place. */
export interface DxfDrawing extends Drawing<DxfStroke> {
  placed: Placed[];
}

interface Place {
  matrix: Matrix;
  layer: string;
  block?: string;
  depth: number;
}

/** Before 2007, a DXF writes a letter outside its code page as `\U+00E9`. */
const unescaped = (text: string) =>
  text.replace(/\\U\+([\da-f]{4})/gi, (_, hex: string) => String.fromCharCode(parseInt(hex, 16)));

const contentOf = ({ values, members }: DxfRecord): string => [...values, ...members.map(contentOf)].join();

/** Where an INSERT puts each copy of its block. */
function* copiesOf(insert: DxfRecord, block: DxfRecord): Generator<Matrix> {
  const outer = compose(facingOf(insert), shift(...insert.point(10)), turning(radians(insert.number(50))));
  const inner = compose(
    scaling(insert.number(41, 1), insert.number(42, 1)),
    shift(-block.number(10), -block.number(20)),
  );
  for (let row = 0; row < Math.max(1, insert.number(71)); row++)
    for (let column = 0; column < Math.max(1, insert.number(70)); column++)
      yield compose(outer, shift(column * insert.number(44), row * insert.number(45)), inner);
}

export function* drawingOf({ blocks, layers, entities: modelSpace }: Dxf): Steps<DxfDrawing> {
  const drawing: DxfDrawing = { strokes: [], labels: [], hiddenLayers: new Set(), placed: [] };
  const { strokes, labels, placed } = drawing;
  const spend = budgetOf(MOST_ENTITIES);
  // A block that is placed many times is worked out once.
  const shapes = new Map<DxfRecord, Shape[]>();
  const placings = new Map<DxfRecord[], number>();

  function* insert(entity: DxfRecord, { matrix, layer, depth }: Place): Steps {
    const name = unescaped(entity.text(2) ?? '');
    // Blocks that share a name are placed in turn.
    const namesakes = blocks.get(entity.key()) ?? [];
    const turn = placings.get(namesakes) ?? 0;
    placings.set(namesakes, turn + 1);
    const block = namesakes[turn % namesakes.length];
    if (!block || block.hasFlag(EXTERNAL_BLOCK))
      throw new Refusal(
        `This drawing places “${name}”, which is not in the file. Bind external references and export again.`,
      );
    if (depth > DEEPEST_BLOCK) throw damaged(`the block “${name}” contains itself`);
    for (const copy of copiesOf(entity, block)) {
      const [strokesBefore, labelsBefore] = [strokes.length, labels.length];
      yield* visit(block.members, { matrix: compose(matrix, copy), layer, block: name, depth: depth + 1 });
      if (depth === 0)
        placed.push({ name, strokes: strokes.slice(strokesBefore), labels: labels.slice(labelsBefore) });
    }
  }

  function draw(entity: DxfRecord, layer: string, { matrix, block, depth }: Place): void {
    if (entity.type === 'TEXT' || entity.type === 'MTEXT' || entity.type === 'ATTRIB') {
      labels.push({ text: unescaped(entity.text(1) ?? ''), at: apply(matrix, ...entity.point(10)) });
      return;
    }
    const drawn = shapes.get(entity) ?? shapesOf(entity);
    if (depth > 0) shapes.set(entity, drawn);
    // Hatching counts as a note on any layer, so its boundary is offered only where no line was drawn there.
    const isHatch = entity.type === 'HATCH';
    for (const shape of drawn) {
      const colour = entity.number(62, BY_LAYER);
      const lineType = isHatch ? entity.line : (entity.text(6)?.toUpperCase() ?? 'BYLAYER');
      strokes.push({
        curve: shape.curve,
        closed: shape.closed,
        matrix: depth > 0 ? compose(matrix, shape.matrix) : shape.matrix,
        layer: isHatch ? 'Hatching' : layer,
        colour,
        name: block,
        style: `${depth > 0 ? placed.length : ''} ${colour} ${lineType}`,
      });
    }
  }

  function* visit(entities: readonly DxfRecord[], place: Place): Steps {
    spend(1 + entities.length);
    for (const [index, entity] of entities.entries()) {
      if (index % 32 === 0) yield place.depth === 0 ? index / entities.length : undefined;
      const isOnPaper = place.depth === 0 && entity.number(67) === 1;
      if (isOnPaper || entity.number(60) === 1 || entity.type === 'SEQEND') continue;
      // Layer 0 inside a block stands for the layer that the block is placed on.
      const own = entity.text(8) || '0';
      const layer = own === '0' ? place.layer : own;
      const settings = layers.get(layer.toUpperCase());
      const isOff = settings && settings.number(62) < 0 && entity.type !== 'INSERT';
      if (isOff || settings?.hasFlag(FROZEN_LAYER)) drawing.hiddenLayers.add(layer);
      else if (entity.type === 'INSERT') yield* insert(entity, { ...place, layer });
      else draw(entity, layer, place);
    }
  }

  yield* visit(modelSpace, { matrix: scaling(1), layer: '0', depth: 0 });
  for (const [namesakes, count] of placings)
    if (count % namesakes.length !== 0 && new Set(namesakes.map(contentOf)).size > 1)
      throw damaged(`several blocks are called “${namesakes[0]?.text(2)}”`);
  return drawing;
}
