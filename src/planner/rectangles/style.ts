import type { Attempt } from './attempt';
import type { Box } from './strip';

/** What a beam cares about. Weights are relative to wasting the area of an average box. */
export interface Style {
  /** The worth of a box's area, and of its width and height squared. Bulky boxes should go early. */
  area: number;
  width: number;
  height: number;
  /** The worth of a box's learned price. */
  price: number;
  /** The most that chance adds to or takes from the worth of a box's bulk, as a share of it. */
  noise: number;
  roughness: number;
  overshoot: number;
  /** The chance that an attempt fills the narrowest valley first, not the lowest. */
  narrowestFirst: number;
  /** The chance that an attempt tries boxes at both sides of a slot. */
  bothSides: number;
}

/** For boxes that can fit together with next to no waste. */
export const TIGHT: Style = {
  area: 0.05,
  width: 0.016,
  height: 0.03,
  price: 0,
  noise: 0.2,
  roughness: 0.22,
  overshoot: 0,
  narrowestFirst: 1,
  bothSides: 0.25,
};

/** For the usual cut list, where some waste is certain and the art is in who shares a row. */
export const LOOSE: Style = {
  area: 0.07,
  width: 0.005,
  height: 0.006,
  price: 1.35,
  noise: 0.1,
  roughness: 0.09,
  overshoot: 0.03,
  narrowestFirst: 0.2,
  bothSides: 0.1,
};

/** The same with straight cuts, where a box above its neighbours raises the whole band. */
export const LOOSE_STRAIGHT: Style = {
  ...LOOSE,
  roughness: 0.055,
  overshoot: 0.1,
  narrowestFirst: 0,
};

/** Costs are whole points, and the area of an average box is this many. */
const POINTS = 4096;

/** Each attempt scales a weight by up to this factor either way, so that no two search alike. */
const SPREAD = 2;

/** The share of waste that is only likely which counts, and of a step that a box's worse side costs. */
const LIKELY_WASTE = 0.9;
const OTHER_SIDE = 0.25;

/** What is known of each box, by its id. */
export interface Notes {
  /** A number that only like boxes share, scattered so that sums of them tell sets apart. */
  kinds: number[];
  /** The waste that the box tends to cause. */
  prices: number[];
}

/** One to one, and far from linear. */
function scatter(number: number): number {
  const product = Math.imul(number, 0x9e3779b1);
  return Math.imul(product ^ (product >>> 15), 0x85ebca6b);
}

export function notesOn(boxes: readonly Box[]): Notes {
  const notes: Notes = { kinds: [], prices: [] };
  const kindOfSize = new Map<string, number>();
  for (const { id, width, height, turnable } of boxes) {
    const size = `${width} ${height} ${turnable}`;
    if (!kindOfSize.has(size)) kindOfSize.set(size, scatter(kindOfSize.size + 1));
    notes.kinds[id] = kindOfSize.get(size)!;
    notes.prices[id] = 0;
  }
  return notes;
}

/** Draws the weights of one attempt at random around a style. */
export function drawWeights(
  style: Style,
  boxes: readonly Box[],
  { kinds, prices }: Notes,
  random: () => number,
): Pick<Attempt, 'wanted' | 'costs' | 'narrowestFirst'> {
  const about = (weight: number) => weight * POINTS * SPREAD ** (2 * random() - 1);
  const mean = (sizeOf: (box: Box) => number) =>
    boxes.reduce((sum, box) => sum + sizeOf(box), 0) / boxes.length;
  const meanArea = mean((box) => box.width * box.height);
  const waste = POINTS / meanArea;
  const forArea = about(style.area) / meanArea;
  const forWidth = about(style.width) / mean((box) => box.width) ** 2;
  const forHeight = about(style.height) / mean((box) => box.height) ** 2;
  const noise = style.noise * random();
  const roughness = Math.round(about(style.roughness)) | 0;

  return {
    wanted: boxes.map((box) => {
      const { id, width, height } = box;
      const bulk = forArea * width * height + forWidth * width * width + forHeight * height * height;
      const worth = bulk * (1 + noise * (2 * random() - 1)) + style.price * waste * prices[id]!;
      return { box, kind: kinds[id]!, worth: worth | 0 };
    }),
    narrowestFirst: random() < style.narrowestFirst,
    costs: {
      waste,
      likelyWaste: LIKELY_WASTE * waste,
      overshoot: style.overshoot * waste,
      roughness,
      otherSide: random() < style.bothSides ? Math.ceil(roughness * OTHER_SIDE) | 0 : 0,
    },
  };
}
