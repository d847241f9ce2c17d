import type { Job } from '@oddjobs/core/api/jobs';
import { can } from '@oddjobs/core/job-flow';
import Scale from 'lucide-react-native/icons/scale';
import Share2 from 'lucide-react-native/icons/share-2';
import Siren from 'lucide-react-native/icons/siren';
import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '../../navigation/routes';
import { useFormat } from '../../ui/format';
import { ListRow } from '../../ui/list-row';
import { Divided, Section } from '../../ui/section';
import { otherPerson } from './other-person';
import { directionsUrl, usePhoneApps } from './use-phone-apps';

const EMERGENCY_NUMBER = '112';

/** For a live job. */
export function SafetySection({ job }: { job: Job }) {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useAppNavigation();
  const { dial, share } = usePhoneApps();

  // A friend gets neither the door code nor a phone number, and may read this on another day.
  function shareJob() {
    const start = job.booking?.scheduledAt;
    const lines = [
      t(`jobs.safety.shared.${job.role}`, { name: otherPerson(job)?.name ?? '', title: job.title }),
      start && `${format.date(start)}, ${format.time(start)}`,
      job.addressText,
      job.locality,
      directionsUrl(job),
    ];
    return share(lines.filter(Boolean).join('\n'));
  }

  return (
    <Section title={t('jobs.safety.title')} gap="none">
      <Divided>
        <ListRow
          icon={Share2}
          title={t('jobs.safety.share')}
          subtitle={t('jobs.safety.shareHint')}
          onPress={shareJob}
        />
        {can(job.role, 'dispute', job.status) && !job.booking?.dispute && (
          <ListRow
            icon={Scale}
            title={t('jobs.dispute.title')}
            subtitle={t('jobs.dispute.hint')}
            onPress={() => navigation.navigate('Dispute', { requestId: job.id })}
          />
        )}
        <ListRow
          danger
          icon={Siren}
          title={t('jobs.safety.emergency')}
          subtitle={t('jobs.safety.emergencyHint')}
          onPress={() => dial(EMERGENCY_NUMBER)}
        />
      </Divided>
    </Section>
  );
}
