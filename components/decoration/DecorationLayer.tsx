import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import Svg from 'react-native-svg';

interface DecorationLayerProps extends PropsWithChildren, Pick<ViewProps, 'style' | 'onLayout'> {
  viewBox?: string;
}

/** An Svg that fills its parent, takes no touches and is hidden from screen readers. */
export function DecorationLayer({
  viewBox,
  style,
  onLayout,
  children,
}: DecorationLayerProps): ReactElement {
  return (
    <View aria-hidden style={[styles.layer, style]} onLayout={onLayout}>
      <Svg width="100%" height="100%" viewBox={viewBox}>
        {children}
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  layer: { ...StyleSheet.absoluteFill, overflow: 'hidden', pointerEvents: 'none' },
});
