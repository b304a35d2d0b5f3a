import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import {
  createNavigatorFactory,
  StackActions,
  StackRouter,
  TabRouter,
  useNavigationBuilder,
  type EventConsumer,
} from '@react-navigation/native';
import { useEffect, type ReactNode } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

// The same routers as on a phone, in plainer frames. The libraries' own browser frames throw away a covered
// screen's layout, and bring in headers and animations that are never shown.

type Builder = ReturnType<typeof useNavigationBuilder>;
type BuilderOptions = Parameters<typeof useNavigationBuilder>[1];

function Scenes({ state, descriptors }: Pick<Builder, 'state' | 'descriptors'>) {
  return (
    <div className="scenes">
      {state.routes.map(({ key }, index) => (
        <div key={key} className="scene" aria-hidden={index !== state.index}>
          {descriptors[key]?.render()}
        </div>
      ))}
    </div>
  );
}

function Tabs({ tabBar, ...options }: BuilderOptions & { tabBar: (props: BottomTabBarProps) => ReactNode }) {
  const { state, descriptors, navigation, render } = useNavigationBuilder(TabRouter, options as never);
  const insets = useSafeAreaInsets();
  return render(
    <>
      <Scenes {...{ state, descriptors }} />
      {tabBar({ state, descriptors, navigation, insets } as unknown as BottomTabBarProps)}
    </>,
  );
}

function Stack(options: BuilderOptions) {
  const { state, descriptors, navigation, render } = useNavigationBuilder(StackRouter, options as never);
  useEffect(
    () =>
      (navigation as unknown as EventConsumer<{ tabPress: object }>).addListener('tabPress', () => {
        const { index, key } = navigation.getState();
        if (navigation.isFocused() && index > 0)
          navigation.dispatch({ ...StackActions.popToTop(), target: key });
      }),
    [navigation],
  );
  return render(<Scenes {...{ state, descriptors }} />);
}

export const createBottomTabNavigator = createNavigatorFactory(Tabs);
export const createNativeStackNavigator = createNavigatorFactory(Stack);
