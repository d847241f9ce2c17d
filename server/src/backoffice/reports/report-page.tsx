import { refuse } from '@oddjobs/core/errors';
import type { Page } from '../page';
import { paths } from '../paths';
import { AuditTable } from '../records/audit-page';
import { ActionForm } from '../ui/form';
import { Layout } from '../ui/layout';
import { Facts, Photos, Section, Tag } from '../ui/parts';
import { formatMoment, reportReasons } from '../ui/words';
import { showContact } from '../users/contact';
import { closeReport, readHandling, takeDown } from './actions';
import { takeDowns } from './take-down';

export const reportPage: Page = {
  path: paths.report(':id'),
  actions: [takeDown, closeReport],
  async show({ db }, { id }) {
    const report = await db.selectFrom('reports').selectAll().where('id', '=', id).executeTakeFirst();
    const { kind, closedAt, requestId, matchId, ...said } = report ?? refuse('notFound');
    const { deeds, isTakenDown } = await readHandling(db, id);

    const decisions = (
      <>
        {!isTakenDown && (
          <ActionForm
            action={takeDown}
            subjectId={id}
            told="The reported person"
            effect={takeDowns[kind].effect}
          />
        )}
        <ActionForm
          action={closeReport}
          subjectId={id}
          told="The reporter"
          effect="Erases the copy that is kept here. Closing takes nothing down."
        />
      </>
    );
    return (
      <Layout
        title={`Report of a ${kind}`}
        lead={
          <>
            {closedAt ? <Tag>Closed</Tag> : <Tag tone="warn">Open</Tag>}{' '}
            {isTakenDown && <Tag tone="danger">Taken down</Tag>} Made on {formatMoment(said.createdAt)}
          </>
        }
        aside={!closedAt && decisions}
      >
        <Facts
          of={{
            'Reported person': await showContact(db, said.authorId),
            Reporter: await showContact(db, said.reporterId),
            Where: requestId && (
              <>
                <a href={paths.job(requestId)}>The job</a>
                <small>{matchId && <a href={paths.chat(matchId)}>The whole chat</a>}</small>
              </>
            ),
          }}
        />
        <Section title="The complaint">
          <strong>{reportReasons[said.reason]}</strong>
          <p class="written">{said.details}</p>
        </Section>
        <Section title="As it was when reported">
          {closedAt && <p class="empty">The copy was erased when the report was closed.</p>}
          {said.content && <blockquote class="written">{said.content}</blockquote>}
          <Photos urls={said.photoUrls} />
        </Section>
        <Section title="What was done">
          <AuditTable entries={deeds} />
        </Section>
      </Layout>
    );
  },
};
