import { Image, type ImageSource } from 'expo-image';
import UserRound from 'lucide-react-native/icons/user-round';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { Icon } from './icon';
import { initialsOf } from './initials';
import { Stack } from './layout';
import { Text } from './text';
import { radius, useTheme } from './theme';

const sizes = { sm: 36, md: 48, lg: 64, xl: 96 };

interface AvatarProps {
  name: string;
  source?: ImageSource | null;
  size?: keyof typeof sizes;
}

/** Initials, until a face has loaded over them. Screen readers get the name that stands beside it. */
export function Avatar({ name, source, size = 'md' }: AvatarProps) {
  const { colors } = useTheme();
  const [failedUri, setFailedUri] = useState<string>();
  const side = sizes[size];
  const initials = initialsOf(name);
  return (
    <Stack
      aria-hidden
      align="center"
      justify="center"
      style={[styles.circle, { width: side, height: side, backgroundColor: colors.accentSoft }]}
    >
      {initials ? (
        <Text
          variant="heading"
          tone="accent"
          allowFontScaling={false}
          style={{ fontSize: side * 0.38, lineHeight: side * 0.7 }}
        >
          {initials}
        </Text>
      ) : (
        <Icon icon={UserRound} size={side / 2} tone="accent" />
      )}
      {source && source.uri !== failedUri && (
        <Image
          source={source}
          accessibilityLabel=""
          onError={() => setFailedUri(source.uri)}
          style={StyleSheet.absoluteFill}
        />
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({ circle: { borderRadius: radius.round, overflow: 'hidden' } });
