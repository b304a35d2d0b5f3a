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

describe('a panel wider than its roll is split into cloths', () => {
  async function withWidePanel() {
    const loft = await openLoft();
    const projectId = await loft.addProject({ name: 'Patio' });
    const rollId = await loft.addRoll({ label: 'Navy', width: mm(1200), length: mm(30_000) });
    await loft.addPanel(projectId, { rollId, width: mm(2000), length: mm(3000), seamAllowance: mm(10) });
    await showApp(loft);
    await press(/^Projects/, 'tab');
    await press(/^Patio/);
    return loft;
  }

  const pressing =
    (...names) =>
    async () => {
      for (const name of names) await press(name);
    };
  test.each([
    ['its row', pressing('Split into cloths, P1')],
    ['its screen', pressing(/^P1/, 'Split into cloths')],
    ['its form', pressing(/^P1/, 'Edit', 'Save and split into cloths')],
    ['the question before cutting it', pressing('Mark as cut, P1', 'Split into cloths')],
    ['the planner', pressing('Plan the cut', 'Split P1 into cloths')],
  ])('from %s', async (_, openSplit) => {
    const loft = await withWidePanel();
    await openSplit();
    await fill({ 'Overlap of cloths': '20' });
    await press('Save');
    await find('button', 'Change P1');
    // 2,000 mm, two 10 mm allowances and one 20 mm overlap make two cloths of 1,020.
    const cloth = { width: mm(1020), length: mm(3020), status: 'Marked', rollLabel: 'Navy' };
    expect(await loft.read('panelPage', {}, EVERYTHING)).toMatchObject([
      { code: 'P1-1', ...cloth },
      { code: 'P1-2', ...cloth },
    ]);
  });
});
