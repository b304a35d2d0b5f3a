import { once } from 'es-toolkit/function';
import { observer } from 'mobx-react-lite';
import { useMemo, useState, type ReactNode } from 'react';
import { IMPERIAL_UNIT, lengthEntry, NOTHING, type LengthKind } from '../../domain/lengths';
import type { Settings } from '../../domain/records';
import { LIMITS } from '../../domain/validation';
import { deviceRegion } from '../../platform/region';
import { commands } from '../../stores/commands';
import type { Loft } from '../../stores/loft';
import { UnitsProvider, type Units } from '../../ui';
import { LoftContext } from './loft';

export const LoftProvider = observer(function LoftProvider({
  loft,
  children,
}: {
  /** Null while the records open. */
  loft: Loft | null;
  children: ReactNode;
}) {
  // Asking the system for its region is slow, and the dashboard has no need of it.
  const [region] = useState(() => once(deviceRegion));
  const system = loft?.settings.unitSystem;
  const currencySymbol = loft?.settings.currency ?? '';
  const [tapped, setTapped] = useState<Settings['metricUnits'] | null>(null);
  const metricUnits = tapped ?? loft?.settings.metricUnits;
  const units = useMemo((): Units | null => {
    if (!loft || !system || !metricUnits) return null;
    const unitFor = (kind: LengthKind) => (system === 'metric' ? metricUnits[kind] : IMPERIAL_UNIT[kind]);
    return {
      system,
      get decimalMark() {
        return region().decimalMark;
      },
      currencySymbol,
      unitFor,
      entryFor: (kind, length = null, expected) =>
        lengthEntry(length, unitFor(kind), {
          plausible: [NOTHING, kind === 'stock' ? LIMITS.longestRoll : LIMITS.length],
          ...expected,
        }),
      rememberUnit(kind, unit) {
        const chosen = { ...metricUnits, [kind]: unit };
        setTapped(chosen);
        // Not worth a message if it fails: the field shows its unit either way.
        loft.run(commands.changeSettings({ metricUnits: chosen })).catch(() => undefined);
      },
    };
  }, [loft, system, metricUnits, currencySymbol, region]);
  return (
    <LoftContext value={loft}>
      <UnitsProvider value={units}>{children}</UnitsProvider>
    </LoftContext>
  );
});
