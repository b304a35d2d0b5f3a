import { act, screen } from '@testing-library/react-native';
import { delay } from 'es-toolkit/promise';
import { Linking } from 'react-native';
import { openLoft } from '../../test/loft';
import { fill, find, press, sees, showApp } from '../../test/screens';
import { forgetAddress } from '../platform/address';
import { LINKS } from './links';

const follow = (path) => act(() => Linking.addEventListener.mock.lastCall[1]({ url: `sailloft://${path}` }));

const HIDDEN_TOO = { includeHiddenElements: true };

async function withRolls() {
  const loft = await openLoft();
  const ids = [await loft.addRoll({ label: 'First' }), await loft.addRoll({ label: 'Second' })];
  await showApp(loft);
  return ids;
}

test('the link that launched the app is read however long it takes, and not again after a restore', async () => {
  Linking.getInitialURL.mockImplementationOnce(() => delay(300).then(() => 'sailloft://cloth'));
  expect(await LINKS.getInitialURL()).toBe('sailloft://cloth');

  Linking.getInitialURL.mockResolvedValue('sailloft://cloth');
  forgetAddress();
  await showApp(await openLoft());
  expect(await find('tab', 'Loft')).toBeSelected();
  // Android can make a new activity, with a new link, in the same process.
  expect(await LINKS.getInitialURL()).toBe('sailloft://cloth');
  Linking.getInitialURL.mockResolvedValue(null);
});

test('a link to an edit form has its record beneath', async () => {
  const [first] = await withRolls();
  await follow(`cloth/${first}/edit`);
  await fill({ Label: 'Renamed' });
  await press('Save');
  expect(await find('heading', 'Renamed')).toBeOnTheScreen();
});

test('a link asks before it leaves a changed form', async () => {
  const [first, second] = await withRolls();
  await follow(`cloth/${first}/edit`);
  await fill({ Label: 'Typed' });
  await follow(`cloth/${second}/edit`);
  await press('Keep editing');
  expect(screen.getByLabelText('Label')).toHaveDisplayValue('Typed');

  await follow(`cloth/${second}/edit`);
  await press('Discard');
  expect(await screen.findByDisplayValue('Second')).toBeOnTheScreen();
});

test('a link closes an open sheet, and shows its list only once', async () => {
  const [first] = await withRolls();
  await follow('cloth');
  await follow(`cloth/${first}`);
  await press('Adjust yardage');
  await find('button', 'Close');
  await follow('cloth');
  await sees('Second');
  expect(screen.queryByLabelText('Close', HIDDEN_TOO)).toBeNull();
  expect(screen.getAllByLabelText('Add roll', HIDDEN_TOO)).toHaveLength(1);
});

test.each([
  ['a picker', () => press(/^Project,/), 'Choose a project'],
  ['a question', () => fill({ 'Length to hold': '2m' }).then(() => press('Close')), 'Discard your changes?'],
])(
  'a link closes %s over a sheet first, since iOS cannot dismiss two at once',
  async (kind, openUpper, title) => {
    const [first, second] = await withRolls();
    await follow(`cloth/${first}`);
    await press('More actions');
    await press('Hold cloth');
    await openUpper();
    await find('heading', title);

    jest.useFakeTimers();
    await follow(`cloth/${second}`);
    expect(screen.queryByRole('heading', { name: title })).toBeNull();
    expect(screen.getByText('Hold cloth')).toBeOnTheScreen();
    await act(() => jest.advanceTimersByTimeAsync(500));
    jest.useRealTimers();
    if (kind === 'a question') await press('Discard');
    expect(await find('heading', 'Second')).toBeOnTheScreen();
    expect(screen.queryByLabelText('Close', HIDDEN_TOO)).toBeNull();
  },
);
