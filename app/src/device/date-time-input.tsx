import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { Text } from '../ui/text';
import { radius, space, useTheme } from '../ui/theme';
import { Touchable } from '../ui/touchable';
import type { DateTimeInputProps } from './device';

const useLocale = () => `${useTranslation().i18n.language}-IN`;

function IosDateTimeInput({ label, onChange, ...picker }: DateTimeInputProps) {
  const { colors } = useTheme();
  return (
    <DateTimePicker
      {...picker}
      accessibilityLabel={label}
      display="compact"
      locale={useLocale()}
      accentColor={colors.accent}
      onValueChange={(_, value) => onChange(value)}
    />
  );
}

/** Android's pickers are dialogs, so this is the field that opens one. */
function AndroidDateTimeInput({ label, onChange, ...picker }: DateTimeInputProps) {
  const { colors } = useTheme();
  const shown = new Intl.DateTimeFormat(
    useLocale(),
    picker.mode === 'date'
      ? { weekday: 'short', day: 'numeric', month: 'short' }
      : { hour: 'numeric', minute: '2-digit' },
  ).format(picker.value);

  return (
    <Touchable
      aria-label={`${label}, ${shown}`}
      onPress={() => DateTimePickerAndroid.open({ ...picker, onValueChange: (_, value) => onChange(value) })}
      style={{
        justifyContent: 'center',
        paddingHorizontal: space.md,
        borderWidth: 1,
        borderRadius: radius.control,
        borderColor: colors.outline,
        backgroundColor: colors.surface,
      }}
    >
      <Text>{shown}</Text>
    </Touchable>
  );
}

export const DateTimeInput = Platform.OS === 'ios' ? IosDateTimeInput : AndroidDateTimeInput;
