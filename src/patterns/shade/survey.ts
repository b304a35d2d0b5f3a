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
import { edgeText, fieldOf, gapText, noTriangle, whyOpen, type FailedSurvey } from './surveyWords';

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

/** What is missing or out of range, before any shape is tried. */
function gapsIn(
  { corners, distances, heights, level }: SiteMeasure,
  readings: Reading[],
  system: UnitSystem,
) {
  const sides = sidesOf(corners).filter((name) => distances[name] === undefined);
  if (sides.length > 0) return impossible(`Measure ${listOf(sides)}.`, ...sides.map(fieldOf));
  const odd = readings.find((reading) => !(reading.mm > 0 && reading.mm <= toMm(LONGEST)));
  if (odd)
    return impossible(
      `${odd.name} must be over 0 and at most ${formatEdge(LONGEST, system)}.`,
      fieldOf(odd.name),
    );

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
  if (lacking.length === corners) return undefined;
  if (lacking.length > 0)
    return impossible(
      `Give the height of ${listOf(lacking)} too, or no heights at all.`,
      ...lacking.map(fieldOf),
    );
  for (const { name, mm: lengthMm } of level ? [] : readings) {
    const [a = '', b = ''] = name;
    const rise = Math.abs(toMm(heights[a]!) - toMm(heights[b]!));
    if (rise >= lengthMm)
      return impossible(
        `${name} is ${edgeText(lengthMm, system)}, but the heights of ${a} and ${b} differ by ${edgeText(rise, system)}.`,
        ...[name, a, b].map(fieldOf),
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
  const readings = [...sides, ...diagonals].flatMap((name) =>
    distances[name] === undefined ? [] : [readingOf(name, toMm(distances[name]), corners)],
  );
  const gaps = gapsIn(site, readings, system);
  if (gaps) return gaps;

  const hasHeights = site.heights.A !== undefined;
  const heights = lettersOf(corners).map((letter) => (hasHeights ? toMm(site.heights[letter]!) : 0));
  const missing = diagonals.filter((name) => distances[name] === undefined);
  const isTwistUnknown = !hasHeights && !level && corners > 3;
  const [broken] = brokenTriangles(corners, readings, corners === 3 ? 0 : CLOSES_WITHIN_MM);
  if (isTwistUnknown && broken) return noTriangle(broken, system);
  if (isTwistUnknown && missing.length === 0) return fromTapesAlone(corners, readings, system);

  const fit = fitPlan(readings, level ? heights.map(() => 0) : heights)!;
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

  const further = chiefDiagonalsOf(corners).filter((name) => missing.includes(name));
  const advice = further.length > 0 ? ` Measure ${listOf(further)} as well.` : '';
  const within = `The survey closes within ${gapText(Math.max(verdict.worstMm, 1), system)}`;
  // With many diagonals, they can all agree while one side does not.
  const { reading, off } = verdict.doubtful[0]!;
  const isSideOut =
    readings.length >= 2 * corners &&
    reading.isSide &&
    off > CLOSES_WITHIN_MM &&
    verdict.unchecked.length === 0;
  const message =
    corners === 3
      ? 'A triangle has no measurement to spare, so the survey could not be checked. Measure each side twice.'
      : !hasHeights
        ? `Without heights, the survey could not be checked${level ? ' for slope' : ''}. The sail is taken to be flat.${advice}`
        : readings.length === 2 * corners - 3
          ? `With no measurement to spare, the survey could not be checked. Each diagonal is taken to cross the sail.${advice}`
          : verdict.unchecked.length > 0
            ? `${within}, but nothing checks ${listOf(verdict.unchecked, 'or')}.${advice}`
            : isSideOut
              ? `${within}, but ${reading.name} is about ${gapText(off, system)} from what the others imply. Measure it again.`
              : `${within}.`;
  const spots = fit.spots.map(([x, y], corner): Spot => [x, y, heights[corner]!]);
  return accepted(
    spots,
    { hasHeights, isChecked: hasHeights && verdict.unchecked.length === 0 && !isSideOut, message },
    sides,
  );
}
