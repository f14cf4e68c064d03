import { router } from 'expo-router';

/** `navigate` reuses a form that is already open, so a double tap opens one. */
export function openNewProjectForm(): void {
  router.navigate('/project/create');
}
