import type { Job } from '@oddjobs/core/api/jobs';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import Timer from 'lucide-react-native/icons/timer';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useApi } from '../../api/connection';
import { usePhotoSource } from '../../api/use-photo-source';
import { Row } from '../../ui/layout';
import { Photo } from '../../ui/photo';
import { PhotoViewer } from '../../ui/photo-viewer';
import { Section } from '../../ui/section';
import { Text } from '../../ui/text';
import { Fact } from '../../ui/fact';
import { useWhen } from './use-when';

function Thumbnail({ url, ...photo }: { url: string; label: string; size: number; onPress: () => void }) {
  return <Photo source={usePhotoSource(url, 'thumbnail')} {...photo} />;
}

function Photos({ urls }: { urls: string[] }) {
  const { t } = useTranslation();
  const { photoSource } = useApi();
  const [opened, setOpened] = useState<number>();
  const fullSize = useMemo(() => urls.map((url) => photoSource(url)), [urls, photoSource]);
  return (
    <Row wrap>
      {urls.map((url, index) => (
        <Thumbnail
          key={url}
          url={url}
          size={urls.length > 2 ? 66 : 120}
          label={t('ui.photoPosition', { position: index + 1, total: urls.length })}
          onPress={() => setOpened(index)}
        />
      ))}
      {opened !== undefined && (
        <PhotoViewer sources={fullSize} startAt={opened} onClose={() => setOpened(undefined)} />
      )}
    </Row>
  );
}

export function AboutSection({ job }: { job: Job }) {
  const { t } = useTranslation();
  const when = useWhen();
  const preferred = when.preferred(job) ?? t('jobs.about.anyTime');
  // Nothing is left of a request that was taken down.
  if (!job.title) return null;
  return (
    <Section title={t('jobs.about.title')}>
      <Text>{job.description}</Text>
      <Fact icon={CalendarClock}>{`${t('jobs.about.preferredTime')}: ${preferred}`}</Fact>
      {job.expiresAt !== null && (
        <Fact icon={Timer}>{t('jobs.expires', { when: when.at(job.expiresAt) })}</Fact>
      )}
      <Photos urls={job.photoUrls} />
    </Section>
  );
}
