import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { STORAGE_ERROR_MESSAGE } from '@/constants/messages';
import { usePlatformServices } from '@/contexts/PlatformServicesContext';
import { useToasts } from '@/contexts/ToastContext';
import type { ProjectRepository } from '@/services/database/ProjectRepository';
import { StorageError } from '@/services/database/StorageError';
import { loadProjectStore, type ProjectStore } from '@/services/projectStore';
import { getInitialSettings } from '@/utils/deviceLocale';
import { useExclusiveTask } from './useExclusiveTask';

type StoreLoadState =
  { status: 'loading' | 'failed' | 'newerSchema' } | { status: 'ready'; store: ProjectStore };

interface StoreLoader {
  loadState: StoreLoadState;
  isLoading: boolean;
  retryLoad: () => void;
}

export function useStoreLoader(): StoreLoader {
  const { openRepository, readLocale } = usePlatformServices();
  const toasts = useToasts();
  const { isRunning, runExclusively } = useExclusiveTask();
  const [loadState, setLoadState] = useState<StoreLoadState>({ status: 'loading' });
  // Kept between attempts, so that a failed first read does not open a second connection.
  const repositoryRef = useRef<ProjectRepository | null>(null);

  async function loadStore(): Promise<void> {
    if (repositoryRef.current === null) repositoryRef.current = await openRepository();
    const store = await loadProjectStore(repositoryRef.current, getInitialSettings(readLocale()));
    toasts.dismissAll();
    setLoadState({ status: 'ready', store });
  }

  function handleLoadError(error: unknown): void {
    const isNewerSchema = error instanceof StorageError && error.reason === 'newerSchema';
    if (!isNewerSchema) toasts.showError(STORAGE_ERROR_MESSAGE);
    setLoadState({ status: isNewerSchema ? 'newerSchema' : 'failed' });
  }

  function startLoading(): void {
    void runExclusively(() => loadStore().catch(handleLoadError));
  }

  const handleMount = useEffectEvent(startLoading);
  useEffect(() => handleMount(), []);

  return { loadState, isLoading: isRunning, retryLoad: startLoading };
}
