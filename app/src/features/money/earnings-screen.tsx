import { formatRupees } from '@oddjobs/core/money';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Landmark from 'lucide-react-native/icons/landmark';
import Lock from 'lucide-react-native/icons/lock';
import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '../../navigation/routes';
import { EarnArt } from '../../ui/art/scenes';
import { useFormat } from '../../ui/format';
import { Header } from '../../ui/header';
import { Divided, Stack } from '../../ui/layout';
import { ListRow } from '../../ui/list-row';
import { Loaded } from '../../ui/loaded';
import { Money } from '../../ui/money';
import { PagedList } from '../../ui/paged-list';
import { FixedScreen } from '../../ui/screen';
import { Section } from '../../ui/section';
import { CategoryStamp } from '../../ui/stamp';
import { EmptyState } from '../../ui/states';
import { Tag } from '../../ui/tag';
import { Text } from '../../ui/text';
import { useHelperSettings } from '../helpers/data';
import { useEarnings, useJobEarnings, type Earnings, type JobEarning } from './data';
import { WeeklyChart } from './weekly-chart';

const looks = {
  held: { icon: Lock, tone: 'info' },
  owed: { icon: Hourglass, tone: 'warn' },
  paid: { icon: CircleCheck, tone: 'good' },
} as const;

function Totals({ earnings }: { earnings: Earnings }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const account = useHelperSettings().data?.payoutMasked;
  return (
    <Stack gap="sm">
      <Stack accessible>
        <Text variant="strong">{t('money.earnings.states.owed')}</Text>
        <Money variant="display" paise={earnings.owedPaise} />
        <Text variant="small" tone="inkSoft">
          {t('money.earnings.meanings.owed')}
        </Text>
      </Stack>
      <Divided>
        {(['held', 'paid'] as const).map((state) => (
          <ListRow
            key={state}
            icon={looks[state].icon}
            title={t(`money.earnings.states.${state}`)}
            subtitle={t(`money.earnings.meanings.${state}`)}
            trailing={<Money paise={earnings[`${state}Paise`]} />}
          />
        ))}
        {account ? (
          <ListRow
            icon={Landmark}
            title={t('money.earnings.payoutsGoTo')}
            subtitle={account}
            onPress={() => navigation.navigate('EditHelperStep', { step: 'payout' })}
          />
        ) : null}
      </Divided>
    </Stack>
  );
}

function JobEarningRow({ id, title, categoryId, amountPaise, tipPaise, state, createdAt }: JobEarning) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const day = useFormat().day(createdAt);
  return (
    <ListRow
      title={title || t('common.removedRequest')}
      subtitle={
        tipPaise > 0 ? `${day} · ${t('money.earnings.withTip', { amount: formatRupees(tipPaise) })}` : day
      }
      leading={<CategoryStamp category={categoryId} />}
      trailing={<Money paise={amountPaise + tipPaise} />}
      onPress={() => navigation.navigate('Job', { requestId: id })}
    >
      <Tag label={t(`money.earnings.states.${state}`)} {...looks[state]} />
    </ListRow>
  );
}

export function EarningsScreen() {
  const { t } = useTranslation();
  const query = useEarnings();
  const jobs = useJobEarnings();
  const header = <Header title={t('money.earnings.title')} />;
  return (
    <Loaded query={query} header={header}>
      {(earnings) => (
        <FixedScreen header={header}>
          <PagedList
            list={{ ...jobs, refresh: () => Promise.all([query.refresh(), jobs.refresh()]) }}
            header={
              <Stack gap="xl">
                <Totals earnings={earnings} />
                {earnings.weeks.some(({ earnedPaise }) => earnedPaise > 0) && (
                  <Section title={t('money.earnings.byWeek')}>
                    <WeeklyChart weeks={earnings.weeks} />
                  </Section>
                )}
                {jobs.items?.length !== 0 && (
                  <Text variant="heading" heading={2}>
                    {t('money.earnings.byJob')}
                  </Text>
                )}
              </Stack>
            }
            renderItem={(job) => <JobEarningRow {...job} />}
            empty={
              <EmptyState
                art={EarnArt}
                title={t('money.earnings.none')}
                message={t('money.earnings.noneNext')}
              />
            }
          />
        </FixedScreen>
      )}
    </Loaded>
  );
}
