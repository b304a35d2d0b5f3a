import { mm } from '../../domain/lengths';
import { panelCutOf } from '../../domain/assemblies';
import { rectangularPattern, rollDraft } from '../../../test/loft';
import { PLAIN } from '../../domain/plans/options';
import { placeOutline, rectangle } from '../../geometry';
import { cutSheet } from '.';
import { marksOf } from './corners';

const points = (count, at) => Array.from({ length: count }, (_, index) => at(index / count));
const described = (outline) =>
  marksOf(outline).map(({ point, onCurve }) => [...point.map(Math.round), onCurve]);

test('a bowed edge is marked by its ends and its deepest point', () => {
  const bow = points(40, (part) => [2000 * part, 500 + 120 * part * (1 - part)]);
  const straight = points(20, (part) => [2000 * (1 - part), 0]);
  expect(described([...bow, [2000, 500], ...straight, [0, 0]])).toEqual([
    [0, 0, false],
    [0, 500, false],
    [1000, 530, true],
    [2000, 500, false],
    [2000, 0, false],
  ]);
});

test('a shallow knuckle is a corner', () => {
  expect(described([...rectangle(2000, 500).slice(0, 3), [1200, 540], [0, 500]])).toContainEqual([
    1200,
    540,
    false,
  ]);
});

test('a round patch has a few points and no corner', () => {
  const marks = marksOf(
    points(64, (part) => [Math.cos, Math.sin].map((of) => 300 + 300 * of(2 * Math.PI * part))),
  );
  expect(marks.map((mark) => mark.onCurve)).toEqual(Array(8).fill(true));
});

function sheetOf(system, text = 'P1') {
  const panel = {
    width: mm(305),
    length: mm(610),
    seamAllowance: 0,
    code: text,
    projectId: 'job',
    projectName: text,
  };
  const outline = placeOutline(rectangle(609.6, 304.8), { rotation: 0, x: 3670.3, y: 25.4 });
  return cutSheet({
    cut: { rollWidthMm: 1500, lengthMm: 4280, pieces: [{ label: text, outline, panel }] },
    roll: rollDraft({ label: text, color: text, dyeLot: text, shelf: text }),
    options: PLAIN,
    system,
    plannedAt: 0,
  }).html;
}

test("corners are measured from the roll's end and edge", () => {
  expect(sheetOf('metric')).toContain(
    '<span>3,670 × 25</span><span>4,280 × 25</span><span>4,280 × 330</span>',
  );
  expect(sheetOf('imperial')).toContain('<span>12 ft 1/2 in × 1 in</span>');
});

test('nothing that a person typed becomes markup', () => {
  const html = sheetOf('metric', '<u>&');
  expect(html).not.toContain('<u>');
  expect(html).toContain('>&lt;u&gt;&amp;</text>');
});

test('a pattern is printed with its allowances, and its notches where they lie once it is turned', () => {
  const pattern = rectangularPattern(2000, 1000, [10, 40, 10, 10], [{ kind: 'notch', points: [[500, 0]] }]);
  const panel = { ...panelCutOf(pattern), code: 'C1', projectId: 'a', projectName: 'Awning' };
  const placement = { rotation: 180, x: 2050, y: 1020 };
  const piece = {
    panel,
    placement,
    label: 'C1',
    rotation: 180,
    outline: placeOutline(pattern.cutLine, placement),
  };
  const cut = { rollWidthMm: 1500, lengthMm: 2050, pieces: [piece] };
  const { html } = cutSheet({ cut, roll: rollDraft(), options: PLAIN, system: 'metric', plannedAt: 0 });
  const text = html.replace(/<[^>]+>/g, ' ').replace(/\s+/g, ' ');
  expect(text).toContain('102 × 205 cm overall');
  expect(text).toContain('10 mm seam Near, Far, Foot · 40 mm hem Head Notches 1,540 × 1,010');
  expect(/<path d="([^"]*)"[^>]*dasharray="2 1.5"/.exec(html)[1].match(/M/g)).toHaveLength(4);
});
