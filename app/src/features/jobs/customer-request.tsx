import type { Job } from '@oddjobs/core/api/jobs';
import type { Match } from '@oddjobs/core/api/matching';
import { firstName } from '@oddjobs/core/names';
import { useTranslation } from 'react-i18next';
import { Divided, Row, Stack } from '../../ui/layout';
import { Section } from '../../ui/section';
import { AboutSection } from './about-section';
import { ChatIcon } from './chat-button';
import { activeBids, hasActiveOffer } from './comparison';
import { BidPanel, MatchRow } from './match-rows';
import { PlaceSection } from './place-section';

/** A request on which nobody is booked, for its customer. */
export function CustomerRequest({ job, matches }: { job: Job; matches: Match[] }) {
  const { t } = useTranslation();
  const bids = activeBids(matches);
  const yetToOffer = matches.filter((match) => !match.closed && !hasActiveOffer(match));
  return (
    <>
      {bids.length > 0 && (
        <Section title={t('jobs.offers.title')} gap="md">
          {bids.map((bid) => (
            <BidPanel key={bid.offer.id} bid={bid} rivals={bids.filter((other) => other !== bid)} />
          ))}
        </Section>
      )}
      {yetToOffer.length > 0 && (
        <Section title={t('jobs.offers.waiting')} gap="none">
          <Divided>
            {yetToOffer.map((match) => (
              <Row key={match.id}>
                <Stack grow>
                  <MatchRow match={match} />
                </Stack>
                <ChatIcon match={match} name={firstName(match.helper.name)} />
              </Row>
            ))}
          </Divided>
        </Section>
      )}
      <AboutSection job={job} />
      <PlaceSection job={job} />
    </>
  );
}
