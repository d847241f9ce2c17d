import type { HelperCard } from '@oddjobs/core/api/helpers';
import type { Job } from '@oddjobs/core/api/jobs';
import { useTranslation } from 'react-i18next';
import { usePhotoSource } from '../../api/use-photo-source';
import { BorderStrip } from '../../ui/art/border-strip';
import { Avatar } from '../../ui/avatar';
import { Row, Stack } from '../../ui/layout';
import { Text } from '../../ui/text';
import { radius, space, useTheme } from '../../ui/theme';
import { useOtherName } from './other-person';

export function DoorCode({ job, helper, code }: { job: Job; helper: HelperCard; code: string }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const name = useOtherName(job);
  const face = usePhotoSource(helper.photoUrl, 'thumbnail');
  const digitByDigit = code.split('').join(' ');
  return (
    <Stack style={{ backgroundColor: colors.cloth, borderRadius: radius.panel, paddingBottom: space.md }}>
      <Stack gap="sm" padding="lg">
        <Row wrap gap="lg">
          <Avatar size="xl" name={helper.name} source={face} />
          <Stack accessible role="group" aria-label={`${t('jobs.doorCode.title')} ${digitByDigit}`}>
            <Text variant="label" tone="onCloth">
              {t('jobs.doorCode.title')}
            </Text>
            <Text variant="display" tone="onCloth" style={{ letterSpacing: space.md }}>
              {code}
            </Text>
          </Stack>
        </Row>
        <Text variant="small" tone="onCloth">
          {t(`jobs.doorCode.${job.role}`, { name })}
        </Text>
      </Stack>
      <BorderStrip onCloth />
    </Stack>
  );
}
