import { memo } from 'react';
import type { RollToCount } from '../../../data/queries/count';
import { dayOf } from '../../../domain/days';
import { formatSize, formatStock, type Length } from '../../../domain/lengths';
import { formatRecount } from '../../../domain/stocktake';
import { joined } from '../../../domain/text';
import { Button, IconButton, Inline, Row, Swatch, Tag, Text, useUnits } from '../../../ui';
import { markOf, type Mark } from './mark';

interface CountRowProps {
  roll: RollToCount;
  mark?: Mark;
  today: string;
  onMark: (rollId: string, mark: Mark | null) => void;
  onType: (rollId: string) => void;
}

/** As wide with its tick as without, so that nothing moves under the thumb. */
const SAME = { minWidth: 96 };

export const CountRow = memo(function CountRow({ roll, mark, today, onMark, onType }: CountRowProps) {
  const { system } = useUnits();
  const { id, label, remainingLength, countedAt } = roll;
  const stock = (length: Length) => formatStock(length, system);
  const counted = mark?.onRecord === remainingLength ? mark.length : null;
  const isSame = counted === remainingLength;
  const differs = counted !== null && !isSame && formatRecount(remainingLength, counted, system);
  return (
    <Row
      title={label}
      subtitle={joined([
        roll.color ?? roll.material,
        formatSize(roll.width, system),
        roll.dyeLot && `Lot\u00a0${roll.dyeLot}`,
      ])}
      onPress={() => onType(id)}
      trailing={
        differs ? (
          <IconButton icon="edit" outlined label={`Change the figure, ${label}`} onPress={() => onType(id)} />
        ) : (
          <Button
            variant={isSame ? 'primary' : 'secondary'}
            icon={isSame ? 'check' : undefined}
            compact
            label="Same"
            name={isSame ? `Same, ${label}, counted` : `Same, ${label}`}
            onPress={() => onMark(id, isSame ? null : markOf(roll))}
            style={SAME}
          />
        )
      }
    >
      <Inline>
        <Swatch color={roll.color} />
        <Text variant="heading" color={differs ? 'accent' : 'text'}>
          {differs ? differs.now : stock(remainingLength)}
        </Text>
        {differs && <Text variant="detail">{`was ${differs.was}`}</Text>}
        {!mark && countedAt !== null && dayOf(countedAt) === today && (
          <Tag tone="success" label="Counted today" />
        )}
      </Inline>
      {mark && counted === null && (
        <Text variant="label" color="warning">
          {`Its length has changed since you counted ${stock(mark.length)}. Count it again.`}
        </Text>
      )}
    </Row>
  );
});
