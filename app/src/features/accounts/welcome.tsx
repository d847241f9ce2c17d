import { useTranslation } from 'react-i18next';
import { Logo } from '../../ui/art/logo';
import type { Action } from '../../ui/button';
import { ClothHeader } from '../../ui/header';
import { Row, Stack } from '../../ui/layout';
import { Link } from '../../ui/link';
import { Text } from '../../ui/text';
import { LanguageSwitch } from './language-switch';

export function WelcomeHeader() {
  const { t } = useTranslation();
  return (
    <ClothHeader
      title={t('common.appName')}
      subtitle={t('accounts.tagline')}
      leading={<Logo onCloth />}
      actions={<LanguageSwitch />}
    />
  );
}

/** Names this way in, and points to the other one. */
export function WelcomeTitle({ title, question, link }: { title: string; question: string; link: Action }) {
  return (
    <Stack>
      <Text heading={2} variant="display">
        {title}
      </Text>
      <Row wrap style={{ rowGap: 0 }}>
        <Text tone="inkSoft">{question}</Text>
        <Link {...link} />
      </Row>
    </Stack>
  );
}
