import PropTypes from 'prop-types';
import { createContext, use, useEffect, useMemo, useState } from 'react';
import { AccessibilityInfo } from 'react-native';
import { ChoiceSheet, Toast } from '../design-system/index.js';
import { getErrorMessage } from '../utils/errorMessages.js';

const TOAST_DURATION_MS = 4000;

const FeedbackContext = createContext(null);

/**
 * Returns:
 * - `showToast(message)` and `showError(error, featureMessages)`.
 * - `askChoice({ title, message, choices })`, which resolves to a choice's `value`, or to null.
 * - `askConfirmation({ title, message, confirmLabel, isDestructive })`, which resolves to a boolean.
 */
export function useFeedback() {
  return use(FeedbackContext);
}

export function FeedbackProvider({ children }) {
  const [toast, setToast] = useState(null);
  const [question, setQuestion] = useState(null);

  useEffect(() => {
    if (!toast) {
      return undefined;
    }
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(() => setToast(null), TOAST_DURATION_MS);
    return () => clearTimeout(timer);
  }, [toast]);

  const feedback = useMemo(() => {
    const askChoice = (options) =>
      new Promise((resolve) => {
        setQuestion({ ...options, resolve });
      });

    return {
      showToast: (message) => setToast({ message, isError: false }),
      showError: (error, featureMessages) =>
        setToast({ message: getErrorMessage(error, featureMessages), isError: true }),
      askChoice,
      async askConfirmation({ confirmLabel, isDestructive = false, ...options }) {
        const choices = [
          { label: confirmLabel, value: true, variant: isDestructive ? 'danger' : 'primary' },
          { label: 'Cancel', value: false },
        ];
        return Boolean(await askChoice({ ...options, choices }));
      },
    };
  }, []);

  const handleChoose = (value) => {
    setQuestion(null);
    question.resolve(value);
  };

  return (
    <FeedbackContext value={feedback}>
      {children}
      {question && (
        <ChoiceSheet
          title={question.title}
          message={question.message}
          choices={question.choices}
          onChoose={handleChoose}
        />
      )}
      {toast && <Toast message={toast.message} isError={toast.isError} />}
    </FeedbackContext>
  );
}

FeedbackProvider.propTypes = { children: PropTypes.node.isRequired };
