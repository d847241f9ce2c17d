import { roles, type Role } from '@oddjobs/core/job-flow';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { NoJobsArt } from '../../ui/art/vignettes';
import { useFormat } from '../../ui/format';
import { PlainHeader } from '../../ui/header';
import { PagedList } from '../../ui/paged-list';
import { FixedScreen } from '../../ui/screen';
import { Segmented } from '../../ui/segmented';
import { EmptyState } from '../../ui/states';
import { Tag } from '../../ui/tag';
import { useMe } from '../accounts/data';
import { useJobLists, useRole } from './data';
import { wordCounterpart, type JobEntry } from './job-entry';
import { JobRow } from './job-row';

function PastJobRow({ entry }: { entry: JobEntry }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { status, pricePaise, scheduledAt, createdAt } = entry;
  const completed = status === 'Completed';
  return (
    <JobRow
      job={entry}
      facts={[wordCounterpart(t, entry), format.date((completed && scheduledAt) || createdAt)]}
      paise={(completed && pricePaise) || undefined}
      tags={<Tag label={t(`statuses.${status}`)} {...(completed && { tone: 'good', icon: CircleCheck })} />}
    />
  );
}

function PastJobs({ firstRole }: { firstRole: Role }) {
  const { t } = useTranslation();
  const [role, setRole] = useState(firstRole);
  const lists = useJobLists('past');
  const isHelper = useMe().data?.isHelper;
  const options = roles.map((value) => ({ value, label: t(`home.past.roles.${value}`) }));
  return (
    <PagedList<JobEntry>
      list={lists[role]}
      header={
        isHelper ? (
          <Segmented label={t('home.past.show')} options={options} value={role} onChange={setRole} />
        ) : undefined
      }
      renderItem={(entry) => <PastJobRow entry={entry} />}
      empty={
        <EmptyState art={NoJobsArt} title={t('home.past.empty')} message={t(`home.past.emptyHint.${role}`)} />
      }
    />
  );
}

export function PastJobsScreen() {
  const { t } = useTranslation();
  const role = useRole();
  return (
    <FixedScreen header={<PlainHeader title={t('shell.tabs.PastJobs')} />}>
      <PastJobs key={role} firstRole={role} />
    </FixedScreen>
  );
}
