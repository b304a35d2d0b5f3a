import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Row, Screen, Sheet, SwipeRow, UiProvider, useAsk, useToast } from '..';

async function open(children = null) {
  const expose = jest.fn();
  function Page() {
    expose({ ask: useAsk(), toast: useToast() });
    return <Screen title="Page">{children}</Screen>;
  }
  await render(<Page />, { wrapper: UiProvider });
  return expose.mock.lastCall[0];
}

const press = (name) => fireEvent.press(screen.getByRole('button', { name }));
const QUESTION = { title: 'Delete P1?', choices: [{ label: 'Delete', value: 'delete' }] };

afterEach(() => jest.useRealTimers());

test.each([
  ['Delete', 'delete'],
  ['Cancel', null],
  ['Close', null],
])('%s answers a question with %s, once it has gone', async (button, value) => {
  const { ask } = await open();
  let answer;
  await act(() => void (answer = ask(QUESTION)));
  await press(button);
  expect(await answer).toBe(value);
  expect(screen.queryByText('Delete P1?')).toBeNull();
});

test('a question asked over a sheet shows once, and cancels the one before it', async () => {
  const { ask } = await open(<Sheet title="Adjust" onClose={() => {}} />);
  let first;
  await act(() => void (first = ask({ ...QUESTION, title: 'First?' })));
  await act(() => void ask(QUESTION));
  expect(await first).toBeNull();
  expect(screen.getAllByText('Delete P1?')).toHaveLength(1);
});

test('a toast replaces the last, and waits for Undo', async () => {
  jest.useFakeTimers();
  const { toast } = await open();
  const undo = jest.fn();
  await act(() => toast.show({ message: 'Saved' }));
  await act(() => toast.show({ message: 'P1 cut', action: { label: 'Undo', onPress: undo } }));
  await act(() => jest.advanceTimersByTime(10_000));
  expect(screen.queryByText('Saved')).toBeNull();
  await press('Undo');
  expect(undo).toHaveBeenCalledTimes(1);
  expect(screen.queryByText('P1 cut')).toBeNull();
});

test("a row's swipes are offered to screen readers", async () => {
  const cut = jest.fn();
  await open(
    <SwipeRow advance={{ label: 'Mark as cut', onPress: cut }}>
      <Row title="P1" onPress={() => {}} />
    </SwipeRow>,
  );
  const row = screen.getByRole('button', { name: 'P1' });
  expect(row).toHaveProp('accessibilityActions', [{ name: 'advance', label: 'Mark as cut' }]);
  await fireEvent(row, 'accessibilityAction', { nativeEvent: { actionName: 'advance' } });
  expect(cut).toHaveBeenCalledTimes(1);
});
