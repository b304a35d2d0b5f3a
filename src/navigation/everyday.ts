// The screens in daily use. They load as one piece, just after the dashboard is up.
export { ClothScreen } from '../screens/cloth/ClothScreen';
export { EditRollScreen, NewRollScreen } from '../screens/cloth/RollFormScreen';
export { RollScreen } from '../screens/cloth/RollScreen';
export { EditPanelScreen, NewPanelScreen } from '../screens/panels/PanelFormScreen';
export { PanelScreen } from '../screens/panels/PanelScreen';
export { PanelsScreen } from '../screens/panels/PanelsScreen';
export { EditProjectScreen, NewProjectScreen } from '../screens/projects/ProjectFormScreen';
export { ProjectScreen } from '../screens/projects/ProjectScreen';
export { ProjectsScreen } from '../screens/projects/ProjectsScreen';
export { SettingsScreen } from '../screens/settings/SettingsScreen';
export { ToolsScreen } from '../screens/tools/ToolsScreen';
