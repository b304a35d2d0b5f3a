import { lexer } from 'marked';
import { reefHeight } from '../domain/calculators';
import { weightIn } from '../domain/cloth';
import { formatMillimetres, mm } from '../domain/lengths';
import { NOTE_SECTIONS, NOTES } from '.';
import { NOTE_BODIES } from './bodies';

const rowsOf = (id) =>
  lexer(NOTE_BODIES[id])
    .find((token) => token.type === 'table')
    .rows.map((row) => row.map((cell) => cell.text));

test('every section has notes, each with its own link', () => {
  for (const section of NOTE_SECTIONS)
    expect(NOTES.filter((note) => note.section === section).length).toBeGreaterThanOrEqual(4);
  expect(new Set(NOTES.map((note) => note.id)).size).toBe(NOTES.length);
});

test.each(NOTES)('$id uses only Markdown that is drawn', (note) => {
  const json = JSON.stringify(lexer(NOTE_BODIES[note.id]));
  const drawn = /^(space|heading|paragraph|blockquote|list|list_item|table|text|strong|em)$/;
  const types = [...json.matchAll(/"type":"(\w+)"/g)].map(([, type]) => type);
  expect(types).toContain('paragraph');
  for (const type of types) expect(type).toMatch(drawn);
});

test('the reef table agrees with the calculator', () => {
  for (const [share, height, area] of rowsOf('reef-marks')) {
    const percent = parseFloat(share);
    expect(height).toBe(formatMillimetres(reefHeight(mm(9000), percent)));
    expect(area).toBe(`${Math.round(100 * (1 - percent / 100) ** 2)}%`);
  }
});

test("the weight table agrees with the app's conversions", () => {
  for (const [ounces, canvas, grams] of rowsOf('cloth-weights').map((row) => row.map(Number))) {
    expect(Math.abs(canvas - weightIn(ounces, 'oz/yd²'))).toBeLessThan(0.06);
    expect(grams).toBe(Math.round(weightIn(ounces, 'g/m²')));
  }
});
