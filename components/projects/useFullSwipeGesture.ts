import { useMemo } from 'react';
import { Gesture, type PanGesture } from 'react-native-gesture-handler';
import { useSharedValue } from 'react-native-reanimated';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import { scheduleOnRN } from 'react-native-worklets';
import { sizes } from '@/constants/designTokens';
import type { SwipeSign } from './swipeActions';

const COMMIT_WIDTH_FRACTION = 0.55;
// Equal to Swipeable's default, so that both gestures activate together.
const ACTIVATION_DISTANCE = 10;

interface FullSwipeOptions {
  testId: string;
  /** The card's offset before the drag, which is not 0 while an action is revealed. */
  restingOffset: number;
  /** Called with 0 when the card returns within the commit distance. */
  onCrossCommitDistance: (sign: SwipeSign | 0) => void;
  onCommit: (sign: SwipeSign) => void;
}

/**
 * Detects a release beyond the commit distance. Swipeable has no such event, and its open callback
 * also fires for a short flick, so this pan runs simultaneously with Swipeable's own.
 */
export function useFullSwipeGesture({
  testId,
  restingOffset,
  onCrossCommitDistance,
  onCommit,
}: FullSwipeOptions): PanGesture {
  const commitDistance = (useSafeAreaFrame().width - 2 * sizes.cardInset) * COMMIT_WIDTH_FRACTION;
  const crossedSign = useSharedValue<SwipeSign | 0>(0);

  return useMemo(() => {
    function updateCrossedSign(translationX: number): void {
      'worklet';
      const offset = restingOffset + translationX;
      const direction = offset > 0 ? 1 : -1;
      const sign = Math.abs(offset) >= commitDistance ? direction : 0;
      if (sign === crossedSign.get()) return;
      crossedSign.set(sign);
      scheduleOnRN(onCrossCommitDistance, sign);
    }

    return Gesture.Pan()
      .withTestId(testId)
      .activeOffsetX([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
      .onUpdate(({ translationX }) => updateCrossedSign(translationX))
      .onEnd(({ translationX }, isCompleted) => {
        // A gesture that the OS cancels, as on an incoming call, commits nothing.
        updateCrossedSign(isCompleted ? translationX : 0);
        const sign = crossedSign.get();
        crossedSign.set(0);
        if (sign !== 0) scheduleOnRN(onCommit, sign);
      });
  }, [testId, restingOffset, commitDistance, crossedSign, onCrossCommitDistance, onCommit]);
}
