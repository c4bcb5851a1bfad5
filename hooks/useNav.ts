import { createNavigationContainerRef, StackActions, type ParamListBase } from '@react-navigation/native';
import { screenList, type ParamsOf, type ScreenName } from '@/navigators/screens';

export const navigationRef = createNavigationContainerRef<ParamListBase>();

type Destination<Name extends ScreenName> =
  Record<never, never> extends ParamsOf<Name>
    ? [name: Name, params?: ParamsOf<Name>]
    : [name: Name, params: ParamsOf<Name>];

const entryOf = (name?: string) => screenList.find((each) => each.name === name);

/** Opens a screen by a name that is only known at run time. Screens use `useNav`. */
export function openScreen(name: string, params?: object): void {
  const { tab = 'Home' } = entryOf(name) ?? {};
  const sameTab = entryOf(navigationRef.getCurrentRoute()?.name)?.tab === tab;
  if (sameTab && name !== tab) navigationRef.dispatch(StackActions.push(name, params));
  else
    navigationRef.navigate(`${tab}Tab`, { screen: name, params, initial: name === tab, pop: name === tab });
}

export interface Nav {
  go<Name extends ScreenName>(...to: Destination<Name>): void;
  /** Within the same tab. */
  replace<Name extends ScreenName>(...to: Destination<Name>): void;
  back(screens?: number): void;
}

const nav: Nav = {
  go: (...[name, params]) => openScreen(name, params as object),
  replace: (...[name, params]) => navigationRef.dispatch(StackActions.replace(name, params as object)),
  back: (screens = 1) => navigationRef.dispatch(StackActions.pop(screens)),
};

export const useNav = (): Nav => nav;
