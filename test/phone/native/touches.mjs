import { meanBy } from 'es-toolkit';

import { FRAME_MS } from './eventLoop.mjs';

/** Gesture Handler's states. */
const [UNDETERMINED, FAILED, BEGAN, ACTIVE, END] = [0, 1, 2, 4, 5];
/** How far a finger travels before a scroll view, or a pan with no distance of its own, takes it. */
const SLOP = 10;

const middleOf = (points) => ({ x: meanBy(points, ({ x }) => x), y: meanBy(points, ({ y }) => y) });
const spanOf = ([a, b]) => (b ? Math.hypot(a.x - b.x, a.y - b.y) : 1);
const isOutside = (value, low = -Infinity, high = Infinity) => value < low || value > high;

/** Whether a gesture starts, fails or (undefined) waits, given the fingers' travel. */
const RECOGNISERS = {
  PinchGestureHandler: (_, { scale }) => (Math.abs(scale - 1) > 0.05 ? ACTIVE : undefined),
  PanGestureHandler(config, { translationX: x, translationY: y }) {
    const passes = (kind) =>
      isOutside(x, config[`${kind}OffsetXStart`], config[`${kind}OffsetXEnd`]) ||
      isOutside(y, config[`${kind}OffsetYStart`], config[`${kind}OffsetYEnd`]);
    const hasOffsets = Object.keys(config).some((key) => key.startsWith('activeOffset'));
    if (passes('fail')) return FAILED;
    return passes('active') || Math.hypot(x, y) > (config.minDist ?? (hasOffsets ? Infinity : SLOP))
      ? ACTIVE
      : undefined;
  },
};

/**
 * Fingers on the glass, from down to up. React's responders get the touches until a gesture or a scroll view
 * takes them, and are then told that they were cancelled.
 */
class Touch {
  constructor({ fabric, gestures }, points) {
    Object.assign(this, { fabric, start: points, points, target: fabric.front.hit(points[0]) });
    this.gestures = this.target.path
      .flatMap((view) => (view.props.handlerTags ?? []).map((tag) => ({ ...gestures.get(tag), view, tag })))
      .filter(({ config }) => config && config.enabled !== false);
    this.#send('topTouchStart');
    for (const gesture of this.gestures) this.#setState(gesture, BEGAN);
  }

  move(points) {
    const [from, to] = [middleOf(this.points), middleOf(points)];
    this.points = points;
    for (const gesture of this.gestures) this.#follow(gesture);
    if (!this.isTaken) this.#offerToScroller();
    if (!this.isTaken) this.#send('topTouchMove');
    if (!this.scroller) return;
    const { x, y } = this.scroller.scrolled;
    this.fabric.scrollTo(this.scroller, { x: x + from.x - to.x, y: y + from.y - to.y });
  }

  lift() {
    if (!this.isTaken) this.#send('topTouchEnd');
    if (this.scroller) this.fabric.emitScroll(this.scroller, 'topScrollEndDrag');
    for (const gesture of this.gestures) this.#setState(gesture, gesture.state === ACTIVE ? END : FAILED);
  }

  #follow(gesture) {
    const { view, tag, name, config } = gesture;
    const handlerData = this.#dataFor(view.children[0]);
    if (gesture.state === BEGAN) this.#setState(gesture, RECOGNISERS[name](config, handlerData) ?? BEGAN);
    if (gesture.state !== ACTIVE) return;
    this.#take();
    this.fabric.emit(view, 'topGestureHandlerEvent', { handlerTag: tag, state: ACTIVE, handlerData });
  }

  #offerToScroller() {
    const { translationX: x, translationY: y } = this.#dataFor(this.target);
    const axis = Math.abs(x) > Math.abs(y) ? 'x' : 'y';
    if (Math.hypot(x, y) <= SLOP) return;
    this.scroller = this.target.path.find(
      (view) => view.isScroller && view.props.scrollEnabled !== false && view.scrollRange[axis] > 0,
    );
    if (!this.scroller) return;
    this.#take();
    for (const gesture of this.gestures) this.#setState(gesture, FAILED);
    this.fabric.emitScroll(this.scroller, 'topScrollBeginDrag');
  }

  #take() {
    if (!this.isTaken) this.#send('topTouchCancel');
    this.isTaken = true;
  }

  #dataFor({ rect }) {
    const [from, to] = [middleOf(this.start), middleOf(this.points)];
    const [x, y] = [to.x - rect.x, to.y - rect.y];
    const travel = { translationX: to.x - from.x, translationY: to.y - from.y };
    return { x, y, focalX: x, focalY: y, ...travel, scale: spanOf(this.points) / spanOf(this.start) };
  }

  #setState(gesture, state) {
    const { view, tag: handlerTag, state: oldState = UNDETERMINED } = gesture;
    if (state === oldState) return;
    gesture.state = state;
    const handlerData = this.#dataFor(view.children[0]);
    this.fabric.emit(view, 'topGestureHandlerStateChange', { handlerTag, state, oldState, handlerData });
  }

  #send(type) {
    const { tag, rect } = this.target;
    const changedTouches = this.points.map(({ x, y }, identifier) => ({
      ...{ identifier, target: tag, timestamp: this.fabric.engine.loop.now },
      ...{ pageX: x, pageY: y, locationX: x - rect.x, locationY: y - rect.y },
    }));
    const touches = type === 'topTouchEnd' || type === 'topTouchCancel' ? [] : changedTouches;
    this.fabric.emit(this.target, type, { ...changedTouches[0], touches, changedTouches });
  }
}

/** Puts fingers down at the first points, holds them, moves them through the rest a frame apart, and lifts them. */
export function touch(phone, [first, ...rest], holdMs) {
  const fingers = new Touch(phone, first);
  phone.wait(holdMs);
  for (const points of rest) {
    fingers.move(points);
    phone.wait(FRAME_MS);
  }
  fingers.lift();
}
