import { lazy, type ComponentType } from 'react';
import { ClothScreen } from '../screens/cloth/ClothScreen';
import { EditRollScreen, NewRollScreen } from '../screens/cloth/RollFormScreen';
import { RollScreen } from '../screens/cloth/RollScreen';
import { LoftScreen } from '../screens/loft/LoftScreen';
import { EditPanelScreen, NewPanelScreen } from '../screens/panels/PanelFormScreen';
import { PanelScreen } from '../screens/panels/PanelScreen';
import { PanelsScreen } from '../screens/panels/PanelsScreen';
import { EditProjectScreen, NewProjectScreen } from '../screens/projects/ProjectFormScreen';
import { ProjectScreen } from '../screens/projects/ProjectScreen';
import { ProjectsScreen } from '../screens/projects/ProjectsScreen';
import { SettingsScreen } from '../screens/settings/SettingsScreen';
import { ToolsScreen } from '../screens/tools/ToolsScreen';
import type { Routes, ScreenProps, Tab } from './routes';

interface Place<Name extends keyof Routes> {
  component: ComponentType<ScreenProps<Name>>;
  path: string;
  /** The tab that its link opens in. */
  home: Tab;
  /** A task hides the tabs, which puts its Save at the very bottom. */
  task?: boolean;
}

/** Loads a screen, and the libraries behind it, when it is first opened. */
const later = <Name extends string, Props>(
  name: Name,
  load: () => Promise<Record<Name, ComponentType<Props>>>,
) => lazy(async () => ({ default: (await load())[name] }));

export const SCREENS: { [Name in keyof Routes]: Place<Name> } = {
  Loft: { component: LoftScreen, path: '', home: 'Loft' },
  Settings: { component: SettingsScreen, path: 'settings', home: 'Loft' },

  Projects: { component: ProjectsScreen, path: 'projects', home: 'Projects' },
  NewProject: { component: NewProjectScreen, path: 'projects/new', home: 'Projects', task: true },
  Project: { component: ProjectScreen, path: 'projects/:id', home: 'Projects' },
  EditProject: { component: EditProjectScreen, path: 'projects/:id/edit', home: 'Projects', task: true },
  ImportPanels: {
    component: later('ImportPanelsScreen', () => import('../screens/imports/ImportPanelsScreen')),
    path: 'projects/:projectId/import',
    home: 'Projects',
    task: true,
  },
  NewPlan: {
    component: later('NewPlanScreen', () => import('../screens/plans/NewPlanScreen')),
    path: 'plans/new',
    home: 'Projects',
    task: true,
  },
  Plan: {
    component: later('PlanScreen', () => import('../screens/plans/PlanScreen')),
    path: 'plans/:id',
    home: 'Projects',
    task: true,
  },

  Cloth: { component: ClothScreen, path: 'cloth', home: 'Cloth' },
  NewRoll: { component: NewRollScreen, path: 'cloth/new', home: 'Cloth', task: true },
  Roll: { component: RollScreen, path: 'cloth/:id', home: 'Cloth' },
  EditRoll: { component: EditRollScreen, path: 'cloth/:id/edit', home: 'Cloth', task: true },
  ImportRolls: {
    component: later('ImportRollsScreen', () => import('../screens/imports/ImportRollsScreen')),
    path: 'cloth/import',
    home: 'Cloth',
    task: true,
  },

  Panels: { component: PanelsScreen, path: 'panels', home: 'Panels' },
  NewPanel: { component: NewPanelScreen, path: 'panels/new', home: 'Panels', task: true },
  Panel: { component: PanelScreen, path: 'panels/:id', home: 'Panels' },
  EditPanel: { component: EditPanelScreen, path: 'panels/:id/edit', home: 'Panels', task: true },

  Tools: { component: ToolsScreen, path: 'tools', home: 'Tools' },
  Notes: {
    component: later('NotesScreen', () => import('../screens/tools/NotesScreen')),
    path: 'tools/notes',
    home: 'Tools',
  },
  Note: {
    component: later('NoteScreen', () => import('../screens/tools/NoteScreen')),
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
