import { useMemo, useState } from 'react';
import type { PanelToPlan, RollToPlan } from '../../data/queries/plans';
import { codesOf } from '../../domain/codes';
import { formatSizes, NOTHING } from '../../domain/lengths';
import { describeOptions, spacingProblem, type PlanOptions } from '../../domain/plans/options';
import { countOf, nameSome } from '../../domain/text';
import {
  Button,
  Columns,
  LengthField,
  List,
  More,
  PickerField,
  Row,
  Sheet,
  Text,
  Toggle,
  useUnits,
} from '../../ui';
import { FieldReader } from '../common/fieldReader';
import { useGo } from '../routes';

const SPACINGS = { gap: 'Gap between pieces', margin: 'Edge margin' } as const;

/** The options as they are typed. A field that cannot be read counts as 0, and stands in the way of Save. */
export function usePlanOptions(initial: PlanOptions) {
  const { system, decimalMark, entryFor } = useUnits();
  const [values, setValues] = useState(() => ({
    gap: entryFor('allowance', initial.gap || null),
    margin: entryFor('allowance', initial.margin || null),
    straightCuts: initial.straightCuts,
  }));
  const reader = new FieldReader(values, decimalMark, SPACINGS);
  function read(field: keyof typeof SPACINGS) {
    const spacing = reader.optionalLength(field) ?? NOTHING;
    reader.check({ [field]: spacingProblem(spacing, system) });
    return reader.problems[field] ? NOTHING : spacing;
  }
  const [gap, margin, { straightCuts }] = [read('gap'), read('margin'), values];
  return {
    values,
    problems: reader.problems,
    options: useMemo(() => ({ gap, margin, straightCuts }), [gap, margin, straightCuts]),
    set: (changes: Partial<typeof values>) => setValues({ ...values, ...changes }),
  };
}

interface TurningProps {
  panels: readonly PanelToPlan[];
  onSwitch: (panelIds: string[]) => void;
}

const idOf = (panel: PanelToPlan) => panel.id;

function TurningSheet({ panels, onSwitch, onClose }: TurningProps & { onClose: () => void }) {
  const { system } = useUnits();
  const codeOf = codesOf(panels);
  const all = panels.every((panel) => panel.freeToTurn);
  const footer = (
    <Columns least={60}>
      <Button
        variant="secondary"
        label={all ? 'None' : 'All'}
        onPress={() => onSwitch(panels.filter((panel) => panel.freeToTurn === all).map(idOf))}
      />
      <Button label="Done" onPress={onClose} />
    </Columns>
  );
  return (
    <Sheet title="Free to turn 90°" scroll={false} onClose={onClose} footer={footer}>
      <List
        items={panels}
        keyOf={idOf}
        header={<Text variant="detail">Tick only panels whose grain does not matter.</Text>}
        renderItem={(panel) => (
          <Row
            title={codeOf(panel)}
            subtitle={formatSizes(panel.width, panel.length, system)}
            checked={panel.freeToTurn}
            onPress={() => onSwitch([panel.id])}
          />
        )}
      />
    </Sheet>
  );
}

interface FieldsProps extends TurningProps {
  form: ReturnType<typeof usePlanOptions>;
  roll: RollToPlan;
  forceOpen: boolean;
}

export function PlanOptionsFields({ form, roll, forceOpen, ...turning }: FieldsProps) {
  const { values, problems, options, set } = form;
  const go = useGo();
  const { system } = useUnits();
  const [choosing, setChoosing] = useState(false);
  const free = turning.panels.filter((panel) => panel.freeToTurn).map(codesOf(turning.panels));
  const inUse = describeOptions(options, roll.oneWay, system);
  if (free.length) inUse.push(`${countOf(free.length, 'panel')} free to turn`);

  const spacing = (field: keyof typeof SPACINGS) => (
    <LengthField
      kind="allowance"
      label={SPACINGS[field]}
      value={values[field]}
      error={problems[field]}
      onChange={(entry) => set({ [field]: entry })}
    />
  );
  return (
    <More hint={inUse.join(' · ') || 'Gap, edge margin, straight cuts, turning'} forceOpen={forceOpen}>
      <Columns least={150}>
        {spacing('gap')}
        {spacing('margin')}
      </Columns>
      <Toggle
        label="Straight cuts"
        hint="Every cut runs right across, for hand shears. A shaped panel is cut out as its rectangle first."
        value={values.straightCuts}
        onChange={(straightCuts) => set({ straightCuts })}
      />
      <PickerField
        label="Free to turn 90°"
        value={free.length ? nameSome(free) : null}
        placeholder="No panels"
        onPress={() => setChoosing(true)}
      />
      <Row
        title={roll.oneWay ? 'One-way cloth' : 'Cloth runs either way'}
        subtitle={`${roll.oneWay ? 'No panel is' : 'Panels may be'} turned end for end. Change this on the roll.`}
        chevron
        onPress={() => go.navigate('EditRoll', { id: roll.id })}
      />
      {choosing && <TurningSheet {...turning} onClose={() => setChoosing(false)} />}
    </More>
  );
}
