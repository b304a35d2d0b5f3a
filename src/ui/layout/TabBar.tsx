import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { memo } from 'react';
import { Keyboard, View } from 'react-native';
import { useKeyboardUp } from '../../platform/keyboard';
import { Icon, type IconSource } from '../Icon';
import { Text } from '../Text';
import { makeStyles, SIZE } from '../theme';
import { Touch } from '../Touch';

interface TabBarProps extends BottomTabBarProps {
  /** By route name. A tab's label is its `title` option, or else that name. */
  icons: Record<string, IconSource>;
  /** Leaves only the bottom inset, which screens inside the tabs rely on. */
  hidden?: boolean;
}

interface TabProps extends Pick<BottomTabBarProps, 'navigation'> {
  routeKey: string;
  name: string;
  title: string;
  icon?: IconSource;
  selected: boolean;
}

const Tab = memo(function Tab({ routeKey, name, title, icon, selected, navigation }: TabProps) {
  const styles = useStyles();
  const ink = selected ? 'accent' : 'secondary';
  function open() {
    Keyboard.dismiss();
    const press = navigation.emit({ type: 'tabPress', target: routeKey, canPreventDefault: true });
    if (!selected && !press.defaultPrevented) navigation.navigate(name);
  }
  return (
    <Touch
      role="tab"
      aria-selected={selected}
      onPress={open}
      style={[styles.tab, selected && styles.selected]}
    >
      {icon && <Icon icon={icon} color={ink} size={26} />}
      <Text variant="tab" color={ink}>
        {title}
      </Text>
    </Touch>
  );
});

export function TabBar({ state, descriptors, navigation, insets, icons, hidden }: TabBarProps) {
  const styles = useStyles();
  const keyboardUp = useKeyboardUp();
  return (
    <View
      role="navigation"
      aria-hidden={hidden || keyboardUp}
      style={[!hidden && styles.bar, keyboardUp && styles.away, { paddingBottom: insets.bottom }]}
    >
      <View role="tablist" style={[styles.tabs, hidden && styles.away]}>
        {state.routes.map(({ key, name }, index) => (
          <Tab
            key={key}
            routeKey={key}
            name={name}
            title={descriptors[key]?.options.title ?? name}
            icon={icons[name]}
            selected={index === state.index}
            navigation={navigation}
          />
        ))}
      </View>
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  bar: { alignItems: 'center', borderTopWidth: 1, borderColor: colors.line, backgroundColor: colors.card },
  away: { display: 'none' },
  tabs: { flexDirection: 'row', width: '100%', maxWidth: SIZE.column },
  tab: {
    flexGrow: 1,
    minWidth: 60,
    minHeight: 62,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    borderTopWidth: 3,
    borderColor: 'transparent',
  },
  selected: { borderColor: colors.accent, backgroundColor: colors.accentTint },
}));
