import { observer } from 'mobx-react-lite';
import { useState } from 'react';
import type { PlanDetail } from '../../data/queries/plans';
import { formatSizes } from '../../domain/lengths';
import { Banner, useUnits } from '../../ui';
import { OffcutSheet } from '../cloth/OffcutSheet';
import { useLive } from '../common/loft';

/** Offers the largest usable piece of a cut plan's waste. It shows nothing if there is none. */
export const OffcutOffer = observer(function OffcutOffer({ plan }: { plan: PlanDetail }) {
  const { system } = useUnits();
  const largest = useLive('largestOffcut', plan.id).value;
  // Keeping the offcut ends the offer, and the sheet must outlast that to close itself.
  const [keeping, setKeeping] = useState<typeof largest>(null);
  return (
    <>
      {largest && (
        <Banner
          message={`The waste has an offcut of ${formatSizes(largest.width, largest.length, system)}`}
          action={{ label: 'Keep it', onPress: () => setKeeping(largest) }}
        />
      )}
      {keeping && (
        <OffcutSheet
          roll={plan.roll}
          batchId={keeping.batchId}
          size={keeping}
          onClose={() => setKeeping(null)}
        />
      )}
    </>
  );
});
