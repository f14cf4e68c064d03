import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '@/constants/designTokens';
import { DashedRule } from '../decoration/DashedRule';
import { AppText } from './AppText';

interface SectionHeadingProps {
  title: string;
  detail?: string;
  surface?: 'canvas' | 'kraft';
}

export function SectionHeading({
  title,
  detail,
  surface = 'canvas',
}: SectionHeadingProps): ReactElement {
  const isOnCanvas = surface === 'canvas';
  const color = isOnCanvas ? 'onCanvas' : 'text';
  return (
    <View style={[styles.heading, isOnCanvas && styles.onCanvas]}>
      <AppText role="heading" variant="bodyStrong" color={color}>
        {title}
      </AppText>
      <DashedRule color={isOnCanvas ? 'canvasOutline' : 'inputBorder'} style={styles.rule} />
      {!!detail && (
        <AppText variant="bodyStrong" color={color}>
          {detail}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: space.md },
  onCanvas: { paddingHorizontal: space.xs, paddingTop: space.lg, paddingBottom: space.md },
  rule: { flexGrow: 1 },
});
