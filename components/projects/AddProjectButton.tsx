import type { ReactElement } from 'react';
import { ActionButton } from '../common/ActionButton';
import { openNewProjectForm } from './openNewProjectForm';

export function AddProjectButton(): ReactElement {
  return <ActionButton label="Add a project" icon="add" onPress={openNewProjectForm} />;
}
