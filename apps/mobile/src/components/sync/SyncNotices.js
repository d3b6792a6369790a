import { useNavigation } from '@react-navigation/native';
import { useSession } from '../../context/AuthContext.js';
import { Banner } from '../../design-system/index.js';
import { useAction } from '../../hooks/useAction.js';
import { useOutbox } from '../../hooks/useOutbox.js';
import { formatCount } from '../../utils/format.js';
import { WatchNotices } from '../watch/WatchNotices.js';

const REFUSED_REFERENCE_MESSAGES = {
  eventId: "couldn't be entered in the event. It's saved as a personal round.",
  bookingId: 'is saved without its tee time, which is no longer booked.',
  clubId: 'is saved without its club, which is no longer in your bag.',
};

/** Tells the player about writes that the server refused or accepted only in part. */
export function SyncNotices() {
  const navigation = useNavigation();
  const dismissal = useAction(useSession().outbox.dismissNotice);
  const notices = useOutbox((state) => state.notices);
  const rejectedCount = useOutbox(
    (state) => state.entries.filter((entry) => entry.rejection).length,
  );

  return (
    <>
      {rejectedCount > 0 && (
        <Banner
          tone="warning"
          message={`${formatCount(rejectedCount, 'change')} couldn't sync.`}
          actionLabel="Review"
          onAction={() => navigation.navigate('SyncStatus')}
        />
      )}
      {notices.map(({ id, label, field }) => (
        <Banner
          key={id}
          tone="warning"
          message={`${label} ${REFUSED_REFERENCE_MESSAGES[field]}`}
          actionLabel="OK"
          onAction={() => dismissal.run(id)}
        />
      ))}
      <WatchNotices />
    </>
  );
}
