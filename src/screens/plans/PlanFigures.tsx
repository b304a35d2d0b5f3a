import { sumBy } from 'es-toolkit/math';
import { useWindowDimensions, View } from 'react-native';
import { excess, formatStock, formatStockInFull, mm, NOTHING, totalOf } from '../../domain/lengths';
import type { PlanDiagram } from '../../stores/plans/diagram';
import { Inline, Text, useUnits } from '../../ui';

const WIDE_WINDOW = 900;
/** Anything less would show as 0. */
const LEAST_SAVING = mm(10);
/** It has room for both its lines, so that the diagram stays put when a saving is found. */
const ASIDE = { minHeight: 48, alignItems: 'flex-end', justifyContent: 'center' } as const;

/** The diagram leaves room for the figures above it and the buttons below, which `taken` adds to. */
export function useDiagramHeight(taken = 0): number {
  const { width, height } = useWindowDimensions();
  return Math.round(Math.max(280, height - taken - (width < WIDE_WINDOW ? 385 : 335)));
}

/** The length, the share of it that is used, and the saving on what the panels reserve without a plan. */
export function PlanFigures({ diagrams }: { diagrams: readonly PlanDiagram[] }) {
  const { system } = useUnits();
  const length = totalOf(diagrams, (diagram) => diagram.length);
  const clothMm2 = sumBy(diagrams, (diagram) => diagram.lengthMm * diagram.rollWidthMm);
  const used = Math.round((100 * sumBy(diagrams, ({ coveredMm2 }) => coveredMm2)) / clothMm2);

  const inRows =
    diagrams.every((diagram) => diagram.inRows) && totalOf(diagrams, (diagram) => diagram.inRows ?? NOTHING);
  const saved = excess(inRows || NOTHING, length);

  return (
    <View accessible>
      <Inline spread>
        <Text variant="figure">{formatStockInFull(length, system, 'up')}</Text>
        <View style={ASIDE}>
          <Text fixed variant="label">{`${used}% used`}</Text>
          {saved >= LEAST_SAVING && (
            <Text fixed variant="label" color="success">{`Nesting saves ${formatStock(saved, system)}`}</Text>
          )}
        </View>
      </Inline>
    </View>
  );
}
