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
