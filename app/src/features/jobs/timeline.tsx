import type { Job } from '@oddjobs/core/api/jobs';
import { isSameDay } from 'date-fns/isSameDay';
import Check from 'lucide-react-native/icons/check';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useDevice } from '../../device/device';
import { useFormat } from '../../ui/format';
import { Icon } from '../../ui/icon';
import { Row, Stack } from '../../ui/layout';
import { Text } from '../../ui/text';
import { radius, space, useTheme } from '../../ui/theme';
import { milestonesOf, type Milestone } from './milestones';

/** Above this text size four names don't fit side by side. */
const MOST_SCALE_ACROSS = 1.2;

const MARK = 24;

function Mark({ status, at }: Milestone) {
  const { colors } = useTheme();
  const stopped = status === 'Cancelled';
  const look = at
    ? { backgroundColor: stopped ? colors.danger : colors.accent }
    : { backgroundColor: colors.ground, borderWidth: 2, borderColor: colors.outline };
  return (
    <Stack align="center" justify="center" style={[styles.mark, look]}>
      {at && <Icon icon={stopped ? X : Check} size={15} tone="onAccent" />}
    </Stack>
  );
}

function Caption({ status, at, align }: Milestone & { align?: 'center' }) {
  const { t } = useTranslation();
  const format = useFormat();
  const now = useDevice().now();
  const name = t(`statuses.${status}`);
  return (
    <Stack
      accessible
      role="group"
      aria-label={at ? `${name}, ${format.dayAndTime(at)}` : t('jobs.timeline.toCome', { status: name })}
    >
      <Text variant="label" tone={at ? 'ink' : 'inkSoft'} align={align}>
        {name}
      </Text>
      {at && (
        <Text variant="small" tone="inkSoft" align={align}>
          {isSameDay(at, now) ? format.time(at) : format.day(at)}
        </Text>
      )}
    </Stack>
  );
}

export function Timeline({ job }: { job: Job }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const across = useWindowDimensions().fontScale <= MOST_SCALE_ACROSS;
  return (
    <Stack role="list" aria-label={t('jobs.timeline.label')} style={across ? styles.across : styles.down}>
      {milestonesOf(job).map(({ status, at }, index) =>
        across ? (
          <Stack key={status} role="listitem" grow gap="xs" align="center">
            {index > 0 && (
              <View style={[styles.thread, { backgroundColor: colors[at ? 'accent' : 'line'] }]} />
            )}
            <Mark status={status} at={at} />
            <Caption status={status} at={at} align="center" />
          </Stack>
        ) : (
          <Row key={status} role="listitem" gap="md">
            <Mark status={status} at={at} />
            <Caption status={status} at={at} />
          </Row>
        ),
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({
  across: { flexDirection: 'row' },
  down: { gap: space.sm },
  mark: { width: MARK, height: MARK, borderRadius: radius.round },
  // From the mark before to this one.
  thread: {
    position: 'absolute',
    top: MARK / 2 - 1,
    left: '-50%',
    right: '50%',
    height: 2,
    marginHorizontal: MARK / 2,
  },
});
