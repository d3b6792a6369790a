import { useQuery } from '@tanstack/react-query';
import { useSession } from '../context/AuthContext.js';
import { usePlatform } from '../context/PlatformContext.js';

/** Returns the query whose `data` is the image or video `source` for the API path `mediaUrl`. */
export function useMediaSource(mediaUrl) {
  const { appConfig, mediaSources } = usePlatform();
  const { token } = useSession();

  return useQuery({
    queryKey: ['mediaSource', mediaUrl],
    queryFn: () => mediaSources.resolveSource(appConfig.apiUrl + mediaUrl, token),
    enabled: Boolean(mediaUrl),
    staleTime: Infinity,
    // The source holds the session token, which belongs only in the keychain.
    meta: { isPersisted: false },
  });
}
