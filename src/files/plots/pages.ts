import { PAPERS, type Paper } from '../paper';
import type { PlotLayout } from './plot';

// How a layout is divided into pages. It is apart from the drawing, so that a screen can count them first.

/** A PDF page can be 200 inches, or 5,080 mm, each way. These leave room for the margins and the scale square. */
export const FULL_SIZE = { length: 5000, width: 4900 };

export const TILE = { margin: 10, overlap: 10, footer: 14 };
export const MOST_TILES = 100;

export function tilesOf({ lengthMm, widthMm }: Pick<PlotLayout, 'lengthMm' | 'widthMm'>, paper: Paper) {
  const { margin, overlap, footer } = TILE;
  const [width, height] = [PAPERS[paper].width - 2 * margin, PAPERS[paper].height - 2 * margin - footer];
  // The piece starts half an overlap in, so that its outermost lines are printed whole.
  const step = { x: width - overlap, y: height - overlap };
  const [columns, rows] = [Math.ceil(lengthMm / step.x), Math.ceil(widthMm / step.y)];
  return { width, height, step, columns, rows, count: columns * rows };
}
