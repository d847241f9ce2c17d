import Share2 from 'lucide-react-native/icons/share-2';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { useTranslation } from 'react-i18next';
import type { ScreenProps } from '../../navigation/routes';
import { BorderStrip } from '../../ui/art/border-strip';
import { MoneyHeldArt } from '../../ui/art/scenes';
import { Button } from '../../ui/button';
import { useFormat } from '../../ui/format';
import { Header } from '../../ui/header';
import { Divided, Stack } from '../../ui/layout';
import { ListRow } from '../../ui/list-row';
import { Loaded } from '../../ui/loaded';
import { Bill, Money } from '../../ui/money';
import { Panel } from '../../ui/panel';
import { Screen } from '../../ui/screen';
import { Section } from '../../ui/section';
import { EmptyState } from '../../ui/states';
import { Tag } from '../../ui/tag';
import { Text } from '../../ui/text';
import { usePhoneApps } from '../../ui/use-phone-apps';
import { useReceipt, type Receipt } from './data';
import { receiptText, wordReceipt } from './word-receipt';

function ReceiptDetails({ receipt }: { receipt: Receipt }) {
  const { t } = useTranslation();
  const { title, booking, payments } = wordReceipt(t, useFormat(), receipt);
  if (payments.length === 0) {
    return (
      <EmptyState art={MoneyHeldArt} title={t('money.receipt.none')} message={t('money.receipt.noneNext')} />
    );
  }
  return (
    <>
      <Panel gap="lg">
        <BorderStrip />
        <Stack>
          <Text variant="title" heading={2}>
            {title}
          </Text>
          {booking && <Text tone="inkSoft">{booking.helper}</Text>}
        </Stack>
        {booking && (
          <>
            <Bill {...booking.bill} />
            <Tag label={booking.status} tone={receipt.payment?.status === 'Refunded' ? 'neutral' : 'good'} />
          </>
        )}
      </Panel>
      <Section title={t('money.receipt.payments')} gap="none">
        <Divided>
          {payments.map(({ id, label, paise, when, reference, refunds }) => (
            <ListRow key={id} title={label} subtitle={when} trailing={<Money paise={paise} />}>
              <Text variant="small" tone="inkSoft" selectable>
                {reference}
              </Text>
              {refunds.map((refund) => (
                <Tag key={refund} icon={Undo2} label={refund} tone="info" />
              ))}
            </ListRow>
          ))}
        </Divided>
      </Section>
    </>
  );
}

export function ReceiptScreen({ route }: ScreenProps<'Receipt'>) {
  const { t } = useTranslation();
  const { share } = usePhoneApps();
  const format = useFormat();
  const query = useReceipt(route.params.requestId);
  const text = query.data?.received.length ? receiptText(t, wordReceipt(t, format, query.data)) : undefined;
  return (
    <Screen
      header={<Header title={t('money.receipt.title')} />}
      footer={
        text && (
          <Button
            variant="secondary"
            icon={Share2}
            label={t('money.receipt.share')}
            onPress={() => share(text)}
          />
        )
      }
      onRefresh={query.refresh}
    >
      <Loaded query={query}>{(receipt) => <ReceiptDetails receipt={receipt} />}</Loaded>
    </Screen>
  );
}
