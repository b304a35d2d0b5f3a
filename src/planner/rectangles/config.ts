// The tuned settings of the rectangle search, to which the notes in ../config.ts apply too.
// A problem is "tight" if its boxes can fit with almost no waste, and "loose" if they cannot.

/** The beam search. */
export const BEAM = {
  /** The most partial packings kept at each depth. More finds better packings, and pauses for longer. */
  maxWidth: 4000,
  /** The limit on beam width times depth. More lets big problems use wide beams, and takes more memory. */
  maxNodes: 2 ** 18,
  /** Extra moves shortlisted in case of duplicates, as a share of the width. More keeps the beam fuller. */
  spareMoves: 0.25,
  /** This many finished packings are measured to find the lowest. More takes longer. */
  finalists: 8,
  /** The most cells in the table of fillable widths. More predicts waste better, and starts more slowly. */
  maxWidthCells: 2048,
  /** The lower bound rounds widths to at most this many parts of the strip. More can end a search sooner. */
  maxBoundParts: 6,
  /** Loose problems with fewer boxes than this may leave a usable valley empty. More slows bigger ones. */
  skipValleysBelow: 40,
  /** The chance that a run on such a problem tries that. More tries more packings, each more slowly. */
  skipValleysChance: 0.5,
};

/** What the beam prefers on a tight problem. A weight of 1 equals wasting the area of an average box. */
export const TIGHT_WEIGHTS = {
  /** The reward for a box's area. More places large boxes earlier. */
  area: 0.05,
  /** The reward for its width squared. More places wide boxes earlier. */
  width: 0.016,
  /** The reward for its height squared. More places tall boxes earlier. */
  height: 0.03,
  /** The reward for its learned price. More places boxes that have caused waste earlier. */
  price: 0,
  /** The largest share by which chance alters the reward for a box's size. More varies the runs. */
  noise: 0.2,
  /** The cost of one more segment in the skyline. More prefers a level skyline. */
  roughness: 0.22,
  /** The cost of a box's area above the lower wall of its valley. More prefers even rows. */
  overshoot: 0,
  /** The chance that a run fills the narrowest valley first. Otherwise it fills the lowest. */
  narrowestFirst: 1,
  /** The chance that a run tries each box at both sides of a valley. More is slower and more thorough. */
  bothSides: 0.25,
};

/** The same weights for a loose problem, where it matters most which boxes share a row. */
export const LOOSE_WEIGHTS = {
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

/** With straight cuts, a box that stands above its neighbours raises the whole band. */
export const STRAIGHT_CUT_WEIGHTS = { ...LOOSE_WEIGHTS, roughness: 0.055, overshoot: 0.1, narrowestFirst: 0 };

/** How weights become the costs of one run of the beam. */
export const BEAM_COSTS = {
  /** Costs are whole numbers, and an average box's area is this many. More is finer, but can overflow. */
  pointsPerBox: 4096,
  /** Each run scales a weight by up to this factor either way. More varies the runs. */
  weightSpread: 2,
  /** The share of predicted waste that counts as a cost. More avoids widths that are hard to fill. */
  likelyWasteShare: 0.9,
  /** The cost of a valley's worse side, as a share of `roughness`. More uses that side less. */
  otherSideShare: 0.25,
  /** How far one packing moves a box's price. More learns faster, and less steadily. */
  priceLearningRate: 0.03,
  /** The share of its area that is added to the last box's price. More moves late boxes forward. */
  latenessCharge: 0.07,
};

/** Four strategies take turns. A larger `share` gives one more of the work, and a wider beam is slower. */
export const STRATEGIES = {
  /** The beam starts at `firstWidth`, and is multiplied by `growth` on each turn. */
  aimAtBound: { share: { loose: 0.02, tight: 0.27 }, firstWidth: 2, growth: 1.7 },
  /** It aims at most 1/`gapParts` of the way to the bound. A failure multiplies the width by `growth`. */
  aimLower: { share: { loose: 0.22, tight: 0.55 }, firstWidth: 2, growth: 1.3, gapParts: 10 },
  repackEnd: {
    share: { loose: 0.5, tight: 0.15 },
    /** The beam starts this wide, and gains that width again every `turnsToWiden` turns. */
    firstWidth: { loose: 10, tight: 20 },
    turnsToWiden: 200,
    /** It removes `minBoxes` and up to `extraBoxes` more. More changes more, but succeeds less often. */
    minBoxes: 6,
    extraBoxes: { loose: 33, tight: 50 },
    /** The chance that an equal height is accepted. More wanders further, but gains less often. */
    equalHeightChance: 0.35,
    /** More moves wasteful bands more surely to the end, where they are packed again. */
    wastePull: 2,
  },
  learnPrices: {
    share: { loose: 0.8, tight: 0.002 },
    /** With fewer boxes than this the loose share shrinks, since one wide beam sees most choices. */
    fullShareBoxes: 80,
    /** The beam gains 1 in width every this many turns. More keeps the turns short. */
    turnsToWiden: 5,
    /** The ceiling, as a multiple of the best height. More fails less often, but prunes less. */
    headroom: 1.2,
  },
};

/** How the packer judges tightness, from 0 to 1. Raising a `min` or the range calls fewer problems tight. */
export const TIGHTNESS = {
  /** The estimate before there is any evidence. More favours the tight settings at first. */
  initial: 0.5,
  /** A tight problem's boxes must cover this share of the strip up to the lower bound. */
  minDensity: 0.98,
  /** Evidence rises from 0 to 1 as the share placed without waste passes `minPlaced` by `placedRange`. */
  minPlaced: 0.45,
  placedRange: 0.3,
};

/** Annealing a slicing tree, which lays boxes round flaws. */
export const ROUND_FLAWS = {
  /** The first round tries this many changes per piece, and each round multiplies that by `roundGrowth`. */
  triesPerPiece: 3,
  roundGrowth: 1.25,
  /** The packing that ignores flaws gets this share of the annealing's work. More gives better starts. */
  packingShare: 1,
  /** Temperatures, as shares of the length per piece. Higher ones accept more changes that add length. */
  startTemperature: 0.1,
  endTemperature: 0.005,
  /** The cost of the boxes' mean distance from the start, beside the length. More closes holes sooner. */
  earlinessWeight: 0.3,
  /** The chances that a node is flipped where it is, or swapped. Otherwise it is moved. */
  flipChance: 0.15,
  swapChance: 0.35,
};
