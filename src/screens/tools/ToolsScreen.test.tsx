import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { act, fireEvent, render, screen, within } from '@testing-library/react-native';
import { KeyboardEvents } from 'react-native-keyboard-controller';
import { mm } from '../../domain/lengths';
import { openLoft } from '../../../test/loft';
import { questionKey } from '../../domain/outcome';
import { commands } from '../../stores/commands';
import { Loft } from '../../stores/loft';
import { UiProvider } from '../../ui';
import { LoftProvider } from '../common/LoftProvider';
import { NoteScreen } from './NoteScreen';
import { NotesScreen } from './NotesScreen';
import { ToolsScreen } from './ToolsScreen';

const Stack = createNativeStackNavigator();

async function open(unitSystem, fill = async () => {}) {
  const records = await openLoft({ unitSystem });
  const filled = await fill(records);
  const loft = new Loft(records.database);
  await render(
    <UiProvider>
      <LoftProvider loft={loft}>
        <NavigationContainer>
          <Stack.Navigator screenOptions={{ headerShown: false }}>
            <Stack.Screen name="Tools" component={ToolsScreen} />
            <Stack.Screen name="Notes" component={NotesScreen} />
            <Stack.Screen name="Note" component={NoteScreen} />
          </Stack.Navigator>
        </NavigationContainer>
      </LoftProvider>
    </UiProvider>,
  );
  return { loft, filled };
}

const choose = (name) => fireEvent.press(screen.getByRole('radio', { name }));

async function type(title, texts) {
  await choose(title);
  for (const [label, text] of Object.entries(texts))
    await fireEvent.changeText(within(screen.getByLabelText(title)).getByLabelText(label), text);
}

const press = async (name) => fireEvent.press(await screen.findByRole('button', { name }));

async function sees(...texts) {
  for (const text of texts) expect(await screen.findByText(text)).toBeOnTheScreen();
}

const panel = (width, length, allowance = '0') => ({
  'Panel width': width,
  'Panel length': length,
  'Seam allowance': allowance,
});

describe('panel area', () => {
  test("starts from the loft's allowance, and answers as it is changed", async () => {
    await open('metric');
    await type('Panel area', { Width: '1,000', Length: '2,000' });
    await sees('2.08 m²');
    await type('Panel area', { 'Seam allowance': '10' });
    await sees('2.06 m²', 'Cut to 1,020 × 2,020 mm');
  });

  test('gives ft² for inches, and m² too for millimetres typed in an imperial loft', async () => {
    await open('imperial');
    await type('Panel area', { Width: '35', Length: '47' });
    await sees('12.00 ft²', 'Cut to 36 × 48 in');
    await type('Panel area', { Width: '1000 mm', Length: '2000 mm', 'Seam allowance': '10 mm' });
    await sees('22.18 ft²', '2.06 m²');
  });

  test('is typed over in the new unit once the loft changes its units', async () => {
    const { loft } = await open('imperial');
    await type('Panel area', { Width: '36', Length: '72', 'Seam allowance': '0' });
    await act(() => loft.run(commands.changeSettings({ unitSystem: 'metric' })));
    expect(screen.getByDisplayValue('914.4')).toBeOnTheScreen();
    await sees('1.67 m²');
    await type('Panel area', { Width: '1000', Length: '2000' });
    await sees('2.00 m²');
  });

  test('gives no answer from a size that is out of range', async () => {
    await open('metric');
    await type('Panel area', { Width: '10001', Length: '2000', 'Seam allowance': '101' });
    await sees('Cannot be more than 10,000 mm', 'Must be between 0 and 100 mm');
    expect(screen.queryByText(/m²/)).toBeNull();
  });

  test('repeats its answer above the keyboard', async () => {
    await open('metric');
    await type('Panel area', { Width: '1000', Length: '1000', 'Seam allowance': '' });
    const keyboard = (event, height) =>
      act(() =>
        KeyboardEvents.addListener.mock.calls.forEach(([on, call]) => on === event && call({ height })),
      );
    await fireEvent(screen.getByLabelText('Panel area'), 'focus');
    await keyboard('keyboardWillShow', 300);
    expect(screen.getAllByText('1.00 m²')).toHaveLength(2);
    await keyboard('keyboardWillHide', 0);
    expect(screen.getAllByText('1.00 m²')).toHaveLength(1);
  });
});

describe('reef height', () => {
  test("takes a project's luff, and follows the presets", async () => {
    await open('metric', (records) => records.addProject({ luff: mm(9000) }));
    await choose('Reef height');
    await press(/^Project/);
    await press(/^Sloop main/);
    await sees('1,350 mm');
    await choose('25%');
    await sees('2,250 mm');
  });

  test('gives exact millimetres for a luff typed in them, and refuses more than half', async () => {
    await open('imperial');
    await type('Reef height', { Luff: '9000 mm' });
    await sees('4 ft 5 1/8 in', '1,350 mm above the tack');
    await type('Reef height', { Percentage: '51' });
    await sees('Must be between 1 and 50');
    expect(screen.queryByText(/above the tack/i)).toBeNull();
  });
});

describe('roll yield', () => {
  test('what fits on paper fits', async () => {
    await open('imperial');
    await type('Roll yield', { 'Roll width': '60', 'Remaining length': '10', ...panel('12', '12') });
    await sees('150 panels', '5 across × 30 along', 'Leftover 0 yd');
  });

  test('a panel wider than the roll yields none and leaves it all', async () => {
    await open('metric');
    await type('Roll yield', { 'Roll width': '1000', 'Remaining length': '10 m', ...panel('1001', '500') });
    await sees('0 panels', 'Panel wider than roll', 'Leftover 10,000 mm');
  });

  test("says that its count ignores the roll's flaws", async () => {
    await open('metric', async (records) => {
      const flaw = { along: mm(2000), length: mm(100), across: mm(300), width: mm(100), note: null };
      await records.must('addFlaw', await records.addRoll(), flaw);
    });
    await choose('Roll yield');
    await press(/^Roll,/);
    await press(/^Dacron 1/);
    await type('Roll yield', panel('700', '2000'));
    await sees('10 panels', 'This count ignores 1 flaw', /^It is 2\.00\sm from the free end/);
  });

  test('says what other jobs have reserved, and follows the roll until it is deleted', async () => {
    const { loft, filled } = await open('metric', async (records) => {
      const rollId = await records.addRoll();
      await records.addPanel(await records.addProject(), { rollId, length: mm(7000) });
      return rollId;
    });
    await choose('Roll yield');
    await press(/^Roll,/);
    await press(/^Dacron 1/);
    await type('Roll yield', panel('700', '2000'));
    await sees('10 panels', '7.00 m is reserved for Sloop main', '3.00 m is free, which gives 2 panels.');
    await act(async () => {
      const { question } = await loft.run(commands.deleteRoll(filled));
      await loft.run(commands.deleteRoll(filled), { [questionKey(question)]: 'yes' });
    });
    await sees('Choose, or type below');
  });
});

test('one calculator is mounted at first, and each keeps its figures while another is on show', async () => {
  await open('metric');
  expect(screen.queryByLabelText('Luff', { includeHiddenElements: true })).toBeNull();
  await type('Panel area', { Width: '1000', Length: '2000', 'Seam allowance': '10' });
  await type('Reef height', { Luff: '9 m' });
  expect(screen.queryByText('2.06 m²')).toBeNull();
  await choose('Panel area');
  await sees('2.06 m²');
});

test('a note opens from its section, with its table drawn', async () => {
  await open('metric');
  await press(/^Reference notes/);
  await sees('Lofting', 'Cloth use', 'Hardware');
  await press(/^Reef marks/);
  await sees('Marking the sail', '1,350 mm', '72%');
  expect(screen.queryByText(/\*\*|\|/)).toBeNull();
});
