import { placeOutline, rectangle } from '../../geometry';
import { straightCutsOf } from '../../planner';
import { mm } from '../lengths';
import { describeCut } from './straightCuts';
import { workFor, workInOrder } from './work';

/** Two rows of two pieces, each 2,000 by 600, on cloth 1,500 wide. `turns` gives the order in which they went. */
function layout(turns, straight) {
  const cutLine = rectangle(2000, 600);
  const panel = { length: mm(2000), width: mm(600), seamAllowance: 0, shape: null };
  const placements = [0, 1, 2, 3].map((index) => ({
    rotation: 0,
    x: 2000 * (index >> 1),
    y: 600 * (index % 2),
  }));
  const pieces = placements.map((placement, index) => ({
    ...{ number: index + 1, turn: turns[index], panel, cutLine, placement },
    outline: placeOutline(cutLine, placement),
  }));
  const problem = { width: 1500, pieces: pieces.map(() => ({ outline: cutLine })) };
  return { pieces, straightCuts: straight ? straightCutsOf(problem, { placements }) : undefined };
}

const said = ({ cuts }) => cuts.map((cut) => Object.values(describeCut(cut, 'metric')).join(' '));

test.each([false, true])('the screen and the sheet agree, with straight cuts %s', (straight) => {
  for (const turns of [[], [1, 1, 1, 1], [3, 1, 4, 2], [1, undefined, 2]]) {
    const cut = layout(turns, straight);
    const printed = workInOrder(cut, 'metric');
    const next = printed.findIndex(({ piece }) => !piece.turn);
    for (const { piece, ...work } of next < 0 ? printed : printed.slice(0, next + 1))
      expect(workFor(piece, cut, 'metric')).toEqual(work);
  }
});

test('a piece that is cut out of order gets the straight cuts that are still to make', () => {
  const cut = layout([1], true);
  const work = workFor(cut.pieces[3], cut, 'metric');
  expect(said(work)).toEqual([
    'Across 2,000 from the end of the roll',
    'Along 600 from the near edge of the cloth 2,000 long × 1,500 wide',
    'Along 600 from the near edge of the cloth 2,000 long × 900 wide',
  ]);
  const { along, across } = work.marking.corners[2];
  expect([along.figure, across.figure]).toEqual(['2,000', '600']);
});
