import { observer } from 'mobx-react-lite';
import { useState } from 'react';
import type { RollRow } from '../../data/queries/rolls';
import { cutWidth, rollYield, SPLIT } from '../../domain/calculators';
import { describeDistance } from '../../domain/flaws';
import { formatNeed, formatSize, formatStock, type Length } from '../../domain/lengths';
import type { PanelSize } from '../../domain/records';
import { countOf, nameSome } from '../../domain/text';
import { stockProblem, widthProblem } from '../../domain/validation';
import { Banner, Columns, LengthField, PickerField, useUnits } from '../../ui';
import { useLive, useLoft } from '../common/loft';
import { RollPicker } from '../common/RollPicker';
import { yieldAnswer } from './answers';
import { Calculator } from './Calculator';
import { YieldDrawing } from './drawings';
import { useLength, usePanelSize } from './inputs';

function yieldWithShares(panel: PanelSize, width: Length, remaining: Length) {
  const result = rollYield(panel, width, remaining);
  return {
    ...result,
    widthShare: (result.across * cutWidth(panel)) / width,
    lengthShare: remaining && 1 - result.leftover / remaining,
  };
}

function Reserved({ roll, panel }: { roll: RollRow; panel: PanelSize | null }) {
  const { system } = useUnits();
  const jobs = nameSome(roll.line.map((claim) => claim.projectName));
  const count = panel && rollYield(panel, roll.width, roll.free).count;
  const gives = count === null ? '' : `, which gives ${countOf(count, 'panel')}`;
  return (
    <Banner
      tone="warning"
      message={`${formatNeed(roll.reserved, system)} is reserved for ${jobs}`}
      detail={roll.free ? `${formatStock(roll.free, system)} is free${gives}.` : 'None of this roll is free.'}
    />
  );
}

const Flawed = observer(function Flawed({ rollId }: { rollId: string }) {
  const { system } = useUnits();
  const [first, ...others] = useLive('rollFlaws', rollId).value ?? [];
  if (!first) return null;
  return (
    <Banner
      tone="warning"
      message={`This count ignores ${countOf(others.length + 1, 'flaw')}`}
      detail={`${others.length ? 'The first' : 'It'} is ${describeDistance(first, system).toLowerCase()}. A cut plan goes round flaws.`}
    />
  );
});

export const YieldCalculator = observer(function YieldCalculator() {
  const { system } = useUnits();
  const { settings } = useLoft();
  const [picked, setPicked] = useState<RollRow | null>(null);
  const [picking, setPicking] = useState(false);
  const { value: stored, failed } = useLive('rollDetail', picked?.id ?? '');
  // The picker's copy stands in only until the roll has been read.
  const roll = stored === undefined && !failed ? picked : stored;
  const rollWidth = useLength('size', widthProblem);
  const remaining = useLength('stock', (length) => stockProblem(length, settings));
  const { size, answerIn, ...fields } = usePanelSize(settings.defaultSeamAllowance);

  const width = roll ? roll.width : rollWidth.length;
  const length = roll ? roll.remainingLength : remaining.length;
  const result = size && width && length !== null ? yieldWithShares(size, width, length) : null;

  return (
    <Calculator
      title="Roll yield"
      answer={size && result && yieldAnswer(size, result, answerIn)}
      prompt={roll ? 'Enter the size of a panel.' : 'Enter a roll and a panel.'}
      drawing={<YieldDrawing picture={result} />}
      wideDrawing
      notice={
        result?.across === 0 ? (
          <Banner
            message="It can be made from narrower cloths"
            detail={`Add it to a project with its roll, then choose ${SPLIT}.`}
          />
        ) : (
          roll && (
            <>
              {roll.reserved > 0 && <Reserved roll={roll} panel={size} />}
              <Flawed rollId={roll.id} />
            </>
          )
        )
      }
    >
      <PickerField
        label="Roll"
        placeholder="Choose, or type below"
        value={roll?.label ?? null}
        hint={
          roll
            ? `${formatSize(roll.width, system)} wide, ${formatStock(roll.remainingLength, system)} left`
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
