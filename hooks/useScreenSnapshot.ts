import { useIsFocused } from 'expo-router';
import { useDeferredValue, useSyncExternalStore } from 'react';
import { useProjectStore } from '@/contexts/ProjectStoreContext';
import type { StoreSnapshot } from '@/services/projectStore';

/**
 * Returns the store's snapshot. A screen without focus receives it in a later, low-priority
 * render, so that mounted but hidden tabs do not delay the visible one.
 */
export function useScreenSnapshot(): StoreSnapshot {
  const store = useProjectStore();
  const snapshot = useSyncExternalStore(store.subscribe, store.getSnapshot);
  const deferredSnapshot = useDeferredValue(snapshot);
  return useIsFocused() ? snapshot : deferredSnapshot;
}
