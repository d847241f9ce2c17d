import type { Job } from '@oddjobs/core/api/jobs';
import type { Match } from '@oddjobs/core/api/matching';
import { can } from '@oddjobs/core/job-flow';
import { useTranslation } from 'react-i18next';
import { Section } from '../../ui/section';
import { MatchReasons } from '../matching/match-reasons';
import { OfferCard } from '../offers/offer-card';
import { AboutSection } from './about-section';
import { PassRow } from './leave-job';
import { PlaceSection } from './place-section';

/** A request, for a helper who is matched to it but not booked. */
export function HelperRequest({ job, match }: { job: Job; match: Match }) {
  const { t } = useTranslation();
  return (
    <>
      {match.offer && (
        <Section title={t('jobs.offers.yours')}>
          <OfferCard
            key={match.offer.id}
            offer={match.offer}
            requestId={job.id}
            role="helper"
            withoutAccept
          />
        </Section>
      )}
      <AboutSection job={job} />
      {!match.closed && <MatchReasons reasons={match.reasons} role="helper" />}
      <PlaceSection job={job} />
      {!match.closed && can(job.role, 'pass', job.status) && (
        <PassRow requestId={job.id} matchId={match.id} />
      )}
    </>
  );
}
