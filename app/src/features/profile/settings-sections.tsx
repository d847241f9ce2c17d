import type { LegalPage } from '@oddjobs/core/api/legal';
import { languageNames, languages } from '@oddjobs/core/texts/languages';
import Ban from 'lucide-react-native/icons/ban';
import CirclePlay from 'lucide-react-native/icons/circle-play';
import Download from 'lucide-react-native/icons/download';
import FileText from 'lucide-react-native/icons/file-text';
import KeyRound from 'lucide-react-native/icons/key-round';
import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import UserRoundPen from 'lucide-react-native/icons/user-round-pen';
import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '../../navigation/routes';
import { useLanguage, useSession } from '../../session/session';
import type { IconGlyph } from '../../ui/icon';
import { Divided } from '../../ui/layout';
import { ListRow } from '../../ui/list-row';
import { Section } from '../../ui/section';
import { Segmented } from '../../ui/segmented';
import { useDownloadMyData } from './data';

const languageOptions = languages.map((value) => ({ value, label: languageNames[value] }));

const legalRows: { page: LegalPage; icon: IconGlyph }[] = [
  { page: 'contact', icon: LifeBuoy },
  { page: 'terms', icon: FileText },
  { page: 'privacy', icon: ShieldCheck },
];

export function LanguageSection() {
  const { t } = useTranslation();
  const chooseLanguage = useSession((session) => session.chooseLanguage);
  const title = t('profile.sections.language');
  return (
    <Section title={title}>
      <Segmented label={title} options={languageOptions} value={useLanguage()} onChange={chooseLanguage} />
    </Section>
  );
}

export function AccountSection() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const {
    run: download,
    state: { loading, disabled },
  } = useDownloadMyData();
  return (
    <Section title={t('profile.sections.account')} gap="none">
      <Divided>
        <ListRow
          icon={UserRoundPen}
          title={t('profile.details.title')}
          onPress={() => navigation.navigate('EditDetails')}
        />
        <ListRow
          icon={KeyRound}
          title={t('profile.password.title')}
          onPress={() => navigation.navigate('ChangePassword')}
        />
        <ListRow
          icon={Ban}
          title={t('safety.blocked.title')}
          onPress={() => navigation.navigate('BlockedPeople')}
        />
        <ListRow
          icon={Download}
          title={t(loading ? 'profile.download.busy' : 'profile.download.title')}
          chevron={false}
          disabled={loading || disabled}
          onPress={download}
        />
      </Divided>
    </Section>
  );
}

export function AboutSection() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <Section title={t('profile.sections.about')} gap="none">
      <Divided>
        <ListRow
          icon={CirclePlay}
          title={t('profile.replayTutorial')}
          onPress={() => navigation.navigate('Tutorial')}
        />
        {legalRows.map(({ page, icon }) => (
          <ListRow
            key={page}
            icon={icon}
            title={t(`legal.${page}.title`)}
            onPress={() => navigation.navigate('Legal', { page })}
          />
        ))}
      </Divided>
    </Section>
  );
}
