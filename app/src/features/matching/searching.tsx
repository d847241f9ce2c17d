import { durationsMs } from '@oddjobs/core/limits';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { Stack } from '../../ui/layout';
import { ErrorState } from '../../ui/states';
import { Text } from '../../ui/text';
import { useTheme } from '../../ui/theme';

/** Spins while nothing is known, and then offers a retry. */
export function Searching({ onRetry }: { onRetry: () => unknown }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const [overdue, setOverdue] = useState(false);

  useEffect(() => {
    const timer = setTimeout(() => setOverdue(true), durationsMs.matchingSpinner);
    return () => clearTimeout(timer);
  }, []);

  if (overdue) return <ErrorState error="unavailable" onRetry={onRetry} />;
  return (
    <Stack grow gap="lg" align="center" justify="center">
      <ActivityIndicator aria-label={t('ui.loading')} size="large" color={colors.accent} />
      <Text variant="heading" align="center">
        {t('matching.searching')}
      </Text>
    </Stack>
  );
}
