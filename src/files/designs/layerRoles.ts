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

/** The layers that are sizes. Two letters alone are not enough, since S and M may be for seams and marks. */
export function sizesAmong(layers: readonly string[]): string[] {
  const named = layers.filter((layer) => /^size[ _:-]*\S{1,8}$/i.test(layer));
  const lettered = layers.filter((layer) => /^(x{0,3}[sl]|m|[2-6]xl)$/i.test(layer));
  return named.length > 1 ? named : lettered.length > 2 ? lettered : [];
}
