import type { DehydratedState, Query } from '@tanstack/react-query';
import type { PersistedClient } from '@tanstack/react-query-persist-client';

import { isPaged, keepFirstPage } from './pagination';

// Android limits one AsyncStorage entry to about 2 MB, and all entries to 6 MB.
const MAX_CACHE_BYTES = 600_000;

type PersistedQuery = DehydratedState['queries'][number];

/** Returns the part of `query` that is stored: its data, the start of its list, or nothing. */
export function selectStoredContent({ meta, state: { data } }: Query): unknown {
  if (!meta?.persistPriority) return undefined;
  if (!isPaged(data)) return data;
  const [firstPage] = data.pages;
  return firstPage?.previousCursor ? undefined : firstPage;
}

export function serializeCache(client: PersistedClient): string {
  const queries: PersistedQuery[] = [];
  let totalBytes = 0;
  for (const query of client.clientState.queries.map(trimQuery).sort(compareByPriority)) {
    const queryBytes = new TextEncoder().encode(JSON.stringify(query)).length;
    if (totalBytes + queryBytes > MAX_CACHE_BYTES) continue;
    totalBytes += queryBytes;
    queries.push(query);
  }
  return JSON.stringify({ ...client, clientState: { mutations: [], queries } });
}

/** Keeps only the first page of a paged query, and drops the error of a failed refetch. */
function trimQuery({ state, ...query }: PersistedQuery): PersistedQuery {
  const data = isPaged(state.data) ? keepFirstPage(state.data) : state.data;
  return {
    ...query,
    state: { ...state, data, status: 'success', error: null, fetchFailureReason: null },
  };
}

function compareByPriority(first: PersistedQuery, second: PersistedQuery): number {
  return (
    Number(second.meta?.persistPriority) - Number(first.meta?.persistPriority) ||
    second.state.dataUpdatedAt - first.state.dataUpdatedAt
  );
}
