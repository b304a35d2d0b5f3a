import { uniq } from 'es-toolkit/array';
import { observer } from 'mobx-react-lite';
import { useEffect, useMemo, useState, type ReactNode } from 'react';
import type { PlanScope, ToPlan } from '../../data/queries/plans';
import { formatCount } from '../../domain/lengths';
import { groupsOf } from '../../domain/plans/choices';
import { MOST_PLANNED, PLAIN } from '../../domain/plans/options';
import { countOf, nameSome } from '../../domain/text';
import { Button, ChoiceChips, EmptyState, Screen } from '../../ui';
import { ReadFailure } from '../common/Loaded';
import { useLive } from '../common/loft';
import { useGo, type Routes, type ScreenProps } from '../routes';
import { LONGEST_LINK, useKeep, useKeptChoices } from './kept';
import { Planner, PLAN_THE_CUT } from './Planner';

function scopeOf({ projectId, planId, waitingOn, panelIds }: Routes['NewPlan'] = {}): PlanScope | undefined {
  if (planId) return { planId };
  if (projectId) return { projectId };
  if (waitingOn) return { rollId: waitingOn };
  return panelIds ? { panelIds: panelIds.split(',') } : undefined;
}

const Plain = ({ children }: { children: ReactNode }) => (
  <Screen title={PLAN_THE_CUT} back>
    {children}
  </Screen>
);

const ChosenPanels = observer(function ChosenPanels({ found }: { found: ToPlan }) {
  const go = useGo();
  const groups = useMemo(() => groupsOf(found), [found]);
  const kept = useKeptChoices();
  const [key, setKey] = useState(kept.cloth ?? groups[0].key);
  // The other choices in the link belong to the cloth that it names.
  const [hasSwitched, setHasSwitched] = useState(false);
  const { panels, key: shownKey } = groups.find((group) => group.key === key) ?? groups[0];
  useKeep({ cloth: groups.length > 1 ? shownKey : undefined });
  const live = useLive(
    'rollsToPlan',
    panels.map(({ id }) => id),
  );
  const rolls = live.value;
  if (!rolls) return <Plain>{live.failed && <ReadFailure live={live} />}</Plain>;
  if (!rolls.length)
    return (
      <Plain>
        <EmptyState icon="cloth" title="No cloth to plan on" message="Add the roll that you mean to cut.">
          <Button variant="add" label="Add roll" onPress={() => go.navigate('NewRoll')} />
        </EmptyState>
      </Plain>
    );

  const jobs = nameSome(uniq(panels.map((panel) => panel.projectName)), 2);
  const earlier = found.earlier.find(({ id }) => panels.some(({ planId }) => planId === id));
  return (
    <Planner
      key={shownKey}
      subtitle={`${countOf(panels.length, 'panel')} of ${jobs}`}
      panels={panels}
      rolls={rolls}
      usualOptions={earlier ?? PLAIN}
      kept={hasSwitched ? {} : kept}
    >
      {groups.length > 1 && (
        <ChoiceChips
          scroll
          hideLabel
          label="Panels to plan"
          options={groups.map((group) => ({ label: group.label, value: group.key }))}
          value={shownKey}
          onChange={(next) => {
            setKey(next);
            setHasSwitched(true);
          }}
        />
      )}
    </Planner>
  );
});

const InScope = observer(function InScope({ scope }: { scope: PlanScope }) {
  const live = useLive('panelsToPlan', scope);
  const found = live.value;
  if (!found) return <Plain>{live.failed && <ReadFailure live={live} />}</Plain>;
  if (found.panels.length > MOST_PLANNED)
    return (
      <Plain>
        <EmptyState
          icon="panels"
          title="Too many panels for one plan"
          message={`Select up to ${formatCount(MOST_PLANNED)} of them, and plan the rest afterwards.`}
        />
      </Plain>
    );
  if (!found.panels.length)
    return (
      <Plain>
        <EmptyState
          icon="panels"
          title="No Marked panels to plan"
          message="Open a project, or select panels that are not cut yet."
        />
      </Plain>
    );
  return <ChosenPanels found={found} />;
});

export function NewPlanScreen({ route, navigation }: ScreenProps<'NewPlan'>) {
  const [scope, setScope] = useState(() => scopeOf(route.params) ?? { panelIds: [] });
  const asked = scopeOf(route.params) ?? scope;
  if (JSON.stringify(asked) !== JSON.stringify(scope)) setScope(asked);

  const tooLong = (route.params?.panelIds?.length ?? 0) > LONGEST_LINK;
  useEffect(() => {
    if (tooLong) navigation.setParams({ panelIds: undefined });
  }, [tooLong, navigation]);

  return <InScope scope={scope} />;
}
