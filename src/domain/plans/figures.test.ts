import { panelDraft } from '../../../test/loft';
import { mm } from '../lengths';
import { unplannedLengths } from './figures';

test('a plan is compared with rows and with cutting one by one, unless a panel fits only when turned', () => {
  const panels = [4000, 2000, 2000].map((length) => panelDraft({ width: mm(700), length: mm(length) }));
  expect(unplannedLengths(panels, mm(1500))).toEqual({ inRows: mm(6000), oneByOne: mm(8000) });
  expect(unplannedLengths(panels, mm(699))).toBeNull();
});
