import { View } from 'react-native';
import type { SwipeDismissProps } from './SwipeDismiss';

/** In a browser Escape and the scrim dismiss a dialog, so the gesture libraries stay out of the bundle. */
export function SwipeDismiss({ header, style, children }: SwipeDismissProps) {
  return (
    <View style={style}>
      {header}
      {children}
    </View>
  );
}
