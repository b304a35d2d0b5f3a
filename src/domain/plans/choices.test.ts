import { panelDraft } from '../../../test/loft';
import { planRoll } from '../../../test/planRolls';
import { areaOfRectangle, mm } from '../lengths';
import { groupsOf, inOrderOfChoice, likelyRoll } from './choices';
import { PLAIN } from './options';

const on = (rollId, planId = null) => panelDraft({ rollId, planId });
const ids = (rolls) => rolls.map(({ id }) => id);

describe('the groups on offer', () => {
  const assigned = [planRoll('sail', 9000), planRoll('strip', 9000, { material: 'Sunbrella' })];
  const labels = (found) => groupsOf({ assigned, earlier: [], ...found }).map(({ label }) => label);

  test('keep cloths apart, and start with the largest that has no plan in date', () => {
    const panels = [on('strip'), on('sail', 'plan'), on('sail', 'plan')];
    expect(labels({ panels, earlier: [{ id: 'plan', stale: true }] })).toEqual([
      'Dacron (2)',
      'Sunbrella (1)',
      'All (3)',
    ]);
    expect(labels({ panels, earlier: [{ id: 'plan', stale: false }] })).toEqual([
      'Sunbrella (1)',
      'Dacron (2)',
      'All (3)',
    ]);
  });

  test('start with all the panels when there is one cloth', () => {
    const panels = [on('sail'), on('sail'), on(null)];
    expect(labels({ panels, assigned: [assigned[0]] })).toEqual(['All (3)', 'Dacron (2)', 'No roll (1)']);
  });
});

test('the likely roll holds most of the panels, or is the only one that is wide enough', () => {
  const [a, b, narrow] = [planRoll('a', 9000), planRoll('b', 9000), planRoll('c', 9000, { width: mm(900) })];
  expect(likelyRoll([on('a'), on('b'), on('b')], [a, b], PLAIN)).toBe(b);
  expect(likelyRoll([on(null)], [narrow, a], PLAIN)).toBe(a);
  expect(likelyRoll([on(null)], [a, b], PLAIN)).toBeUndefined();
});

test('rolls are offered shortest first if they may do, then longest first, with other cloths last', () => {
  const rolls = [
    planRoll('mesh', 4000, { material: 'Mesh' }),
    planRoll('scrap', 1000),
    planRoll('long', 50_000),
    planRoll('nearly', 3999),
    planRoll('just', 4001),
  ];
  const needed = areaOfRectangle(mm(1500), mm(4000));
  expect(ids(inOrderOfChoice(rolls, needed, rolls[2]))).toEqual(['just', 'long', 'nearly', 'scrap', 'mesh']);
  expect(ids(inOrderOfChoice(rolls, needed))).toEqual(['mesh', 'just', 'long', 'nearly', 'scrap']);
});
