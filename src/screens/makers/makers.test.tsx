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
  await fill({ Count: '51' });
  await sees('Check Count');
  await press('Save');
  expect(await screen.findAllByText(/^Count: must be a whole number/)).toHaveLength(1);
  expect(await loft.panels()).toEqual([]);
});

test('a change shows its cloth on the rolls that will reserve it, and names a panel that it adds', async () => {
  const loft = await openCushion();
  await press(/^Roll, No roll/);
  await press(/^Navy/);
  await press('Save');
  await find('button', 'Change Box cushion');
  const rollId = await loft.addRoll({ label: 'Red' });
  const [bottom, , boxing] = await loft.panels();
  await loft.must('updatePanel', boxing.id, boxing.projectId, { ...(await loft.panel(boxing.id)), rollId });
  await loft.must('deletePanels', [bottom.id]);
  await press('Change Box cushion');
  await fill({ Length: '700' });
  await sees('From Red');
  await sees(/^1.73.m.*1 panel$/);
  await sees('Saving adds Bottom 1 to the project.');
  await press('Save');
  await sees(/^Box cushion: 1 panel made/);
  expect((await loft.roll(rollId)).reserved).toBe(mm(1726));
});

async function openMaker(maker, type) {
  const loft = await openLoft();
  await loft.addProject({ name: 'Patio', type });
  await showApp(loft);
  await press(/^Projects/, 'tab');
  await press(/^Patio/);
  await press('Make panels');
  await press(maker);
}

test('a first shade sail is on 3,000 mm cloth, and goes back to its sketch when it gains a corner', async () => {
  await openMaker(/^Shade sail/, 'Shade sail');
  await press('3', 'radio');
  await fill({ AB: '4 m', BC: '3 m', AC: '5 m' });
  await sees(/panels · .* of cloth 300.cm wide/);
  await press('4', 'radio');
  expect(await find('img', 'Drawing: Shade sail')).toBeOnTheScreen();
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

test('a survey that could be wrong anywhere does not blame one measurement', async () => {
  await openMaker(/^Shade sail/, 'Shade sail');
  await fill({ AB: '5.2 m', BC: '4.1 m', CD: '5.8 m', AD: '3.9 m', AC: '6.7 m', BD: '6.9 m' });
  await fill({
    'Height of A': '2.4 m',
    'Height of B': '3.4 m',
    'Height of C': '2.5 m',
    'Height of D': '3.5 m',
  });
  expect(await screen.findByText(/^(Check BD|The survey does not close)$/)).toHaveTextContent(
    'The survey does not close',
  );
  expect(screen.queryByText('Check this')).toBeNull();
});

test('a sail says so when its project’s edges are no longer those that it was made from', async () => {
  await openMaker(/^Cross-cut sail/, 'Mainsail');
  await fill({ Luff: '9 m', Foot: '3 m', Leech: '9.4 m' });
  await press('Save');
  await find('button', 'Change Cross-cut sail');
  expect(screen.queryByText(/Made for/)).toBeNull();
  await press('Edit');
  await fill({ Luff: '9.1 m', Foot: '3 m' });
  await press('Save');
  await sees(/^Made for a luff of 9,000.mm, but the project has 9,100.mm.$/);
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
    return { ...loft, panels: () => loft.read('panelPage', {}, EVERYTHING) };
  }

  const pressing =
    (...names) =>
    async () => {
      for (const name of names) await press(name);
    };
  test('from Cut together', async () => {
    const loft = await withWidePanel();
    const [{ projectId, rollId }] = await loft.panels();
    await loft.addPanel(projectId, { code: 'P2', rollId });
    await pressing('Select', 'Select all', 'Mark as cut (2)', 'Split P1 into cloths', 'Save')();
    await find('button', 'Change P1');
    expect((await loft.panels()).map(({ code, status }) => `${code} ${status}`)).toEqual([
      'P1-1 Marked',
      'P1-2 Marked',
      'P2 Marked',
    ]);
  });

  test('which keep clear of the edge margin that the planner was given, when they are changed too', async () => {
    const loft = await withWidePanel();
    await pressing('Plan the cut', /^More/)();
    await fill({ 'Edge margin': '100' });
    await press('Split P1 into cloths');
    await fill({ 'Overlap of cloths': '10' });
    await pressing('Save', 'Change P1')();
    // Two cloths of 1,015 mm would fit the roll, but not the 1,000 mm between its margins.
    expect((await loft.panels()).map(({ width }) => width)).toEqual([680, 680, 680].map(mm));
    await sees(/^3 panels · /);
  });

  test.each([
    ['its row', pressing('Split into cloths, P1')],
    ['its screen', pressing(/^P1/, 'Split into cloths')],
    ['its form', pressing(/^P1/, 'Edit', 'Save and split into cloths')],
    ['the question before cutting it', pressing('Mark as cut, P1', 'Split into cloths')],
    ['the planner', pressing('Plan the cut', 'Split P1 into cloths')],
    [
      'the planner, while another roll is wide enough',
      async (loft) => {
        await loft.addRoll({ label: 'Wide', width: mm(3000) });
        await press('Plan the cut');
        await find('button', 'Choose another roll');
        await press('Split P1 into cloths');
      },
    ],
  ])('from %s', async (_, openSplit) => {
    const loft = await withWidePanel();
    await openSplit(loft);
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

test('a panel is split for the width that is being priced, and the price that was typed is kept', async () => {
  const loft = await openLoft();
  await loft.addPanel(await loft.addQuote(), { width: mm(2000), length: mm(3000) });
  await showApp(loft);
  await press(/^Projects/, 'tab');
  await press('Quotes', 'radio');
  await press(/^Sloop main/);
  await press('Price the cloth');
  await fill({ Width: '900', Price: '10' });
  await sees(/^Cloth 90.cm wide is too narrow/);
  await press('Split into cloths');
  await sees(/^3 panels · .* 90.cm wide$/);
  await press('Save');
  await sees('€90.00');
  await press('Save');
  await sees(/^9.00.m, 90.cm wide, at €10.00/);
});
