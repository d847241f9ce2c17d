import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { useTheme } from '../theme';
import { mark } from './mark';

export function Logo({ size = 40, onCloth }: { size?: number; onCloth?: boolean }) {
  const { colors, dark } = useTheme();
  const inks =
    onCloth || dark
      ? { home: colors.onCloth, petals: colors.cloth }
      : { home: colors.cloth, petals: colors.onCloth };
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 100 100">
        {mark({ ...inks, gold: colors.marigold }).map((block) => (
          <Path key={block.d} {...block} />
        ))}
      </Svg>
    </View>
  );
}
