import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmDialog } from '../../ui/confirm-dialog';
import { Notice } from '../../ui/notice';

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
