import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useStoreValue } from '@/contexts/ProjectStoreContext';
import { NotFoundScreen } from '../app/NotFoundScreen';
import { EditProjectSheet } from './EditProjectSheet';

export function EditProjectScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const storedProject = useStoreValue('projects').find((project) => project.id === id);
  // The last stored state keeps the sheet rendered while it closes after a delete.
  const [lastProject, setLastProject] = useState(storedProject);
  if (storedProject && storedProject !== lastProject) setLastProject(storedProject);

  if (lastProject?.id !== id) return <NotFoundScreen subject="Project" />;
  return <EditProjectSheet key={id} project={lastProject} />;
}
