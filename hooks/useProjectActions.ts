import { usePlatformServices } from '@/contexts/PlatformServicesContext';
import { useToasts } from '@/contexts/ToastContext';
import type { Command } from '@/services/Command';
import { deleteProject, saveProject } from '@/services/projectCommands';
import { transitionProject } from '@/services/transitionCommands';
import type { JoinedProject } from '@/types/model';
import type { ProjectTransition, ProjectValues } from '@/types/projectForm';
import { describeDeletion, describeTransition } from '@/utils/actionMessages';
import { useCommandRunner } from './useCommandRunner';

/** Each action resolves to false when its write failed. */
interface ProjectActions {
  saveProject: (
    projectId: string,
    values: ProjectValues,
    transition?: ProjectTransition,
  ) => Promise<boolean>;
  applyTransition: (projectId: string, transition: ProjectTransition) => Promise<boolean>;
  deleteProject: (project: JoinedProject) => Promise<boolean>;
}

export function useProjectActions(): ProjectActions {
  const runCommand = useCommandRunner();
  const toasts = useToasts();
  const { playHaptic } = usePlatformServices();

  function offerUndo(message: string, undo: Command): void {
    playHaptic('commit');
    toasts.showUndo({ message, onUndo: async () => (await runCommand(undo)) !== null });
  }

  async function runProjectUpdate(
    command: Command,
    transition?: ProjectTransition,
  ): Promise<boolean> {
    const result = await runCommand(command);
    const project = result?.changedProjects[0];
    if (transition && project && result.undo)
      offerUndo(describeTransition(project, transition), result.undo);
    return result !== null;
  }

  return {
    saveProject: (projectId, values, transition) =>
      runProjectUpdate(
        (context) => saveProject(context, projectId, values, transition),
        transition,
      ),
    applyTransition: (projectId, transition) =>
      runProjectUpdate((context) => transitionProject(context, projectId, transition), transition),
    async deleteProject(project) {
      const result = await runCommand((context) => deleteProject(context, project.id));
      if (result?.undo) offerUndo(describeDeletion(project), result.undo);
      return result !== null;
    },
  };
}
