import { useMemo, type ReactNode } from 'react';
import type { PanelDraft } from '../../../domain/records';
import { choicesFor, noOutlines, openDesigns, panelsOf, select, traceDesigns } from '../../../files/designs';
import type { Figure, Picks } from '../../../files/designs';
import type { InputFile, Refusal } from '../../../files/input';
import { stage } from '../../../geometry/steps';
import { Button, Card, Inline, ProgressBar, Text, useUnits } from '../../../ui';
import { useChoices } from '../intake';
import { DrawingPicture } from './DrawingPicture';
import { OutlineList } from './OutlineList';
import { pictureOf } from './picture';
import { DoubtQuestion, FileQuestions, type Choices } from './Questions';
import { useSteps } from './useSteps';

export interface DrawingActions {
  addFile: () => void;
  /** Drops the files, when the person cancels the reading. */
  cancel: () => void;
}

export interface Drawings {
  /** It always has a value, because `preview` shows the progress of the reading. */
  reading: {
    value: { drafts: PanelDraft[]; notices: string[]; badRows: never[] };
    refusal?: Refusal;
    busy: boolean;
  };
  /** What the person must do before the panels can be added, as the label of the button that adds them. */
  waitsFor: string | undefined;
  /** The drawing and its questions, which stand above the panels. */
  preview: ReactNode;
}

const NO_PANELS = { drafts: [], notices: [], badRows: [] };
const NO_CHOICES: Choices = {};
const NO_PICKS: { picks: Picks } = { picks: new Map() };

/** Parses the files, traces them in the unit and size that are chosen, and makes panels of the outlines picked. */
function useReadingOf(files: InputFile[] | undefined) {
  const { system } = useUnits();
  const opening = useSteps(useMemo(() => (files ? () => openDesigns(files) : null), [files]));
  const designs = opening.value;
  const offered = useMemo(() => designs && choicesFor(designs), [designs]);
  const [choices, choose] = useChoices(designs, NO_CHOICES);
  const lacking =
    offered?.lacksUnit && !choices.unit ? 'unit' : offered?.lacksSize && !choices.size ? 'size' : null;

  const tracing = useSteps(
    useMemo(() => {
      if (!designs || lacking) return null;
      return function* () {
        const tracings = yield* stage(0, 0.9, traceDesigns(designs, choices));
        return { tracings, picture: yield* stage(0.9, 1, pictureOf(tracings)) };
      };
    }, [designs, lacking, choices]),
  );
  const { tracings, picture } = tracing.value ?? {};
  const [{ picks }, setPicks] = useChoices(tracings, NO_PICKS);
  const selection = useMemo(() => tracings && select(tracings, picks), [tracings, picks]);
  const drafting = useSteps(
    useMemo(
      () => (tracings && selection ? () => panelsOf(tracings, selection, system) : null),
      [tracings, selection, system],
    ),
  );

  // After a tap the panels stay as they were until the new ones are ready, so that the screen does not jump.
  const panels = selection && (drafting.busy ? drafting.last : drafting.value);
  const stages = [opening, tracing, drafting];
  const current = stages.findIndex(({ busy }) => busy);
  const [fault] = panels?.faults.values() ?? [];
  const isEmpty = selection?.candidates.length === 0;
  return {
    ...{ offered, choices, choose, lacking, picture, picks, setPicks, selection, panels, fault },
    busy: current >= 0,
    share: (current + (stages[current]?.share ?? 0)) / stages.length,
    refusal: stages.find(({ refusal }) => refusal)?.refusal ?? (isEmpty ? noOutlines() : fault),
  };
}

/** Reads the drawings that were picked. It gives nothing while `files` is undefined. */
export function useDrawings(files: InputFile[] | undefined, actions: DrawingActions): Drawings | undefined {
  const read = useReadingOf(files);
  const { offered, choices, picture, picks, selection, panels, busy, refusal } = read;
  const value = useMemo(() => (panels ? { ...panels, badRows: [] } : NO_PANELS), [panels]);
  if (!files) return undefined;

  const pick = (figures: readonly Figure[], isPanel: boolean) =>
    read.setPicks({ picks: new Map([...picks, ...figures.map((figure) => [figure, isPanel] as const)]) });
  const onToggle = (figure: Figure) => pick([figure], !selection?.panels.includes(figure));
  const isReading = busy && !panels;
  const waits = [
    isReading && 'Reading…',
    read.lacking && `Choose the ${read.lacking} first`,
    selection?.questions.some(({ isOpen }) => isOpen) && 'Answer the question first',
    read.fault && 'Leave out what cannot be cut',
  ];

  return {
    reading: { value, refusal, busy },
    waitsFor: waits.find((words) => typeof words === 'string'),
    preview: (
      <>
        {offered && <FileQuestions {...{ offered, choices }} choose={read.choose} />}
        {isReading && (
          <Card>
            <Text variant="strong">Reading the drawing</Text>
            <ProgressBar value={read.share} label="Reading the drawing" color="accent" />
            <Button variant="quiet" label="Cancel" name="Cancel the reading" onPress={actions.cancel} />
          </Card>
        )}
        {!isReading && picture && selection && (
          <>
            <DrawingPicture {...{ picture, selection, panels, onToggle }} />
            {selection.questions.map((question) => (
              <DoubtQuestion key={question.kind} {...{ question, picks, pick }} />
            ))}
            {selection.candidates.length > 0 && (
              <Text variant="detail">Tap an outline to include it or leave it out.</Text>
            )}
          </>
        )}
        {!isReading && (
          <Inline>
            {selection && selection.candidates.length > 0 && (
              <OutlineList {...{ selection, panels, onToggle }} />
            )}
            <Button variant="quiet" compact icon="file" label="Add another file" onPress={actions.addFile} />
          </Inline>
        )}
      </>
    ),
  };
}
