import { useQuery } from '@tanstack/react-query';
import { useEffect, useMemo, useState } from 'react';
import { useSession } from '../../context/AuthContext.js';

/**
 * Returns `{ imageProps, isLoading, error, refetch }` for the image of a stored `card`.
 * `imageProps` is for an `Image`, and is null until there is a source and after an error.
 */
export function useCardImage(card) {
  const { photoCards, deviceState } = useSession();
  const [status, setStatus] = useState('loading');
  const query = useQuery({
    queryKey: ['photoCardSource', card.id],
    queryFn: () => photoCards.resolveImageSource(card),
    staleTime: Infinity,
    retry: false,
    // The source can hold the session token, which belongs only in the keychain.
    meta: { isPersisted: false },
  });
  const handlers = useMemo(
    () => ({ onLoad: () => setStatus('loaded'), onError: () => setStatus('failed') }),
    [],
  );
  const hasFailed = query.isError || status === 'failed';

  useEffect(
    () => (hasFailed ? deviceState.subscribeToResume(() => setStatus('loading')) : undefined),
    [deviceState, hasFailed],
  );

  return {
    imageProps: query.data && !hasFailed ? { source: query.data, ...handlers } : null,
    isLoading: status === 'loading' && !hasFailed,
    error: hasFailed ? { code: card.storedPath ? 'PHOTO_UNREADABLE' : 'NETWORK_ERROR' } : null,
    refetch() {
      setStatus('loading');
      return query.refetch();
    },
  };
}
