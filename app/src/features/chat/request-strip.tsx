import type { Thread } from '@oddjobs/core/api/matching';
import { formatRupees } from '@oddjobs/core/money';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useAppNavigation } from '../../navigation/routes';
import { Button } from '../../ui/button';
import { Icon } from '../../ui/icon';
import { Row, Stack } from '../../ui/layout';
import { CategoryStamp } from '../../ui/stamp';
import { MOST_FIXED_TEXT_SCALE, Text } from '../../ui/text';
import { space, useTheme } from '../../ui/theme';
import { Touchable } from '../../ui/touchable';
import { activeOffer, canOffer } from '../offers/terms';

const oneLine = { numberOfLines: 1, maxFontSizeMultiplier: MOST_FIXED_TEXT_SCALE };

interface RequestStripProps {
  thread: Thread;
  /** The open offer's card is among the newest entries, so it needs no button here. */
  offerInSight: boolean;
}

function useOfferAction({ thread, offerInSight }: RequestStripProps) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const open = (screen: 'MakeOffer' | 'OfferReview') => () =>
    navigation.navigate(screen, { matchId: thread.id });
  if (activeOffer(thread)) return !offerInSight && { label: t('offers.view'), onPress: open('OfferReview') };
  return canOffer(thread) && { label: t('offers.make.title'), onPress: open('MakeOffer') };
}

/** What a thread is about, which stays in view above its messages. */
export function RequestStrip(props: RequestStripProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const navigation = useAppNavigation();
  const action = useOfferAction(props);
  const { request, requestId } = props.thread;
  return (
    <Row wrap style={[styles.strip, { backgroundColor: colors.surface, borderColor: colors.line }]}>
      <Touchable
        feedback="fade"
        onPress={() => navigation.navigate('Job', { requestId }, { pop: true })}
        style={styles.request}
      >
        <CategoryStamp category={request.categoryId} size={36} />
        <Stack grow>
          <Text variant="strong" {...oneLine}>
            {request.title || t('common.removedRequest')}
          </Text>
          <Text variant="small" tone="inkSoft" {...oneLine}>
            {request.status === 'Open'
              ? t('chat.budget', { amount: formatRupees(request.budgetPaise) })
              : t(`statuses.${request.status}`)}
          </Text>
        </Stack>
        {!action && <Icon icon={ChevronRight} size={20} tone="outline" />}
      </Touchable>
      {action && <Button {...action} />}
    </Row>
  );
}

const styles = StyleSheet.create({
  strip: { paddingHorizontal: space.lg, paddingVertical: space.sm, borderBottomWidth: 1 },
  request: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    flexGrow: 1,
    flexBasis: 150,
    minHeight: 52,
  },
});
