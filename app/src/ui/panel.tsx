import { Stack, type StackProps } from './layout';
import { radius, useTheme } from './theme';

/** For the one thing on a screen that needs a decision. `accent` marks it as the reader's turn. */
export function Panel({ accent, style, ...props }: StackProps & { accent?: boolean }) {
  const { colors } = useTheme();
  const frame = {
    backgroundColor: colors.surface,
    borderColor: accent ? colors.accent : colors.line,
    borderWidth: accent ? 1.5 : 1,
    borderRadius: radius.panel,
  };
  return <Stack gap="md" padding="lg" style={[frame, style]} {...props} />;
}
