import { unstable_IdlePriority, unstable_scheduleCallback } from 'scheduler';

// Long work shares one thread with the screen, so it runs in short slices and gives way between them.
// Async code calls `checkpoint` between its steps. A computation is written as a generator and run by `inSlices`.

/** A slice is short enough that a step which overruns it on a slow phone still leaves the screen responsive. */
const SLICE_MS = 12;

let sliceEndsAt = 0;

/**
 * Resolves as soon as waiting touches, timers and renders have had their turn, and starts a new slice.
 * It uses React's scheduler, which on a phone is React Native's own task queue. There `setTimeout(0)` would idle
 * until the next frame, and `setImmediate` is a microtask, which lets nothing through.
 */
export async function giveWay(): Promise<void> {
  await new Promise<void>((resolve) => unstable_scheduleCallback(unstable_IdlePriority, () => resolve()));
  sliceEndsAt = performance.now() + SLICE_MS;
}

const isSliceOver = () => performance.now() >= sliceEndsAt;

/** Receives the share of the work that is done, from 0 to 1. It throws to cancel the work, and can make it wait. */
export type Progress = (share: number) => void | Promise<void>;

/** Gives way if the slice is over, and then reports progress. It rejects if the work has been cancelled. */
export async function checkpoint(progress: Progress | undefined, share: number): Promise<void> {
  if (isSliceOver()) await giveWay();
  await progress?.(share);
}

/** The progress of one stage, which takes the whole work from the share `from` to the share `to`. */
export const between =
  (progress: Progress | undefined, from: number, to: number): Progress =>
  (share) =>
    progress?.(from + share * (to - from));

/** Returns a checkpoint for work on `total` things. Call it with the number done since the last call. */
export function countingTo(total: number, progress?: Progress) {
  let done = 0;
  return (count: number) => checkpoint(progress, total ? (done += count) / total : 1);
}

/** A computation that yields wherever it can be interrupted. */
export type Steps<Result = void> = Generator<unknown, Result, void>;

/** Yield this before a long step, so that the step starts a slice of its own. */
export const PAUSE = Symbol('pause');

/** Runs the steps a slice at a time. It resolves to null if `signal` aborts first. */
export async function inSlices<Result>(steps: Steps<Result>, signal: AbortSignal): Promise<Result | null> {
  for (;;) {
    await giveWay();
    if (signal.aborted) return null;
    do {
      const next = steps.next();
      if (next.done) return next.value;
      if (next.value === PAUSE) break;
    } while (!isSliceOver());
  }
}
