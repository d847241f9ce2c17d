import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { StyleSheet, View } from 'react-native';
import { Button, type Action } from './button';
import { Icon, type IconGlyph } from './icon';
import { Row, Stack } from './layout';
import { statusTones } from './palette';
import { Text } from './text';
import { radius, useTheme } from './theme';
import { useAnnouncement } from './use-announcement';

const icons = { info: Info, good: CircleCheck, warn: TriangleAlert, danger: CircleAlert };

interface NoticeProps {
  message: string;
  title?: string;
  tone?: keyof typeof icons;
  icon?: IconGlyph;
  action?: Action;
  /** Whether a screen reader says it as it appears. Danger is announced unless told otherwise. */
  announce?: boolean;
}

export function Notice({
  message,
  title,
  tone = 'info',
  icon = icons[tone],
  action,
  announce = tone === 'danger',
}: NoticeProps) {
  const { colors } = useTheme();
  const { ink, tint } = statusTones[tone];
  useAnnouncement(announce ? message : undefined);
  return (
    <Row
      role={announce ? 'alert' : undefined}
      wrap
      gap="none"
      justify="flex-end"
      style={{ backgroundColor: colors[tint], borderRadius: radius.panel }}
    >
      <Row gap="md" padding="md" align="flex-start" style={title ? styles.long : styles.message}>
        <View style={styles.icon}>
          <Icon icon={icon} size={20} tone={ink} />
        </View>
        <Stack grow>
          {title ? (
            <Text variant="strong" tone={ink}>
              {title}
            </Text>
          ) : null}
          <Text variant={(title ?? action) ? 'small' : 'body'}>{message}</Text>
        </Stack>
      </Row>
      {action && <Button variant="quiet" {...action} />}
    </Row>
  );
}

const styles = StyleSheet.create({
  message: { flexGrow: 1, flexBasis: 180 },
  // Leaves the action a line of its own.
  long: { width: '100%' },
  icon: { paddingTop: 3 },
});
