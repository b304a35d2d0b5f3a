import * as fc from 'fast-check';
import { mm } from './lengths';
import { hasAreaFor, mayLieBeside } from './waste';

const piece = (widthMm, lengthMm, changes = {}) => ({
  width: mm(widthMm),
  length: mm(lengthMm),
  seamAllowance: 0,
  shape: null,
  freeToTurn: false,
  ...changes,
});

const side = fc.integer({ min: 300, max: 4000 });
const share = fc.double({ min: 0.05, max: 0.95, noNaN: true });

test('any one part of a cloth that is cut up with no waste may be the offcut', () => {
  const splits = fc.array(fc.tuple(fc.nat(), fc.boolean(), share), { minLength: 1, maxLength: 30 });
  const property = fc.property(
    side,
    side,
    splits,
    fc.nat(),
    fc.nat(),
    (widthMm, lengthMm, cuts, kept, turns) => {
      const parts = [[widthMm, lengthMm]];
      for (const [which, across, at] of cuts) {
        const [part, axis] = [parts[which % parts.length], Number(across)];
        const size = Math.floor(part[axis] * at);
        if (!size) continue;
        parts.push(part.with(axis, size));
        part[axis] -= size;
      }
      const [offcut] = parts.splice(kept % parts.length, 1);
      const pieces = parts.map(([width, length], index) =>
        (turns >> index) & 1 ? piece(length, width, { freeToTurn: true }) : piece(width, length),
      );
      const cut = { width: mm(widthMm), length: mm(lengthMm), pieces };
      expect(mayLieBeside(piece(...offcut), cut)).toBe(true);
      expect(hasAreaFor(piece(...offcut), offcut[0] * offcut[1])).toBe(true);
    },
  );
  return fc.assert(property, { seed: 1, numRuns: 500 });
});

test('the corner beside a taper may be an offcut, and one a little larger each way may not', () => {
  const property = fc.property(
    side,
    side,
    share,
    share,
    fc.boolean(),
    (widthMm, lengthMm, end, at, square) => {
      const endWidthMm = Math.round(widthMm * end);
      const shape = { kind: 'taper', endWidth: mm(endWidthMm), square };
      const cut = { width: mm(widthMm), length: mm(lengthMm), pieces: [piece(widthMm, lengthMm, { shape })] };
      const width = Math.floor(((widthMm - endWidthMm) * (1 - at)) / (square ? 1 : 2));
      const length = Math.floor(lengthMm * at);
      expect(mayLieBeside(piece(width, length), cut)).toBe(true);
      expect(mayLieBeside(piece(width + 10, length + 10 + lengthMm / 100), cut)).toBe(false);
    },
  );
  return fc.assert(property, { seed: 1, numRuns: 300 });
});
