import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { space } from '@/constants/designTokens';
import { useTabBarLayout } from '@/hooks/useTabBarLayout';
import { MessageCard, type MessageCardProps } from '../common/MessageCard';
import { CanvasScreen } from '../navigation/CanvasScreen';

export function FullScreenMessage(cardProps: MessageCardProps): ReactElement {
  const { clearance } = useTabBarLayout();
  return (
    <CanvasScreen>
      <ScrollView
        contentContainerStyle={[styles.content, { paddingBottom: clearance + space.xxl }]}
      >
        <MessageCard {...cardProps} />
      </ScrollView>
    </CanvasScreen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, justifyContent: 'center', padding: space.lg },
});
