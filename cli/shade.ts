import { readFileSync } from 'node:fs';
import { mapValues } from 'es-toolkit/object';

import { mm } from '../src/domain/lengths';
import { makeShadeSail } from '../src/patterns/shade/sail';

const USAGE = 'Usage: npm run -s loft -- shade SITES.json';

/** Lengths are in millimetres, and hollow and stretch are shares. */
export interface Site {
  name: string;
  distances: Record<string, number>;
  heights?: Record<string, number>;
  level?: boolean;
  takeOff: Record<string, number>;
  hollow: number;
  stretch: { along: number; across: number };
  hem: number;
  seam: number;
  clothWidth: number;
  seamsAlong?: string;
}

export function sailFor(site: Site, patchLayers = 0) {
  const lacking = (['distances', 'takeOff', 'hollow', 'stretch', 'hem', 'seam', 'clothWidth'] as const).find(
    (key) => site[key] === undefined,
  );
  if (lacking) throw new Error(`The site "${site.name}" has no "${lacking}".`);
  const distances = Object.entries(site.distances).map(
    ([name, length]) => [[...name].sort().join(''), mm(length)] as const,
  );
  const width = mm(site.clothWidth);
  return makeShadeSail(
    {
      corners: new Set(distances.flatMap(([name]) => [...name])).size,
      distances: Object.fromEntries(distances),
      heights: mapValues(site.heights ?? {}, mm),
      level: site.level ?? false,
      takeOffs: mapValues(site.takeOff, mm),
      hollowPercent: +(100 * site.hollow).toFixed(6),
      stretchAlongPercent: 100 * site.stretch.along,
      stretchAcrossPercent: 100 * site.stretch.across,
      hem: mm(site.hem),
      seam: mm(site.seam),
      seamsAlong: site.seamsAlong ?? null,
      spacing: 'equal',
      patchReach: mm(300),
      patchLayers,
    },
    { clothWidths: { body: width, patches: width, pockets: width, tapes: width }, system: 'metric' },
  );
}

export function patternFor(site: Site) {
  const sail = sailFor(site);
  if (!sail.ok) return { name: site.name, refused: sail.message, suspect: sail.suspect };
  const panels = sail.pieces.map(({ code, pattern }) => ({
    code,
    cutLine: pattern.cutLine,
    edges: pattern.edges.map(({ name, points }) => ({ name, points })),
  }));
  return { name: site.name, panels, notices: sail.notices };
}

/** Prints the cloths of each site in a file, or why it makes none. */
export async function shade([path, ...extra]: string[]): Promise<void> {
  if (!path || extra.length > 0) throw new Error(USAGE);
  const { sites } = JSON.parse(readFileSync(path, 'utf8')) as { sites?: Site[] };
  if (!Array.isArray(sites)) throw new Error(`${path} has no list of "sites".`);
  await new Promise((written) => process.stdout.write(`${JSON.stringify(sites.map(patternFor))}\n`, written));
}
