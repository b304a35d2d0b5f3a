import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { mm } from '../../domain/lengths';
import { CROSS_CUT, sailcutDxf } from '../../../test/dxf';
import { xlsxParts, zipped } from '../../../test/lists';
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

const pickOption = async (name) => fireEvent.press(await screen.findByRole('radio', { name }, PATIENCE));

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

  await pickOption('Add again');
  await press('Add 1 roll');
  await waitFor(async () => expect(await records.read('rollPage', {}, EVERYTHING)).toHaveLength(2), PATIENCE);
  for (const roll of await records.read('rollPage', {}, EVERYTHING))
    expect(roll).toMatchObject({ label: 'Dacron 1', originalLength: mm(10_000), remainingLength: mm(4321) });
});

test('answers survive mending a pasted row', async () => {
  const records = await open('ImportPanels');
  const paste = async (width, button) => {
    await press(button);
    const cells = `Project,Code,Width,Length,How many\nJib,A,${width},200,2\nJib,B,50,60,1\nMain,C,50,60,1`;
    await fireEvent.changeText(await screen.findByLabelText('Cells'), cells);
    await press('Preview');
  };
  await paste('wide', 'Paste cells');
  await see('Answer the question first');
  await pickOption('Quantity');
  await pickOption('cm');
  await press(/^Take the rows of/);
  await press(/^Jib/);
  await fireEvent.press(await screen.findByRole('switch', {}, PATIENCE));
  await see('1 bad row will be left out');

  await paste('90', 'Edit the pasted cells');
  await press('Add 3 panels');
  await see('Done');
  expect(await records.read('panelPage', {}, EVERYTHING)).toMatchObject(
    [900, 900, 500].map((width) => ({ width: mm(width), seamAllowance: 0 })),
  );
});

test('a stock list recounts the rolls that it names, and adds the others as they are listed', async () => {
  const records = await open('ImportRolls', ({ addRoll }) => addRoll());
  const rows = ['Dacron 1,,7.5,', 'Scrap,900,1,Offcut', 'Scrap,900,2,Archived offcut'];
  await choose('count.csv', ['Label,Width mm,Counted (m),Status', ...rows].join('\n'));
  await pickOption('Recount');
  await press('Add 2 rolls, recount 1');
  await see('Done');
  const stored =
    'select label, remaining_length_mm, is_offcut, archived_at is not null, counted_at_entry from rolls';
  expect(records.sqlite.native.prepare(`${stored} order by 2`).all().map(Object.values)).toEqual([
    ['Scrap', 1000, 1, 0, 0],
    ['Scrap', 2000, 1, 1, 0],
    ['Dacron 1', 7500, 0, 0, 1],
  ]);
});

test('several columns can be taken as Used', async () => {
  const records = await open('ImportRolls');
  await choose('stock.csv', 'Label,Width mm,Length m,Bimini,Dodger\nA,900,50,12.5,7.25');
  for (const option of await screen.findAllByRole('radio', { name: 'Used' }, PATIENCE))
    await fireEvent.press(option);
  await press('Add 1 roll');
  await see('Done');
  expect(await records.read('rollPage', {}, EVERYTHING)).toMatchObject([{ remainingLength: mm(30_250) }]);
});

test('the reading of a long workbook can be cancelled', async () => {
  await open('ImportPanels');
  const rows = [['Code', 'Width mm', 'Length mm'], ...Array(20_000).fill(['A', 1, 2])];
  await choose('long.xlsx', zipped(xlsxParts([{ rows }])));
  await waitFor(
    () => expect(screen.getByRole('progressbar').props['aria-valuenow']).toBeGreaterThan(0),
    PATIENCE,
  );
  await fireEvent.press(screen.getByRole('button', { name: 'Cancel the reading' }));
  await choose('short.xlsx', zipped(xlsxParts([{ rows: rows.slice(0, 2) }])));
  await see('Add 1 panel');
});

test('a cancelled export shares nothing', async () => {
  const { database, addPanels, addProject } = await openLoft();
  await addPanels(await addProject(), 300);
  shareFile.mockClear();
  const cancelling = () => Promise.reject(new Error('cancelled'));
  await expect(exportSheet(new Loft(database), 'panels', cancelling)).rejects.toThrow('cancelled');
  expect(shareFile).not.toHaveBeenCalled();
});
