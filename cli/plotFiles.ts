import { mkdirSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { PLOT_FORMATS, plotFiles, type PlotFormat } from '../src/files/plots';
import type { Layout } from '../src/planner/types';
import { safeFileName } from '../src/platform/fileName';
import type { NamedProblem } from './jobsFile';

const pathOf = (folder: string, name: string, format: PlotFormat) =>
  join(folder, safeFileName(`${name}.${format}`));

/** Makes the folder before any time is spent searching, and refuses jobs that would overwrite each other's files. */
export function prepareFolder(folder: string, problems: readonly NamedProblem[]): void {
  const owners = new Map<string, string>();
  for (const { name } of problems) {
    const path = pathOf(folder, name, 'dxf');
    const owner = owners.get(path.toLowerCase());
    if (owner !== undefined) throw new Error(`Jobs "${owner}" and "${name}" would both write ${path}.`);
    owners.set(path.toLowerCase(), name);
  }
  mkdirSync(folder, { recursive: true });
}

/** Pieces are named P1, P2… in the order of the plans file's `placed`. */
export async function writePlots(
  folder: string,
  { name, problem }: NamedProblem,
  { placements, length }: Layout,
) {
  const pieces = placements.map((placement, index) => ({
    label: `P${index + 1}`,
    pattern: { cutLine: [...(problem.pieces[index]?.outline ?? [])], edges: [], marks: [] },
    placement,
  }));
  const layout = { lengthMm: length, widthMm: problem.width, pieces };
  for (const format of Object.keys(PLOT_FORMATS) as PlotFormat[])
    writeFileSync(pathOf(folder, name, format), (await plotFiles(layout, format)).join(''));
}
