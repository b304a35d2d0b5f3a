import { observer } from 'mobx-react-lite';
import { useState } from 'react';
import { formatNeed } from '../../domain/lengths';
import { takeProblem } from '../../domain/validation';
import { commands } from '../../stores/commands';
import { Banner, LengthField, PickerField, Text, useUnits } from '../../ui';
import { RollField } from '../panels/RollField';
import { useForm } from '../common/form';
import { FormSheet } from '../common/FormFrames';
import { useLive } from '../common/loft';
import { ProjectPicker } from '../common/ProjectPicker';

interface HoldSheetProps {
  /** Whichever of the two is not given is asked for. */
  project?: { id: string; name: string };
  rollId?: string;
  onClose: () => void;
}

const WANTED = { rounding: 'up' } as const;

export const HoldSheet = observer(function HoldSheet({ project, rollId, onClose }: HoldSheetProps) {
  const { system, entryFor } = useUnits();
  const [picking, setPicking] = useState(false);
  const [projectName, setProjectName] = useState(project?.name ?? null);
  const [chosen, setChosen] = useState({ projectId: project?.id ?? '', rollId: rollId ?? null });
  const line = useLive('rollDetail', chosen.rollId ?? '').value?.line;
  const held = line?.find((claim) => claim.projectId === chosen.projectId)?.holdLeft;
  const form = useForm({
    labels: { projectId: 'Project', rollId: 'Roll', length: 'Length to hold' },
    initial: { ...chosen, length: entryFor('stock', null, WANTED) },
    suggestions: { length: held ? entryFor('stock', held, WANTED) : undefined },
    read(reader, values) {
      const length = reader.length('length');
      reader.check({
        projectId: values.projectId ? undefined : 'Choose a project',
        rollId: values.rollId ? undefined : 'Choose a roll',
        length: takeProblem(length, system),
      });
      return length;
    },
    save: (length, values) => commands.setHold(values.rollId ?? '', values.projectId, length),
  });

  function choose(field: keyof typeof chosen, id: string | null) {
    setChosen({ ...chosen, [field]: id });
    form.set(field, id);
  }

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
      {!rollId && (
        <RollField
          {...form.field('rollId')}
          projectId={chosen.projectId}
          onChange={(id) => choose('rollId', id)}
        />
      )}
      {held ? (
        <Banner
          message={`${formatNeed(held, system)} is held already`}
          detail="The length below takes its place."
        />
      ) : null}
      <LengthField {...form.field('length')} kind="stock" />
      {picking && (
        <ProjectPicker
          selectedId={form.values.projectId}
          onClose={() => setPicking(false)}
          onPick={({ id, name }) => {
            setProjectName(name);
            choose('projectId', id);
          }}
        />
      )}
    </FormSheet>
  );
});
