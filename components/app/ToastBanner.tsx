import { useEffect, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  Easing,
  ReduceMotion,
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { boxShadows, colors, radii, sizes, space } from '@/constants/designTokens';
import { ActionButton } from '../common/ActionButton';
import { AppIcon } from '../common/AppIcon';
import { AppText } from '../common/AppText';

export interface ToastBannerProps {
  message: string;
  timeoutMs: number;
  isError?: boolean;
  onUndo?: () => void;
  onTimeout: () => void;
}

export function ToastBanner({
  message,
  timeoutMs,
  isError = false,
  onUndo,
  onTimeout,
}: ToastBannerProps): ReactElement {
  const isMotionReduced = useReducedMotion();
  const remainingFraction = useSharedValue(1);
  const countdownStyle = useAnimatedStyle(() => ({
    transform: [{ scaleX: remainingFraction.get() }],
  }));

  useEffect(() => {
    const timer = setTimeout(onTimeout, timeoutMs);
    return () => clearTimeout(timer);
  }, [onTimeout, timeoutMs]);

  useEffect(() => {
    // With reduced motion, the bar shrinks in one step each second.
    const easing = isMotionReduced ? Easing.steps(timeoutMs / 1000, false) : Easing.linear;
    remainingFraction.set(
      withTiming(0, { duration: timeoutMs, easing, reduceMotion: ReduceMotion.Never }),
    );
  }, [isMotionReduced, remainingFraction, timeoutMs]);

  return (
    <View testID="toast" style={[styles.banner, isError && styles.error]}>
      {isError && <AppIcon name="alert-circle" color="onPrimary" />}
      <AppText role="status" variant="chip" color="onPrimary" style={styles.message}>
        {message}
      </AppText>
      {onUndo && (
        <ActionButton
          label="Undo"
          appearance="plain"
          color="brassLight"
          onPress={onUndo}
          style={styles.undoButton}
        />
      )}
      <View style={styles.countdownClip}>
        <Animated.View style={[styles.countdown, countdownStyle]} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    minHeight: sizes.field,
    marginHorizontal: space.lg,
    paddingHorizontal: space.lg,
    borderRadius: radii.button,
    backgroundColor: colors.toast,
    boxShadow: boxShadows.floating,
  },
  error: { backgroundColor: colors.error },
  message: { flex: 1, paddingVertical: space.md },
  undoButton: { marginRight: -space.lg },
  countdownClip: {
    ...StyleSheet.absoluteFill,
    justifyContent: 'flex-end',
    overflow: 'hidden',
    borderRadius: radii.button,
    pointerEvents: 'none',
  },
  countdown: { height: space.xs, backgroundColor: colors.brass, transformOrigin: 'left' },
});
