import { uniq } from 'es-toolkit/array';
import { memoize } from 'es-toolkit/function';
import { countOf, nameSome } from '../../domain/text';
import { areaOf, boundsOf, sizeOf, type Outline } from '../../geometry';
import { loopsAtCrossing } from '../../geometry/crossings';
import { joinLines, type Loop } from '../../geometry/joining';
import { sourceOf, type Strand } from '../../geometry/network';
import { inStages, inTurn, stage } from '../../geometry/steps';
import type { Steps } from '../../longWork';
import { contourOf, nest, ownerFinder, probeOf, touches, type Contour } from './contours';
import { halfDrawn, tooDetailed, TOUCHING_MM, type Design, type Tracing } from './design';
import { figuresOf, markOn, type Holdings } from './figures';
import { roleOf, sizesAmong, type Role } from './layerRoles';
import { labelsInMm, linesOf, type Drawing, type Line } from './strokes';
import { unclosedOutlines } from './unclosed';

const MOST_CONTOURS = 50_000;
const LEAST_AREA_MM2 = 1;
/** What pattern programs write on a piece: `Cut 1 of Fabric on fold`, or `Fabric, Cut 2`. */
const ON_FOLD = /\b(cut|place).{0,40}on ?(the )?fold\b(?! ?line)/i;
const CUT_SEVERAL = /\bcut [2-9](?=$| (of|from|mirrored)\b)/i;

type RoleOf = (joined: { sources: Line[] }) => Role | undefined;

/** Joins the lines of each pen, and then whatever is left of those that could be cut lines. */
function* joinByPen(lines: readonly Line[], role: RoleOf) {
  const loops: Loop<Line>[] = [];
  const pens = new Map<string, Strand<Line>[]>();
  yield* inTurn(lines, (line) => {
    const { points, closed, pen } = line;
    if (closed) loops.push({ outline: points, sources: [line], parts: [] });
    else if (points.length > 1) {
      const [key, strand] = [`${pen.layer} ${pen.style}`, { points, sources: [line] }];
      if (!pens.get(key)?.push(strand)) pens.set(key, [strand]);
    }
  });
  const byPen = yield* inStages([...pens.values()], (strands) => joinLines(strands, TOUCHING_MM));
  const left = byPen.flatMap(({ rest }) => rest);
  const mixes = (strand: Strand<Line>) => pens.size > 1 && !role(strand);
  const mixed = yield* joinLines(left.filter(mixes), TOUCHING_MM);
  return {
    loops: [loops, ...byPen.map((joined) => joined.loops), mixed.loops].flat(),
    open: [...mixed.rest, ...left.filter((strand) => !mixes(strand))],
  };
}

/** The two halves of a bow tie cancel each other's area, but it must be kept to be refused. */
const encloses = (outline: Outline) =>
  areaOf(outline) >= LEAST_AREA_MM2 ||
  loopsAtCrossing(outline)?.some((loop) => areaOf(loop) >= LEAST_AREA_MM2);

const onLayers = (layers: readonly string[]) =>
  `on ${layers.length === 1 ? 'layer' : 'layers'} ${nameSome(layers.map((layer) => `“${layer}”`))}`;

/** Finds the outlines in a drawing of bare lines, and what lies in each. */
function* traceDrawing(drawing: Drawing, mmPerUnit: number): Steps<Tracing[]> {
  const roleOfLayer = memoize(roleOf);
  const role: RoleOf = (joined) => roleOfLayer(sourceOf(joined).pen.layer);
  const lines = yield* stage(0, 0.15, linesOf(drawing.strokes, mmPerUnit));
  const { loops, open } = yield* stage(0.15, 0.6, joinByPen(lines, role));
  if (loops.length > MOST_CONTOURS) throw tooDetailed();

  const closed: Contour[] = [];
  const keep = (loop: Loop<Line>) => encloses(loop.outline) && closed.push(contourOf(loop, role(loop)));
  yield* stage(0.6, 0.62, inTurn(loops, keep));
  let contours = yield* stage(0.62, 0.68, nest(closed));

  let ownerOf = ownerFinder(contours);
  const holdingsOf = memoize((_: Contour): Holdings => ({ marks: [], labels: [] }));
  /** Marks each line on the contour that it lies in, and returns those that lie in none. */
  function* mark(strands: readonly Strand<Line>[]): Steps<Strand<Line>[]> {
    const outside: Strand<Line>[] = [];
    yield* inTurn(strands, (strand) => {
      const [probe, own] = [probeOf(strand.points), role(strand)];
      const owner = own === 'note' ? undefined : ownerOf(probe);
      if (!owner) outside.push(strand);
      // What runs along the edge is the edge itself, drawn again or left over from closing it.
      else if (!probe.samples.every((point) => touches(owner, point)))
        holdingsOf(owner).marks.push(markOn(owner, strand.points, probe, own, false));
    });
    return outside;
  }

  const isPlain = (strand: Strand<Line>) => !role(strand);
  let loose = yield* stage(0.68, 0.85, mark(open));
  const outermost = contours.filter(({ outer }) => !outer);
  const unclosed = yield* stage(0.85, 0.9, unclosedOutlines(loose.filter(isPlain), outermost));
  if (unclosed.length > 0) {
    contours = yield* stage(0.9, 0.92, nest([...contours, ...unclosed]));
    ownerOf = ownerFinder(contours);
    loose = yield* stage(0.92, 0.96, mark(loose));
  }
  yield* inTurn(labelsInMm(drawing.labels, mmPerUnit), (label) => {
    const owner = ownerOf(probeOf([label.at]));
    if (owner) holdingsOf(owner).labels.push(label);
  });

  const unexplained = loose.filter(isPlain);
  const largestMm = [
    ...contours.map(({ bounds }) => bounds),
    ...loose.map(({ points }) => boundsOf(points)),
  ].reduce((most, bounds) => Math.max(most, sizeOf(bounds)), 0);
  const figures = yield* stage(0.96, 1, figuresOf(contours, holdingsOf, largestMm));
  const layers = uniq(unexplained.map((strand) => sourceOf(strand).pen.layer));
  const [several] = drawing.labels.flatMap(({ text }) => CUT_SEVERAL.exec(text)?.[0] ?? []);
  const notices = [
    several !== undefined && `The drawing says “${several}”, but each outline gives one panel.`,
    unexplained.length > 0 &&
      `Left out: ${countOf(unexplained.length, 'open line')} outside the panels, ${onLayers(layers)}. If a panel is missing, close its outline and export again.`,
    drawing.hiddenLayers.size > 0 &&
      `Left out: everything ${onLayers([...drawing.hiddenLayers])}, which the drawing hides.`,
  ].filter((notice) => notice !== false);
  return [{ figures, loose: loose.map(({ points }) => points), notices }];
}

/** A graded drawing has a layer for each size, and its other layers belong to them all. */
export function cadDesign(drawing: Drawing, { unit, units }: Pick<Design, 'unit' | 'units'>): Design {
  if (drawing.labels.some(({ text }) => ON_FOLD.test(text))) throw halfDrawn();
  const sizes = sizesAmong(uniq(drawing.strokes.map(({ layer }) => layer)));
  return {
    unit,
    units,
    grading: sizes.length > 0 ? { sizes } : undefined,
    trace(mmPerUnit, size) {
      const others = new Set(sizes.filter((each) => each !== size));
      return traceDrawing(
        { ...drawing, strokes: drawing.strokes.filter(({ layer }) => !others.has(layer)) },
        mmPerUnit,
      );
    },
  };
}
