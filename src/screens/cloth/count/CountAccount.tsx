import type { ReactElement } from 'react';
import type { Recount } from '../../../data/commands/yardage';
import type { RollToCount } from '../../../data/queries/rolls';
import { formatCount, formatNeed, type UnitSystem } from '../../../domain/lengths';
import { formatRecount } from '../../../domain/stocktake';
import { countOf } from '../../../domain/text';
import { Button, Columns, List, Row, Screen, Section, Tag, Text, useUnits } from '../../../ui';
import { useGo } from '../../routes';

interface CountAccountProps {
  recount: Recount;
  rolls: ReadonlyMap<string, RollToCount>;
  /** Given while there are rolls left to count. */
  onCarryOn?: () => void;
}

const summaryOf = ({ same, changed }: Recount) =>
  changed.length
    ? `${formatCount(changed.length)} changed${same ? `, and ${formatCount(same)} the same` : ''}.`
    : 'Nothing has changed.';

const under = (title: string, rows: ReactElement[]) =>
  rows.length ? [<Section key={title} title={title} />, ...rows] : [];

function linesOf({ changed, outOfDate }: Recount, rolls: CountAccountProps['rolls'], system: UnitSystem) {
  const short = [...rolls.values()].flatMap((roll) => roll.line.filter((claim) => claim.short > 0));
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
export function CountAccount({ recount, rolls, onCarryOn }: CountAccountProps) {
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
        items={linesOf(recount, rolls, system)}
        keyOf={keyOf}
        renderItem={itself}
        header={<Text>{summaryOf(recount)}</Text>}
      />
    </Screen>
  );
}
