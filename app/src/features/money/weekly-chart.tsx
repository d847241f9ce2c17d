import { formatRupees } from '@oddjobs/core/money';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useFormat } from '../../ui/format';
import { Row, Stack } from '../../ui/layout';
import { Text } from '../../ui/text';
import { useTheme } from '../../ui/theme';
import type { Earnings } from './data';

const COLUMN_WIDTH = 76;

/** The bars lie on their sides, so that each has room for its date and its exact amount at any text size. */
export function WeeklyChart({ weeks }: Pick<Earnings, 'weeks'>) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const format = useFormat();
  const column = { minWidth: COLUMN_WIDTH * useWindowDimensions().fontScale };
  const best = Math.max(1, ...weeks.map(({ earnedPaise }) => earnedPaise));

  return (
    <Stack gap="sm">
      {[...weeks].reverse().map(({ monday, earnedPaise }, weeksAgo) => {
        const day = weeksAgo === 0 ? t('money.earnings.thisWeek') : format.shortDate(monday);
        const week = weeksAgo === 0 ? day : t('money.earnings.weekOf', { day });
        const amount = formatRupees(earnedPaise);
        const backgroundColor = weeksAgo === 0 ? colors.turmeric : colors.accent;
        return (
          <Row key={monday} wrap accessible role="img" aria-label={`${week}: ${amount}`}>
            <Text variant="small" tone="inkSoft" style={column}>
              {day}
            </Text>
            <View style={[styles.track, { borderColor: colors.outline }]}>
              <View style={[styles.bar, { width: `${(100 * earnedPaise) / best}%`, backgroundColor }]} />
            </View>
            <Text variant="label" tone={earnedPaise > 0 ? 'ink' : 'inkSoft'} align="right" style={column}>
              {amount}
            </Text>
          </Row>
        );
      })}
    </Stack>
  );
}

const styles = StyleSheet.create({
  track: { flexGrow: 1, flexBasis: 80, borderLeftWidth: 1 },
  bar: { height: 18, borderTopRightRadius: 3, borderBottomRightRadius: 3 },
});
