import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { sizes, space } from '@/constants/designTokens';
import { PocketEdge } from '../decoration/PocketEdge';

/** Draws a pocket over the bottom edge of the card in `children`. */
export function CardPocket({ children }: PropsWithChildren): ReactElement {
  return (
    <View style={styles.pocket}>
      {children}
      <PocketEdge />
    </View>
  );
}

const styles = StyleSheet.create({
  pocket: { marginHorizontal: sizes.cardInset - space.lg, paddingBottom: space.sm },
});
