import type { Thread } from '@oddjobs/core/api/matching';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import { useTranslation } from 'react-i18next';
import { useAppNavigation, type ScreenProps } from '../../navigation/routes';
import { Button } from '../../ui/button';
import { Header } from '../../ui/header';
import { Row } from '../../ui/layout';
import { Loaded } from '../../ui/loaded';
import { Money } from '../../ui/money';
import { FixedScreen } from '../../ui/screen';
import { Text } from '../../ui/text';
import { useThread } from '../matching/data';
import { activeOffer } from '../offers/terms';
import { ReviewList } from '../reviews/review-list';
import { SafetyMenu } from '../safety/safety-menu';
import { useHelperProfile } from './data';
import { HelperIntroduction } from './helper-introduction';

function MatchActions({ thread }: { thread: Thread }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const offer = activeOffer(thread);
  // The profile may have been opened from either, and then leads back to it.
  const open = (screen: 'Chat' | 'OfferReview') =>
    navigation.navigate(screen, { matchId: thread.id }, { pop: true });
  return (
    <>
      {offer && (
        <Row accessible justify="space-between">
          <Text tone="inkSoft">{t('helpers.profile.offered')}</Text>
          <Money paise={offer.amountPaise} style={{ flexShrink: 0 }} />
        </Row>
      )}
      <Row wrap>
        <Button
          grow
          variant={offer ? 'secondary' : 'primary'}
          icon={MessageCircle}
          label={t('jobs.chat')}
          onPress={() => open('Chat')}
        />
        {offer && <Button grow label={t('offers.view')} onPress={() => open('OfferReview')} />}
      </Row>
    </>
  );
}

export function HelperProfileScreen({ navigation, route }: ScreenProps<'HelperProfile'>) {
  const { t } = useTranslation();
  const profile = useHelperProfile(route.params.helperId);
  const thread = useThread(route.params.matchId).data;
  const leave = () => navigation.goBack();
  const header = (
    <Header
      title={t('helpers.profile.title')}
      actions={profile.data && <SafetyMenu person={profile.data} onBlocked={leave} />}
    />
  );
  return (
    <Loaded query={profile} header={header}>
      {(helper) => (
        <FixedScreen header={header} footer={thread && <MatchActions thread={thread} />}>
          <ReviewList helper={helper} header={<HelperIntroduction helper={helper} match={thread} />} />
        </FixedScreen>
      )}
    </Loaded>
  );
}
