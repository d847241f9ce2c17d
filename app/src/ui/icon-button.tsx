import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { CountBadge } from './count-badge';
import { Icon, type IconGlyph } from './icon';
import type { Color } from './palette';
import { radius, useTheme } from './theme';
import { Touchable } from './touchable';

type Variant = 'plain' | 'soft' | 'filled' | 'onCloth';

const variants: Record<Variant, { ink: Color; fill?: Color }> = {
  plain: { ink: 'ink' },
  soft: { ink: 'accent', fill: 'accentSoft' },
  filled: { ink: 'onAccent', fill: 'accent' },
  onCloth: { ink: 'onCloth', fill: 'cloth' },
};

interface IconButtonProps {
  icon: IconGlyph;
  label: string;
  onPress: () => unknown;
  variant?: Variant;
  /** How many new things wait behind it. */
  count?: number;
  disabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'plain',
  count = 0,
  disabled,
}: IconButtonProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { ink, fill } = variants[variant];
  return (
    <Touchable
      aria-label={count > 0 ? t('ui.withNew', { label, count }) : label}
      disabled={disabled}
      feedback={fill ? 'fade' : 'tint'}
      onPress={() => onPress()}
      style={[styles.button, fill && { backgroundColor: colors[fill] }]}
    >
      <Icon icon={icon} size={24} tone={ink} />
      <View style={styles.badge}>
        <CountBadge count={count} />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.control },
  badge: { position: 'absolute', top: 1, right: 1 },
});
