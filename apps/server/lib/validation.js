import { ValidationError } from './errors.js';

const MAX_REPORTED_ISSUE_COUNT = 20;

/** Returns `input` parsed by the zod `schema`, or throws a `ValidationError` that names each field. */
export function parseInput(schema, input) {
  const { success, data, error } = schema.safeParse(input ?? {});
  if (success) {
    return data;
  }

  const fieldErrors = {};
  for (const issue of error.issues.slice(0, MAX_REPORTED_ISSUE_COUNT)) {
    const field = issue.path.join('.') || 'body';
    fieldErrors[field] = [...(fieldErrors[field] ?? []), issue.message];
  }
  throw new ValidationError(fieldErrors, error.issues[0].params?.code);
}
