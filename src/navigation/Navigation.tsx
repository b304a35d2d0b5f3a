import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import {
  DarkTheme,
  DefaultTheme,
  getFocusedRouteNameFromRoute,
  NavigationContainer,
  useNavigationContainerRef,
} from '@react-navigation/native';
import { useMemo, useRef, type ComponentType, type ReactElement } from 'react';
import { createBottomTabNavigator, createNativeStackNavigator } from '../platform/navigators';
import { useIsLoftOpen } from '../screens/common/loft';
import { TABS, type Routes, type TabRoutes } from '../screens/routes';
import { Screen, TabBar, useDropQuestion, useTheme } from '../ui';
import { LINKS } from './links';
import { SCREENS, screensOf } from './screens';
import { SideBySide, StackBottom } from './SideBySide';
import { Warmed } from './Warmed';

const Tabs = createBottomTabNavigator<TabRoutes>();
const Stack = createNativeStackNavigator<Routes>();

const TAB_OPTIONS = { headerShown: false, lazy: false };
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

const OnceOpen = ({ children }: { children: ReactElement }) => (useIsLoftOpen() ? children : <Screen />);

const onceOpen = ({ children }: { children: ReactElement }) => <OnceOpen>{children}</OnceOpen>;

const STACKS = TABS.map((tab, turn) => {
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
          component={name === tab ? Bottom : (SCREENS[name].component as ComponentType)}
        />
      ))}
    </Stack.Navigator>
  );
  const WarmedStack = () => (
    <Warmed turn={turn}>
      <TabStack />
    </Warmed>
  );
  return { tab, component: WarmedStack };
});

function tabBar(props: BottomTabBarProps) {
  const route = props.state.routes[props.state.index];
  const onTop = route && (getFocusedRouteNameFromRoute(route) as keyof Routes | undefined);
  return <TabBar {...props} icons={ICONS} hidden={onTop && SCREENS[onTop].task} />;
}

export function Navigation() {
  const { scheme, colors } = useTheme();
  const dropQuestion = useDropQuestion();
  const container = useNavigationContainerRef<TabRoutes>();
  const shownKey = useRef<string>(undefined);

  /** A question belongs to the screen that asked it. The state also changes as a hidden tab is warmed. */
  function followScreen() {
    const key = container.getCurrentRoute()?.key;
    if (key !== shownKey.current) dropQuestion();
    shownKey.current = key;
  }

  const theme = useMemo(() => {
    const base = scheme === 'dark' ? DarkTheme : DefaultTheme;
    return { ...base, colors: { ...base.colors, background: colors.page } };
  }, [scheme, colors]);
  return (
    <NavigationContainer
      ref={container}
      onReady={followScreen}
      linking={LINKS}
      theme={theme}
      documentTitle={TITLE}
      onStateChange={followScreen}
    >
      <Tabs.Navigator tabBar={tabBar} screenOptions={TAB_OPTIONS} backBehavior="history">
        {STACKS.map(({ tab, component }) => (
          <Tabs.Screen key={tab} name={`${tab}Tab`} component={component} options={{ title: tab }} />
        ))}
      </Tabs.Navigator>
    </NavigationContainer>
  );
}
