import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useDevice } from '../../device/device';
import { Chip } from '../../ui/chips';
import { Row } from '../../ui/layout';
import { suggestedTime } from './terms';

interface TimeProps<Value> {
  value: Value;
  onChange: (value: Value) => void;
}

export function DayAndTimeInput({ children, ...input }: TimeProps<Date> & { children?: ReactNode }) {
  const { t } = useTranslation();
  const { now, DateTimeInput } = useDevice();
  return (
    <Row wrap>
      <DateTimeInput mode="date" label={t('offers.make.day')} minimumDate={now()} {...input} />
      <DateTimeInput mode="time" label={t('offers.make.timeOfDay')} {...input} />
      {children}
    </Row>
  );
}

export function StartTimeInput({
  preferredStart,
  value,
  onChange,
}: TimeProps<Date | null> & { preferredStart: string | null }) {
  const { t } = useTranslation();
  const { now } = useDevice();
  return value ? (
    <DayAndTimeInput value={value} onChange={onChange}>
      <Chip icon={X} label={t('offers.make.removeTime')} onPress={() => onChange(null)} />
    </DayAndTimeInput>
  ) : (
    <Row>
      <Chip
        icon={CalendarClock}
        label={t('offers.make.addTime')}
        onPress={() => onChange(suggestedTime(preferredStart, now()))}
      />
    </Row>
  );
}
