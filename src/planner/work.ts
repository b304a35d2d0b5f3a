/**
 * A computation that pauses often. Each pause yields the work done since the last, in units of about a
 * microsecond on an engine with no JIT. Work is counted, never timed, so a search repeats exactly.
 */
export type Task<Result = void> = Generator<number, Result, void>;

/** The work of one `Search.step()`. */
export const STEP_WORK = 1500;

/** Runs a task to its end without pausing. */
export function complete<Result>(task: Task<Result>): Result {
  for (;;) {
    const next = task.next();
    if (next.done) return next.value;
  }
}

/** Runs a task for one step's work. Returns its result if it ends. */
export function advance<Result>(task: Task<Result>): { result: Result } | null {
  for (let work = 0; work < STEP_WORK;) {
    const next = task.next();
    if (next.done) return { result: next.value };
    work += next.value;
  }
  return null;
}
