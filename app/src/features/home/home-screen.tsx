import { firstName } from '@oddjobs/core/names';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import { useRefresh } from '../../api/use-refresh';
import { useAppNavigation } from '../../navigation/routes';
import { Logo } from '../../ui/art/logo';
import { NoJobsArt } from '../../ui/art/vignettes';
import { Button } from '../../ui/button';
import { ClothHeader } from '../../ui/header';
import { Divider, Stack } from '../../ui/layout';
import { Screen } from '../../ui/screen';
import { Skeleton } from '../../ui/skeleton';
import { EmptyState, ErrorState } from '../../ui/states';
import { useMe } from '../accounts/data';
import { PushInvitation } from '../notifications/push-notice';
import { CategoryGrid } from './category-grid';
import { useJobLists, useRole } from './data';
import { HelperInvitation, HelperShortcuts, PausedNotice } from './helper-prompts';
import { LiveJobs, OpenRequests } from './job-sections';

function NoJobs() {
  const { t } = useTranslation();
  const role = useRole();
  const past = useJobLists('past');
  if (!past.loaded && !past.error) return <Skeleton />;
  return (
    <EmptyState
      art={NoJobsArt}
      title={t(past.loaded && !past.hasAny ? 'home.empty.firstTime' : 'home.empty.quiet')}
      message={t(`home.empty.${role}`)}
    />
  );
}

export function HomeScreen() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const refresh = useRefresh();
  const { data: me } = useMe();
  const role = useRole();
  const live = useJobLists('live');
  const open = useJobLists('open');
  const loaded = live.loaded && open.loaded;
  const error = live.error ?? open.error;
  const hasJobs = live.hasAny || open.hasAny;
  // A helper's jobs need the room more than the button does.
  const pinned = role === 'customer' || (loaded && !hasJobs);

  const header = (
    <ClothHeader
      oneLine
      leading={<Logo onCloth />}
      title={me ? t('home.greeting', { name: firstName(me.name) }) : t('common.appName')}
      subtitle={t(`home.tagline.${role}`)}
    />
  );
  const requestHelp = (
    <Button
      variant={role === 'customer' ? 'primary' : 'secondary'}
      icon={Plus}
      label={t('home.requestHelp')}
      onPress={() => navigation.navigate('NewRequest')}
    />
  );

  return (
    <Screen gap="lg" header={header} footer={pinned && requestHelp} onRefresh={refresh.everything}>
      <LiveJobs role={role} lists={live} />
      {me?.isHelper && <PausedNotice />}
      <OpenRequests role={role} lists={open} live={live} />
      {error && <ErrorState error={error} onRetry={refresh.everything} />}
      {!loaded && !error && <Skeleton />}
      {loaded && (
        <>
          {role === 'helper' && <HelperShortcuts />}
          {!hasJobs && <NoJobs />}
          {/* Only someone who is waiting for news has a reason to want alerts. */}
          {(hasJobs || me?.isHelper) && <PushInvitation />}
          {role === 'customer' && (
            <Stack gap="sm">
              <CategoryGrid />
              <Divider />
              {me?.isHelper ? <HelperShortcuts /> : <HelperInvitation />}
            </Stack>
          )}
        </>
      )}
      {!pinned && requestHelp}
    </Screen>
  );
}
