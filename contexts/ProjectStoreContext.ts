import { createContext, useSyncExternalStore } from 'react';
import type { ProjectStore, StoreSnapshot } from '@/services/projectStore';
import { useRequiredContext } from './useRequiredContext';

export const ProjectStoreContext = createContext<ProjectStore | null>(null);

export function useProjectStore(): ProjectStore {
  return useRequiredContext(ProjectStoreContext, 'ProjectStoreContext');
}

/** Re-renders the caller only when the snapshot's `key` changes. */
export function useStoreValue<Key extends keyof StoreSnapshot>(key: Key): StoreSnapshot[Key] {
  const store = useProjectStore();
  return useSyncExternalStore(store.subscribe, () => store.getSnapshot()[key]);
}
