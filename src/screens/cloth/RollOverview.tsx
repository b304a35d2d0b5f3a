import type { ServedClaim } from '../../data/queries/lines';
import type { RollRow } from '../../data/queries/rolls';
import { formatMoney } from '../../domain/cloth';
import { formatExact, formatNeed, formatSize, formatStock } from '../../domain/lengths';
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
  const exact = (mm: number) => (system === 'metric' ? formatExact(mm) : undefined);
  const stock = (label: string, mm: number) => (
    <Fact label={label} value={formatStock(mm, system)} detail={exact(mm)} />
  );
  const { remainingLengthMm, originalLengthMm, reservedMm, priceCents, dyeLot, shelf } = roll;
  return (
    <Card style={{ gap: 6 }}>
      <Inline spread>
        <Text variant="figure">{formatStock(remainingLengthMm, system)}</Text>
        <Inline>
          <RollTags roll={roll} />
        </Inline>
      </Inline>
      <Text variant="detail">{[exact(remainingLengthMm), 'remaining'].filter(Boolean).join(' ')}</Text>
      <RollBar
        originalMm={originalLengthMm}
        remainingMm={remainingLengthMm}
        reservedMm={reservedMm}
        tone={toneOf(roll)}
        legend={reservedMm > 0}
      />
      {reservedMm > 0 && stock('Free', roll.freeMm)}
      {reservedMm > 0 && (
        <Fact label="Reserved" value={formatNeed(reservedMm, system)} detail={exact(reservedMm)} />
      )}
      {stock('Original length', originalLengthMm)}
      <Fact label="Width" value={formatSize(roll.widthMm, system)} detail={exact(roll.widthMm)} />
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
              badge={<Text variant="strong">{formatNeed(claim.reservedMm, system)}</Text>}
              subtitle={
                claim.holdLeftMm ? `${formatStock(claim.holdLeftMm, system, 'nearest')} held` : undefined
              }
              trailing={
                claim.holdLeftMm > 0 && (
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
              {claim.shortMm > 0 && (
                <Tag tone="danger" label={`Short ${formatNeed(claim.shortMm, system)}`} />
              )}
            </Row>
          ))}
        </Section>
      )}
    </>
  );
});
