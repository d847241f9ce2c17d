import ExternalLink from 'lucide-react-native/icons/external-link';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../ui/button';
import { Divided, Row, Stack } from '../../ui/layout';
import { Segmented } from '../../ui/segmented';
import { Text } from '../../ui/text';
import { usePhoneApps } from '../../ui/use-phone-apps';
import { CopyRow } from './copy-row';
import type { TransferAccount } from './data';
import { QrCode } from './qr-code';

const methods = ['upi', 'bank'] as const;

function UpiDetails({ id, link, payeeName }: { id: string; link: string; payeeName: string }) {
  const { t } = useTranslation();
  const { open } = usePhoneApps();
  const openApp = () => open(link, t('money.transfer.noUpiApp'));
  return (
    <>
      <Button variant="secondary" icon={ExternalLink} label={t('money.transfer.openApp')} onPress={openApp} />
      <Row gap="md">
        <QrCode value={link} label={t('money.transfer.qrCode')} />
        <Text variant="small" tone="inkSoft">
          {t('money.transfer.scan', { payeeName })}
        </Text>
      </Row>
      <CopyRow label={t('money.transfer.upiId')} value={id} />
    </>
  );
}

function BankDetails({ payeeName, bank }: TransferAccount) {
  const { t } = useTranslation();
  return (
    <Divided>
      <CopyRow label={t('money.transfer.payee')} value={payeeName} />
      <CopyRow label={t('money.transfer.accountNumber')} value={bank.accountNumber} />
      <CopyRow label={t('money.transfer.ifsc')} value={bank.ifsc} />
    </Divided>
  );
}

export function TransferDetails({ account }: { account: TransferAccount }) {
  const { t } = useTranslation();
  const [method, setMethod] = useState<(typeof methods)[number]>('upi');
  const { upi, payeeName } = account;
  return (
    <Stack gap="md">
      {upi ? (
        <Segmented
          label={t('money.transfer.method')}
          options={methods.map((value) => ({ value, label: t(`money.transfer.methods.${value}`) }))}
          value={method}
          onChange={setMethod}
        />
      ) : (
        <Text tone="inkSoft">{t('money.transfer.overUpiLimit')}</Text>
      )}
      {upi && method === 'upi' ? <UpiDetails {...upi} payeeName={payeeName} /> : <BankDetails {...account} />}
    </Stack>
  );
}
