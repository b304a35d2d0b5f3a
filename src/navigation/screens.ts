import type { ComponentType } from 'react';
import { ClothScreen } from '../screens/cloth/ClothScreen';
import { EditRollScreen, NewRollScreen } from '../screens/cloth/RollFormScreen';
import { RollScreen } from '../screens/cloth/RollScreen';
import { loadOnDemand } from '../screens/common/loadOnDemand';
import { LoftScreen } from '../screens/loft/LoftScreen';
import { EditPanelScreen, NewPanelScreen } from '../screens/panels/PanelFormScreen';
import { PanelScreen } from '../screens/panels/PanelScreen';
import { PanelsScreen } from '../screens/panels/PanelsScreen';
import { EditProjectScreen, NewProjectScreen, NewQuoteScreen } from '../screens/projects/ProjectFormScreen';
import { ProjectScreen } from '../screens/projects/ProjectScreen';
import { ProjectsScreen } from '../screens/projects/ProjectsScreen';
import type { Routes, ScreenProps, Tab } from '../screens/routes';
import { SettingsScreen } from '../screens/settings/SettingsScreen';
import { ToolsScreen } from '../screens/tools/ToolsScreen';

interface Place<Name extends keyof Routes> {
  /** A function, so that the screen's modules run only when it is first opened. */
  getComponent: () => ComponentType<ScreenProps<Name>>;
  path: string;
  /** The tab that its link opens in. */
  home: Tab;
  /** A task hides the tabs, which puts its Save at the very bottom. */
  task?: boolean;
}

// The rarer screens bring large libraries with them, which the first bundle does without.
const ImportPanelsScreen = loadOnDemand(
  'ImportPanelsScreen',
  () => import('../screens/imports/ImportPanelsScreen'),
  'screen',
);
const ImportRollsScreen = loadOnDemand(
  'ImportRollsScreen',
  () => import('../screens/imports/ImportRollsScreen'),
  'screen',
);
const CountScreen = loadOnDemand('CountScreen', () => import('../screens/cloth/count/CountScreen'), 'screen');
const makers = () => import('../screens/makers');
const MakePanelsScreen = loadOnDemand<'MakePanelsScreen', ScreenProps<'MakePanels'>>(
  'MakePanelsScreen',
  makers,
  'screen',
);
const NewAssemblyScreen = loadOnDemand<'NewAssemblyScreen', ScreenProps<'NewAssembly'>>(
  'NewAssemblyScreen',
  makers,
  'screen',
);
const EditAssemblyScreen = loadOnDemand<'EditAssemblyScreen', ScreenProps<'EditAssembly'>>(
  'EditAssemblyScreen',
  makers,
  'screen',
);
const SplitPanelScreen = loadOnDemand<'SplitPanelScreen', ScreenProps<'SplitPanel'>>(
  'SplitPanelScreen',
  makers,
  'screen',
);
const PriceQuoteScreen = loadOnDemand(
  'PriceQuoteScreen',
  () => import('../screens/quotes/PriceQuoteScreen'),
  'screen',
);
const NewPlanScreen = loadOnDemand('NewPlanScreen', () => import('../screens/plans/NewPlanScreen'), 'screen');
const PlanScreen = loadOnDemand('PlanScreen', () => import('../screens/plans/PlanScreen'), 'screen');
const CuttingScreen = loadOnDemand('CuttingScreen', () => import('../screens/plans/CuttingScreen'), 'screen');
const WeekScreen = loadOnDemand('WeekScreen', () => import('../screens/loft/WeekScreen'), 'screen');
const OrdersScreen = loadOnDemand('OrdersScreen', () => import('../screens/loft/OrdersScreen'), 'screen');
const NotesScreen = loadOnDemand('NotesScreen', () => import('../screens/tools/NotesScreen'), 'screen');
const NoteScreen = loadOnDemand('NoteScreen', () => import('../screens/tools/NoteScreen'), 'screen');

export const SCREENS: { [Name in keyof Routes]: Place<Name> } = {
  Loft: { getComponent: () => LoftScreen, path: '', home: 'Loft' },
  Settings: { getComponent: () => SettingsScreen, path: 'settings', home: 'Loft' },
  Week: { getComponent: () => WeekScreen, path: 'week', home: 'Loft' },
  Orders: { getComponent: () => OrdersScreen, path: 'order', home: 'Loft' },

  Projects: { getComponent: () => ProjectsScreen, path: 'projects', home: 'Projects' },
  NewProject: { getComponent: () => NewProjectScreen, path: 'projects/new', home: 'Projects', task: true },
  NewQuote: { getComponent: () => NewQuoteScreen, path: 'quotes/new', home: 'Projects', task: true },
  PriceQuote: {
    getComponent: () => PriceQuoteScreen,
    path: 'quotes/:id/price',
    home: 'Projects',
    task: true,
  },
  Project: { getComponent: () => ProjectScreen, path: 'projects/:id', home: 'Projects' },
  EditProject: {
    getComponent: () => EditProjectScreen,
    path: 'projects/:id/edit',
    home: 'Projects',
    task: true,
  },
  ImportPanels: {
    getComponent: () => ImportPanelsScreen,
    path: 'projects/:projectId/import',
    home: 'Projects',
    task: true,
  },
  MakePanels: {
    getComponent: () => MakePanelsScreen,
    path: 'projects/:projectId/make',
    home: 'Projects',
    task: true,
  },
  NewAssembly: {
    getComponent: () => NewAssemblyScreen,
    path: 'projects/:projectId/make/:kind',
    home: 'Projects',
    task: true,
  },
  EditAssembly: {
    getComponent: () => EditAssemblyScreen,
    path: 'assemblies/:id',
    home: 'Projects',
    task: true,
  },
  NewPlan: { getComponent: () => NewPlanScreen, path: 'plans/new', home: 'Projects', task: true },
  Plan: { getComponent: () => PlanScreen, path: 'plans/:id', home: 'Projects', task: true },
  Cutting: { getComponent: () => CuttingScreen, path: 'plans/:id/cut', home: 'Projects', task: true },

  Cloth: { getComponent: () => ClothScreen, path: 'cloth', home: 'Cloth' },
  NewRoll: { getComponent: () => NewRollScreen, path: 'cloth/new', home: 'Cloth', task: true },
  Roll: { getComponent: () => RollScreen, path: 'cloth/:id', home: 'Cloth' },
  EditRoll: { getComponent: () => EditRollScreen, path: 'cloth/:id/edit', home: 'Cloth', task: true },
  ImportRolls: { getComponent: () => ImportRollsScreen, path: 'cloth/import', home: 'Cloth', task: true },
  // It keeps the tabs, so that a panel can be cut in the middle of a count.
  CountStock: { getComponent: () => CountScreen, path: 'cloth/count', home: 'Cloth' },

  Panels: { getComponent: () => PanelsScreen, path: 'panels', home: 'Panels' },
  NewPanel: { getComponent: () => NewPanelScreen, path: 'panels/new', home: 'Panels', task: true },
  Panel: { getComponent: () => PanelScreen, path: 'panels/:id', home: 'Panels' },
  EditPanel: { getComponent: () => EditPanelScreen, path: 'panels/:id/edit', home: 'Panels', task: true },
  SplitPanel: { getComponent: () => SplitPanelScreen, path: 'panels/:id/split', home: 'Panels', task: true },

  Tools: { getComponent: () => ToolsScreen, path: 'tools', home: 'Tools' },
  Notes: { getComponent: () => NotesScreen, path: 'tools/notes', home: 'Tools' },
  Note: { getComponent: () => NoteScreen, path: 'tools/notes/:id', home: 'Tools' },
};

const NAMES = Object.keys(SCREENS) as (keyof Routes)[];

/** A tab's own screens, and the records and tasks that any tab can open. */
export const screensOf = (tab: Tab) =>
  NAMES.filter((name) => {
    const { home } = SCREENS[name];
    if (home === tab) return true;
    return tab !== 'Tools' && name !== home && home !== 'Tools' && home !== 'Loft';
  });
