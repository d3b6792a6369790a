import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useAction } from './useAction.js';

/**
 * Returns a react-hook-form form validated by `schema`, plus `submitForm`, `isSubmitting` and
 * `submitError`. `onSubmit` receives the parsed values; render its failure with `ErrorBanner`.
 */
export function useSchemaForm({ schema, defaultValues, onSubmit }) {
  const form = useForm({ resolver: zodResolver(schema), defaultValues });
  const submission = useAction(onSubmit, { isErrorInline: true });

  return {
    ...form,
    submitForm: () => form.handleSubmit((values) => submission.run(values))(),
    isSubmitting: submission.isRunning,
    submitError: submission.error,
  };
}
