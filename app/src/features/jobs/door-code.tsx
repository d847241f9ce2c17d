import type { HelperCard } from '@oddjobs/core/api/helpers';
import type { Job } from '@oddjobs/core/api/jobs';
import { useTranslation } from 'react-i18next';
import { BorderStrip } from '../../ui/art/border-strip';
import { Row, Stack } from '../../ui/layout';
import { Text } from '../../ui/text';
import { radius, space, useTheme } from '../../ui/theme';
import { Face } from '../photos/face';
import { useOtherName } from './other-person';

export function DoorCode({ job, helper, code }: { job: Job; helper: HelperCard; code: string }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const name = useOtherName(job);
  const digitByDigit = code.split('').join(' ');
  return (
    <Stack style={{ backgroundColor: colors.cloth, borderRadius: radius.panel, paddingBottom: space.md }}>
      <Stack gap="sm" padding="lg">
        <Row wrap gap="lg">
          <Face size="xl" person={helper} />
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
