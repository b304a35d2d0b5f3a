import { maxBy } from 'es-toolkit/array';
import { range } from 'es-toolkit/math';
import { formatEdge, mm, toMm, type Length, type UnitSystem } from '../../domain/lengths';
import { areaOf, type Point } from '../../geometry';
import { loopsAtCrossing } from '../../geometry/crossings';
import type { Impossible } from '../assembly';
import { countProblem, firstProblem, impossible } from '../measurements';
import {
  chiefDiagonalsOf,
  cornerOf,
  diagonalsOf,
  FEWEST_CORNERS,
  lettersOf,
  listOf,
  MOST_CORNERS,
  sidesOf,
} from './fixings';
import { frameAt, towards, type Spot } from './space';
import { brokenTriangles, CLOSES_WITHIN_MM, judge } from './surveyFaults';
import { buildingOrder, fitPlan, refine, roughShape, type Reading } from './surveyFit';
import { edgeText, fieldOf, gapText, howSure, noTriangle, whyOpen, type FailedSurvey } from './surveyWords';

export interface SiteMeasure {
  corners: number;
  /** By their two fixings in alphabetical order, such as `AD`. Any diagonal may be missing. */
  distances: Partial<Record<string, Length>>;
  /** By fixing: all of them, or none. */
  heights: Partial<Record<string, Length>>;
  /** The distances are level ones from a plan, and not taped from fixing to fixing. */
  level: boolean;
}

export interface Survey {
  ok: true;
  /** A is at the origin of the plan, and B along x. */
  fixings: Spot[];
  hasHeights: boolean;
  /** Whether every measurement was checked against the others. */
  isChecked: boolean;
  message: string;
}

const LONGEST = mm(100_000);

const readingOf = (name: string, lengthMm: number, corners: number): Reading => {
  const [from, to] = [cornerOf(name), cornerOf(name.slice(1))];
  return { name, from, to, mm: lengthMm, isSide: to - from === 1 || to - from === corners - 1 };
};

const readingsOf = ({ corners, distances }: SiteMeasure) =>
  [...sidesOf(corners), ...diagonalsOf(corners)].flatMap((name) =>
    distances[name] === undefined ? [] : [readingOf(name, toMm(distances[name]), corners)],
  );

/** What has yet to be measured, if the shape cannot be found without it. */
export function stillToMeasure(site: SiteMeasure): Impossible | undefined {
  const { corners, distances, heights } = site;
  const sides = sidesOf(corners).filter((name) => distances[name] === undefined);
  if (sides.length > 0) return impossible(`Measure ${listOf(sides)}.`, ...sides.map(fieldOf));

  const readings = readingsOf(site);
  const needed: Reading[] = [];
  const spare = chiefDiagonalsOf(corners).filter((name) => distances[name] === undefined);
  while (!buildingOrder(corners, [...readings, ...needed]))
    needed.push(readingOf(spare.shift()!, 1, corners));
  if (needed.length > 0) {
    const names = needed.map(({ name }) => name);
    const check = spare.length > 0 ? `, and ${listOf(spare)} to check it` : '';
    return impossible(
      `Too few diagonals. Measure ${listOf(names)} to fix the shape${check}.`,
      ...names.map(fieldOf),
    );
  }

  const lacking = lettersOf(corners).filter((letter) => heights[letter] === undefined);
  if (lacking.length === 0 || lacking.length === corners) return undefined;
  return impossible(
    `Give the height of ${listOf(lacking)} too, or no heights at all.`,
    ...lacking.map(fieldOf),
  );
}

/** The first distance that is impossible by itself, or between its two heights. */
function outOfRange(readings: Reading[], heights: number[], system: UnitSystem): Impossible | undefined {
  for (const { name, from, to, mm: lengthMm } of readings) {
    if (!(lengthMm > 0 && lengthMm <= toMm(LONGEST)))
      return impossible(`${name} must be over 0 and at most ${formatEdge(LONGEST, system)}.`, fieldOf(name));
    const rise = Math.abs(heights[from]! - heights[to]!);
    if (!(rise < lengthMm))
      return impossible(
        `${name} is ${edgeText(lengthMm, system)}, but the heights of ${listOf([...name])} differ by ${edgeText(rise, system)}.`,
        ...[name, ...name].map(fieldOf),
      );
  }
  return undefined;
}

function accepted(
  spots: Spot[],
  found: Omit<Survey, 'ok' | 'fixings'>,
  sides: string[],
): Survey | Impossible {
  const [a, b] = [spots[0]!, spots[1]!];
  const fixings = spots.map(frameAt([a[0], a[1], 0], [0, 0, 1], towards(a, b)).into);
  const plan = fixings.map(([x, y]): Point => [x, y]);
  const span = Math.max(...plan.map(([x, y]) => Math.hypot(x, y)));
  if (!(areaOf(plan) > span ** 2 / 100) && !loopsAtCrossing(plan))
    return impossible(`${listOf(sides)} put the fixings almost in one line.`, ...sides.map(fieldOf));
  if (loopsAtCrossing(plan))
    return impossible(
      'These distances make two sides cross. Letter the fixings in order round the sail, and check that no side is typed as a diagonal.',
      ...sides.map(fieldOf),
    );
  return { ok: true, fixings, ...found };
}

/** With no heights, a full set of taped distances still gives the twist, though nothing is left to check it. */
function fromTapesAlone(corners: number, readings: Reading[], system: UnitSystem): Survey | Impossible {
  const fit = refine(roughShape(corners, readings), readings, range(corners));
  const worst = maxBy(range(readings.length), (index) =>
    readings[index]!.isSide ? 0 : Math.abs(fit.misses[index]!),
  )!;
  const offMm = fit.misfit / Math.max(Math.abs(fit.misses[worst]!), 1);
  if (offMm > CLOSES_WITHIN_MM) {
    const { name } = readings[worst]!;
    const message = `No shape has these distances, flat or twisted: ${name} is about ${gapText(offMm, system)} from what the others allow. Check them all.`;
    return impossible(message, fieldOf(name));
  }
  const message =
    'Without heights, the survey could not be checked. The twist is worked out from the distances alone.';
  return accepted(fit.spots, { hasHeights: false, isChecked: false, message }, sidesOf(corners));
}

/** Finds where the fixings are, or says what is wrong with the measurements. */
export function checkSurvey(site: SiteMeasure, system: UnitSystem): Survey | FailedSurvey {
  const { corners, distances, level } = site;
  const count = firstProblem([['corners', 'Corners', countProblem(corners, FEWEST_CORNERS, MOST_CORNERS)]]);
  if (count) return count;
  const [sides, diagonals] = [sidesOf(corners), diagonalsOf(corners)];
  const lacking = stillToMeasure(site);
  if (lacking) return lacking;

  const readings = readingsOf(site);
  const hasHeights = site.heights.A !== undefined;
  const heights = lettersOf(corners).map((letter) => (hasHeights ? toMm(site.heights[letter]!) : 0));
  const rises = level ? heights.map(() => 0) : heights;
  const odd = outOfRange(readings, rises, system);
  if (odd) return odd;

  const missing = diagonals.filter((name) => distances[name] === undefined);
  const isTwistUnknown = !hasHeights && !level && corners > 3;
  const [broken] = brokenTriangles(corners, readings, corners === 3 ? 0 : CLOSES_WITHIN_MM);
  if (isTwistUnknown && broken) return noTriangle(broken, system);
  if (isTwistUnknown && missing.length === 0) return fromTapesAlone(corners, readings, system);

  const fit = fitPlan(readings, rises)!;
  const verdict = judge(fit);
  if (verdict.failing && isTwistUnknown)
    return impossible(
      `These distances do not lie flat, so the sail is twisted or one is wrong. Give the heights, or measure ${listOf(missing)}.`,
      ...[...lettersOf(corners), ...missing].map(fieldOf),
    );
  if (verdict.failing) return whyOpen(fit, verdict, !level, system);
  if (broken) return noTriangle(broken, system);
  // A triangle that only the heights break is drawn flat, and leaves a miss that no diagonal answers for.
  const strained = readings.filter(
    (_, index) =>
      Math.abs(fit.misses[index]!) > CLOSES_WITHIN_MM / 2 &&
      verdict.unchecked.includes(readings[index]!.name),
  );
  if (strained.length > 0) {
    const names = strained.map(({ name }) => name);
    return impossible(`No shape has ${listOf(names)} at these heights.`, ...names.map(fieldOf));
  }

  const spots = fit.spots.map(([x, y], corner): Spot => [x, y, heights[corner]!]);
  return accepted(spots, { hasHeights, ...howSure(fit, verdict, hasHeights, system) }, sides);
}
