import { range } from 'es-toolkit/math';
import { formatSize, mm, toMm, type Length } from '../domain/lengths';
import { allowanceProblem, panelLengthProblem, widthProblem } from '../domain/validation';
import type { Point } from '../geometry';
import type { Maker, Piece } from './assembly';
import { countProblem, firstProblem, impossible, sizeProblem } from './measurements';
import { rectangleAt, rectanglePattern, seamEdge } from './rectangles';

export interface CushionInputs {
  /** Along the back edge, which has the zip. */
  length: Length;
  /** From front to back. */
  width: Length;
  thickness: Length;
  count: number;
  /** Added to every edge of every piece. */
  seamAllowance: Length;
  /** Lays the plates with their length across the roll, so that a stripe runs from front to back. */
  platesAcross?: boolean;
}

const MOST_CUSHIONS = 50;

type EdgeNames = readonly [near: string, end: string, far: string, start: string];

/** One cushion's pieces, and where each lies when they are spread out with the boxing at the bottom. */
function spreadOut({ length, width, thickness, seamAllowance, platesAcross }: CushionInputs) {
  const [long, wide, thick] = [toMm(length), toMm(width), toMm(thickness)];
  const gap = (long + wide) / 16;
  const patternOf = (along: number, across: number, [near, end, far, start]: EdgeNames) =>
    rectanglePattern(along, across, [
      seamEdge(near, seamAllowance),
      seamEdge(end, seamAllowance),
      seamEdge(far, seamAllowance),
      seamEdge(start, seamAllowance),
    ]);
  const plate = platesAcross
    ? patternOf(wide, long, ['Right', 'Back', 'Left', 'Front'])
    : patternOf(long, wide, ['Front', 'Right', 'Back', 'Left']);
  const zip = patternOf(long, thick / 2, ['Plate side', 'Right end', 'Zip side', 'Left end']);
  const boxing = patternOf(long + 2 * wide, thick, ['Bottom side', 'Right end', 'Top side', 'Left end']);
  const [second, platesAt, zipsAt] = [long + gap, thick + gap, thick + wide + 2 * gap];
  return {
    pieces: [
      { name: 'Top', pattern: plate, place: rectangleAt([0, platesAt], long, wide) },
      { name: 'Bottom', pattern: plate, place: rectangleAt([second, platesAt], long, wide) },
      { name: 'Boxing', pattern: boxing, place: rectangleAt([0, 0], long + 2 * wide, thick) },
      { name: 'Top zip', pattern: zip, place: rectangleAt([0, zipsAt], long, thick / 2) },
      { name: 'Bottom zip', pattern: zip, place: rectangleAt([second, zipsAt], long, thick / 2) },
    ],
    dimensions: [
      { from: [long, zipsAt + thick / 2], to: [0, zipsAt + thick / 2], length },
      { from: [0, platesAt + wide], to: [0, platesAt], length: width },
      { from: [0, thick], to: [0, 0], length: thickness },
    ] as const,
    pitch: [Math.max(second + long, long + 2 * wide) + 3 * gap, zipsAt + thick / 2 + 3 * gap] as const,
  };
}

export const makeCushion: Maker<CushionInputs> = (cushion, setting) => {
  const { length, width, thickness, count, seamAllowance, platesAcross } = cushion;
  const { system } = setting;
  const problem = firstProblem([
    ['length', 'Length', panelLengthProblem(length, system)],
    ['width', 'Width', widthProblem(width, system)],
    ['thickness', 'Thickness', widthProblem(thickness, system)],
    ['count', 'Count', countProblem(count, 1, MOST_CUSHIONS)],
    ['seamAllowance', 'Seam allowance', allowanceProblem(seamAllowance, system)],
  ]);
  if (problem) return problem;

  const one = spreadOut(cushion);
  const columns = Math.ceil(Math.sqrt(count));
  const pieces = range(count).flatMap((index) => {
    const [right, down] = [(index % columns) * one.pitch[0], Math.floor(index / columns) * one.pitch[1]];
    return one.pieces.map(({ name, pattern, place }): Piece => ({
      code: `${name} ${index + 1}`,
      part: 'body',
      pattern,
      place: place.map(([x, y]): Point => [x + right, y - down]),
    }));
  });

  const unfit = sizeProblem(pieces, setting);
  if (unfit) {
    const fits = (side: Length) => side + 2 * seamAllowance <= setting.clothWidths.body;
    const [across, along] = platesAcross ? (['length', 'width'] as const) : (['width', 'length'] as const);
    if (fits(cushion[across])) return impossible(unfit, fits(thickness) ? 'length' : 'thickness');
    const remedy = fits(cushion[along]) ? 'Turn the plates, or choose a wider roll.' : 'Choose a wider roll.';
    return impossible(`${unfit} ${remedy}`, across, 'platesAcross');
  }

  return {
    ok: true,
    pieces,
    drawing: { guides: [], labels: [], dimensions: [...one.dimensions] },
    facts: [
      { label: 'Boxing, sewn', value: formatSize(mm(toMm(length) + 2 * toMm(width)), system) },
      { label: 'Zip for each cushion', value: formatSize(length, system) },
    ],
    notices: [],
  };
};
