import { View } from 'react-native';
import { useDevice, type MapProps } from '../../device/device';
import { radius, useTheme } from '../../ui/theme';

/** The device's map as a block of a screen, or nothing where there is no map. */
export function MapFrame({ height, ...map }: MapProps & { height: number }) {
  const { Map } = useDevice();
  const { colors } = useTheme();
  if (!Map) return null;
  return (
    <View
      style={{
        height,
        overflow: 'hidden',
        borderWidth: 1,
        borderColor: colors.line,
        borderRadius: radius.panel,
      }}
    >
      <Map {...map} />
    </View>
  );
}
