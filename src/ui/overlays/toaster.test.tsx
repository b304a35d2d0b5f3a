import { createToaster } from './toaster';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

const messages = (toaster) => toaster.offers.get().map(({ message }) => message);

test('each Undo is on offer for its own twelve seconds, whatever comes after it', () => {
  const toaster = createToaster();
  toaster.offerUndo({ message: 'Heron deleted' });
  jest.advanceTimersByTime(5000);
  toaster.offerUndo({ message: 'P1 cut' });
  toaster.show({ message: 'Saved' });
  jest.advanceTimersByTime(6999);
  expect(messages(toaster)).toEqual(['Heron deleted', 'P1 cut']);
  jest.advanceTimersByTime(1);
  expect(messages(toaster)).toEqual(['P1 cut']);
  jest.advanceTimersByTime(5000);
  expect(messages(toaster)).toEqual([]);
});

test('a slow Undo runs once, and has its whole time again after it fails', async () => {
  const toaster = createToaster();
  const undo = jest.fn(() => new Promise((resolve) => setTimeout(resolve, 20_000, false)));
  const offer = { message: 'Heron deleted', undo };
  toaster.offerUndo(offer);
  void toaster.accept(offer);
  void toaster.accept(offer);
  await jest.advanceTimersByTimeAsync(31_000);
  expect([undo.mock.calls.length, messages(toaster)]).toEqual([1, ['Heron deleted']]);
  await jest.advanceTimersByTimeAsync(1000);
  expect(messages(toaster)).toEqual([]);
});
