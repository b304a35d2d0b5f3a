// Measures patterns with arithmetic of its own, so that it shares no mistake with src/geometry.

// Jest looks up a global slowly, and these run millions of times.
const { abs, hypot, max, min } = Math;

export const gap = (a, b) => hypot(a[0] - b[0], a[1] - b[1]);

export const lengthOfLine = (points) => points.slice(1).reduce((sum, p, i) => sum + gap(points[i], p), 0);

export const areaInside = (ring) =>
  abs(ring.reduce((sum, p, i) => sum + (ring.at(i - 1)[0] - p[0]) * (ring.at(i - 1)[1] + p[1]), 0)) / 2;

export const finishedLine = (pattern) => pattern.edges.flatMap((edge) => edge.points.slice(1));

/** What the pattern takes from the roll: `[along, across]`. */
export const cutSize = (pattern) => [0, 1].map((axis) => max(...pattern.cutLine.map((p) => p[axis])));

export function gapToLine(line, [x, y]) {
  const gaps = line.slice(1).map(([bx, by], i) => {
    const [ax, ay] = line[i];
    const share = ((x - ax) * (bx - ax) + (y - ay) * (by - ay)) / ((bx - ax) ** 2 + (by - ay) ** 2 || 1);
    const held = max(0, min(1, share));
    return hypot(ax + held * (bx - ax) - x, ay + held * (by - ay) - y);
  });
  return min(...gaps);
}

export const gapToRing = (ring, point) => gapToLine([...ring, ring[0]], point);

export const isInside = (ring, [x, y]) =>
  ring.filter(([ax, ay], i) => {
    const [bx, by] = ring.at(i - 1);
    return ay > y !== by > y && x < ax + ((y - ay) * (bx - ax)) / (by - ay);
  }).length %
    2 ===
  1;

export function crossesItself(ring) {
  const side = (a, b, c) => (b[0] - a[0]) * (c[1] - a[1]) - (b[1] - a[1]) * (c[0] - a[0]);
  const sides = ring.map((p, i) => [ring.at(i - 1), p]);
  return sides.some(([a, b], i) =>
    sides
      .slice(i + 2)
      .some(([c, d]) => side(a, b, c) * side(a, b, d) < -1e-6 && side(c, d, a) * side(c, d, b) < -1e-6),
  );
}

/** The point half way along a line. */
export function middleOf(points) {
  let left = lengthOfLine(points) / 2;
  for (let i = 1; ; i++) {
    const [a, b] = [points[i - 1], points[i]];
    if (left <= gap(a, b)) return [0, 1].map((axis) => a[axis] + ((b[axis] - a[axis]) * left) / gap(a, b));
    left -= gap(a, b);
  }
}

/** A maker's setting, with every part on cloth of one width. */
export const onCloth = (width, system = 'metric') => ({
  clothWidths: { body: width, patches: width, pockets: width, tapes: width },
  system,
});

/** Every way in which an assembly's cloths fail to fit the roll or each other. */
export function faultsOfCloths(cloths, clothWidthMm) {
  const seams = Map.groupBy(
    cloths.flatMap(({ pattern }) => pattern.edges.filter(({ name }) => name.startsWith('Seam '))),
    ({ name }) => name,
  );
  const unmatched = [...seams].filter(
    ([, sides]) =>
      sides.length !== 2 || abs(lengthOfLine(sides[0].points) - lengthOfLine(sides[1].points)) > 1,
  );
  const where = (fault, fails) =>
    cloths.filter(({ pattern }) => fails(pattern)).map(({ code }) => `${code} ${fault}`);
  const misses = (pattern) => (edge) =>
    // Near a corner, the nearest cut line may be the next edge's.
    lengthOfLine(edge.points) > 600 &&
    gapToRing(pattern.cutLine, middleOf(edge.points)) > edge.allowanceMm + 0.2;
  return [
    ...unmatched.map(([name]) => `${name} does not match`),
    ...where('is too wide', (pattern) => cutSize(pattern)[1] > clothWidthMm + 5e-7),
    ...where('has a loop', (pattern) => crossesItself(pattern.cutLine)),
    ...where('has too much allowance', (pattern) => pattern.edges.some(misses(pattern))),
    ...where('has too little allowance', ({ edges, cutLine }) => {
      const least = min(...edges.map((edge) => edge.allowanceMm));
      return edges.some(({ points }) => points.some((point) => gapToRing(cutLine, point) < least - 0.2));
    }),
  ];
}

export const finishedArea = (pieces) =>
  pieces.reduce((sum, piece) => sum + areaInside(finishedLine(piece.pattern)), 0);

export function heron(a, b, c) {
  const s = (a + b + c) / 2;
  return Math.sqrt(s * (s - a) * (s - b) * (s - c));
}

/** The area between a chord and an arc of that depth: negative for a hollow. */
export function segmentArea(chord, depth) {
  if (!depth) return 0;
  const radius = (chord ** 2 / 4 + depth ** 2) / (2 * abs(depth));
  const angle = 2 * Math.asin(chord / (2 * radius));
  return (Math.sign(depth) * radius ** 2 * (angle - Math.sin(angle))) / 2;
}
