import { formatAllowance, mm, type UnitSystem } from '../../domain/lengths';
import type { PanelDraft } from '../../domain/records';
import { codeKey, countOf, joined, nameSome, tidyLine, withSuffix } from '../../domain/text';
import { LIMITS, textProblem } from '../../domain/validation';
import { inStages } from '../../geometry/steps';
import type { Steps } from '../../longWork';
import { numbered } from '../codes';
import { isGarbled, Refusal } from '../input';
import { checkCount, type Doubt, type Figure, type Tracing } from './design';
import { cutoutOf, draftOf, mirrored, type Cutout } from './draft';

/** The figures that the person has included or left out. */
export type Picks = ReadonlyMap<Figure, boolean>;

/** All the figures that have one kind of doubt, which one answer settles. */
export interface Question {
  kind: Doubt;
  figures: Figure[];
  isOpen: boolean;
}

export interface Selection {
  panels: Figure[];
  /** What a person could want as a panel, whether or not it is one now. */
  candidates: Figure[];
  questions: Question[];
  /** Outlines that lie in no panel, and were left out without a word from the person. */
  passedOver: Figure[];
}

/** Decides which figures are panels. One that is in doubt is not, until it has been picked. */
export function select(tracings: readonly Tracing[], picks: Picks): Selection {
  const [panels, passedOver, doubted]: [Set<Figure>, Figure[], Figure[]] = [new Set(), [], []];
  const [candidates, visited] = [new Set<Figure>(), new Set<Figure>()];
  function offer(figure: Figure): void {
    const { doubt, isLikely } = figure;
    const pick = picks.get(figure);
    candidates.add(figure);
    if (doubt) doubted.push(figure);
    if (doubt && pick === false) doubt.instead.forEach(offer);
    else if (pick === undefined && !isLikely) passedOver.push(figure);
    else if (pick ?? !doubt) panels.add(figure);
    lookInto(figure);
  }
  function lookInto(figure: Figure): void {
    if (visited.has(figure)) return;
    visited.add(figure);
    if (picks.get(figure)) panels.add(figure);
    if (figure.isLikely) candidates.add(figure);
    figure.inner.forEach(lookInto);
  }
  for (const { figures } of tracings) figures.forEach(offer);

  const questions = (['gap', 'border', 'divided'] as const).flatMap((kind) => {
    const figures = doubted.filter(({ doubt }) => doubt?.kind === kind);
    return figures.length > 0 ? { kind, figures, isOpen: figures.some((figure) => !picks.has(figure)) } : [];
  });
  return { panels: [...panels], candidates: [...candidates], questions, passedOver };
}

/** What a question asks, and its answers: the first takes the outlines as panels, and the second does not. */
export function wordsOf({ kind, figures }: Question, system: UnitSystem) {
  const [isOne, count] = [figures.length === 1, countOf(figures.length, 'outline')];
  if (kind === 'border')
    return {
      ask: isOne
        ? 'Is the outer line a border, or a panel with windows?'
        : `Are ${count} borders, or panels with windows?`,
      answers: isOne ? ['A panel', 'A border'] : ['Panels', 'Borders'],
    };
  if (kind === 'divided')
    return {
      ask: `Lines run right across ${isOne ? 'an outline. Is it' : `${count}. Is each`} one panel, or several?`,
      answers: ['One panel', 'Several'],
    };
  const widest = figures.reduce((most, { doubt }) => Math.max(most, doubt?.gapMm ?? 0), 0);
  const gap = formatAllowance(mm(Math.ceil(10 * widest) / 10), system);
  return {
    ask: isOne
      ? `An outline is not closed: it has a gap of ${gap}. Close it with a straight line?`
      : `${count} are not closed: the widest gap is ${gap}. Close them with straight lines?`,
    answers: isOne ? ['Close it', 'Leave it out'] : ['Close them', 'Leave them out'],
  };
}

/** These are not names: default layers and groups, unnamed blocks, which start with a star, and text with format codes. */
const isName = (name: string) =>
  !/^0?$|^(g|surface)\d+$|^fs-|^\*|\\|%%|^(layer|ebene|calque|capa|cut|default|page|hatching)[\d _-]*$/i.test(
    name,
  ) &&
  !isGarbled(name) &&
  !textProblem(name, LIMITS.code);

/** Names the panels from the first source that gives each of them a different name, or else numbers them. */
function codesOf(panels: readonly Figure[]): Map<Figure, string> {
  const unnamed = panels.filter(({ code }) => !code);
  const source = (unnamed[0]?.names ?? []).findIndex((_, index) => {
    const names = unnamed.map((panel) => tidyLine(panel.names?.[index] ?? ''));
    return names.every(isName) && new Set(names.map(codeKey)).size === names.length;
  });
  const nameOf = ({ code, names }: Figure) => tidyLine(code ?? names?.[source] ?? '');
  return new Map(panels.map((panel, index) => [panel, nameOf(panel) || numbered(index)]));
}

function draftsOf({ copies, notes }: Figure, cutout: Cutout, name: string): PanelDraft[] {
  const { asDrawn = 1, mirrored: turnedOver = 0 } = copies ?? {};
  const count = asDrawn + turnedOver;
  const otherHand = turnedOver > 0 ? mirrored(cutout) : cutout;
  return Array.from({ length: count }, (_, index) => {
    const code = withSuffix(name, count > 1 ? `-${index + 1}` : '', LIMITS.code);
    const words = joined([!code.startsWith(name) && name, index >= asDrawn && 'Mirrored', notes]);
    return draftOf(index < asDrawn ? cutout : otherHand, code, words.slice(0, LIMITS.notes));
  });
}

export interface Panels {
  drafts: PanelDraft[];
  notices: string[];
  /** The name of each figure that is a panel. */
  codes: Map<Figure, string>;
  /** The figures that cannot be cut, each with the reason. Nothing should be added while there are any. */
  faults: Map<Figure, Refusal>;
}

/** A tap changes one figure, so the others are not worked out again. */
const cutouts = new WeakMap<Figure, Cutout>();

export function* panelsOf(
  tracings: readonly Tracing[],
  { panels, passedOver }: Selection,
  system: UnitSystem,
): Steps<Panels> {
  checkCount(panels.reduce((sum, { copies }) => sum + (copies ? copies.asDrawn + copies.mirrored : 1), 0));
  const codes = codesOf(panels);
  const faults = new Map<Figure, Refusal>();
  const drafts = yield* inStages([...codes], function* ([figure, code]) {
    try {
      const cutout = cutouts.get(figure) ?? (yield* cutoutOf(figure, code, system));
      cutouts.set(figure, cutout);
      return draftsOf(figure, cutout, code);
    } catch (error) {
      if (!(error instanceof Refusal)) throw error;
      faults.set(figure, error);
      return [];
    }
  });

  const crowded = [...codes].flatMap(([figure, code]) => (cutouts.get(figure)?.marksLost ? code : []));
  const notices = [
    passedOver.length > 0 &&
      `Left out: ${countOf(passedOver.length, 'outline')} unlikely to be cut, such as lettering or lines on a layer for marks.`,
    crowded.length > 0 &&
      `Left out: some of the marks on ${nameSome(crowded)}, since there are too many to keep.`,
    ...tracings.flatMap((tracing) => tracing.notices),
  ].filter((notice) => notice !== false);
  return { drafts: drafts.flat(), notices, codes, faults };
}

export const noOutlines = () =>
  new Refusal(
    'This drawing shows no closed outlines. Turn their layers on, close each one, and export again.',
  );
