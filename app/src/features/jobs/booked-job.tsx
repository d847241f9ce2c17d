import type { Booking, Job } from '@oddjobs/core/api/jobs';
import type { Match } from '@oddjobs/core/api/matching';
import { can, isLive } from '@oddjobs/core/job-flow';
import { useTranslation } from 'react-i18next';
import { Divided, Section } from '../../ui/section';
import { AboutSection } from './about-section';
import { AfterwardsSection } from './afterwards-section';
import { DisputeNotice } from './dispute-notice';
import { DoorCode } from './door-code';
import { MatchRow } from './match-rows';
import { PersonSection } from './person-section';
import { PlaceSection } from './place-section';
import { SafetySection } from './safety-section';
import { TimeSection } from './time-section';

/** A job from booking on, for its customer or its helper. */
export function BookedJob({ job, booking, matches }: { job: Job; booking: Booking; matches: Match[] }) {
  const { t } = useTranslation();
  const ownMatch = matches.find(({ id }) => id === job.matchId);
  const otherOffers = matches.filter((match) => match !== ownMatch && match.offer);
  return (
    <>
      {booking.dispute && <DisputeNotice job={job} dispute={booking.dispute} />}
      {booking.doorCode !== null && <DoorCode job={job} helper={booking.helper} code={booking.doorCode} />}
      <AfterwardsSection job={job} booking={booking} />
      <PersonSection job={job} booking={booking} unreadCount={ownMatch?.unreadCount} />
      {can(job.role, 'reschedule', job.status) && <TimeSection job={job} booking={booking} />}
      <PlaceSection job={job} />
      <AboutSection job={job} />
      {otherOffers.length > 0 && (
        <Section title={t('jobs.offers.others')} gap="none">
          <Divided>
            {otherOffers.map((match) => (
              <MatchRow key={match.id} match={match} />
            ))}
          </Divided>
        </Section>
      )}
      {isLive(job.status) && <SafetySection job={job} />}
    </>
  );
}
