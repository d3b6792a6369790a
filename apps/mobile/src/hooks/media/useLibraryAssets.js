import { useInfiniteQuery } from '@tanstack/react-query';
import { usePlatform } from '../../context/PlatformContext.js';

// Android pages by offset, so a new photo repeats the last asset of one page on the next.
function selectAssets({ pages }) {
  const assets = pages.flatMap((page) => page.items);
  return [...new Map(assets.map((asset) => [asset.id, asset])).values()];
}

/** Returns the paged query for the library's assets of `mediaType` that `permission` lets it read. */
export function useLibraryAssets(mediaType, permission) {
  const { photoLibrary } = usePlatform();

  return useInfiniteQuery({
    queryKey: ['libraryAssets', mediaType, permission],
    queryFn: ({ pageParam }) => photoLibrary.listAssets({ mediaType, cursor: pageParam }),
    initialPageParam: null,
    getNextPageParam: (page) => page.nextCursor,
    select: selectAssets,
    enabled: ['granted', 'limited'].includes(permission),
    retry: false,
    meta: { isPersisted: false },
  });
}
