import type { ErrorCode } from '@oddjobs/core/errors';
import type { ComponentType } from 'react';
import { useTranslation } from 'react-i18next';
import { OfflineArt } from './art/vignettes';
import { Button, type Action } from './button';
import { Stack } from './layout';
import { Text } from './text';
import { useAnnouncement } from './use-announcement';

interface EmptyStateProps {
  art?: ComponentType;
  title: string;
  /** Says what to do next. */
  message: string;
  action?: Action;
}

export function EmptyState({ art: Art, title, message, action }: EmptyStateProps) {
  return (
    <Stack gap="lg" padding="lg" align="center" justify="center" style={{ flexGrow: 1 }}>
      {Art && <Art />}
      <Stack gap="xs" style={{ width: '100%', maxWidth: 320 }}>
        <Text variant="heading" heading={2} align="center">
          {title}
        </Text>
        <Text tone="inkSoft" align="center">
          {message}
        </Text>
      </Stack>
      {action && <Button variant="secondary" {...action} />}
    </Stack>
  );
}

export function ErrorState({ error, onRetry }: { error: ErrorCode; onRetry: () => unknown }) {
  const { t } = useTranslation();
  const message = t(`errors.${error}`);
  useAnnouncement(message);
  return (
    <Stack role="alert" style={{ flexGrow: 1 }}>
      <EmptyState
        art={OfflineArt}
        title={t('ui.loadFailed')}
        message={message}
        action={{ label: t('common.retry'), onPress: onRetry }}
      />
    </Stack>
  );
}
