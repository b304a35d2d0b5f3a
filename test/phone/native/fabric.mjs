import { clamp, isEqual, pickBy } from 'es-toolkit';

import { View, WINDOW } from './view.mjs';

const EVENT_PRIORITIES = { Discrete: 2, Continuous: 8, Default: 32, Idle: 2 ** 28 };
const CONTINUOUS = ['topTouchMove', 'topScroll', 'topGestureHandlerEvent'];

/** These views tell the layout their own size. */
const NATIVE_SIZES = {
  ModalHostView: WINDOW,
  RNDateTimePicker: { width: 320, height: 330 },
};

const [DISCONNECTED, CONTAINED_BY] = [1, 16];

const ROOT = { tag: 0, name: 'Root', props: { width: WINDOW.width, height: WINDOW.height } };

/** React Native's renderer: it mounts the trees that React commits, lays them out, and sends events back. */
export class Fabric {
  views = new Map();
  /** Hears of each view's `mounted` and `unmounted`, and of the commands that it is sent. */
  onView = () => {};
  #dispatch;
  #priority = EVENT_PRIORITIES.Default;

  constructor(engine, layout) {
    Object.assign(this, { engine, layout });
    this.#commit([]);
  }

  get modals() {
    return [...this.views.values()].filter((view) => view.isModal);
  }

  /** The window that takes touches: the newest modal, or else the app's own. */
  get front() {
    return this.modals.at(-1) ?? this.views.get(ROOT.tag);
  }

  emit(view, type, payload = {}) {
    const kind = type === 'topLayout' ? 'Default' : CONTINUOUS.includes(type) ? 'Continuous' : 'Discrete';
    this.engine.loop.post(() => {
      this.#priority = EVENT_PRIORITIES[kind];
      try {
        this.#dispatch(view.handle, type, { target: view.tag, ...payload });
      } finally {
        this.#priority = EVENT_PRIORITIES.Default;
      }
    });
  }

  scrollTo(view, { x, y }) {
    const range = view.scrollRange;
    const scrolled = { x: clamp(x, 0, range.x), y: clamp(y, 0, range.y) };
    if (isEqual(scrolled, view.scrolled)) return;
    view.scrolled = scrolled;
    this.emitScroll(view, 'topScroll');
  }

  emitScroll(view, type) {
    const [layoutMeasurement, contentSize] = [view.frame, view.children.at(-1).frame];
    this.emit(view, type, {
      contentOffset: view.scrolled,
      layoutMeasurement,
      contentSize,
      velocity: { x: 0, y: 0 },
    });
  }

  /** What React calls as `nativeFabricUIManager`. */
  manager() {
    const clone = (node, props, children) => ({
      ...node,
      props: props ? { ...node.props, ...props } : node.props,
      children: [...children],
    });
    const priorities = Object.entries(EVENT_PRIORITIES).map(([name, n]) => [
      `unstable_${name}EventPriority`,
      n,
    ]);
    return {
      ...Object.fromEntries(priorities),
      ...this.dom(),
      unstable_getCurrentEventPriority: () => this.#priority,
      createNode: (tag, name, _root, props, handle) => ({
        tag,
        name,
        props: props ?? {},
        handle,
        children: [],
      }),
      cloneNodeWithNewProps: (node, props) => clone(node, props, node.children),
      cloneNodeWithNewChildren: (node) => clone(node, null, []),
      cloneNodeWithNewChildrenAndProps: (node, props) => clone(node, props, []),
      appendChild: (parent, child) => parent.children.push(child),
      createChildSet: () => [],
      appendChildToSet: (set, child) => set.push(child),
      completeRoot: (_root, children) => this.engine.native(() => this.#commit(children)),
      registerEventHandler: (dispatch) => (this.#dispatch = dispatch),
      findShadowNodeByTag_DEPRECATED: (tag) => this.views.get(tag)?.node,
      dispatchCommand: ({ tag }, command, args) =>
        this.views.has(tag) && this.#obey(this.views.get(tag), command, args),
      setIsJSResponder() {},
      sendAccessibilityEvent() {},
    };
  }

  /** The measuring half of the `NativeDOMCxx` module. */
  dom() {
    const boxOf = ({ tag }, key) => {
      const { x, y, width, height } =
        this.engine.native(() => this.views.get(tag)?.[key]) ?? new View(ROOT).frame;
      return [x, y, width, height];
    };
    const laidOutAt = ({ tag }, axis) =>
      this.views.get(tag).path.reduce((at, { frame }) => at + frame[axis], 0);
    return {
      linkRootNode: () => ROOT,
      isConnected: ({ tag }) => this.views.has(tag),
      // React asks only whether one view contains the other.
      compareDocumentPosition: (node, other) =>
        this.views.get(other.tag)?.isWithin(node.tag) ? CONTAINED_BY : DISCONNECTED,
      getParentNode: ({ tag }) => this.views.get(tag)?.parent.handle,
      getChildNodes: ({ tag }) => this.views.get(tag)?.children.map(({ handle }) => handle) ?? [],
      getBoundingClientRect: (node) => boxOf(node, 'rect'),
      measure: (node, answer) => answer(...boxOf(node, 'frame'), ...boxOf(node, 'rect').slice(0, 2)),
      measureInWindow: (node, answer) => answer(...boxOf(node, 'rect')),
      measureLayout: (node, other, fail, answer) => {
        if (!this.views.has(node.tag) || !this.views.has(other.tag)) return fail();
        const offset = () => ['x', 'y'].map((axis) => laidOutAt(node, axis) - laidOutAt(other, axis));
        answer(...this.engine.native(offset), ...boxOf(node, 'frame').slice(2));
      },
      setNativeProps() {},
    };
  }

  #obey(view, command, args) {
    if (command === 'scrollTo') this.scrollTo(view, { x: args[0], y: args[1] });
    else if (command === 'scrollToEnd') this.scrollTo(view, view.scrollRange);
    else this.onView(command, view);
  }

  #commit(children) {
    const changes = { changed: [], added: [], dropped: [] };
    this.#mount({ ...ROOT, children }, null, changes);
    const { changed, added, dropped } = changes;
    for (const { tag } of dropped) this.views.delete(tag);
    this.engine.meter.count('commits', 1);
    this.engine.meter.count('newViews', added.length);

    const removed = dropped.map(({ tag }) => tag);
    for (const [tag, frame] of this.layout.update({ root: ROOT.tag, changed, removed })) {
      const view = this.views.get(tag);
      if (view.props.onLayout && !(view.wasLaidOut && isEqual(frame, view.frame)))
        this.emit(view, 'topLayout', { layout: frame });
      Object.assign(view, { frame, wasLaidOut: true });
    }
    // A scroll view follows its content back when that shrinks.
    for (const view of this.views.values()) if (view.isScroller) this.scrollTo(view, view.scrolled);
    for (const view of dropped) this.onView('unmounted', view);
    for (const view of added) this.onView('mounted', view);
  }

  /** React never changes a node that it has committed, so the same node is the same subtree. */
  #mount(node, parent, changes, hasBox = true) {
    const view = this.views.get(node.tag) ?? new View(node);
    if (view.node === node) return view;
    if (!view.node) changes.added.push(view);
    this.views.set(node.tag, view);

    const before = view.children;
    Object.assign(view, { node, parent, props: node.props });
    view.children = node.children.map((child) => this.#mount(child, view, changes, hasBox && !view.isLeaf));
    const drop = (gone) => (changes.dropped.push(gone), gone.children.forEach(drop));
    before.filter((child) => !view.children.includes(child)).forEach(drop);

    if (hasBox) changes.changed.push(describeBox(view));
    return view;
  }
}

function describeBox(view) {
  const { text, ...plain } = pickBy(
    view.props,
    (value) => typeof value === 'string' || typeof value === 'number',
  );
  const words = (view.isText || view.isInput) && { text: view.text };
  const oneLine = view.isInput && !view.props.multiline && { numberOfLines: 1 };
  return {
    tag: view.tag,
    props: { ...plain, ...words, ...oneLine, ...NATIVE_SIZES[view.name] },
    children: view.isLeaf ? [] : view.children.map(({ tag }) => tag),
  };
}
