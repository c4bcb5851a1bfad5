import type { PropsWithChildren, ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { Gesture, GestureDetector, GestureHandlerRootView } from 'react-native-gesture-handler';
import Animated, { SlideInDown, useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { themedStyles } from '@/contexts/appearance';

export interface SwipeDismissProps extends PropsWithChildren {
  /** The draggable area. The children stay free to scroll. */
  header: ReactNode;
  style: StyleProp<ViewStyle>;
  onDismiss(): void;
}

const dismissDistance = 80;

/** A container that slides in from the bottom and is dismissed by dragging its header down. */
export function SwipeDismiss({ header, style, onDismiss, children }: SwipeDismissProps) {
  const styles = useStyles();
  const offsetY = useSharedValue(0);
  const dragStyle = useAnimatedStyle(() => ({ transform: [{ translateY: offsetY.get() }] }));
  const panGesture = Gesture.Pan()
    .runOnJS(true)
    .onUpdate(({ translationY }) => offsetY.set(Math.max(0, translationY)))
    .onEnd(({ translationY }) => {
      offsetY.set(withTiming(0));
      if (translationY > dismissDistance) onDismiss();
    });

  // A Modal is a separate native window, so it needs its own gesture root.
  return (
    <Animated.View entering={SlideInDown.duration(200)} style={[style, dragStyle]}>
      <GestureHandlerRootView style={styles.gestureRoot}>
        <GestureDetector gesture={panGesture}>
          <View collapsable={false}>
            <View style={styles.handle} />
            {header}
          </View>
        </GestureDetector>
      </GestureHandlerRootView>
      {children}
    </Animated.View>
  );
}

const useStyles = themedStyles((colors) => ({
  gestureRoot: { flexGrow: 0 },
  handle: {
    alignSelf: 'center',
    width: 40,
    height: 4,
    marginTop: 8,
    borderRadius: 2,
    backgroundColor: colors.inputBorder,
  },
}));
