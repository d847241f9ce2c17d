import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useDevice } from '../device/device';
import { Row } from './layout';

interface DayAndTimeInputProps {
  value: Date;
  onChange: (value: Date) => void;
  children?: ReactNode;
}

export function DayAndTimeInput({ children, ...input }: DayAndTimeInputProps) {
  const { t } = useTranslation();
  const { now, DateTimeInput } = useDevice();
  return (
    <Row wrap>
      <DateTimeInput mode="date" label={t('ui.day')} minimumDate={now()} {...input} />
      <DateTimeInput mode="time" label={t('ui.timeOfDay')} {...input} />
      {children}
    </Row>
  );
}
