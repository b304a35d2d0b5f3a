import { rectangle } from '../../geometry';
import { layOut, TYPE_SIZE } from './assemblyLayout';

test('a piece’s code stands clear of a reef that crosses it', () => {
  const drawing = {
    guides: [
      [
        [0, 500],
        [3000, 500],
      ],
    ],
    labels: [],
    dimensions: [],
  };
  const pieces = [{ label: 'Cloth 1', outline: rectangle(3000, 1000) }];
  const { words, toFrame } = layOut(drawing, pieces, { width: 360, height: 200 }, 'metric');
  expect(Math.abs(words[0].at[1] - toFrame([0, 500])[1])).toBeGreaterThan(TYPE_SIZE / 2);
});

test('a reef’s name stays by the luff, and level with its reef, in a large drawing', () => {
  const drawing = { guides: [], labels: [{ text: 'Reef 1', at: [-2700, 1500] }], dimensions: [] };
  const pieces = [{ label: '', outline: rectangle(3000, 9000) }];
  const { words, toFrame } = layOut(drawing, pieces, { width: 560, height: 640 }, 'metric');
  const [x, y] = toFrame([0, 1500]);
  expect(words[0].at).toEqual([expect.closeTo(x - 48), expect.closeTo(y)]);
});
