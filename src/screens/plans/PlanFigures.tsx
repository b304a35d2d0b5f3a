import { sumBy } from 'es-toolkit/math';
import { useWindowDimensions, View } from 'react-native';
import { excess, formatStock, formatStockInFull, mm, NOTHING, totalOf } from '../../domain/lengths';
import type { PlanDiagram } from '../../stores/plans/diagram';
import { Inline, Text, useUnits } from '../../ui';

const WIDE_WINDOW = 900;
/** Anything less would show as 0. */
const LEAST_SAVING = mm(10);

/** The diagram leaves room for the figures above it and the buttons below, which `taken` adds to. */
export function useDiagramHeight(taken = 0): number {
  const { width, height } = useWindowDimensions();
  return Math.round(Math.max(280, height - taken - (width < WIDE_WINDOW ? 400 : 350)));
}

/** The length, the share of it that is used, and the saving. */
export function PlanFigures({ diagrams }: { diagrams: readonly PlanDiagram[] }) {
  const { system } = useUnits();
  const length = totalOf(diagrams, (diagram) => diagram.length);
  const clothMm2 = sumBy(diagrams, (diagram) => diagram.lengthMm * diagram.rollWidthMm);
  const used = Math.round((100 * sumBy(diagrams, ({ coveredMm2 }) => coveredMm2)) / clothMm2);

  const savedOn = (way: 'inRows' | 'oneByOne') => {
    if (diagrams.some(({ unplanned }) => !unplanned)) return false;
    const saved = excess(
      totalOf(diagrams, ({ unplanned }) => unplanned?.[way] ?? NOTHING),
      length,
    );
    return saved >= LEAST_SAVING && formatStock(saved, system);
  };
  const [onRows, onSingles] = [savedOn('inRows'), savedOn('oneByOne')];
  const savings = [
    onRows && `${onRows} against simple rows`,
    onSingles && onSingles !== onRows && `${onSingles} against one-by-one cuts`,
  ].filter(Boolean);

  return (
    <View accessible>
      <Inline spread style={{ alignItems: 'baseline' }}>
        <Text variant="figure">{formatStockInFull(length, system, 'up')}</Text>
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
