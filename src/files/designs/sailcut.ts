import { mmPer } from '../../domain/lengths';
import { flatten, type Vertex } from '../../geometry/arcs';
import { compose, scaling, turning } from '../../geometry/matrix';
import { numbered } from '../codes';
import { checkCount, damaged, type Design } from './design';
import type { Stroke } from './drawing';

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
function tiltOf(finished: readonly Vertex[]): number {
  const topIsLevel = [0, END_STEPS].some((start) => {
    const [from, to] = [finished[start], finished[start + SEAM_STEPS]];
    return from && to && Math.abs(to.y - from.y) < 0.02;
  });
  // The bottom seam is drawn last and backwards, and then the first vertex repeats.
  const [from, to] = [finished.at(-2), finished.at(-2 - SEAM_STEPS)];
  if (topIsLevel || !from || !to) return 0;
  const tilt = Math.atan2(to.y - from.y, to.x - from.x);
  return Math.abs(tilt) <= STEEPEST_TILT ? tilt : 0;
}

/** When Sailcut writes a file for each panel, each is called panel 1. The file's name ends in the true index. */
const splitIndex = (fileName: string) => Number(/\D(\d{1,3})(?: ?\(\d+\))?\.dxf$/i.exec(fileName)?.[1] ?? 0);

/** Sailcut gives each panel a layer, with its cut line and its finished edge in their own colours. */
export function sailcutDesign(fileName: string, strokes: readonly Stroke[]): Design {
  const byLayer = (colour: number) =>
    new Map(strokes.filter((stroke) => stroke.colour === colour).map((stroke) => [stroke.layer, stroke]));
  const cutLines = byLayer(CUT_LINE);
  const finishedEdges = byLayer(FINISHED_EDGE);
  checkCount(cutLines.size);
  if (strokes.length !== cutLines.size + finishedEdges.size || finishedEdges.size > cutLines.size)
    throw damaged('its panels do not each have one cut line');

  const first = cutLines.size === 1 ? splitIndex(fileName) : 0;
  return {
    unit: 'mm',
    cutouts: (unit) => ({
      notices: [],
      cutouts: [...cutLines.values()].map(({ vertices, layer }, index) => {
        const finished = finishedEdges.get(layer)?.vertices;
        const matrix = compose(scaling(mmPer(unit)), turning(-tiltOf(finished ?? [])));
        return {
          code: numbered(first + index),
          outline: flatten(vertices, true, matrix),
          seamLine: finished && flatten(finished, true, matrix),
        };
      }),
    }),
  };
}
