import { placeBounds, placeOutline } from '../../geometry';
import { TURNS } from '../config';
import type { Layout } from '../types';
import type { Coroutine } from '../work';
import type { Kind } from './kinds';
import { nest, type NestingContext } from './nest';

const { endKinds, endPieces } = TURNS;

/** The pieces of a layout that nesting may move, which are those that start furthest from the free end. */
export interface End {
  layout: Layout;
  loose: number[];
  /** Where the first of them starts. */
  start: number;
  /** The other pieces that reach past `start`, and how far they reach. */
  staying: number[];
  reach: number;
}

export function* endOf({ problem, kinds }: NestingContext, layout: Layout): Coroutine<End> {
  const { gap = 0 } = problem;
  const boxes = [];
  for (const [piece, placement] of layout.placements.entries()) {
    const { minX, maxX } = placeBounds(kinds[piece]!.bounds, placement);
    boxes.push({ piece, minX, maxX });
    yield 4;
  }
  boxes.sort((a, b) => b.minX - a.minX);
  yield 2 * boxes.length;
  const loose: number[] = [];
  const seen = new Set<Kind>();
  for (const { piece } of boxes) {
    if (loose.length === endPieces || seen.add(kinds[piece]!).size > endKinds) break;
    loose.push(piece);
  }
  const start = boxes[loose.length - 1]!.minX;
  const staying = boxes.slice(loose.length).filter(({ maxX }) => maxX + gap > start);
  const reach = staying.reduce((most, { maxX }) => Math.max(most, maxX), 0);
  return { layout, loose, start, staying: staying.map(({ piece }) => piece), reach };
}

/** Nests the end of a layout as a problem of its own, and offers the whole layout each time that it shrinks. */
export function nestEnd(context: NestingContext, { layout, loose, start, staying, reach }: End): Coroutine {
  const { problem, kinds } = context;
  const moved = (piece: number) => ({ ...layout.placements[piece]!, x: layout.placements[piece]!.x - start });
  const asLaid = { placements: loose.map(moved), length: layout.length - start };
  const end: NestingContext = {
    ...context,
    problem: {
      ...problem,
      pieces: loose.map((piece) => problem.pieces[piece]!),
      flaws: problem.flaws?.map((flaw) => ({ ...flaw, x: flaw.x - start })),
    },
    kinds: loose.map((piece) => kinds[piece]!),
    fixed: staying.map((piece) => placeOutline(kinds[piece]!.outline, moved(piece))),
    rival: () => asLaid,
    offer: (shorter) => {
      const placements = [...layout.placements];
      shorter.placements.forEach((at, k) => (placements[loose[k]!] = { ...at, x: at.x + start }));
      context.offer({ placements, length: Math.max(reach, start + shorter.length) });
    },
  };
  return nest(end);
}
