import { areaOf, type Outline } from '../../geometry';
import { applyToAll, turning } from '../../geometry/matrix';
import { inTurn } from '../../geometry/steps';
import type { Steps } from '../../longWork';
import { numbered } from '../codes';
import { checkCount, closedLine, damaged, type Design, type Tracing, tracingOf } from './design';
import type { DxfStroke } from './dxfDrawing';
import { checkPoint, pointBudget } from './strokes';

/** The DXF colours that Sailcut gives to a panel's two outlines. */
const CUT_LINE = 1;
const FINISHED_EDGE = 5;
/** Sailcut draws a long edge in 20 steps and an end in 6, or in none where the end is a point. */
const SEAM_STEPS = 20;
const END_STEPS = 6;
const STEEPEST_TILT = (5 * Math.PI) / 180;

/**
 * The angle by which Sailcut has tilted a panel. A DXF of the whole sail tilts each cross-cut panel to meet the
 * one below, but on the cloth its bottom seam should run along the roll. Radial panels and a sail's first
 * panel are drawn with their top seam level, and need no correction.
 */
function tiltOf(finished: Outline): number {
  const topIsLevel = [0, END_STEPS].some((start) => {
    const [from, to] = [finished[start], finished[start + SEAM_STEPS]];
    return from && to && Math.abs(to[1] - from[1]) < 0.02;
  });
  // The bottom seam is drawn last and backwards, and then the first vertex repeats.
  const [from, to] = [finished.at(-2), finished.at(-2 - SEAM_STEPS)];
  if (topIsLevel || !from || !to) return 0;
  const tilt = Math.atan2(to[1] - from[1], to[0] - from[0]);
  return Math.abs(tilt) <= STEEPEST_TILT ? tilt : 0;
}

/** When Sailcut writes a file for each panel, each is called panel 1. The file's name ends in the true index. */
const splitIndex = (fileName: string) => Number(/\D(\d{1,3})(?: ?\(\d+\))?\.dxf$/i.exec(fileName)?.[1] ?? 0);

export function sailcutPanel(code: string, outline: Outline, finished: Outline | undefined): Tracing {
  for (const line of [outline, finished]) line?.forEach(checkPoint);
  // A sail that was drawn with no seams has both lines in one place.
  const hasSeams = finished && areaOf(finished) < areaOf(outline);
  return tracingOf({
    code,
    outline,
    marks: hasSeams ? [{ kind: 'seam line', points: closedLine(finished) }] : [],
  });
}

/** Sailcut gives each panel a layer, with its cut line and its finished edge in their own colours. */
export function sailcutDesign(fileName: string, strokes: readonly DxfStroke[]): Design {
  const byLayer = (colour: number) =>
    new Map(strokes.filter((stroke) => stroke.colour === colour).map((stroke) => [stroke.layer, stroke]));
  const cutLines = byLayer(CUT_LINE);
  const finishedEdges = byLayer(FINISHED_EDGE);
  checkCount(cutLines.size);
  if (strokes.length !== cutLines.size + finishedEdges.size || finishedEdges.size > cutLines.size)
    throw damaged('its panels do not each have one cut line');

  const first = cutLines.size === 1 ? splitIndex(fileName) : 0;
  function* trace(): Steps<Tracing[]> {
    const tracings: Tracing[] = [];
    const spend = pointBudget();
    function pointsOf({ curve, matrix }: DxfStroke): Outline {
      const points = [...curve(matrix)].flat();
      spend(points.length);
      return points;
    }
    yield* inTurn([...cutLines.values()], (cutLine, index) => {
      const edge = finishedEdges.get(cutLine.layer);
      const finished = edge && pointsOf(edge);
      const level = (points: Outline) => applyToAll(turning(-tiltOf(finished ?? [])), points);
      tracings.push(
        sailcutPanel(numbered(first + index), level(pointsOf(cutLine)), finished && level(finished)),
      );
    });
    return tracings;
  }
  return { unit: 'mm', units: [], trace };
}
