import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import {
  boxShadows,
  colors,
  opacities,
  radii,
  sizes,
  type ColorName,
} from '@/constants/designTokens';
import { AppIcon, type IconName } from './AppIcon';
import { TouchTarget } from './TouchTarget';

interface IconButtonProps {
  icon: IconName;
  accessibilityLabel: string;
  onPress: () => void;
  /** Without it, the button is a recess in the canvas. */
  color?: ColorName;
  isDisabled?: boolean;
}

export function IconButton({
  icon,
  accessibilityLabel,
  onPress,
  color,
  isDisabled = false,
}: IconButtonProps): ReactElement {
  return (
    <TouchTarget
      accessibilityLabel={accessibilityLabel}
      disabled={isDisabled}
      onPress={onPress}
      style={[styles.button, !color && styles.recessed, isDisabled && styles.disabled]}
    >
      <AppIcon
        name={icon}
        color={color ?? 'onCanvas'}
        size={color ? sizes.icon : sizes.iconLarge}
      />
    </TouchTarget>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.pill },
  recessed: { backgroundColor: colors.canvasRecess, boxShadow: boxShadows.recessed },
  disabled: { opacity: opacities.disabled },
});
