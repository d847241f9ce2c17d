import { otherRole, type Role } from '@oddjobs/core/job-flow';
import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';
import { Divided } from '../../ui/layout';
import { ShowMore } from '../../ui/paged-list';
import { Section } from '../../ui/section';
import { useUnreadMessages } from '../notifications/data';
import type { JobLists } from './data';
import { requestIdOf, type JobEntry } from './job-entry';
import { LiveJobCard } from './live-job-card';
import { IncomingRow, OwnRequestRow } from './open-rows';

interface SectionProps {
  /** Decides only which role's jobs come first. */
  role: Role;
  lists: JobLists;
}

export function LiveJobs({ role, lists }: SectionProps) {
  const { t } = useTranslation();
  const unreadIn = useUnreadMessages();
  if (!lists.hasAny) return null;
  return (
    <Section title={t('home.sections.live')}>
      {[role, otherRole(role)].map((side) => (
        <Fragment key={side}>
          {lists[side].items?.map((entry) => (
            <LiveJobCard key={entry.id} entry={entry} unreadMessages={unreadIn(requestIdOf(entry))} />
          ))}
          <ShowMore list={lists[side]} />
        </Fragment>
      ))}
    </Section>
  );
}

export function OpenRequests({ role, lists, live }: SectionProps & { live: JobLists }) {
  const { t } = useTranslation();
  const unreadIn = useUnreadMessages();
  // Just after a booking, one list may have been read again and the other not yet.
  const stillOpen = (side: Role) => (entry: JobEntry) => !live[side].items?.some(({ id }) => id === entry.id);
  const rows = {
    customer: lists.customer.items
      ?.filter(stillOpen('customer'))
      .map((request) => (
        <OwnRequestRow key={request.id} request={request} unreadMessages={unreadIn(request.id)} />
      )),
    helper: lists.helper.items
      ?.filter(stillOpen('helper'))
      .map((match) => (
        <IncomingRow key={match.id} match={match} unreadMessages={unreadIn(match.requestId)} />
      )),
  };
  return [role, otherRole(role)]
    .filter((side) => rows[side]?.length)
    .map((side) => (
      <Section key={side} title={t(`home.sections.${side}`)} gap="none">
        <Divided>{rows[side]}</Divided>
        <ShowMore list={lists[side]} />
      </Section>
    ));
}
