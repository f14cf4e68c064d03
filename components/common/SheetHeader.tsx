import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { colors, radii, sizes, space } from '@/constants/designTokens';
import { MarkerText } from './MarkerText';

const DISMISS_DISTANCE = 60;

interface SheetHeaderProps {
  title: string;
  onSwipeDown?: () => void;
}

export function SheetHeader({ title, onSwipeDown }: SheetHeaderProps): ReactElement {
  const swipeDown = Gesture.Pan()
    .withTestId('sheet-swipe-down')
    .enabled(onSwipeDown !== undefined)
    .activeOffsetY(space.md)
    .runOnJS(true)
    .onEnd(({ translationY }) => {
      if (translationY > DISMISS_DISTANCE) onSwipeDown?.();
    });

  return (
    <GestureDetector gesture={swipeDown}>
      <View collapsable={false} style={styles.header}>
        <View style={styles.handle} />
        <MarkerText role="heading" variant="markerTitle">
          {title}
        </MarkerText>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  header: {
    gap: space.xs,
    paddingHorizontal: space.lg,
    paddingTop: space.md,
    paddingBottom: space.xxs,
  },
  handle: {
    alignSelf: 'center',
    width: sizes.chip,
    height: space.xs,
    borderRadius: radii.pill,
    backgroundColor: colors.shadow,
  },
});
