import { compact, countBy, groupBy, maxBy, sortBy, uniq } from 'es-toolkit/array';
import { clothKey, describeCloth } from '../cloth';
import { areaOfRectangle, formatCount, type Area } from '../lengths';
import type { RollDraft } from '../records';
import { tooWideFor, type PlanOptions, type PlanPanel } from './options';
import type { PlanRoll } from './room';

interface Assigned {
  rollId: string | null;
}

export interface Group<Panel> {
  key: string;
  label: string;
  panels: Panel[];
}

interface ToGroup<Panel> {
  panels: Panel[];
  /** The rolls that the panels are on. */
  assigned: readonly (RollDraft & { id: string })[];
  /** The plans that the panels are in. */
  earlier: readonly { id: string; stale: boolean }[];
}

/**
 * The sets of panels that may be planned, with the likeliest first. A job's sail cloth and its sun strip are
 * planned apart, unless the person asks for all of them.
 */
export function groupsOf<Panel extends PlanPanel & Assigned & { planId: string | null }>({
  panels,
  assigned,
  earlier,
}: ToGroup<Panel>): [Group<Panel>, ...Group<Panel>[]] {
  const rolls = new Map(assigned.map((roll) => [roll.id, roll]));
  const rollOf = (panel?: Panel) => rolls.get(panel?.rollId ?? '');
  const quotedAs = (panel?: Panel) => panel?.quoted?.[0]?.cloth;
  const isQuotedApart = uniq(compact(panels.map(quotedAs))).length > 1;
  const quotedOn = (panel?: Panel) => (isQuotedApart ? quotedAs(panel) : undefined);
  const named = (key: string, name: string, some: Panel[]) => ({
    key,
    label: `${name} (${formatCount(some.length)})`,
    panels: some,
  });
  const byCloth = groupBy(panels, (panel) => {
    const roll = rollOf(panel);
    return roll ? clothKey(roll) : `none${quotedOn(panel) ?? ''}`;
  });
  const current = new Set(earlier.flatMap((plan) => (plan.stale ? [] : plan.id)));
  const cloths = sortBy(
    Object.entries(byCloth).map(([key, some]) => {
      const roll = rollOf(some[0]);
      return named(key, roll ? describeCloth(roll) : (quotedOn(some[0]) ?? 'No roll'), some);
    }),
    [
      (group) => Number(group.panels.every((panel) => current.has(panel.planId ?? ''))),
      (group) => -group.panels.length,
    ],
  );
  const all = named('all', 'All', panels);
  const [first, ...rest] = cloths;
  if (!first || !rest.length) return [all];
  return isQuotedApart || uniq(assigned.map(clothKey)).length > 1 ? [first, ...rest, all] : [all, ...cloths];
}

/** The roll that most of the panels are on, or else the only one that is wide enough. */
export function likelyRoll<Roll extends PlanRoll>(
  panels: readonly (PlanPanel & Assigned)[],
  rolls: readonly Roll[],
  options: PlanOptions,
): Roll | undefined {
  const counts = countBy(panels, (panel) => panel.rollId ?? '');
  const assigned = maxBy(
    rolls.filter(({ id }) => counts[id]),
    ({ id }) => counts[id] ?? 0,
  );
  if (assigned) return assigned;
  const wide = wideEnough(panels, rolls, options);
  return wide.length === 1 ? wide[0] : undefined;
}

export function wideEnough<Roll extends PlanRoll>(
  panels: readonly PlanPanel[],
  rolls: readonly Roll[],
  options: PlanOptions,
): Roll[] {
  // A loft has many rolls but few widths, so each width is tested once.
  const widths = Object.values(groupBy(rolls, (roll) => roll.width));
  return widths.flatMap((same) => (same[0] && !tooWideFor(panels, same[0], options).length ? same : []));
}

/**
 * Orders rolls for a person to choose from. Rolls of the cloth in use come first. Among them, the shortest roll
 * with enough area leads, so that ends get used up, and rolls that are too short follow, longest first.
 *
 * It goes by area and not by the searches' estimates, so that no row moves under a thumb as those arrive.
 */
export function inOrderOfChoice<Roll extends PlanRoll>(
  rolls: readonly Roll[],
  needed: Area,
  inUse?: RollDraft,
): Roll[] {
  const cloth = inUse && clothKey(inUse);
  const enough = (roll: Roll) => areaOfRectangle(roll.width, roll.room) >= needed;
  return sortBy(rolls, [
    (roll) => Number(!!cloth && clothKey(roll) !== cloth),
    (roll) => Number(!enough(roll)),
    (roll) => (enough(roll) ? roll.room : -roll.room),
  ]);
}
