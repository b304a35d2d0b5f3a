import { formatEdge, formatMillimetres, formatSize, mm, type UnitSystem } from '../../domain/lengths';
import type { Impossible } from '../assembly';
import { impossible } from '../measurements';
import { chiefDiagonalsOf, listOf } from './fixings';
import {
  brokenTriangles,
  closes,
  CLOSES_WITHIN_MM,
  isClearlyBetter,
  without,
  wrongDistances,
  wrongHeights,
  type Verdict,
} from './surveyFaults';
import { refine, type Fit, type Reading } from './surveyFit';

// Says how well a survey closes, or why it does not.

export interface FailedSurvey extends Impossible {
  /** The one measurement that the others single out: `CF`, or `C` for a height. */
  suspect?: string;
  closesAsLevel?: boolean;
}

export const fieldOf = (name: string) => `${name.length > 1 ? 'distances' : 'heights'}.${name}`;

const inWords = (name: string) => (name.length > 1 ? name : `the height of ${name}`);

export const edgeText = (lengthMm: number, system: UnitSystem) => formatEdge(mm(lengthMm), system);

export const gapText = (gapMm: number, system: UnitSystem) =>
  system === 'metric' ? formatMillimetres(mm(gapMm), 'up') : formatSize(mm(gapMm), system, 'up');

export function noTriangle([long, ...others]: Reading[], system: UnitSystem): Impossible {
  const names = others.map(({ name }) => name);
  const together = edgeText(others[0]!.mm + others[1]!.mm, system);
  return impossible(
    `No shape has these distances: ${long!.name} is ${edgeText(long!.mm, system)}, and ${listOf(names)} together are only ${together}.`,
    ...[long!.name, ...names].map(fieldOf),
  );
}

const compared = (given: { name: string; givenMm: number; impliedMm: number }, system: UnitSystem) =>
  `the other measurements make ${inWords(given.name)} about ${edgeText(given.impliedMm, system)}, not ${edgeText(given.givenMm, system)}`;

export function whyOpen(fit: Fit, verdict: Verdict, isTaped: boolean, system: UnitSystem): FailedSurvey {
  const { readings, spots } = fit;
  const isSloping = isTaped && spots.some((spot) => spot[2] !== spots[0]![2]);
  const asLevel = isSloping
    ? refine(
        spots.map(([x, y]) => [x, y, 0]),
        readings,
      )
    : undefined;
  const closesAsLevel = !!asLevel && closes(asLevel);
  const canSingleOut = readings.length > 2 * spots.length - 2;
  const byDistance = canSingleOut ? wrongDistances(fit, verdict.doubtful) : [];
  const byHeight = canSingleOut && isSloping ? wrongHeights(fit, byDistance[0]) : [];
  const standing = byDistance.filter(
    (each) => !byHeight.some((height) => isClearlyBetter(height.fit, each.fit)),
  );
  const likely = (standing.length > 0 ? standing : byHeight).filter(
    (each) => !closesAsLevel || isClearlyBetter(each.fit, asLevel),
  );
  const others = byHeight.filter((each) => !likely.includes(each)).map(({ name }) => name);
  const orElse = others.length > 0 ? ` If it is right, check ${listOf(others.map(inWords))}.` : '';
  const [first] = likely;
  if (first && likely.length === 1) {
    const by = gapText(Math.abs(first.givenMm - first.impliedMm), system);
    const message = `Measure ${inWords(first.name)} again. It is ${by} out: ${compared(first, system)}.${orElse}`;
    return { ...impossible(message, ...[first.name, ...others].map(fieldOf)), suspect: first.name };
  }

  const [broken] = brokenTriangles(spots.length, readings, CLOSES_WITHIN_MM);
  if (broken) return noTriangle(broken, system);
  const quoted = verdict.failing!;
  const implied = without(quoted, fit);
  const names = [...likely.map(({ name }) => name), ...others];
  const sentences = [
    implied
      ? `The survey does not close, by ${gapText(Math.abs(implied.givenMm - implied.impliedMm), system)}: ${compared(implied, system)}.`
      : `The survey does not close: ${quoted.name} is about ${gapText(verdict.worstMm, system)} out.`,
    closesAsLevel
      ? 'It would close if these were level distances.'
      : first
        ? `Measure ${listOf(names.map(inWords))} again.`
        : canSingleOut
          ? 'No one measurement explains it, so check them all.'
          : 'Any one measurement could be the wrong one, so check them all.',
  ];
  const fields = first ? names : [quoted.name];
  const headline = 'The survey does not close';
  return { ...impossible(sentences.join(' '), ...fields.map(fieldOf)), headline, closesAsLevel };
}

/** What can be said for a survey that nothing speaks against. */
export function howSure({ spots, readings }: Fit, verdict: Verdict, hasHeights: boolean, system: UnitSystem) {
  const corners = spots.length;
  const further = chiefDiagonalsOf(corners).filter((name) => readings.every((each) => each.name !== name));
  const advice = further.length > 0 ? ` Measure ${listOf(further)} as well.` : '';
  const unsure = (message: string) => ({ isChecked: false, message: message + advice });
  if (corners === 3)
    return unsure(
      'A triangle has no measurement to spare, so the survey could not be checked. Measure each side twice.',
    );
  if (!hasHeights)
    return unsure('Without heights, the survey could not be checked. The sail is taken to be flat.');
  if (readings.length === 2 * corners - 3)
    return unsure(
      'With no measurement to spare, the survey could not be checked. Each diagonal is taken to cross the sail.',
    );

  const within = `The survey closes within ${gapText(Math.max(verdict.worstMm, 1), system)}`;
  if (verdict.unchecked.length > 0)
    return unsure(`${within}, but nothing checks ${listOf(verdict.unchecked, 'or')}.`);
  // With many diagonals, they can all agree while one side does not.
  const { reading, off } = verdict.doubtful[0]!;
  if (readings.length >= 2 * corners && off > CLOSES_WITHIN_MM)
    return unsure(
      `${within}, but ${reading.name} is about ${gapText(off, system)} from what the others imply. Measure it again.`,
    );
  return { isChecked: true, message: `${within}.` };
}
