import { observer } from 'mobx-react-lite';
import { useMemo, useState, type ReactNode } from 'react';
import { IMPERIAL_UNIT } from '../../domain/lengths';
import { deviceRegion } from '../../platform/region';
import type { Loft } from '../../stores/loft';
import { UnitsProvider, type Units } from '../../ui';
import { LoftContext } from './loft';

export const LoftProvider = observer(function LoftProvider({
  loft,
  children,
}: {
  loft: Loft;
  children: ReactNode;
}) {
  const [{ decimalMark, currencySymbol }] = useState(deviceRegion);
  const system = loft.settings.unitSystem;
  const [metricUnits, setMetricUnits] = useState(loft.settings.metricUnits);
  const units = useMemo(
    (): Units => ({
      system,
      decimalMark,
      currencySymbol,
      unitFor: (kind) => (system === 'metric' ? metricUnits[kind] : IMPERIAL_UNIT[kind]),
      rememberUnit(kind, unit) {
        const chosen = { ...metricUnits, [kind]: unit };
        setMetricUnits(chosen);
        // Not worth a message if it fails: the field shows its unit either way.
        loft
          .attempt('changeSettings', { metricUnits: chosen })()
          .catch(() => undefined);
      },
    }),
    [loft, system, metricUnits, decimalMark, currencySymbol],
  );
  return (
    <LoftContext value={loft}>
      <UnitsProvider value={units}>{children}</UnitsProvider>
    </LoftContext>
  );
});
