export { MakePanelsScreen } from './MakePanelsScreen';
export { EditAssemblyScreen, NewAssemblyScreen, SplitPanelScreen } from './MakerScreen';
