export const NOTE_SECTIONS = ['Lofting', 'Cloth use', 'Hardware'] as const;

interface ReferenceNote {
  /** The last part of its link. */
  id: string;
  section: (typeof NOTE_SECTIONS)[number];
  title: string;
  summary: string;
}

/** The text is apart, in `bodies.ts`, so that listing the notes does not load it. */
export const NOTES = [
  {
    id: 'measuring-a-rig',
    section: 'Lofting',
    title: 'Measuring a rig',
    summary: 'What to take from the boat, and why the old sail is not enough.',
  },
  {
    id: 'laying-out',
    section: 'Lofting',
    title: 'Laying out on the floor',
    summary: 'Striking the triangle, proving it and fairing the edges.',
  },
  {
    id: 'seams-and-broadseams',
    section: 'Lofting',
    title: 'Seams and broadseams',
    summary: 'How wide to lap the cloth, and how a widening seam builds camber.',
  },
  {
    id: 'edge-curves',
    section: 'Lofting',
    title: 'Luff curve, roach and hollow',
    summary: 'What each edge’s curve does once the sail is set.',
  },
  {
    id: 'shade-sails',
    section: 'Lofting',
    title: 'Shade sails and awnings',
    summary: 'From fixing points to cut size: hardware, hollow, stretch and fall.',
  },
  {
    id: 'warp-fill-and-bias',
    section: 'Cloth use',
    title: 'Warp, fill and bias',
    summary: 'Why a panel may not be turned to save cloth.',
  },
  {
    id: 'cloth-weights',
    section: 'Cloth use',
    title: 'Cloth weights',
    summary: 'Two different ounces, and how each turns into grams.',
  },
  {
    id: 'materials',
    section: 'Cloth use',
    title: 'Knowing the materials',
    summary: 'How Dacron, acrylic, laminate, nylon and mesh behave on the table.',
  },
  {
    id: 'estimating-cloth',
    section: 'Cloth use',
    title: 'Estimating cloth',
    summary: 'Usable width, rows across the roll, and what to add before ordering.',
  },
  {
    id: 'dye-lots-and-storage',
    section: 'Cloth use',
    title: 'Dye lots, flaws and storage',
    summary: 'Keeping a job one colour, and the rack true to the book.',
  },
  {
    id: 'reef-marks',
    section: 'Hardware',
    title: 'Reef marks',
    summary: 'Where the reef goes, and how much sail it leaves.',
  },
  {
    id: 'corner-patches',
    section: 'Hardware',
    title: 'Corner patches and rings',
    summary: 'Spreading a corner’s load into the body of the sail.',
  },
  {
    id: 'slides-and-hanks',
    section: 'Hardware',
    title: 'Slides, hanks and luff tape',
    summary: 'Spacing and fixing what holds the sail to the rig.',
  },
  {
    id: 'battens',
    section: 'Hardware',
    title: 'Battens and pockets',
    summary: 'Placing battens, and building pockets that keep them.',
  },
  {
    id: 'thread-and-needles',
    section: 'Hardware',
    title: 'Thread, needles and stitches',
    summary: 'Matching them to the cloth, and what a bad stitch is telling you.',
  },
] as const satisfies ReferenceNote[];

export type NoteId = (typeof NOTES)[number]['id'];
