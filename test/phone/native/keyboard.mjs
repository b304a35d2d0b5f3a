import { WINDOW } from './view.mjs';

const HEIGHT = 320;

/** The system's keyboard, and the field that it types into. */
export class Keyboard {
  field = null;

  constructor(phone) {
    this.phone = phone;
  }

  covers = ({ y }) => this.field !== null && y >= WINDOW.height - HEIGHT;

  focus(field) {
    const { field: last, phone } = this;
    if (field === last) return;
    this.field = field;
    if (last) phone.fabric.emit(last, 'topBlur');
    if (field) phone.fabric.emit(field, 'topFocus');
    // Moving from one field to the next does not lower the keyboard.
    phone.engine.loop.after(0, () => this.#announce());
  }

  blur(field = this.field) {
    if (field === this.field) this.focus(null);
  }

  /** Replaces the focused field's text. */
  type(text) {
    const { field } = this;
    field.eventCount = (field.eventCount ?? 0) + 1;
    this.phone.fabric.emit(field, 'topChange', { text, eventCount: field.eventCount });
  }

  #isUp = false;

  #announce() {
    if (this.#isUp === (this.field !== null)) return;
    this.#isUp = !this.#isUp;
    const height = this.#isUp ? HEIGHT : 0;
    const endCoordinates = { screenX: 0, screenY: WINDOW.height - height, width: WINDOW.width, height };
    for (const when of ['Will', 'Did']) {
      const event = `keyboard${when}${this.#isUp ? 'Show' : 'Hide'}`;
      this.phone.emit(`KeyboardController::${event}`, { height, duration: 0, target: this.field?.tag ?? -1 });
      if (when === 'Did' || this.phone.platform === 'ios')
        this.phone.emit(event, { endCoordinates, duration: 0 });
    }
  }
}
