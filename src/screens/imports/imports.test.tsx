import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { mm } from '../../domain/lengths';
import { CROSS_CUT, sailcutDxf } from '../../../test/dxf';
import { EVERYTHING, openLoft } from '../../../test/loft';
import { pickFiles, shareFile } from '../../platform/files';
import { Loft } from '../../stores/loft';
import { exportSheet } from '../../stores/sheets';
import { Text, UiProvider } from '../../ui';
import { LoftProvider } from '../common/LoftProvider';
import { ImportPanelsScreen } from './ImportPanelsScreen';
import { ImportRollsScreen } from './ImportRollsScreen';

jest.mock('../../platform/files', () => ({ pickFiles: jest.fn(), shareFile: jest.fn() }));

const Stack = createNativeStackNavigator();
const Done = () => <Text>Done</Text>;
const PATIENCE = { timeout: 20_000 };

async function open(route, fill = async () => {}) {
  const records = await openLoft();
  const projectId = await records.addProject();
  await fill(records, projectId);
  await render(
    <UiProvider>
      <LoftProvider loft={new Loft(records.database)}>
        <NavigationContainer>
          <Stack.Navigator initialRouteName={route} screenOptions={{ headerShown: false }}>
            <Stack.Screen name="ImportPanels" component={ImportPanelsScreen} initialParams={{ projectId }} />
            <Stack.Screen name="ImportRolls" component={ImportRollsScreen} />
            <Stack.Screen name="Project" component={Done} />
            <Stack.Screen name="Cloth" component={Done} />
          </Stack.Navigator>
        </NavigationContainer>
      </LoftProvider>
    </UiProvider>,
  );
  return records;
}

const see = (text) => screen.findByText(text, {}, PATIENCE);
const press = async (name) =>
  fireEvent.press(await screen.findByRole('button', { name, busy: false }, PATIENCE));

async function choose(name, content, button = 'Choose a file') {
  pickFiles.mockResolvedValueOnce([{ name, size: content.length, bytes: async () => Buffer.from(content) }]);
  await press(button);
}

const codesIn = async (records) => (await records.read('panelPage', {}, EVERYTHING)).map(({ code }) => code);

test('split files arrive together, beside the codes that the project has', async () => {
  const records = await open('ImportPanels', ({ addPanel }, projectId) => addPanel(projectId));
  await choose('jib-1.dxf', sailcutDxf([CROSS_CUT]));
  await choose('jib-0.dxf', sailcutDxf([CROSS_CUT]), 'Add another file');
  await see('P1 is taken');
  expect(await codesIn(records)).toEqual(['P1']);

  await press('Add 2 panels');
  await see('Done');
  expect((await codesIn(records)).sort()).toEqual(['P1', 'P1 (2)', 'P2']);
});

test('a failed write changes nothing and keeps the preview', async () => {
  const records = await open('ImportPanels');
  await choose('list.csv', 'Code,Width,Length\nA,1 m,2 m\nB,1 m,3 m');
  const before = records.dump();
  records.sqlite.native.exec(
    `create temp trigger full before insert on panels when new.code = 'B' begin select raise(fail, 'full'); end`,
  );
  await press('Add 2 panels');
  await see("Couldn't save, try again");
  expect(records.dump()).toEqual(before);

  records.sqlite.native.exec('drop trigger full');
  await press('Add 2 panels');
  await see('Done');
  expect(await codesIn(records)).toEqual(['A', 'B']);
});

test('a file past 10 MB is never read', async () => {
  await open('ImportPanels');
  const bytes = jest.fn();
  pickFiles.mockResolvedValueOnce([{ name: 'huge.dxf', size: 11 * 2 ** 20, bytes }]);
  await press('Choose a file');
  await see('huge.dxf is larger than 10 MB');
  expect(bytes).not.toHaveBeenCalled();
});

test('exported rolls import again, and a label that exists is skipped', async () => {
  const records = await open('ImportRolls', ({ addRoll }) => addRoll({ remainingLength: mm(4321) }));
  await exportSheet(new Loft(records.database), 'rolls');
  const [name, csv] = shareFile.mock.lastCall;
  await choose(name, Buffer.from(csv));
  await see('Skipped: label exists');
  expect(screen.getByRole('button', { name: 'No rolls to add' })).toBeDisabled();

  await fireEvent.press(screen.getByRole('switch'));
  await press('Add 1 roll');
  await waitFor(async () => expect(await records.read('rollPage', {}, EVERYTHING)).toHaveLength(2), PATIENCE);
  for (const roll of await records.read('rollPage', {}, EVERYTHING))
    expect(roll).toMatchObject({ label: 'Dacron 1', originalLength: mm(10_000), remainingLength: mm(4321) });
});

test('a cancelled export shares nothing', async () => {
  const { database, addPanels, addProject } = await openLoft();
  await addPanels(await addProject(), 300);
  shareFile.mockClear();
  const cancelling = () => Promise.reject(new Error('cancelled'));
  await expect(exportSheet(new Loft(database), 'panels', cancelling)).rejects.toThrow('cancelled');
  expect(shareFile).not.toHaveBeenCalled();
});
