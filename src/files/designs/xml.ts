import { SaxesParser } from 'saxes';
import type { Steps } from '../../longWork';
import { cutShort, damaged, tooDetailed } from './design';

const CHARACTERS_A_STEP = 8000;
const DEEPEST = 200;
/** Illustrator declares its namespaces and styles as entities. */
const ENTITY = /<!ENTITY\s+([\w.-]+)\s+"([^"]{0,500})"/g;
/** With entities of at most 500 characters, this keeps a file from swelling past 25 MB more. */
const MOST_REFERENCES = 50_000;

export interface XmlElement {
  name: string;
  attributes: Record<string, string | undefined>;
  children: XmlElement[];
  text: string;
}

/** Returns the root element. */
export function* parseXml(given: string): Steps<XmlElement> {
  const text = given.trim();
  const document: XmlElement = { name: '', attributes: {}, children: [], text: '' };
  const open = [document];
  const innermost = () => open[open.length - 1] ?? document;
  const addText = (words: string) => void (innermost().text += words);
  let isAtEnd = false;

  const parser = new SaxesParser();
  parser.on('doctype', (doctype) => {
    if (doctype.includes('<!ENTITY') && text.split('&').length > MOST_REFERENCES) throw tooDetailed();
    for (const [, name = '', value = ''] of doctype.matchAll(ENTITY)) parser.ENTITIES[name] = value;
  });
  parser.on('opentag', ({ name, attributes }) => {
    const element: XmlElement = { name: name.replace(/^svg:/, ''), attributes, children: [], text: '' };
    innermost().children.push(element);
    if (open.push(element) > DEEPEST) throw damaged('its groups are nested too deeply');
  });
  parser.on('closetag', () => void open.pop());
  parser.on('text', addText);
  parser.on('cdata', addText);
  parser.on('error', () => {
    throw isAtEnd ? cutShort() : damaged(`line ${parser.line} is not well-formed XML`);
  });

  for (let from = 0; from < text.length; from += CHARACTERS_A_STEP) {
    parser.write(text.slice(from, from + CHARACTERS_A_STEP));
    yield from / text.length;
  }
  isAtEnd = true;
  parser.close();
  return document.children[0] ?? document;
}
