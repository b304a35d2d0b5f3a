import {
  wordsOf,
  type choicesFor,
  type DrawingUnit,
  type Figure,
  type Picks,
  type Question,
} from '../../../files/designs';
import { ChoiceChips, Segmented, useUnits } from '../../../ui';

export interface Choices {
  unit?: DrawingUnit;
  size?: string;
}

interface FileQuestionsProps {
  offered: ReturnType<typeof choicesFor>;
  choices: Choices;
  choose: (change: Choices) => void;
}

const sole = <Value,>(values: readonly Value[]) => (values.length === 1 ? values[0] : undefined);

/** The unit and the size, which come before any outline is known. */
export function FileQuestions({ offered, choices, choose }: FileQuestionsProps) {
  const { units, stated, lacksUnit, lacksSize, sizes, samples } = offered;
  const source = lacksUnit
    ? 'The drawing does not say.'
    : `Drawn in ${stated[0] === 'in' ? 'inches' : stated[0]}.`;
  return (
    <>
      {/* No one choice is right for files that state different units. */}
      {units.length > 0 && stated.length < 2 && (
        <Segmented
          label="Unit of the drawing"
          hint={lacksUnit && !choices.unit ? source : `${source} Check the sizes.`}
          options={units}
          value={choices.unit ?? sole(stated) ?? null}
          onChange={(unit) => choose({ unit })}
        />
      )}
      {sizes.length > 0 && (
        <ChoiceChips
          label="Size"
          hint={lacksSize ? undefined : `The pattern was drawn in size ${samples.join(' and ')}.`}
          options={sizes}
          value={choices.size ?? (lacksSize ? undefined : sole(samples)) ?? null}
          onChange={(size) => choose({ size })}
        />
      )}
    </>
  );
}

interface DoubtQuestionProps {
  question: Question;
  picks: Picks;
  pick: (figures: readonly Figure[], isPanel: boolean) => void;
}

export function DoubtQuestion({ question, picks, pick }: DoubtQuestionProps) {
  const { ask, answers } = wordsOf(question, useUnits().system);
  return (
    <Segmented
      label={ask}
      options={answers.map((label, index) => ({ label, value: index === 0 }))}
      value={sole([...new Set(question.figures.map((figure) => picks.get(figure)))]) ?? null}
      onChange={(isPanel) => pick(question.figures, isPanel)}
    />
  );
}
