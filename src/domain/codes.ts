import { uniqBy } from 'es-toolkit/array';

// Two jobs may each have a P1, so panels from several jobs are named with their job.

export interface JobPanel {
  code: string;
  projectId: string;
  projectName: string;
}

/** Each job's name by its id. Jobs that share a name are numbered. */
function jobNamesOf(panels: readonly JobPanel[]): Map<string, string> {
  const seen = new Map<string, number>();
  return new Map(
    uniqBy(panels, (panel) => panel.projectId).map(({ projectId, projectName }) => {
      const count = (seen.get(projectName) ?? 0) + 1;
      seen.set(projectName, count);
      return [projectId, count > 1 ? `${projectName} #${count}` : projectName];
    }),
  );
}

const namedBy = (jobs: Map<string, string>) => (panel: JobPanel) =>
  jobs.size > 1 ? `${panel.code} (${jobs.get(panel.projectId)})` : panel.code;

/** Gives a function that names one of these panels: `P1`, or `P1 (Cushions port bow)`. */
export const codesOf = (panels: readonly JobPanel[]) => namedBy(jobNamesOf(panels));

/** The same for a diagram, which has room only for the first word that is in no other job's name: `P1 (bow)`. */
export function shortCodesOf(panels: readonly JobPanel[]) {
  const jobs = [...jobNamesOf(panels)].map(([id, name]) => ({ id, name, words: name.split(' ') }));
  const ownWord = (job: (typeof jobs)[number]) =>
    job.words.find((word) => jobs.every((other) => other === job || !other.words.includes(word)));
  return namedBy(new Map(jobs.map((job) => [job.id, ownWord(job) ?? job.name])));
}
