import { useMemo, useState } from 'react';
import {
  countNewAlerts,
  filterByStatus,
  searchAlerts,
} from '../../domain/alertFilter';

// `query` is null while the search field is closed. `knownIds` holds the alerts
// that were open when filtering began, and is null while nothing is filtered.
const NO_FILTER = { query: null, status: 'all', knownIds: null };

export function useAlertFilter(alerts) {
  const [filter, setFilter] = useState(NO_FILTER);
  const { query, status, knownIds } = filter;

  const searchResults = useMemo(
    () => (query === null ? alerts : searchAlerts(alerts, query)),
    [alerts, query],
  );
  const listedAlerts = useMemo(
    () => filterByStatus(searchResults, status),
    [searchResults, status],
  );

  function updateFilter(changes) {
    const nextFilter = {
      ...filter,
      ...changes,
      knownIds: knownIds ?? new Set(alerts.map(alert => alert.id)),
    };
    const isFiltering =
      nextFilter.query !== null || nextFilter.status !== 'all';
    setFilter(isFiltering ? nextFilter : NO_FILTER);
  }

  return {
    query,
    status,
    searchResults,
    listedAlerts,
    hiddenNewAlertCount: knownIds
      ? countNewAlerts(alerts, knownIds) -
        countNewAlerts(listedAlerts, knownIds)
      : 0,
    setQuery: nextQuery => updateFilter({ query: nextQuery }),
    setStatus: nextStatus => updateFilter({ status: nextStatus }),
    clearFilter: () => setFilter(NO_FILTER),
  };
}
