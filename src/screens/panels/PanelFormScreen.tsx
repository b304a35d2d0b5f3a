import { observer } from 'mobx-react-lite';
import { useEffect, useEffectEvent, useState } from 'react';
import type { PanelDetail } from '../../data/queries/panels';
import { areaWithAllowance, describeSize } from '../../domain/calculators';
import { formatArea } from '../../domain/lengths';
import { trueArea } from '../../domain/shares';
import { codeKey, countOf, countUp } from '../../domain/text';
import { DUPLICATE_CODE } from '../../domain/validation';
import { commands, type Command } from '../../stores/commands';
import {
  ChoiceChips,
  Columns,
  Fact,
  LengthField,
  More,
  NumberField,
  OutlineThumb,
  PickerField,
  TextField,
  Toggle,
  useUnits,
} from '../../ui';
import { useForm } from '../common/form';
import { FormScreen } from '../common/FormFrames';
import { NotLoaded } from '../common/Loaded';
import { useLive, useLoft } from '../common/loft';
import { ProjectPicker } from '../common/ProjectPicker';
import { useRunner } from '../common/run';
import { useGo, type ScreenProps } from '../routes';
import { LABELS, readPanel, startingValues } from './panelForm';
import { RollField } from './RollField';

const OUTLINES = [
  { label: 'Rectangle', value: 'rectangle' },
  { label: 'Taper', value: 'taper' },
  { label: 'Triangle', value: 'triangle' },
  { label: 'As imported', value: 'imported' },
] as const;

interface PanelFormProps {
  /** The panel being edited or copied. */
  from?: PanelDetail;
  editing?: boolean;
  /** All the panels of a fold, when they are edited as one. */
  foldIds?: string[];
  projectId?: string;
}

const PanelForm = observer(function PanelForm({ from, editing, foldIds, ...given }: PanelFormProps) {
  const loft = useLoft();
  const go = useGo();
  const units = useUnits();
  const { run } = useRunner();
  const { system } = units;
  const edited = editing ? from : undefined;
  const [projectId, setProjectId] = useState(given.projectId ?? from?.projectId ?? '');
  const [picking, setPicking] = useState(false);
  const [toSplit, setToSplit] = useState<string>();
  const [lastCode, setLastCode] = useState(from?.code);
  const project = useLive('nextPanel', projectId, lastCode).value;
  const [blank] = useState(() => startingValues(undefined, loft.settings.defaultSeamAllowance, units));

  const form = useForm({
    labels: LABELS,
    initial: {
      ...startingValues(from, loft.settings.defaultSeamAllowance, units),
      projectId,
      code: edited?.code ?? '',
      // A copy is a new panel, which an archived roll cannot take.
      ...(!edited && from?.rollArchivedAt && { rollId: null }),
    },
    suggestions: edited ? {} : { code: project?.code },
    read: (reader, values) =>
      readPanel(reader, project?.inQuote ? { ...values, rollId: null } : values, {
        system,
        from,
        isTaken: (key) =>
          !foldIds &&
          !!project?.taken.has(key) &&
          !(edited?.projectId === projectId && key === codeKey(edited.code)),
      }),
    save: ({ panel, quantity }): Command<string[] | void> =>
      foldIds
        ? commands.updateLikePanels(foldIds, projectId, panel)
        : edited
          ? commands.updatePanel(edited.id, projectId, panel)
          : commands.addLikePanels(projectId, panel, quantity),
  });
  const { values, problems } = form;
  const { panel, quantity } = form.draft;
  const sized = !problems.width && !problems.length && !problems.seamAllowance;
  const shaped = sized && !problems.endWidth && panel.shape;
  // A pattern sets its own sizes and allowances, and so does an assembly.
  const isSet = from?.shape?.kind === 'pattern' ? values.outline === 'pattern' : !!edited?.assemblyId;
  const locked = !!edited && edited.status !== 'Marked';
  const several = quantity > 1 || !!foldIds;
  const what = foldIds ? countOf(foldIds.length, 'panel') : 'panel';
  const codes = !problems.code && !problems.quantity && countUp(panel.code, quantity, project?.taken);

  function chooseProject(id: string) {
    setProjectId(id);
    setLastCode(undefined);
    form.set('projectId', id);
  }

  // A project that was added from this form comes back as the route's parameter.
  const chooseGiven = useEffectEvent((id?: string) => id && id !== projectId && chooseProject(id));
  useEffect(() => void chooseGiven(given.projectId), [given.projectId]);

  function revealSaved() {
    const { status = 'Marked', projectId: shown = projectId, worked, search } = loft.panels.filter;
    if (!edited && (status !== 'Marked' || shown !== projectId || worked || search))
      loft.panels.clearFilter();
  }

  async function saveAndAddAnother() {
    if (!(await form.submit())) return;
    revealSaved();
    setLastCode(panel.code);
    const { rollId } = values;
    const { seamAllowance } = isSet ? blank : values;
    form.restart({ ...blank, projectId, rollId, seamAllowance });
  }

  async function saveAndSplit() {
    const done = await form.submit();
    if (done) setToSplit(edited?.id ?? done.value?.[0]);
  }

  // The move waits for the form to be drawn as saved, so that it is not asked about.
  useEffect(() => {
    if (toSplit) go.replace('SplitPanel', { id: toSplit });
  }, [go, toSplit]);

  return (
    <FormScreen
      title={edited ? `Edit ${what}` : 'New panel'}
      form={{ ...form, changed: form.changed && !toSplit }}
      onSaved={() => {
        revealSaved();
        go.goBack();
      }}
      alternative={edited ? undefined : { label: 'Save and add another', onPress: saveAndAddAnother }}
      remove={
        edited && {
          label: `Delete ${what}`,
          run: async () =>
            (await run(commands.deletePanels(foldIds ?? [edited.id]))) && (() => go.pop(foldIds ? 1 : 2)),
        }
      }
    >
      <PickerField
        label={LABELS.projectId}
        value={project?.projectName ?? null}
        placeholder={projectId && project !== null ? ' ' : 'Choose a project'}
        error={form.errorOf('projectId')}
        onPress={() => setPicking(true)}
      />
      {!foldIds && (
        <Columns>
          <TextField
            {...form.field('code')}
            error={problems.code === DUPLICATE_CODE ? problems.code : form.errorOf('code')}
            autoCapitalize="characters"
            autoCorrect={false}
          />
          {!edited && (
            <NumberField
              {...form.field('quantity')}
              whole
              hint={codes && quantity > 1 ? `${codes[0]} to ${codes.at(-1)}` : undefined}
            />
          )}
        </Columns>
      )}
      {isSet ? (
        <Fact
          label="Size"
          value={describeSize(panel, system)}
          detail={foldIds ? 'set by their patterns' : `set by ${edited?.assemblyName ?? 'its pattern'}`}
        />
      ) : (
        <>
          <Columns>
            <LengthField {...form.field('width')} kind="size" />
            <LengthField {...form.field('length')} kind="size" />
          </Columns>
          <LengthField {...form.field('seamAllowance')} kind="allowance" />
          <Fact
            label="Area with allowance"
            value={sized ? formatArea(areaWithAllowance(panel), system) : '—'}
          />
        </>
      )}
      {!project?.inQuote && (
        <RollField
          {...form.field('rollId')}
          panel={sized ? panel : undefined}
          several={several}
          projectId={projectId}
          locked={locked}
          split={
            locked || several ? undefined : { label: 'Save and split into cloths', onPress: saveAndSplit }
          }
        />
      )}
      {!foldIds && <TextField {...form.field('notes')} multiline />}
      <More
        hint="Shape and grain"
        startOpen={!!from?.shape || from?.freeToTurn}
        forceOpen={!!form.errorOf('endWidth')}
      >
        {!isSet && (
          <ChoiceChips
            {...form.field('outline')}
            options={from?.shape?.kind === 'imported' ? OUTLINES : OUTLINES.slice(0, -1)}
          />
        )}
        {values.outline === 'taper' && <LengthField {...form.field('endWidth')} kind="size" />}
        {(values.outline === 'taper' || values.outline === 'triangle') && (
          <Toggle {...form.field('square')} hint="One side runs straight along the roll" />
        )}
        {shaped && <OutlineThumb panel={panel} width={200} height={90} />}
        {shaped && <Fact label="Finished area" value={formatArea(trueArea(panel), system)} />}
        <Toggle {...form.field('freeToTurn')} hint="The planner may lay it across the grain" />
      </More>
      {picking && (
        <ProjectPicker
          selectedId={projectId}
          onClose={() => setPicking(false)}
          onPick={({ id }) => chooseProject(id)}
          add={{
            label: 'Add project',
            onPress: () => {
              setPicking(false);
              go.push('NewProject', { thenBack: true });
            },
          }}
        />
      )}
    </FormScreen>
  );
});

const FromPanel = observer(function FromPanel({
  id,
  editing,
  foldIds,
}: { id: string } & Pick<PanelFormProps, 'editing' | 'foldIds'>) {
  const live = useLive('panelDetail', id);
  const panel = live.value;
  if (!panel) return <NotLoaded live={live} what="Panel" />;
  // A copy is yet to be cut, so it takes the pattern that the assembly has now.
  return (
    <PanelForm
      from={editing ? panel : { ...panel, ...panel.remake?.as }}
      editing={editing}
      foldIds={foldIds}
    />
  );
});

export const NewPanelScreen = ({ route: { params } }: ScreenProps<'NewPanel'>) =>
  params?.copyOf ? <FromPanel id={params.copyOf} /> : <PanelForm projectId={params?.projectId} />;

export function EditPanelScreen({ route }: ScreenProps<'EditPanel'>) {
  const { id, others } = route.params;
  return <FromPanel id={id} editing foldIds={others ? [id, ...others.split(',')] : undefined} />;
}
