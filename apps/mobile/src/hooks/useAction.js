import { useRef, useState } from 'react';
import { useFeedback } from '../context/FeedbackContext.js';

/**
 * Returns `{ run, isRunning, error }` for an async `action` that a control starts. A call made
 * while it runs is ignored. A failure shows as a toast, unless the caller renders `error` itself
 * and passes `isErrorInline`. `messages` adds error messages by code.
 */
export function useAction(action, { isErrorInline = false, messages } = {}) {
  const { showError } = useFeedback();
  const isRunningRef = useRef(false);
  const [state, setState] = useState({ isRunning: false, error: null });

  async function runAction(...args) {
    if (isRunningRef.current) {
      return;
    }
    isRunningRef.current = true;
    setState({ isRunning: true, error: null });
    try {
      await action(...args);
      setState({ isRunning: false, error: null });
    } catch (error) {
      setState({ isRunning: false, error });
      if (!isErrorInline) {
        showError(error, messages);
      }
    } finally {
      isRunningRef.current = false;
    }
  }

  return { run: runAction, ...state };
}
