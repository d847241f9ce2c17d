import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Row } from '../../ui/layout';
import { useTheme } from '../../ui/theme';

/** A diamond for each page, inked in for the one in view. */
export function PageMarks({ index, total }: { index: number; total: number }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const inked = { backgroundColor: colors.accent, borderColor: colors.accent };
  return (
    <Row
      accessible
      role="img"
      aria-label={t('ui.step', { step: index + 1, total })}
      gap="md"
      padding="lg"
      justify="center"
    >
      {Array.from({ length: total }, (_, position) => (
        <View
          key={position}
          style={[styles.diamond, position === index ? inked : { borderColor: colors.outline }]}
        />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  diamond: { width: 9, height: 9, borderWidth: 1.5, transform: [{ rotate: '45deg' }] },
});
