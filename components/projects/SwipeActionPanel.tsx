import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import { colors, radii, sizes, space } from '@/constants/designTokens';
import { AppIcon } from '../common/AppIcon';
import { AppText } from '../common/AppText';
import type { SwipeAction } from './swipeActions';

interface SwipeActionPanelProps {
  action: SwipeAction;
  /** False while the card covers the panel, which then renders only its measured width. */
  isVisible: boolean;
  isPastCommitDistance: boolean;
}

export function SwipeActionPanel({
  action,
  isVisible,
  isPastCommitDistance,
}: SwipeActionPanelProps): ReactElement {
  const cardWidth = useSafeAreaFrame().width - 2 * sizes.cardInset;
  return (
    <View aria-hidden style={styles.panel}>
      {isVisible && (
        <>
          <View
            style={[
              styles.fill,
              { width: cardWidth, backgroundColor: colors[action.color] },
              action.sign === 1 ? styles.left : styles.right,
            ]}
          />
          <View style={[styles.icon, isPastCommitDistance && styles.committingIcon]}>
            <AppIcon
              name={action.icon}
              color={isPastCommitDistance ? action.color : 'onPrimary'}
              size={sizes.iconLarge}
            />
          </View>
          <AppText variant="label" color="onPrimary" maxFontSizeMultiplier={1.4}>
            {action.label}
          </AppText>
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  panel: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xxs,
    width: sizes.swipeAction,
    paddingBottom: space.lg,
  },
  fill: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    borderTopLeftRadius: radii.card,
    borderTopRightRadius: radii.card,
  },
  left: { left: 0 },
  right: { right: 0 },
  icon: { padding: space.sm, borderRadius: radii.pill },
  committingIcon: { backgroundColor: colors.onPrimary, transform: [{ scale: 1.12 }] },
});
