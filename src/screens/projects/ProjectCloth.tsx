import { sumBy } from 'es-toolkit/math';
import type { ProjectDetail } from '../../data/queries/projects';
import { formatMoney } from '../../domain/cloth';
import { formatNeed, formatStock } from '../../domain/lengths';
import { countOf, nameSome } from '../../domain/text';
import { useGo } from '../../navigation/routes';
import { Banner, Card, Fact, Row, Section, Tag, Text, useUnits } from '../../ui';

/** What the job needs, has used and is short of. */
export function ProjectCloth({ project: { cloth, status } }: { project: ProjectDetail }) {
  const { system, currencySymbol } = useUnits();
  const go = useGo();
  const { claims, usedMm, spoiledMm, unpricedMm, costCents, mixedLots } = cloth;
  const withoutRoll = status === 'Sewn' ? 0 : cloth.withoutRoll;
  if (!claims.length && !usedMm) return null;

  const used = (mm: number) => formatStock(mm, system, 'nearest');
  const shortMm = sumBy(claims, (claim) => claim.shortMm);
  return (
    <Section title="Cloth">
      <Card style={{ gap: 6 }}>
        {status !== 'Sewn' && (
          <Fact
            label="Needs"
            value={formatNeed(
              sumBy(claims, (claim) => claim.reserved.mm),
              system,
            )}
          />
        )}
        <Fact
          label="Used"
          value={used(usedMm)}
          detail={spoiledMm ? `${used(spoiledMm)} spoiled` : undefined}
        />
        {shortMm > 0 && <Fact label="Short of" value={formatNeed(shortMm, system)} color="danger" />}
        {costCents !== null && (
          <Fact
            label="Cloth cost"
            value={formatMoney(costCents, currencySymbol)}
            detail={unpricedMm ? `${used(unpricedMm)} had no price` : undefined}
          />
        )}
        {withoutRoll > 0 && (
          <Text variant="detail">Not counted: {countOf(withoutRoll, 'Marked panel')} with no roll.</Text>
        )}
      </Card>
      {mixedLots.map((lots) => (
        <Banner
          key={lots.join()}
          tone="warning"
          message="Mixed dye lots"
          detail={`One cloth comes from lots ${nameSome(lots, 5)}. The shades may differ.`}
        />
      ))}
      {claims.map(({ rollId, rollLabel, reserved, holdLeftMm, shortMm: short }) => (
        <Row
          key={rollId}
          title={rollLabel}
          subtitle={`${formatNeed(reserved.mm, system)} reserved${holdLeftMm ? `, ${used(holdLeftMm)} of it held` : ''}`}
          badge={short > 0 && <Tag tone="danger" label={`Short ${formatNeed(short, system)}`} />}
          chevron
          onPress={() => go.push('Roll', { id: rollId })}
        />
      ))}
    </Section>
  );
}
