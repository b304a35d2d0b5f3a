import { memo, type ReactNode } from 'react';
import type { RollRow } from '../../data/queries/rolls';
import { describeRoll } from '../../domain/cloth';
import { formatNeed, formatStock } from '../../domain/lengths';
import { joined } from '../../domain/text';
import { Inline, RollBar, Row, Tag, Text, useUnits } from '../../ui';

export const toneOf = (roll: RollRow) => (roll.short ? 'danger' : roll.low ? 'warning' : 'info');

export function RollTags({ roll }: { roll: RollRow }) {
  const { system } = useUnits();
  return (
    <>
      {roll.short > 0 && <Tag tone="danger" label={`Short ${formatNeed(roll.short, system)}`} />}
      {roll.low && <Tag tone="warning" label="Low" />}
      {roll.littleFree && <Tag tone="warning" label="Little free" />}
      {roll.isOffcut && <Tag label="Offcut" />}
      {roll.archivedAt !== null && <Tag label="Archived" />}
    </>
  );
}

interface RollItemProps {
  roll: RollRow;
  onPress: (roll: RollRow) => void;
  selected?: boolean;
  /** Further tags. */
  children?: ReactNode;
}

export const RollItem = memo(function RollItem({ roll, onPress, selected, children }: RollItemProps) {
  const { system } = useUnits();
  const free = roll.short ? 'None' : formatStock(roll.free, system);
  const flagged = roll.short > 0 || roll.low || roll.littleFree || roll.isOffcut || roll.archivedAt !== null;
  return (
    <Row
      recordId={roll.id}
      title={roll.label}
      subtitle={joined([describeRoll(roll, system), roll.shelf && `Shelf\u00a0${roll.shelf}`])}
      badge={<Text variant="heading">{formatStock(roll.remainingLength, system)}</Text>}
      selected={selected}
      onPress={() => onPress(roll)}
    >
      <RollBar
        original={roll.originalLength}
        remaining={roll.remainingLength}
        reserved={roll.reserved}
        tone={toneOf(roll)}
      />
      {(flagged || roll.reserved > 0 || children) && (
        <Inline>
          {(roll.reserved > 0 || children) && <Text variant="label">{free} free</Text>}
          <RollTags roll={roll} />
          {children}
        </Inline>
      )}
    </Row>
  );
});
