import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';
import { IconButton } from './icon-button';
import { Row, Stack } from './layout';
import { ProgressBar } from './progress';
import { Text } from './text';

interface StepperProps {
  label: string;
  value: number;
  onChange: (value: number) => void;
  min: number;
  max: number;
  /** Words the value with its unit. */
  format: (value: number) => string;
}

export function Stepper({ label, value, onChange, min, max, format }: StepperProps) {
  const { t } = useTranslation();

  function stepTo(next: number) {
    onChange(next);
    AccessibilityInfo.announceForAccessibility(format(next));
  }

  return (
    <Row role="group" aria-label={label} gap="lg">
      <IconButton
        variant="soft"
        icon={Minus}
        label={t('ui.decrease', { label })}
        disabled={value <= min}
        onPress={() => stepTo(value - 1)}
      />
      <Stack grow gap="xs">
        <Text variant="title" align="center">
          {format(value)}
        </Text>
        <Stack aria-hidden>
          <ProgressBar label={format(value)} value={value / max} />
        </Stack>
      </Stack>
      <IconButton
        variant="soft"
        icon={Plus}
        label={t('ui.increase', { label })}
        disabled={value >= max}
        onPress={() => stepTo(value + 1)}
      />
    </Row>
  );
}
