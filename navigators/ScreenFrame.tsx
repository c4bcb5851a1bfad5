import type { NativeStackNavigationOptions } from '@react-navigation/native-stack';
import type { PropsWithChildren } from 'react';

export const stackScreenOptions: NativeStackNavigationOptions = { headerShown: false };

/** A phone's navigators hide the screens that are not visible. */
export const ScreenFrame = ({ children }: PropsWithChildren<{ visible: boolean }>) => children;
