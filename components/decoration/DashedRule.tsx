import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { Line } from 'react-native-svg';
import { colors, sizes, type ColorName } from '@/constants/designTokens';
import { DecorationLayer } from './DecorationLayer';
import { FILL_EXTENT } from './FillRect';

interface DashedRuleProps extends Pick<ViewProps, 'style'> {
  color: ColorName;
}

export function DashedRule({ color, style }: DashedRuleProps): ReactElement {
  return (
    <View style={[styles.rule, style]}>
      <DecorationLayer>
        <Line
          x2={FILL_EXTENT}
          y1={1}
          y2={1}
          stroke={colors[color]}
          strokeWidth={1.5}
          strokeDasharray={[6, 5]}
        />
      </DecorationLayer>
    </View>
  );
}

const styles = StyleSheet.create({
  rule: { height: sizes.borderStrong },
});
