import { screen } from '@testing-library/react-native';
import { EVERYTHING, openLoft } from '../../../test/loft';
import { fill, find, press, sees, showApp } from '../../../test/screens';
import { mm } from '../../domain/lengths';

async function openCushion() {
  const loft = await openLoft();
  await loft.addProject({ name: 'Saloon', type: 'Cover' });
  await loft.addRoll({ label: 'Navy', length: mm(2000) });
  await showApp(loft);
  await press(/^Projects/, 'tab');
  await press(/^Saloon/);
  await press('Make panels');
  await press(/^Box cushion/);
  await fill({ Length: '600', Width: '500', Thickness: '100' });
  return { ...loft, panels: () => loft.read('panelPage', {}, EVERYTHING) };
}

test('a cushion shows its cloth before it is saved, and is changed from its project', async () => {
  const loft = await openCushion();
  await press(/^Roll, No roll/);
  await press(/^Navy/);
  // The 1,626 mm boxing shares a row with both plates and both zips.
  await sees(/^5 panels · 1.63.m of cloth/);
  await fill({ Count: '2' });
  await sees(/^Navy is 0.26.m short/);
  expect(await loft.panels()).toEqual([]);

  await fill({ Count: '1' });
  await press('Save');
  await press('Change Box cushion');
  await fill({ Length: '700' });
  // Save does not wait for the drawing, and must still store what was typed.
  await press('Save');
  await sees('Box cushion: 5 panels remade');
  const top = (await loft.panels()).find(({ code }) => code === 'Top 1');
  expect(top).toMatchObject({ length: mm(700), width: mm(500), seamAllowance: mm(13), rollLabel: 'Navy' });
  expect(await find('button', 'Plan the cut')).toBeOnTheScreen();
});

test('an impossible measurement shows at its field, and saves nothing', async () => {
  const loft = await openCushion();
  await fill({ Width: '1400' });
  await sees('Check Width');
  await press('Save');
  expect(await screen.findAllByText(/^Top 1 is cut 142.6.cm wide/)).toHaveLength(1);
  expect(await loft.panels()).toEqual([]);
});

test('only a sail is asked for its luff, which any other project has under More', async () => {
  await showApp(await openLoft());
  await press(/^Projects/, 'tab');
  await press('Add project');
  await press('Shade sail', 'radio');
  expect(screen.queryByLabelText('Luff')).toBeNull();
  await press(/^More/);
  expect(await screen.findByLabelText('Luff')).toBeOnTheScreen();
});
