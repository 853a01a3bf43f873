import { useState } from 'react';

import type { EntryFilter } from '@/core/history';
import type { DoseItem } from '@/core/model';
import type { Queries } from '@/store/queries';

import { useFocusedQueries } from '../shell/useFocusedQueries';

const PAGE_SIZE = 50;

interface Pages {
  queries: Queries;
  filterKey: string;
  entries: DoseItem[];
  /** The number of entries asked for. Fewer than this means that the last one has been read. */
  limit: number;
}

/** Reads entries a page at a time. After a write it reloads the same number of entries. */
export function useEntryPages(filter: EntryFilter): { entries: DoseItem[]; loadMore(): void } {
  const queries = useFocusedQueries();
  const filterKey = JSON.stringify(filter);
  const readPages = (limit: number): Pages => ({
    queries,
    filterKey,
    limit,
    entries: queries.listEntries(filter, limit),
  });

  const [pages, setPages] = useState(() => readPages(PAGE_SIZE));
  if (pages.filterKey !== filterKey) setPages(readPages(PAGE_SIZE));
  else if (pages.queries !== queries) setPages(readPages(pages.limit));

  const { entries, limit } = pages;
  function loadMore(): void {
    if (entries.length < limit) return;
    const nextEntries = queries.listEntries(filter, PAGE_SIZE, entries.at(-1));
    setPages({ ...pages, limit: limit + PAGE_SIZE, entries: [...entries, ...nextEntries] });
  }
  return { entries, loadMore };
}
