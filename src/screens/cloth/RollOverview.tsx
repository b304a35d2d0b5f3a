import { View } from 'react-native';
import type { ServedClaim } from '../../data/queries/lines';
import type { PlanRow } from '../../data/queries/plans';
import type { RollRow } from '../../data/queries/rolls';
import { describeCloth, formatMoney } from '../../domain/cloth';
import { formatSize, formatStockInFull, totalOf, type Length } from '../../domain/lengths';
import { isOpen } from '../../domain/plans/pieces';
import { claimsAsShown } from '../../domain/stock';
import { joined, nameSome } from '../../domain/text';
import {
  Button,
  Card,
  Figures,
  Inline,
  RollBar,
  RollBarKey,
  Row,
  Rows,
  Section,
  SPACE,
  Swatch,
  Tag,
  Text,
  useUnits,
} from '../../ui';
import { useGo } from '../routes';

const GROW = { flexGrow: 1 };
const SHRINK = { flexShrink: 1 };
const KEY = { flexDirection: 'row', alignItems: 'center', gap: SPACE.sm, maxWidth: '100%' } as const;
const KEYS = { columnGap: SPACE.lg };

export function RollFigures({ roll }: { roll: RollRow }) {
  const { system, currencySymbol } = useUnits();
  const go = useGo();
  const stock = (length: Length) => formatStockInFull(length, system);
  const { remainingLength, originalLength, reserved, color, priceCents, dyeLot, shelf, line } = roll;
  const { parentLabel, parentRollId } = roll;
  const tag = joined([
    shelf && `Shelf\u00a0${shelf}`,
    dyeLot && `Lot\u00a0${dyeLot}`,
    roll.oneWay && 'One-way',
  ]);
  // One job's figure is in its own row, just below.
  const allReserved =
    line.length > 1 && totalOf(claimsAsShown(line, remainingLength, system), ({ shown }) => shown);
  return (
    <Rows>
      <Card>
        <View style={KEY}>
          <Swatch color={color} size={28} />
          <View style={SHRINK}>
            <Text variant="strong">{describeCloth(roll)}</Text>
            {tag ? <Text variant="detail">{tag}</Text> : null}
          </View>
        </View>
        <Inline>
          <Text variant="figure" style={GROW}>
            {stock(remainingLength)}
            <Text variant="detail"> remaining</Text>
          </Text>
          {roll.low && <Tag tone="warning" label="Low" />}
          {roll.archivedAt !== null && <Tag label="Archived" />}
        </Inline>
        <RollBar original={originalLength} remaining={remainingLength} {...{ reserved, color }} />
        {reserved > 0 && (
          <Inline style={KEYS}>
            <View style={KEY}>
              <RollBarKey part="free" color={color} />
              <Text variant="strong" color={roll.short ? 'danger' : roll.littleFree ? 'warning' : 'text'}>
                {roll.littleFree && roll.free > 0 && 'Only '}
                {roll.free ? `${stock(roll.free)} free` : 'None free'}
              </Text>
            </View>
            <View style={KEY}>
              <RollBarKey part="reserved" color={color} />
              <Text variant="detail">{allReserved ? `${stock(allReserved)} reserved` : 'Reserved'}</Text>
            </View>
          </Inline>
        )}
        <Figures
          facts={[
            { label: 'Original length', value: stock(originalLength) },
            { label: 'Width', value: formatSize(roll.width, system) },
            !!priceCents && {
              label: 'Price',
              value: `${formatMoney(priceCents, currencySymbol)}/${roll.priceUnit}`,
            },
          ]}
        />
        {roll.notes ? <Text>{roll.notes}</Text> : null}
      </Card>
      {parentLabel && (
        <Row
          title={`Offcut of ${parentLabel}`}
          chevron={!!parentRollId}
          onPress={parentRollId ? () => go.push('Roll', { id: parentRollId }) : undefined}
        />
      )}
    </Rows>
  );
}

interface RollClaimsProps {
  roll: RollRow;
  plans: readonly PlanRow[];
  onHold: (claim: ServedClaim) => void;
}

export function RollClaims({ roll, plans, onHold }: RollClaimsProps) {
  const { system } = useUnits();
  const go = useGo();
  if (!roll.line.length) return null;
  const need = (length: Length) => formatStockInFull(length, system, 'up');
  const heldOf = ({ holdLeft, reserved }: ServedClaim) =>
    holdLeft === reserved ? 'Held' : holdLeft ? `${need(holdLeft)} of it held` : undefined;
  const shared = plans.filter((plan) => isOpen(plan) && !plan.stale && plan.jobs.length > 1);
  return (
    <Section title="Reserved for">
      <Rows>
        {claimsAsShown(roll.line, roll.remainingLength, system).map((claim) => (
          <Row
            key={claim.projectId}
            title={claim.projectName}
            badge={<Text variant="strong">{need(claim.shown)}</Text>}
            subtitle={heldOf(claim)}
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
      </Rows>
      {shared.map(({ id, jobs }) => (
        <Text key={id} variant="detail">
          {`${nameSome(jobs)} are laid out together in one plan. Each has its share of that length here.`}
        </Text>
      ))}
      <Button
        variant="quiet"
        compact
        icon="cut"
        label="Plan everything waiting"
        onPress={() => go.navigate('NewPlan', { waitingOn: roll.id })}
      />
    </Section>
  );
}
