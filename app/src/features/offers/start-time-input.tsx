import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { useDevice } from '../../device/device';
import { Chip } from '../../ui/chips';
import { DayAndTimeInput } from '../../ui/day-and-time-input';
import { Row } from '../../ui/layout';
import { suggestedTime } from './terms';

interface StartTimeInputProps {
  preferredStart: string | null;
  value: Date | null;
  onChange: (value: Date | null) => void;
}

export function StartTimeInput({ preferredStart, value, onChange }: StartTimeInputProps) {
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
