import fs from 'node:fs';
import vm from 'node:vm';

import { memoize } from 'es-toolkit';

import { EventLoop } from './eventLoop.mjs';

const compiled = memoize((filename) => new vm.Script(fs.readFileSync(filename, 'utf8'), { filename }));
/** Running any script makes the context call its waiting promise callbacks. */
const NOTHING = new vm.Script('');

/** For when no one is timing the script. */
const NO_METER = { script: (work) => work(), native: (work) => work(), count() {} };

/** Stands in for Hermes: a JavaScript world of its own, with none of Node's or a browser's globals. */
export class Engine {
  global = vm.createContext(vm.constants.DONT_CONTEXTIFY, { microtaskMode: 'afterEvaluate' });
  loop = new EventLoop((task) => this.#run(task));

  constructor({ startsAt, random, onError, meter = NO_METER }) {
    Object.assign(this, { onError, meter });
    const { global, loop } = this;
    const { Date, Promise } = global;
    const copy = this.bytes;

    this.Promise = Promise;
    this.today = Date.now = () => Math.floor(startsAt + loop.readClock());
    global.Date = new Proxy(Date, {
      construct: (_, args, target) => Reflect.construct(Date, args.length ? args : [Date.now()], target),
    });
    global.Math.random = random;
    for (const name of ['WebAssembly', 'SharedArrayBuffer', 'Atomics', 'console']) delete global[name];
    delete global.Array.prototype.toSorted;

    Object.assign(global, loop.globals(), {
      HermesInternal: { hasPromise: () => true, enablePromiseRejectionTracker() {} },
      TextEncoder: class extends TextEncoder {
        encode = (text) => copy(super.encode(text));
      },
      atob,
      btoa,
    });
  }

  load(file) {
    const script = compiled(file);
    this.#run(() => script.runInContext(this.global));
  }

  /** A copy that the bundle's `instanceof Uint8Array` accepts. */
  bytes = (source) => new this.global.Uint8Array(source);

  /** Native work, which is not the script's time. React Native drops the words of an error from another world. */
  native(work) {
    try {
      return this.meter.native(work);
    } catch (error) {
      throw Object.assign(new this.global.Error(error.message), { stack: error.stack });
    }
  }

  /** A native function that works on another thread, and whose promise settles in a later task. */
  async(work) {
    return new this.Promise((resolve, reject) =>
      this.loop.post(() => {
        try {
          resolve(this.native(work));
        } catch (error) {
          reject(error);
        }
      }),
    );
  }

  #run(task) {
    this.meter.script(() => {
      try {
        task();
      } catch (error) {
        this.onError(error?.stack ?? String(error));
      }
      NOTHING.runInContext(this.global);
    });
  }
}
