import { delay } from 'es-toolkit/promise';
import type { ComponentType } from 'react';
import { LoftScreen } from '../screens/loft/LoftScreen';
import { loadOnDemand } from '../screens/common/loadOnDemand';
import type { Routes, ScreenProps, Tab } from '../screens/routes';

interface Place<Name extends keyof Routes> {
  component: ComponentType<ScreenProps<Name>>;
  path: string;
  /** The tab that its link opens in. */
  home: Tab;
  /** A task hides the tabs, which puts its Save at the very bottom. */
  task?: boolean;
}

const EVERYDAY: Pick<ReturnType<typeof loadOnDemand>, 'preload' | 'isLoaded'>[] = [];

type Everyday = typeof import('./everyday');

function everyday<Name extends keyof Everyday>(name: Name) {
  const screen = loadOnDemand(
    name,
    () => import('./everyday') as Promise<Record<Name, ComponentType>>,
    'screen',
  );
  EVERYDAY.push(screen);
  return screen as unknown as Everyday[Name];
}

export const SCREENS: { [Name in keyof Routes]: Place<Name> } = {
  Loft: { component: LoftScreen, path: '', home: 'Loft' },
  Settings: { component: everyday('SettingsScreen'), path: 'settings', home: 'Loft' },

  Projects: { component: everyday('ProjectsScreen'), path: 'projects', home: 'Projects' },
  NewProject: { component: everyday('NewProjectScreen'), path: 'projects/new', home: 'Projects', task: true },
  Project: { component: everyday('ProjectScreen'), path: 'projects/:id', home: 'Projects' },
  EditProject: {
    component: everyday('EditProjectScreen'),
    path: 'projects/:id/edit',
    home: 'Projects',
    task: true,
  },
  ImportPanels: {
    component: loadOnDemand(
      'ImportPanelsScreen',
      () => import('../screens/imports/ImportPanelsScreen'),
      'screen',
    ),
    path: 'projects/:projectId/import',
    home: 'Projects',
    task: true,
  },
  NewPlan: {
    component: loadOnDemand('NewPlanScreen', () => import('../screens/plans/NewPlanScreen'), 'screen'),
    path: 'plans/new',
    home: 'Projects',
    task: true,
  },
  Plan: {
    component: loadOnDemand('PlanScreen', () => import('../screens/plans/PlanScreen'), 'screen'),
    path: 'plans/:id',
    home: 'Projects',
    task: true,
  },

  Cloth: { component: everyday('ClothScreen'), path: 'cloth', home: 'Cloth' },
  NewRoll: { component: everyday('NewRollScreen'), path: 'cloth/new', home: 'Cloth', task: true },
  Roll: { component: everyday('RollScreen'), path: 'cloth/:id', home: 'Cloth' },
  EditRoll: { component: everyday('EditRollScreen'), path: 'cloth/:id/edit', home: 'Cloth', task: true },
  ImportRolls: {
    component: loadOnDemand(
      'ImportRollsScreen',
      () => import('../screens/imports/ImportRollsScreen'),
      'screen',
    ),
    path: 'cloth/import',
    home: 'Cloth',
    task: true,
  },

  Panels: { component: everyday('PanelsScreen'), path: 'panels', home: 'Panels' },
  NewPanel: { component: everyday('NewPanelScreen'), path: 'panels/new', home: 'Panels', task: true },
  Panel: { component: everyday('PanelScreen'), path: 'panels/:id', home: 'Panels' },
  EditPanel: { component: everyday('EditPanelScreen'), path: 'panels/:id/edit', home: 'Panels', task: true },

  Tools: { component: everyday('ToolsScreen'), path: 'tools', home: 'Tools' },
  Notes: {
    component: loadOnDemand('NotesScreen', () => import('../screens/tools/NotesScreen'), 'screen'),
    path: 'tools/notes',
    home: 'Tools',
  },
  Note: {
    component: loadOnDemand('NoteScreen', () => import('../screens/tools/NoteScreen'), 'screen'),
    path: 'tools/notes/:id',
    home: 'Tools',
  },
};

const NAMES = Object.keys(SCREENS) as (keyof Routes)[];

/** A tab's own screens, and the records and tasks that any tab can open. */
export const screensOf = (tab: Tab) =>
  NAMES.filter((name) => {
    const { home } = SCREENS[name];
    if (home === tab) return true;
    return tab !== 'Tools' && name !== home && home !== 'Tools' && home !== 'Loft';
  });

/** Runs the everyday screens' modules one at a time, so that no tap has to, or waits long for one. */
export async function loadEverydayScreens(): Promise<void> {
  for (const screen of EVERYDAY) {
    if (screen.isLoaded()) continue;
    await screen.preload();
    await delay(0);
  }
}
