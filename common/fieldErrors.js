function describeIssue(issue) {
  switch (issue.code) {
    case 'custom':
      return issue.params;
    case 'invalid_type':
    case 'invalid_value':
      return { code: 'REQUIRED' };
    case 'too_small':
      return {
        code: issue.origin === 'array' ? 'TOO_FEW_ITEMS' : 'VALUE_TOO_SMALL',
        min: Number(issue.minimum),
      };
    case 'too_big':
      return {
        code: issue.origin === 'array' ? 'TOO_MANY_ITEMS' : 'VALUE_TOO_LARGE',
        max: Number(issue.maximum),
      };
    default:
      return { code: 'INVALID_FORMAT' };
  }
}

/** Converts a zod issue to `{ path, code, ...values }`, the format of `details.fields` in an API error. */
export function serializeIssue(issue) {
  return {
    path: (issue.path ?? []).join('.'),
    code: 'INVALID_FORMAT',
    ...describeIssue(issue),
  };
}
