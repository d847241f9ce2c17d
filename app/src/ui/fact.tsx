import { View } from 'react-native';
import { Icon, type IconGlyph } from './icon';
import { Row } from './layout';
import { Text } from './text';

export function Fact({ icon, children }: { icon: IconGlyph; children: string }) {
  return (
    <Row align="flex-start">
      <View style={{ paddingTop: 3 }}>
        <Icon icon={icon} size={16} tone="inkSoft" />
      </View>
      <Text variant="small" tone="inkSoft">
        {children}
      </Text>
    </Row>
  );
}
