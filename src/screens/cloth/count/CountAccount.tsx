import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import type { Recount } from '../../../data/commands/yardage';
import type { RollRow } from '../../../data/queries/rolls';
import { formatCount, formatNeed, type UnitSystem } from '../../../domain/lengths';
import { formatRecount } from '../../../domain/stocktake';
import { countOf } from '../../../domain/text';
import { Button, Columns, List, Row, Screen, Section, Tag, Text, useUnits } from '../../../ui';
import { ReadFailure } from '../../common/Loaded';
import { useLive } from '../../common/loft';
import { useGo } from '../../routes';

interface CountAccountProps {
  recount: Recount;
  /** Given while there are rolls left to count. */
  onCarryOn?: () => void;
}

const summaryOf = ({ same, changed }: Recount) =>
  changed.length
    ? `${formatCount(changed.length)} changed${same ? `, and ${formatCount(same)} the same` : ''}.`
    : 'Nothing has changed.';

const under = (title: string, rows: ReactElement[]) =>
  rows.length ? [<Section key={title} title={title} />, ...rows] : [];

function linesOf({ changed, outOfDate }: Recount, found: RollRow[], system: UnitSystem) {
  const rolls = new Map(found.map((roll) => [roll.id, roll]));
  const short = found.flatMap((roll) => roll.line.filter((claim) => claim.short > 0));
  const again = outOfDate.flatMap((id) => rolls.get(id) ?? []);
  return [
    ...under(
      'Now short',
      short.map(({ id, projectName, rollLabel, short: length }) => (
        <Row
          key={id}
          title={projectName}
          subtitle={`On ${rollLabel}`}
          badge={<Tag tone="danger" label={`Short ${formatNeed(length, system)}`} />}
        />
      )),
    ),
    ...under(
      'To count again',
      again.map(({ id, label }) => (
        <Row
          key={id}
          title={label}
          subtitle="Its length changed after you counted it, so your figure was not used."
        />
      )),
    ),
    ...under(
      'Changed',
      changed.map(({ id, label, ...lengths }) => {
        const { was, now } = formatRecount(lengths.was, lengths.now, system);
        return (
          <Row key={id} title={label} badge={<Text variant="heading">{now}</Text>} subtitle={`Was ${was}`}>
            {rolls.get(id)?.low && <Tag tone="warning" label="Low" />}
          </Row>
        );
      }),
    ),
  ];
}

const keyOf = (line: ReactElement) => line.key ?? '';
const itself = (line: ReactElement) => line;

/** What a saved count changed, and who is short of cloth after it. */
export const CountAccount = observer(function CountAccount({ recount, onCarryOn }: CountAccountProps) {
  const live = useLive('rollsAfterCount', [...recount.changed.map(({ id }) => id), ...recount.outOfDate]);
  const { system } = useUnits();
  const go = useGo();
  const footer = (
    <Columns least={110}>
      {onCarryOn && <Button variant="secondary" label="Count more" onPress={onCarryOn} />}
      <Button label="Done" onPress={() => go.goBack()} />
    </Columns>
  );
  return (
    <Screen
      title={`${countOf(recount.same + recount.changed.length, 'roll')} counted`}
      back
      scroll={false}
      typing={false}
      footer={footer}
    >
      <List
        items={live.value ? linesOf(recount, live.value, system) : []}
        empty={live.failed ? <ReadFailure live={live} /> : null}
        keyOf={keyOf}
        renderItem={itself}
        header={<Text>{summaryOf(recount)}</Text>}
      />
    </Screen>
  );
});
