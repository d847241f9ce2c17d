import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '../../navigation/routes';
import { ConfirmDialog } from '../../ui/confirm-dialog';
import { Notice } from '../../ui/notice';

export function PostedEarlierNotice({ requestId }: { requestId: string }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <Notice
      announce
      tone="warn"
      title={t('requests.postedEarlier.title')}
      message={t('requests.postedEarlier.message')}
      action={{ label: t('matching.viewRequest'), onPress: () => navigation.navigate('Job', { requestId }) }}
    />
  );
}

export function KeptDraftNotice({ onDiscard }: { onDiscard: () => unknown }) {
  const { t } = useTranslation();
  const [asking, setAsking] = useState(false);
  return (
    <>
      <Notice
        message={t('requests.draft.kept')}
        action={{ label: t('requests.draft.discard'), onPress: () => setAsking(true) }}
      />
      <ConfirmDialog
        danger
        visible={asking}
        title={t('requests.draft.confirmTitle')}
        message={t('requests.draft.confirmMessage')}
        confirm={{ label: t('requests.draft.confirm'), onPress: onDiscard }}
        onClose={() => setAsking(false)}
      />
    </>
  );
}
