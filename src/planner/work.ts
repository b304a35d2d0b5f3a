import { SCHEDULE } from './config';

const { stepWork } = SCHEDULE;

/**
 * A computation that pauses often. At each pause it yields an estimate of the work done since the last, in
 * units of about a microsecond on an engine with no JIT. The bare numbers beside each `yield` in the planner
 * are these estimates. Work is counted and never timed, so a search repeats exactly.
 */
export type Coroutine<Result = void> = Generator<number, Result, void>;

/** Runs a coroutine to its end without pausing. */
export function runToEnd<Result>(coroutine: Coroutine<Result>): Result {
  for (;;) {
    const next = coroutine.next();
    if (next.done) return next.value;
  }
}

/** Runs a coroutine for one step's work, and returns its result if it ends. */
export function runOneStep<Result>(coroutine: Coroutine<Result>): { result: Result } | null {
  for (let work = 0; work < stepWork;) {
    const next = coroutine.next();
    if (next.done) return { result: next.value };
    work += next.value;
  }
  return null;
}
