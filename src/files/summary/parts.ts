import { dayOf, formatDay } from '../../domain/days';
import { formatCount } from '../../domain/lengths';
import type { Owner, SummaryProject, SummaryRoll, SummarySource } from './source';
import { groupSections, wholeOf, type Section } from './sections';

/** This is about a hundred pages. iOS draws a whole PDF on its main thread, and cannot be interrupted. */
const PART_LINES = 5000;

/** One PDF of a summary. */
export interface SummaryPart {
  /** The parts are numbered from 1. */
  number: number;
  partCount: number;
  projects: Section<SummaryProject>[];
  rolls: Section<SummaryRoll>[];
  /** Sentences that say which records the part holds. */
  covers: string;
}

const span = (from: number, count: number, total: number) =>
  `${formatCount(from + 1)}${count > 1 ? ` to ${formatCount(from + count)}` : ''} of ${formatCount(total)}`;

function describe<Of extends Owner>(
  sections: readonly Section<Of>[],
  all: readonly Of[],
  words: { owner: string; rows: string; nameOf: (owner: Of) => string },
): string[] {
  const [first, last] = [sections[0], sections.at(-1)];
  if (!first || !last) return [];
  const { owner, from, count } = first;
  const places = span(all.indexOf(owner), sections.length, all.length);
  if (first !== last)
    return [`${words.owner}s ${places}, from ${words.nameOf(owner)} to ${words.nameOf(last.owner)}.`];
  const rows = count < owner.rowCount ? `, ${words.rows} ${span(from, count, owner.rowCount)}` : '';
  return [`${words.owner} ${places}: ${words.nameOf(owner)}${rows}.`];
}

const PROJECT_WORDS = {
  owner: 'Project',
  rows: 'panels',
  nameOf: ({ name, createdAt }: SummaryProject) => `${name} (added ${formatDay(dayOf(createdAt))})`,
};
const ROLL_WORDS = { owner: 'Roll', rows: 'ledger entries', nameOf: ({ label }: SummaryRoll) => label };

type AnySection = Section<SummaryProject | SummaryRoll>;
const isProject = (section: AnySection): section is Section<SummaryProject> => 'name' in section.owner;
const isRoll = (section: AnySection): section is Section<SummaryRoll> => !isProject(section);

/** Divides a summary into one or more parts, so that every record is in exactly one. */
export function partsOf(source: SummarySource, mostLines = PART_LINES): SummaryPart[] {
  const groups = groupSections([...source.projects, ...source.rolls].map(wholeOf), mostLines);
  return (groups.length ? groups : [[]]).map((group: AnySection[], index, { length }) => {
    const [projects, rolls] = [group.filter(isProject), group.filter(isRoll)];
    const covers = [
      ...describe(projects, source.projects, PROJECT_WORDS),
      ...describe(rolls, source.rolls, ROLL_WORDS),
    ];
    return { number: index + 1, partCount: length, projects, rolls, covers: covers.join(' ') };
  });
}
