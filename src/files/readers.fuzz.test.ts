import {
  block,
  box,
  CROSS_CUT,
  dxf,
  lwpolyline,
  panel3d,
  polyline,
  record,
  sailcutDxf,
  turned,
} from '../../test/dxf';
import { FUZZ_RUNS, mutate } from '../../test/mutate';
import { panelProblems } from '../domain/validation';
import { seededRandom } from '../planner/random';
import { designPanels, openDesign } from './designs';
import { Refusal } from './input';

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
    record('CIRCLE', 10, 100, 20, 100, 40, 12),
    record('ELLIPSE', 10, 9000, 20, 0, 11, 400, 21, 0, 40, 0.5),
    record('TEXT', 10, 50, 20, 50, 1, 'Head'),
    record('INSERT', 2, 'Gore', 10, 4000, 20, 0, 41, 1, 50, 30, 70, 2, 44, 1500),
  ],
  {
    blocks: [block('Gore', lwpolyline(box(0, 0, 700, 300)))],
    layers: [record('LAYER', 2, 'Cut', 62, 7, 70, 0)],
  },
);

const panelsOf = (drafts) => drafts.map((draft) => panelProblems(draft, 'metric'));
const design = (file) => panelsOf(designPanels([openDesign(file)], 'mm', 'metric').drafts);

// dxf-parser logs what it skips.
beforeAll(() => jest.spyOn(console, 'error').mockReturnValue());

test.each([
  ['CAD DXF', CAD, design],
  ['Sailcut DXF', sailcutDxf([CROSS_CUT, turned(CROSS_CUT, 2)]), design],
  ['.panel3d', panel3d([CROSS_CUT]), design],
])('a damaged %s gives valid drafts or a refusal', (_, sample, problemsOf) => {
  const random = seededRandom(1);
  const outcomes = new Set();
  for (let run = 0; run < FUZZ_RUNS; run++) {
    let problems = [];
    try {
      problems = problemsOf({ name: 'sample', bytes: mutate(sample, random) });
      outcomes.add('read');
    } catch (error) {
      if (!(error instanceof Refusal)) throw error;
      outcomes.add('refused');
    }
    expect(problems.flatMap(Object.values)).toEqual([]);
  }
  expect(outcomes.size).toBe(2);
});
