import { StyleSheet } from 'react-native';
import type { Action } from './button';
import { Icon } from './icon';
import { Text } from './text';
import { space } from './theme';
import { Touchable } from './touchable';

/** Leads somewhere else. For doing something in place, use a quiet Button. */
export function Link({
  label,
  onPress,
  icon,
  disabled,
  tone = 'accent',
}: Action & { tone?: 'accent' | 'onCloth' }) {
  return (
    <Touchable role="link" feedback="fade" disabled={disabled} onPress={() => onPress()} style={styles.link}>
      {icon && <Icon icon={icon} size={18} tone={tone} />}
      <Text variant="strong" tone={tone} style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  link: { flexDirection: 'row', alignItems: 'center', gap: space.sm, maxWidth: '100%' },
  label: { textDecorationLine: 'underline' },
});
