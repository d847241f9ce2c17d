import { problemOf } from '@oddjobs/core/fields/problems';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { useImperativeHandle, type ReactNode } from 'react';
import {
  useController,
  type Control,
  type FieldPath,
  type FieldPathValue,
  type FieldValues,
} from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';
import { Icon } from './icon';
import { Row, Stack } from './layout';
import { useReveal } from './scroller';
import { Text } from './text';
import { useAnnouncement } from './use-announcement';

export interface FieldWording {
  /** Leave it out around a control that shows its own, such as a Checkbox. */
  label?: string;
  hint?: string;
  optional?: boolean;
  /** For a control so tall that an error under it would be out of sight. */
  errorAbove?: boolean;
}

interface FieldProps extends FieldWording {
  /** Its message is a problem's code. */
  error?: { message?: string };
  /** Sits at the end of the label's line. */
  aside?: ReactNode;
  /** Names the hint or error, for the control's `aria-describedby`. */
  noteId?: string;
  children: ReactNode;
}

function Problem({ code, id }: { code?: string; id?: string }) {
  const { t } = useTranslation();
  const message = t(`problems.${problemOf(code)}`);
  useAnnouncement(message);
  return (
    <Row id={id} role="alert" gap="xs" align="flex-start">
      <View style={{ paddingTop: 3 }}>
        <Icon icon={CircleAlert} size={16} tone="danger" />
      </View>
      <Text variant="small" tone="danger">
        {message}
      </Text>
    </Row>
  );
}

export function Field({ label, hint, optional, error, errorAbove, aside, noteId, children }: FieldProps) {
  const { t } = useTranslation();
  const problem = error && <Problem id={noteId} code={error.message} />;
  return (
    <Stack gap="xs">
      {label ? (
        <Row wrap align="baseline" style={{ rowGap: 0 }}>
          <Text variant="strong">{label}</Text>
          {optional && (
            <Text variant="small" tone="inkSoft">
              {t('ui.optional')}
            </Text>
          )}
          {aside}
        </Row>
      ) : null}
      {errorAbove && problem}
      {children}
      {!errorAbove && problem}
      {!error && hint ? (
        <Text id={noteId} variant="small" tone="inkSoft">
          {hint}
        </Text>
      ) : null}
    </Stack>
  );
}

export interface Bound<Values extends FieldValues, Name, Output> {
  control: Control<Values, unknown, Output>;
  name: Name;
}

interface FormFieldProps<Value> extends FieldWording {
  children: (input: { value: Value; onChange: (value: Value) => void }) => ReactNode;
}

/** Binds a control that isn't a text box to a form. A failed submit scrolls to it if its error is the first. */
export function FormField<Values extends FieldValues, Name extends FieldPath<Values>, Output>({
  control,
  name,
  children,
  ...wording
}: Bound<Values, Name, Output> & FormFieldProps<FieldPathValue<Values, Name>>) {
  const {
    field: { ref, value, onChange },
    fieldState: { error },
  } = useController({ control, name });
  const [frame, reveal] = useReveal();
  useImperativeHandle(ref, () => ({
    focus() {
      Keyboard.dismiss();
      reveal();
    },
  }));
  return (
    <View ref={frame} collapsable={false}>
      <Field {...wording} error={error?.root ?? error}>
        {children({ value, onChange })}
      </Field>
    </View>
  );
}
