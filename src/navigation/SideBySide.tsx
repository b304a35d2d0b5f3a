import {
  NavigationContext,
  type NavigationProp,
  type NavigationState,
  type ParamListBase,
} from '@react-navigation/native';
import { createElement, useContext, useMemo, type ComponentType, type ReactNode } from 'react';
import { View } from 'react-native';
import { useIsLoftOpen } from '../screens/common/loft';
import type { Routes, Tab } from '../screens/routes';
import { BesideContext, EmptyState, makeStyles, Screen, useRoomBeside, type IconSource } from '../ui';
import { SCREENS } from './screens';

const PROMPTS: Partial<Record<Tab, { title: string; icon: IconSource }>> = {
  Projects: { title: 'Choose a project', icon: 'projects' },
  Cloth: { title: 'Choose a roll', icon: 'cloth' },
  Panels: { title: 'Choose a panel', icon: 'panels' },
};

const useRoomForBoth = (tab: Tab) => useRoomBeside() && tab in PROMPTS;

function Home({ tab }: { tab: Tab }) {
  return createElement(SCREENS[tab].getComponent() as ComponentType);
}

/** The bottom of a tab's stack: its list, or a prompt when the list stands beside the stack. */
export function StackBottom({ tab }: { tab: Tab }) {
  const prompt = PROMPTS[tab];
  if (!useRoomForBoth(tab) || !prompt) return <Home tab={tab} />;
  return (
    <Screen>
      <EmptyState {...prompt} message="It opens here, beside the list." />
    </Screen>
  );
}

interface SideBySideProps {
  tab: Tab;
  state: NavigationState;
  navigation: Pick<NavigationProp<ParamListBase>, 'reset'>;
  children: ReactNode;
}

/** On a tablet or a bench computer, the tab's list stays in view beside whatever it has opened. */
export function SideBySide({ tab, state, navigation, children }: SideBySideProps) {
  const styles = useStyles();
  const isOpen = useIsLoftOpen();
  const both = useRoomForBoth(tab) && isOpen;
  const ofTab = useContext(NavigationContext);
  const { reset } = navigation;
  const ofList = useMemo(() => {
    const open = (name: string, params?: object) => reset({ routes: [{ name: tab }, { name, params }] });
    return ofTab && ({ ...ofTab, navigate: open, push: open } as unknown as typeof ofTab);
  }, [ofTab, reset, tab]);

  const openId = (state.routes[1]?.params as { id?: string } | undefined)?.id;
  const beside = useMemo(() => ({ openId }), [openId]);
  const inTask = SCREENS[state.routes[state.index]?.name as keyof Routes].task;
  return (
    <View style={styles.both}>
      {both && (
        <View style={[styles.list, inTask && styles.away]}>
          <NavigationContext value={ofList}>
            <BesideContext value={beside}>
              <Home tab={tab} />
            </BesideContext>
          </NavigationContext>
        </View>
      )}
      <View style={styles.stack}>{children}</View>
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  both: { flex: 1, flexDirection: 'row' },
  list: { width: '40%', minWidth: 400, maxWidth: 480, borderRightWidth: 1, borderColor: colors.line },
  away: { display: 'none' },
  stack: { flex: 1 },
}));
