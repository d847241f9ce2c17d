import { lengthOf } from '@oddjobs/core/fields/text';
import { useId, useImperativeHandle, useRef } from 'react';
import { useController, type FieldPath, type FieldValues } from 'react-hook-form';
import { View, type TextInput } from 'react-native';
import { Field, type Bound, type FieldWording } from './field';
import { useReveal } from './scroller';
import { Text } from './text';
import { TextBox, type TextBoxProps } from './text-box';
import { withdrawRetry } from './toast';

interface TextFieldProps
  extends
    Omit<FieldWording, 'label'>,
    Omit<TextBoxProps, 'value' | 'onChangeText' | 'onBlur' | 'maxLength' | 'ref'> {
  /** A counter shows as the text nears it. Typing past it is allowed, so that pasted text is never cut. */
  limit?: number;
  /** Makes the keyboard's return key Next: `() => form.setFocus('email')`. */
  onNext?: () => void;
  /** Makes the keyboard's return key Done. */
  onDone?: () => unknown;
}

function Counter({ length, limit }: { length: number; limit: number }) {
  if (length < limit * 0.75) return null;
  return (
    <Text
      variant="small"
      tone={length > limit ? 'danger' : 'inkSoft'}
      style={{ marginLeft: 'auto' }}
    >{`${length}/${limit}`}</Text>
  );
}

export function TextField<Values extends FieldValues, Output>({
  control,
  name,
  hint,
  optional,
  limit,
  onNext,
  onDone,
  ...box
}: Bound<Values, FieldPath<Values>, Output> & TextFieldProps) {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { error, invalid },
  } = useController({ control, name });
  const noteId = useId();
  const input = useRef<TextInput>(null);
  const [frame, reveal] = useReveal();
  // Focus alone brings only the box into view, and not the error or hint under it.
  useImperativeHandle(ref, () => ({
    focus() {
      input.current?.focus();
      reveal();
    },
  }));
  const typed = typeof value === 'string' ? value : '';
  const counter = limit !== undefined && <Counter length={lengthOf(typed.trim())} limit={limit} />;
  return (
    <View ref={frame} collapsable={false}>
      <Field label={box.label} hint={hint} optional={optional} error={error} aside={counter} noteId={noteId}>
        <TextBox
          ref={input}
          value={typed}
          onChangeText={onChange}
          onChange={withdrawRetry}
          onBlur={onBlur}
          invalid={invalid}
          aria-describedby={invalid || hint ? noteId : undefined}
          {...(onNext && { enterKeyHint: 'next', submitBehavior: 'submit', onSubmitEditing: () => onNext() })}
          {...(onDone && { enterKeyHint: 'done', onSubmitEditing: () => void onDone() })}
          {...box}
        />
      </Field>
    </View>
  );
}
