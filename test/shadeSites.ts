// Invents shade-sail sites from true positions, and works out their sails with no code from src/patterns.

const LETTERS = 'ABCDEFGH';
const plus = (a, b, by = 1) => a.map((value, axis) => value + by * b[axis]);
const minus = (a, b) => plus(a, b, -1);
const size = (a) => Math.hypot(...a);
const unit = (a) => a.map((value) => value / size(a));
const dot = (a, b) => a[0] * b[0] + a[1] * b[1] + a[2] * b[2];
const cross = (a, b) =>
  [0, 1, 2].map((i) => a[(i + 1) % 3] * b[(i + 2) % 3] - a[(i + 2) % 3] * b[(i + 1) % 3]);
const after = (ring, i) => ring[(i + 1) % ring.length];
const nameOf = (i, j) => [LETTERS[i], LETTERS[j]].sort().join('');

/** Fixings round an oval, high and low in turn by up to `twist` of its radius. `dent` pulls B inwards. */
export function randomFixings(random, corners, { twist = 0.3, dent = 0 } = {}) {
  const [radius, oval] = [2500 + 5000 * random(), 0.75 + 0.25 * random()];
  return Array.from({ length: corners }, (_, i) => {
    const angle = (2 * Math.PI * (i + 0.25 * (random() - 0.5))) / corners;
    const reach = radius * (0.95 + 0.1 * random()) * (i === 1 ? 1 - dent : 1);
    const height = 2500 + radius * twist * (0.8 * (i % 2) + 0.2 * random());
    return [reach * Math.cos(angle), reach * oval * Math.sin(angle), Math.round(height)];
  });
}

/** Every distance, to the millimetre, and every height. */
export function measure(fixings, error = () => 0) {
  const pairs = fixings.flatMap((a, i) =>
    fixings.slice(0, i).map((b, j) => [nameOf(i, j), size(minus(a, b))]),
  );
  return {
    distances: Object.fromEntries(pairs.map(([name, mm]) => [name, Math.round(mm + error())])),
    heights: Object.fromEntries(fixings.map((fixing, i) => [LETTERS[i], fixing[2]])),
  };
}

/** The least area within a ring of points, by moving the inner points of a spider's web up and down. */
function leastArea(ring) {
  const RINGS = 8;
  const centre = ring.reduce((sum, point) => plus(sum, point, 1 / ring.length), [0, 0, 0]);
  const web = [[centre]];
  for (let k = 1; k <= RINGS; k++)
    web.push(ring.map((point) => plus(centre, minus(point, centre), Math.sqrt(k / RINGS))));
  const triangles = ring.map((_, i) => [centre, web[1][i], after(web[1], i)]);
  for (let k = 1; k < RINGS; k++)
    ring.forEach((_, i) =>
      triangles.push(
        [web[k][i], web[k + 1][i], after(web[k + 1], i)],
        [web[k][i], after(web[k + 1], i), after(web[k], i)],
      ),
    );
  const inner = new Map(
    web
      .slice(0, -1)
      .flat()
      .map((point) => [point, []]),
  );
  for (const [a, b, c] of triangles)
    for (const [point, p, q] of [
      [a, b, c],
      [b, c, a],
      [c, a, b],
    ])
      inner.get(point)?.push([p, q]);
  const { hypot } = Math;
  for (let sweep = 0; sweep < 25; sweep++)
    for (const [point, fan] of inner) {
      const [x, y, z] = point;
      let [slope, curve] = [0, 0];
      for (const [p, q] of fan) {
        const nx = (p[1] - y) * (q[2] - z) - (p[2] - z) * (q[1] - y);
        const ny = (p[2] - z) * (q[0] - x) - (p[0] - x) * (q[2] - z);
        const twice = hypot(nx, ny, (p[0] - x) * (q[1] - y) - (p[1] - y) * (q[0] - x));
        const dx = q[1] - p[1];
        const dy = p[0] - q[0];
        slope += (nx * dx + ny * dy) / twice;
        curve += (dx * dx + dy * dy) / twice;
      }
      point[2] -= (1.7 * slope) / curve;
    }
  return triangles.reduce((sum, [a, b, c]) => sum + size(cross(minus(b, a), minus(c, a))) / 2, 0);
}

/** The tensioned edges and area of a sail on convex fixings. */
export function tensioned(fixings, takeOff, hollow) {
  const corners = fixings.map((fixing, i) => {
    const halving = plus(unit(minus(fixings.at(i - 1), fixing)), unit(minus(after(fixings, i), fixing)));
    return plus(fixing, unit(halving), takeOff[LETTERS[i]]);
  });
  const centre = corners.reduce((sum, point) => plus(sum, point, 1 / corners.length), [0, 0, 0]);
  const edges = {};
  const ring = corners.flatMap((from, i) => {
    const chord = minus(after(corners, i), from);
    const [length, along, toCentre] = [size(chord), unit(chord), minus(centre, from)];
    const inwards = unit(plus(toCentre, along, -dot(toCentre, along)));
    const radius = length / (8 * hollow) + (hollow * length) / 2;
    edges[nameOf(i, (i + 1) % corners.length)] = 2 * radius * Math.asin(length / (2 * radius));
    return Array.from({ length: 16 }, (_, step) => {
      const run = (length * step) / 16;
      const depth = Math.sqrt(radius ** 2 - (run - length / 2) ** 2) - radius + hollow * length;
      return plus(plus(from, along, run), inwards, depth);
    });
  });
  return { edges, areaM2: leastArea(ring) / 1e6 };
}

export function randomSite(random, fixings) {
  const pick = (...choices) => choices[Math.floor(random() * choices.length)];
  return {
    name: 'random',
    ...measure(fixings),
    takeOff: Object.fromEntries(fixings.map((_, i) => [LETTERS[i], pick(60, 150, 250, 320)])),
    hollow: pick(0.03, 0.05, 0.08),
    stretch: { along: pick(0, 0.01, 0.02), across: pick(0, 0.02, 0.05) },
    hem: pick(40, 50, 100),
    seam: pick(20, 25, 30),
    clothWidth: pick(914, 1524, 3000, 3800),
  };
}
