import { Marked } from 'marked';
import { escapeHtml } from '../printedPage';

// Each builder takes plain text and escapes it, so nothing that a person typed is ever read as markup.

/** Nearly every cell has only these characters, which need no escaping. */
const HARMLESS = /^[\w ,.()/+×−·-]*$/;

/** Escapes for HTML, and then whatever could end a Markdown line, cell or heading. */
const literal = (text: string) =>
  HARMLESS.test(text)
    ? text
    : escapeHtml(text).replace(/[|\\\t\n\r\u2028\u2029]|#(?!39;)/g, (char) => `&#${char.charCodeAt(0)};`);

// Markdown gives only the blocks their structure. The text inside passes through as it is, so marked
// neither links `www.` nor italicises `2*3*4`, and spends no time looking for them.
const marked = new Marked({
  extensions: [{ name: 'literal', level: 'inline', tokenizer: (raw) => ({ type: 'html', raw, text: raw }) }],
});

export const render = (blocks: readonly string[]) => marked.parse(blocks.join('\n\n'), { async: false });

/** Null and false mean that there is nothing to show. */
type Value = string | null | false;

export const heading = (level: number, text: string) => `${'#'.repeat(level)} ${literal(text)}`;

/** The tag keeps text such as `1. Hem` or `---` from starting a block of its own. */
export const paragraph = (text: string) => `<span>${literal(text)}</span>`;

const labelled = (label: string, value: string) => `<b>${literal(label)} </b>${literal(value)}`;

export const remark = (label: string, value: Value) => (value ? labelled(label, value) : '');

export const facts = (values: Record<string, Value>) =>
  Object.entries(values)
    .flatMap(([label, value]) => (value ? `- ${labelled(label, value)}` : []))
    .join('\n');

/** Only columns of the kind `text` wrap onto further lines. */
const ALIGNMENT = { text: '-', word: ':-', figure: '-:' };

export type Column<Row> = [title: string, kind: keyof typeof ALIGNMENT, value: (row: Row) => Value];

/** A column with nothing in it is left out. */
export function table<Row>(columns: readonly Column<Row>[], rows: readonly Row[]): string {
  if (rows.length === 0) return '';
  const shown = columns.filter(([, , value]) => rows.some(value));
  const lines = [
    shown.map(([title]) => literal(title)),
    shown.map(([, kind]) => ALIGNMENT[kind]),
    ...rows.map((row) => shown.map(([, , value]) => literal(value(row) || ''))),
  ];
  return lines.map((cells) => `|${cells.join('|')}|`).join('\n');
}

export const MARKDOWN_STYLE = `
ul { display: grid; grid-template-columns: repeat(4, 1fr); gap: 3pt 10pt; margin: 4pt 0; padding: 0; break-inside: avoid }
li { display: block }
b { display: block; color: #3a4a5a; font-size: 7.5pt; font-weight: normal }
td[align] { white-space: nowrap }
td:not([align]) { min-width: 5em }
`;
