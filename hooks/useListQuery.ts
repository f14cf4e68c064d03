import { useLocalSearchParams, useNavigation } from 'expo-router';
import { useState } from 'react';
import { createId } from '@/services/createId';
import type { ListFilter } from '@/utils/projectFilters';

/** A new `resetKey` clears the search, also when `filter` is unchanged. */
type ListRouteParams = { filter: ListFilter; resetKey: string };

export interface ListQuery<Filter extends ListFilter> {
  filter: Filter;
  searchText: string;
  resetKey: string | undefined;
  setFilter: (filter: Filter) => void;
  setSearchText: (searchText: string) => void;
  resetQuery: () => void;
}

/** Returns route parameters that apply `filter` and clear the search. */
export function createListRouteParams(filter: ListFilter): ListRouteParams {
  return { filter, resetKey: createId() };
}

/**
 * Returns a list tab's filter and search text. The filter is a route parameter, because a visited
 * tab stays mounted and other screens set it. The first of `filters` is the default.
 */
export function useListQuery<Filter extends ListFilter>(
  filters: readonly [Filter, ...Filter[]],
): ListQuery<Filter> {
  const params = useLocalSearchParams<Partial<ListRouteParams>>();
  const navigation = useNavigation<{ setParams: (params: Partial<ListRouteParams>) => void }>();
  const { resetKey } = params;
  const [search, setSearch] = useState({ text: '', resetKey });

  return {
    filter: filters.find((filter) => filter === params.filter) ?? filters[0],
    searchText: search.resetKey === resetKey ? search.text : '',
    resetKey,
    setFilter: (filter) => navigation.setParams({ filter }),
    setSearchText: (text) => setSearch({ text, resetKey }),
    resetQuery: () => navigation.setParams(createListRouteParams(filters[0])),
  };
}
