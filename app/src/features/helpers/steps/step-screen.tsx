import type { OnboardingStep } from '@oddjobs/core/api/helpers';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../ui/button';
import { DiscardGuard } from '../../../ui/discard-guard';
import { Stack } from '../../../ui/layout';
import { Screen } from '../../../ui/screen';
import { Text } from '../../../ui/text';
import type { StepFrame } from './step';

interface StepScreenProps {
  step: OnboardingStep;
  frame: StepFrame;
  edited: boolean;
  loading: boolean;
  disabled: boolean;
  onSubmit: () => unknown;
  children: ReactNode;
}

export function StepScreen({ step, frame, edited, onSubmit, children, ...state }: StepScreenProps) {
  const { t } = useTranslation();
  return (
    <Screen header={frame.header} footer={<Button label={frame.submitLabel} {...state} onPress={onSubmit} />}>
      <Stack gap="xs">
        {frame.progress}
        <Text variant="title" heading={2}>
          {t(`helpers.${step}.title`)}
        </Text>
        <Text tone="inkSoft">{t(`helpers.${step}.intro`)}</Text>
      </Stack>
      {children}
      <DiscardGuard unsaved={edited} />
    </Screen>
  );
}
