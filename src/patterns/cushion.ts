import { range } from 'es-toolkit/math';
import { formatSize, mm, toMm, type Length } from '../domain/lengths';
import { allowanceProblem, panelLengthProblem, widthProblem } from '../domain/validation';
import type { Point } from '../geometry';
import type { Maker, Piece, Setting } from './assembly';
import { intoCloths, tooNarrowToSeam } from './cloths';
import { countProblem, firstProblem, impossible, sizeProblem } from './measurements';
import { rectangleEdges, seamEdge } from './rectangles';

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
function spreadOut(cushion: CushionInputs, { clothWidths }: Setting) {
  const { length, width, thickness, seamAllowance, platesAcross } = cushion;
  const [long, wide, thick] = [toMm(length), toMm(width), toMm(thickness)];
  const gap = (long + wide) / 16;
  const seam = (name: string) => seamEdge(name, seamAllowance);
  const clothsOf = (along: number, across: number, [near, end, far, start]: EdgeNames, isTurned = false) =>
    intoCloths(
      { edges: rectangleEdges(along, across, [seam(near), seam(end), seam(far), seam(start)]), marks: [] },
      {
        directionDegrees: isTurned ? 90 : 0,
        // Two cloths are joined like any other two pieces of a cushion, so each takes the whole allowance.
        seamMm: 2 * toMm(seamAllowance),
        clothWidthMm: toMm(clothWidths.body),
        spacing: 'equal',
      },
    );
  const plate = clothsOf(long, wide, ['Front', 'Right', 'Back', 'Left'], platesAcross);
  const zip = clothsOf(long, thick / 2, ['Plate side', 'Right end', 'Zip side', 'Left end']);
  const boxing = clothsOf(long + 2 * wide, thick, ['Bottom side', 'Right end', 'Top side', 'Left end']);
  if (!plate || !zip || !boxing) return undefined;
  const [second, platesAt, zipsAt] = [long + gap, thick + gap, thick + wide + 2 * gap];
  return {
    clothsInPlate: plate.length,
    pieces: [
      { name: 'Top', cloths: plate, at: [0, platesAt] },
      { name: 'Bottom', cloths: plate, at: [second, platesAt] },
      { name: 'Boxing', cloths: boxing, at: [0, 0] },
      { name: 'Top zip', cloths: zip, at: [0, zipsAt] },
      { name: 'Bottom zip', cloths: zip, at: [second, zipsAt] },
    ] as const,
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

  const one = spreadOut(cushion, setting);
  if (!one) return impossible(`${tooNarrowToSeam(setting)} Choose a wider roll.`);
  const columns = Math.ceil(Math.sqrt(count));
  const pieces = range(count).flatMap((index) => {
    const [right, down] = [(index % columns) * one.pitch[0], Math.floor(index / columns) * one.pitch[1]];
    return one.pieces.flatMap(({ name, cloths, at }) =>
      cloths.map(({ pattern, place }, cloth): Piece => ({
        code: `${name} ${index + 1}${cloths.length > 1 ? `-${cloth + 1}` : ''}`,
        part: 'body',
        pattern,
        place: place.map(([x, y]): Point => [at[0] + x + right, at[1] + y - down]),
      })),
    );
  });
  const unfit = sizeProblem(pieces, setting);
  if (unfit) return impossible(unfit, 'length', 'width');

  const fitsTurned = (platesAcross ? width : length) + 2 * seamAllowance <= setting.clothWidths.body;
  const remedy = fitsTurned ? ' Turn the plates, under More, to cut each in one piece.' : '';
  return {
    ok: true,
    pieces,
    drawing: { guides: [], labels: [], dimensions: [...one.dimensions] },
    facts: [
      { label: 'Boxing, sewn', value: formatSize(mm(toMm(length) + 2 * toMm(width)), system) },
      { label: 'Zip for each cushion', value: formatSize(length, system) },
    ],
    notices: one.clothsInPlate > 1 ? [`Each plate is seamed from ${one.clothsInPlate} cloths.${remedy}`] : [],
  };
};
