import type { Person } from '@oddjobs/core/api/accounts';
import { firstName } from '@oddjobs/core/names';
import { useTranslation } from 'react-i18next';
import { ConfirmDialog } from '../../ui/confirm-dialog';
import { Text } from '../../ui/text';
import { showToast } from '../../ui/toast';
import { useBlock } from './data';

interface BlockDialogProps {
  person: Person;
  /** Runs however the dialog ends, and before `onBlocked`. */
  onClose: () => void;
  onBlocked?: () => void;
}

/** Render it only while it is open. */
export function BlockDialog({ person, onClose, onBlocked }: BlockDialogProps) {
  const { t } = useTranslation();
  const name = firstName(person.name);
  const block = useBlock(person.id, {
    onDone: () => showToast.success(t('safety.block.done', { name })),
    goOn() {
      onClose();
      onBlocked?.();
    },
  });
  return (
    <ConfirmDialog
      visible
      danger
      title={t('safety.block.title', { name })}
      message={t('safety.block.message')}
      confirm={{ label: t('safety.block.confirm'), ...block.state, onPress: block.run }}
      onClose={onClose}
    >
      <Text tone="inkSoft">{t('safety.block.bookedJob')}</Text>
    </ConfirmDialog>
  );
}
