import { clamp } from 'es-toolkit/math';
import type { Cut } from '../../domain/plans/cut';
import { boundsOf } from '../../geometry';
import { drawRuns, tapeRoom, type Drawing, type Lettering, type Run } from './drawing';

export interface Frame {
  width: number;
  height: number;
}

type Cloth = Pick<Cut, 'rollWidthMm' | 'lengthMm'>;

/** The space around a drawing, which stops its outermost lines from being clipped. */
export const INSET = 1;
const MOST_RUNS = 12;
/** In widths of the cloth. Shorter runs would make one panel look like two. */
const SHORTEST_RUN = 1.5;

/** The roll is folded into one more run only if that makes the drawing this many times larger. */
const BREAK_COST = 1.12;

/** Folds a long roll into runs, as text wraps into lines. They go across or down, whichever is drawn larger. */
export function foldInto({ rollWidthMm, lengthMm }: Cloth, frame: Frame, lettering: Lettering) {
  const tape = tapeRoom(lettering);
  const mostRuns = clamp(Math.floor(lengthMm / (SHORTEST_RUN * rollWidthMm)), 1, MOST_RUNS);
  const ways = [false, true].flatMap((upright) =>
    Array.from({ length: mostRuns }, (_, index) => {
      const count = index + 1;
      const [long, wide] = upright ? [frame.height, frame.width] : [frame.width, frame.height];
      const room = long - 2 * INSET;
      const scale = Math.min((room * count) / lengthMm, ((wide - INSET) / count - tape) / rollWidthMm);
      return { upright, count, scale };
    }),
  );
  const worth = (way: (typeof ways)[number]) => way.scale / BREAK_COST ** (way.count - (way.upright ? 0 : 1));
  const { upright, count, scale } = ways.reduce((best, way) => (worth(way) > worth(best) ? way : best));

  const reach = lengthMm / count;
  const pitch = rollWidthMm * scale + tape;
  const [long, wide] = [reach * scale + 2 * INSET, pitch * count + INSET];
  const left = (frame.width - (upright ? wide : long)) / 2;
  const runs = Array.from({ length: count }, (_, index): Run => {
    const [from, to] = [index * reach, index + 1 === count ? lengthMm : (index + 1) * reach];
    return upright
      ? { from, to, upright, scale, x: left + index * pitch + tape, y: INSET }
      : { from, to, upright, scale, x: left + INSET, y: INSET + (index + 1) * pitch - tape };
  });
  return { runs, scale, height: Math.ceil(upright ? long : wide) };
}

/** Draws the whole cut, using no more of the frame's height than it needs. */
export function drawWhole(cut: Cut, frame: Frame, lettering: Lettering): Drawing {
  const { runs, height } = foldInto(cut, frame, lettering);
  return drawRuns(cut, runs, { width: frame.width, height }, lettering);
}

/** How much more of the roll is shown than the piece in hand and its lines take up. */
const SURROUNDINGS = 1.25;

/** Draws the stretch of the roll that holds the piece in hand, running to the right as it does on the table. */
export function drawAround(
  cut: Cut & Required<Pick<Cut, 'inHand'>>,
  frame: Frame,
  lettering: Lettering,
): Drawing {
  const { rollWidthMm, lengthMm, inHand } = cut;
  const { minX, maxX } = boundsOf([...inHand.piece.outline, ...inHand.lines.flat()]);
  const [room, tape] = [frame.width - 2 * INSET, tapeRoom(lettering)];
  const wanted = Math.min(lengthMm, SURROUNDINGS * (maxX - minX));
  const scale = Math.min(room / wanted, (frame.height - INSET - tape) / rollWidthMm);
  const reach = Math.min(lengthMm, room / scale);
  const from = clamp((minX + maxX - reach) / 2, 0, lengthMm - reach);
  const [x, y] = [(frame.width - reach * scale) / 2, INSET + rollWidthMm * scale];
  const run = { from, to: from + reach, upright: false, scale, x, y };
  return drawRuns(cut, [run], { width: frame.width, height: Math.ceil(y + tape) }, lettering);
}
