import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDevice } from '../../device/device';
import { ChoiceChips } from '../../ui/chips';
import { DayAndTimeInput } from '../../ui/day-and-time-input';
import { useFormat } from '../../ui/format';
import { Stack } from '../../ui/layout';
import { Text } from '../../ui/text';
import { firstCustomWindow, quickWindows, startingAt, type TimeWindow } from './time-windows';

interface EndProps {
  label: string;
  value: string;
  onChange: (time: Date) => void;
}

function WindowEnd({ label, value, onChange }: EndProps) {
  return (
    <Stack gap="xs" role="group" aria-label={label}>
      <Text variant="label" tone="inkSoft">
        {label}
      </Text>
      <DayAndTimeInput value={new Date(value)} onChange={onChange} />
    </Stack>
  );
}

interface WindowPickerProps {
  value: TimeWindow | null;
  onChange: (window: TimeWindow | null) => void;
}

export function WindowPicker({ value, onChange }: WindowPickerProps) {
  const { t } = useTranslation();
  const format = useFormat();
  const now = useDevice().now();
  const [wantsCustom, setWantsCustom] = useState(false);
  const quick = quickWindows(now);
  const choices = ['any', ...quick.map(({ name }) => name), 'custom'] as const;
  const sameQuick = quick.find(
    ({ window }) =>
      window.preferredStart === value?.preferredStart && window.preferredEnd === value.preferredEnd,
  );
  const named = wantsCustom || !sameQuick ? 'custom' : sameQuick.name;

  function choose(choice: (typeof choices)[number]) {
    setWantsCustom(choice === 'custom');
    if (choice === 'custom') onChange(value ?? firstCustomWindow(now));
    else onChange(quick.find(({ name }) => name === choice)?.window ?? null);
  }

  return (
    <Stack gap="sm">
      <ChoiceChips
        label={t('requests.when.label')}
        options={choices.map((choice) => ({ value: choice, label: t(`requests.when.${choice}`) }))}
        value={value ? named : 'any'}
        onChange={choose}
      />
      {value && named === 'custom' && (
        <>
          <WindowEnd
            label={t('requests.when.from')}
            value={value.preferredStart}
            onChange={(start) => onChange(startingAt(start, value))}
          />
          <WindowEnd
            label={t('requests.when.until')}
            value={value.preferredEnd}
            onChange={(end) => onChange({ ...value, preferredEnd: end.toISOString() })}
          />
        </>
      )}
      {value && named !== 'custom' && (
        <Text variant="small" tone="inkSoft">
          {format.timeWindow(value.preferredStart, value.preferredEnd)}
        </Text>
      )}
    </Stack>
  );
}
