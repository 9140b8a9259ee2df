import { useIsFocused } from '@react-navigation/native';
import { keepPreviousData, useInfiniteQuery } from '@tanstack/react-query';

import { listSyncedHistory, type ItemHistoryEntry } from '../../domain/itemHistory';
import type { Item } from '../../domain/records';
import { hasStatus } from '../../shared/api/ApiError';
import type { HistoryPage } from '../../shared/api/types';
import { useRecords, useSyncStatus } from '../../sync/hooks';
import { useSession } from '../../sync/SessionContext';

const NOT_UPLOADED_STATUS = 404;

export interface ItemHistory {
  /** The server's pages, or else the entries of the synced records. */
  entries: readonly ItemHistoryEntry[];
  /** Describes the history beyond `entries`. */
  state: 'offline' | 'loading' | 'failed' | 'partial' | 'complete';
  loadMore: () => void;
  reload: () => Promise<unknown>;
}

export function useItemHistory(item: Item): ItemHistory {
  const session = useSession();
  const isFocused = useIsFocused();
  const isOnline = useSyncStatus((status) => status.isOnline);
  const hasPendingUploads = useSyncStatus((status) => status.pendingUploadCount > 0);
  const syncedEntries = useRecords((view) => listSyncedHistory(view, item.id), [item.id]);

  const query = useInfiniteQuery({
    // The history loads again when the item or its records change, and once the outbox is uploaded.
    queryKey: ['itemHistory', session.user.id, item, syncedEntries, hasPendingUploads],
    queryFn: ({ pageParam }) => session.getItemHistory(item.id, pageParam ?? undefined),
    initialPageParam: null as HistoryPage['nextCursor'],
    getNextPageParam: (page) => page.nextCursor,
    enabled: isOnline && isFocused,
    placeholderData: keepPreviousData,
    gcTime: 0,
  });

  function getState(): ItemHistory['state'] {
    if (!isOnline) return 'offline';
    if (query.isPending || query.isFetchingNextPage) return 'loading';
    if (query.isError) return hasStatus(query.error, NOT_UPLOADED_STATUS) ? 'complete' : 'failed';
    return query.hasNextPage ? 'partial' : 'complete';
  }

  const state = getState();
  const pages = isOnline ? query.data?.pages : undefined;
  return {
    entries: pages ? pages.flatMap((page) => page.entries) : syncedEntries,
    state,
    loadMore: () => {
      if (state === 'partial' && !query.isFetching) void query.fetchNextPage();
    },
    reload: () => (query.isFetchNextPageError ? query.fetchNextPage() : query.refetch()),
  };
}
