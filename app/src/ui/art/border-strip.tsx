import { useWindowDimensions, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { useTheme } from '../theme';
import { diamond, dot, flower, repeat } from './motifs';

const HEIGHT = 12;
const TILE = 32;

/** The printed edge of a cloth. At most one on a screen. */
export function BorderStrip({ onCloth }: { onCloth?: boolean }) {
  const { colors } = useTheme();
  const tiles = Math.ceil(useWindowDimensions().width / TILE);
  const ink = onCloth ? colors.onCloth : colors.accent;
  return (
    <View aria-hidden style={{ alignSelf: 'stretch' }}>
      <Svg
        width="100%"
        height={HEIGHT}
        viewBox={`0 0 ${tiles * TILE} ${HEIGHT}`}
        preserveAspectRatio="xMidYMid slice"
      >
        <Path
          d={repeat(tiles, 8, TILE, (x) => flower(x, 6.3, 6.2) + dot(x + 9, 6, 0.9) + dot(x + 23, 6, 0.9))}
          fill={ink}
        />
        <Path
          d={repeat(tiles, 24, TILE, (x) => diamond(x, 6, 3.5))}
          fill={onCloth ? colors.marigold : colors.turmeric}
        />
      </Svg>
    </View>
  );
}
