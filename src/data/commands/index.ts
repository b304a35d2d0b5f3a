export { cutPanels, cutPlan } from './cutting';
export { addLikePanels, addPanels, assignRoll, deletePanels, setSewn, updatePanel } from './panels';
export { deletePlan } from './plans';
export { addProject, deleteProject, duplicateProject, setProjectStatus, updateProject } from './projects';
export { recutPanels, revertCuts } from './reverting';
export { addRolls, deleteRoll, setArchived, updateRoll } from './rolls';
export { changeSettings } from './settings';
export { undo } from './undo';
export { adjustYardage, keepOffcut, recordUse, setHold } from './yardage';
