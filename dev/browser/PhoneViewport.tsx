import type { PropsWithChildren, ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';
import { SafeAreaFrameContext, SafeAreaInsetsContext } from 'react-native-safe-area-context';

// Equal to the max-width of #root in public/index.html.
const MAX_WIDTH = 430;

const EDGE_TO_EDGE_INSETS = { top: 54, bottom: 24, left: 0, right: 0 };
const STATUS_BAR_ONLY_INSETS = { top: 20, bottom: 0, left: 0, right: 0 };

/** Supplies the frame and the safe-area insets of a phone of the page's width. */
export function PhoneViewport({ children }: PropsWithChildren): ReactElement {
  const { width, height } = useWindowDimensions();
  return (
    <SafeAreaFrameContext value={{ x: 0, y: 0, width: Math.min(width, MAX_WIDTH), height }}>
      <SafeAreaInsetsContext value={width < 360 ? STATUS_BAR_ONLY_INSETS : EDGE_TO_EDGE_INSETS}>
        {children}
      </SafeAreaInsetsContext>
    </SafeAreaFrameContext>
  );
}
