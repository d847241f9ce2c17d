import type { Job } from '@oddjobs/core/api/jobs';
import { useTranslation } from 'react-i18next';
import { Divided } from '../../ui/layout';
import { ListRow } from '../../ui/list-row';
import { Section } from '../../ui/section';
import { useSafetyActions } from './use-safety-actions';

export function SafetySection({ job }: { job: Job }) {
  const { t } = useTranslation();
  const actions = useSafetyActions(job);
  if (actions.length === 0) return null;
  return (
    <Section title={t('jobs.safety.title')} gap="none">
      <Divided>
        {actions.map(({ label, hint, ...row }) => (
          <ListRow key={label} title={label} subtitle={hint} {...row} />
        ))}
      </Divided>
    </Section>
  );
}
