import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { boxShadows, colors, radii, space } from '@/constants/designTokens';
import { KraftBackground } from '../decoration/KraftBackground';
import { POCKET_OVERLAP } from '../decoration/PocketEdge';

const GRADIENT_HEIGHT = 140;

export function KraftCard({
  style,
  children,
}: PropsWithChildren<Pick<ViewProps, 'style'>>): ReactElement {
  return (
    <View style={[styles.card, style]}>
      <KraftBackground gradientHeight={GRADIENT_HEIGHT} cornerRadius={radii.card} />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    paddingHorizontal: space.lg,
    paddingTop: space.md,
    paddingBottom: POCKET_OVERLAP + space.xxs,
    borderTopLeftRadius: radii.card,
    borderTopRightRadius: radii.card,
    backgroundColor: colors.kraft,
    boxShadow: boxShadows.raised,
  },
});
