import * as fc from 'fast-check';
import { tidyNotes } from '../../domain/text';
import { facts, heading, paragraph, remark, render, table } from './markdown';

const NAMED = { amp: '&', lt: '<', gt: '>', quot: '"' };
const decode = (html) =>
  html.replace(/&(?:#(\d+)|(\w+));/g, (_, code, name) => (code ? String.fromCharCode(code) : NAMED[name]));

const everyBlock = (text) =>
  render([
    heading(3, text),
    paragraph(text),
    remark('Notes', text),
    facts({ Client: text, Type: 'Jib' }),
    table(
      [
        ['First', 'text', () => text],
        ['Last', 'figure', () => text],
      ],
      [1, 2],
    ),
  ]);

/** The markup is the same as for a plain word, and the text stands wherever that word would. */
function expectAsTyped(text) {
  const [typed, plain] = [text, 'WORD'].map((each) => everyBlock(each).split(/(<[^>]*>)/));
  expect(typed.map(decode)).toEqual(plain.map((part) => part.replace('WORD', () => text)));
}

it.each([
  '<b>A|B*2*',
  '2*3*4 and _this_ and ~~that~~ and `code`',
  'www.example.com, https://example.com and a@example.com',
  '[link](x) ![picture](x) <x@y.z>',
  '&amp; &#39; &copy; &',
  'C:\\sails\\|main\\',
  'one\ntwo\n\n# three\n- four\n---\n    five',
  '1. Hem',
  '---',
  '[x] done',
  '[ref]: x',
  'Jib ##',
  'O\'Neil\'s "Éole" ⛵',
  '</td></table><!--',
  'two  spaces\tand a tab\u2028on',
])('prints %j as typed', expectAsTyped);

it('prints any text as typed', () => {
  const unit = fc.oneof(fc.constantFrom(...'\\|#*_`<>&;[]()!-=~:. \n\t39'), fc.string({ unit: 'grapheme' }));
  const texts = fc.string({ unit }).map(tidyNotes).filter(Boolean);
  return fc.assert(fc.property(texts, expectAsTyped), { seed: 1, numRuns: 1000 });
});

it('leaves out what is not set', () => {
  expect(render([facts({ Luff: null, Type: 'Jib' }), remark('Notes', null)])).not.toMatch(/Luff|Notes/);
  const columns = [
    ['Panel', 'text', (row) => row.code],
    ['Roll', 'text', (row) => row.roll],
  ];
  expect(render([table(columns, [{ code: 'P1' }])])).not.toContain('Roll');
  expect(render([table(columns, [{ code: 'P1' }, { code: 'P2', roll: 'D1' }])])).toContain('Roll');
  expect(table(columns, [])).toBe('');
});
