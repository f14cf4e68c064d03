import { useDeferredValue, useState, type ReactElement, type ReactNode } from 'react';
import type { ListQuery } from '@/hooks/useListQuery';
import type { JoinedProject } from '@/types/model';
import type { ListFilter } from '@/utils/projectFilters';
import { CanvasNote } from '../common/CanvasNote';
import { ChoiceChipGroup } from '../common/ChoiceChipGroup';
import { SearchField } from '../common/SearchField';
import { INITIAL_CARD_COUNT, ListScreen } from '../navigation/ListScreen';
import { SwipeableProjectItem } from './SwipeableProjectItem';
import { getSwipeHint } from './swipeActions';
import type { RowExitRegistry } from './useRowExitAnimation';

const FILTER_LABELS: Record<ListFilter, string> = {
  all: 'All',
  dueThisWeek: 'Due this week',
  overdue: 'Overdue',
  waiting: 'Waiting',
  late: 'Late',
  paid: 'Paid',
};

interface ProjectListScreenProps<Filter extends ListFilter> {
  header: ReactNode;
  filters: readonly Filter[];
  query: ListQuery<Filter>;
  projects: JoinedProject[];
  emptyState: ReactElement;
}

/** The layout of Active and Invoiced: a header, search, filter chips and swipeable cards. */
export function ProjectListScreen<Filter extends ListFilter>({
  header,
  filters,
  query,
  projects,
  emptyState,
}: ProjectListScreenProps<Filter>): ReactElement {
  const [exitRegistry] = useState<RowExitRegistry>(() => new Map());
  const onlyProject = projects.length === 1 ? projects[0] : undefined;

  // FlatList would mount its whole render window for a new query before the first paint.
  const queryKey = `${query.filter}:${query.searchText}`;
  const isNewQuery = useDeferredValue(queryKey) !== queryKey;

  function selectFilter(filter: Filter): void {
    exitRegistry.clear();
    query.setFilter(filter);
  }

  return (
    <ListScreen
      // A reset remounts the list, which clears the search field and the scroll position.
      key={query.resetKey}
      header={
        <>
          {header}
          <SearchField placeholder="Search projects or clients" onSearch={query.setSearchText} />
          <ChoiceChipGroup
            accessibilityLabel="Filter"
            surface="canvas"
            options={filters.map((filter) => ({ value: filter, label: FILTER_LABELS[filter] }))}
            selectedValue={query.filter}
            onSelect={selectFilter}
          />
        </>
      }
      data={isNewQuery ? projects.slice(0, INITIAL_CARD_COUNT) : projects}
      keyExtractor={(project) => project.id}
      renderItem={({ item }) => <SwipeableProjectItem project={item} exitRegistry={exitRegistry} />}
      ListEmptyComponent={emptyState}
      ListFooterComponent={onlyProject && <CanvasNote>{getSwipeHint(onlyProject)}</CanvasNote>}
    />
  );
}
