import { screen } from '@testing-library/react-native';
import { Directory, Paths } from 'expo-file-system';
import { openLoft } from '../../../../test/loft';
import { fill, find, press, sees, showApp } from '../../../../test/screens';
import { mm } from '../../../domain/lengths';

test('a count outlasts the closing of the app, until it is saved or discarded', async () => {
  new Directory(Paths.document).create({ idempotent: true });
  const loft = await openLoft();
  const rollId = await loft.addRoll({ label: 'Mesh' });
  await loft.addRoll({ label: 'Navy' });
  async function startAgain(counted) {
    await screen.unmount();
    await showApp(loft);
    await press(/^Cloth/, 'tab');
    await press('Count stock');
    await find('button', /^Same, Navy/);
    expect(screen.getByText(`${counted} of 2 counted`)).toBeOnTheScreen();
  }
  await showApp(loft);
  await startAgain(0);
  await press('Same, Navy');
  await press(/^Mesh/);
  await fill({ 'Length on the roll': '8.5 m' });
  await press('OK');

  await startAgain(2);
  await press('Save the count');
  await sees('1 changed, and 1 the same.');
  expect((await loft.roll(rollId)).remainingLength).toBe(mm(8500));

  await startAgain(0);
  await press('Same, Navy');
  await press('Back');
  await press('Discard');
  await find('button', 'Count stock');
  await startAgain(0);
});

test('Undo returns to the figures as they were typed, also after Count more', async () => {
  const loft = await openLoft();
  const rollId = await loft.addRoll({ label: 'Mesh' });
  await loft.addRoll({ label: 'Navy' });
  await showApp(loft);
  await press(/^Cloth/, 'tab');
  await press('Count stock');
  await find('button', /^Same, Navy/);
  await press(/^Mesh/);
  await fill({ 'Length on the roll': '8.5 m' });
  await press('OK');
  await press('Save the count');
  await press('Count more');
  await sees('0 of 2 counted');
  await press('Undo');
  await sees('1 of 2 counted');
  expect((await loft.roll(rollId)).remainingLength).toBe(mm(10_000));
});
