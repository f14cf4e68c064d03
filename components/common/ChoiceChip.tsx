import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { boxShadows, colors, radii, sizes, space } from '@/constants/designTokens';
import { AppText } from './AppText';
import { TouchTarget } from './TouchTarget';

const TEXT_COLORS = {
  canvas: 'onCanvas',
  canvasSelected: 'onBrass',
  kraft: 'primary',
  kraftSelected: 'onPrimary',
} as const;

export interface ChoiceChipProps {
  label: string;
  surface: 'canvas' | 'kraft';
  onPress: () => void;
  /** Makes the chip a radio button. */
  isSelected?: boolean;
}

export function ChoiceChip({ label, surface, onPress, isSelected }: ChoiceChipProps): ReactElement {
  const appearance = isSelected ? (`${surface}Selected` as const) : surface;
  return (
    <TouchTarget
      accessibilityLabel={label}
      role={isSelected === undefined ? 'button' : 'radio'}
      aria-checked={isSelected}
      onPress={onPress}
      style={styles.target}
    >
      <View style={[styles.chip, styles[appearance]]}>
        <AppText variant="chip" color={TEXT_COLORS[appearance]} numberOfLines={1}>
          {label}
        </AppText>
      </View>
    </TouchTarget>
  );
}

const styles = StyleSheet.create({
  target: { justifyContent: 'center', maxWidth: sizes.chipMaxWidth },
  chip: {
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: sizes.chip,
    paddingHorizontal: space.lg - space.xxs,
    paddingVertical: space.xs,
    borderRadius: radii.pill,
    borderWidth: sizes.border,
  },
  canvas: { backgroundColor: colors.canvasRecess, borderColor: colors.canvasOutline },
  canvasSelected: {
    backgroundColor: colors.brassFill,
    borderColor: colors.brass,
    boxShadow: boxShadows.brass,
  },
  kraft: { backgroundColor: colors.surfaceTranslucent, borderColor: colors.divider },
  kraftSelected: { backgroundColor: colors.primary, borderColor: colors.primary },
});
