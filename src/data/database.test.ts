import { openLoft, rollDraft } from '../../test/loft';

test('the time of the latest work follows every change to the records, and nothing else', async () => {
  const loft = await openLoft();
  const workedAt = () => loft.dump().backup_state[0].worked_at;
  const rollId = await loft.addRoll();
  expect(workedAt()).toBe(loft.clock.now);

  await loft.must('updateRoll', rollId, rollDraft({ label: 'Renamed' }));
  const editedAt = loft.clock.now;
  expect(workedAt()).toBe(editedAt);

  await loft.must('changeSettings', { unitSystem: 'imperial' });
  expect((await loft.run('deleteRoll', 'gone')).kind).toBe('refused');
  expect(workedAt()).toBe(editedAt);
});
