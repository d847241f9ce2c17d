import { languageNames, languages } from '@oddjobs/core/texts/languages';
import Languages from 'lucide-react-native/icons/languages';
import { useLanguage, useSession } from '../../session/session';
import { Row } from '../../ui/layout';
import { Link } from '../../ui/link';
import { space } from '../../ui/theme';

/** Links to the other languages, for a ClothHeader's actions. */
export function LanguageSwitch() {
  const current = useLanguage();
  const chooseLanguage = useSession((session) => session.chooseLanguage);
  const others = languages.filter((language) => language !== current);
  return (
    <Row wrap style={{ paddingRight: space.md }}>
      {others.map((language) => (
        <Link
          key={language}
          tone="onCloth"
          icon={Languages}
          label={languageNames[language]}
          onPress={() => chooseLanguage(language)}
        />
      ))}
    </Row>
  );
}
