import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { space } from '@/constants/designTokens';
import { AppText } from './AppText';

interface CanvasNoteProps {
  children: string;
}

export function CanvasNote({ children }: CanvasNoteProps): ReactElement {
  return (
    <AppText variant="captionStrong" color="onCanvasSecondary" isCentered style={styles.note}>
      {children}
    </AppText>
  );
}

const styles = StyleSheet.create({
  note: { paddingHorizontal: space.xs, paddingTop: space.lg },
});
