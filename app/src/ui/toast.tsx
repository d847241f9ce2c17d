import RotateCw from 'lucide-react-native/icons/rotate-cw';
import X from 'lucide-react-native/icons/x';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig, type ToastConfigParams } from 'react-native-toast-message';
import { useOnline } from '../device/online';
import { IconButton } from './icon-button';
import { Row } from './layout';
import { statusTones } from './palette';
import { Text } from './text';
import { overlayShadow, radius, space, TARGET, useTheme } from './theme';
import { useAnnouncement } from './use-announcement';

interface Note {
  tone: 'good' | 'danger';
  message: string;
  durationMs: number;
  onRetry?: () => unknown;
}

let showing: Note | undefined;

function show(note: Note) {
  showing = note;
  Toast.show({
    type: 'note',
    props: note,
    visibilityTime: note.durationMs,
    onHide: () => (showing = undefined),
  });
}

export const showToast = {
  success: (message: string) => show({ tone: 'good', message, durationMs: 3500 }),
  error: (message: string, onRetry?: () => unknown) =>
    show({ tone: 'danger', message, onRetry, durationMs: onRetry ? 10_000 : 6000 }),
};

/** Once the user has acted again, an earlier failure's toast only misleads. */
export function hideErrorToast() {
  if (showing?.tone === 'danger') Toast.hide();
}

/** Retry sends what was submitted, so it must go once that is edited or left. */
export function withdrawRetry() {
  if (showing?.onRetry) Toast.hide();
}

function ToastCard({ tone, message, onRetry }: Note) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  useAnnouncement(message);

  function retry() {
    Toast.hide();
    onRetry?.();
  }

  return (
    <Row
      role="alert"
      gap="none"
      style={[styles.card, { borderColor: colors[tone], backgroundColor: colors[statusTones[tone].tint] }]}
    >
      <Text variant="small" style={styles.message}>
        {message}
      </Text>
      {onRetry && <IconButton icon={RotateCw} label={t('common.retry')} onPress={retry} />}
      <IconButton icon={X} label={t('ui.dismiss')} onPress={Toast.hide} />
    </Row>
  );
}

const config: ToastConfig = {
  // The library only moves a hidden toast off the screen, where screen readers would still find it.
  note: ({ isVisible, props }: ToastConfigParams<Note>) => isVisible && <ToastCard {...props} />,
};

/** Goes last in the app's root. A Modal covers that one, so each Modal hosts another. */
export function ToastHost() {
  const { top } = useSafeAreaInsets();
  // Clear of the Back button, which the offline banner pushes down.
  const belowHeader = top + TARGET + (useOnline() ? space.md : space.xxxl);
  // A closing sheet hands its toast on to the host beneath it.
  useEffect(() => () => showing && show(showing), []);
  return <Toast config={config} topOffset={belowHeader} type="note" />;
}

const styles = StyleSheet.create({
  card: {
    alignSelf: 'stretch',
    marginHorizontal: space.lg,
    borderWidth: 1,
    borderRadius: radius.panel,
    boxShadow: overlayShadow,
  },
  message: { flex: 1, paddingVertical: space.sm, paddingLeft: space.md },
});
