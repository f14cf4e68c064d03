import { useEffect, useEffectEvent, useRef, type ReactElement } from 'react';
import { useCalendar, useFormatters } from '@/contexts/RegionalContext';
import { useScreenSnapshot } from '@/hooks/useScreenSnapshot';
import { useListQuery } from '@/hooks/useListQuery';
import { pluralize } from '@/utils/pluralize';
import { filterProjects, searchProjects, selectProjects } from '@/utils/projectFilters';
import { getSubtotal } from '@/utils/projectTotals';
import { IconButton } from '../common/IconButton';
import { MessageCard } from '../common/MessageCard';
import { NoMatchesCard } from '../common/NoMatchesCard';
import { ScreenTitleBar } from '../navigation/ScreenTitleBar';
import { AddProjectButton } from './AddProjectButton';
import { openNewProjectForm } from './openNewProjectForm';
import { ProjectListScreen } from './ProjectListScreen';

const FILTERS = ['all', 'dueThisWeek', 'overdue'] as const;

export function ActiveProjectsScreen(): ReactElement {
  const { projects, lastCreatedProjectId } = useScreenSnapshot();

  const calendar = useCalendar();
  const { formatAmount } = useFormatters();
  const query = useListQuery(FILTERS);

  const total = getSubtotal(filterProjects(projects, 'all', calendar));
  const visibleProjects = searchProjects(
    selectProjects(projects, query.filter, calendar),
    query.searchText,
  );

  const revealProject = useEffectEvent((projectId: string | null) => {
    if (!visibleProjects.some(({ id }) => id === projectId)) query.resetQuery();
  });
  // A project that was created before this screen mounted must not reset a counter's filter.
  const handledProjectIdRef = useRef(lastCreatedProjectId);
  useEffect(() => {
    if (handledProjectIdRef.current !== lastCreatedProjectId) revealProject(lastCreatedProjectId);
    handledProjectIdRef.current = lastCreatedProjectId;
  }, [lastCreatedProjectId]);

  return (
    <ProjectListScreen
      header={
        <ScreenTitleBar
          title="Active"
          summary={`${pluralize(total.projectCount, 'project')} · ${formatAmount(total.amountMinor)}`}
          action={
            <IconButton icon="add" accessibilityLabel="New project" onPress={openNewProjectForm} />
          }
        />
      }
      filters={FILTERS}
      query={query}
      projects={visibleProjects}
      emptyState={
        total.projectCount === 0 ? (
          <MessageCard
            icon="hammer-outline"
            title="Nothing open. Add a project."
            message="Work you’ve agreed to waits here until you invoice it."
          >
            <AddProjectButton />
          </MessageCard>
        ) : (
          <NoMatchesCard message="Try another search or filter." />
        )
      }
    />
  );
}
