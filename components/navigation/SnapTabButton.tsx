import type { ReactElement } from 'react';
import { Platform, StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { boxShadows, durationsMs, radii, sizes, space } from '@/constants/designTokens';
import { AppIcon } from '../common/AppIcon';
import { AppText } from '../common/AppText';
import { TouchTarget } from '../common/TouchTarget';
import { SnapFace } from '../decoration/SnapFace';

const PRESSED_SCALE = 0.86;

export interface SnapTabButtonProps {
  label: string;
  icon: 'speedometer' | 'hammer' | 'receipt' | 'people';
  isSelected: boolean;
  onPress: () => void;
}

export function SnapTabButton({
  label,
  icon,
  isSelected,
  onPress,
}: SnapTabButtonProps): ReactElement {
  const scale = useSharedValue(1);
  const scaleStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));

  return (
    <TouchTarget
      testID={`tab-${label}`}
      accessibilityLabel={label}
      // VoiceOver has no trait for the tab role.
      role={Platform.OS === 'ios' ? 'button' : 'tab'}
      aria-selected={isSelected}
      accessibilityShowsLargeContentViewer
      accessibilityLargeContentTitle={label}
      onPress={onPress}
      onPressIn={() => scale.set(PRESSED_SCALE)}
      onPressOut={() => scale.set(withTiming(1, { duration: durationsMs.short }))}
      style={styles.button}
      pressedStyle={null}
    >
      <Animated.View style={[styles.snap, scaleStyle]}>
        <SnapFace isSelected={isSelected} />
        <AppIcon
          name={isSelected ? icon : `${icon}-outline`}
          color={isSelected ? 'onBrass' : 'onLeather'}
        />
      </Animated.View>
      <AppText
        variant="compactLabel"
        color={isSelected ? 'brassLight' : 'onLeather'}
        numberOfLines={1}
      >
        {label}
      </AppText>
    </TouchTarget>
  );
}

const styles = StyleSheet.create({
  button: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: space.xxs },
  snap: {
    alignItems: 'center',
    justifyContent: 'center',
    width: sizes.snap,
    height: sizes.snap,
    borderRadius: radii.pill,
    boxShadow: boxShadows.raised,
  },
});
