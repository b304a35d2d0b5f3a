import { panelDraft } from '../../../test/loft';
import { mm } from '../../domain/lengths';
import { rectangle } from '../../geometry';
import { cutOfSaved } from './diagram';

test('a job has the same tint whichever of the pieces comes first', () => {
  const pieces = ['Dodger', 'Bimini', 'Cover'].map((name, index) => ({
    ...panelDraft(),
    ...{ id: name, projectId: name, projectName: name, number: index + 1 },
    cutLine: rectangle(100, 100),
    placement: { x: 100 * index, y: 0, rotation: 0 },
  }));
  const plan = { roll: {}, rollWidth: mm(1000), length: mm(300), flaws: [] };
  for (const order of [pieces, pieces.toReversed()]) {
    const tints = cutOfSaved({ ...plan, pieces: order }).pieces.map(({ panel, jobIndex }) => [
      panel.projectName,
      jobIndex,
    ]);
    expect(Object.fromEntries(tints)).toEqual({ Bimini: 0, Cover: 1, Dodger: 2 });
  }
});
