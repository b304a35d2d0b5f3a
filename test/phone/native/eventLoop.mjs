import { minBy } from 'es-toolkit';

export const FRAME_MS = 1000 / 60;
/** Each reading of the clock moves it on by this much, so that work which runs until a deadline ends. */
const READING_MS = 0.25;

const PRIORITIES = { Immediate: 1, UserBlocking: 2, Normal: 3, Low: 4, Idle: 5 };

/** The JavaScript thread's tasks and timers, on a clock of its own. A run repeats exactly, and never sleeps. */
export class EventLoop {
  now = 0;
  #tasks = new Set();
  #timers = new Map();
  #lastId = 0;
  #priority = PRIORITIES.Normal;

  /** `run` calls one task, and then the promise callbacks that it leaves. */
  constructor(run) {
    this.run = run;
  }

  readClock = () => (this.now += READING_MS);

  /** Queues a call from the native side, or at a lower priority a piece of React's work. */
  post(callback, priority = PRIORITIES.Immediate) {
    const task = { callback, priority };
    this.#tasks.add(task);
    return task;
  }

  /** As on both phones, a timer fires on the first frame after it is due. */
  after(ms, callback, id = ++this.#lastId) {
    const at = (Math.floor((this.now + (Number(ms) || 0)) / FRAME_MS + 1e-6) + 1) * FRAME_MS;
    this.#timers.set(id, { id, at, callback });
    return id;
  }

  /** Runs all that falls due in the next `ms`. */
  advance(ms) {
    const end = this.now + ms;
    for (;;) {
      const timer = minBy([...this.#timers.values()], ({ at }) => at);
      if (timer?.at <= Math.min(this.now, end)) {
        this.#timers.delete(timer.id);
        this.run(timer.callback);
      } else if (this.#hasTaskToRun(end)) this.#runTask();
      else if (timer?.at <= end) this.now = timer.at;
      else break;
      // Work that never lets up must not keep the finger from the screen.
      if (this.now > end + 1000) break;
    }
    this.now = Math.max(this.now, end);
  }

  /** Work at idle priority, such as the planner's, stops when the time is up and goes on in the next wait. */
  #hasTaskToRun(end) {
    return [...this.#tasks].some(({ priority }) => priority < PRIORITIES.Idle || this.now < end);
  }

  #runTask() {
    const task = minBy([...this.#tasks], ({ priority }) => priority);
    this.#priority = task.priority;
    this.now += READING_MS / 10;
    this.run(() => {
      const { callback } = task;
      task.callback = null;
      // React returns a function when it has paused with more to do.
      const rest = callback(false);
      if (typeof rest === 'function' && task.priority > PRIORITIES.Immediate) task.callback = rest;
    });
    if (!task.callback) this.#tasks.delete(task);
  }

  /** The timers and React's scheduler, which React Native installs from C++. */
  globals() {
    const cancel = (id) => void this.#timers.delete(id);
    const repeat = (callback, ms, id) => {
      const again = () => (repeat(callback, ms, next), callback());
      const next = this.after(ms, again, id);
      return next;
    };
    return {
      setTimeout: (callback, ms, ...args) => this.after(ms, () => callback(...args)),
      setInterval: (callback, ms) => repeat(callback, ms),
      requestAnimationFrame: (callback) => this.after(0, () => callback(this.now)),
      clearTimeout: cancel,
      clearInterval: cancel,
      cancelAnimationFrame: cancel,
      nativePerformanceNow: this.readClock,
      nativeRuntimeScheduler: {
        ...Object.fromEntries(Object.entries(PRIORITIES).map(([name, n]) => [`unstable_${name}Priority`, n])),
        unstable_scheduleCallback: (priority, callback) => this.post(callback, priority),
        unstable_cancelCallback: (task) => this.#tasks.delete(task),
        unstable_getCurrentPriorityLevel: () => this.#priority,
        unstable_shouldYield: () => this.#isOutranked(),
        unstable_requestPaint() {},
        unstable_now: () => this.now,
      },
    };
  }

  #isOutranked() {
    for (const { priority } of this.#tasks) if (priority < this.#priority) return true;
    return false;
  }
}
