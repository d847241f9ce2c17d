import { useTranslation } from 'react-i18next';
import { useRefresh } from '../../api/use-refresh';
import type { ScreenProps } from '../../navigation/routes';
import { AllDoneArt } from '../../ui/art/vignettes';
import { Button } from '../../ui/button';
import { Header } from '../../ui/header';
import { Stack } from '../../ui/layout';
import { Loaded } from '../../ui/loaded';
import { Screen } from '../../ui/screen';
import { EmptyState } from '../../ui/states';
import { Tag } from '../../ui/tag';
import { useJob } from '../jobs/data';
import { useMarkRequestRead } from '../notifications/data';
import { useRequestMatches } from './data';
import { MatchedHelpers } from './matched-helpers';

export function MatchingScreen({ navigation, route }: ScreenProps<'Matching'>) {
  const { t } = useTranslation();
  const { requestId } = route.params;
  const refresh = useRefresh();
  const matches = useRequestMatches(requestId);
  // This screen follows posting, so the request is Open until we hear otherwise.
  const status = useJob(requestId).data?.status ?? 'Open';
  useMarkRequestRead(requestId);

  return (
    <Screen
      header={
        <Header
          title={t('matching.title')}
          actions={
            <Stack padding="md">
              <Tag tone="info" label={t(`statuses.${status}`)} />
            </Stack>
          }
        />
      }
      footer={
        <Button label={t('matching.viewRequest')} onPress={() => navigation.replace('Job', { requestId })} />
      }
      onRefresh={() => refresh.request(requestId)}
    >
      {status === 'Open' ? (
        <Loaded query={matches}>{(known) => <MatchedHelpers matches={known} />}</Loaded>
      ) : (
        <EmptyState art={AllDoneArt} title={t('matching.ended')} message={t('matching.endedHint')} />
      )}
    </Screen>
  );
}
