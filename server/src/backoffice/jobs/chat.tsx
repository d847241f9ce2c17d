import { refuse } from '@oddjobs/core/errors';
import { queryNumber } from '@oddjobs/core/fields/common';
import { formatRupees } from '@oddjobs/core/money';
import * as z from 'zod';
import type { Database } from '../../platform/database/database';
import type { Page } from '../page';
import { paths } from '../paths';
import { Layout } from '../ui/layout';
import { Photos, Section, UserLink } from '../ui/parts';
import { Table } from '../ui/table';
import { countOf, formatMoment, userName } from '../ui/words';

const MESSAGES_PER_PAGE = 50;

const selectThreads = (db: Database) =>
  db
    .selectFrom('matches')
    .innerJoin('users as helper', 'helper.id', 'helperId')
    .innerJoin('users as customer', 'customer.id', 'customerId')
    .select(['matches.id', 'requestId', 'helperId', 'state', 'messageCount'])
    .select(['helper.name as helperName', 'customer.name as customerName']);

type Thread = Awaited<ReturnType<ReturnType<typeof selectThreads>['executeTakeFirstOrThrow']>>;

async function showThread(db: Database, thread: Thread, lastSeq = thread.messageCount) {
  const earlier = lastSeq - MESSAGES_PER_PAGE;
  const messages = await db
    .selectFrom('messages')
    .selectAll()
    .where('matchId', '=', thread.id)
    .where((eb) => eb.between('seq', earlier + 1, lastSeq))
    .orderBy('seq')
    .execute();
  const offers = await db
    .selectFrom('offers')
    .selectAll()
    .where('matchId', '=', thread.id)
    .orderBy('seq')
    .execute();

  return (
    <>
      <Section
        title="Chat"
        more={earlier > 0 && <a href={`${paths.chat(thread.id)}?upTo=${earlier}`}>Earlier messages</a>}
      >
        {messages.length === 0 && <p class="empty">They have not written to each other.</p>}
        {messages.map(({ senderId, text, photoUrl, sentAt }) => {
          const role = senderId === thread.helperId ? 'helper' : 'customer';
          return (
            <div class={`message ${role}`}>
              <small>
                {userName(thread[`${role}Name`])}, {role} · {formatMoment(sentAt)}
              </small>
              {photoUrl && <Photos urls={[photoUrl]} />}
              <p class="written">{text ?? (!photoUrl && <em>Removed</em>)}</p>
            </div>
          );
        })}
      </Section>
      <Section title="Offers">
        <Table
          rows={offers}
          empty="This helper has made no offer."
          columns={{
            Made: ({ createdAt }) => formatMoment(createdAt),
            Note: ({ note }) => note,
            State: ({ state }) => state,
            Price: ({ amountPaise }) => formatRupees(amountPaise),
          }}
          figures={['Price']}
        />
      </Section>
    </>
  );
}

/** The booked pair's thread, and the way to every other. */
export async function showJobChats(db: Database, requestId: string) {
  const threads = await selectThreads(db).where('requestId', '=', requestId).orderBy('helperName').execute();
  const booked = threads.find(({ state }) => state === 'Accepted');
  return (
    <>
      {booked && (await showThread(db, booked))}
      <Section title="Matched helpers">
        <Table
          rows={threads}
          empty="No helper has been matched."
          columns={{
            Helper: ({ helperId, helperName }) => <UserLink id={helperId} name={helperName} />,
            State: ({ state }) => state,
            Chat: ({ id, messageCount }) => <a href={paths.chat(id)}>{countOf(messageCount, 'message')}</a>,
          }}
          figures={['Chat']}
        />
      </Section>
    </>
  );
}

export const chatPage: Page = {
  path: paths.chat(':id'),
  async show({ db }, { id, query }) {
    const thread =
      (await selectThreads(db).where('matches.id', '=', id).executeTakeFirst()) ?? refuse('notFound');
    return (
      <Layout
        title={`${userName(thread.customerName)} and ${userName(thread.helperName)}`}
        lead={<a href={paths.job(thread.requestId)}>Back to the job</a>}
      >
        {await showThread(db, thread, queryNumber(z.int32().min(1)).safeParse(query.upTo).data)}
      </Layout>
    );
  },
};
