import { unitNamed } from '../src/domain/lengths';
import {
  choicesFor,
  noOutlines,
  openDesigns,
  panelsOf,
  select,
  traceDesigns,
  wordsOf,
} from '../src/files/designs';
import type { Doubt, DrawingUnit, Figure, Selection, Tracing } from '../src/files/designs';
import type { InputFile } from '../src/files/input';
import { atOnce } from '../src/geometry/steps';

/** The options of `read` that answer the questions which the app's preview would ask of a drawing. */
export const DRAWING_OPTIONS = {
  unit: { type: 'string' },
  size: { type: 'string' },
  border: { type: 'string' },
  divided: { type: 'string' },
  gap: { type: 'string' },
} as const;

type Values = Partial<Record<keyof typeof DRAWING_OPTIONS, string>>;

/** The first answer takes an outline as a panel. */
const ANSWERS: Record<Doubt, [string, string]> = {
  border: ['panel', 'skip'],
  divided: ['one', 'several'],
  gap: ['close', 'skip'],
};

const optionFor = (kind: string, answers: string[]) => `--${kind} ${answers.join('|')}`;

export const DRAWING_USAGE = [
  'DRAWING... [--unit U] [--size S]',
  ...Object.entries(ANSWERS).map(([kind, answers]) => `[${optionFor(kind, answers)}]`),
].join(' ');

function unitIn(text: string | undefined): DrawingUnit | undefined {
  const unit = text === 'px' || text === 'pt' ? text : unitNamed(text ?? '');
  if (text !== undefined && !unit)
    throw new Error(`“${text}” is not a unit. Add --unit with mm, cm, m, in, ft, yd, px or pt.`);
  return unit;
}

/** An answer can uncover further questions, as when a border holds a panel with windows. */
function answered(tracings: readonly Tracing[], values: Values): Selection {
  const picks = new Map<Figure, boolean>();
  for (;;) {
    const selection = select(tracings, picks);
    const question = selection.questions.find(({ isOpen }) => isOpen);
    if (!question) return selection;
    const { kind, figures } = question;
    const answer = ANSWERS[kind].indexOf(values[kind] ?? '');
    if (answer < 0)
      throw new Error(`${wordsOf(question, 'metric').ask} Add ${optionFor(kind, ANSWERS[kind])}.`);
    for (const figure of figures) picks.set(figure, answer === 0);
  }
}

export function readDrawings(files: InputFile[], values: Values) {
  const [unit, { size }] = [unitIn(values.unit), values];
  const designs = atOnce(openDesigns(files));
  const { lacksUnit, lacksSize, units, sizes, samples } = choicesFor(designs);
  if (lacksUnit && !unit)
    throw new Error(`This drawing does not say which unit it uses. Add ${optionFor('unit', units)}.`);
  if (lacksSize && !size) throw new Error(`This drawing has several sizes. Add ${optionFor('size', sizes)}.`);
  if (size !== undefined && !sizes.includes(size))
    throw new Error(`This drawing has no size “${size}”. Its sizes are: ${sizes.join(', ') || 'none'}.`);

  const tracings = atOnce(traceDesigns(designs, { unit, size }));
  const { drafts, notices, faults } = atOnce(panelsOf(tracings, answered(tracings, values), 'metric'));
  for (const fault of faults.values()) throw fault;
  if (drafts.length === 0) throw noOutlines();
  if (sizes.length > 0 && !size)
    notices.push(`Read in size ${samples.join(' and ')}. For another, add ${optionFor('size', sizes)}.`);
  return { drafts, notices };
}
