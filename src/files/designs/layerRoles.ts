import type { Mark } from '../../domain/pattern';

/** What a layer's name says of its lines. Notes are left off the panels, and a border is always asked about. */
export type Role = Mark['kind'] | 'note' | 'border';

const ROLES: [Role, string][] = [
  ['seam line', 'seam|sew|sewing|stitch|stitching'],
  ['grain line', 'grain|warp'],
  ['notch', 'notch|notche'],
  ['guide', 'mark|marking|pen|fold|bend|score|etch|engrave'],
  ['note', 'dim|dimension|text|annotation|hatch|hatching|defpoint|center|centre|construction'],
  ['border', 'border|frame|title|title ?block|sheet|page'],
];

/** The whole name must match, so that a piece called “Seam binding” is still a piece. */
const NAMES = ROLES.map(([role, words]) => ({ role, name: new RegExp(`^(${words})( ?line)?s?$`, 'i') }));

export const roleOf = (layer: string): Role | undefined =>
  NAMES.find(({ name }) => name.test(layer.replace(/[_-]/g, ' ')))?.role;
