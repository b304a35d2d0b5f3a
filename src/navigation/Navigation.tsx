import { createBottomTabNavigator, type BottomTabBarProps } from '@react-navigation/bottom-tabs';
import {
  DarkTheme,
  DefaultTheme,
  getFocusedRouteNameFromRoute,
  NavigationContainer,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useMemo, type ComponentType, type ReactElement } from 'react';
import { Platform } from 'react-native';
import { enableScreens } from 'react-native-screens';
import { useIsLoftOpen } from '../screens/common/loft';
import { TABS, type Routes, type TabRoutes } from '../screens/routes';
import { Screen, TabBar, useCloseUpperSheets, useDropQuestion, useTheme } from '../ui';
import { linksAfter } from './links';
import { SCREENS, screensOf } from './screens';
import { SideBySide, StackBottom } from './SideBySide';

// A phone does this by default. Without it, the Tab key reaches the tabs that a browser is not showing.
if (Platform.OS === 'web') enableScreens();

const Tabs = createBottomTabNavigator<TabRoutes>();
const Stack = createNativeStackNavigator<Routes>();

const TAB_OPTIONS = { headerShown: false };
/** Recent iOS goes back on a swipe from anywhere, which would take the swipe that cuts a panel. */
const STACK_OPTIONS = { headerShown: false, fullScreenGestureEnabled: false };
const TITLE = { formatter: () => 'Sail Loft' };
const ICONS = {
  LoftTab: 'loft',
  ProjectsTab: 'projects',
  ClothTab: 'cloth',
  PanelsTab: 'panels',
  ToolsTab: 'tools',
} as const;

const OnceOpen = ({ children }: { children: ReactElement }) =>
  useIsLoftOpen() ? children : <Screen typing={false} />;

const onceOpen = ({ children }: { children: ReactElement }) => <OnceOpen>{children}</OnceOpen>;

const STACKS = TABS.map((tab) => {
  const Bottom = () => <StackBottom tab={tab} />;
  const TabStack = () => (
    <Stack.Navigator
      initialRouteName={tab}
      screenOptions={STACK_OPTIONS}
      screenLayout={onceOpen}
      layout={(props) => <SideBySide tab={tab} {...props} />}
    >
      {screensOf(tab).map((name) => (
        <Stack.Screen
          key={name}
          name={name}
          getComponent={() => (name === tab ? Bottom : (SCREENS[name].getComponent() as ComponentType))}
        />
      ))}
    </Stack.Navigator>
  );
  return { tab, component: TabStack };
});

function tabBar(props: BottomTabBarProps) {
  const route = props.state.routes[props.state.index];
  const onTop = route && (getFocusedRouteNameFromRoute(route) as keyof Routes | undefined);
  return <TabBar {...props} icons={ICONS} hidden={onTop && SCREENS[onTop].task} />;
}

export function Navigation() {
  const { scheme, colors } = useTheme();
  // A question belongs to the screen that asked it.
  const dropQuestion = useDropQuestion();
  const closeUpperSheets = useCloseUpperSheets();
  const links = useMemo(() => linksAfter(closeUpperSheets), [closeUpperSheets]);
  const theme = useMemo(() => {
    const base = scheme === 'dark' ? DarkTheme : DefaultTheme;
    return { ...base, colors: { ...base.colors, background: colors.page } };
  }, [scheme, colors]);
  return (
    <NavigationContainer linking={links} theme={theme} documentTitle={TITLE} onStateChange={dropQuestion}>
      <Tabs.Navigator tabBar={tabBar} screenOptions={TAB_OPTIONS} backBehavior="history">
        {STACKS.map(({ tab, component }) => (
          <Tabs.Screen key={tab} name={`${tab}Tab`} component={component} options={{ title: tab }} />
        ))}
      </Tabs.Navigator>
    </NavigationContainer>
  );
}
