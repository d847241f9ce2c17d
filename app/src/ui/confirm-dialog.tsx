import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, type Action } from './button';
import { Sheet } from './sheet';
import { Text } from './text';

interface ConfirmDialogProps {
  visible: boolean;
  title: string;
  message: string;
  /** It leaves the dialog open, so that a failed attempt can be made again. */
  confirm: Action;
  cancelLabel?: string;
  danger?: boolean;
  onClose: () => void;
  children?: ReactNode;
}

export function ConfirmDialog({
  message,
  confirm,
  cancelLabel,
  danger,
  children,
  ...sheet
}: ConfirmDialogProps) {
  const { t } = useTranslation();
  const buttons = (
    <>
      <Button variant={danger ? 'danger' : 'primary'} {...confirm} />
      <Button variant="quiet" label={cancelLabel ?? t('common.notNow')} onPress={sheet.onClose} />
    </>
  );
  return (
    <Sheet {...sheet} footer={buttons}>
      <Text>{message}</Text>
      {children}
    </Sheet>
  );
}
