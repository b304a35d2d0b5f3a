import { fits, formatExact, formatNeed, formatStock, span, type Span } from '../../domain/lengths';
import { lengthTaken, NOT_ENOUGH, remainingOn, type Stock } from '../../domain/stock';
import { Banner, Fact, useUnits } from '../../ui';

interface TakingProps {
  roll: Stock;
  laid: Span;
  /** The person's correction. */
  usedMm?: number;
  panelCount: number;
}

/** What cutting some panels together takes from their roll, and what it leaves. */
export function Taking({ roll, laid, usedMm, panelCount }: TakingProps) {
  const { system } = useUnits();
  const wanted = usedMm ? span(usedMm) : laid;
  const enough = fits(wanted, remainingOn(roll), system);
  const takenMm = enough ? lengthTaken(roll, wanted, panelCount, system).mm : wanted.mm;
  return (
    <>
      <Fact
        label="Takes"
        value={formatNeed(takenMm, system)}
        detail={system === 'metric' ? formatExact(takenMm) : undefined}
      />
      {enough ? (
        <Fact label="Leaves" value={formatStock(roll.remainingLengthMm - takenMm, system)} />
      ) : (
        <Banner
          tone="danger"
          message={NOT_ENOUGH}
          detail={`It is ${formatNeed(takenMm - roll.remainingLengthMm, system)} short.`}
        />
      )}
    </>
  );
}
