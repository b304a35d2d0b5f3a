import { mm } from '../../domain/lengths';
import { panelCutOf } from '../../domain/assemblies';
import { rectangularPattern, rollDraft } from '../../../test/loft';
import { PLAIN } from '../../domain/plans/options';
import { placeOutline, rectangle } from '../../geometry';
import { cutSheet } from '.';

const textOf = (html) => html.replace(/<[^>]+>/g, ' ').replace(/\s+/g, ' ');

function sheetOf(system, text = 'P1') {
  const panel = {
    width: mm(305),
    length: mm(610),
    seamAllowance: 0,
    code: text,
    projectId: 'job',
    projectName: text,
  };
  const pieces = [2, 1].map((number) => {
    const placement = { rotation: 0, x: 3660 + 620 * (number - 1), y: 25.4 };
    const cutLine = rectangle(610, 305);
    return { number, label: text, panel, placement, cutLine, outline: placeOutline(cutLine, placement) };
  });
  return cutSheet({
    cut: { rollWidthMm: 1500, lengthMm: 4890, pieces },
    roll: rollDraft({ label: text, color: text, dyeLot: text, shelf: text }),
    options: PLAIN,
    system,
    plannedAt: 0,
  }).html;
}

test('each piece is measured from the cut before it, with the letters that are on its drawing', () => {
  const [, first, second] = sheetOf('metric').split('<section');
  expect(textOf(first)).toContain('from the end of the cloth A 3,660 × 25 B 4,270 × 25');
  expect(textOf(second)).toContain('from the far end of cut 1 A 10 × 25 B 620 × 25 C 620 × 330 D 10 × 330');
  expect(textOf(second)).toContain('diagonal A–C 682');
  expect(second.match(/(?<=>)[A-Z](?=<\/text>)/g)).toEqual(['A', 'B', 'C', 'D']);
  expect(textOf(sheetOf('imperial'))).toContain('A 3/8 × 1 B 24 7/16 × 1');
});

test('nothing that a person typed becomes markup', () => {
  const html = sheetOf('metric', '<u>&');
  expect(html).not.toContain('<u>');
  expect(html).toContain('>1: &lt;u&gt;&amp;</text>');
});

test('a pattern is printed with its allowances, and its notches where they lie once it is turned', () => {
  const pattern = rectangularPattern(2000, 1000, [10, 40, 10, 10], [{ kind: 'notch', points: [[500, 0]] }]);
  const panel = { ...panelCutOf(pattern), code: 'C1', projectId: 'a', projectName: 'Awning' };
  const placement = { rotation: 180, x: 2050, y: 1020 };
  const piece = {
    panel,
    placement,
    label: 'C1',
    number: 1,
    cutLine: pattern.cutLine,
    rotation: 180,
    outline: placeOutline(pattern.cutLine, placement),
  };
  const cut = { rollWidthMm: 1500, lengthMm: 2050, pieces: [piece] };
  const { html } = cutSheet({ cut, roll: rollDraft(), options: PLAIN, system: 'metric', plannedAt: 0 });
  const text = textOf(html);
  expect(text).toContain('102 × 205 cm overall');
  expect(text).toContain('m1 1,540 × 1,010 Notch A–B 2,050 · Near: 10 mm seam B–C 1,020 · Head: 40 mm hem');
  expect(/<path d="([^"]*)"[^>]*dasharray="2 1.5"/.exec(html)[1].match(/M/g)).toHaveLength(4);
});
