import { unstable_NormalPriority, unstable_scheduleCallback } from 'scheduler';
import { between, checkpoint, countingTo, giveWay, inSlices, PAUSE } from './longWork';

let now = 0;
beforeEach(() => jest.spyOn(performance, 'now').mockImplementation(() => now));
afterEach(() => jest.restoreAllMocks());

const render = (draw) => unstable_scheduleCallback(unstable_NormalPriority, () => void draw());

test('a computation lets a render through after each slice, and sets no timer', async () => {
  const timers = jest.spyOn(globalThis, 'setTimeout');
  let events = '';
  function* steps() {
    for (let step = 0; step < 7; step++) {
      if (step % 3 === 0) render(() => (events += '|'));
      events += step;
      yield (now += 5);
    }
    yield PAUSE;
    return events;
  }
  expect(await inSlices(steps(), new AbortController().signal)).toBe('012|345|6|');
  expect(timers).not.toHaveBeenCalled();
});

test('a cancelled computation takes no further slice', async () => {
  const running = new AbortController();
  const afterwards = jest.fn();
  function* steps() {
    render(() => running.abort());
    yield PAUSE;
    afterwards();
  }
  expect(await inSlices(steps(), running.signal)).toBeNull();
  expect(afterwards).not.toHaveBeenCalled();
});

test('a checkpoint gives way only when the slice is over', async () => {
  await giveWay();
  const draw = jest.fn();
  render(draw);
  now += 11;
  await checkpoint(undefined, 0);
  expect(draw).not.toHaveBeenCalled();
  now += 1;
  await checkpoint(undefined, 0);
  expect(draw).toHaveBeenCalled();
});

test('counted work reports its share of a stage, until its progress throws', async () => {
  const progress = jest.fn();
  const count = countingTo(8, between(progress, 0.5, 1));
  await count(2);
  await count(4);
  expect(progress.mock.calls).toEqual([[0.625], [0.875]]);
  progress.mockRejectedValue(new Error('Cancelled'));
  await expect(count(2)).rejects.toThrow('Cancelled');
});
