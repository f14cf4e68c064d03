import { useEffect, useState } from 'react';
import type { LayoutChangeEvent, ViewStyle } from 'react-native';
import {
  interpolate,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
  type AnimatedStyle,
} from 'react-native-reanimated';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import { scheduleOnRN } from 'react-native-worklets';
import { durationsMs } from '@/constants/designTokens';
import type { SwipeSign } from './swipeActions';

const TIMING = { duration: durationsMs.medium };

/** How rows left a list, by project id. A row that mounts again, after Undo, reverses its exit. */
export type RowExitRegistry = Map<string, { sign: SwipeSign; height: number }>;

interface RowExitAnimation {
  rowStyle: AnimatedStyle<ViewStyle>;
  cardStyle: AnimatedStyle<ViewStyle>;
  measureRow: (event: LayoutChangeEvent) => void;
  playExit: (sign: SwipeSign) => Promise<void>;
  reverseExit: () => void;
}

/** Slides a card out of its pocket, then collapses the row so that its neighbors close the gap. */
export function useRowExitAnimation(
  projectId: string,
  registry: RowExitRegistry,
): RowExitAnimation {
  const { width } = useSafeAreaFrame();
  const [previousExit] = useState(() => registry.get(projectId));
  // From -1 (exited to the left) through 0 (at rest) to 1 (exited to the right).
  const progress = useSharedValue<number>(previousExit?.sign ?? 0);
  const height = useSharedValue(previousExit?.height ?? 0);

  useEffect(() => {
    if (registry.delete(projectId)) progress.set(withTiming(0, TIMING));
  }, [progress, projectId, registry]);

  const cardStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: interpolate(progress.get(), [-0.6, 0.6], [-width, width], 'clamp') }],
  }));
  const rowStyle = useAnimatedStyle(() => {
    const collapsedFraction = interpolate(Math.abs(progress.get()), [0.4, 1], [0, 1], 'clamp');
    return { opacity: 1 - collapsedFraction, marginBottom: -height.get() * collapsedFraction };
  });

  return {
    rowStyle,
    cardStyle,
    measureRow: ({ nativeEvent }) => height.set(nativeEvent.layout.height),
    playExit(sign) {
      registry.set(projectId, { sign, height: height.get() });
      return new Promise((resolve) =>
        progress.set(withTiming(sign, TIMING, () => scheduleOnRN(resolve))),
      );
    },
    reverseExit() {
      registry.delete(projectId);
      progress.set(withTiming(0, TIMING));
    },
  };
}
