import type { ProjectDetail } from '../../data/queries/projects';
import { formatMoney } from '../../domain/cloth';
import { chosenOf, totalCostOf } from '../../domain/estimates';
import { formatNeed, type Length } from '../../domain/lengths';
import { countOf, nameSome } from '../../domain/text';
import { Banner, Figures, Row, Rows, Swatch, Text, useUnits } from '../../ui';
import { useGo } from '../routes';
import { describeOption } from './QuoteCloth';

/** The rolls that the job is waiting on, and what it has used. */
export function ProjectCloth({ project: { cloth, status, estimate } }: { project: ProjectDetail }) {
  const units = useUnits();
  const { system, currencySymbol } = units;
  const go = useGo();
  const { claims, used, spoiled, unpriced, costCents, mixedLots } = cloth;
  const withoutRoll = status === 'Sewn' ? 0 : cloth.withoutRoll;
  const stock = (length: Length) => formatNeed(length, system);
  const quoted = estimate?.cloths.map(chosenOf);
  const quotedCents = quoted ? totalCostOf(quoted) : null;
  const remarks = [
    spoiled > 0 && `${stock(spoiled)} of that was spoiled.`,
    costCents !== null && unpriced > 0 && `The cost leaves out ${stock(unpriced)} that had no price.`,
    withoutRoll > 0 && `${countOf(withoutRoll, 'panel has', 'panels have')} no roll yet.`,
    quoted &&
      withoutRoll > 0 &&
      `Quoted on ${quoted.map((option) => describeOption(option, units)).join('; ')}.`,
  ].filter(Boolean);
  return (
    <>
      {claims.length > 0 && (
        <Rows>
          {claims.map((claim) => (
            <Row
              key={claim.rollId}
              title={claim.rollLabel}
              leading={<Swatch color={claim.rollColor} size={28} />}
              chevron
              onPress={() => go.push('Roll', { id: claim.rollId })}
            >
              <Text variant="detail">
                {`${formatNeed(claim.reserved, system)} ${claim.holdLeft === claim.reserved ? 'held' : 'reserved'}`}
                {claim.short > 0 && (
                  <Text variant="label" color="danger">{` · Short ${formatNeed(claim.short, system)}`}</Text>
                )}
              </Text>
            </Row>
          ))}
        </Rows>
      )}
      <Figures
        facts={[
          used > 0 && { label: 'Cloth used', value: stock(used) },
          costCents !== null && { label: 'Cloth cost', value: formatMoney(costCents, currencySymbol) },
          quotedCents !== null && { label: 'Cloth quoted', value: formatMoney(quotedCents, currencySymbol) },
        ]}
      />
      {remarks.length > 0 && <Text variant="detail">{remarks.join(' ')}</Text>}
      {mixedLots.map((lots) => (
        <Banner
          key={lots.join()}
          tone="warning"
          message="Mixed dye lots"
          detail={`One cloth comes from lots ${nameSome(lots, 5)}. The shades may differ.`}
        />
      ))}
    </>
  );
}
