import { uniq } from 'es-toolkit/array';
import { assembliesOf } from '../../data/queries/assemblies';
import { assemblyInputs, panelsOfJobs, rollsOfJob } from '../../data/queries/labels';
import type { ProjectDetail } from '../../data/queries/projects';
import type { Roll } from '../../data/schema';
import { NOTHING } from '../../domain/lengths';
import { pieceLabels, rollTag, type Label, type Labelled } from '../../files/labels/label';
import { plainLabelsPage } from '../../files/labels/plainPaper';
import type { Paper } from '../../files/paper';
import { between, type Progress } from '../../longWork';
import { linkTo } from '../../platform/printLink';
import type { Loft } from '../loft';
import { outletOf } from '../outlet';

/** Labels for those panels of these jobs that are wanted, or else for all of them. */
export async function labelsOf({ database, settings }: Loft, projectIds: string[], wanted?: Labelled[]) {
  const panels = await database.read(panelsOfJobs(uniq(projectIds)));
  return pieceLabels(wanted ?? panels, panels, settings.unitSystem, linkTo);
}

export const tagOf = ({ database, settings }: Loft, roll: Roll) =>
  rollTag(roll, database.environment.now(), settings.unitSystem, linkTo);

/** With no sheet they are printed on plain paper. */
export async function printLabels(
  loft: Loft,
  wanted: Label[],
  title: string,
  sheet: { paper: Paper; used: number } | null,
  progress?: Progress,
) {
  const outlet = outletOf(loft);
  const labels = outlet.labels(wanted);
  const making = between(progress, 0, 0.8);
  if (!sheet)
    return outlet.print(await plainLabelsPage(labels, title, making), title, between(progress, 0.8, 0.95));
  const { labelSheetPdf } = await import('./pdfs');
  const bytes = await labelSheetPdf(labels, { title, ...sheet }, making);
  await progress?.(1);
  await outlet.shareFile(`${title}.pdf`, bytes, 'application/pdf');
}

/** All that a job's ticket shows. */
export const readTicket = ({ database }: Loft, project: ProjectDetail) =>
  database.read(async (db, settings) => {
    const panels = await panelsOfJobs([project.id])(db);
    const rolls = (await rollsOfJob(project.id)(db)).map((roll) => ({
      ...roll,
      reserved: project.cloth.claims.find(({ rollId }) => rollId === roll.id)?.reserved ?? NOTHING,
      panelCount: panels.filter(({ rollId }) => rollId === roll.id).length,
    }));
    return {
      project,
      panels,
      rolls,
      assemblies: await assembliesOf(project.id)(db),
      inputs: await assemblyInputs(project.id)(db),
      link: linkTo(`projects/${encodeURIComponent(project.id)}`),
      system: settings.unitSystem,
      now: database.environment.now(),
    };
  });
