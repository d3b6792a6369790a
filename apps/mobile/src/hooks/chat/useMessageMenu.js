import { useSession } from '../../context/AuthContext.js';
import { useFeedback } from '../../context/FeedbackContext.js';
import { usePlatform } from '../../context/PlatformContext.js';
import { useAction } from '../useAction.js';

/** Returns the action that offers what the user may do with a message of `event`, and does it. */
export function useMessageMenu(event) {
  const { events, outbox, userId } = useSession();
  const { clipboard } = usePlatform();
  const { askChoice, showToast } = useFeedback();
  const isOrganizer = event.organizerId === userId;

  function listCommands(message) {
    const { displayName, outboxEntry } = message;
    const isOwn = message.userId === userId;
    return [
      { label: 'Copy text', confirmation: 'Copied', run: () => clipboard.writeText(message.text) },
      !isOwn &&
        !isOrganizer && {
          label: 'Report to the organizer',
          confirmation: 'Reported to the organizer',
          run: () => events.chat.reportMessage(message),
        },
      !isOwn && {
        label: `Block ${displayName}`,
        confirmation: `You won't see messages from ${displayName}. Unblock them in Settings.`,
        run: () => events.chat.blockAuthor(message),
      },
      isOrganizer &&
        !outboxEntry && {
          label: 'Delete for everyone',
          variant: 'danger',
          confirmation: 'Message deleted',
          run: () => events.chat.deleteMessage(message),
        },
      outboxEntry?.rejection && {
        label: 'Discard message',
        variant: 'danger',
        confirmation: 'Message discarded',
        run: () => outbox.enqueue({ isCancelled: (entry) => entry.key === outboxEntry.key }),
      },
    ].filter(Boolean);
  }

  return useAction(async (message) => {
    const commands = listCommands(message);
    const index = await askChoice({
      title: message.userId === userId ? 'Your message' : message.displayName,
      message: message.text,
      choices: commands.map(({ label, variant }, value) => ({ label, variant, value })),
    });
    if (index !== null) {
      await commands[index].run();
      showToast(commands[index].confirmation);
    }
  });
}
