import { useNavigation } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '@/constants/designTokens';
import { AppText } from '../common/AppText';
import { IconButton } from '../common/IconButton';

// A longer title would take more than two lines at the large size.
const MAX_LARGE_TITLE_LENGTH = 24;

interface ScreenTitleBarProps {
  title: string;
  summary: string;
  hasBackButton?: boolean;
  action?: ReactNode;
}

export function ScreenTitleBar({
  title,
  summary,
  hasBackButton = false,
  action,
}: ScreenTitleBarProps): ReactElement {
  const navigation = useNavigation();
  const detailVariant = title.length > MAX_LARGE_TITLE_LENGTH ? 'heading' : 'detailTitle';
  return (
    <View style={styles.bar}>
      {hasBackButton && (
        <IconButton icon="chevron-back" accessibilityLabel="Back" onPress={navigation.goBack} />
      )}
      <View style={styles.titles}>
        <AppText variant="captionStrong" color="onCanvasSecondary" maxFontSizeMultiplier={1.4}>
          {summary}
        </AppText>
        <AppText
          role="heading"
          variant={hasBackButton ? detailVariant : 'screenTitle'}
          color="onCanvas"
        >
          {title}
        </AppText>
      </View>
      {action}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.xs,
    paddingTop: space.sm,
    paddingBottom: space.xs,
  },
  titles: { flex: 1 },
});
