import type { Point } from '../../geometry';

/**
 * The curve that a batten takes through pins, which is the natural cubic spline. The pins are in order of their
 * first coordinate, and the result gives the second coordinate anywhere between the outer two.
 */
export function battenThrough(pins: readonly Point[]): (at: number) => number {
  const spans = pins.slice(1).map(([x, y], index) => {
    const [from, height] = pins[index] ?? [x, y];
    return {
      from,
      height,
      width: x - from,
      slope: (y - height) / (x - from),
      bend: 0,
      nextBend: 0,
      share: 0,
    };
  });
  // The Thomas algorithm finds the second derivative at each pin. It is 0 at the two free ends.
  spans.forEach((span, index) => {
    const before = spans[index - 1];
    if (!before) return;
    const pivot = 2 * (before.width + span.width) - before.width * before.share;
    span.share = span.width / pivot;
    span.bend = (6 * (span.slope - before.slope) - before.width * before.bend) / pivot;
  });
  spans.reduceRight((nextBend, span) => {
    span.nextBend = nextBend;
    return (span.bend -= span.share * nextBend);
  }, 0);

  return (at) => {
    const span = spans.find(({ from, width }) => at <= from + width) ?? spans.at(-1);
    if (!span) return 0;
    const { from, height, width, slope, bend, nextBend } = span;
    const [past, left] = [at - from, from + width - at];
    return (
      height +
      slope * past -
      (past * left * (bend * (width + left) + nextBend * (width + past))) / (6 * width)
    );
  };
}
