import { PHOTO_CARD_LIMITS } from '@pipit/domain/photoCards';
import PropTypes from 'prop-types';
import { useSession } from '../../context/AuthContext.js';
import { Banner } from '../../design-system/index.js';
import { useQueuedUpload } from '../../hooks/photoCards/useStoredCards.js';
import { useAction } from '../../hooks/useAction.js';
import { getErrorMessage } from '../../utils/errorMessages.js';

const MESSAGES = {
  TOO_MANY_PHOTO_CARDS: `A round holds ${PHOTO_CARD_LIMITS.maxCountPerRound} photo scorecards. Delete one first.`,
  UNREADABLE_IMAGE: 'Its picture is damaged. Delete it and make a new one.',
};

/** Says why a card is not on the server yet. Renders nothing once it is. */
export function UploadBanner({ cardId }) {
  const { outbox } = useSession().photoCards;
  const upload = useQueuedUpload(cardId);
  const retry = useAction(() => outbox.retryRejectedEntries((entry) => entry.groupId === cardId));
  if (!upload) {
    return null;
  }

  return upload.rejection ? (
    <Banner
      tone="error"
      message={`Not uploaded. ${getErrorMessage(upload.rejection, MESSAGES)}`}
      actionLabel="Retry"
      onAction={retry.run}
    />
  ) : (
    <Banner
      icon="cloud-upload-outline"
      message="Kept on this phone. It uploads when you have signal."
    />
  );
}

UploadBanner.propTypes = { cardId: PropTypes.string.isRequired };
