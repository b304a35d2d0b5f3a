import type { LinkingOptions } from '@react-navigation/native';
import { TABS, type Tab, type TabRoutes } from './routes';
import { SCREENS, screensOf } from './screens';

/** A record opened from another tab has that tab in front of its path: `/panels/in/cloth/…`. */
function pathsOf(tab: Tab) {
  const paths = screensOf(tab).map((name) => {
    const { home, path } = SCREENS[name];
    return [name, home === tab ? path : `${tab.toLowerCase()}/in/${path}`] as const;
  });
  return { initialRouteName: tab, screens: Object.fromEntries(paths) };
}

export const LINKS: LinkingOptions<TabRoutes> = {
  prefixes: ['sailloft://'],
  config: { screens: Object.fromEntries(TABS.map((tab) => [`${tab}Tab`, pathsOf(tab)])) },
};
