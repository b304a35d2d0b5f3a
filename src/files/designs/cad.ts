import { maxBy, uniq } from 'es-toolkit/array';
import { mmPer, type Unit } from '../../domain/lengths';
import { codeKey, countOf, nameSome, tidyLine } from '../../domain/text';
import { LIMITS, textProblem } from '../../domain/validation';
import { areaOf, boundsOf, distance, pointAt, type Bounds, type Outline } from '../../geometry';
import { flatten } from '../../geometry/arcs';
import { containsAll } from '../../geometry/containment';
import { compose, scaling } from '../../geometry/matrix';
import { distanceToLine } from '../../geometry/nearness';
import { numbered } from '../codes';
import { isGarbled, Refusal } from '../input';
import { checkCount, type Cutout, damaged, tooDetailed } from './design';
import type { Drawing, Stroke } from './drawing';

/** Points that are within this many millimetres of each other count as the same point. */
const TOUCHING_MM = 0.5;
/** If the gap between a line's ends is less than this share of its size, it was meant to be closed. */
const NEARLY_CLOSED = 0.05;
const MOST_POINTS = 1_000_000;
/** Arithmetic on coordinates much larger than this would overflow. */
const FURTHEST_MM = 1e30;
/** One line counts as inside another when this many of its points are. */
const POINTS_TRIED = 16;
/** A seam line is no further from its cut line than the widest hem, and encloses at least this share of it. */
const SEAM_LINE = { furthestMm: 300, leastShare: 1 / 3 };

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
    if (!outline.every((point) => Math.abs(point[0]) + Math.abs(point[1]) < FURTHEST_MM))
      throw damaged('a point is incomplete or out of range');

    const bounds = boundsOf(outline);
    const size = Math.hypot(bounds.maxX - bounds.minX, bounds.maxY - bounds.minY);
    const gap = distance(pointAt(outline, 0), pointAt(outline, outline.length - 1));
    const closed =
      outline.length > 2 && (stroke.closed || (gap <= TOUCHING_MM && gap < NEARLY_CLOSED * size));
    return { ...bounds, stroke, order, outline, closed, gap: gap / size };
  });
}

const notAPolyline = ({ layer }: Stroke) =>
  new Refusal(
    `An outline on layer “${layer}” is a spline or a region. Convert it to a polyline and export again.`,
  );

function somePointsOf(outline: Outline) {
  const stride = Math.ceil(outline.length / POINTS_TRIED);
  return outline.filter((_, index) => index % stride === 0);
}

const holds = (panel: Figure, figure: Placed) => {
  if (figure.minX < panel.minX - TOUCHING_MM || figure.maxX > panel.maxX + TOUCHING_MM) return false;
  if (figure.minY < panel.minY - TOUCHING_MM || figure.maxY > panel.maxY + TOUCHING_MM) return false;
  return containsAll(panel.outline, somePointsOf(figure.outline), TOUCHING_MM);
};

/** Of the closed lines inside a panel, the one that runs round it. A hole does not, nor a copy of the cut line. */
function seamLineOf({ outline: cutLine }: Figure, inner: readonly Figure[]): Outline | undefined {
  const [whole, ring] = [areaOf(cutLine), [...cutLine, ...cutLine.slice(0, 1)]];
  const lines = inner.flatMap(({ stroke, outline }) => (stroke.spline ? [] : [outline]));
  const largest = maxBy(
    lines.filter((line) => areaOf(line) < 0.9999 * whole),
    areaOf,
  );
  if (!largest || areaOf(largest) < SEAM_LINE.leastShare * whole) return undefined;
  const isNear = somePointsOf(largest).every((point) => distanceToLine(point, ring) <= SEAM_LINE.furthestMm);
  return isNear ? largest : undefined;
}

/**
 * Makes a function that finds the panel around a figure. Drawings list their marks panel by panel, so each
 * search starts at the panel that was found last.
 */
function panelFinder(panels: readonly Figure[]) {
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

/** Before 2007, a DXF writes a letter outside its code page as `\U+00E9`. */
const unescaped = (text: string) =>
  text.replace(/\\U\+([\da-f]{4})/gi, (_, hex: string) => String.fromCharCode(parseInt(hex, 16)));

/**
 * Names the panels by the text inside them, by their blocks or by their layers. It uses the first of these that
 * gives every panel a different name.
 */
function codesOf(
  panels: readonly Figure[],
  labels: Drawing['labels'],
  mmPerUnit: number,
): string[] | undefined {
  const panelAround = panelFinder(panels);
  const texts = new Map<Figure, string>();
  for (const { text, at } of labels) {
    const outline: Outline = [[at[0] * mmPerUnit, at[1] * mmPerUnit]];
    const panel = panelAround({ ...boundsOf(outline), outline });
    if (panel && !texts.has(panel)) texts.set(panel, text);
  }
  // These are not names: 0 is the default layer, a star starts an unnamed block, and a backslash or %% is formatting.
  const isName = (name: string) =>
    !/^0?$|^\*|\\|%%/.test(name) && !isGarbled(name) && !textProblem(name, LIMITS.code);
  const namings = [
    panels.map((panel) => texts.get(panel)),
    panels.map(({ stroke }) => stroke.block),
    panels.map(({ stroke }) => stroke.layer),
  ].map((names) => names.map((name) => tidyLine(unescaped(name ?? ''))));
  return namings.find((names) => names.every(isName) && new Set(names.map(codeKey)).size === names.length);
}

const layersOf = (figures: readonly Figure[]) => uniq(figures.map(({ stroke }) => stroke.layer));

const onLayers = (layers: readonly string[]) =>
  `on ${layers.length === 1 ? 'layer' : 'layers'} ${nameSome(layers.map((layer) => `“${layer}”`))}`;

/** Each outermost closed line is a panel. Any other line that might be a panel causes a refusal or a notice. */
export function cadCutouts(drawing: Drawing, unit: Unit): { cutouts: Cutout[]; notices: string[] } {
  const figures = figuresOf(drawing.strokes, mmPer(unit));
  const extent = ({ minX, minY, maxX, maxY }: Figure) => (maxX - minX) * (maxY - minY);
  const panels: Figure[] = [];
  const inner = new Map<Figure, Figure[]>();
  const panelAround = panelFinder(panels);
  for (const figure of figures.filter(({ closed }) => closed).sort((a, b) => extent(b) - extent(a))) {
    const panel = panelAround(figure);
    if (panel) inner.get(panel)?.push(figure);
    else if (figure.stroke.spline) throw notAPolyline(figure.stroke);
    else {
      checkCount(panels.push(figure));
      inner.set(figure, []);
    }
  }
  panels.sort((a, b) => a.order - b.order);

  const loose = figures.filter((figure) => !figure.closed && !panelAround(figure));
  const unclosed = loose.filter(({ gap }) => gap < NEARLY_CLOSED);
  if (unclosed.length > 0)
    throw new Refusal(`An outline ${onLayers(layersOf(unclosed))} is not closed. Close it and export again.`);

  const seamLines = panels.map((panel) => seamLineOf(panel, inner.get(panel) ?? []));
  const kept = seamLines.filter(Boolean).length;
  const holes = [...inner.values()].flat().length - kept;
  const joinThem = 'join each panel’s lines into one closed polyline and export again';
  const notices = [
    kept + holes > 0 &&
      (kept ? `Kept as seam lines: ${countOf(kept, 'outline')} just inside the panels. ` : '') +
        (holes ? `Left out: ${countOf(holes, 'outline')} inside the panels, such as holes. ` : '') +
        'If the outer line is only a border, delete it and export again.',
    loose.length > 0 &&
      `Left out: ${countOf(loose.length, 'open line')} outside the panels, ${onLayers(layersOf(loose))}. If a panel is missing, ${joinThem}.`,
    drawing.hiddenLayers.size > 0 &&
      `Left out: everything ${onLayers([...drawing.hiddenLayers])}, which the drawing hides.`,
  ].filter((notice) => notice !== false);
  if (panels.length === 0)
    throw new Refusal(`This drawing shows no closed outlines. Turn their layers on, ${joinThem}.`);

  const codes = codesOf(panels, drawing.labels, mmPer(unit));
  return {
    cutouts: panels.map(({ outline }, index) => ({
      code: codes?.[index] ?? numbered(index),
      outline,
      seamLine: seamLines[index],
    })),
    notices,
  };
}
