import { clamp, escapeRegExp, range } from 'es-toolkit';

import { touch } from './native/touches.mjs';
import { centreOf, contains, WINDOW } from './native/view.mjs';

const TAP_MS = 60;
/** The pause after each act. It outlasts animations, and the app's guard against a double tap. */
const PAUSE_MS = 600;
const PATIENCE_MS = 15_000;
const MOST_DRAGS = 40;

const startingWith = (text) => new RegExp(`^${escapeRegExp(text)}(?![\\p{L}\\d])`, 'u');
const matches = (text, name) => (name instanceof RegExp ? name.test(text) : text === name);
const isSpoken = ({ path }) =>
  !path.some(
    ({ props }) =>
      props.accessibilityElementsHidden || props.importantForAccessibility === 'no-hide-descendants',
  );

/**
 * The app as a person works it. A control is found by its role and name, and then touched by position, so one that
 * is covered or cannot be scrolled to fails. The names of the methods follow e2e/app.ts.
 */
export class Driver {
  constructor(phone) {
    this.phone = phone;
  }

  /** All the words of the front screen or sheet, in sight or not. */
  words() {
    const views = this.phone.fabric.front.shown().filter((view) => view.isText || view.isInput);
    return views.map(({ text }) => text.replace(/\s+/g, ' ')).join(' | ');
  }

  /** Waits for `look` to give something, and returns it. */
  until(what, look) {
    for (let waited = 0; waited < PATIENCE_MS; waited += 250) {
      const found = look();
      if (found) return found;
      this.phone.wait(250);
    }
    throw new Error(`Waited in vain for ${what}. The screen says: ${this.words()}`);
  }

  sees(...texts) {
    for (const text of texts)
      this.until(`“${text}”`, () =>
        text instanceof RegExp ? text.test(this.words()) : this.words().includes(text),
      );
  }

  seesNo(text) {
    this.until(`“${text}” to go`, () => !this.words().includes(text));
  }

  all(role, name = /^/, within = this.phone.fabric.front) {
    return within.shown().filter((view) => view.role === role && matches(view.label, name) && isSpoken(view));
  }

  control(role, name, within) {
    return this.until(`the ${role} “${name}”`, () => this.all(role, name, within)[0]);
  }

  button = (name) => this.control('button', name instanceof RegExp ? name : startingWith(name));
  field = (label) => this.control('textbox', label);
  /** What scrolls up and down on the front screen. */
  list = () => this.phone.fabric.front.shown().findLast((view) => view.isScroller && view.scrollRange.y > 0);
  searchField = () => this.field(/^Search/);

  /** The view that a finger would land on. Nothing of the app's lies under the keyboard or a system dialog. */
  at(point) {
    const { keyboard, dateDialog, fabric } = this.phone;
    return contains(WINDOW, point) && !keyboard.covers(point) && !dateDialog ? fabric.front.hit(point) : null;
  }

  /** A point where a finger would now land on the view. */
  pointOn(view) {
    const { x, y, width, height } = view.rect;
    const points = [0.5, 0.2, 0.8].map((share) => ({ x: x + width * share, y: y + height * share }));
    return points.find((point) => this.at(point)?.path.includes(view));
  }

  /** Scrolls to the view with a finger, and waits for whatever covers it to go. Returns a point on it. */
  reach(view) {
    for (let drags = 0; drags < MOST_DRAGS && !this.pointOn(view); drags++)
      if (!view.path.some((scroller) => scroller.isScroller && this.#bringToMiddle(view, scroller))) break;
    return this.until(`“${view.label}” to be within reach`, () => this.pointOn(view));
  }

  #bringToMiddle(view, scroller) {
    const [target, middle] = [centreOf(view.rect), centreOf(scroller.rect)];
    return this.scroll(scroller, { x: target.x - middle.x, y: target.y - middle.y });
  }

  /** One drag, along the scroll view's edge. Returns whether it moved. */
  scroll(scroller, by, frames = 1) {
    const { rect, scrolled, scrollRange } = scroller;
    const axis = scrollRange.x > 0 ? 'x' : 'y';
    const most = (axis === 'x' ? rect.width : rect.height) / 2 - 1;
    const travel = clamp(
      clamp(by[axis] ?? 0, -most, most),
      -scrolled[axis],
      scrollRange[axis] - scrolled[axis],
    );
    const from = { ...centreOf(rect), ...(axis === 'y' && { x: rect.x + 4 }) };
    if (Math.abs(travel) <= 12 || !this.at(from)?.path.includes(scroller)) return false;
    this.touch(range(frames + 1).map((n) => [{ ...from, [axis]: from[axis] - (travel * n) / frames }]));
    return scroller.scrolled !== scrolled;
  }

  /** `frames` has the fingers' points, from down to up. */
  touch(frames, holdMs = TAP_MS) {
    touch(this.phone, frames, holdMs);
    this.pause();
  }

  pause = () => this.phone.wait(PAUSE_MS);
  tap = (view, holdMs) => this.touch([[this.reach(view)]], holdMs);
  press = (name) => this.tap(this.button(name));
  hold = (name) => this.tap(this.button(name), 700);
  choose = (name) => this.tap(this.control('radio', name));
  save = () => this.tap(this.control('button', 'Save'));
  answer = this.press;

  focus(field) {
    if (this.phone.keyboard.field !== field) this.tap(field);
    this.until(`“${field.label}” to take the focus`, () => this.phone.keyboard.field === field);
  }

  type(field, text) {
    this.focus(field);
    this.phone.keyboard.type(String(text));
    this.pause();
  }

  fill(fields) {
    for (const [label, text] of Object.entries(fields)) this.type(this.field(label), text);
  }

  lowerKeyboard() {
    this.phone.keyboard.blur();
    this.pause();
  }

  back() {
    this.phone.back();
    this.pause();
  }

  swipe(rowName, direction) {
    const { x, y } = this.reach(this.button(rowName));
    const sign = direction === 'right' ? 1 : -1;
    this.touch(range(0, 136, 15).map((travel) => [{ x: x + travel * sign, y }]));
  }

  /** Spreads two fingers over the view, to `factor` times their first distance. */
  pinch(view, factor) {
    const { x, y } = this.reach(view);
    const spans = range(9).map((step) => 20 * factor ** (step / 8));
    this.touch(spans.map((span) => [-span, span].map((offset) => ({ x: x + offset, y }))));
  }

  /** Answers the calendar that is open: Android's dialog, or the picker in a sheet on iOS. */
  chooseDate(date) {
    const { phone } = this;
    const chosen = { timestamp: date.getTime(), utcOffset: -date.getTimezoneOffset() };
    if (phone.platform === 'android') {
      this.until('the date dialog', () => phone.dateDialog);
      phone.answerDateDialog({ action: 'dateSetAction', ...chosen });
      return this.pause();
    }
    const picker = this.until('the calendar', () =>
      phone.fabric.front.shown().find(({ name }) => name === 'RNDateTimePicker'),
    );
    this.reach(picker);
    phone.fabric.emit(picker, 'topChange', chosen);
    this.pause();
    this.press('Use this date');
  }

  /** A tab's own list, whatever that tab was left showing. */
  home(name) {
    if (this.phone.keyboard.field) this.lowerKeyboard();
    const isHome = () => this.all('heading')[0]?.label === name;
    for (let taps = 0; taps < 2 && !isHome(); taps++) this.tap(this.control('tab', name));
    this.until(`the ${name} tab`, isHome);
  }

  open(tabName, rowName) {
    this.home(tabName);
    this.press(rowName);
    this.control('heading', rowName);
  }

  pick(fieldName, rowName) {
    this.press(`${fieldName},`);
    this.press(rowName);
  }

  menu(item) {
    this.press('More actions');
    this.press(item);
  }
}
