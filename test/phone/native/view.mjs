export const WINDOW = { x: 0, y: 0, width: 390, height: 844 };

const ORIGIN = { x: 0, y: 0 };

export const contains = ({ x, y, width, height }, point) =>
  point.x >= x && point.x < x + width && point.y >= y && point.y < y + height;

export const centreOf = ({ x, y, width, height }) => ({ x: x + width / 2, y: y + height / 2 });

/** A mounted native view. Transforms are left out, as they only move things for the length of an animation. */
export class View {
  parent = null;
  children = [];
  frame = { x: 0, y: 0, width: 0, height: 0 };
  scrolled = ORIGIN;

  constructor({ tag, name, handle }) {
    Object.assign(this, { tag, name, handle });
    this.isText = name === 'RCTText';
    this.isInput = name.includes('TextInput');
    this.isScroller = name.endsWith('ScrollView');
    this.isModal = name === 'ModalHostView';
  }

  get text() {
    if (this.isInput || this.name === 'RCTRawText') return this.props.text ?? '';
    const isProse = this.isText || this.name === 'RCTVirtualText';
    const parts = this.shownChildren.map((child) => child.text);
    return isProse ? parts.join('') : parts.filter(Boolean).join(' ');
  }

  /** What a screen reader calls it. */
  get label() {
    return (this.props.accessibilityLabel ?? this.text).replace(/\s+/g, ' ').trim();
  }

  get role() {
    return this.isInput ? 'textbox' : (this.props.role ?? this.props.accessibilityRole);
  }

  /** From this view up to the root of its window. A modal is a window of its own. */
  get path() {
    return this.parent && !this.isModal ? [this, ...this.parent.path] : [this];
  }

  isWithin(tag) {
    return this.tag === tag || Boolean(this.parent?.isWithin(tag));
  }

  /** Where it is in the window. */
  get rect() {
    return !this.parent || this.isModal ? WINDOW : this.#placedIn(this.parent.rect);
  }

  #placedIn(parentRect) {
    const { x, y, width, height } = this.frame;
    const { scrolled } = this.parent;
    return { x: parentRect.x + x - scrolled.x, y: parentRect.y + y - scrolled.y, width, height };
  }

  /** A stack shows only its last screen, and tabs only the active one. */
  get shownChildren() {
    const children = this.name === 'RNSScreenStack' ? this.children.slice(-1) : this.children;
    return children.filter(
      ({ props, isModal }) => !isModal && props.display !== 'none' && props.activityState !== 0,
    );
  }

  /** This view and all that it shows, scrolled into sight or not, in reading order. */
  shown(views = []) {
    views.push(this);
    if (!this.isText) for (const child of this.shownChildren) child.shown(views);
    return views;
  }

  /** The view that a finger at this point of the window lands on. */
  hit(point, rect = this.rect) {
    const { pointerEvents, overflow } = this.props;
    const isInside = contains(rect, point);
    const clips = this.isScroller || overflow === 'hidden';
    if (pointerEvents === 'none' || (clips && !isInside)) return null;
    if (pointerEvents !== 'box-only' && !this.isLeaf) {
      const backToFront = this.shownChildren.toSorted(
        (a, b) => (a.props.zIndex ?? 0) - (b.props.zIndex ?? 0),
      );
      for (const child of backToFront.reverse()) {
        const found = child.hit(point, child.#placedIn(rect));
        if (found) return found;
      }
    }
    return isInside && pointerEvents !== 'box-none' ? this : null;
  }

  /** Text and drawings lay out their own contents. */
  get isLeaf() {
    return this.isText || this.isInput || this.name.startsWith('RNSVGSvgView');
  }

  /** How far a scroll view can go. */
  get scrollRange() {
    const content = this.children.at(-1)?.frame ?? this.frame;
    return {
      x: Math.max(0, content.width - this.frame.width),
      y: Math.max(0, content.height - this.frame.height),
    };
  }
}
