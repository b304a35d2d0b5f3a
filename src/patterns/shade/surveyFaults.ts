import { countBy, maxBy, sortBy, uniq } from 'es-toolkit/array';
import { range } from 'es-toolkit/math';
import { cornerOf, letterOf, nameOf } from './fixings';
import { apart } from './space';
import {
  buildingOrder,
  checkedShares,
  doubtfulHeights,
  fitPlan,
  refine,
  type Fit,
  type Reading,
} from './surveyFit';

// Judges whether a survey closes, and looks for the one measurement that stops it.

export const CLOSES_WITHIN_MM = 25;
/** About how well a tape can be read. Smaller differences are no evidence. */
const TAPE_MM = 3;
/** Below this share, the other readings hardly fix a reading, as when three fixings are in line. */
const HARDLY_CHECKED = 0.01;
/** A reading is tried as the wrong one if leaving it out should remove this share of the misfit. */
const RIVAL_SHARE = 0.7;
/** A larger survey is slower to refit, and its misses point more surely, so fewer of its readings are tried. */
const READINGS_REFITTED = 100;

export type Verdict = ReturnType<typeof judge>;

export function judge(fit: Fit) {
  const shares = checkedShares(fit);
  const all = fit.readings.map((reading, index) => ({
    reading,
    /** How far it is from what the other readings imply. */
    off: Math.abs(fit.misses[index]!) / shares[index]!,
    /** The same, in the measure by which readings compare. */
    doubt: Math.abs(fit.misses[index]!) / Math.sqrt(shares[index]!),
    isChecked: shares[index]! >= HARDLY_CHECKED,
  }));
  const diagonals = all.filter(
    ({ reading, isChecked, doubt }) => !reading.isSide && (isChecked || doubt > TAPE_MM),
  );
  const failing = diagonals.filter(({ off }) => off > CLOSES_WITHIN_MM);
  return {
    /** The diagonal to quote, if the survey does not close. Of equally doubtful ones, it is the last. */
    failing: maxBy(failing, ({ doubt, reading }) => doubt * (1 + reading.from / 20))?.reading,
    worstMm: Math.max(0, ...diagonals.map(({ off }) => off)),
    unchecked: all.filter(({ isChecked }) => !isChecked).map(({ reading }) => reading.name),
    doubtful: sortBy(all, [({ doubt }) => -doubt]),
  };
}

/** Each three readings that make no triangle, the longest first. */
export function brokenTriangles(corners: number, readings: readonly Reading[], slackMm: number): Reading[][] {
  const named = new Map(readings.map((reading) => [reading.name, reading]));
  const broken: Reading[][] = [];
  for (const base of readings)
    for (const apex of range(corners)) {
      const [a, b] = [named.get(nameOf(base.from, apex)), named.get(nameOf(base.to, apex))];
      if (a && b && base.mm >= a.mm + b.mm + slackMm) broken.push([base, a, b]);
    }
  return broken;
}

const isTight = (fit: Fit) => fit.misfit < fit.readings.length * (2 * TAPE_MM) ** 2;

/** A measurement, and the survey as it is without it. */
export interface Explanation {
  /** A distance such as `CF`, or a fixing's letter for its height. */
  name: string;
  givenMm: number;
  impliedMm: number;
  fit: Fit;
}

export function without(reading: Reading, { spots, readings }: Fit): Explanation | undefined {
  const others = readings.filter((other) => other !== reading);
  if (!buildingOrder(spots.length, others)) return undefined;
  // A wild reading may have folded the plan, and then only a fresh start unfolds it.
  const nearby = refine(spots, others);
  const fresh = isTight(nearby)
    ? nearby
    : fitPlan(
        others,
        spots.map((spot) => spot[2]),
      )!;
  const fit = fresh.misfit < nearby.misfit + TAPE_MM ? fresh : nearby;
  const impliedMm = apart(fit.spots[reading.from]!, fit.spots[reading.to]!);
  return { name: reading.name, givenMm: reading.mm, impliedMm, fit };
}

/** Whether the readings agree. The misfit alone settles most cases, and is much quicker than judging them. */
export const closes = (fit: Fit) => fit.misfit < (2 * TAPE_MM) ** 2 || (isTight(fit) && !judge(fit).failing);

export const isClearlyBetter = (a: Fit, b: Fit) => b.misfit > 4 * a.misfit + (3 * TAPE_MM) ** 2;

/** Of explanations that close, those that no other is clearly better than, the likeliest first. */
function likeliest(found: readonly Explanation[]): Explanation[] {
  const sorted = sortBy(found, [({ fit }) => fit.misfit]);
  return sorted.filter(({ fit }) => !isClearlyBetter(sorted[0]!.fit, fit));
}

/** The distances of which any one would explain the misfit. */
export function wrongDistances(fit: Fit, doubtful: Verdict['doubtful']): Explanation[] {
  const { readings, spots } = fit;
  // A wild reading bends the whole fit, but it shows in the triangles that it breaks.
  const breaks = countBy(
    brokenTriangles(spots.length, readings, CLOSES_WITHIN_MM).flat(),
    ({ name }) => name,
  );
  const most = Math.max(1, ...Object.values(breaks));
  const wildest = readings.filter(({ name }) => breaks[name] === most).slice(0, 3);
  const rivals = doubtful.filter(({ doubt }) => doubt ** 2 > RIVAL_SHARE * fit.misfit - (3 * TAPE_MM) ** 2);
  const first = uniq([...wildest, ...rivals.map(({ reading }) => reading)]);

  const found: Explanation[] = [];
  for (const reading of uniq([...first, ...doubtful.map((each) => each.reading)]).slice(
    0,
    Math.max(first.length, READINGS_REFITTED / readings.length),
  )) {
    if (found.length > 0 && !first.includes(reading)) break;
    const explanation = without(reading, fit);
    if (explanation && closes(explanation.fit)) found.push(explanation);
  }
  return likeliest(found);
}

/** The heights of which any one would explain the misfit as well as `rival`, a distance, does. */
export function wrongHeights(fit: Fit, rival: Explanation | undefined): Explanation[] {
  const { readings, spots } = fit;
  // Where few readings meet at each fixing, one wrong height can pass for another, or for a distance.
  const isThin = readings.length <= 2 * spots.length;
  const doubtful = doubtfulHeights(fit).slice(0, spots.length <= 5 ? 5 : 2);
  const corners = !rival ? doubtful : isThin ? uniq([...[...rival.name].map(cornerOf), doubtful[0]!]) : [];
  const found = corners.map((corner): Explanation => {
    const freed = refine(spots, readings, [corner]);
    return {
      name: letterOf(corner),
      givenMm: spots[corner]![2],
      impliedMm: freed.spots[corner]![2],
      fit: freed,
    };
  });
  return likeliest(
    found.filter((each) => !(rival && isClearlyBetter(rival.fit, each.fit)) && closes(each.fit)),
  );
}
