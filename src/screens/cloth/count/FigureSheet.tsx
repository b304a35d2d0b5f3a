import { observer } from 'mobx-react-lite';
import { useState } from 'react';
import type { RollToCount } from '../../../data/queries/count';
import { formatStockInFull, isUntouched, nm, readEntry } from '../../../domain/lengths';
import { lengthCounted } from '../../../domain/stocktake';
import { countProblem } from '../../../domain/validation';
import { Button, Columns, Fact, Sheet, useAsk, useUnits } from '../../../ui';
import { askToDiscard, useSheetGuard } from '../../common/leaving';
import { useLoft } from '../../common/loft';
import { CountField, expectedOf } from '../CountField';
import { markOf, type Mark } from './mark';

interface FigureSheetProps {
  roll: RollToCount;
  /** The figure that was typed for it before. */
  mark?: Mark;
  onMark: (mark: Mark | null) => void;
  onClose: () => void;
}

/** Takes one roll's figure. No roll changes until the whole count is saved. */
export const FigureSheet = observer(function FigureSheet({ roll, mark, onMark, onClose }: FigureSheetProps) {
  const { settings } = useLoft();
  const { system, decimalMark, entryFor } = useUnits();
  const ask = useAsk();
  const [entry, setEntry] = useState(() => entryFor('stock', mark?.length, expectedOf(roll)));
  const [raise, setRaise] = useState(mark?.raiseOriginal ?? false);
  const [tried, setTried] = useState(false);
  useSheetGuard(!isUntouched(entry));

  const reading = readEntry(entry, decimalMark) ?? { ok: false, error: 'Enter the length on the roll' };
  const length = reading.ok ? reading.length : nm(NaN);
  const problem = reading.ok ? countProblem(length, roll.originalLength, raise, settings) : reading.error;

  function finish(counted: Mark | null) {
    onClose();
    onMark(counted);
  }

  function keep() {
    if (problem) setTried(true);
    else finish(markOf(roll, lengthCounted(length, roll.remainingLength, system), raise));
  }

  async function close() {
    if (isUntouched(entry) || (await askToDiscard(ask))) onClose();
  }

  const footer = (
    <Columns least={110}>
      {mark && <Button variant="secondary" label="Not counted" onPress={() => finish(null)} />}
      <Button label="OK" onPress={keep} />
    </Columns>
  );
  return (
    <Sheet title={roll.label} onClose={close} footer={footer}>
      <Fact label="On record" value={formatStockInFull(roll.remainingLength, system)} />
      <CountField
        {...{ roll, length, raise }}
        label="Length on the roll"
        value={entry}
        error={tried ? problem : undefined}
        onChange={setEntry}
        onRaise={setRaise}
        onSubmit={keep}
      />
    </Sheet>
  );
});
