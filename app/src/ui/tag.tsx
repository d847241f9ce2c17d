import { StyleSheet } from 'react-native';
import { Icon, type IconGlyph } from './icon';
import { Row } from './layout';
import { statusTones, type StatusTone } from './palette';
import { Text } from './text';
import { radius, space, useTheme } from './theme';

interface TagProps {
  label: string;
  tone?: StatusTone;
  icon?: IconGlyph;
}

export function Tag({ label, tone = 'neutral', icon }: TagProps) {
  const { colors } = useTheme();
  const { ink, tint } = statusTones[tone];
  // The outer row keeps a Stack from stretching the tint.
  return (
    <Row>
      <Row gap="xs" style={[styles.tag, { backgroundColor: colors[tint] }]}>
        {icon && <Icon icon={icon} size={15} tone={ink} />}
        <Text variant="label" tone={ink}>
          {label}
        </Text>
      </Row>
    </Row>
  );
}

const styles = StyleSheet.create({
  tag: { paddingHorizontal: space.sm, paddingVertical: 2, borderRadius: radius.control },
});
