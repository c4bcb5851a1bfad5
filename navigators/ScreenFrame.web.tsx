import type { NativeStackNavigationOptions } from '@react-navigation/native-stack';
import { useLayoutEffect, useRef, type CSSProperties, type PropsWithChildren, type UIEvent } from 'react';
import { useWide } from '@/contexts/appearance';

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

/**
 * Moving the tab bar to the side reinserts the screens into the document. That resets their scroll offsets
 * without an event, so a virtualised list would leave rows blank. Returns the listener that records the offsets.
 */
function useScrollRestoration() {
  const wide = useWide();
  const offsetsByElement = useRef(new Map<Element, ScrollToOptions>());
  useLayoutEffect(() => {
    // react-native-web replaces an element's `scrollTo` with one that takes other arguments.
    for (const [element, offsets] of offsetsByElement.current) element.scroll(offsets);
  }, [wide]);
  return ({ target }: UIEvent) => {
    if (target instanceof Element)
      offsetsByElement.current.set(target, { top: target.scrollTop, left: target.scrollLeft });
  };
}

export function ScreenFrame({ visible, children }: PropsWithChildren<{ visible: boolean }>) {
  const recordScrollOffsets = useScrollRestoration();
  return (
    <div style={visible ? visibleStyle : hiddenStyle} onScrollCapture={recordScrollOffsets}>
      {children}
    </div>
  );
}
