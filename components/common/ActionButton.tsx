import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import {
  boxShadows,
  colors,
  opacities,
  radii,
  sizes,
  space,
  type ColorName,
} from '@/constants/designTokens';
import { AppIcon, type IconName } from './AppIcon';
import { AppText } from './AppText';
import { TouchTarget } from './TouchTarget';

export interface ActionButtonProps {
  label: string;
  onPress: () => void;
  appearance?: 'filled' | 'outlined' | 'plain';
  color?: ColorName;
  icon?: IconName;
  isBusy?: boolean;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function ActionButton({
  label,
  onPress,
  appearance = 'filled',
  color = 'primary',
  icon,
  isBusy = false,
  isDisabled = false,
  style,
}: ActionButtonProps): ReactElement {
  const contentColor = appearance === 'filled' ? 'onPrimary' : color;
  return (
    <TouchTarget
      accessibilityLabel={label}
      aria-busy={isBusy}
      disabled={isBusy || isDisabled}
      onPress={onPress}
      style={[
        styles.button,
        appearance === 'filled' && [styles.filled, { backgroundColor: colors[color] }],
        appearance === 'outlined' && [styles.outlined, { borderColor: colors[color] }],
        appearance === 'plain' && styles.plain,
        isDisabled && styles.disabled,
        style,
      ]}
      pressedStyle={styles.pressed}
    >
      {isBusy && <ActivityIndicator aria-hidden color={colors[contentColor]} />}
      {icon && !isBusy && <AppIcon name={icon} color={contentColor} />}
      <AppText variant="button" color={contentColor} isCentered>
        {label}
      </AppText>
    </TouchTarget>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    maxWidth: '100%',
    minHeight: sizes.field,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    borderRadius: radii.button,
  },
  filled: { boxShadow: boxShadows.button },
  outlined: { borderWidth: sizes.border },
  plain: { minHeight: sizes.touchTarget },
  disabled: { opacity: opacities.disabled },
  pressed: { opacity: 0.88, transform: [{ scale: 0.97 }] },
});
