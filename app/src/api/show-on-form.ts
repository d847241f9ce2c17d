import type { ApiError } from '@oddjobs/core/errors';
import type { FieldValues, Path, UseFormReturn } from 'react-hook-form';

type Form<Values extends FieldValues> = Pick<UseFormReturn<Values>, 'getValues' | 'setError'>;

/** An `onError` that puts the server's problems under the form's fields. `formNames` lists those named otherwise. */
export const showOnForm =
  <Values extends FieldValues>(form: Form<Values>, formNames: Partial<Record<string, Path<Values>>> = {}) =>
  ({ fields = {} }: ApiError) => {
    const shown = Object.entries(fields)
      .map(([path, message]) => [formNames[path] ?? path, message] as const)
      .filter(([path]) => path.replace(/\..*/, '') in form.getValues());
    shown.forEach(([path, message], index) => {
      form.setError(path.replace(/\.\d+$/, '') as Path<Values>, { message }, { shouldFocus: index === 0 });
    });
    return shown.length > 0;
  };
