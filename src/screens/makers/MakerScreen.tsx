import { observer } from 'mobx-react-lite';
import { useMemo, useState } from 'react';
import type { MakerSource, MakerSourceRecords } from '../../data/queries/assemblies';
import { splitLabel } from '../../domain/calculators';
import { formatNeed, formatSize, mm, totalOf } from '../../domain/lengths';
import { PLAIN } from '../../domain/plans/options';
import { countOf, nameSome } from '../../domain/text';
import type { Impossible } from '../../patterns/assembly';
import { outletOf } from '../../stores/outlet';
import { commands, type Command } from '../../stores/commands';
import { Banner, Button, Card, EmptyState, Fact, Screen, Section, useToast, useUnits } from '../../ui';
import type { FieldReader } from '../common/fieldReader';
import { useForm } from '../common/form';
import { FormScreen } from '../common/FormFrames';
import { NotLoaded } from '../common/Loaded';
import { useLive, useLoft } from '../common/loft';
import { useRunner } from '../common/run';
import { optionsFrom } from '../plans/kept';
import { useGo, type ScreenProps } from '../routes';
import { ClothFields } from './ClothFields';
import {
  CLOTH_LABELS,
  clothValuesOf,
  forEachPart,
  needsOf,
  readCloths,
  usableWidthOf,
  type ClothValues,
} from './cloths';
import { flatMaker } from './flat';
import { LiveDrawing } from './LiveDrawing';
import type { AnyMaker, FieldsProps, MakerStart } from './maker';
import { MAKERS } from './makers';
import { useMaking } from './useMaking';

type Values = Record<string, unknown>;

function Maker({ maker, records }: { maker: AnyMaker; records: MakerSourceRecords }) {
  const { project, stored, latest, panel, panels } = records;
  const [go, units, toast, { run }, loft] = [useGo(), useUnits(), useToast(), useRunner(), useLoft()];
  const { settings } = loft;
  const { system } = units;
  const [edge, chooseEdge] = useState<string | null>(null);
  const start: MakerStart<unknown> = {
    ...{ project, settings, units },
    stored: stored?.inputs,
    latest: latest?.inputs,
    panel: panel ?? undefined,
  };
  const labels: Record<string, string> = { ...maker.labels, ...CLOTH_LABELS };
  const [initial] = useState((): Values => ({
    ...maker.valuesOf(start),
    ...clothValuesOf(records, units, maker.usualWidth),
  }));

  const fieldsOf = ({ fields }: Impossible, values: Values) =>
    fields.map((input) => maker.fieldOf?.(input, values) ?? input).filter((field) => field in labels);

  const form = useForm({
    labels,
    initial,
    read: (reader, values) => ({
      inputs: maker.read(reader, values, start),
      cloths: readCloths(reader as unknown as FieldReader<ClothValues>, values as ClothValues, system),
    }),
    save(draft, values): Command<string> {
      const made = makeNow();
      return commands.saveAssembly({
        ...draft,
        id: stored?.id,
        projectId: project.id,
        kind: maker.kind,
        title: maker.title,
        replaces: panel?.id,
        made: made.ok ? made : { ...made, fields: fieldsOf(made, values) },
      });
    },
  });
  const { cloths } = form.draft;
  const [unread] = Object.keys(form.problems);
  const inputs = unread ? null : form.draft.inputs;
  const setting = { system, clothWidths: forEachPart((part) => usableWidthOf(cloths[part])) };
  const sketch = maker.sketch?.(form.values);
  const { made, making, makeNow } = useMaking(maker, inputs, setting, sketch);

  const impossible = made?.ok === false ? made : null;
  const [atFault] = impossible ? fieldsOf(impossible, form.values) : [];
  const errorOf = (field: string) => (field === atFault ? impossible?.message : form.errorOf(field));
  const fields = {
    ...form,
    errorOf,
    field: (name: string) => ({ ...form.field(name), error: errorOf(name) }),
  };

  const assembly = made?.ok ? made : null;
  const clothsKey = JSON.stringify(cloths);
  const needs = useMemo(
    () => needsOf(assembly?.pieces ?? [], cloths, records),
    // eslint-disable-next-line react-hooks/exhaustive-deps -- the key stands for the cloths
    [assembly, records, clothsKey],
  );
  // A panel that was deleted, or moved to another project, would otherwise come back unnoticed.
  const held = new Set(panels.map(({ piece }) => piece));
  const added = stored ? (assembly?.pieces ?? []).flatMap(({ code }) => (held.has(code) ? [] : code)) : [];

  function caption() {
    if (impossible?.headline) return impossible.headline;
    if (impossible) return atFault ? `Check ${labels[atFault]}` : 'These measurements make no panels';
    if (unread) return `Waiting for ${labels[unread]}`;
    if (!assembly) return ' ';
    if (!assembly.pieces.length) return 'Nothing to cut';
    const length = totalOf(needs, (need) => need.length);
    // The roll is chosen further down, so the width that is being assumed is said here.
    const wide =
      needs.length === 1 ? ` ${formatSize(needs[0]?.width ?? cloths.body.width, system)} wide` : '';
    const isPartCut = panels.some(({ status }) => status !== 'Marked');
    return `${countOf(assembly.pieces.length, 'panel')} · ${formatNeed(length, system)} ${isPartCut ? 'still to cut' : `of cloth${wide}`}`;
  }

  async function print() {
    const codeOf = (piece: string) => panels.find((each) => each.piece === piece)?.code ?? piece;
    const now = makeNow();
    const name = project.isQuote ? `${project.name} (quote)` : project.name;
    const page =
      now.ok && maker.page?.({ inputs, setting, assembly: now }, { project: { ...project, name }, codeOf });
    if (page)
      await outletOf(loft)
        .print(page.html, page.name)
        .catch(() => toast.show({ message: "Couldn't print, try again", tone: 'danger' }));
  }

  function showProject() {
    if (!panel) return go.popTo('Project', { id: project.id });
    // The screens beneath may be those of the panel that has just been replaced.
    go.popToTop();
    go.navigate('Project', { id: project.id });
  }

  return (
    <FormScreen
      title={stored?.name ?? (panel ? splitLabel(panel) : maker.title)}
      form={form}
      onSaved={records.pricedOn ? () => go.goBack() : showProject}
      remove={
        stored && {
          label: 'Delete assembly',
          run: async () => (await run(commands.deleteAssembly(stored.id))) && showProject,
        }
      }
      pinned={
        <LiveDrawing
          {...{ maker, making, edge }}
          sketch={making ? undefined : sketch}
          current={!!assembly}
          caption={caption()}
          wrong={!!impossible}
          onEdge={chooseEdge}
        />
      }
    >
      {impossible && !atFault && !form.notice && <Banner tone="danger" message={impossible.message} />}
      <maker.Fields
        form={fields as FieldsProps<unknown, Values>['form']}
        {...{ start, inputs, made, edge, chooseEdge }}
      />
      <Section title="Cloth" />
      <ClothFields
        form={fields as unknown as FieldsProps<unknown, ClothValues>['form']}
        assembly={making?.assembly}
        {...{ records, needs }}
      />
      {added.length > 0 && <Banner message={`Saving adds ${nameSome(added)} to the project.`} />}
      {assembly?.notices.map((notice) => (
        <Banner key={notice} message={notice} />
      ))}
      {assembly?.facts.length ? (
        <Card>
          {assembly.facts.map((fact) => (
            <Fact key={fact.label} {...fact} />
          ))}
        </Card>
      ) : null}
      {assembly && maker.page && (
        <Button variant="secondary" icon="print" label="Print the workshop drawing" onPress={print} />
      )}
    </FormScreen>
  );
}

const MakerScreen = observer(function MakerScreen({ source }: { source: MakerSource }) {
  const live = useLive('makerStart', source);
  // Saving or deleting changes the records, and the form must outlast that in order to leave.
  const [records, setRecords] = useState(live.value);
  if (!records && live.value) setRecords(live.value);
  if (!records)
    return (
      <NotLoaded
        live={live}
        what={'assemblyId' in source ? 'Assembly' : 'panelId' in source ? 'Panel' : 'Project'}
      />
    );
  const maker = MAKERS.find(({ kind }) => kind === records.kind);
  return maker ? (
    <Maker maker={maker} records={records} />
  ) : (
    <Screen title="Make panels" back>
      <EmptyState icon="search" title="The app cannot make that" message="Check the link." />
    </Screen>
  );
});

export const NewAssemblyScreen = ({ route: { params } }: ScreenProps<'NewAssembly'>) => (
  <MakerScreen key={params.kind} source={{ kind: params.kind, projectId: params.projectId }} />
);

export const EditAssemblyScreen = ({ route: { params } }: ScreenProps<'EditAssembly'>) => (
  <MakerScreen key={params.id} source={{ assemblyId: params.id }} />
);

export const SplitPanelScreen = ({ route: { params } }: ScreenProps<'SplitPanel'>) => (
  <MakerScreen
    key={params.id}
    source={{
      kind: flatMaker.kind,
      panelId: params.id,
      rollId: params.rollId,
      margin: optionsFrom(params, PLAIN).margin,
      pricedOn: Number(params.pricedOn) > 0 ? mm(Number(params.pricedOn)) : undefined,
    }}
  />
);
