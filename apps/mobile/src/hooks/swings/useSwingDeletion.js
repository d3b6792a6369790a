import { useSession } from '../../context/AuthContext.js';
import { useFeedback } from '../../context/FeedbackContext.js';
import { useAction } from '../useAction.js';

/** Returns the action that deletes a swing after a confirmation, and then calls `onDeleted`. */
export function useSwingDeletion(swingId, onDeleted) {
  const { swings } = useSession();
  const { askConfirmation } = useFeedback();

  return useAction(async () => {
    const isConfirmed = await askConfirmation({
      title: 'Delete this swing?',
      message: "Its video and analysis will be removed from Pipit. You can't undo this.",
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (isConfirmed) {
      await swings.deleteSwing(swingId);
      onDeleted?.();
    }
  });
}
