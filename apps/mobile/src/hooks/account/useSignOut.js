import { useAuth, useSession } from '../../context/AuthContext.js';
import { useFeedback } from '../../context/FeedbackContext.js';
import { formatCount } from '../../utils/format.js';
import { useAction } from '../useAction.js';

/** Returns the action that signs out, after a warning when anything has not reached the server. */
export function useSignOut() {
  const { signOut } = useAuth();
  const { countUnsyncedItems } = useSession();
  const { askConfirmation } = useFeedback();

  return useAction(async () => {
    const unsyncedCount = countUnsyncedItems();
    const question =
      unsyncedCount === 0
        ? {
            title: 'Sign out?',
            message: "Everything is synced. You'll need a connection to sign in again.",
            confirmLabel: 'Sign out',
          }
        : {
            title: `${formatCount(unsyncedCount, "change hasn't", "changes haven't")} synced`,
            message:
              'Your latest scores, edits or videos are only on this phone. They will upload the next time you sign in here.',
            confirmLabel: 'Sign out anyway',
            isDestructive: true,
          };

    if (await askConfirmation(question)) {
      await signOut();
    }
  });
}
