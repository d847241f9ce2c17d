import Check from 'lucide-react-native/icons/check';
import { StyleSheet } from 'react-native';
import type { Action } from './button';
import type { ChoiceProps } from './choice';
import { Icon } from './icon';
import { Row } from './layout';
import { Text } from './text';
import { radius, space, useTheme } from './theme';
import { Touchable } from './touchable';

interface ChipProps extends Action {
  role?: 'radio';
  checked?: boolean;
}

/** On its own, a small button. */
export function Chip({ label, onPress, icon, disabled, role, checked }: ChipProps) {
  const { colors } = useTheme();
  const glyph = icon && checked ? Check : icon;
  const look = checked
    ? {
        backgroundColor: colors.accentSoft,
        borderColor: colors.accent,
        boxShadow: `inset 0 0 0 1.5px ${colors.accent}`,
      }
    : { backgroundColor: colors.surface, borderColor: colors.outline };
  return (
    <Touchable
      role={role}
      aria-checked={checked}
      feedback="fade"
      disabled={disabled}
      onPress={() => onPress()}
      style={[styles.chip, look]}
    >
      {glyph && <Icon icon={glyph} size={18} tone="accent" />}
      <Text tone={checked ? 'accent' : 'ink'}>{label}</Text>
    </Touchable>
  );
}

export function ChoiceChips<Value extends string | number>({
  label,
  options,
  value,
  onChange,
}: ChoiceProps<Value>) {
  return (
    <Row wrap role="radiogroup" aria-label={label}>
      {options.map((option) => (
        <Chip
          key={option.value}
          {...option}
          role="radio"
          checked={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    maxWidth: '100%',
    paddingHorizontal: space.md,
    paddingVertical: space.xs,
    borderWidth: 1,
    borderRadius: radius.control,
  },
});
