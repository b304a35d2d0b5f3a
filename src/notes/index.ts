import clothWeights from './cloth/cloth-weights.md';
import dyeLotsAndStorage from './cloth/dye-lots-and-storage.md';
import estimatingCloth from './cloth/estimating-cloth.md';
import materials from './cloth/materials.md';
import warpFillAndBias from './cloth/warp-fill-and-bias.md';
import battens from './hardware/battens.md';
import cornerPatches from './hardware/corner-patches.md';
import reefMarks from './hardware/reef-marks.md';
import slidesAndHanks from './hardware/slides-and-hanks.md';
import threadAndNeedles from './hardware/thread-and-needles.md';
import edgeCurves from './lofting/edge-curves.md';
import layingOut from './lofting/laying-out.md';
import measuringARig from './lofting/measuring-a-rig.md';
import seamsAndBroadseams from './lofting/seams-and-broadseams.md';
import shadeSails from './lofting/shade-sails.md';

export const NOTE_SECTIONS = ['Lofting', 'Cloth use', 'Hardware'] as const;

export type NoteSection = (typeof NOTE_SECTIONS)[number];

export interface ReferenceNote {
  /** The last part of its link. */
  id: string;
  section: NoteSection;
  title: string;
  summary: string;
  bodyMarkdown: string;
}

/** Each file is a `# ` title, a one-line summary and the body. */
const FILES: Record<NoteSection, Record<string, string>> = {
  Lofting: {
    'measuring-a-rig': measuringARig,
    'laying-out': layingOut,
    'seams-and-broadseams': seamsAndBroadseams,
    'edge-curves': edgeCurves,
    'shade-sails': shadeSails,
  },
  'Cloth use': {
    'warp-fill-and-bias': warpFillAndBias,
    'cloth-weights': clothWeights,
    materials,
    'estimating-cloth': estimatingCloth,
    'dye-lots-and-storage': dyeLotsAndStorage,
  },
  Hardware: {
    'reef-marks': reefMarks,
    'corner-patches': cornerPatches,
    'slides-and-hanks': slidesAndHanks,
    battens,
    'thread-and-needles': threadAndNeedles,
  },
};

export const NOTES: ReferenceNote[] = NOTE_SECTIONS.flatMap((section) =>
  Object.entries(FILES[section]).map(([id, text]) => {
    const [heading = '', summary = '', ...body] = text.split(/\r?\n\r?\n/);
    return { id, section, title: heading.replace('# ', ''), summary, bodyMarkdown: body.join('\n\n') };
  }),
);
