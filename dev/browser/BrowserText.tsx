import type { ReactElement, RefAttributes } from 'react';
import {
  StyleSheet,
  Text,
  TextInput,
  type StyleProp,
  type TextInputProps,
  type TextProps,
  type TextStyle,
} from 'react-native';
import { getPreviewOptions } from './previewOptions';

/** Applies the `textScale` option in the way that a phone applies its text size setting. */
function scaleTextStyle({
  style,
  maxFontSizeMultiplier,
}: Pick<TextProps, 'style' | 'maxFontSizeMultiplier'>): StyleProp<TextStyle> {
  const scale = Math.min(getPreviewOptions().textScale, maxFontSizeMultiplier ?? Infinity);
  if (scale === 1) return [styles.systemFont, style];
  const { fontSize, lineHeight } = StyleSheet.flatten(style);
  return [
    styles.systemFont,
    style,
    { fontSize: fontSize && fontSize * scale, lineHeight: lineHeight && lineHeight * scale },
  ];
}

export function BrowserText(props: TextProps): ReactElement {
  return <Text {...props} style={scaleTextStyle(props)} />;
}

export function BrowserTextInput(props: TextInputProps & RefAttributes<TextInput>): ReactElement {
  // react-native-web implements blurOnSubmit and not submitBehavior, which replaced it.
  const blurOnSubmit = props.submitBehavior === 'submit' ? false : undefined;
  return <TextInput {...props} blurOnSubmit={blurOnSubmit} style={scaleTextStyle(props)} />;
}

const styles = StyleSheet.create({
  // Inter's metrics are close to those of the iOS system font.
  systemFont: { fontFamily: '-apple-system, Inter, Roboto, sans-serif' },
});
