import type { Person } from '@oddjobs/core/api/accounts';
import { firstName } from '@oddjobs/core/names';
import Ban from 'lucide-react-native/icons/ban';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '../../navigation/routes';
import { AllDoneArt } from '../../ui/art/vignettes';
import { EmptyState } from '../../ui/states';
import { BlockDialog } from './block-dialog';

/** Says what happens next, and offers to block the author, if they are known. */
export function ReportSent({ author }: { author?: Person }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const [blocking, setBlocking] = useState(false);
  const thanks = { art: AllDoneArt, title: t('safety.report.sent') };
  if (!author?.name) return <EmptyState {...thanks} message={t('safety.report.whatNext')} />;

  const name = firstName(author.name);
  return (
    <>
      <EmptyState
        {...thanks}
        message={`${t('safety.report.whatNext')} ${t('safety.block.offer', { name })}`}
        action={{ icon: Ban, label: t('safety.block.action', { name }), onPress: () => setBlocking(true) }}
      />
      {blocking && (
        <BlockDialog
          person={author}
          onClose={() => setBlocking(false)}
          onBlocked={() => navigation.popTo('Tabs')}
        />
      )}
    </>
  );
}
