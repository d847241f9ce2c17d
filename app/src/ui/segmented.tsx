import { StyleSheet } from 'react-native';
import type { ChoiceProps } from './choice';
import { Row } from './layout';
import { Text } from './text';
import { radius, space, useTheme } from './theme';
import { Touchable } from './touchable';

/** Switches between two or three views of a screen. */
export function Segmented<Value extends string | number>({
  label,
  options,
  value,
  onChange,
}: ChoiceProps<Value>) {
  const { colors } = useTheme();
  return (
    <Row
      wrap
      role="radiogroup"
      aria-label={label}
      gap="none"
      align="stretch"
      style={{ backgroundColor: colors.sunken, borderRadius: radius.control }}
    >
      {options.map((option) => {
        const checked = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={checked}
            feedback="fade"
            onPress={() => onChange(option.value)}
            style={[
              styles.segment,
              checked && { backgroundColor: colors.surface, borderColor: colors.accent },
            ]}
          >
            <Text variant="strong" tone={checked ? 'accent' : 'inkSoft'} align="center">
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  segment: {
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    padding: space.sm,
    borderWidth: 1.5,
    borderColor: 'transparent',
    borderRadius: radius.control,
  },
});
