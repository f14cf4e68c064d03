import { router, useIsFocused, useLocalSearchParams } from 'expo-router';
import { useEffect, useState, type ReactElement } from 'react';
import { useStoreValue } from '@/contexts/ProjectStoreContext';
import { findClientSummary } from '@/utils/clientSummaries';
import { NotFoundScreen } from '../app/NotFoundScreen';
import { CanvasScreen } from '../navigation/CanvasScreen';
import { ClientProjectList } from './ClientProjectList';

export function ClientDetailScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const client = findClientSummary(useStoreValue('projects'), id);
  const isFocused = useIsFocused();
  const [existedOnMount] = useState(client !== null);

  // Waiting for focus lets a merge move this screen to the target client first.
  const shouldReturnToClients = existedOnMount && client === null && isFocused;
  useEffect(() => {
    if (shouldReturnToClients) router.dismissTo('/clients');
  }, [shouldReturnToClients]);

  if (client) return <ClientProjectList client={client} />;
  return existedOnMount ? <CanvasScreen /> : <NotFoundScreen subject="Client" />;
}
