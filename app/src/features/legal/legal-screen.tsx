import { legalPages, type OperatorContact } from '@oddjobs/core/api/legal';
import { wordLegalPage, wordOperatorContact } from '@oddjobs/core/texts/word-legal-page';
import { useTranslation } from 'react-i18next';
import type { ScreenProps } from '../../navigation/routes';
import { Header } from '../../ui/header';
import { Divided, Row } from '../../ui/layout';
import { Link } from '../../ui/link';
import { ListRow } from '../../ui/list-row';
import { Loaded } from '../../ui/loaded';
import { Screen } from '../../ui/screen';
import { Section } from '../../ui/section';
import { Skeleton } from '../../ui/skeleton';
import { usePhoneApps } from '../../ui/use-phone-apps';
import { useOperatorContact } from './data';
import { LegalSection } from './legal-section';

function ContactRows({ contact }: { contact: OperatorContact }) {
  const { t } = useTranslation();
  const { open } = usePhoneApps();
  return (
    <Divided>
      {wordOperatorContact(t, contact).map(({ label, value, url }) => (
        <ListRow key={label} title={value} subtitle={label} onPress={url ? () => open(url) : undefined} />
      ))}
    </Divided>
  );
}

export function LegalScreen({ navigation, route }: ScreenProps<'Legal'>) {
  const { t } = useTranslation();
  const { title, sections } = wordLegalPage(t, route.params.page);
  const otherPages = legalPages.filter((page) => page !== route.params.page);
  return (
    <Screen header={<Header title={title} />}>
      {sections.map((section) => (
        <LegalSection key={section.heading} {...section} />
      ))}
      <Section title={t('legal.operator.heading')} gap="none">
        <Loaded query={useOperatorContact()} skeleton={<Skeleton rows={2} />}>
          {(contact) => <ContactRows contact={contact} />}
        </Loaded>
      </Section>
      <Row wrap gap="lg" style={{ rowGap: 0 }}>
        {otherPages.map((page) => (
          <Link
            key={page}
            label={t(`legal.${page}.title`)}
            onPress={() => navigation.replace('Legal', { page })}
          />
        ))}
      </Row>
    </Screen>
  );
}
