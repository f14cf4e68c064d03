import type { BottomTabBarProps } from 'expo-router/js-tabs';
import { useEffect, useRef } from 'react';

const PRELOAD_DELAY_MS = 400;

/**
 * Mounts the unvisited tabs one at a time, so that the first tap only has to display them.
 * Visited tabs are skipped, because preloading resets a route's parameters.
 */
export function useTabPreloading({
  state,
  navigation,
}: Pick<BottomTabBarProps, 'state' | 'navigation'>): void {
  const mountedNamesRef = useRef(new Set<string | undefined>());

  useEffect(() => {
    const mountedNames = mountedNamesRef.current;
    mountedNames.add(state.routeNames[state.index]);
    const nextName = state.routeNames.find((name) => !mountedNames.has(name));
    if (nextName === undefined) return;

    const timer = setTimeout(() => {
      mountedNames.add(nextName);
      navigation.preload(nextName);
    }, PRELOAD_DELAY_MS);
    return () => clearTimeout(timer);
  }, [state, navigation]);
}
