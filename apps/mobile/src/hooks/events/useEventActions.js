import { useNavigation } from '@react-navigation/native';
import { useSession } from '../../context/AuthContext.js';
import { useFeedback } from '../../context/FeedbackContext.js';
import { formatCount } from '../../utils/format.js';
import { useAction } from '../useAction.js';

const MAX_LISTED_CARD_COUNT = 8;

const CLOSING_MESSAGES = {
  ROUND_NOT_SYNCED:
    "Your latest scores haven't synced, so they wouldn't count. Close once they have.",
};

function describeUnfinishedCards(event, rows) {
  const lines = rows
    .filter((row) => !row.isWithdrawn && row.playedHoleCount < event.holeCount)
    .map(
      ({ displayName, playedHoleCount }) =>
        `${displayName}, ${playedHoleCount > 0 ? `thru ${playedHoleCount}` : 'not started'}`,
    );
  if (lines.length === 0) {
    return 'Every card is in.';
  }

  const unlistedCount = lines.length - MAX_LISTED_CARD_COUNT;
  return [
    `${formatCount(lines.length, "card isn't", "cards aren't")} finished:`,
    ...lines.slice(0, MAX_LISTED_CARD_COUNT).map((line) => `•  ${line}`),
    ...(unlistedCount > 0 ? [`•  and ${unlistedCount} more`] : []),
    '',
    'Each is ranked as it stands.',
  ].join('\n');
}

function describeLeaving({ role, playerCount, galleryCount }, isOrganizer) {
  if (!isOrganizer) {
    return role === 'player'
      ? "You'll come off the leaderboard and out of the chat. Any round you've played stays in your history."
      : "You'll no longer see the leaderboard or the chat.";
  }
  if (playerCount > 1) {
    return "You'll come off the leaderboard, and the player who joined first becomes the organizer.";
  }
  return galleryCount > 0
    ? "You're the only player, so the event closes for good."
    : "You're the only member, so the event and its chat are deleted.";
}

/** Returns the actions that change `event` or its members. Each asks for confirmation first. */
export function useEventActions(event) {
  const navigation = useNavigation();
  const { events, queryClient, userId } = useSession();
  const { askConfirmation } = useFeedback();

  async function changeStatus(status, question) {
    if (await askConfirmation(question)) {
      await events.changeEventStatus(event.id, status);
      navigation.setParams({ tab: 'leaderboard' });
    }
  }

  async function closeEvent() {
    await events.syncOwnRound(event);
    const { rows } = await queryClient.fetchQuery(events.buildLeaderboardQuery(event.id));
    await changeStatus('closed', {
      title: 'Close this event?',
      message: `${describeUnfinishedCards(event, rows)} Closing ends the chat, and later scores won't count.`,
      confirmLabel: 'Close event',
    });
  }

  const closing = useAction(closeEvent, { messages: CLOSING_MESSAGES });

  const reopening = useAction(() =>
    changeStatus('open', {
      title: 'Reopen this event?',
      message: 'Scores that arrived after closing will count, so the result may change.',
      confirmLabel: 'Reopen event',
    }),
  );

  const leaving = useAction(async () => {
    const isConfirmed = await askConfirmation({
      title: 'Leave this event?',
      message: describeLeaving(event, event.organizerId === userId),
      confirmLabel: 'Leave event',
      isDestructive: true,
    });
    if (isConfirmed) {
      await events.leaveEvent(event.id);
      navigation.goBack();
    }
  });

  const removal = useAction(async (member) => {
    const isConfirmed = await askConfirmation({
      title: `Remove ${member.displayName}?`,
      message:
        "They'll be out of the leaderboard and the chat, and can't join again unless you allow it.",
      confirmLabel: 'Remove',
      isDestructive: true,
    });
    if (isConfirmed) {
      await events.removeMember(event.id, member.userId);
    }
  });

  return { closing, reopening, leaving, removal };
}
