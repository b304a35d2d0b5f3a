import { patternFor } from './shade';

const site = {
  name: 'porch',
  distances: { AB: 4000, BC: 3000, CA: 5000 },
  takeOff: { A: 0, B: 0, C: 0 },
  hollow: 0,
  stretch: { along: 0, across: 0 },
  hem: 40,
  seam: 20,
  clothWidth: 3800,
  seamsAlong: 'AB',
};

test('a site gives its cloths, with edges named by their fixings in alphabetical order', () => {
  const { panels } = patternFor(site);
  const lengths = panels[0].edges.map(({ name, points: [a, b] }) => [
    name,
    Math.round(Math.hypot(a[0] - b[0], a[1] - b[1])),
  ]);
  expect(panels).toHaveLength(1);
  expect(Object.fromEntries(lengths)).toEqual({ AB: 4000, BC: 3000, AC: 5000 });
});

test('a site that no shape has is refused, and one that lacks a figure is an error', () => {
  expect(patternFor({ ...site, distances: { AB: 1000, BC: 3000, AC: 5000 } }).refused).toMatch(/^No shape/);
  expect(() => patternFor({ ...site, hem: undefined })).toThrow('The site "porch" has no "hem".');
});
