import { Image, type ImageSource } from 'expo-image';
import ImageIcon from 'lucide-react-native/icons/image';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon } from './icon';
import { Text } from './text';
import { radius, space, useTheme } from './theme';
import { Touchable } from './touchable';

interface PhotoProps {
  source: ImageSource | null | undefined;
  label: string;
  /** The side of a square thumbnail. Without it, the photo is as wide as its parent. */
  size?: number;
  /** Fills its parent with the whole photo, uncropped. */
  whole?: boolean;
  onPress?: () => void;
}

export function Photo({ source, label, size, whole, onPress }: PhotoProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const [outcome, setOutcome] = useState<{ uri?: string; state: 'loaded' | 'failed' }>();
  const uri = source?.uri;
  const state = outcome && outcome.uri === uri ? outcome.state : 'loading';
  const frame = [
    styles.frame,
    whole
      ? styles.whole
      : [
          { borderRadius: radius.panel, backgroundColor: colors.sunken },
          size ? { width: size, height: size } : styles.wide,
        ],
  ];

  if (state === 'failed') {
    return (
      <Touchable
        aria-label={t('ui.reloadPhoto', { label })}
        feedback="fade"
        onPress={() => setOutcome(undefined)}
        style={frame}
      >
        <Icon icon={RotateCw} tone="inkSoft" />
        {!size && (
          <Text variant="small" tone="inkSoft" align="center">
            {t('ui.photoFailed')}
          </Text>
        )}
      </Touchable>
    );
  }

  const picture = (
    <>
      {state === 'loading' && <Icon icon={ImageIcon} tone="outline" />}
      <Image
        accessible={!onPress}
        accessibilityLabel={label}
        source={source}
        contentFit={whole ? 'contain' : 'cover'}
        onLoad={() => setOutcome({ uri, state: 'loaded' })}
        onError={() => setOutcome({ uri, state: 'failed' })}
        style={StyleSheet.absoluteFill}
      />
    </>
  );
  if (!onPress) return <View style={frame}>{picture}</View>;
  return (
    <Touchable aria-label={label} feedback="fade" onPress={() => onPress()} style={frame}>
      {picture}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  frame: { alignItems: 'center', justifyContent: 'center', gap: space.xs, overflow: 'hidden' },
  whole: { flex: 1 },
  wide: { width: '100%', aspectRatio: 4 / 3 },
});
