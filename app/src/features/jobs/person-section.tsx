import type { Booking, Job } from '@oddjobs/core/api/jobs';
import { otherRole } from '@oddjobs/core/job-flow';
import Phone from 'lucide-react-native/icons/phone';
import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '../../navigation/routes';
import { Button } from '../../ui/button';
import { Row } from '../../ui/layout';
import { ListRow } from '../../ui/list-row';
import { Section } from '../../ui/section';
import { HelperCard } from '../helpers/helper-card';
import { Face } from '../photos/face';
import { ChatButton } from './chat-button';
import { usePhoneApps } from '../../ui/use-phone-apps';

interface PersonSectionProps {
  job: Job;
  booking: Booking;
  unreadCount?: number;
}

/** The other half of the booked pair. */
export function PersonSection({ job, booking: { helper, phone }, unreadCount = 0 }: PersonSectionProps) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { dial } = usePhoneApps();
  return (
    <Section title={t(`jobs.roles.${otherRole(job.role)}`)} gap="none">
      {job.role === 'customer' ? (
        <HelperCard
          helper={helper}
          onPress={
            helper.name ? () => navigation.navigate('HelperProfile', { helperId: helper.id }) : undefined
          }
        />
      ) : (
        <ListRow
          title={job.customer.name || t('common.formerNeighbour')}
          leading={<Face person={job.customer} />}
        />
      )}
      <Row wrap>
        {job.matchId !== null && <ChatButton match={{ id: job.matchId, unreadCount }} />}
        {phone !== null && (
          <Button grow variant="secondary" icon={Phone} label={t('jobs.call')} onPress={() => dial(phone)} />
        )}
      </Row>
    </Section>
  );
}
