import { act, fireEvent, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { mm } from '../domain/lengths';
import { EVERYTHING, openLoft } from '../../test/loft';
import { fill, find, press, sees, showApp } from '../../test/screens';
import * as format from '../domain/lengths/format';

async function withPanels(count) {
  const loft = await openLoft();
  const rollId = await loft.addRoll();
  const ids = await loft.addPanels(await loft.addProject(), count, { rollId });
  await showApp(loft);
  await press('Panels', 'tab');
  return { ...loft, rollId, ids };
}

test('a roll, a project and a panel are added, and the cut comes off the roll', async () => {
  await showApp(await openLoft({ unitSystem: 'imperial' }));
  await press('Add roll');
  await fill({ Label: 'Dacron 54', Width: '54', 'Original length': '12.3' });
  await press('Save');
  await sees('12.3 yd');

  await press('Add project');
  await fill({ Name: 'Sloop main', Luff: '9m' });
  await press('Save');
  await sees('29 ft 6 5/16 in');

  await press('Add panel');
  await screen.findByDisplayValue('P1');
  await fill({ Width: '53', Length: '107' });
  await sees('40.50 ft²');
  await press('Roll, No roll');
  await press(/^Dacron 54/);
  await press('Save');
  await press('Mark as cut, P1');
  await sees('P1 cut. 9.3 yd left on Dacron 54');
});

test('the cloth that a job used reads as it did when it was reserved, and so does its week', async () => {
  const loft = await openLoft({ unitSystem: 'imperial' });
  await loft.addPanel(await loft.addProject(), { rollId: await loft.addRoll(), length: mm(3048) });
  await showApp(loft);
  await press(/^Projects/, 'tab');
  await press(/^Sloop main/);
  await sees('3.34 yd reserved');
  await press('Mark as cut, P1');
  await sees('Cloth used');
  expect(screen.getByText('3.34 yd')).toBeOnTheScreen();
  await press(/^Loft/, 'tab');
  await press(/^This week/);
  await sees('Used');
  expect(screen.getByText('3.34 yd')).toBeOnTheScreen();
});

test('a full database keeps the form and changes nothing, and the save goes through once there is room', async () => {
  const loft = await openLoft();
  await showApp(loft);
  await press('Add project');
  await fill({ Name: 'Sloop main', Notes: '帆'.repeat(4000) });
  const before = loft.dump();
  // The migrations leave free pages, which would hold the new row.
  await loft.sqlite.execAsync('vacuum; pragma max_page_count = 1');
  await press('Save');
  await sees("Couldn't save, try again");
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Sloop main');
  expect(loft.dump()).toEqual(before);

  await loft.sqlite.execAsync('pragma max_page_count = 100000');
  await press('Save');
  await find('button', 'Add panel');
  expect(await loft.read('projectPage', {}, EVERYTHING)).toHaveLength(1);
});

test("a row's swipes are accessibility actions too, and each offers Undo", async () => {
  const loft = await withPanels(1);
  const swipe = async (actionName) =>
    fireEvent(await find('button', /^P1/), 'accessibilityAction', { nativeEvent: { actionName } });
  await swipe('advance');
  await sees('P1 cut. 8.00 m left on Dacron 1');
  await find('button', 'Back to marked, P1');
  await swipe('revert');
  await sees('P1 back to marked. 2.00 m put back on Dacron 1');
  await press('Undo');
  await find('button', 'Mark as sewn, P1');
  expect((await loft.roll(loft.rollId)).remainingLength).toBe(mm(8000));
});

test('one cut draws only its own row again', async () => {
  const loft = await openLoft();
  const [projectId, rollId] = [await loft.addProject(), await loft.addRoll()];
  for (const width of [1001, 1002, 1003]) await loft.addPanel(projectId, { rollId, width: mm(width) });
  await showApp(loft);
  await press('Panels', 'tab');
  await find('button', 'Mark as cut, P3');
  // Each row words its panel's size when it is drawn.
  const formatSizes = jest.spyOn(format, 'formatSizes');
  await press('Mark as cut, P2');
  await find('button', 'Mark as sewn, P2');
  expect(formatSizes.mock.calls.map(([width]) => width)).toEqual([mm(1002)]);
  formatSizes.mockRestore();
});

test("a quote's panels offer no move and no roll, in its list, on their screen or in their form", async () => {
  const loft = await openLoft();
  const id = await loft.addQuote();
  await loft.addPanel(id);
  await showApp(loft);
  await act(() => Linking.addEventListener.mock.lastCall[1]({ url: `sailloft://projects/${id}` }));
  const offers = () => screen.queryAllByText(/^Mark as (cut|sewn)|No roll$/);
  await find('button', /^P1/);
  expect(offers()).toEqual([]);
  await press(/^P1/);
  await sees('Area with allowance');
  expect(offers()).toEqual([]);
  await press('Edit');
  await find('button', 'Project, Sloop main');
  expect(offers()).toEqual([]);
});

test('a changed form asks before it is left', async () => {
  await showApp(await openLoft());
  await press('Add project');
  await fill({ Name: 'Half typed' });
  await press('Back');
  await press('Keep editing');
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Half typed');
  await press('Back');
  await press('Discard');
  await sees('No panels yet');
});
