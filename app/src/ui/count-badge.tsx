import { StyleSheet, View } from 'react-native';
import { Text } from './text';
import { radius, useTheme } from './theme';

const MOST = 99;

export function CountBadge({ count }: { count: number }) {
  const { colors } = useTheme();
  if (count <= 0) return null;
  return (
    <View style={[styles.badge, { backgroundColor: colors.danger }]}>
      <Text variant="label" tone="onAccent" align="center" maxFontSizeMultiplier={1.3}>
        {count > MOST ? `${MOST}+` : count}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { minWidth: 21, paddingHorizontal: 6, borderRadius: radius.round },
});
