export { lastBackup } from './backup';
export { dashboard } from './dashboard';
export { everyPanel, nextPanel, panelDetail, panelPage, rowsToCut, statusesOf, widestPanel } from './panels';
export { panelsToPlan, planDetail, rollsToPlan } from './plans';
export { lotsOf, projectById, projectDetail, projectPage } from './projects';
export { offcutsNear, recentWaste, rollDetail, rollPage, statementPage } from './rolls';
