import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useFeedback } from '../context/FeedbackContext.js';

/** Asks before Back leaves a screen while `hasUnsavedInput`. `replace` and `popTo` are not held up. */
export function useDiscardConfirmation(
  hasUnsavedInput,
  message = "What you've entered won't be saved.",
) {
  const navigation = useNavigation();
  const { askConfirmation } = useFeedback();

  usePreventRemove(hasUnsavedInput, async ({ data: { action } }) => {
    const isBack = ['GO_BACK', 'POP', 'POP_TO_TOP'].includes(action.type);
    if (
      !isBack ||
      (await askConfirmation({
        title: 'Leave without saving?',
        message,
        confirmLabel: 'Discard',
        isDestructive: true,
      }))
    ) {
      navigation.dispatch(action);
    }
  });
}
