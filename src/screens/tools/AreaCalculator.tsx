import { observer } from 'mobx-react-lite';
import { Columns, LengthField } from '../../ui';
import { useLoft } from '../common/loft';
import { areaAnswer } from './answers';
import { Calculator } from './Calculator';
import { AllowanceDrawing } from './drawings';
import { usePanelSize } from './inputs';

export const AreaCalculator = observer(function AreaCalculator() {
  const { settings } = useLoft();
  const { size, answerIn, ...fields } = usePanelSize(settings.defaultSeamAllowance);
  return (
    <Calculator
      title="Panel area"
      answer={size && areaAnswer(size, settings.unitSystem, answerIn)}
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
