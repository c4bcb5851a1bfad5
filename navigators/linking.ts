import {
  findFocusedRoute,
  getStateFromPath,
  type LinkingOptions,
  type ParamListBase,
} from '@react-navigation/native';
import { createURL } from 'expo-linking';
import type { Holder } from '@chalkline/domain/access';
import { getTabs, screenList } from './screens';

/** Gives every screen of `user` a URL: /app/PATH in a browser, chalkline://app/PATH on a phone. */
export function createLinking(user: Holder): LinkingOptions<ParamListBase> {
  const tabConfigs = getTabs(user).map((tab) => {
    const pathsByScreen = Object.fromEntries(tab.screens.map(({ name, path }) => [name, path]));
    return [`${tab.name}Tab`, { initialRouteName: tab.name, screens: pathsByScreen }];
  });
  return { prefixes: [createURL('/')], config: { path: 'app', screens: Object.fromEntries(tabConfigs) } };
}

/** The screen at `path` (below /app/), or undefined when `user` has no such screen. */
export function resolveScreenPath(user: Holder, path: string) {
  const state = getStateFromPath(`/app/${path}`, createLinking(user).config);
  const route = state && findFocusedRoute(state);
  const screen = screenList.find(({ name }) => name === route?.name);
  return screen && { name: screen.name, title: screen.title, params: route?.params };
}
