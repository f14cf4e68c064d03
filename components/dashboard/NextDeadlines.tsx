import type { ReactElement } from 'react';
import { useCalendar } from '@/contexts/RegionalContext';
import type { JoinedProject } from '@/types/model';
import { selectNextDeadlines } from '@/utils/projectFilters';
import { MessageCard } from '../common/MessageCard';
import { SectionHeading } from '../common/SectionHeading';
import { ProjectListItem } from '../projects/ProjectListItem';

interface NextDeadlinesProps {
  projects: JoinedProject[];
}

export function NextDeadlines({ projects }: NextDeadlinesProps): ReactElement {
  const nextProjects = selectNextDeadlines(projects, useCalendar());
  return (
    <>
      <SectionHeading title="Up next" />
      {nextProjects.map((project) => (
        <ProjectListItem key={project.id} project={project} />
      ))}
      {nextProjects.length === 0 && (
        <MessageCard title="No deadlines" message="Active projects with a due date appear here." />
      )}
    </>
  );
}
