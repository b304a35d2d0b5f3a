import { observer } from 'mobx-react-lite';
import { useState } from 'react';
import { REEF_PRESETS } from '../../domain/calculators';
import { parseAmount } from '../../domain/cloth';
import { formatEdge } from '../../domain/lengths';
import { edgeProblem, reefPercentProblem } from '../../domain/validation';
import { LengthField, NumberField, PickerField, Segmented, useUnits } from '../../ui';
import { useLive } from '../common/loft';
import { ProjectPicker } from '../common/ProjectPicker';
import { reefAnswer } from './answers';
import { Calculator } from './Calculator';
import { ReefDrawing } from './drawings';
import { useLength } from './inputs';

const PRESETS = REEF_PRESETS.map((value) => ({ value, label: `${value}%` }));
const USUAL_PERCENT = 15;

function readPercent(text: string): { percent: number | null; error?: string } {
  if (!text.trim()) return { percent: null };
  const reading = parseAmount(text.replace(/%\s*$/, ''));
  if (!reading.ok) return { percent: null, error: reading.error };
  const error = reefPercentProblem(reading.value);
  return { percent: error ? null : reading.value, error };
}

export const ReefCalculator = observer(function ReefCalculator() {
  const { system } = useUnits();
  const [projectId, setProjectId] = useState('');
  const [picking, setPicking] = useState(false);
  const [percentText, setPercentText] = useState(String(USUAL_PERCENT));
  const project = useLive('projectById', projectId).value;
  const luff = useLength('edge', edgeProblem, project?.luff);
  const { percent, error } = readPercent(percentText);
  // Once the luff is typed over, it is no longer that project's.
  const source = luff.isEdited ? null : project;

  function takeLuffFrom(id: string) {
    setProjectId(id);
    luff.reset();
  }

  return (
    <Calculator
      title="Reef height"
      answer={luff.length && percent ? reefAnswer(luff.length, percent, system, luff.answerIn) : null}
      prompt="Enter a luff and a percentage."
      drawing={<ReefDrawing percent={percent ?? USUAL_PERCENT} />}
    >
      <PickerField
        label="Project"
        placeholder="Choose one for its luff"
        value={source?.name ?? null}
        hint={source?.luff === null ? 'This project has no luff. Type one below.' : undefined}
        onPress={() => setPicking(true)}
        onClear={() => takeLuffFrom('')}
      />
      <LengthField label="Luff" {...luff.field} />
      <NumberField label="Percentage" unit="%" value={percentText} onChange={setPercentText} error={error} />
      <Segmented
        hideLabel
        label="Common reefs"
        options={PRESETS}
        value={percent}
        onChange={(preset) => setPercentText(String(preset))}
      />
      {picking && (
        <ProjectPicker
          selectedId={source?.id}
          describe={(row) => (row.luff ? `Luff ${formatEdge(row.luff, system)}` : 'No luff recorded')}
          onPick={({ id }) => takeLuffFrom(id)}
          onClose={() => setPicking(false)}
        />
      )}
    </Calculator>
  );
});
