import { observer } from 'mobx-react-lite';
import { useState } from 'react';
import type { RollRow } from '../../data/queries/rolls';
import { cutWidth, rollYield } from '../../domain/calculators';
import {
  formatNeed,
  formatSize,
  formatStock,
  minus,
  span,
  type Span,
  type UnitSystem,
} from '../../domain/lengths';
import type { PanelSize } from '../../domain/records';
import { remainingOn } from '../../domain/stock';
import { countOf, nameSome } from '../../domain/text';
import { stockProblem, widthProblem } from '../../domain/validation';
import { Banner, Columns, LengthField, PickerField, useUnits } from '../../ui';
import { useLive, useLoft } from '../common/loft';
import { RollPicker } from '../common/RollPicker';
import { yieldAnswer } from './answers';
import { Calculator } from './Calculator';
import { YieldDrawing } from './drawings';
import { useLength, usePanelSize } from './inputs';

function work(panel: PanelSize, widthMm: number, remaining: Span, system: UnitSystem) {
  const result = rollYield(panel, widthMm, remaining, system);
  return {
    ...result,
    widthShare: (result.across * cutWidth(panel).mm) / widthMm,
    lengthShare: remaining.mm && 1 - result.leftoverMm / remaining.mm,
  };
}

function Reserved({ roll, panel }: { roll: RollRow; panel: PanelSize | null }) {
  const { system } = useUnits();
  const jobs = nameSome(roll.line.map((claim) => claim.projectName));
  const free = roll.line.reduce((left, claim) => minus(left, claim.reserved), remainingOn(roll));
  const count = panel && rollYield(panel, roll.widthMm, free, system).count;
  const gives = count === null ? '' : `, which gives ${countOf(count, 'panel')}`;
  return (
    <Banner
      tone="warning"
      message={`${formatNeed(roll.reservedMm, system)} is reserved for ${jobs}`}
      detail={
        roll.freeMm ? `${formatStock(roll.freeMm, system)} is free${gives}.` : 'None of this roll is free.'
      }
    />
  );
}

export const YieldCalculator = observer(function YieldCalculator() {
  const { system } = useUnits();
  const { settings } = useLoft();
  const [picked, setPicked] = useState<RollRow | null>(null);
  const [picking, setPicking] = useState(false);
  const { value: stored, failed } = useLive('rollDetail', picked?.id ?? '');
  // The picker's copy stands in only until the roll has been read.
  const roll = stored === undefined && !failed ? picked : stored;
  const rollWidth = useLength('size', widthProblem);
  const remaining = useLength('stock', (mm) => stockProblem(mm, settings));
  const { size, typedInMetric, ...fields } = usePanelSize(settings.defaultSeamAllowanceMm);

  const widthMm = roll ? roll.widthMm : rollWidth.mm;
  const length = roll ? remainingOn(roll) : remaining.mm && span(remaining.mm);
  const result = size && widthMm && length ? work(size, widthMm, length, system) : null;
  const rollInMetric = !roll && (rollWidth.typedInMetric || remaining.typedInMetric);

  return (
    <Calculator
      title="Roll yield"
      answer={
        size && result && yieldAnswer(size, result, { system, typedInMetric: typedInMetric || rollInMetric })
      }
      prompt={roll ? 'Enter the size of a panel.' : 'Enter a roll and a panel.'}
      drawing={<YieldDrawing picture={result} />}
      wideDrawing
      notice={roll && roll.reservedMm > 0 && <Reserved roll={roll} panel={size} />}
    >
      <PickerField
        label="Roll"
        placeholder="Choose, or type below"
        value={roll?.label ?? null}
        hint={
          roll
            ? `${formatSize(roll.widthMm, system)} wide, ${formatStock(roll.remainingLengthMm, system)} left`
            : undefined
        }
        onPress={() => setPicking(true)}
        onClear={() => setPicked(null)}
      />
      {!roll && (
        <Columns least={128}>
          <LengthField label="Roll width" {...rollWidth.field} />
          <LengthField label="Remaining length" {...remaining.field} />
        </Columns>
      )}
      <Columns least={122}>
        <LengthField label="Panel width" {...fields.width} />
        <LengthField label="Panel length" {...fields.length} />
      </Columns>
      <LengthField label="Seam allowance" {...fields.allowance} />
      {picking && <RollPicker selectedId={roll?.id} onPick={setPicked} onClose={() => setPicking(false)} />}
    </Calculator>
  );
});
