import type { Job } from '@oddjobs/core/api/jobs';
import { can, isLive } from '@oddjobs/core/job-flow';
import Scale from 'lucide-react-native/icons/scale';
import Share2 from 'lucide-react-native/icons/share-2';
import Siren from 'lucide-react-native/icons/siren';
import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '../../navigation/routes';
import { useFormat } from '../../ui/format';
import { otherPerson } from './other-person';
import { directionsUrl, EMERGENCY_NUMBER, usePhoneApps } from '../../ui/use-phone-apps';

/** A live job lists these, and its header's menu has them too, so that nobody must scroll for help. */
export function useSafetyActions(job: Job) {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useAppNavigation();
  const { dial, share } = usePhoneApps();
  if (!job.booking || !isLive(job.status)) return [];

  const { scheduledAt, dispute } = job.booking;
  // A friend gets neither the door code nor a phone number, and may read this on another day.
  const forFriend = [
    t(`jobs.safety.shared.${job.role}`, { name: otherPerson(job)?.name ?? '', title: job.title }),
    scheduledAt && `${format.date(scheduledAt)}, ${format.time(scheduledAt)}`,
    job.addressText,
    job.locality,
    directionsUrl(job),
  ];

  return [
    {
      icon: Share2,
      label: t('jobs.safety.share'),
      hint: t('jobs.safety.shareHint'),
      onPress: () => share(forFriend.filter(Boolean).join('\n')),
    },
    can(job.role, 'dispute', job.status) &&
      !dispute && {
        icon: Scale,
        label: t('jobs.dispute.title'),
        hint: t('jobs.dispute.hint'),
        onPress: () => navigation.navigate('Dispute', { requestId: job.id }),
      },
    {
      icon: Siren,
      label: t('jobs.safety.emergency'),
      hint: t('jobs.safety.emergencyHint'),
      danger: true,
      onPress: () => dial(EMERGENCY_NUMBER),
    },
  ].filter((action) => action !== false);
}
