import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useProjectStore } from '@/contexts/ProjectStoreContext';
import { findClientSummary } from '@/utils/clientSummaries';
import { NotFoundScreen } from '../app/NotFoundScreen';
import { RenameClientSheet } from './RenameClientSheet';

export function RenameClientScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const store = useProjectStore();
  // Read once, so that the sheet stays rendered while it closes after a merge.
  const [client] = useState(() => findClientSummary(store.getSnapshot().projects, id));
  return client ? <RenameClientSheet client={client} /> : <NotFoundScreen subject="Client" />;
}
