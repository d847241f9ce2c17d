import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Search from 'lucide-react-native/icons/search';
import { useState, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, TextInput, type TextInputProps } from 'react-native';
import { Icon } from './icon';
import { IconButton } from './icon-button';
import { Row } from './layout';
import { Text, typeScale } from './text';
import { radius, space, TARGET, useTheme } from './theme';

const verbatim = { autoCapitalize: 'none', autoCorrect: false } as const;

/** The keyboard and autofill for each kind of text. */
const kinds = {
  text: {},
  name: { autoCapitalize: 'words', autoCorrect: false, autoComplete: 'name' },
  email: { ...verbatim, inputMode: 'email', autoComplete: 'email' },
  phone: { inputMode: 'tel', autoComplete: 'tel' },
  password: { ...verbatim, autoComplete: 'current-password' },
  newPassword: { ...verbatim, autoComplete: 'new-password' },
  oneTimeCode: { inputMode: 'numeric', autoComplete: 'one-time-code' },
  digits: { inputMode: 'numeric', autoComplete: 'off' },
  // These have the slash, which a number pad lacks.
  date: { keyboardType: Platform.OS === 'android' ? 'phone-pad' : 'numbers-and-punctuation' },
  rupees: { inputMode: 'decimal', autoComplete: 'off' },
  upiId: { ...verbatim, inputMode: 'email', autoComplete: 'off' },
  capitals: { ...verbatim, autoCapitalize: 'characters', autoComplete: 'off' },
  address: { autoCapitalize: 'words', autoComplete: 'street-address' },
  search: { autoCorrect: false, inputMode: 'search', enterKeyHint: 'search', autoComplete: 'off' },
} satisfies Record<string, TextInputProps>;

export interface TextBoxProps extends Omit<TextInputProps, 'style'> {
  label: string;
  kind?: keyof typeof kinds;
  /** How many lines a multiline box shows while empty. */
  lines?: number;
  /** How many it grows to before it scrolls. */
  mostLines?: number;
  invalid?: boolean;
  ref?: Ref<TextInput>;
}

/** A bare text input, for a search or a chat. Forms use TextField. */
export function TextBox({
  label,
  kind = 'text',
  lines = 3,
  mostLines = 7,
  invalid,
  onFocus,
  onBlur,
  ...input
}: TextBoxProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const [focused, setFocused] = useState(false);
  const [revealed, setRevealed] = useState(false);
  const secret = kind === 'password' || kind === 'newPassword';
  const prefixed = kind === 'rupees' || kind === 'search';
  const edge = invalid ? colors.danger : colors[focused ? 'accent' : 'outline'];
  return (
    <Row
      gap="none"
      style={[
        styles.box,
        {
          backgroundColor: colors.surface,
          borderColor: edge,
          outlineColor: edge,
          outlineWidth: focused ? 1 : 0,
        },
        prefixed && styles.prefixed,
      ]}
    >
      {kind === 'rupees' && (
        <Text aria-hidden variant="heading" tone="inkSoft">
          ₹
        </Text>
      )}
      {kind === 'search' && <Icon icon={Search} size={20} tone="inkSoft" />}
      <TextInput
        aria-label={label}
        aria-invalid={invalid}
        secureTextEntry={secret && !revealed}
        placeholderTextColor={colors.inkSoft}
        cursorColor={colors.accent}
        {...kinds[kind]}
        {...input}
        onFocus={(event) => {
          setFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setFocused(false);
          onBlur?.(event);
        }}
        style={[
          styles.input,
          { color: colors.ink },
          input.multiline && [
            styles.multiline,
            { minHeight: heightOf(lines), maxHeight: heightOf(mostLines) },
          ],
        ]}
      />
      {secret && (
        <IconButton
          icon={revealed ? EyeOff : Eye}
          label={t(revealed ? 'ui.hidePassword' : 'ui.showPassword')}
          onPress={() => setRevealed(!revealed)}
        />
      )}
    </Row>
  );
}

// iOS sets a single line of input off centre when it is given a line height.
const { lineHeight, ...face } = typeScale.body;

const heightOf = (lines: number) => lines * lineHeight + 2 * space.md;

// A phone's multiline input grows by itself. A browser's has to be told to.
const growsWithText = Platform.select({ web: { fieldSizing: 'content' } });

const styles = StyleSheet.create({
  box: { borderWidth: 1, borderRadius: radius.control, outlineStyle: 'solid' },
  prefixed: { paddingLeft: space.md },
  input: {
    ...face,
    flex: 1,
    minWidth: 0,
    minHeight: TARGET,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multiline: {
    ...growsWithText,
    lineHeight,
    paddingVertical: space.md,
    verticalAlign: 'top',
  },
});
