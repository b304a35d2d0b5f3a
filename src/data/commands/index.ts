export { deleteAssembly, saveAssembly } from './assemblies';
export { cutPanels } from './cutting';
export { addFlaw, removeFlaw } from './flaws';
export { keepOffcut } from './offcuts';
export {
  addLikePanels,
  addPanels,
  assignRoll,
  deletePanels,
  setSewn,
  updateLikePanels,
  updatePanel,
} from './panels';
export { cutPiece, cutPlan } from './pieces';
export { deletePlan } from './plans';
export {
  addProject,
  deleteProject,
  duplicateProject,
  setProjectStatus,
  updateProject,
  winQuote,
} from './projects';
export { recutPanels, revertCuts, spoilPiece, uncutPiece } from './reverting';
export { addRolls, deleteRoll, setArchived, updateRoll } from './rolls';
export { changeSettings } from './settings';
export { undo } from './undo';
export { adjustYardage, recordUse, recountRolls, setHold } from './yardage';
