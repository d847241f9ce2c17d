import { setStringAsync } from 'expo-clipboard';
import Copy from 'lucide-react-native/icons/copy';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../ui/icon-button';
import { Row, Stack } from '../../ui/layout';
import { Text } from '../../ui/text';
import { space } from '../../ui/theme';
import { showToast } from '../../ui/toast';

export function CopyRow({ label, value }: { label: string; value: string }) {
  const { t } = useTranslation();

  async function copy() {
    if (await setStringAsync(value)) showToast.success(t('money.transfer.copied', { label }));
  }

  return (
    <Row style={{ paddingVertical: space.xs }}>
      <Stack grow>
        <Text variant="small" tone="inkSoft">
          {label}
        </Text>
        <Text variant="strong" selectable>
          {value}
        </Text>
      </Stack>
      <IconButton icon={Copy} label={t('money.transfer.copy', { label })} onPress={copy} />
    </Row>
  );
}
