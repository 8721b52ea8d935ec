import * as v from 'valibot';

/** Returns the trimmed `validValues` or null, and a message per invalid field. */
export function validateForm(formSchema, values) {
  const {success, output, issues = []} = v.safeParse(formSchema, values);
  return {
    validValues: success ? output : null,
    errors: Object.fromEntries(
      issues.map(issue => [v.getDotPath(issue), issue.message]),
    ),
  };
}
