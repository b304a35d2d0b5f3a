import { panelDraft, rectangularPattern, rollDraft } from '../../../test/loft';
import { mm } from '../../domain/lengths';
import { pieceLabels, rollTag } from './label';

const linkTo = (path) => `sailloft://${path}`;
const plainly = (lines) => lines.map((line) => line.replace(/\s/g, ' '));

function cloth(code, assemblyId, seams, changes = {}) {
  const pattern = rectangularPattern(2000, 1000);
  const edges = pattern.edges.map((edge, index) => ({ ...edge, name: seams[index] ?? edge.name }));
  const shape = { kind: 'pattern', pattern: { ...pattern, edges } };
  return panelDraft({ id: code, code, assemblyId, projectId: 'j', projectName: 'Awning', shape, ...changes });
}

const PANELS = [
  cloth('C1', 'a', ['Seam 1']),
  cloth('C2', 'a', ['Seam 1', 'Head', 'Seam 2']),
  cloth('C3', 'a', ['Seam 2'], { freeToTurn: true }),
  cloth('D1', 'b', ['Seam 1']),
];

test('a label names the job, the grain, and the panels across its own assembly’s seams', () => {
  const labels = pieceLabels(PANELS, PANELS, 'metric', linkTo);
  expect(labels[1]).toMatchObject({ title: 'C2', link: 'sailloft://panels/C2' });
  expect(labels.map(({ lines }) => plainly(lines.slice(2)))).toEqual([
    ['Grain along the 200 cm length', 'Joins C2'],
    ['Grain along the 200 cm length', 'Joins C1 and C3'],
    ['Grain either way', 'Joins C2'],
    ['Grain along the 200 cm length'],
  ]);
});

test('in a plan it has its number, and the grain that it was laid with', () => {
  const [{ lines }] = pieceLabels([{ ...PANELS[2], number: 7, rotation: 270 }], PANELS, 'metric', linkTo);
  expect(plainly(lines)).toEqual([
    'Awning',
    'Piece #7 · 140 × 200 cm overall',
    'Grain along the 140 cm width',
    'Joins C2',
  ]);
});

test('a tag dates the length that is left, and rounds it down', () => {
  const roll = rollDraft({ id: 'r', remainingLength: mm(9999), dyeLot: '7', shelf: 'Rack B' });
  const { lines, link } = rollTag(roll, +new Date(2027, 0, 6), 'metric', linkTo);
  expect(plainly(lines)).toEqual(['Dacron', '150 cm wide', 'Lot 7 · Rack B', '9.99 m on 6 Jan 2027']);
  expect(link).toBe('sailloft://cloth/r');
});
