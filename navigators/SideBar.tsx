import { CommonActions, type NavigationState, type PartialState } from '@react-navigation/native';
import { Platform, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { UnreadBadge } from '@/components/messages/UnreadBadge';
import { Icon, type IconName } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Layout';
import { Logo } from '@/components/ui/Logo';
import { Text } from '@/components/ui/Text';
import { Touchable, type TouchableProps } from '@/components/ui/Touchable';
import { radius, tint, touchSize, type Tone } from '@/constants/theme';
import { themedStyles } from '@/contexts/appearance';
import { navigationRef, openScreen } from '@/hooks/useNav';
import { useProfile } from '@/hooks/useProfile';
import type { TabName } from './screen';
import { findParentShortcut, getShortcutGroups } from './shortcuts';
import { useRevealHighlightedItem } from './useRevealHighlightedItem';

export interface TabItem {
  name: TabName;
  /** The accessible name. */
  label: string;
  badgeCount: number;
  icon: IconName;
  focused: boolean;
  onSelect(name: TabName): void;
}

type StackState = NavigationState | PartialState<NavigationState>;

interface SideBarItemProps extends TouchableProps {
  /** Defaults to `label`. */
  title?: string;
  icon: IconName;
  tone?: Tone;
  highlighted: boolean;
  badgeCount?: number;
}

function SideBarItem({ title, icon, tone, highlighted, badgeCount = 0, ...props }: SideBarItemProps) {
  const styles = useStyles();
  return (
    <Touchable {...props} style={[styles.item, highlighted && styles.highlightedItem]}>
      <Icon name={icon} tone={tone ?? (highlighted ? 'primary' : undefined)} />
      <Text weight="semibold" tone={highlighted ? 'primary' : undefined} style={styles.itemLabel}>
        {title ?? props.label}
      </Text>
      <UnreadBadge count={badgeCount} />
    </Touchable>
  );
}

/** Replaces everything above Home, so that the stack does not grow with each visit to the side bar. */
function openShortcut(name: string, homeStack?: StackState) {
  const homeRoute = homeStack?.routes[0];
  if (!homeStack?.key || !homeRoute) return openScreen(name);
  navigationRef.navigate('HomeTab');
  navigationRef.dispatch({
    ...CommonActions.reset({ routes: [{ key: homeRoute.key, name: homeRoute.name }, { name }] }),
    target: homeStack.key,
  });
}

export function SideBar({ tabs, homeStack }: { tabs: TabItem[]; homeStack?: StackState }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { user } = useProfile();
  const groups = getShortcutGroups(user);
  const activeShortcut = tabs[0]?.focused ? findParentShortcut(user, homeStack?.routes[1]?.name) : undefined;
  const { scrollViewRef, contentRef, highlightedItemRef, scrollViewProps } = useRevealHighlightedItem(
    activeShortcut?.name,
  );
  return (
    <View
      role="navigation"
      style={[styles.bar, { paddingTop: insets.top, paddingBottom: insets.bottom, paddingLeft: insets.left }]}
    >
      <Row gap={10} style={styles.brand}>
        <Logo size={32} />
        <Text variant="title">Chalkline</Text>
      </Row>
      <ScrollView ref={scrollViewRef} {...scrollViewProps}>
        <View ref={contentRef} style={styles.items}>
          <View role="tablist">
            {tabs.map(({ name, label, icon, focused, badgeCount, onSelect }) => (
              <SideBarItem
                key={name}
                role="tab"
                title={name}
                label={label}
                badgeCount={badgeCount}
                aria-selected={focused}
                icon={icon}
                highlighted={focused && !activeShortcut}
                onPress={() => onSelect(name)}
              />
            ))}
          </View>
          {groups.map(({ heading, shortcuts }, index) => (
            <View key={index} role="group" aria-label={heading} style={styles.group}>
              {heading ? (
                <Text variant="caption" weight="semibold" muted style={styles.heading}>
                  {heading}
                </Text>
              ) : null}
              {shortcuts.map(({ name, title, topic }) => (
                <SideBarItem
                  key={name}
                  ref={name === activeShortcut?.name ? highlightedItemRef : undefined}
                  label={title}
                  {...topic}
                  highlighted={name === activeShortcut?.name}
                  onPress={() => openShortcut(name, homeStack)}
                />
              ))}
            </View>
          ))}
        </View>
      </ScrollView>
    </View>
  );
}

const hasMouse = Platform.OS === 'web' && matchMedia('(pointer: fine)').matches;

const useStyles = themedStyles((colors) => ({
  bar: { width: 232, backgroundColor: colors.card, borderRightWidth: 1, borderColor: colors.border },
  brand: { height: 56, paddingHorizontal: 20 },
  items: { padding: 12, paddingTop: 4 },
  item: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    minHeight: hasMouse ? 32 : touchSize,
    paddingHorizontal: 12,
    borderRadius: radius.control,
    backgroundColor: colors.card,
  },
  highlightedItem: { backgroundColor: tint(colors.fill.primary) },
  itemLabel: { flex: 1 },
  group: { marginTop: 6, paddingTop: 6, borderTopWidth: 1, borderColor: colors.border },
  heading: { paddingHorizontal: 12, paddingVertical: 4 },
}));
