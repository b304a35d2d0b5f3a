import type { NoteId } from '.';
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

export const NOTE_BODIES: Record<NoteId, string> = {
  'measuring-a-rig': measuringARig,
  'laying-out': layingOut,
  'seams-and-broadseams': seamsAndBroadseams,
  'edge-curves': edgeCurves,
  'shade-sails': shadeSails,
  'warp-fill-and-bias': warpFillAndBias,
  'cloth-weights': clothWeights,
  materials,
  'estimating-cloth': estimatingCloth,
  'dye-lots-and-storage': dyeLotsAndStorage,
  'reef-marks': reefMarks,
  'corner-patches': cornerPatches,
  'slides-and-hanks': slidesAndHanks,
  battens,
  'thread-and-needles': threadAndNeedles,
};
