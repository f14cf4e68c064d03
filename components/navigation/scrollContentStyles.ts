import { StyleSheet } from 'react-native';
import { space } from '@/constants/designTokens';

/** The margins that `ListScreen` and `ScrollScreen` share. */
export const scrollContentStyles = StyleSheet.create({
  content: { paddingHorizontal: space.lg },
  header: { gap: space.md, paddingBottom: space.md + space.xxs },
});
