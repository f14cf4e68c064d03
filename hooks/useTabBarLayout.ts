import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { sizes, space } from '@/constants/designTokens';

/** Distances from the bottom edge of the screen. */
interface TabBarLayout {
  bottomOffset: number;
  /** The lowest position that is clear of the tab bar. */
  clearance: number;
}

export function useTabBarLayout(): TabBarLayout {
  const bottomOffset = Math.max(useSafeAreaInsets().bottom, space.md);
  return { bottomOffset, clearance: bottomOffset + sizes.tabBar + space.md };
}
