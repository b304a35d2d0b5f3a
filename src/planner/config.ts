/**
 * The settings that were chosen by tuning. Those for rectangles are in rectangles/config.ts. A change here changes
 * the layout that a seed gives, but never its validity, so judge it with `npm run bench:planner`.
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

/** The tables of no-fit polygons. Finer tables nest more closely, but take more time and memory. */
export const NO_FIT = {
  /** Entries, of two bytes each, for each pair of poses and in all. Fewer lets nesting start sooner. */
  entriesPerPair: 900,
  minEntries: 1.6e6,
  maxEntries: 6e6,
  /** Entries for laying one piece again, which must not keep the user waiting. */
  layAgainEntries: 4e5,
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

/** A fresh arrangement, for when nesting starts again. */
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
  /** Nesting starts from a fresh arrangement that is within this of the filled layout. More does so more often. */
  freshAllowance: 0.015,
  /** Exploration starts with this shrink. More reorders more pieces, but fails more often. */
  maxShrink: 0.02,
  /** Shrinks are scaled down on a layout that wastes less than this share. More makes them smaller. */
  usualWaste: 0.12,
  /** Each failure multiplies the shrink by this. Less gives up a deep shrink sooner. */
  shrinkDecay: 0.62,
  /** Below this shrink, two large pieces are exchanged. More disrupts the layout sooner. */
  minShrink: 0.0025,
  /** Compression halves its shrink from the first to the last. A wider range gains a little, slowly. */
  firstCompression: 0.003,
  lastCompression: 0.0003,
  /** Exploration gives up after this many moves without progress. More succeeds more, in fewer tries. */
  maxPatience: 2400,
  /** Small problems wait only this many moves per piece, because they gain more from restarts. */
  patiencePerPiece: 50,
  /** The same limit for compression, and for taking over a layout. */
  shortPatience: 200,
  /** A round is progress if it leaves under this share of the least overlap. More gives up later. */
  progressRatio: 0.98,
  /** The search starts afresh after this many failures in a row. More stays longer with one layout. */
  failuresBeforeRestart: 30,
};

/** The penalty weights of guided local search. Faster growth leaves dead ends sooner, but settles less. */
export const PENALTIES = {
  /** Each round, an overlapping pair's weight gains this share of its base weight. */
  baseIncrease: 0.25,
  /** It also gains this share of itself. */
  growth: 0.15,
  /** The worst overlap gains this further share, and the others gain in proportion. */
  worstGrowth: 0.15,
  /** Every weight loses this share each round. More forgets old overlaps sooner. */
  decay: 0.06,
  /** Decay is applied once in this many rounds. More is faster, but less smooth. */
  roundsPerDecay: 8,
  /** A base weight grows with this power of each piece's area. More separates large pieces first. */
  areaPower: 0.28,
  /** Each overlap counts as deeper by this share of a mean piece's size. More gathers overlap in fewer pairs. */
  extraDepth: 0.02,
  /** Depth across is multiplied by this power of the pieces' slenderness. More parts more pairs along the roll. */
  slendernessPower: 1.2,
};

/** Moving one overlapping piece. Larger counts and chances find better moves, but make fewer of them. */
export const MOVES = {
  /** The most line searches in one descent. */
  maxSlides: 4,
  /** A descent stops if its first slide leaves this multiple of the cost to beat. More stops fewer. */
  firstSlideCutoff: 3,
  /** The same multiple for later slides. */
  laterSlideCutoff: 2,
  /** How far a near search looks, as shares of the piece's own size. More is slower. */
  nearAlong: 0.5,
  nearAcross: 0.55,
  /** The chance that another rotation is tried. */
  turnChance: 0.2,
  /** A far search tries this many lines over the whole strip. */
  farLines: 3,
  /** This share of those lines runs along the roll, and the rest run across it. */
  farAlongShare: 0.8,
  /** A piece searches far once it costs this multiple of its usual far place. More searches less often. */
  farThreshold: 1.3,
  /** How fast that usual cost falls and rises. Falling faster makes it follow the better finds. */
  farCostFall: 0.5,
  farCostRise: 0.1,
  /** A piece tries swaps once it costs this share of its usual far place. More swaps less often. */
  swapThreshold: 0.12,
  /** The mean number of swaps tried. */
  swaps: 1.8,
  /** The larger piece of a swap may cost this share of what both did. More gives up on fewer swaps. */
  largerShare: 0.7,
  /** Above 1, swaps favour partners of a similar size. */
  similarSizeBias: 2.4,
  /** Up to this many partners are drawn. More favours those that overlap too, and so also stand to gain. */
  partnerDraws: 4,
};

/** How filling and nesting take turns. */
export const TURNS = {
  /** A problem of up to this many pieces and kinds is nested whole. Past that, filling it is as good. */
  wholePieces: 160,
  wholeKinds: 64,
  /** Otherwise nesting moves at most this many of the last pieces and kinds. More settles more slowly. */
  endPieces: 110,
  endKinds: 30,
  /** The work of nesting for each unit of filling, when it moves few of the pieces and when it moves all. */
  leastRatio: 0.4,
  mostRatio: 40,
  /** The ratio follows this power of the share of the pieces that nesting moves. More favours filling. */
  ratioPower: 4,
  /** Nesting an end waits until it has earned this much work. Less spends more of the time on tables. */
  leastWork: 1.5e6,
};

/** The rows that filling works on. Sizes are those of a typical piece. */
export const RASTER = {
  /** Rows to its mean width, up to `maxRows` across the cloth. More fits pieces more closely, and more slowly. */
  rowsPerPiece: 100,
  maxRows: 2048,
  /** Cells to its length. More rounds less, but makes sums too large to be fast. */
  cellsPerPiece: 1024,
  /** Each piece counts towards the typical one by this power of its area. More follows the large pieces. */
  areaPower: 0.7,
  /** A bulge counts as a corner beyond this share of its piece's length. More is faster, and less exact. */
  cornerTolerance: 0.01,
};

/** Filling the strip from its free end. Lengths are multiples of a typical piece's. */
export const FILL = {
  /** The effort is multiplied by this on each turn, up to `maxEffort`. More wastes less on the early turns. */
  growth: 2.5,
  maxEffort: 256,
  /** Past `roughKinds`, a fill of this effort comes before the first turn. More is shorter, but is shown later. */
  roughEffort: 0.15,
  roughKinds: 12,
  /** Places tried on each draft. More finds better fits, but delays every turn. */
  fullTries: 120,
  /** Each profile is tried against at least this many valley sides. More leaves tries for fewer kinds. */
  minSpots: 2,
  /** Extra moves that are measured exactly, as a share of the beam's width. More corrects more estimates. */
  spareMoves: 1.2,
  /** Bands to a typical piece's mean width. More sees narrower valleys, and takes longer. */
  bandsPerPiece: 5.5,
  /** Cloth is likely to be lost where the front is further on this many bands away on both sides. */
  nearBands: 2,
  farBands: 5,
  /** The sixteenths of such cloth that count as lost. More avoids narrow valleys. */
  nearLoss: 8,
  farLoss: 5,
  /** The sixteenths of a band that count as lost beside a step in the front. More keeps the front level. */
  roughness: 7,
  /** A valley's sides are where the front has risen by this length. More passes over small steps. */
  wallDepth: 0.35,
  /** How hard a settling piece leans to its side. More prefers touching the side to going deeper. */
  lean: 0.06,
  /** The extra cost of cloth for each length that it lies ahead of the front. More fills valleys sooner. */
  lowness: 0.3,
  /** Cloth far behind the front still costs this share. Less gives up deep valleys sooner. */
  leastCost: 0.1,
  /** Whatever reaches further ahead than this counts as this far. More puts long pieces off. */
  tallLengths: 2.3,
  /** The reward for a piece's area is 1, plus this, plus `wasteReward` times the waste so far. More favours large pieces. */
  baseReward: 0.03,
  wasteReward: 1.8,
  /** The waste that is assumed at the start, for each unit of a piece's area. */
  firstWaste: 0.136,
  /** The reward grows by this for each length that a piece is late. More keeps the mix even, but fits worse. */
  urgency: 0.012,
  /** At 0 every kind is spread over the strip, and at 1 the kinds are due strictly in order of size. */
  sizeOrder: 0.36,
  /** A flaw that is longer than this joins the front once the front is this near to it. */
  flawLengths: 1.5,
  /** A piece of over `longLengths` must start `longLead` times its own length before the end. */
  longLengths: 3,
  longLead: 1.5,
};

/** Tucking small pieces into the holes between larger ones. */
export const HOLES = {
  /** A piece of under this share of a typical piece's area is held back for the holes. More holds back more. */
  smallShare: 0.25,
  /** Lines tried to a piece's width. More finds tighter holes, and takes longer. */
  linesPerPiece: 16,
  /** After a piece finds no hole, lone pieces of over this share of its area are not tried. More is slower. */
  retryShare: 0.8,
};

/** Lattices of one repeated piece. */
export const LATTICE = {
  /** A kind needs this many pieces. Less tries more kinds. */
  minPieces: 6,
  /** The work of a kind's first search is this for each piece and its part of `sharedWork`, up to `maxWork`. */
  workPerPiece: 300,
  sharedWork: 60_000,
  maxWork: 200_000,
  /** This share of the work draws patterns, and the rest improves the `finalists`. */
  drawShare: 0.4,
  finalists: 6,
  /** The most lanes in all, and within one piece's width. More suits tiny or thin pieces, but lengthens steps. */
  maxLanes: 256,
  maxLanesPerWidth: 6,
  /** Courses that are slid together to find the period. More suits steep lattices, and takes longer. */
  settlingCourses: 4,
  /** Entries in a kind's no-fit tables. More places lanes more finely. */
  tableEntries: 2e4,
  /** A piece that sticks out by this many lengths narrows the lattice beside it. */
  wallLengths: 3,
};
