import { View } from 'react-native';
import type { ProjectDetail } from '../../data/queries/projects';
import { formatMoney } from '../../domain/cloth';
import {
  chosenOf,
  clothName,
  costOf,
  describeLength,
  totalCostOf,
  type PricedOption,
} from '../../domain/estimates';
import { joined } from '../../domain/text';
import { Banner, Button, Inline, Section, SPACE, Text, useUnits, type Units } from '../../ui';
import { useGo } from '../routes';

/** `12.40 m, 300 cm wide, at €18.50/m`. */
export const describeOption = (option: PricedOption, { system, currencySymbol }: Units) =>
  describeLength(option, system) +
  (option.priceCents === null
    ? ''
    : `, at ${formatMoney(option.priceCents, currencySymbol)}/${option.priceUnit}`);

/** What a quote's cloth was priced at, and the way to price it. */
export function QuoteCloth({ project: { id, estimate, counts } }: { project: ProjectDetail }) {
  const [go, units] = [useGo(), useUnits()];
  const price = () => go.navigate('PriceQuote', { id });
  if (!counts.Marked) return null;
  if (!estimate) return <Button icon="cloth" label="Price the cloth" onPress={price} />;

  const { cloths, isStale } = estimate;
  const money = (cents: number | null) => cents !== null && formatMoney(cents, units.currencySymbol);
  const total = money(totalCostOf(cloths.map(chosenOf)));
  const several = cloths.length > 1;
  return (
    <Section
      title="Cloth"
      action={isStale ? undefined : { label: 'Change cloth', icon: 'edit', onPress: price }}
    >
      {isStale ? (
        <Banner
          tone="warning"
          message="Its panels have changed since it was priced"
          action={{ label: 'Price it again', onPress: price }}
        />
      ) : (
        total && <Text variant="figure">{total}</Text>
      )}
      {cloths.map((cloth) => (
        <View key={cloth.parts.join()} style={{ gap: SPACE.xs }}>
          {several && (
            <Inline spread>
              <Text variant="label">{clothName(cloth)}</Text>
              <Text variant="label">{!isStale && money(costOf(chosenOf(cloth)))}</Text>
            </Inline>
          )}
          <Text
            color={isStale ? 'secondary' : 'text'}
          >{`${isStale ? 'Was ' : ''}${describeOption(chosenOf(cloth), units)}`}</Text>
          {cloth.options.map(
            (option, index) =>
              index !== cloth.chosen &&
              !isStale && (
                <Text key={index} variant="detail">
                  {joined([`Or ${describeOption(option, units)}`, money(costOf(option))])}
                </Text>
              ),
          )}
        </View>
      ))}
    </Section>
  );
}
