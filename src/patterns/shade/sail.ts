import { range, sumBy } from 'es-toolkit/math';
import { formatEdge, formatSize, mm, toMm, type Length, type UnitSystem } from '../../domain/lengths';
import { allowanceProblem } from '../../domain/validation';
import { signedAreaOf } from '../../geometry';
import { loopsAtCrossing } from '../../geometry/crossings';
import type { Assembly, Impossible, Piece, Setting } from '../assembly';
import { NARROWEST_CLOTH_MM, outlineOfEdges } from '../cloths';
import { countProblem, firstProblem, hemProblem, impossible, sizeProblem, type Check } from '../measurements';
import { planOf, twistOf, type Twist } from './drawings';
import { figuresOf, noticesOf, type EdgeFigures } from './facts';
import { diagonalsOf, letterOf, lettersOf, pairsAround, sidesOf } from './fixings';
import type { Shrink } from './flatten';
import { clothsOf } from './sailCloths';
import { cornerDegreesOf, cornersWithin, flatOf, hollowEdges, type RimEdge } from './rim';
import { patchesAt } from './sailPatches';
import { directionAlong, directionsByCloth } from './seamDirection';
import { dot3, meanPlaneOf, towards, unit, type Frame, type Spot } from './space';
import { surfaceWithin } from './surface';
import { checkSurvey, type SiteMeasure, type Survey } from './survey';
import type { FailedSurvey } from './surveyWords';

export interface ShadeInputs extends SiteMeasure {
  /** By fixing. */
  takeOffs: Partial<Record<string, Length>>;
  hollowPercent: number;
  stretchAlongPercent: number;
  stretchAcrossPercent: number;
  hem: Length;
  /** The overlap. */
  seam: Length;
  /** The side or diagonal that the seams follow. Null is whichever direction takes least cloth. */
  seamsAlong: string | null;
  spacing: 'equal' | 'whole';
  patchReach: Length;
  /** 0 makes no patches. */
  patchLayers: number;
}

export interface ShadeSail extends Assembly {
  survey: Survey;
  twist: Twist;
  edges: EdgeFigures[];
  /** The way the roll runs in the sail, in words. */
  direction: string;
}

const MOST_HOLLOW_PERCENT = 15;
const MOST_STRETCH_PERCENT = 15;
const MOST_PATCH_LAYERS = 5;

const percentProblem = (percent: number, most: number) =>
  percent >= 0 && percent <= most ? undefined : `Must be from 0 to ${most}%`;

function settingsProblem(inputs: ShadeInputs, system: UnitSystem) {
  const { corners, takeOffs, seamsAlong } = inputs;
  const isKnown = !seamsAlong || [...sidesOf(corners), ...diagonalsOf(corners)].includes(seamsAlong);
  return firstProblem([
    ...lettersOf(corners).map((letter): Check => [
      `takeOffs.${letter}`,
      `Take-off at ${letter}`,
      (takeOffs[letter] ?? -1) >= 0 ? undefined : 'Enter a length, or 0 for none',
    ]),
    ['hollowPercent', 'Hollow', percentProblem(inputs.hollowPercent, MOST_HOLLOW_PERCENT)],
    [
      'stretchAlongPercent',
      'Stretch along the roll',
      percentProblem(inputs.stretchAlongPercent, MOST_STRETCH_PERCENT),
    ],
    [
      'stretchAcrossPercent',
      'Stretch across the roll',
      percentProblem(inputs.stretchAcrossPercent, MOST_STRETCH_PERCENT),
    ],
    ['hem', 'Hem', hemProblem(inputs.hem, system)],
    ['seam', 'Seam', allowanceProblem(inputs.seam, system)],
    ['seamsAlong', 'Seam direction', isKnown ? undefined : `This sail has no ${seamsAlong}`],
    ['patchLayers', 'Patch layers', countProblem(inputs.patchLayers, 0, MOST_PATCH_LAYERS)],
    [
      'patchReach',
      'Patch size',
      inputs.patchLayers === 0 || inputs.patchReach > 0 ? undefined : 'Must be over 0',
    ],
  ]);
}

/** The sail's edges in its mean plane, or why the take-offs and hollow leave no sail. */
function rimWithin(
  fixings: readonly Spot[],
  inputs: ShadeInputs,
): { plane: Frame; rim: RimEdge[] } | Impossible {
  const letters = lettersOf(inputs.corners);
  const takeOffsMm = letters.map((letter) => toMm(inputs.takeOffs[letter]!));
  const { normal } = meanPlaneOf(fixings);
  const corners = cornersWithin(fixings, takeOffsMm, normal);
  const spans = pairsAround(fixings).map(([from, to]) => towards(from, to));
  const used = pairsAround(corners).findIndex(
    ([from, to], side) => !(dot3(towards(from, to), unit(spans[side]!)) > NARROWEST_CLOTH_MM),
  );
  const plane = meanPlaneOf(corners);
  const drawn = corners.map(plane.into);
  if (used >= 0 || dot3(plane.normal, normal) <= 0 || loopsAtCrossing(drawn.map(flatOf))) {
    const ends = used >= 0 ? [...sidesOf(inputs.corners)[used]!] : letters;
    const message =
      used >= 0
        ? `The take-offs at ${ends.join(' and ')} leave too little of ${ends.join('')}.`
        : 'The take-offs leave no sail between them.';
    return impossible(message, ...ends.map((letter) => `takeOffs.${letter}`));
  }

  const rim = hollowEdges(drawn, inputs.hollowPercent / 100);
  const sharp = cornerDegreesOf(rim).findIndex((degrees) => degrees < 1);
  const hollow = `A hollow of ${inputs.hollowPercent}%`;
  if (sharp >= 0)
    return impossible(`${hollow} leaves no cloth at corner ${letterOf(sharp)}. Use less.`, 'hollowPercent');
  if (loopsAtCrossing(rim.flatMap(({ spots }) => spots.slice(1).map(flatOf))))
    return impossible(`${hollow} makes two edges meet across the sail. Use less.`, 'hollowPercent');
  return { plane, rim };
}

export function makeShadeSail(inputs: ShadeInputs, setting: Setting): ShadeSail | FailedSurvey {
  const { system, clothWidths } = setting;
  const survey = checkSurvey(inputs, system);
  if (!survey.ok) return survey;
  const shape = settingsProblem(inputs, system) ?? rimWithin(survey.fixings, inputs);
  if ('ok' in shape) return shape;
  const { plane, rim } = shape;
  const surface = surfaceWithin(rim);

  const [hemMm, seamMm, clothWidthMm] = [toMm(inputs.hem), toMm(inputs.seam), toMm(clothWidths.body)];
  const shrink: Shrink = [1 - inputs.stretchAlongPercent / 100, 1 - inputs.stretchAcrossPercent / 100];
  const roll = { widthMm: clothWidthMm, seamMm, hemMm, shrink };
  const chosen =
    inputs.seamsAlong &&
    directionAlong(
      inputs.seamsAlong,
      rim.map(({ spots }) => spots[0]!),
    );
  const trials = chosen ? [{ direction: chosen, cloths: 0, cost: 0 }] : directionsByCloth(rim, surface, roll);
  const cut = clothsOf(rim, surface, roll, inputs.spacing, trials);
  if (!cut)
    return impossible(
      `This sail cannot be made from cloth ${formatSize(clothWidths.body, system, 'down')} wide: its cloths would curve off the roll, be under ${formatSize(mm(NARROWEST_CLOTH_MM), system)} wide, or not lie flat. Try another width or seam direction, or less twist.`,
      'seamsAlong',
    );
  const { seams, cloths } = cut;
  const rims = cloths.map(({ spots }) => spots.map(plane.outOf));
  const body = cloths.map(({ pattern }, index): Piece => ({
    code: `Cloth ${index + 1}`,
    part: 'body',
    pattern,
    place: rims[index]!.map(flatOf),
  }));

  const patches = range(inputs.corners).map((corner) => patchesAt(corner, rim, plane, seams, shrink, inputs));
  const cramped = patches.indexOf(undefined);
  if (cramped >= 0)
    return impossible(
      `A patch of ${formatEdge(inputs.patchReach, system)} is longer than an edge at corner ${letterOf(cramped)}.`,
      'patchReach',
    );
  const patchPieces = patches.flatMap((layers) => layers ?? []);
  const [unfitBody, unfitPatch] = [sizeProblem(body, setting), sizeProblem(patchPieces, setting)];
  if (unfitBody) return impossible(unfitBody, 'seamsAlong');
  if (unfitPatch) return impossible(unfitPatch, 'patchReach');

  const corners = rim.map(({ spots }) => plane.outOf(spots[0]!));
  const cutArea = sumBy(body, ({ pattern }) => signedAreaOf(outlineOfEdges(pattern.edges)));
  return {
    ok: true,
    survey,
    pieces: [...body, ...patchPieces],
    drawing: planOf(survey.fixings, corners, inputs),
    twist: twistOf(survey, corners, rims),
    ...figuresOf({ rim, body, seams, areaMm2: cutArea / (shrink[0] * shrink[1]) }, system),
    notices: noticesOf(survey, rim, Math.max(...cloths.map(({ strain }) => strain))),
  };
}
