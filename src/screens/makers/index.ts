export { MakePanelsScreen } from './MakePanelsScreen';
export { EditAssemblyScreen, NewAssemblyScreen } from './MakerScreen';
