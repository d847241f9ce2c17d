import type { LucideIcon } from 'lucide-react-native';
import { View } from 'react-native';
import type { Color } from './palette';
import { useTheme } from './theme';

/** Import each from 'lucide-react-native/icons/<name>': the package's index would bundle them all. */
export type IconGlyph = LucideIcon;

interface IconProps {
  icon: IconGlyph;
  size?: number;
  tone?: Color;
  filled?: boolean;
}

/** Hidden from screen readers: the words beside it, or its button's label, carry the meaning. */
export function Icon({ icon: Glyph, size = 22, tone = 'ink', filled }: IconProps) {
  const color = useTheme().colors[tone];
  return (
    <View aria-hidden>
      <Glyph size={size} color={color} fill={filled ? color : 'none'} />
    </View>
  );
}
