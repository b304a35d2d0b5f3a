import { countBy, groupBy, maxBy, sortBy, uniq } from 'es-toolkit/array';
import type { PanelToPlan, RollToPlan, ToPlan } from '../../data/queries/plans';
import { clothKey, describeCloth } from '../../domain/cloth';
import { formatCount } from '../../domain/lengths';
import { tooWideFor, type PlanOptions } from '../../domain/plans/options';

export interface Group {
  key: string;
  label: string;
  panels: PanelToPlan[];
}

/**
 * The sets of panels on offer, the likeliest first. A job's sail cloth and its sun strip are planned apart,
 * unless the person asks for all of them.
 */
export function groupsOf({ panels, assigned, earlier }: ToPlan): [Group, ...Group[]] {
  const rolls = new Map(assigned.map((roll) => [roll.id, roll]));
  const rollOf = (panel?: PanelToPlan) => rolls.get(panel?.rollId ?? '');
  const named = (key: string, name: string, some: PanelToPlan[]) => ({
    key,
    label: `${name} (${formatCount(some.length)})`,
    panels: some,
  });
  const byCloth = groupBy(panels, (panel) => {
    const roll = rollOf(panel);
    return roll ? clothKey(roll) : 'none';
  });
  const current = new Set(earlier.flatMap((plan) => (plan.stale ? [] : plan.id)));
  const cloths = sortBy(
    Object.entries(byCloth).map(([key, some]) => {
      const roll = rollOf(some[0]);
      return named(key, roll ? describeCloth(roll) : 'No roll', some);
    }),
    [
      (group) => Number(group.panels.every((panel) => current.has(panel.planId ?? ''))),
      (group) => -group.panels.length,
    ],
  );
  const all = named('all', 'All', panels);
  const [first, ...rest] = cloths;
  if (!first || !rest.length) return [all];
  return uniq(assigned.map(clothKey)).length > 1 ? [first, ...rest, all] : [all, ...cloths];
}

/** The roll that most of the panels are on, or else the only one that is wide enough. */
export function likelyRoll(
  panels: readonly PanelToPlan[],
  rolls: readonly RollToPlan[],
  options: PlanOptions,
): RollToPlan | undefined {
  const counts = countBy(panels, (panel) => panel.rollId ?? '');
  const assigned = maxBy(
    rolls.filter(({ id }) => counts[id]),
    ({ id }) => counts[id] ?? 0,
  );
  if (assigned) return assigned;
  const wide = wideEnough(panels, rolls, options);
  return wide.length === 1 ? wide[0] : undefined;
}

export function wideEnough(
  panels: readonly PanelToPlan[],
  rolls: readonly RollToPlan[],
  options: PlanOptions,
): RollToPlan[] {
  // A loft has many rolls but few widths.
  const widths = Object.values(groupBy(rolls, (roll) => roll.width));
  return widths.flatMap((same) => (same[0] && !tooWideFor(panels, same[0], options).length ? same : []));
}
