import { act, fireEvent, screen } from '@testing-library/react-native';
import { Directory, Paths } from 'expo-file-system';
import { EVERYTHING, openLoft } from '../../../test/loft';
import { find, press, sees, showApp } from '../../../test/screens';
import { readLog } from '../../platform/log';
import { writeLogText } from '../../platform/logStorage';

beforeEach(() => {
  new Directory(Paths.document).create({ idempotent: true });
  writeLogText('');
});
afterEach(() => jest.restoreAllMocks());

/** The Panels tab, just after the project Heron was deleted. */
async function afterDelete() {
  const loft = await openLoft();
  await loft.addProject({ name: 'Heron' });
  const ids = await loft.addPanels(await loft.addProject(), 2, { rollId: await loft.addRoll() });
  await showApp(loft);
  await press('Projects', 'tab');
  await press(/^Heron/);
  await press('More actions');
  await press('Delete project');
  await press('Delete');
  await sees('Heron deleted');
  await press('Panels', 'tab');
  await find('button', 'Mark as cut, P1');
  const names = async () => (await loft.read('projectPage', {}, EVERYTHING)).map(({ name }) => name);
  return { ...loft, ids, names };
}

function failWrites({ sqlite }, message) {
  sqlite.onStatement = (source) => {
    if (/^\s*(insert|update)/.test(source)) throw new Error(message);
  };
}

describe('the Undo of a deleted project', () => {
  test('outlasts a refusal, and the dismissing of that refusal', async () => {
    const loft = await afterDelete();
    await loft.must('deletePanels', [loft.ids[0]]);
    await press('Mark as cut, P1');
    await sees('That panel has been deleted');
    await press('Dismiss');
    expect(screen.queryByText('That panel has been deleted')).toBeNull();
    await press('Projects', 'tab');
    await press('Undo');
    await sees('Undone');
    expect(await loft.names()).toContain('Heron');
  });

  test('outlasts later actions, which it leaves alone', async () => {
    const loft = await afterDelete();
    await press('Mark as cut, P1');
    await press('Mark as sewn, P1');
    await sees('P1 sewn');
    expect(screen.queryByText('Heron deleted')).toBeNull();
    await press('2 earlier');
    await press('Undo: Heron deleted');
    await sees('Undone');
    expect(await loft.names()).toContain('Heron');
    expect((await loft.panel(loft.ids[0])).status).toBe('Sewn');
  });

  test('outlasts its own failed write', async () => {
    const loft = await afterDelete();
    await press('Projects', 'tab');
    failWrites(loft, 'disk I/O error');
    await press('Undo');
    await sees("Couldn't save, try again");
    loft.sqlite.onStatement = null;
    await press('Undo');
    await sees('Undone');
    expect(await loft.names()).toContain('Heron');
    expect(screen.queryByText('Heron deleted')).toBeNull();
    expect(readLog()).toMatch(/Running a command\n[^]*disk I\/O error/);
  });
});

test.each([
  [
    'a mistake in a script',
    (loft) => jest.spyOn(loft.database.environment, 'newId').mockImplementation(() => null.id),
  ],
  ['a broken rule of the schema', (loft) => failWrites(loft, 'CHECK constraint failed: code_length')],
])('%s is not called a failed save, and is logged', async (_, plant) => {
  const loft = await afterDelete();
  plant(loft);
  await press('Mark as cut, P1');
  await sees('The app has a fault');
  expect(screen.queryByText("Couldn't save, try again")).toBeNull();
  expect(readLog()).toMatch(/Running a command\n[^]*(TypeError|CHECK constraint failed: code_length)/);
});

test('a slow command shows that it is at work, and no earlier Undo can be pressed until it ends', async () => {
  const loft = await afterDelete();
  await press('Mark as cut, P2');
  await find('button', 'Mark as sewn, P2');
  let release;
  void loft.database.read(() => new Promise((resolve) => (release = resolve)));
  await fireEvent.press(await find('button', 'Mark as cut, P1'));
  await find('progressbar', 'Working');
  expect(await find('button', 'Undo')).toBeDisabled();
  await act(() => release());
  await find('button', 'Mark as sewn, P1');
  expect(await find('button', 'Undo')).toBeEnabled();
  expect(screen.queryByRole('progressbar', { name: 'Working' })).toBeNull();
});
