import { observer } from 'mobx-react-lite';
import { Columns, LengthField, useUnits } from '../../ui';
import { useLoft } from '../common/loft';
import { areaAnswer } from './answers';
import { Calculator } from './Calculator';
import { AllowanceDrawing } from './drawings';
import { usePanelSize } from './inputs';

export const AreaCalculator = observer(function AreaCalculator() {
  const { system } = useUnits();
  const { size, typedInMetric, ...fields } = usePanelSize(useLoft().settings.defaultSeamAllowanceMm);
  return (
    <Calculator
      title="Panel area"
      answer={size && areaAnswer(size, { system, typedInMetric })}
      prompt="Enter a width and a length."
      drawing={<AllowanceDrawing panel={size} />}
    >
      <Columns least={122}>
        <LengthField label="Width" {...fields.width} />
        <LengthField label="Length" {...fields.length} />
      </Columns>
      <LengthField label="Seam allowance" hint="On all four sides" {...fields.allowance} />
    </Calculator>
  );
});
