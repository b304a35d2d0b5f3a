import { panelDraft } from '../../../test/loft';
import { mm } from '../lengths';
import { unplannedLength } from './figures';

test('a plan is compared with rows, unless a panel fits only when turned', () => {
  const panels = [4000, 2000, 2000].map((length) => panelDraft({ width: mm(700), length: mm(length) }));
  expect(unplannedLength(panels, mm(1500))).toBe(mm(6000));
  expect(unplannedLength(panels, mm(699))).toBeNull();
});
