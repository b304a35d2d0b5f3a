import type { ServedClaim } from '../../data/queries/lines';
import type { RollRow } from '../../data/queries/rolls';
import { formatMoney } from '../../domain/cloth';
import { formatSize, formatStockInFull, type Length } from '../../domain/lengths';
import {
  Button,
  Card,
  Fact,
  Inline,
  RollBar,
  Row,
  Section,
  memoControl,
  Tag,
  Text,
  useUnits,
} from '../../ui';
import { RollTags, toneOf } from '../common/RollItem';
import { useGo } from '../routes';

function Balance({ roll }: { roll: RollRow }) {
  const { system, currencySymbol } = useUnits();
  const stock = (length: Length) => formatStockInFull(length, system);
  const { remainingLength, originalLength, reserved, priceCents, dyeLot, shelf } = roll;
  return (
    <Card style={{ gap: 6 }}>
      <Inline spread>
        <Text variant="figure">
          {stock(remainingLength)}
          <Text variant="detail"> remaining</Text>
        </Text>
        <Inline>
          <RollTags roll={roll} />
        </Inline>
      </Inline>
      <RollBar
        original={originalLength}
        remaining={remainingLength}
        reserved={reserved}
        tone={toneOf(roll)}
        legend={reserved > 0}
      />
      {reserved > 0 && <Fact label="Free" value={stock(roll.free)} />}
      {reserved > 0 && <Fact label="Reserved" value={formatStockInFull(reserved, system, 'up')} />}
      <Fact label="Original length" value={stock(originalLength)} />
      <Fact label="Width" value={formatSize(roll.width, system)} />
      {dyeLot && <Fact label="Dye lot" value={dyeLot} />}
      {shelf && <Fact label="Shelf" value={shelf} />}
      {priceCents ? (
        <Fact label="Price" value={`${formatMoney(priceCents, currencySymbol)}/${roll.priceUnit}`} />
      ) : null}
      {roll.oneWay && <Fact label="Direction" value="One-way" />}
    </Card>
  );
}

interface RollOverviewProps {
  roll: RollRow;
  onHold: (claim: ServedClaim) => void;
}

export const RollOverview = memoControl(function RollOverview({ roll, onHold }: RollOverviewProps) {
  const { system } = useUnits();
  const go = useGo();
  const need = (length: Length) => formatStockInFull(length, system, 'up');
  const { parentLabel, parentRollId, line } = roll;
  return (
    <>
      <Balance roll={roll} />
      {parentLabel && (
        <Row
          title={`Offcut of ${parentLabel}`}
          chevron={!!parentRollId}
          onPress={parentRollId ? () => go.push('Roll', { id: parentRollId }) : undefined}
        />
      )}
      {line.length > 0 && (
        <Section title="Reserved for">
          {line.map((claim) => (
            <Row
              key={claim.projectId}
              title={claim.projectName}
              badge={<Text variant="strong">{need(claim.reserved)}</Text>}
              subtitle={
                claim.holdLeft === claim.reserved
                  ? 'Held'
                  : claim.holdLeft
                    ? `${need(claim.holdLeft)} of it held`
                    : undefined
              }
              trailing={
                claim.holdLeft > 0 && (
                  <Button
                    variant="secondary"
                    compact
                    label="Hold"
                    name={`Hold for ${claim.projectName}`}
                    onPress={() => onHold(claim)}
                  />
                )
              }
              onPress={() => go.push('Project', { id: claim.projectId })}
            >
              {claim.short > 0 && <Tag tone="danger" label={`Short ${need(claim.short)}`} />}
            </Row>
          ))}

          <Button
            variant="secondary"
            icon="cut"
            label="Plan everything waiting"
            onPress={() => go.navigate('NewPlan', { waitingOn: roll.id })}
          />
        </Section>
      )}
    </>
  );
});
