import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useEffect, useState } from 'react';
import { Keyboard, Platform } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useOpenedPush } from '@/components/push/useOpenedPush';
import { useColors, useWide } from '@/contexts/appearance';
import { navigationRef } from '@/hooks/useNav';
import { useProfile } from '@/hooks/useProfile';
import { createLinking } from './linking';
import { prefetchScreens, ScreenHost } from './ScreenHost';
import { getTabs } from './screens';
import { stackScreenOptions } from './ScreenFrame';
import { TabBar } from './TabBar';

const Tabs = createBottomTabNavigator();
const Stack = createNativeStackNavigator();

const prefetchDelayMs = 1500;
const screenListeners = Platform.OS === 'web' ? undefined : { blur: () => Keyboard.dismiss() };
const homeState = { routes: [{ name: 'HomeTab' }] };

/** `startAtHome` ignores the current URL. Remount the navigator when the user's grants change. */
export function AppNavigator({ startAtHome }: { startAtHome: boolean }) {
  const colors = useColors();
  const wide = useWide();
  const { user } = useProfile();
  const [{ tabs, linking }] = useState(() => ({ tabs: getTabs(user), linking: createLinking(user) }));
  const [ready, setReady] = useState(false);
  useOpenedPush(ready);

  // The header covers the top inset, and the tab bar the inset of its own edge.
  const { left, right, bottom } = useSafeAreaInsets();
  const sceneStyle = { paddingRight: right, ...(wide ? { paddingBottom: bottom } : { paddingLeft: left }) };

  useEffect(() => {
    if (Platform.OS !== 'web') return undefined;
    const timer = setTimeout(() => prefetchScreens(tabs.flatMap((tab) => tab.screens)), prefetchDelayMs);
    return () => clearTimeout(timer);
  }, [tabs]);

  return (
    <NavigationContainer
      ref={navigationRef}
      linking={linking}
      onReady={() => setReady(true)}
      initialState={startAtHome ? homeState : undefined}
      theme={{
        ...DefaultTheme,
        colors: { ...DefaultTheme.colors, background: colors.page, card: colors.card },
      }}
      documentTitle={{ formatter: (options) => `${options?.title ?? 'Home'} · Chalkline` }}
    >
      <Tabs.Navigator
        tabBar={(props) => <TabBar {...props} />}
        screenOptions={{ headerShown: false, sceneStyle, tabBarPosition: wide ? 'left' : 'bottom' }}
      >
        {tabs.map((tab) => (
          <Tabs.Screen key={tab.name} name={`${tab.name}Tab`}>
            {() => (
              <Stack.Navigator
                initialRouteName={tab.name}
                screenListeners={screenListeners}
                screenOptions={stackScreenOptions}
              >
                {tab.screens.map((screen) => (
                  <Stack.Screen key={screen.name} name={screen.name} options={{ title: screen.title }}>
                    {() => <ScreenHost screen={screen} />}
                  </Stack.Screen>
                ))}
              </Stack.Navigator>
            )}
          </Tabs.Screen>
        ))}
      </Tabs.Navigator>
    </NavigationContainer>
  );
}
