import type { ReactElement } from 'react';
import { useCalendar } from '@/contexts/RegionalContext';
import { useScreenSnapshot } from '@/hooks/useScreenSnapshot';
import { useListQuery } from '@/hooks/useListQuery';
import { describeOutstanding } from '@/utils/projectDescriptions';
import { searchProjects, selectProjects, type InvoiceFilter } from '@/utils/projectFilters';
import { getOutstandingTotal } from '@/utils/projectTotals';
import { AmountLabelRow } from '../common/AmountLabelRow';
import { MessageCard, type MessageCardProps } from '../common/MessageCard';
import { NoMatchesCard } from '../common/NoMatchesCard';
import { ScreenTitleBar } from '../navigation/ScreenTitleBar';
import { ProjectListScreen } from './ProjectListScreen';

const FILTERS = ['waiting', 'late', 'paid'] as const;

const EMPTY_STATES: Record<InvoiceFilter, MessageCardProps> = {
  waiting: {
    icon: 'receipt-outline',
    title: 'No invoices waiting.',
    message: 'When a job is done, swipe its card to the right in Active.',
  },
  late: {
    icon: 'checkmark-done-outline',
    title: 'Nobody is late.',
    message: 'An invoice appears here once its payment term has passed.',
  },
  paid: {
    icon: 'cash-outline',
    title: 'Nothing paid yet.',
    message: 'When the money arrives, swipe its card to the right in Waiting.',
  },
};

export function InvoicedProjectsScreen(): ReactElement {
  const { projects } = useScreenSnapshot();
  const calendar = useCalendar();
  const query = useListQuery(FILTERS);

  const outstanding = getOutstandingTotal(projects, calendar);
  const filteredProjects = selectProjects(projects, query.filter, calendar);

  return (
    <ProjectListScreen
      header={
        <>
          <ScreenTitleBar title="Invoiced" summary={describeOutstanding(outstanding)} />
          <AmountLabelRow isTotal title="Total outstanding" amountMinor={outstanding.amountMinor} />
        </>
      }
      filters={FILTERS}
      query={query}
      projects={searchProjects(filteredProjects, query.searchText)}
      emptyState={
        query.searchText.trim() === '' ? (
          <MessageCard {...EMPTY_STATES[query.filter]} />
        ) : (
          <NoMatchesCard message="Try another search or filter." />
        )
      }
    />
  );
}
