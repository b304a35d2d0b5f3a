import { uniq } from 'es-toolkit/array';
import { mmPer, type Unit } from '../../domain/lengths';
import { codeKey, countOf, nameSome, tidyLine } from '../../domain/text';
import { LIMITS, textProblem } from '../../domain/validation';
import { boundsOf, distance, type Bounds, type Outline } from '../../geometry';
import { flatten } from '../../geometry/arcs';
import { compose, scaling } from '../../geometry/matrix';
import { numbered } from '../codes';
import { isGarbled, Refusal } from '../input';
import { checkCount, type Cutout, damaged, tooDetailed } from './design';
import type { Drawing, Stroke } from './drawing';
import { covers, pointAt } from './polygons';

/** Points this near, in millimetres, are in the same place. */
const TOUCHING = 0.5;
/** A line whose ends are this near, as a share of its size, was meant to be closed. */
const NEARLY_CLOSED = 0.05;
const MOST_POINTS = 1_000_000;
const POINTS_TRIED = 16;

interface Placed extends Bounds {
  outline: Outline;
}

interface Figure extends Placed {
  stroke: Stroke;
  order: number;
  closed: boolean;
  /** The distance between its ends as a share of its size. */
  gap: number;
}

function figuresOf(strokes: readonly Stroke[], mmPerUnit: number): Figure[] {
  let budget = MOST_POINTS;
  return strokes.flatMap((stroke, order) => {
    const outline = flatten(stroke.vertices, stroke.closed, compose(scaling(mmPerUnit), stroke.matrix));
    budget -= outline.length;
    if (budget < 0) throw tooDetailed();
    if (outline.length === 0 && stroke.spline) throw notAPolyline(stroke);
    if (outline.length === 0) return [];
    if (!outline.every((point) => Number.isFinite(point[0] + point[1])))
      throw damaged('a point is incomplete');

    const bounds = boundsOf(outline);
    const size = Math.hypot(bounds.maxX - bounds.minX, bounds.maxY - bounds.minY);
    const gap = distance(pointAt(outline, 0), pointAt(outline, outline.length - 1));
    const closed = outline.length > 2 && (stroke.closed || (gap <= TOUCHING && gap < NEARLY_CLOSED * size));
    return { ...bounds, stroke, order, outline, closed, gap: gap / size };
  });
}

const notAPolyline = ({ layer }: Stroke) =>
  new Refusal(
    `An outline on layer “${layer}” is a spline or a region. Convert it to a polyline and export again.`,
  );

const holds = (panel: Figure, figure: Placed) => {
  if (figure.minX < panel.minX - TOUCHING || figure.maxX > panel.maxX + TOUCHING) return false;
  if (figure.minY < panel.minY - TOUCHING || figure.maxY > panel.maxY + TOUCHING) return false;
  const { outline } = figure;
  const stride = Math.ceil(outline.length / POINTS_TRIED);
  return outline.every((point, i) => i % stride !== 0 || covers(panel.outline, point, TOUCHING));
};

/** Finds the panel that holds a figure. Marks come panel by panel, so the search starts from the last. */
function hostFinder(panels: readonly Figure[]) {
  let last = 0;
  return (figure: Placed): Figure | undefined => {
    for (let step = 0; step < panels.length; step++) {
      const index = (last + step) % panels.length;
      const panel = panels[index];
      if (!panel || !holds(panel, figure)) continue;
      last = index;
      return panel;
    }
    return undefined;
  };
}

/** The text inside each panel, else its block, else its layer: the first of them to tell all apart. */
function codesOf(
  panels: readonly Figure[],
  labels: Drawing['labels'],
  mmPerUnit: number,
): string[] | undefined {
  const hostOf = hostFinder(panels);
  const texts = new Map<Figure, string>();
  for (const { text, at } of labels) {
    const outline: Outline = [[at[0] * mmPerUnit, at[1] * mmPerUnit]];
    const host = hostOf({ ...boundsOf(outline), outline });
    if (host && !texts.has(host)) texts.set(host, text);
  }
  // A backslash starts MTEXT formatting and a star an unnamed block; 0 is every drawing's default layer.
  const isName = (name: string) =>
    !/^0?$|^\*|\\|%%/.test(name) && !isGarbled(name) && !textProblem(name, LIMITS.code);
  const namings = [
    panels.map((panel) => texts.get(panel)),
    panels.map(({ stroke }) => stroke.block),
    panels.map(({ stroke }) => stroke.layer),
  ].map((names) => names.map((name) => tidyLine(name ?? '')));
  return namings.find((names) => names.every(isName) && new Set(names.map(codeKey)).size === names.length);
}

const layersOf = (figures: readonly Figure[]) => uniq(figures.map(({ stroke }) => stroke.layer));

const onLayers = (layers: readonly string[]) =>
  `on ${layers.length === 1 ? 'layer' : 'layers'} ${nameSome(layers.map((layer) => `“${layer}”`))}`;

/** Each outermost closed line is a panel. Whatever else could have been one is refused or pointed out. */
export function cadCutouts(drawing: Drawing, unit: Unit): { cutouts: Cutout[]; notices: string[] } {
  const figures = figuresOf(drawing.strokes, mmPer(unit));
  const extent = ({ minX, minY, maxX, maxY }: Figure) => (maxX - minX) * (maxY - minY);
  const panels: Figure[] = [];
  const inner: Figure[] = [];
  const hostOf = hostFinder(panels);
  for (const figure of figures.filter(({ closed }) => closed).sort((a, b) => extent(b) - extent(a))) {
    if (hostOf(figure)) inner.push(figure);
    else if (figure.stroke.spline) throw notAPolyline(figure.stroke);
    else checkCount(panels.push(figure));
  }
  panels.sort((a, b) => a.order - b.order);

  const loose = figures.filter((figure) => !figure.closed && !hostOf(figure));
  const unclosed = loose.filter(({ gap }) => gap < NEARLY_CLOSED);
  if (unclosed.length > 0)
    throw new Refusal(`An outline ${onLayers(layersOf(unclosed))} is not closed. Close it and export again.`);

  const joinThem = 'join each panel’s lines into one closed polyline and export again';
  const notices = [
    inner.length > 0 &&
      `Left out as seam lines or holes: ${countOf(inner.length, 'outline')} inside the panels. If the outer line is only a border, delete it and export again.`,
    loose.length > 0 &&
      `Left out: ${countOf(loose.length, 'open line')} outside the panels, ${onLayers(layersOf(loose))}. If a panel is missing, ${joinThem}.`,
    drawing.hiddenLayers.size > 0 &&
      `Left out: everything ${onLayers([...drawing.hiddenLayers])}, which the drawing hides.`,
  ].filter((notice) => notice !== false);
  if (panels.length === 0)
    throw new Refusal(`This drawing shows no closed outlines. Turn their layers on, ${joinThem}.`);

  const codes = codesOf(panels, drawing.labels, mmPer(unit));
  return {
    cutouts: panels.map(({ outline }, index) => ({ code: codes?.[index] ?? numbered(index), outline })),
    notices,
  };
}
