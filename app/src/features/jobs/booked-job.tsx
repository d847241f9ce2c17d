import type { Booking, Job } from '@oddjobs/core/api/jobs';
import type { Match } from '@oddjobs/core/api/matching';
import { can } from '@oddjobs/core/job-flow';
import { useTranslation } from 'react-i18next';
import { Divided } from '../../ui/layout';
import { Section } from '../../ui/section';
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
  const doorCode = booking.doorCode !== null && (
    <DoorCode job={job} helper={booking.helper} code={booking.doorCode} />
  );
  // What is needed next comes first: the way there, then the door code, then the other person.
  const isOnTheWay = can(job.role, 'arrive', job.status);
  const isInside = job.status === 'InProgress';
  return (
    <>
      {booking.dispute && <DisputeNotice job={job} dispute={booking.dispute} />}
      {isOnTheWay && <PlaceSection job={job} />}
      {!isInside && doorCode}
      <AfterwardsSection job={job} booking={booking} />
      <PersonSection job={job} booking={booking} unreadCount={ownMatch?.unreadCount} />
      {can(job.role, 'reschedule', job.status) && <TimeSection job={job} booking={booking} />}
      {isInside && doorCode}
      {!isOnTheWay && <PlaceSection job={job} />}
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
      <SafetySection job={job} />
    </>
  );
}
