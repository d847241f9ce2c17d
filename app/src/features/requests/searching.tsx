import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { SearchingArt } from '../../ui/art/vignettes';
import { Stack } from '../../ui/layout';
import { Text } from '../../ui/text';
import { useTheme } from '../../ui/theme';
import { useAnnouncement } from '../../ui/use-announcement';

/** Covers the form while the server matches the request, so that a failure finds the form as it was left. */
export function Searching() {
  const { t } = useTranslation();
  const { colors } = useTheme();
  useAnnouncement(t('matching.searching'));
  return (
    <Stack
      gap="lg"
      padding="lg"
      align="center"
      justify="center"
      style={[StyleSheet.absoluteFill, { backgroundColor: colors.ground }]}
    >
      <SearchingArt />
      <Text variant="heading" align="center">
        {t('matching.searching')}
      </Text>
      <ActivityIndicator aria-label={t('ui.loading')} size="large" color={colors.accent} />
    </Stack>
  );
}
