import { getStateFromPath, type LinkingOptions } from '@react-navigation/native';
import { Linking } from 'react-native';
import { wasAddressForgotten } from '../platform/address';
import { TABS, type Routes, type Tab, type TabRoutes } from '../screens/routes';
import { SCREENS, screensOf } from './screens';

/** A record opened from another tab has that tab in front of its path: `/panels/in/cloth/…`. */
function pathsOf(tab: Tab) {
  const paths = screensOf(tab).map((name) => {
    const { home, path } = SCREENS[name];
    return [name, home === tab ? path : `${tab.toLowerCase()}/in/${path}`] as const;
  });
  return { initialRouteName: tab, screens: Object.fromEntries(paths) };
}

/** The record that a task returns to, and the task's parameter that names it. */
const RECORDS: Partial<Record<string, { name: keyof Routes; param: string }>> = {
  EditProject: { name: 'Project', param: 'id' },
  ImportPanels: { name: 'Project', param: 'projectId' },
  MakePanels: { name: 'Project', param: 'projectId' },
  NewAssembly: { name: 'Project', param: 'projectId' },
  Cutting: { name: 'Plan', param: 'id' },
  EditRoll: { name: 'Roll', param: 'id' },
  EditPanel: { name: 'Panel', param: 'id' },
  SplitPanel: { name: 'Panel', param: 'id' },
};

/** Puts a task's record between it and the list, as if the person had come that way. */
const withRecordBeneath: typeof getStateFromPath = (path, config) => {
  // The usual start is spared the building of every path's pattern.
  if (path === '/') return { routes: [{ name: 'LoftTab', state: { routes: [{ name: 'Loft' }] } }] };
  const state = getStateFromPath(path, config);
  const tab = state?.routes[0];
  const [list, task] = tab?.state?.routes ?? [];
  const record = task && RECORDS[task.name];
  if (!tab || !list || !record) return state;
  const id = (task.params as Record<string, string>)[record.param];
  const routes = [list, { name: record.name, params: { id } }, task];
  return { routes: [{ ...tab, state: { index: 2, routes } }] };
};

export const LINKS: LinkingOptions<TabRoutes> = {
  prefixes: ['sailloft://', 'sailloft-dev://'],
  config: { screens: Object.fromEntries(TABS.map((tab) => [`${tab}Tab`, pathsOf(tab)])) },
  // The default gives up after 150 ms, which a cold start can exceed.
  getInitialURL: () => (wasAddressForgotten() ? null : Linking.getInitialURL().catch(() => null)),
  getStateFromPath: withRecordBeneath,
  // With no action, a link starts the screens afresh and asks about unsaved work. The default action
  // asks nothing, stacks a list on itself, and leaves an open sheet over the new screen.
  getActionFromState: () => undefined,
};

/** The same, but a link that arrives while the app is open waits for `prepare`. */
export const linksAfter = (prepare: () => Promise<void>): LinkingOptions<TabRoutes> => ({
  ...LINKS,
  subscribe(follow) {
    const listener = Linking.addEventListener('url', ({ url }) => void prepare().then(() => follow(url)));
    return () => listener.remove();
  },
});
