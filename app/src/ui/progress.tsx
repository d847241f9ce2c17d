import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Row, Stack } from './layout';
import { Text } from './text';
import { radius, useTheme } from './theme';

interface ProgressBarProps {
  label: string;
  /** From 0 to 1. */
  value: number;
  tone?: 'accent' | 'turmeric';
}

export function ProgressBar({ label, value, tone = 'accent' }: ProgressBarProps) {
  const { colors } = useTheme();
  // A share of nothing, 0 / 0, is an empty bar.
  const percent = value > 0 ? Math.round(Math.min(value, 1) * 100) : 0;
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[styles.bar, { backgroundColor: colors.line }]}
    >
      <View style={[styles.bar, { width: `${percent}%`, backgroundColor: colors[tone] }]} />
    </View>
  );
}

/** `step` counts from 1. */
export function StepProgress({ step, total }: { step: number; total: number }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <Stack gap="sm">
      <Row gap="xs">
        {Array.from({ length: total }, (_, index) => (
          <Stack
            key={index}
            grow
            style={[styles.bar, { backgroundColor: index < step ? colors.accent : colors.line }]}
          />
        ))}
      </Row>
      <Text variant="label" tone="inkSoft">
        {t('ui.step', { step, total })}
      </Text>
    </Stack>
  );
}

const styles = StyleSheet.create({ bar: { height: 6, borderRadius: radius.round } });
