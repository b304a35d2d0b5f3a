/**
 * Every setting that was chosen by tuning. A change here changes the layout that a seed gives, but never its
 * validity, so judge it with `npm run bench:planner`. docs/engineering/planner-search.md lists the sets used for tuning.
 * Modules copy their settings into constants when they load, because a look-up is slow without a JIT.
 */

/** How a search divides its time. One unit of work is about a microsecond without a JIT. */
export const SCHEDULE = {
  /** The work in one `Search.step()`. More searches slightly faster, but holds up the screen for longer. */
  stepWork: 1500,
  /** Steps of search between checks, per step that the last check took. Fewer shows gains sooner. */
  searchStepsPerCheckStep: 8,
  /** The check caches edges for up to this many pieces. More is faster, and takes more memory. */
  maxPiecesCached: 128,
  /** The beam pauses after this much work. Less keeps steps even, but each pause costs time. */
  beamPauseWork: 200,
  /** The separator pauses after this much work, with the same trade. */
  separatorPauseWork: 250,
  /** Packing bounding boxes gets one step in this many while it leads the nesting. More favours nesting. */
  boxesPeriodWhenLeading: 3,
  /** It gets one step in this many while it trails but could still win. */
  boxesPeriodWhenTrailing: 12,
  /** For rectangles round flaws, nesting gets only one step in this many while it trails. */
  nestingPeriodForRectangles: 4,
};

// Rectangles. A problem is "tight" if its boxes can fit with almost no waste, and "loose" if they cannot.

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

// Shapes.

/** The tables of no-fit polygons. Finer tables nest more closely, but take more time and memory. */
export const NO_FIT = {
  /** Entries, of two bytes each, on the first grid. Fewer makes the first nesting appear sooner. */
  firstEntries: 4e5,
  /** Entries on the finest grid. */
  maxEntries: 2.5e6,
  /** The smallest cell, in millimetres. */
  finestCell: 1 / 8,
  /** A cell under this many millimetres is resized to divide a millimetre. More keeps more exact fits. */
  snapCellBelow: 1.5,
  /** The most convex arches on one side of an outline. More follows its hollows more closely. */
  maxArches: 8,
  /** The sides of the polygon that rounds the gap at corners, a multiple of 4. More wastes less there. */
  discSides: 16,
  /** Compaction measures pairs within this many cells exactly. More is slower, and can gain a little. */
  exactWithinCells: 8,
};

/** The first arrangement. */
export const CONSTRUCTION = {
  /** Pieces wider than this share of the cloth go in single file. Less puts more pieces there. */
  wideShare: 0.55,
  /** Annealing tries this many moves per pair of them, up to `maxTries`. More is slower and better. */
  triesPerPair: 120,
  maxTries: 150_000,
  /** Temperatures, as shares of the cloth's width. Higher ones accept more moves that add length. */
  startTemperature: 0.1,
  endTemperature: 0.002,
  /** More makes annealing move shorter stretches of the file. */
  shortStretchBias: 3,
  /** The chance that a stretch is turned where it lies. Less moves more stretches elsewhere. */
  stayChance: 0.3,
  /** Other pieces are tried at the edges of this many lanes. More starts shorter, but later. */
  lanes: 8,
  /** How far the order strays from largest first. More makes restarts differ more. */
  orderNoise: 0.3,
};

/** Shrinking the strip. Each shrink is a share of the strip's length. */
export const SHRINK = {
  /** Exploration starts with this shrink. More reorders more pieces, but fails more often. */
  maxShrink: 0.02,
  /** Each failure multiplies the shrink by this. Less gives up a deep shrink sooner. */
  shrinkDecay: 0.55,
  /** Below this shrink, one end of the layout is turned round. More disrupts the layout sooner. */
  minShrink: 0.0015,
  /** Compression halves its shrink from the first to the last. A wider range gains a little, slowly. */
  firstCompression: 0.003,
  lastCompression: 0.0003,
  /** Exploration gives up after this many rounds without progress. More succeeds more, in fewer tries. */
  maxPatience: 160,
  /** Small problems wait only this many rounds per piece, because they gain more from restarts. */
  patiencePerPiece: 6,
  /** The same limit for compression, and for taking over a layout. */
  shortPatience: 25,
  /** A round is progress if it leaves under this share of the least overlap. More gives up later. */
  progressRatio: 0.98,
  /** The search starts afresh after this many failures in a row. More stays longer with one layout. */
  failuresBeforeRestart: 30,
  /** This many places are tried for splitting off the end to turn. More disturbs fewer pieces. */
  splitsTried: 12,
  /** The split keeps this share of the length from either end. More turns larger parts. */
  splitMargin: 0.1,
};

/** The penalty weights of guided local search. Faster growth leaves dead ends sooner, but settles less. */
export const PENALTIES = {
  /** Each round, an overlapping pair's weight gains this share of its base weight. */
  baseIncrease: 0.2,
  /** It also gains this share of itself. */
  growth: 0.18,
  /** The worst overlap gains this further share, and the others gain in proportion. */
  worstGrowth: 0.35,
  /** Every weight loses this share each round. More forgets old overlaps sooner. */
  decay: 0.035,
  /** Decay is applied once in this many rounds. More is faster, but less smooth. */
  roundsPerDecay: 8,
  /** A base weight grows with this power of each piece's area. More separates large pieces first. */
  areaPower: 0.28,
};

/** Moving one overlapping piece. Larger counts and chances find better moves, but make fewer of them. */
export const MOVES = {
  /** The most line searches in one descent. */
  maxSlides: 3,
  /** A descent stops if its first slide leaves this multiple of the cost to beat. More stops fewer. */
  firstSlideCutoff: 3,
  /** The same multiple for later slides. */
  laterSlideCutoff: 2,
  /** How far a near search looks, as shares of the piece's own size. More is slower. */
  nearAlong: 0.5,
  nearAcross: 0.45,
  /** The chance that another rotation is tried. */
  turnChance: 0.3,
  /** A far search tries this many lines over the whole strip. */
  farLines: 5,
  /** This share of those lines runs along the roll, and the rest run across it. */
  farAlongShare: 0.8,
  /** A piece searches far once it costs this share of its usual far place. More searches less often. */
  farThreshold: 0.75,
  /** How fast that usual cost falls and rises. Falling faster makes it follow the better finds. */
  farCostFall: 0.5,
  farCostRise: 0.1,
  /** A piece tries swaps once it costs this share of its usual far place. More swaps less often. */
  swapThreshold: 0.15,
  /** The mean number of swaps tried. */
  swaps: 1.7,
  /** Above 1, swaps favour partners of a similar size. */
  similarSizeBias: 1.8,
  /** Up to this many partners are drawn. More favours those that overlap too, and so also stand to gain. */
  partnerDraws: 4,
};

/** Splitting a big problem. Larger sections waste less at their ends, but take longer to nest. */
export const SECTIONS = {
  /** A problem is split beyond this size, provided that the sections stay long enough. */
  preferredSize: { kinds: 48, pieces: 128 },
  /** It is always split beyond this size. */
  maxSize: { kinds: 128, pieces: 256 },
  /** A section is long enough at this multiple of its mean piece's length. More makes fewer sections. */
  minLengthInPieces: 5,
  /** Pieces are dealt out this many at a time. More keeps neighbours, which share edges, together. */
  piecesPerDeal: 4,
  /** The work per piece on the first grid of an unsplit problem. More delays the fine grid. */
  coarseWork: 30_000,
  /** The work per piece in the first pass over the sections. More delays the later sections. */
  firstPassWork: 4000,
  /** Each pass does this many times the work of the last. More rebuilds the tables less often. */
  passGrowth: 3,
  /** Steps of packing a section's bounding boxes in the first pass. More favours rectangles. */
  boxSteps: 20,
};
