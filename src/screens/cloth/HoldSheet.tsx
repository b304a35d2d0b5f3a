import { observer } from 'mobx-react-lite';
import { useState } from 'react';
import { lengthEntry } from '../../domain/lengths';
import { lengthProblem, LIMITS } from '../../domain/validation';
import { LengthField, PickerField, Text, useUnits } from '../../ui';
import { RollField } from '../panels/RollField';
import { useForm } from '../common/form';
import { FormSheet } from '../common/FormFrames';
import { useLoft } from '../common/loft';
import { ProjectPicker } from '../common/ProjectPicker';

interface HoldSheetProps {
  /** Whichever of the two is not given is asked for. */
  project?: { id: string; name: string };
  rollId?: string;
  heldMm?: number;
  onClose: () => void;
}

export const HoldSheet = observer(function HoldSheet({ project, rollId, heldMm, onClose }: HoldSheetProps) {
  const loft = useLoft();
  const { system, unitFor } = useUnits();
  const [picking, setPicking] = useState(false);
  const [projectName, setProjectName] = useState(project?.name ?? null);
  const form = useForm({
    labels: { projectId: 'Project', rollId: 'Roll', lengthMm: 'Length to hold' },
    initial: {
      projectId: project?.id ?? '',
      rollId: rollId ?? null,
      lengthMm: lengthEntry(heldMm || null, unitFor('stock')),
    },
    read(reader, values) {
      const lengthMm = reader.length('lengthMm');
      reader.check({
        projectId: values.projectId ? undefined : 'Choose a project',
        rollId: values.rollId ? undefined : 'Choose a roll',
        lengthMm: lengthProblem(lengthMm, LIMITS.longestRollMm, 'stock', system),
      });
      return lengthMm;
    },
    save: (lengthMm, values) => loft.attempt('setHold', values.rollId ?? '', values.projectId, lengthMm),
  });
  return (
    <FormSheet title="Hold cloth" form={form} onClose={onClose}>
      <Text variant="detail">
        Keeps a length for {projectName ?? 'a job'}, even before it has panels. Its cuts use the hold up.
      </Text>
      {!project && (
        <PickerField
          label="Project"
          value={projectName}
          placeholder="Choose a project"
          error={form.errorOf('projectId')}
          onPress={() => setPicking(true)}
        />
      )}
      {!rollId && <RollField {...form.field('rollId')} projectId={form.values.projectId} />}
      <LengthField {...form.field('lengthMm')} kind="stock" />
      {picking && (
        <ProjectPicker
          selectedId={form.values.projectId}
          onClose={() => setPicking(false)}
          onPick={({ id, name }) => {
            setProjectName(name);
            form.set('projectId', id);
          }}
        />
      )}
    </FormSheet>
  );
});
