import { formatStockInFull, minus, type Length } from '../../domain/lengths';
import { NOT_ENOUGH } from '../../domain/stock';
import { Banner, Fact, useUnits } from '../../ui';

/** What cutting some panels together takes from their roll, and what it leaves. */
export function Taking({ roll, length }: { roll: { remainingLength: Length }; length: Length }) {
  const { system } = useUnits();
  const { remainingLength } = roll;
  return (
    <>
      <Fact label="Takes" value={formatStockInFull(length, system, 'up')} />
      {length <= remainingLength ? (
        <Fact label="Leaves" value={formatStockInFull(minus(remainingLength, length), system)} />
      ) : (
        <Banner
          tone="danger"
          message={NOT_ENOUGH}
          detail={`It is ${formatStockInFull(minus(length, remainingLength), system, 'up')} short.`}
        />
      )}
    </>
  );
}
