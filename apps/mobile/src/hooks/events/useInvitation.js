import { buildJoinLink, formatEventId } from '@pipit/domain/events';
import { usePlatform } from '../../context/PlatformContext.js';
import { formatDay } from '../../utils/dates.js';
import { useAction } from '../useAction.js';

/** Returns the action that opens the share sheet with the ID and join link of `event`. */
export function useInvitation(event) {
  const { share } = usePlatform();
  return useAction(() =>
    share.shareText(
      [
        `Join ${event.name} on Pipit: ${event.courseName}, ${formatDay(event.date)}.`,
        `Event ID: ${formatEventId(event.id)}`,
        buildJoinLink(event.id),
      ].join('\n'),
    ),
  );
}
