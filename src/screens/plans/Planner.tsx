import { useFocusEffect } from '@react-navigation/native';
import { intersection, xor } from 'es-toolkit/array';
import { observer } from 'mobx-react-lite';
import { useCallback, useMemo, useState, type ReactNode } from 'react';
import type { PanelToPlan, RollToPlan } from '../../data/queries/plans';
import { describeTooWide, splitLabel, TOO_WIDE } from '../../domain/calculators';
import { codesOf } from '../../domain/codes';
import { formatAllowance, formatStock } from '../../domain/lengths';
import { likelyRoll } from '../../domain/plans/choices';
import { PLAIN, tooWideFor, type PlanOptions } from '../../domain/plans/options';
import { describeSaving } from '../../domain/plans/saving';
import { hasEndsToUse, spareRolls } from '../../domain/plans/split';
import { Planning } from '../../stores/plans/planning';
import { Banner, Button, PickerField, Screen, Sheet, Text, useToast, useUnits } from '../../ui';
import { Filters } from '../common/Filters';
import { useRunner } from '../common/run';
import { useGo, type PlanChoices } from '../routes';
import { keptOptions, LONGEST_LINK, optionsFrom, useKeep } from './kept';
import { Layouts } from './Layouts';
import { PlanOptionsFields, usePlanOptions } from './PlanOptionsFields';
import { RollChoices } from './RollChoices';
import { SearchBar } from './SearchBar';

export const PLAN_THE_CUT = 'Plan the cut';

interface PlannerProps {
  subtitle: string;
  panels: readonly PanelToPlan[];
  rolls: readonly RollToPlan[];
  usualOptions: PlanOptions;
  /** What had been chosen before a reload. */
  kept: PlanChoices;
  /** The choice of which panels to plan. */
  children: ReactNode;
}

/** What Save changes besides the reservation. */
const Consequences = observer(function Consequences({ planning }: { planning: Planning }) {
  const note = planning.ready && describeSaving(planning.parts);
  return note ? <Text variant="detail">{note}</Text> : null;
});

const UseUpEnds = observer(function UseUpEnds({
  planning,
  onPress,
}: {
  planning: Planning;
  onPress: () => void;
}) {
  // A job that does not fit has this offer in its banner.
  if (planning.parts.some(({ isNew }) => isNew)) return null;
  return <Button variant="quiet" compact label="Use up short ends first" onPress={onPress} />;
});

const RollSheet = observer(function RollSheet(
  props: Omit<Parameters<typeof RollChoices>[0], 'current'> & {
    roll: RollToPlan;
    planning: Planning;
    onClose: () => void;
  },
) {
  const { roll, planning, onClose, ...choices } = props;
  const [part, second] = planning.ready ? planning.parts : [];
  const length = !second && !part?.isNew && part?.roll.id === roll.id ? part.length : undefined;
  return (
    <Sheet title="Compare rolls" scroll={false} onClose={onClose}>
      <RollChoices {...choices} current={{ roll, length }} />
    </Sheet>
  );
});

export function Planner({ subtitle, panels: stored, rolls, usualOptions, kept, children }: PlannerProps) {
  const [go, toast, { run }, { system }] = [useGo(), useToast(), useRunner(), useUnits()];
  const [planning] = useState(() => new Planning());
  const form = usePlanOptions(optionsFrom(kept, usualOptions));
  const { options } = form;
  const [switched, setSwitched] = useState(() =>
    intersection(
      kept.switched?.split(',') ?? [],
      stored.map(({ id }) => id),
    ),
  );
  const [rollId, setRollId] = useState(() => kept.roll ?? likelyRoll(stored, rolls, options)?.id);
  const [split, setSplit] = useState(!!kept.split);
  const [comparing, setComparing] = useState(false);
  const [saving, setSaving] = useState(false);
  useKeep({
    ...keptOptions(options, usualOptions),
    roll: rollId,
    switched: (switched.join().length < LONGEST_LINK && switched.join()) || undefined,
    split: split ? 'true' : undefined,
  });

  const panels = useMemo(() => {
    const turning = new Set(switched);
    return stored.map((panel) =>
      turning.has(panel.id) ? { ...panel, freeToTurn: !panel.freeToTurn } : panel,
    );
  }, [stored, switched]);
  const roll = rolls.find(({ id }) => id === rollId);
  const spare = useMemo(
    () => (roll ? spareRolls(roll, rolls, { panels, options }) : []),
    [roll, rolls, panels, options],
  );
  const tooWide = useMemo(() => (roll ? tooWideFor(panels, roll, options) : []), [panels, roll, options]);

  useFocusEffect(
    useCallback(() => {
      if (!roll || tooWide.length) return;
      void planning.plan({ panels, roll, spare: split ? spare : [], options });
      return planning.stop;
    }, [planning, panels, roll, spare, split, options, tooWide]),
  );

  function pick({ id }: RollToPlan) {
    setRollId(id);
    setSplit(false);
    setComparing(false);
  }

  const unreadable = Object.keys(form.problems).length > 0;

  async function save() {
    if (unreadable) return toast.show({ message: 'Not saved yet. Check the gap and margin', tone: 'danger' });
    const command = planning.saving(switched);
    if (!command) return;
    setSaving(true);
    const [id, ...more] = (await run(command))?.value ?? [];
    setSaving(!!id);
    if (more.length) go.goBack();
    else if (id) go.replace('Plan', { id });
  }

  function splitFor(id: string, rollId: string) {
    setComparing(false);
    go.navigate('SplitPanel', { id, rollId, margin: keptOptions(options, PLAIN).margin });
  }

  const choices = { panels, rolls, options, onPick: pick, onSplit: splitFor };
  if (!roll)
    return (
      <Screen title={PLAN_THE_CUT} subtitle={subtitle} back scroll={false}>
        <Filters>
          {children}
          <Text variant="heading" level={2}>
            Choose a roll
          </Text>
        </Filters>
        <RollChoices {...choices} />
      </Screen>
    );

  const margins = options.margin
    ? ` Each edge also has a margin of ${formatAllowance(options.margin, system)}.`
    : '';
  const [firstTooWide] = tooWide;
  return (
    <Screen
      title={PLAN_THE_CUT}
      subtitle={subtitle}
      back
      wide
      footer={!tooWide.length && <SearchBar planning={planning} saving={saving} onSave={save} />}
    >
      {children}
      <PickerField
        label="Roll"
        hideLabel
        value={`${roll.label} · ${formatStock(roll.room, system)} free`}
        onPress={() => setComparing(true)}
      />
      {tooWide.length ? (
        <Banner
          tone="danger"
          message={TOO_WIDE}
          detail={describeTooWide(tooWide, codesOf(panels), roll, system) + margins}
          action={{ label: 'Choose another roll', onPress: () => setComparing(true) }}
        />
      ) : (
        <>
          <Layouts planning={planning} canSplit={spare.length > 0} split={split} onSplit={setSplit} />
          {!split && hasEndsToUse(roll, spare) && (
            <UseUpEnds planning={planning} onPress={() => setSplit(true)} />
          )}
          <Consequences planning={planning} />
        </>
      )}
      {firstTooWide && (
        <Button
          variant="secondary"
          label={splitLabel(firstTooWide)}
          onPress={() => splitFor(firstTooWide.id, roll.id)}
        />
      )}
      <PlanOptionsFields
        form={form}
        roll={roll}
        panels={panels}
        forceOpen={unreadable}
        onSwitch={(ids) => setSwitched(xor(switched, ids))}
      />
      {comparing && (
        <RollSheet {...choices} roll={roll} planning={planning} onClose={() => setComparing(false)} />
      )}
    </Screen>
  );
}
