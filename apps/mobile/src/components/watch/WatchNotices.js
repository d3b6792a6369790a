import { useStore } from 'zustand';
import { useSession } from '../../context/AuthContext.js';
import { Banner } from '../../design-system/index.js';
import { useAction } from '../../hooks/useAction.js';
import { getErrorMessage } from '../../utils/errorMessages.js';
import { formatCount } from '../../utils/format.js';

const MAX_LISTED_COUNT = 4;

const FIELD_NOUNS = { strokes: 'stroke', putts: 'putt' };

const REJECTION_MESSAGES = {
  INVALID_INPUT: "That doesn't fit this scorecard.",
  ROUND_NOT_FOUND: 'That round no longer exists.',
};

function describeEntry({ field, value, holeNumber }) {
  const change = value === null ? `cleared ${field}` : formatCount(value, FIELD_NOUNS[field]);
  return `${change} on hole ${holeNumber}`;
}

/** Describes `rejections`, which all have the same error code. */
function describeRejections(rejections) {
  const listedText = rejections.slice(0, MAX_LISTED_COUNT).map(describeEntry).join(', ');
  const unlistedCount = rejections.length - MAX_LISTED_COUNT;
  const entryText = unlistedCount > 0 ? `${listedText} and ${unlistedCount} more` : listedText;
  return `Not saved from your watch: ${entryText}. ${getErrorMessage(rejections[0], REJECTION_MESSAGES)}`;
}

/** Tells the player about watch entries that the phone refused or cannot read. */
export function WatchNotices() {
  const { inbox, linkStore } = useSession().watch;
  const dismissal = useAction(inbox.dismissRejections);
  const isIncompatible = useStore(linkStore, (state) => state.isIncompatible);
  const rejections = useStore(inbox.store, (state) => state.rejections);
  const groups = [...new Set(rejections.map((rejection) => rejection.code))].map((code) =>
    rejections.filter((rejection) => rejection.code === code),
  );

  return (
    <>
      {isIncompatible && (
        <Banner
          tone="warning"
          icon="watch-outline"
          message="Update Pipit on your phone and watch. Scores stay on the watch until then."
        />
      )}
      {groups.map((group) => (
        <Banner
          key={group[0].code}
          tone="warning"
          icon="watch-outline"
          message={describeRejections(group)}
          actionLabel="OK"
          onAction={() => dismissal.run(group.map((rejection) => rejection.id))}
        />
      ))}
    </>
  );
}
