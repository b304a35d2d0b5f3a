export { assembliesOf, makerStart, rollsToMakeFrom } from './assemblies';
export { lastBackup } from './backup';
export { rollsAfterCount, rollsToCount } from './count';
export { dashboard } from './dashboard';
export { rollFlaws } from './flaws';
export {
  everyPanel,
  foldedPanelPage,
  nextPanel,
  panelDetail,
  panelPage,
  rowsToCut,
  statusesOf,
  widestPanel,
} from './panels';
export { freeLabel, largestOffcut, recentWaste } from './offcuts';
export { panelsToPlan, planDetail, rollPlans, rollsToPlan } from './plans';
export { lotsOf, projectById, projectDetail, projectPage } from './projects';
export { quoteToPrice } from './quotes';
export { offcutsHolding, rollDetail, rollPage } from './rolls';
export { entriesBetween, statementPage } from './statement';
