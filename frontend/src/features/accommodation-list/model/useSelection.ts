import type { Accommodation } from '@camper/domain/records';
import {
  type AccommodationFilter,
  filterAccommodations,
  latestFirst,
  NO_FILTER,
  prepareSearch,
} from '@camper/domain/selection';
import { runInSlices } from '@camper/domain/slices';
import { useEffect, useMemo, useState } from 'react';

export interface Selection {
  all: readonly Accommodation[];
  selected: readonly Accommodation[];
  filter: AccommodationFilter;
  change(filter: Partial<AccommodationFilter>): void;
  /** Clears the filters, and the search too unless it is given. */
  reset(query?: string): void;
}

export function useSelection(
  accommodations: readonly Accommodation[],
  isComplete: boolean
): Selection {
  const [filter, setFilter] = useState(NO_FILTER);
  const all = useMemo(() => latestFirst(accommodations), [accommodations]);
  const selected = useMemo(
    () => filterAccommodations(all, filter),
    [all, filter]
  );

  useEffect(() => {
    if (!isComplete) return;
    const stop = new AbortController();
    const timer = setTimeout(() =>
      runInSlices(prepareSearch(all), { signal: stop.signal }).catch(() => {})
    );
    return () => {
      clearTimeout(timer);
      stop.abort();
    };
  }, [all, isComplete]);

  return {
    all,
    selected,
    filter,
    change: (changed) => setFilter((before) => ({ ...before, ...changed })),
    reset: (query = '') => setFilter({ ...NO_FILTER, query }),
  };
}
