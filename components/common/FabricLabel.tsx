import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { boxShadows, colors, radii, sizes, space } from '@/constants/designTokens';
import { TwillBackground } from '../decoration/TwillBackground';

/** Consecutive labels join into one. Each draws its own Svg, so none grows with a list. */
export interface FabricLabelProps {
  isFirst?: boolean;
  isLast?: boolean;
}

export function FabricLabel({
  isFirst = true,
  isLast = true,
  children,
}: PropsWithChildren<FabricLabelProps>): ReactElement {
  return (
    <View style={[styles.label, isFirst && styles.first, isLast && styles.last]}>
      <TwillBackground />
      <View style={[styles.content, !isFirst && styles.divider]}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  label: { paddingHorizontal: space.xl, backgroundColor: colors.surface },
  first: { borderTopLeftRadius: radii.label, borderTopRightRadius: radii.label },
  last: {
    borderBottomLeftRadius: radii.label,
    borderBottomRightRadius: radii.label,
    boxShadow: boxShadows.label,
  },
  content: {
    justifyContent: 'center',
    minHeight: sizes.row,
    paddingVertical: space.md + space.xxs,
  },
  divider: { borderTopWidth: sizes.border, borderTopColor: colors.divider },
});
