import { sumBy } from 'es-toolkit/math';
import { useWindowDimensions, View } from 'react-native';
import { formatExact, formatNeed, formatStock } from '../../domain/lengths';
import type { Picture } from '../../stores/plans/picture';
import { Inline, Text, useTextScale, useUnits } from '../../ui';

const WIDE_WINDOW = 900;

/** The diagram leaves room for the figures above it and the buttons below, which `taken` adds to. */
export function useDiagramHeight(taken = 0): number {
  const { width, height } = useWindowDimensions();
  return Math.round(Math.max(280, height - taken - (width < WIDE_WINDOW ? 400 : 350)));
}

/** The length, the share of it that is used, and the saving. */
export function PlanFigures({ pictures }: { pictures: readonly Picture[] }) {
  const { system } = useUnits();
  // Large text would otherwise break the line between the millimetres and their unit.
  const gap = useTextScale() > 1.3 ? '\n' : '  ';
  const lengthMm = sumBy(pictures, (picture) => picture.lengthMm);
  const clothMm2 = sumBy(pictures, (picture) => picture.lengthMm * picture.rollWidthMm);
  const used = Math.min(100, Math.round((100 * sumBy(pictures, ({ coveredMm2 }) => coveredMm2)) / clothMm2));

  // A difference that is only the rounding of each row is no saving.
  const savedOn = (way: 'inRowsMm' | 'oneByOneMm') => {
    const savedMm = sumBy(pictures, ({ unplanned }) => unplanned?.[way] ?? NaN) - lengthMm;
    return savedMm > Math.max(10, lengthMm / 300) && formatStock(savedMm, system);
  };
  const [onRows, onSingles] = [savedOn('inRowsMm'), savedOn('oneByOneMm')];
  const savings = [
    onRows && `${onRows} against simple rows`,
    onSingles && onSingles !== onRows && `${onSingles} against one-by-one cuts`,
  ].filter(Boolean);

  return (
    <View accessible>
      <Inline spread style={{ alignItems: 'baseline' }}>
        <Text variant="figure">
          {formatNeed(lengthMm, system)}
          {system === 'metric' && <Text variant="detail">{gap + formatExact(lengthMm)}</Text>}
        </Text>
        <Text variant="strong">{`${used}% used`}</Text>
      </Inline>
      <Text
        fixed
        variant={savings.length ? 'label' : 'detail'}
        color={savings.length ? 'success' : undefined}
      >
        {savings.length ? `Saves ${savings.join(', ')}` : 'No saving against simple rows'}
      </Text>
    </View>
  );
}
