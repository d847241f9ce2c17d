import { TabBarLayoutContext } from '@react-navigation/bottom-tabs';
import { use, type ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { KeyboardSafe } from './keyboard-safe';
import { Stack } from './layout';
import { Scroller } from './scroller';
import { space, useTheme, type Space } from './theme';

interface FixedScreenProps {
  children: ReactNode;
  /** A Header or ClothHeader, which reaches under the status bar. */
  header?: ReactNode;
  /** The main action. It stays in view, above the keyboard. */
  footer?: ReactNode;
}

/** A screen whose content scrolls by itself and runs edge to edge: a list, a chat, a map. */
export function FixedScreen({ children, header, footer }: FixedScreenProps) {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const aboveTabBar = Boolean(use(TabBarLayoutContext));
  const safeArea = {
    paddingTop: header ? 0 : insets.top,
    paddingBottom: aboveTabBar ? 0 : insets.bottom,
    paddingLeft: insets.left,
    paddingRight: insets.right,
  };
  return (
    <View style={[{ flex: 1, backgroundColor: colors.ground }, safeArea]}>
      <KeyboardSafe>
        {header}
        <Stack grow>{children}</Stack>
        {footer ? (
          <Stack
            gap="sm"
            padding="lg"
            style={{ paddingVertical: space.md, borderTopWidth: 1, borderColor: colors.line }}
          >
            {footer}
          </Stack>
        ) : null}
      </KeyboardSafe>
    </View>
  );
}

interface ScrollingScreenProps extends FixedScreenProps {
  gap?: Space;
  /** Turns on pull to refresh, which spins until the returned promise settles. */
  onRefresh?: () => unknown;
}

export function Screen({ children, gap = 'xl', onRefresh, ...frame }: ScrollingScreenProps) {
  return (
    <FixedScreen {...frame}>
      <Scroller
        onRefresh={onRefresh}
        contentStyle={{ gap: space[gap], padding: space.lg, paddingBottom: space.xl }}
      >
        {children}
      </Scroller>
    </FixedScreen>
  );
}
