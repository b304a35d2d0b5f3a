import { metres } from '../../test/lengths';
import { jobsLeftShort } from './stock';

const line = Object.entries({ A: 3, B: 5, C: 3, D: 2 }).map(([name, length]) => ({
  projectId: name,
  projectName: name,
  reserved: metres(length),
}));

test.each([
  [['A', 'C'], 10, [{ projectName: 'B', short: metres(1) }]],
  [['A', 'C'], 11, []],
  [['A', 'B'], 8, []],
  [['C', 'D'], 13, [{ projectName: 'B', short: metres(1) }]],
])(
  'a 6 m plan for %j, from %i m, takes from the jobs that stand before its last',
  (sharedBy, remaining, short) => {
    expect(
      jobsLeftShort(line, metres(remaining), [{ projectId: null, sharedBy, length: metres(6) }]),
    ).toEqual(short);
  },
);
