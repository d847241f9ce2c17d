import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { StyleSheet, Switch, View } from 'react-native';
import type { ChoiceProps, ToggleProps } from './choice';
import { Icon } from './icon';
import { Row, Stack } from './layout';
import { Text } from './text';
import { radius, space, useTheme } from './theme';
import { Touchable } from './touchable';

function Wording({ label, hint }: Pick<ToggleProps, 'label' | 'hint'>) {
  return (
    <Stack grow style={styles.wording}>
      <Text>{label}</Text>
      {hint ? (
        <Text variant="small" tone="inkSoft">
          {hint}
        </Text>
      ) : null}
    </Stack>
  );
}

export function Checkbox({
  label,
  hint,
  value,
  onChange,
  disabled,
  trailing,
}: ToggleProps & { trailing?: ReactNode }) {
  const { colors } = useTheme();
  const look = value
    ? { backgroundColor: colors.accent, borderColor: colors.accent }
    : { backgroundColor: colors.surface, borderColor: colors.outline };
  return (
    <Touchable
      role="checkbox"
      aria-checked={value}
      feedback="fade"
      disabled={disabled}
      onPress={() => onChange(!value)}
      style={styles.row}
    >
      <View style={[styles.box, look]}>{value && <Icon icon={Check} size={18} tone="onAccent" />}</View>
      <Wording label={label} hint={hint} />
      {trailing}
    </Touchable>
  );
}

/** For choices too wordy to be chips. */
export function RadioList<Value extends string | number>({
  label,
  options,
  value,
  onChange,
}: ChoiceProps<Value>) {
  const { colors } = useTheme();
  const ring = [
    styles.box,
    { borderRadius: radius.round, backgroundColor: colors.surface, borderColor: colors.outline },
  ];
  return (
    <Stack role="radiogroup" aria-label={label}>
      {options.map((option) => (
        <Touchable
          key={option.value}
          role="radio"
          aria-checked={option.value === value}
          feedback="fade"
          onPress={() => onChange(option.value)}
          style={styles.row}
        >
          <View style={[ring, option.value === value && { borderWidth: 7, borderColor: colors.accent }]} />
          <Wording label={option.label} />
        </Touchable>
      ))}
    </Stack>
  );
}

export function SwitchRow({ label, hint, value, onChange, disabled }: ToggleProps) {
  const { colors } = useTheme();
  // react-native-web colours the thumb of a switch that is on by a prop of its own.
  const thumb = { thumbColor: colors.onCloth, activeThumbColor: colors.onCloth };
  return (
    <Row gap="md" style={styles.switchRow}>
      {/* Thumbs get the whole row, and screen readers the switch alone. */}
      <Touchable
        role="none"
        aria-hidden
        tabIndex={-1}
        disabled={disabled}
        onPress={() => onChange(!value)}
        style={StyleSheet.absoluteFill}
      />
      <Wording label={label} hint={hint} />
      <Switch
        aria-label={label}
        value={value}
        onValueChange={onChange}
        disabled={disabled}
        trackColor={{ false: colors.outline, true: colors.accent }}
        ios_backgroundColor={colors.outline}
        {...thumb}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.md, paddingVertical: space.sm },
  switchRow: { minHeight: 56, paddingVertical: space.md },
  wording: { pointerEvents: 'none' },
  box: {
    width: 24,
    height: 24,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1.5,
    borderRadius: radius.control,
  },
});
