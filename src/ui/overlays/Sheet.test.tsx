import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Platform, TextInput } from 'react-native';
import { Sheet, TextField, UiProvider, useAsk } from '..';

const expose = jest.fn();

function Page({ sheet }) {
  expose(useAsk());
  return sheet && <Sheet key={sheet} title={sheet} onClose={() => {}} />;
}

const show = (sheet) => screen.rerender(<Page sheet={sheet} />);
const ask = async (title) => await act(() => void expose.mock.lastCall[0]({ title, choices: [] }));

beforeEach(async () => {
  jest.useFakeTimers();
  await render(<Page sheet="First" />, { wrapper: UiProvider });
});
afterEach(() => jest.useRealTimers());

test('a sheet shows at once, and may lie on its side', () => {
  expect(screen.getByLabelText('First').props.supportedOrientations).toContain('landscape');
});

test.each([
  ['a sheet that replaces another', () => show('Next')],
  ['a question that follows a sheet', () => show(null).then(() => ask('Next'))],
  ['a question whose sheet closes beneath it', () => ask('Next').then(() => show(null))],
])('on iOS alone, %s waits for that one to go', async (_, change) => {
  await change();
  expect(screen.queryAllByText('Next')).toHaveLength(Platform.OS === 'ios' ? 0 : 1);
  await act(() => jest.advanceTimersByTime(100));
  expect(screen.getByText('Next')).toBeOnTheScreen();
});

test("a sheet's field takes the focus once the sheet has shown, and a screen's at once", async () => {
  const { focus } = TextInput.prototype;
  const field = (label) => <TextField label={label} value="" onChange={() => {}} autoFocus />;
  await render(
    <>
      {field('Name')}
      <Sheet title="Use cloth" onClose={() => {}}>
        {field('Length')}
        <TextField label="Note" value="" onChange={() => {}} />
      </Sheet>
    </>,
    { wrapper: UiProvider },
  );
  expect(screen.getByLabelText('Name').props.autoFocus).toBe(true);
  expect(screen.getByLabelText('Length').props.autoFocus).toBeFalsy();
  expect(focus).not.toHaveBeenCalled();

  await fireEvent(screen.getByLabelText('Use cloth'), 'show');
  expect(focus.mock.contexts.map((input) => input.props['aria-label'])).toEqual(['Length']);
});
