import type { NativeStackNavigationOptions } from '@react-navigation/native-stack';
import type { CSSProperties, PropsWithChildren } from 'react';

/** With this presentation the stack leaves the hiding of covered screens to ScreenFrame. */
export const stackScreenOptions: NativeStackNavigationOptions = {
  headerShown: false,
  presentation: 'transparentModal',
};

const visibleStyle: CSSProperties = {
  position: 'absolute',
  inset: 0,
  display: 'flex',
  flexDirection: 'column',
  contain: 'strict',
};

// Unlike `display: none`, this keeps the screen's layout, so nothing is measured or rendered again on return.
const hiddenStyle: CSSProperties = CSS.supports('content-visibility', 'hidden')
  ? { ...visibleStyle, contentVisibility: 'hidden' }
  : { display: 'none' };

export function ScreenFrame({ visible, children }: PropsWithChildren<{ visible: boolean }>) {
  return <div style={visible ? visibleStyle : hiddenStyle}>{children}</div>;
}
