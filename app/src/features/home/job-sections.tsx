import { otherRole, type Role } from '@oddjobs/core/job-flow';
import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../ui/button';
import { Divided, Section } from '../../ui/section';
import { useUnreadMessages } from '../notifications/data';
import type { JobLists } from './data';
import { requestIdOf, type JobEntry } from './job-entry';
import { LiveJobCard } from './live-job-card';
import { IncomingRow, OwnRequestRow } from './open-rows';

function ShowMore({ list: { hasMore, loadingMore, loadMore } }: { list: JobLists[Role] }) {
  const { t } = useTranslation();
  return (
    hasMore && <Button variant="quiet" label={t('ui.showMore')} loading={loadingMore} onPress={loadMore} />
  );
}

/** Live jobs, then open requests. The role decides only which of each come first. */
export function JobSections({ role, live, open }: { role: Role; live: JobLists; open: JobLists }) {
  const { t } = useTranslation();
  const countUnread = useUnreadMessages();
  const unreadIn = (entry: JobEntry) => countUnread(requestIdOf(entry));
  const order = [role, otherRole(role)];
  const openRows = {
    customer: open.customer.items?.map((request) => (
      <OwnRequestRow key={request.id} request={request} unreadMessages={unreadIn(request)} />
    )),
    helper: open.helper.items?.map((match) => (
      <IncomingRow key={match.id} match={match} unreadMessages={unreadIn(match)} />
    )),
  };

  return (
    <>
      {live.hasAny && (
        <Section title={t('home.sections.live')}>
          {order.map((side) => (
            <Fragment key={side}>
              {live[side].items?.map((entry) => (
                <LiveJobCard key={entry.id} entry={entry} unreadMessages={unreadIn(entry)} />
              ))}
              <ShowMore list={live[side]} />
            </Fragment>
          ))}
        </Section>
      )}
      {order
        .filter((side) => openRows[side]?.length)
        .map((side) => (
          <Section key={side} title={t(`home.sections.${side}`)} gap="none">
            <Divided>{openRows[side]}</Divided>
            <ShowMore list={open[side]} />
          </Section>
        ))}
    </>
  );
}
