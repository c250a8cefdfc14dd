import { type FieldValues, get, type Path, type UseFormReturn } from 'react-hook-form';

import { ApiError } from './errors';

/**
 * Puts the server's field errors on the form's fields. `fieldNames` maps the server's name of a
 * field to the form's where they differ. Returns false when no error matched a field.
 */
export function applyFieldErrors<Values extends FieldValues>(
  error: unknown,
  form: Pick<UseFormReturn<Values>, 'getValues' | 'setError'>,
  fieldNames: Partial<Record<string, Path<Values>>> = {},
): boolean {
  if (!(error instanceof ApiError)) return false;
  const values = form.getValues();
  const matchedErrors = error.errors
    .map(({ field, message }) => ({ name: fieldNames[field] ?? (field as Path<Values>), message }))
    .filter(({ name }) => get(values, name) !== undefined);
  matchedErrors.forEach(({ name, message }, index) => {
    form.setError(name, { type: 'server', message }, { shouldFocus: index === 0 });
  });
  return matchedErrors.length > 0;
}
