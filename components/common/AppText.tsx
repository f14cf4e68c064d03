import type { ReactElement } from 'react';
import { StyleSheet, type TextProps, type TextStyle } from 'react-native';
import {
  colors,
  textVariants,
  type ColorName,
  type TextVariantName,
} from '@/constants/designTokens';
import { usePlatformServices } from '@/contexts/PlatformServicesContext';

export interface AppTextProps extends TextProps {
  variant?: TextVariantName;
  color?: ColorName;
  isCentered?: boolean;
}

export function AppText({
  variant = 'body',
  color = 'text',
  isCentered = false,
  style,
  ...textProps
}: AppTextProps): ReactElement {
  const { ScalableText } = usePlatformServices();
  return (
    <ScalableText
      maxFontSizeMultiplier={textVariants[variant].maxScale}
      style={[
        styles.text,
        variantStyles[variant],
        colorStyles[color],
        isCentered && styles.centered,
        style,
      ]}
      {...textProps}
    />
  );
}

const variantStyles: Record<string, TextStyle> = StyleSheet.create(
  Object.fromEntries(
    Object.entries(textVariants).map(([name, { maxScale, ...style }]) => [name, style]),
  ),
);

const colorStyles: Record<string, TextStyle> = StyleSheet.create(
  Object.fromEntries(Object.entries(colors).map(([name, color]) => [name, { color }])),
);

const styles = StyleSheet.create({
  text: { flexShrink: 1, maxWidth: '100%' },
  centered: { textAlign: 'center' },
});
