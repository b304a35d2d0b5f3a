/** Short enough that a step which overruns it on a slow phone still leaves the screen responsive. */
const SLICE_MS = 12;

/** Work that yields wherever it can be put down. */
export type Work<Result = void> = Generator<unknown, Result, void>;

/** Does the work between frames. Resolves to null if `signal` aborts first. */
export async function inSlices<Result>(work: Work<Result>, signal: AbortSignal): Promise<Result | null> {
  for (;;) {
    await new Promise((resolve) => setTimeout(resolve));
    if (signal.aborted) return null;
    const end = performance.now() + SLICE_MS;
    do {
      const next = work.next();
      if (next.done) return next.value;
      if (next.value === PAUSE) break;
    } while (performance.now() < end);
  }
}

/** Yield this before a stretch that cannot be put down, so that it starts a slice of its own. */
export const PAUSE = Symbol('pause');
