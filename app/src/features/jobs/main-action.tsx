import type { Job } from '@oddjobs/core/api/jobs';
import type { Match } from '@oddjobs/core/api/matching';
import { can } from '@oddjobs/core/job-flow';
import { formatRupees } from '@oddjobs/core/money';
import { firstName } from '@oddjobs/core/names';
import type { ComponentType } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '../../navigation/routes';
import { Button } from '../../ui/button';
import { FooterNote } from '../../ui/footer-note';
import { Row } from '../../ui/layout';
import { AcceptCounterButton } from '../offers/offer-card';
import { ArriveButton } from './arrive-button';
import { ChatButton } from './chat-button';
import { activeBids, hasActiveOffer } from './comparison';
import { useAnswerTime, useComplete, useReportWorkDone, useRepost, useStart } from './data';
import type { MainAction } from './next-step';
import { useOtherName } from './other-person';

interface ActionProps {
  job: Job;
  matches: Match[];
  label: string;
}

function ViewLowestOffer({ matches, label }: ActionProps) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const [lowest, ...dearer] = activeBids(matches);
  if (!lowest) return null;
  const facts = { name: firstName(lowest.helper.name), total: formatRupees(lowest.offer.totalPaise) };
  return (
    <>
      <FooterNote>{t('jobs.footer.offer', facts)}</FooterNote>
      <Button
        label={dearer.length > 0 ? t('jobs.footer.viewLowest') : label}
        onPress={() => navigation.navigate('OfferReview', { matchId: lowest.id })}
      />
    </>
  );
}

function MakeOffer({ matches: [own], label }: ActionProps) {
  const navigation = useAppNavigation();
  if (!own) return null;
  return (
    <Row wrap>
      <ChatButton match={own} />
      {hasActiveOffer(own) ? (
        <AcceptCounterButton offer={own.offer} requestId={own.requestId} />
      ) : (
        <Button grow label={label} onPress={() => navigation.navigate('MakeOffer', { matchId: own.id })} />
      )}
    </Row>
  );
}

function AnswerTime({ job, label }: ActionProps) {
  const { t } = useTranslation();
  const { run, state } = useAnswerTime(job.id);
  const proposal = job.booking?.proposal;
  if (!proposal) return null;
  const answer = (accept: boolean) => ({ disabled: state.disabled, onPress: () => run(proposal.id, accept) });
  return (
    <Row wrap>
      <Button grow variant="secondary" label={t('jobs.time.decline')} {...answer(false)} />
      <Button grow label={label} {...answer(true)} />
    </Row>
  );
}

function Start({ job, label }: ActionProps) {
  const start = useStart(job.id);
  return <Button label={label} {...start.state} onPress={start.run} />;
}

function ReportWorkDone({ job, label }: ActionProps) {
  const report = useReportWorkDone(job.id);
  return <Button label={label} {...report.state} onPress={report.run} />;
}

function Complete({ job, label }: ActionProps) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const complete = useComplete(job.id, {
    goOn: () => navigation.navigate('Review', { requestId: job.id }),
  });
  const facts = { name: useOtherName(job), amount: formatRupees(job.booking?.payment.amountPaise ?? 0) };
  const consequence = job.booking?.dispute ? 'jobs.footer.paysAndSettles' : 'jobs.footer.pays';
  const allowed = can(job.role, 'complete', job.status);
  return (
    <>
      <FooterNote>{allowed ? t(consequence, facts) : t('jobs.footer.notStarted')}</FooterNote>
      <Button label={label} {...(allowed ? complete.state : { disabled: true })} onPress={complete.run} />
    </>
  );
}

function Review({ job, label }: ActionProps) {
  const navigation = useAppNavigation();
  return <Button label={label} onPress={() => navigation.navigate('Review', { requestId: job.id })} />;
}

function BookAgain({ job, label }: ActionProps) {
  const navigation = useAppNavigation();
  return (
    <Button label={label} onPress={() => navigation.navigate('NewRequest', { bookAgainFrom: job.id })} />
  );
}

function Repost({ job, label }: ActionProps) {
  const navigation = useAppNavigation();
  const repost = useRepost(job.id, { goOn: ({ id }) => navigation.replace('Matching', { requestId: id }) });
  return <Button label={label} {...repost.state} onPress={repost.run} />;
}

const controls: Record<MainAction, ComponentType<ActionProps>> = {
  book: ViewLowestOffer,
  offer: MakeOffer,
  reschedule: AnswerTime,
  arrive: ArriveButton,
  start: Start,
  reportWorkDone: ReportWorkDone,
  complete: Complete,
  review: Review,
  bookAgain: BookAgain,
  repost: Repost,
};

export function MainActionControl({ action, ...props }: Omit<ActionProps, 'label'> & { action: MainAction }) {
  const { t } = useTranslation();
  const Control = controls[action];
  return <Control {...props} label={t(`jobs.actions.${action}`)} />;
}
