import { memo, type ReactElement } from 'react';
import type { JoinedProject } from '@/types/model';
import { CardPocket } from '../common/CardPocket';
import { ProjectCardButton } from './ProjectCardButton';

interface ProjectListItemProps {
  project: JoinedProject;
}

/** A project's card in its pocket, without swipe actions. */
export const ProjectListItem = memo(function ProjectListItem({
  project,
}: ProjectListItemProps): ReactElement {
  return (
    <CardPocket>
      <ProjectCardButton project={project} />
    </CardPocket>
  );
});
