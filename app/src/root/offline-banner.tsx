import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';
import { useOnline } from '../device/online';
import { Icon } from '../ui/icon';
import { Row, Stack } from '../ui/layout';
import { Text } from '../ui/text';
import { space, useTheme } from '../ui/theme';
import { useAnnouncement } from '../ui/use-announcement';

function Banner() {
  const message = useTranslation().t('shell.offline');
  const { colors } = useTheme();
  const { top } = useSafeAreaInsets();
  useAnnouncement(message);
  return (
    <Row
      role="alert"
      justify="center"
      padding="sm"
      style={{ paddingTop: top + space.sm, backgroundColor: colors.warnSoft }}
    >
      <Icon icon={WifiOff} size={18} tone="warn" />
      <Text variant="label" tone="warn">
        {message}
      </Text>
    </Row>
  );
}

/** The banner takes the status bar's room, so the screens below it must not leave that room again. */
export function WithOfflineBanner({ children }: PropsWithChildren) {
  const online = useOnline();
  const insets = useSafeAreaInsets();
  return (
    <Stack grow>
      {!online && <Banner />}
      <SafeAreaInsetsContext value={online ? insets : { ...insets, top: 0 }}>
        {children}
      </SafeAreaInsetsContext>
    </Stack>
  );
}
