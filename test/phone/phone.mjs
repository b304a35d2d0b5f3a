import fs from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { bundleOf } from '../../scripts/paths.mjs';
import { Engine } from './native/engine.mjs';
import { expoGlobal } from './native/expo.mjs';
import { Fabric } from './native/fabric.mjs';
import { Keyboard } from './native/keyboard.mjs';
import { nativeModules } from './native/modules.mjs';
import { renderHook } from './renders.mjs';

const WARNING = 2;

/** Numbers from 0 up to 1 that depend only on the seed (Park and Miller's generator). */
export function seeded(seed) {
  let state = (seed * 2654435761) % 2147483647;
  return () => (state = (state * 48271) % 2147483647) / 2147483647;
}

/** A release bundle running in Node, with stand-ins for the native side only. Its files outlast a restart. */
export class Phone {
  dir = fs.mkdtempSync(join(tmpdir(), 'sail-loft-phone-'));
  databaseFile = join(this.dir, 'documents/SQLite/sail-loft.db');
  databases = new Set();
  /** All that the bundle has thrown, or logged as a warning or an error. */
  errors = [];
  haptics = [];
  /** Who is keeping the screen on. */
  awake = new Set();
  /** The paths of the files offered to the share sheet. */
  shared = [];
  /** Set it to be told of each component that React renders. See `renderHook`. */
  onRender = null;
  /** The path that the file picker answers with. Without one, it is cancelled. */
  fileToPick = null;
  /** The path that the folder picker answers with. */
  folderToPick = join(this.dir, 'Downloads');

  /** `newLayout` gives a `Layout`, or something that answers for one. */
  constructor(platform, { newLayout, bundle = bundleOf(platform), startsAt, seed = 1, meter }) {
    Object.assign(this, { platform, newLayout, bundle, startsAt, meter, random: seeded(seed) });
  }

  report = (error) => void this.errors.push(error);

  /** Starts a new process. One that is running is killed with no warning, as by the system. */
  launch() {
    this.#kill();
    const { random, meter } = this;
    this.engine = new Engine({
      startsAt: this.engine?.today() ?? this.startsAt,
      random,
      meter,
      onError: this.report,
    });
    this.fabric = new Fabric(this.engine, this.newLayout());
    this.fabric.onView = (event, view) => this.#follow(event, view);
    this.keyboard = new Keyboard(this);
    Object.assign(this, {
      gestures: new Map(),
      callable: {},
      dateDialog: null,
      hasLeftApp: false,
      rootTag: 1,
    });

    Object.assign(this.engine.global, {
      RN$Bridgeless: true,
      RN$registerCallableModule: (name, get) => (this.callable[name] = get),
      __nativeComponentRegistry__hasComponent: () => true,
      __REACT_DEVTOOLS_GLOBAL_HOOK__: renderHook(this.engine, (names) => this.onRender?.(names)),
      nativeLoggingHook: (message, level) => level >= WARNING && this.report(message),
      nativeFabricUIManager: this.fabric.manager(),
      nativeModuleProxy: nativeModules(this),
      expo: expoGlobal(this),
    });
    this.engine.load(this.bundle);
    this.#show();
  }

  /** Android keeps the process, and so all that modules hold, when it makes the activity anew. */
  recreateActivity() {
    this.engine.loop.post(() => this.engine.global.RN$stopSurface(this.rootTag));
    this.wait(100);
    this.rootTag += 10;
    this.hasLeftApp = false;
    this.#show();
  }

  /** Lets time pass, and throws if the bundle has gone wrong. */
  wait(ms) {
    this.engine.loop.advance(ms);
    if (this.errors.length > 0)
      throw new Error(`The ${this.platform} bundle reported:\n${this.errors.join('\n\n')}`);
  }

  /** An event from a native module. */
  emit(name, payload) {
    this.engine.loop.post(() => this.callable.RCTDeviceEventEmitter().emit(name, payload));
  }

  openLink(path) {
    this.emit('url', { url: `sailloft://${path}` });
  }

  /** Android's Back, or iOS's swipe from the edge. */
  back() {
    const { front } = this.fabric;
    if (this.platform === 'ios') this.#swipeBack(front);
    else if (this.dateDialog) this.answerDateDialog({ action: 'dismissedAction' });
    else if (this.keyboard.field) this.keyboard.blur();
    else if (front.isModal) this.fabric.emit(front, 'topRequestClose');
    else this.emit('hardwareBackPress');
  }

  answerDateDialog(result) {
    const { answer } = this.dateDialog;
    this.dateDialog = null;
    this.engine.loop.post(() => answer(result));
  }

  close() {
    this.#kill();
    fs.rmSync(this.dir, { recursive: true });
  }

  #swipeBack(front) {
    const stack = front.shown().findLast(({ name }) => name === 'RNSScreenStack');
    if (!(stack?.children.length > 1)) return;
    const screen = stack.children.at(-1);
    const event = screen.props.preventNativeDismiss ? 'topNativeDismissCancelled' : 'topDismissed';
    this.fabric.emit(screen, event, { dismissCount: 1 });
  }

  #follow(event, view) {
    if (event === 'focus' || (event === 'mounted' && view.props.autoFocus)) this.keyboard.focus(view);
    if (event === 'blur' || event === 'unmounted') this.keyboard.blur(view);
    if (event === 'mounted' && view.isModal) this.#present(view);
  }

  /** On iOS a window presents one modal at a time, so a second must lie inside the first. */
  #present(modal) {
    const windowOf = (view) => view.parent.path.at(-1);
    const rivals = this.fabric.modals.filter((other) => windowOf(other) === windowOf(modal));
    if (this.platform === 'ios' && rivals.length > 1)
      this.report('A modal opened beside another, so it would not show');
    this.fabric.emit(modal, 'topShow');
  }

  #show() {
    const { loop, global } = this.engine;
    loop.post(() =>
      global.RN$AppRegistry.runApplication('main', { rootTag: this.rootTag, initialProps: {}, fabric: true }),
    );
  }

  #kill() {
    for (const database of this.databases) database.close();
    this.databases.clear();
  }
}
