import type { CategoryId } from '@oddjobs/core/categories';
import Armchair from 'lucide-react-native/icons/armchair';
import BrushCleaning from 'lucide-react-native/icons/brush-cleaning';
import HandHelping from 'lucide-react-native/icons/hand-helping';
import PartyPopper from 'lucide-react-native/icons/party-popper';
import Sprout from 'lucide-react-native/icons/sprout';
import Truck from 'lucide-react-native/icons/truck';
import Wrench from 'lucide-react-native/icons/wrench';
import { Icon, type IconGlyph } from './icon';
import { Stack } from './layout';
import { statusTones, type StatusTone } from './palette';
import { radius, useTheme } from './theme';

export const categoryIcons: Record<CategoryId, IconGlyph> = {
  events: PartyPopper,
  yard: Sprout,
  moving: Truck,
  cleaning: BrushCleaning,
  assembly: Armchair,
  repairs: Wrench,
  other: HandHelping,
};

interface StampProps {
  icon: IconGlyph;
  tone?: StatusTone;
  size?: number;
}

export function Stamp({ icon, tone = 'info', size = 48 }: StampProps) {
  const { colors } = useTheme();
  const { ink, tint } = statusTones[tone];
  return (
    <Stack
      align="center"
      justify="center"
      style={{ width: size, height: size, borderRadius: radius.control, backgroundColor: colors[tint] }}
    >
      <Icon icon={icon} size={size / 2} tone={ink} />
    </Stack>
  );
}

export function CategoryStamp({ category, size }: { category: CategoryId; size?: number }) {
  return <Stamp icon={categoryIcons[category]} size={size} />;
}
