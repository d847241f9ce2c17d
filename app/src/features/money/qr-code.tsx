import { View } from 'react-native';
import Svg, { Path, Rect } from 'react-native-svg';
import { toQR } from 'toqr';

const SIZE = 156;

/** Scanners need a blank margin of four modules. */
const MARGIN = 4;

/** Black on white in both themes, since many scanners cannot read an inverted code. */
export function QrCode({ value, label }: { value: string; label: string }) {
  const modules = toQR(value);
  const side = Math.sqrt(modules.length);
  const squares = Array.from(modules, (dark, index) =>
    dark ? `M${MARGIN + (index % side)} ${MARGIN + Math.floor(index / side)}h1v1h-1z` : '',
  );
  const whole = side + 2 * MARGIN;
  return (
    <View accessible role="img" aria-label={label}>
      <Svg width={SIZE} height={SIZE} viewBox={`0 0 ${whole} ${whole}`}>
        <Rect width={whole} height={whole} rx={2} fill="white" />
        <Path d={squares.join('')} fill="black" />
      </Svg>
    </View>
  );
}
