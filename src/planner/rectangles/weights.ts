import type { BeamSetup } from './beamSetup';
import { BEAM_COSTS, type TIGHT_WEIGHTS } from './config';
import type { Box } from './strip';

const { pointsPerBox, weightSpread, likelyWasteShare, otherSideShare } = BEAM_COSTS;

/** What is known of each box, by its id. */
export interface BoxStats {
  /** A hash that only boxes of the same size share. A sum of these hashes identifies a set of boxes. */
  kinds: number[];
  /** The waste that the box tends to cause. */
  prices: number[];
}

/** Scrambles an integer. No two integers give the same result. */
function hashOf(number: number): number {
  const product = Math.imul(number, 0x9e3779b1);
  return Math.imul(product ^ (product >>> 15), 0x85ebca6b);
}

export function statsOf(boxes: readonly Box[]): BoxStats {
  const stats: BoxStats = { kinds: [], prices: [] };
  const kindOfSize = new Map<string, number>();
  for (const { id, width, height, turnable } of boxes) {
    const size = `${width} ${height} ${turnable}`;
    if (!kindOfSize.has(size)) kindOfSize.set(size, hashOf(kindOfSize.size + 1));
    stats.kinds[id] = kindOfSize.get(size)!;
    stats.prices[id] = 0;
  }
  return stats;
}

/** Draws the box values and the costs for one run of the beam, at random around the given weights. */
export function drawWeights(
  weights: typeof TIGHT_WEIGHTS,
  boxes: readonly Box[],
  { kinds, prices }: BoxStats,
  random: () => number,
): Pick<BeamSetup, 'valuedBoxes' | 'costs' | 'narrowestFirst'> {
  const about = (weight: number) => weight * pointsPerBox * weightSpread ** (2 * random() - 1);
  const mean = (sizeOf: (box: Box) => number) =>
    boxes.reduce((sum, box) => sum + sizeOf(box), 0) / boxes.length;
  const meanArea = mean((box) => box.width * box.height);
  const waste = pointsPerBox / meanArea;
  const forArea = about(weights.area) / meanArea;
  const forWidth = about(weights.width) / mean((box) => box.width) ** 2;
  const forHeight = about(weights.height) / mean((box) => box.height) ** 2;
  const noise = weights.noise * random();
  const roughness = Math.round(about(weights.roughness)) | 0;

  return {
    valuedBoxes: boxes.map((box) => {
      const { id, width, height } = box;
      const bulk = forArea * width * height + forWidth * width * width + forHeight * height * height;
      const value = bulk * (1 + noise * (2 * random() - 1)) + weights.price * waste * prices[id]!;
      return { box, kind: kinds[id]!, value: value | 0 };
    }),
    narrowestFirst: random() < weights.narrowestFirst,
    costs: {
      waste,
      likelyWaste: likelyWasteShare * waste,
      overshoot: weights.overshoot * waste,
      roughness,
      otherSide: random() < weights.bothSides ? Math.ceil(roughness * otherSideShare) | 0 : 0,
    },
  };
}
