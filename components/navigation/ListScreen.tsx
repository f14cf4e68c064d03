import { useScrollToTop } from 'expo-router';
import { useRef, useState, type ReactElement, type ReactNode } from 'react';
import { FlatList, View, type FlatListProps } from 'react-native';
import { space } from '@/constants/designTokens';
import { useTabBarLayout } from '@/hooks/useTabBarLayout';
import { CanvasScreen } from './CanvasScreen';
import { scrollContentStyles } from './scrollContentStyles';

/** The number of project cards that fill a screen below its header. */
export const INITIAL_CARD_COUNT = 5;

/** Overrides the defaults, which suit cards, for a list of short and cheap rows. */
export const SHORT_ROW_BATCHING = { initialNumToRender: 11, maxToRenderPerBatch: 6 };

// In screen heights. Fewer mounted rows at rest make a search or a swipe cheaper.
const RESTING_WINDOW_SIZE = 2;
const SCROLLING_WINDOW_SIZE = 4;

interface ListScreenProps<Item> extends Pick<
  FlatListProps<Item>,
  | 'data'
  | 'renderItem'
  | 'keyExtractor'
  | 'ListEmptyComponent'
  | 'ListFooterComponent'
  | 'initialNumToRender'
  | 'maxToRenderPerBatch'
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
  const [isAtTop, setIsAtTop] = useState(true);
  useScrollToTop(listRef);

  return (
    <CanvasScreen>
      <FlatList
        ref={listRef}
        testID="list"
        ListHeaderComponent={
          <>
            <View style={scrollContentStyles.header}>{header}</View>
            {subheader}
          </>
        }
        contentContainerStyle={[
          scrollContentStyles.content,
          { paddingBottom: clearance + space.md },
        ]}
        initialNumToRender={INITIAL_CARD_COUNT}
        maxToRenderPerBatch={1}
        updateCellsBatchingPeriod={16}
        windowSize={isAtTop ? RESTING_WINDOW_SIZE : SCROLLING_WINDOW_SIZE}
        onScroll={({ nativeEvent }) => setIsAtTop(nativeEvent.contentOffset.y <= 0)}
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
