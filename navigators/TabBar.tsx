import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { BlurView } from 'expo-blur';
import { memo, useSyncExternalStore } from 'react';
import { Keyboard, Platform, StyleSheet, View } from 'react-native';
import { UnreadBadge } from '@/components/messages/UnreadBadge';
import { useUnreadCount } from '@/components/messages/useUnreadCount';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { themedStyles, useWide } from '@/contexts/appearance';
import { tabIcons, type TabName } from './screen';
import { SideBar, type TabItem } from './SideBar';

function subscribeToKeyboard(listener: () => void) {
  const subscriptions = [
    Keyboard.addListener('keyboardDidShow', listener),
    Keyboard.addListener('keyboardDidHide', listener),
  ];
  return () => subscriptions.forEach((subscription) => subscription.remove());
}

const BottomTab = memo(function BottomTab({ name, label, icon, focused, badgeCount, onSelect }: TabItem) {
  const styles = useStyles();
  const tone = focused ? 'primary' : undefined;
  return (
    <Touchable
      role="tab"
      label={label}
      aria-selected={focused}
      onPress={() => onSelect(name)}
      style={styles.tab}
    >
      <Icon name={icon} size={24} tone={tone} />
      <Text variant="caption" weight="semibold" muted tone={tone} maxFontSizeMultiplier={1.3}>
        {name}
      </Text>
      <UnreadBadge count={badgeCount} style={styles.badge} />
    </Touchable>
  );
});

function BottomBar({ tabs, bottomInset }: { tabs: TabItem[]; bottomInset: number }) {
  const styles = useStyles();
  const keyboardVisible = useSyncExternalStore(subscribeToKeyboard, () => Keyboard.isVisible());
  // The iOS keyboard covers the bar, so hiding it there would only shift the layout.
  if (keyboardVisible && Platform.OS === 'android') return null;
  return (
    <View role="navigation" style={[styles.bar, { paddingBottom: bottomInset }]}>
      {Platform.OS === 'ios' && (
        <BlurView tint="systemChromeMaterial" intensity={100} style={StyleSheet.absoluteFill} />
      )}
      <View role="tablist" style={styles.tabs}>
        {tabs.map((tab) => (
          <BottomTab key={tab.name} {...tab} />
        ))}
      </View>
    </View>
  );
}

export function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  const wide = useWide();
  const unreadCount = useUnreadCount();

  // Reads the state when called, so that the tabs do not render again when a stack changes.
  function selectTab(name: TabName) {
    const { routes, index } = navigation.getState();
    const route = routes.find((candidate) => candidate.name === `${name}Tab`);
    if (!route) return;
    // The tab's stack listens for this event, and pops to its first screen when already focused.
    navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
    if (route !== routes[index]) navigation.navigate(route.name);
  }

  const tabs = state.routes.map((route, index): TabItem => {
    const name = route.name.replace(/Tab$/, '') as TabName;
    const focused = index === state.index;
    const badgeCount = name === 'Messages' ? unreadCount : 0;
    const label = badgeCount > 0 ? `${name}, ${badgeCount} unread` : name;
    return {
      name,
      label,
      focused,
      badgeCount,
      icon: tabIcons[name][focused ? 'focused' : 'unfocused'],
      onSelect: selectTab,
    };
  });
  return wide ? (
    <SideBar tabs={tabs} homeStack={state.routes[0]?.state} />
  ) : (
    <BottomBar tabs={tabs} bottomInset={insets.bottom} />
  );
}

const useStyles = themedStyles((colors) => ({
  bar: {
    borderTopWidth: 1,
    borderColor: colors.border,
    backgroundColor: Platform.OS === 'ios' ? undefined : colors.card,
  },
  tabs: { flexDirection: 'row' },
  badge: { position: 'absolute', top: 3, left: '54%' },
  tab: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: 2, minHeight: 58 },
}));
