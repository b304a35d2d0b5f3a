import type { XmlElement } from './xml';

/** The properties that say whether a line shows, and which lines belong together. */
const PROPERTIES = ['display', 'visibility', 'opacity', 'fill', 'stroke', 'stroke-dasharray'] as const;

export type Style = Partial<Record<(typeof PROPERTIES)[number], string>>;

function declared(declarations: string): Style {
  const style: Style = {};
  for (const declaration of declarations.split(';')) {
    const [name, value] = declaration.toLowerCase().split(':');
    const property = PROPERTIES.find((each) => each === name?.trim());
    if (property && value) style[property] = value.replace('!important', '').trim();
  }
  return style;
}

/**
 * Returns a function that gives the style which an element sets for itself. Of a style sheet it takes what drawing
 * programs write: rules for one tag, class or id, which may be confined to the `svg` element.
 */
export function styleFinder(sheet: string) {
  const rules = new Map<string, Style>();
  const uncommented = sheet.split('/*').map((part, index) => (index ? (part.split('*/')[1] ?? '') : part));
  for (const rule of uncommented.join('').split('}')) {
    const [selectors = '', declarations = ''] = rule.split('{');
    const style = declared(declarations);
    for (const selector of selectors.split(',')) {
      const key = selector.trim().replace(/^svg\S*\s+/, '');
      rules.set(key, { ...rules.get(key), ...style });
    }
  }
  return ({ name, attributes }: XmlElement): Style => {
    const style: Style = {};
    for (const property of PROPERTIES)
      if (attributes[property]) style[property] = attributes[property].trim().toLowerCase();
    const classes = attributes.class?.split(/\s+/).map((each) => `.${each}`) ?? [];
    for (const key of [name, ...classes, ...classes.map((each) => name + each), `#${attributes.id}`])
      Object.assign(style, rules.get(key));
    return attributes.style ? Object.assign(style, declared(attributes.style)) : style;
  };
}
