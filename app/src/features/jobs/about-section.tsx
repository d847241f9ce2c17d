import type { Job } from '@oddjobs/core/api/jobs';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import Timer from 'lucide-react-native/icons/timer';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../ui/format';
import { Row } from '../../ui/layout';
import { Section } from '../../ui/section';
import { Text } from '../../ui/text';
import { Fact } from '../../ui/fact';
import { Thumbnail } from '../photos/thumbnail';

export function AboutSection({ job }: { job: Job }) {
  const { t } = useTranslation();
  const format = useFormat();
  const preferred = format.timeWindow(job.preferredStart, job.preferredEnd) ?? t('jobs.about.anyTime');
  // Nothing is left of a request that was taken down.
  if (!job.title) return null;
  return (
    <Section title={t('jobs.about.title')}>
      <Text>{job.description}</Text>
      <Fact icon={CalendarClock}>{`${t('jobs.about.preferredTime')}: ${preferred}`}</Fact>
      {job.expiresAt !== null && (
        <Fact icon={Timer}>{t('jobs.expires', { when: format.dayAndTime(job.expiresAt) })}</Fact>
      )}
      <Row wrap>
        {job.photoUrls.map((url, index, album) => (
          <Thumbnail
            key={url}
            url={url}
            album={album}
            size={album.length > 2 ? 66 : 120}
            label={t('ui.photoPosition', { position: index + 1, total: album.length })}
          />
        ))}
      </Row>
    </Section>
  );
}
