import { useRef, useState } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { Icon, type IconGlyph } from './icon';
import type { Color } from './palette';
import { Text } from './text';
import { radius, space, useTheme } from './theme';
import { Touchable } from './touchable';

type Variant = 'primary' | 'secondary' | 'quiet' | 'danger';

const variants: Record<Variant, { ink: Color; fill?: Color; edge?: Color }> = {
  primary: { ink: 'onAccent', fill: 'accent', edge: 'accent' },
  secondary: { ink: 'accent', edge: 'accent' },
  quiet: { ink: 'accent' },
  danger: { ink: 'danger', fill: 'dangerSoft', edge: 'danger' },
};

/** Something to do next, as notices and empty states offer it. */
export interface Action {
  label: string;
  /** While a promise that this returns is pending, the button is loading. */
  onPress: () => unknown;
  icon?: IconGlyph;
  disabled?: boolean;
}

interface ButtonProps extends Action {
  variant?: Variant;
  loading?: boolean;
  /** Shares a wrapping Row with other buttons, and takes a line of its own when they don't fit. */
  grow?: boolean;
}

export function Button({
  label,
  onPress,
  icon,
  variant = 'primary',
  loading = false,
  disabled,
  grow,
}: ButtonProps) {
  const { colors } = useTheme();
  const { ink, fill, edge } = variants[variant];
  const [pending, setPending] = useState(false);
  // Two taps can both land before the render that disables the button.
  const running = useRef(false);
  const busy = loading || pending;

  async function press() {
    if (running.current) return;
    const result = onPress();
    if (!(result instanceof Promise)) return;
    running.current = true;
    setPending(true);
    await result.finally(() => {
      running.current = false;
      setPending(false);
    });
  }

  return (
    <Touchable
      aria-busy={busy}
      disabled={busy || disabled}
      feedback={fill ? 'fade' : 'tint'}
      onPress={press}
      style={[
        styles.button,
        { backgroundColor: fill && colors[fill], borderColor: edge ? colors[edge] : 'transparent' },
        busy && styles.busy,
        grow && styles.grow,
      ]}
    >
      {busy ? (
        <ActivityIndicator aria-hidden color={colors[ink]} />
      ) : (
        icon && <Icon icon={icon} size={20} tone={ink} />
      )}
      <Text variant="strong" tone={ink} align="center">
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    maxWidth: '100%',
    minHeight: 52,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    borderRadius: radius.control,
    borderWidth: 1.5,
  },
  busy: { opacity: 1 },
  grow: { flexGrow: 1 },
});
