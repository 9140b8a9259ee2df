import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useState } from 'react';

import { isUnreachable } from '../../shared/api/ApiError';
import { useServices } from '../../shared/services/ServicesContext';
import { useSyncStatus } from '../../sync/hooks';
import { useSession } from '../../sync/SessionContext';

export interface Photo {
  id: string;
  isUploaded: boolean;
}

export type PlaceholderKind = 'loading' | 'notUploaded' | 'offline' | 'failed';

type PhotoState =
  { kind: 'ready'; uri: string; onDecodeError: () => void } | { kind: PlaceholderKind; retry: () => unknown };

/** Finds the photo on this phone or downloads it, and tries again after its upload or a reconnect. */
export function usePhoto({ id, isUploaded }: Photo): PhotoState {
  const session = useSession();
  const { photos } = useServices();
  const isOnline = useSyncStatus((status) => status.isOnline);
  const [hasDecodeError, setHasDecodeError] = useState(false);
  const {
    data: uri,
    error,
    isFetching,
    refetch,
  } = useQuery({
    queryKey: ['photo', id, isUploaded, isOnline],
    queryFn: () => (isUploaded ? session.getPhotoUri(id) : photos.getUri(id)),
    placeholderData: keepPreviousData,
    // The file is the cache, and the system can delete it.
    gcTime: 0,
  });

  async function retry(): Promise<void> {
    await refetch();
    setHasDecodeError(false);
  }

  if (uri && !hasDecodeError) return { kind: 'ready', uri, onDecodeError: () => setHasDecodeError(true) };
  if (isFetching) return { kind: 'loading', retry };
  if (isUnreachable(error)) return { kind: 'offline', retry };
  return { kind: error || hasDecodeError ? 'failed' : 'notUploaded', retry };
}
