import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { IconButton } from './icon-button';
import { KeyboardSafe } from './keyboard-safe';
import { Row, Stack } from './layout';
import { Overlay, type OverlayProps } from './overlay';
import { Scroller } from './scroller';
import { MOST_FIXED_TEXT_SCALE, Text } from './text';
import { overlayShadow, radius, space, useTheme } from './theme';

interface SheetProps extends OverlayProps {
  /** Buttons that stay in view, above the keyboard. */
  footer?: ReactNode;
}

export function Sheet({ children, footer, ...overlay }: SheetProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <Overlay {...overlay}>
      <Stack grow style={{ backgroundColor: colors.scrim }}>
        <KeyboardSafe>
          <SafeAreaView edges={['top', 'left', 'right']} style={styles.fromBottom}>
            <SafeAreaView edges={['bottom']} style={[styles.sheet, { backgroundColor: colors.surface }]}>
              <Row align="flex-start" justify="space-between" style={styles.top}>
                <Text
                  variant="title"
                  heading={2}
                  maxFontSizeMultiplier={MOST_FIXED_TEXT_SCALE}
                  style={styles.title}
                >
                  {overlay.title}
                </Text>
                <IconButton icon={X} label={t('common.close')} onPress={overlay.onClose} />
              </Row>
              <Scroller contentStyle={styles.content}>{children}</Scroller>
              {footer ? (
                <Stack gap="sm" padding="lg" style={styles.footer}>
                  {footer}
                </Stack>
              ) : null}
            </SafeAreaView>
            <Pressable aria-hidden tabIndex={-1} onPress={() => overlay.onClose()} style={styles.outside} />
          </SafeAreaView>
        </KeyboardSafe>
      </Stack>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  // Reversed so that focus enters the sheet first, not the space above it.
  fromBottom: { flex: 1, flexDirection: 'column-reverse' },
  outside: { flexGrow: 1, minHeight: space.xl },
  sheet: {
    flexShrink: 1,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    boxShadow: overlayShadow,
  },
  top: { paddingTop: space.md, paddingLeft: space.lg, paddingRight: space.xs },
  title: { paddingTop: space.sm },
  content: { gap: space.lg, padding: space.lg, paddingTop: space.sm },
  footer: { paddingTop: space.sm },
});
