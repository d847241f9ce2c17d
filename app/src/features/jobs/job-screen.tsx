import type { Job } from '@oddjobs/core/api/jobs';
import type { Match } from '@oddjobs/core/api/matching';
import { can, isLive } from '@oddjobs/core/job-flow';
import { useTranslation } from 'react-i18next';
import { useRefresh } from '../../api/use-refresh';
import type { ScreenProps } from '../../navigation/routes';
import { Header } from '../../ui/header';
import { Loaded } from '../../ui/loaded';
import { Screen } from '../../ui/screen';
import { LapsedOrders } from '../money/lapsed-orders';
import { TransferNotice } from '../money/transfer-notice';
import { useMarkRequestRead } from '../notifications/data';
import { BookedJob } from './booked-job';
import { ChatButton } from './chat-button';
import { CustomerRequest } from './customer-request';
import { useJobWithMatches, useTransferSent } from './data';
import { HelperRequest } from './helper-request';
import { JobHeader } from './job-header';
import { JobSummary } from './job-summary';
import { CancelRow } from './leave-job';
import { MainActionControl } from './main-action';
import { nextStep, type NextStep } from './next-step';

interface JobProps {
  job: Job;
  matches: Match[];
}

function Particulars({ job, matches }: JobProps) {
  if (job.booking) return <BookedJob job={job} booking={job.booking} matches={matches} />;
  if (job.role === 'customer') return <CustomerRequest job={job} matches={matches} />;
  return matches[0] && <HelperRequest job={job} match={matches[0]} />;
}

/** While they wait, a customer sees where Complete will be, and a helper who has offered can chat. */
function footerOf({ job, matches }: JobProps, { action }: NextStep) {
  const [own] = matches;
  const shown = action ?? (job.role === 'customer' && isLive(job.status) && 'complete');
  if (shown) return <MainActionControl job={job} matches={matches} action={shown} />;
  return (
    job.role === 'helper' && job.status === 'Open' && own?.closed === false && <ChatButton match={own} />
  );
}

function JobDetail(props: JobProps) {
  const refresh = useRefresh();
  const { job, matches } = props;
  const step = nextStep(job, matches, { transferSent: useTransferSent(job) });
  return (
    <Screen
      header={<JobHeader {...props} step={step} />}
      footer={footerOf(props, step)}
      onRefresh={() => refresh.request(job.id)}
    >
      <JobSummary job={job} step={step} />
      {job.role === 'customer' && <TransferNotice requestId={job.id} />}
      <Particulars {...props} />
      {job.role === 'customer' && <LapsedOrders requestId={job.id} />}
      {step.turn && can(job.role, 'cancel', job.status) && <CancelRow key={job.status} job={job} />}
    </Screen>
  );
}

export function JobScreen({ route }: ScreenProps<'Job'>) {
  const { t } = useTranslation();
  useMarkRequestRead(route.params.requestId);
  const header = <Header title={t('jobs.titles.job')} />;
  return (
    <Loaded query={useJobWithMatches(route.params.requestId, route.params.matchId)} header={header}>
      {(loaded) => <JobDetail key={loaded.job.id} {...loaded} />}
    </Loaded>
  );
}
