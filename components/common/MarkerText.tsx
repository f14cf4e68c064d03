import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { MARKER_FONT_FAMILY, space } from '@/constants/designTokens';
import { canRenderInMarkerFont } from '@/utils/markerFont';
import { AppText, type AppTextProps } from './AppText';

interface MarkerTextProps extends AppTextProps {
  variant: 'marker' | 'markerTitle';
  children: string;
}

/** Uses the system font for the whole text when the marker font lacks one of its characters. */
export function MarkerText({ children, ...textProps }: MarkerTextProps): ReactElement {
  return (
    <AppText {...textProps} style={canRenderInMarkerFont(children) ? styles.marker : styles.system}>
      {children}
    </AppText>
  );
}

const styles = StyleSheet.create({
  // Android clips the glyphs' right overhang without the padding.
  marker: { fontFamily: MARKER_FONT_FAMILY, paddingRight: space.xs },
  system: { fontWeight: '800' },
});
