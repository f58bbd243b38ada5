import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { createStyles, useColors } from './appearance';
import { Icon } from './Icon';
import { Trash } from './icons';
import { layout } from './layout';
import { RADIUS, SPACE } from './tokens';

const ACTIVATION_DISTANCE = 16;
const REMOVAL_DISTANCE = 120;

interface SwipeToRemoveProps {
  onRemove: () => void;
  children: ReactNode;
}

/** A swipe to either side removes the row, so the gesture is the same in both directions of writing. */
export function SwipeToRemove({ onRemove, children }: SwipeToRemoveProps): ReactNode {
  const styles = useStyles();
  const colors = useColors();
  const offset = useSharedValue(0);
  // The backdrop is mounted at the first swipe, because its icons slow the scrolling of a long list.
  const [hasBackdrop, setHasBackdrop] = useState(false);

  const panGesture = usePanGesture({
    activeOffsetX: [-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE],
    failOffsetY: [-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE],
    onActivate: () => {
      'worklet';
      scheduleOnRN(setHasBackdrop, true);
    },
    onUpdate: ({ translationX }) => {
      'worklet';
      offset.set(translationX);
    },
    onDeactivate: ({ translationX, canceled }) => {
      'worklet';
      // The row always slides back, so that it is in place if the removal cannot be saved.
      offset.set(withTiming(0));
      if (!canceled && Math.abs(translationX) >= REMOVAL_DISTANCE) scheduleOnRN(onRemove);
    },
  });
  const animatedStyle = useAnimatedStyle(() => ({ transform: [{ translateX: offset.get() }] }));

  return (
    <View>
      {hasBackdrop && (
        <View style={[StyleSheet.absoluteFill, layout.row, styles.backdrop]}>
          <Icon icon={Trash} color={colors.danger} />
          <Icon icon={Trash} color={colors.danger} />
        </View>
      )}
      <GestureDetector gesture={panGesture} touchAction="pan-y">
        <Animated.View style={animatedStyle}>{children}</Animated.View>
      </GestureDetector>
    </View>
  );
}

const useStyles = createStyles(colors => ({
  backdrop: {
    justifyContent: 'space-between',
    margin: 1,
    paddingHorizontal: SPACE.xl,
    borderRadius: RADIUS.card,
    backgroundColor: colors.dangerTint,
  },
}));
