import { View } from 'react-native';
import type { ProjectDetail } from '../../data/queries/projects';
import { formatMoney } from '../../domain/cloth';
import { formatNeed, formatStock, totalOf, type Length } from '../../domain/lengths';
import { countOf, nameSome } from '../../domain/text';
import { Banner, Card, Figures, Icon, makeStyles, SIZE, SPACE, Text, Touch, useUnits } from '../../ui';
import { useGo } from '../routes';

/** What the job needs, has used and is short of, and the rolls that it is waiting on. */
export function ProjectCloth({ project: { cloth, status } }: { project: ProjectDetail }) {
  const styles = useStyles();
  const { system, currencySymbol } = useUnits();
  const go = useGo();
  const { claims, used, spoiled, unpriced, costCents, mixedLots } = cloth;
  const withoutRoll = status === 'Sewn' ? 0 : cloth.withoutRoll;
  if (!claims.length && !used)
    return withoutRoll ? (
      <Text variant="detail">{`No cloth is reserved: ${countOf(withoutRoll, 'Marked panel has', 'Marked panels have')} no roll.`}</Text>
    ) : null;

  const stock = (length: Length) => formatStock(length, system, 'nearest');
  const short = totalOf(claims, (claim) => claim.short);
  const needed = totalOf(claims, (claim) => claim.reserved);
  const caveats = [
    spoiled > 0 && `${stock(spoiled)} of the cloth used was spoiled.`,
    costCents !== null && unpriced > 0 && `The cost leaves out ${stock(unpriced)} that had no price.`,
    withoutRoll > 0 && `Not counted: ${countOf(withoutRoll, 'Marked panel')} with no roll.`,
  ].filter(Boolean);
  return (
    <>
      <Card style={styles.card}>
        <View style={styles.totals}>
          <Figures
            facts={[
              status !== 'Sewn' && { label: 'Cloth needed', value: formatNeed(needed, system) },
              { label: 'Used', value: stock(used) },
              short > 0 && { label: 'Short of', value: formatNeed(short, system), color: 'danger' },
              costCents !== null && { label: 'Cloth cost', value: formatMoney(costCents, currencySymbol) },
            ]}
          />
          {caveats.length > 0 && <Text variant="detail">{caveats.join(' ')}</Text>}
        </View>
        {claims.map((claim) => (
          <Touch key={claim.rollId} style={styles.roll} onPress={() => go.push('Roll', { id: claim.rollId })}>
            <Text variant="label" style={styles.words}>
              {claim.rollLabel}
              <Text variant="detail">
                {` · ${formatNeed(claim.reserved, system)} ${claim.holdLeft === claim.reserved ? 'held' : 'reserved'}`}
              </Text>
              {claim.short > 0 && (
                <Text variant="label" color="danger">{` · Short ${formatNeed(claim.short, system)}`}</Text>
              )}
            </Text>
            <Icon icon="forward" color="secondary" />
          </Touch>
        ))}
      </Card>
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

const useStyles = makeStyles((colors) => ({
  card: { gap: 0, padding: 0, overflow: 'hidden' },
  totals: { gap: SPACE.sm, padding: SPACE.md },
  roll: {
    minHeight: SIZE.target,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: SPACE.md,
    paddingVertical: SPACE.xs,
    borderTopWidth: 1,
    borderColor: colors.line,
  },
  words: { flex: 1 },
}));
