import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radii, sizes, space } from '@/constants/designTokens';
import { AppText } from '../common/AppText';

interface InkStampProps {
  text: string;
  color: 'primary' | 'success';
}

export function InkStamp({ text, color }: InkStampProps): ReactElement {
  return (
    <View style={[styles.stamp, styles[color]]}>
      <AppText variant="stamp" color={color} numberOfLines={2} style={styles.text}>
        {text}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  stamp: { maxWidth: '100%', paddingHorizontal: space.sm, borderRadius: radii.label },
  primary: {
    borderWidth: sizes.border,
    borderColor: colors.primary,
    transform: [{ rotate: '-1deg' }],
  },
  success: {
    borderWidth: sizes.borderStrong,
    borderColor: colors.success,
    transform: [{ rotate: '-4deg' }],
  },
  text: { textTransform: 'uppercase' },
});
