import {
  block,
  box,
  circle,
  CROSS_CUT,
  dxf,
  line,
  lines,
  lwpolyline,
  panel3d,
  patternDxf,
  polyline,
  record,
  sailcutDxf,
  svg,
  text,
  turned,
} from '../../../test/dxf';
import { FUZZ_RUNS, mutate } from '../../../test/mutate';
import { panelProblems } from '../../domain/validation';
import { atOnce } from '../../geometry/steps';
import { seededRandom } from '../../planner/random';
import { Refusal } from '../input';
import { openDesigns, panelsOf, select, traceDesigns } from '.';

const CAD = dxf(
  [
    lwpolyline(
      [
        [0, 0],
        [1000, 0, 0.4],
        [1000, 500],
        [0, 500],
      ],
      { layer: 'Cut' },
    ),
    polyline(box(2000, 0, 900, 400), 70, 1),
    circle(100, 100, 12),
    record('ELLIPSE', 10, 9000, 20, 0, 11, 400, 21, 0, 40, 0.5),
    record('HATCH', 92, 1, 72, 2, 10, 500, 20, 250, 40, 90, 50, 0, 51, 360, 73, 1, 75, 0),
    text('Head', 50, 50),
    record('INSERT', 2, 'Gore', 10, 4000, 20, 0, 41, 1, 50, 30, 70, 2, 44, 1500),
  ],
  {
    blocks: [block('Gore', lwpolyline(box(0, 0, 700, 300)))],
    layers: [record('LAYER', 2, 'Cut', 62, 7, 70, 0)],
  },
);

const LOOSE = dxf([
  lines(box(-300, -600, 3000, 2000)),
  lines(box(0, 0, 900, 500)),
  line([400, 0], [400, 500]),
  line([50, 50], [300, 50], 'Grain'),
  record('ARC', 10, 1500, 20, 0, 40, 300, 50, 0, 51, 180),
  record(
    'SPLINE',
    71,
    2,
    [0, 0, 0, 1, 1, 1].map((knot) => [40, knot]),
    41,
    1,
    41,
    2,
    41,
    1,
    10,
    1200,
    20,
    0,
    10,
    1500,
    20,
    -300,
    10,
    1800,
    20,
    0,
  ),
  record(
    'SPLINE',
    70,
    1,
    box(2000, 0, 300, 300).map(([x, y]) => [11, x, 21, y]),
  ),
]);

const PATTERN = patternDxf(
  ['S', 'M'].map((size) => [
    ['Piece Name: Back', `Size: ${size}`, 'Quantity: 1,1'].map((words) => text(words)),
    lines(box(0, 0, 900, 400), 1),
    lwpolyline(box(10, 0, 880, 390), { layer: 14 }),
    [line([0, 0], [900, 0], 6), line([50, 50], [300, 90], 7), record('POINT', 8, 4, 10, 300, 20, 400)],
  ]),
  ['Units: METRIC', 'Sample Size: M'],
);

const SVG = svg(`<style>.a{fill:none;stroke:red}</style><g id="g" class="a" transform="rotate( 10 5 5 )">
  <path d="M 0 0 H 900 a 300 200 10 0 1 0 500 C 600 600 300 400 0 500 Z m 50 50 h 20 v 20 z"/>
  <rect x="1500" width="400" height="300" rx="20"/><text x="90" y="90">Head</text></g><use href="#g" y="900"/>`);

function draftsOf(bytes, random) {
  const tracings = atOnce(traceDesigns(atOnce(openDesigns([{ name: 'sample', bytes }])), { unit: 'mm' }));
  const picks = new Map();
  for (let round = 0; round < 2; round++)
    for (const figure of select(tracings, picks).candidates)
      if (figure.doubt || random() < 0.2) picks.set(figure, random() < 0.5);
  return atOnce(panelsOf(tracings, select(tracings, picks), 'metric')).drafts;
}

test.each([
  ['CAD DXF', CAD],
  ['DXF of loose lines', LOOSE],
  ['AAMA file', PATTERN],
  ['SVG', SVG.replaceAll(' ', '\n')],
  ['Sailcut DXF', sailcutDxf([CROSS_CUT, turned(CROSS_CUT, 2)])],
  ['.panel3d', panel3d([CROSS_CUT])],
])('a damaged %s gives valid drafts or a refusal', (_, sample) => {
  const random = seededRandom(1);
  const outcomes = new Set();
  for (let run = 0; run < FUZZ_RUNS / 2; run++) {
    let drafts = [];
    try {
      drafts = draftsOf(mutate(sample, random), random);
      if (drafts.length > 0) outcomes.add('read');
    } catch (error) {
      if (!(error instanceof Refusal)) throw error;
      outcomes.add('refused');
    }
    expect(drafts.flatMap((draft) => Object.values(panelProblems(draft, 'metric')))).toEqual([]);
    // JSON writes null for a number that is not finite.
    expect(JSON.stringify(drafts.map(({ shape }) => shape))).not.toContain('null');
  }
  expect(outcomes.size).toBe(2);
});
