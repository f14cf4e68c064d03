import { useScrollToTop } from 'expo-router';
import { useRef, type ReactElement, type ReactNode } from 'react';
import { FlatList, StyleSheet, View, type FlatListProps } from 'react-native';
import { space } from '@/constants/designTokens';
import { useTabBarLayout } from '@/hooks/useTabBarLayout';
import { CanvasScreen } from './CanvasScreen';

interface ListScreenProps<Item> extends Pick<
  FlatListProps<Item>,
  'data' | 'renderItem' | 'keyExtractor' | 'ListEmptyComponent' | 'ListFooterComponent'
> {
  /** Scrolls with the list, so that large text leaves room for the rows. */
  header: ReactNode;
  /** Follows `header` and adjoins the first row. */
  subheader?: ReactNode;
}

export function ListScreen<Item>({
  header,
  subheader,
  ...listProps
}: ListScreenProps<Item>): ReactElement {
  const listRef = useRef<FlatList<Item>>(null);
  const { clearance } = useTabBarLayout();
  useScrollToTop(listRef);

  return (
    <CanvasScreen>
      <FlatList
        ref={listRef}
        testID="list"
        ListHeaderComponent={
          <>
            <View style={styles.header}>{header}</View>
            {subheader}
          </>
        }
        contentContainerStyle={[styles.content, { paddingBottom: clearance + space.md }]}
        initialNumToRender={5}
        maxToRenderPerBatch={1}
        updateCellsBatchingPeriod={16}
        windowSize={4}
        // Android's default of true detaches the header's focused search field when rows change.
        removeClippedSubviews={false}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        showsVerticalScrollIndicator={false}
        {...listProps}
      />
    </CanvasScreen>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: space.lg },
  header: { gap: space.md, paddingBottom: space.md + space.xxs },
});
