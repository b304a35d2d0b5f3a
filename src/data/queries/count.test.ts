import { openLoft } from '../../../test/loft';
import { mm } from '../../domain/lengths';

test('a count takes in an empty roll, but no used-up offcut or archived roll', async () => {
  const loft = await openLoft();
  const rollId = await loft.addRoll({ label: 'Say "42"', shelf: '12' });
  await loft.addRoll({ label: 'Empty', remainingLength: mm(0) });
  await loft.must('setArchived', await loft.addRoll({ label: 'Old' }), true);
  const offcut = { label: 'Gone', width: mm(500), length: mm(1000), batchId: null };
  await loft.must('recordUse', (await loft.must('keepOffcut', rollId, offcut)).value, mm(1000), 'Repair');

  const found = await loft.read('rollsToCount');
  expect(found.map(({ label, shelf, remainingLength }) => [label, shelf, remainingLength]).sort()).toEqual([
    ['Empty', null, 0],
    ['Say "42"', '12', mm(9000)],
  ]);
});
