import { useIsFocused } from 'expo-router';
import { useState } from 'react';

import { useAppState } from '@/store/hooks';
import type { Queries } from '@/store/queries';

/** Follows the store only while the screen is focused, so a hidden screen adds no query to a log. */
export function useFocusedQueries(): Queries {
  const latestQueries = useAppState((state) => state.queries);
  const isFocused = useIsFocused();
  const [queries, setQueries] = useState(latestQueries);
  if (isFocused && queries !== latestQueries) setQueries(latestQueries);
  return isFocused ? latestQueries : queries;
}
