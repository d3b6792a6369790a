/** Returns the key that `useApiQuery` gives to an event, or to the resource at `subpath` below it. */
export function getEventQueryKey(eventId, subpath = '') {
  return [`/events/${eventId}${subpath}`, {}];
}

/** Refetches those of an event's resources at `subpaths` that are on screen. */
export function refetchEventQueries(queryClient, eventId, subpaths) {
  return Promise.all(
    subpaths.map((subpath) =>
      queryClient.invalidateQueries({ queryKey: getEventQueryKey(eventId, subpath) }),
    ),
  );
}
