import Yoga, { Edge, Errata, Gutter } from 'yoga-layout';

/** There are no fonts here, so every character is taken to be this much of the font's size wide. */
const CHARACTER_WIDTH = 0.53;

const EDGES = ['Left', 'Top', 'Right', 'Bottom', 'Start', 'End', 'Horizontal', 'Vertical', ''];

/** The styles that take a word, with Yoga's prefix for those words and its default. */
const WORDS = {
  alignContent: ['ALIGN', 'flex-start'],
  alignItems: ['ALIGN', 'stretch'],
  alignSelf: ['ALIGN', 'auto'],
  display: ['DISPLAY', 'flex'],
  flexDirection: ['FLEX_DIRECTION', 'column'],
  flexWrap: ['WRAP', 'nowrap'],
  justifyContent: ['JUSTIFY', 'flex-start'],
  overflow: ['OVERFLOW', 'visible'],
  position: ['POSITION_TYPE', 'relative'],
};
const NUMBERS =
  'width height minWidth minHeight maxWidth maxHeight flex flexGrow flexShrink flexBasis aspectRatio'.split(
    ' ',
  );

const setterOf = (name) =>
  name === 'position' ? 'setPositionType' : `set${name[0].toUpperCase()}${name.slice(1)}`;

/** How each style reaches Yoga. An undefined value restores the default. */
const STYLES = {
  gap: (node, value) => node.setGap(Gutter.All, value),
  rowGap: (node, value) => node.setGap(Gutter.Row, value),
  columnGap: (node, value) => node.setGap(Gutter.Column, value),
};
for (const name of NUMBERS)
  STYLES[name] = (node, value) => node[setterOf(name)](value === 'auto' ? undefined : value);
for (const [name, [prefix, usual]] of Object.entries(WORDS))
  STYLES[name] = (node, word = usual) =>
    node[setterOf(name)](Yoga[`${prefix}_${word.replace(/-|(?<=^no)/, '_').toUpperCase()}`]);
for (const side of EDGES) {
  const edge = Edge[side || 'All'];
  STYLES[`margin${side}`] = (node, value) => node.setMargin(edge, value);
  STYLES[`padding${side}`] = (node, value) => node.setPadding(edge, value);
  STYLES[`border${side}Width`] = (node, value) => node.setBorder(edge, value);
  STYLES[side.toLowerCase() || 'inset'] = (node, value) => node.setPosition(edge, value);
}

function measureText({ text, fontSize = 14, lineHeight = fontSize * 1.2, numberOfLines }, room) {
  const characterWidth = fontSize * CHARACTER_WIDTH;
  const perLine = Number.isNaN(room) ? 1e4 : Math.max(1, Math.floor(room / characterWidth + 0.05));
  const line = new RegExp(`.{1,${perLine}}(?= |$)|.{${perLine}}`, 'gm');
  const lines = text.match(line) ?? [''];
  return {
    width: Math.max(...lines.map(({ length }) => length)) * characterWidth,
    height: Math.min(lines.length, numberOfLines || Infinity) * lineHeight,
  };
}

/** React Native's layout engine. It takes and gives plain data, so that it can run in another process. */
export class Layout {
  #boxes = new Map();
  #config = Yoga.Config.create();

  constructor() {
    this.#config.setErrata(Errata.All);
    this.#config.setPointScaleFactor(3);
  }

  /** Applies the changes, which list children before their parents, and returns the frames that may have moved. */
  update({ root, changed, removed }) {
    for (const change of changed) this.#change(change);
    for (const tag of removed) {
      this.#boxes.get(tag)?.node.free();
      this.#boxes.delete(tag);
    }
    this.#boxes.get(root).node.calculateLayout();
    return this.#newFrames(root, []);
  }

  #change({ tag, props, children }) {
    if (!this.#boxes.has(tag))
      this.#boxes.set(tag, { node: Yoga.Node.create(this.#config), props: {}, children: [] });
    const box = this.#boxes.get(tag);
    const { node } = box;

    for (const name in { ...box.props, ...props })
      if (props[name] !== box.props[name]) STYLES[name]?.(node, props[name] ?? undefined);
    box.props = props;
    if (props.text !== undefined) {
      node.setMeasureFunc((room) => measureText(props, room));
      node.markDirty();
    }

    if (String(children) === String(box.children)) return;
    for (const child of box.children) node.removeChild(this.#boxes.get(child).node);
    children.forEach((child, index) => node.insertChild(this.#boxes.get(child).node, index));
    box.children = children;
  }

  #newFrames(tag, frames) {
    const { node, children, props } = this.#boxes.get(tag);
    if (!node.hasNewLayout() && props.display !== 'contents') return frames;
    node.markLayoutSeen();
    const { left, top, width, height } = node.getComputedLayout();
    frames.push([tag, { x: left || 0, y: top || 0, width: width || 0, height: height || 0 }]);
    for (const child of children) this.#newFrames(child, frames);
    return frames;
  }
}
