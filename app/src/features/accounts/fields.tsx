import type { FieldPath, FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { Bound } from '../../ui/field';
import { TextField } from '../../ui/text-field';

interface Props<Values extends FieldValues, Output> extends Bound<Values, FieldPath<Values>, Output> {
  hint?: string;
  onNext?: () => void;
  onDone?: () => unknown;
}

export function NameField<Values extends FieldValues, Output>(props: Props<Values, Output>) {
  const { t } = useTranslation();
  return <TextField kind="name" label={t('accounts.fields.name')} {...props} />;
}

export function EmailField<Values extends FieldValues, Output>(props: Props<Values, Output>) {
  const { t } = useTranslation();
  return <TextField kind="email" label={t('accounts.fields.email')} {...props} />;
}

export function PasswordField<Values extends FieldValues, Output>(props: Props<Values, Output>) {
  const { t } = useTranslation();
  return <TextField kind="password" label={t('accounts.fields.password')} {...props} />;
}

export function PhoneField<Values extends FieldValues, Output>(props: Props<Values, Output>) {
  const { t } = useTranslation();
  return (
    <TextField
      kind="phone"
      label={t('accounts.fields.phone')}
      hint={t('accounts.fields.phoneHint')}
      {...props}
    />
  );
}

export function BirthdayField<Values extends FieldValues, Output>(props: Props<Values, Output>) {
  const { t } = useTranslation();
  return (
    <TextField
      optional
      kind="date"
      label={t('accounts.fields.birthday')}
      hint={t('accounts.fields.birthdayHint')}
      {...props}
    />
  );
}

export function NewPasswordField<Values extends FieldValues, Output>(props: Props<Values, Output>) {
  const { t } = useTranslation();
  return (
    <TextField
      kind="newPassword"
      label={t('accounts.fields.newPassword')}
      hint={t('accounts.fields.passwordHint')}
      {...props}
    />
  );
}
