import * as fc from 'fast-check';
import { mm } from './lengths';
import { largestIn, wasteHolds } from './waste';

const size = (widthMm, lengthMm) => ({ width: mm(widthMm), length: mm(lengthMm) });
const side = fc.integer({ min: 700, max: 4000 });
const share = fc.double({ min: 0.05, max: 0.95, noNaN: true });

test('the one part that is left of a cloth may be kept, and nothing larger', () => {
  const splits = fc.array(fc.tuple(fc.nat(), fc.boolean(), share), { minLength: 1, maxLength: 30 });
  const property = fc.property(side, side, splits, fc.nat(), (widthMm, lengthMm, cuts, kept) => {
    const parts = [{ from: [0, 0], to: [lengthMm, widthMm] }];
    for (const [which, across, at] of cuts) {
      const [part, axis] = [parts[which % parts.length], Number(across)];
      const line = Math.floor(part.from[axis] + (part.to[axis] - part.from[axis]) * at);
      if (line - part.from[axis] < 5 || part.to[axis] - line < 5) continue;
      parts.push({ from: part.from.with(axis, line), to: part.to });
      part.to = part.to.with(axis, line);
    }
    const [left] = parts.splice(kept % parts.length, 1);
    const outlines = parts.map(({ from, to }) => [from, [to[0], from[1]], to, [from[0], to[1]]]);
    const [along, across] = [0, 1].map((axis) => left.to[axis] - left.from[axis]);
    const holds = (...sizes) => wasteHolds({ ...size(widthMm, lengthMm), outlines }, sizes);
    expect([
      holds(size(across, along)),
      holds(size(across + 3, along)),
      holds(size(across, along + 3)),
    ]).toEqual([true, false, false]);
    expect([
      holds(size(across, along / 2), size(across, along / 2)),
      holds(size(across, along), size(9, 9)),
    ]).toEqual([true, false]);
  });
  return fc.assert(property, { seed: 1, numRuns: 150 });
});

test('the corner beside a triangle holds what lies under its slope, and the largest is a quarter of the cloth', () => {
  const property = fc.property(side, side, share, fc.boolean(), (widthMm, lengthMm, at, clockwise) => {
    const outline = [
      [0, 0],
      [lengthMm, 0],
      [0, widthMm],
    ];
    const cut = { ...size(widthMm, lengthMm), outlines: [clockwise ? outline.toReversed() : outline] };
    const [width, length] = [Math.floor(widthMm * (1 - at)), Math.floor(lengthMm * at)];
    expect(wasteHolds(cut, [size(width, length)])).toBe(true);
    expect(wasteHolds(cut, [size(width + 10, length + 10 + lengthMm / 100)])).toBe(false);
    const largest = largestIn(cut, 'metric');
    const [across, along] = [largest.width / cut.width, largest.length / cut.length];
    expect(across + along).toBeLessThanOrEqual(1.000001);
    expect(across * along).toBeGreaterThan(0.24);
  });
  return fc.assert(property, { seed: 1, numRuns: 40 });
});
