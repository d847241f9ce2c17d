import type { User } from '@oddjobs/core/api/accounts';
import type { HelperSettings } from '@oddjobs/core/api/helpers';
import type { ReactNode } from 'react';
import type { FieldValues, Path, UseFormReturn } from 'react-hook-form';
import { showOnForm } from '../../../api/show-on-form';
import type { WriteOptions } from '../../../api/use-write';

/** What differs between a step of the wizard and the same form in Helper settings. */
export interface StepFrame {
  header: ReactNode;
  progress?: ReactNode;
  submitLabel: string;
  onSaved?: () => void;
  goOn: () => void;
}

export interface StepProps {
  me: User;
  settings: HelperSettings;
  frame: StepFrame;
}

export const savingOptions = <Values extends FieldValues, Output>(
  form: UseFormReturn<Values, unknown, Output>,
  { onSaved, goOn }: StepFrame,
  formNames?: Record<string, Path<Values>>,
): WriteOptions => ({
  onError: showOnForm(form, formNames),
  onDone() {
    // The wizard can come back to this form, which then has nothing unsaved.
    form.reset(form.getValues());
    onSaved?.();
  },
  goOn,
});
