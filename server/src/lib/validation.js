import { serializeIssue } from '@dandali/common/fieldErrors.js';
import { ValidationError } from './errors.js';

const MAX_REPORTED_ISSUE_COUNT = 20;

/** Returns `{ value }` if `input` matches `schema`, and otherwise `{ error }` with a ValidationError. */
export function validateInput(schema, input) {
  const result = schema.safeParse(input);
  if (result.success) {
    return { value: result.data };
  }
  return {
    error: new ValidationError(
      result.error.issues
        .slice(0, MAX_REPORTED_ISSUE_COUNT)
        .map(serializeIssue),
    ),
  };
}

/** Returns the parsed `input`, or throws ValidationError. */
export function parseInput(schema, input) {
  const { value, error } = validateInput(schema, input);
  if (error) {
    throw error;
  }
  return value;
}
