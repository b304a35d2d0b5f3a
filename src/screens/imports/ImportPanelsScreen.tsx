import { maxBy } from 'es-toolkit/array';
import { observer } from 'mobx-react-lite';
import { useMemo, useState } from 'react';
import { cutWidth, describeSize, fitsAcross } from '../../domain/calculators';
import { formatAllowance, type Length } from '../../domain/lengths';
import type { PanelDraft } from '../../domain/records';
import { codeKey, countOf } from '../../domain/text';
import { withDistinctCodes } from '../../files/codes';
import { commands } from '../../stores/commands';
import { liveCodes } from '../../stores/imports';
import { Card, Inline, OutlineThumb, Row, Tag, Text, Toggle, useUnits } from '../../ui';
import { RollField } from '../panels/RollField';
import { NotLoaded } from '../common/Loaded';
import { useLive, useLoft, useWatched } from '../common/loft';
import type { ScreenProps } from '../routes';
import { useDrawings } from './drawings/useDrawings';
import { Example } from './Example';
import { ImportFrame } from './ImportFrame';
import { useChoices, useIntake } from './intake';
import { openQuestion } from './ListQuestions';
import { PanelQuestions } from './PanelQuestions';
import { FIRST_CHOICES, openPanels, usePanelReading } from './panelReading';

const EXAMPLES = {
  metric: [
    ['Code', 'Qty', 'Width', 'Length'],
    ['Top', '2', '137 cm', '3.2 m'],
    ['Valance', '1', '25 cm', '4.1 m'],
  ],
  imperial: [
    ['Code', 'Qty', 'Width', 'Length'],
    ['Top', '2', '54 in', '126 in'],
    ['Valance', '1', '9½ in', '160 in'],
  ],
};

function Guide() {
  const { system } = useUnits();
  return (
    <>
      <Card>
        <Text variant="heading" level={2}>
          From a design
        </Text>
        <Text>A DXF or SVG from CAD or a pattern program, or Sailcut’s Export development.</Text>
      </Card>
      <Card>
        <Text variant="heading" level={2}>
          From a cut list
        </Text>
        <Text>An Excel, OpenDocument or CSV file, or cells copied from a spreadsheet.</Text>
        <Example rows={EXAMPLES[system]} />
      </Card>
    </>
  );
}

interface Arrival {
  panel: PanelDraft;
  /** As the file has it, before any renumbering. */
  given: string;
}

function PanelItem({ panel, given, rollWidth }: Arrival & { rollWidth: Length | undefined }) {
  const { system } = useUnits();
  const tooWide = rollWidth !== undefined && !fitsAcross(panel, rollWidth);
  const seam = `+ ${formatAllowance(panel.seamAllowance, system)} seam`.replaceAll(' ', '\u00a0');
  const allowance = panel.seamAllowance > 0 ? ` ${seam}` : '';
  return (
    <Row
      title={panel.code}
      subtitle={describeSize(panel, system) + allowance}
      leading={<OutlineThumb panel={panel} width={72} height={52} />}
    >
      {(tooWide || given !== panel.code) && (
        <Inline>
          {tooWide && <Tag tone="danger" label="Wider than roll" />}
          {given !== panel.code && <Tag tone="warning" label={`${given} is taken`} />}
        </Inline>
      )}
    </Row>
  );
}

function arrivalsOf(drafts: readonly PanelDraft[], taken: ReadonlySet<string>, skipTaken: boolean) {
  const fresh = drafts.filter(({ code }) => !taken.has(codeKey(code)));
  const wanted = skipTaken ? fresh : drafts;
  return {
    arrivals: withDistinctCodes(wanted, taken).map((panel, index): Arrival => ({
      panel,
      given: wanted[index]?.code ?? '',
    })),
    clashes: drafts.length - fresh.length,
    widest: maxBy(wanted, cutWidth),
  };
}

export const ImportPanelsScreen = observer(function ImportPanelsScreen({
  route,
  navigation,
}: ScreenProps<'ImportPanels'>) {
  const { projectId } = route.params;
  const loft = useLoft();
  const project = useLive('projectById', projectId);
  const codes = useWatched(useMemo(() => liveCodes(loft, projectId), [loft, projectId]));
  const [rollId, setRollId] = useState<string | null>(null);
  const rollWidth = useLive('rollDetail', rollId ?? '').value?.width;
  const [skipTaken, setSkipTaken] = useState(false);

  const intake = useIntake(openPanels);
  const { list, drawings: drawingFiles } = intake.opened ?? {};
  const [choices, choose] = useChoices(intake.source, FIRST_CHOICES);
  const listReading = usePanelReading(list, choices);
  const drawings = useDrawings(drawingFiles, {
    addFile: intake.addFile,
    cancel: intake.clear,
  });
  const reading = drawings?.reading ?? listReading;
  const [drafts, taken] = [reading.value?.drafts, codes.value];
  const { arrivals, clashes, widest } = useMemo(
    () => arrivalsOf(drafts ?? [], taken ?? new Set(), skipTaken),
    [drafts, taken, skipTaken],
  );

  if (!project.value) return <NotLoaded live={project} what="Project" />;

  return (
    <ImportFrame
      {...{ intake, reading }}
      waitsFor={drawings ? drawings.waitsFor : openQuestion(listReading.value, choices)}
      title="Import panels"
      subtitle={project.value.name}
      noun="panel"
      guide={<Guide />}
      items={arrivals}
      count={arrivals.length}
      renderItem={(arrival) => <PanelItem {...arrival} rollWidth={rollWidth} />}
      add={() =>
        commands.addPanels(
          projectId,
          arrivals.map(({ panel }) => ({ ...panel, rollId })),
        )
      }
      onAdded={() => navigation.popTo('Project', { id: projectId })}
    >
      {drawings?.preview}
      {list && <PanelQuestions {...{ list, choices, choose }} reading={listReading.value} />}
      {widest && !project.value.isQuote && (
        <RollField
          label="Roll"
          value={rollId}
          onChange={setRollId}
          panel={widest}
          several
          projectId={projectId}
        />
      )}
      {clashes > 0 && (
        <Toggle
          label={`Skip ${countOf(clashes, 'panel')} whose code is taken`}
          hint={skipTaken ? 'The project keeps the ones it has.' : 'Otherwise each is added with a new code.'}
          value={skipTaken}
          onChange={setSkipTaken}
        />
      )}
    </ImportFrame>
  );
});
