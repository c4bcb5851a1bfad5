import { useIsFocused, useNavigation, useRoute } from '@react-navigation/native';
import { reloadAppAsync } from 'expo';
import { createElement, useEffect, useState, type ComponentType } from 'react';
import { CrashBoundary } from '@/components/crash/CrashBoundary';
import { Screen } from '@/components/ui/Screen';
import { ErrorState, LoadingState } from '@/components/ui/States';
import { ScreenContext } from '@/contexts/screen';
import { send } from '@/services/api/http';
import { ScreenFrame } from './ScreenFrame';
import type { RegisteredScreen } from './screens';

const loadedComponents = new Map<string, ComponentType<object>>();

async function loadComponent({ name, load }: RegisteredScreen) {
  const component = (await load()).default as ComponentType<object>;
  loadedComponents.set(name, component);
  return component;
}

/** Downloads the screens' chunks one at a time, so that they open without a connection later. */
export async function prefetchScreens(screens: RegisteredScreen[]): Promise<void> {
  for (const screen of screens) {
    // A chunk that fails here is requested again when its screen opens.
    await loadComponent(screen).catch(() => undefined);
  }
}

/** When the server responds but a chunk does not load, a deploy has removed it. Offline, a reload would lose the app. */
async function reloadIfServerResponds() {
  await send({ method: 'GET', url: '/health' });
  await reloadAppAsync();
}

// React.lazy caches a failed import, so it could not offer Retry.
function LazyScreen({ screen, params }: { screen: RegisteredScreen; params?: object }) {
  const [component, setComponent] = useState(() => loadedComponents.get(screen.name));
  const [failed, setFailed] = useState(false);

  useEffect(() => {
    if (component) return;
    loadComponent(screen).then(
      (loadedComponent) => setComponent(() => loadedComponent),
      () => setFailed(true),
    );
  }, [screen, component]);

  const retryLoad = () =>
    loadComponent(screen).then(
      (loadedComponent) => setComponent(() => loadedComponent),
      reloadIfServerResponds,
    );

  // Keyed by the parameters, so that state for one record never carries over to another.
  if (component) return createElement(component, { ...params, key: JSON.stringify(params) });
  return (
    <Screen>
      {failed ? (
        <ErrorState error={new Error('Check your connection and try again.')} onRetry={retryLoad} />
      ) : (
        <LoadingState />
      )}
    </Screen>
  );
}

export function ScreenHost({ screen }: { screen: RegisteredScreen }) {
  const navigation = useNavigation();
  const { params } = useRoute();
  const focused = useIsFocused();
  const goBack = screen.name === screen.tab ? undefined : () => navigation.goBack();
  return (
    <ScreenFrame visible={focused}>
      <ScreenContext value={{ title: screen.title, focused, goBack }}>
        <CrashBoundary>
          <LazyScreen screen={screen} params={params} />
        </CrashBoundary>
      </ScreenContext>
    </ScreenFrame>
  );
}
