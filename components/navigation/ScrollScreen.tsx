import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { sizes, space } from '@/constants/designTokens';
import { useTabBarLayout } from '@/hooks/useTabBarLayout';
import { CanvasScreen } from './CanvasScreen';
import { scrollContentStyles } from './scrollContentStyles';

interface ScrollScreenProps extends PropsWithChildren {
  header: ReactNode;
  /** Floats above the tab bar. The content scrolls clear of it. */
  floatingButton?: ReactNode;
}

export function ScrollScreen({
  header,
  floatingButton,
  children,
}: ScrollScreenProps): ReactElement {
  const { clearance } = useTabBarLayout();
  const paddingBottom = clearance + space.md + (floatingButton ? sizes.field : 0);
  return (
    <CanvasScreen>
      <ScrollView
        contentContainerStyle={[scrollContentStyles.content, { paddingBottom }]}
        showsVerticalScrollIndicator={false}
      >
        <View style={scrollContentStyles.header}>{header}</View>
        {children}
      </ScrollView>
      {!!floatingButton && (
        <View style={[styles.floating, { bottom: clearance }]}>{floatingButton}</View>
      )}
    </CanvasScreen>
  );
}

const styles = StyleSheet.create({
  floating: { position: 'absolute', right: space.lg },
});
