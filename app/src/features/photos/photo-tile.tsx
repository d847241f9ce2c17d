import RotateCw from 'lucide-react-native/icons/rotate-cw';
import X from 'lucide-react-native/icons/x';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../../ui/icon';
import { Photo } from '../../ui/photo';
import { ProgressBar } from '../../ui/progress';
import { Text } from '../../ui/text';
import { radius, space, useTheme } from '../../ui/theme';
import { Touchable } from '../../ui/touchable';
import { useUpload, type Upload } from './use-upload';

export const TILE_SIDE = 104;

interface PhotoTileProps extends Omit<Upload, 'uri'> {
  uri: string;
  uploaded: boolean;
  position: number;
  onPress: () => void;
  onRemove: () => void;
}

/** A local photo that uploads itself, and shows how that is going. */
export function PhotoTile({ uri, uploaded, position, onPress, onRemove, ...upload }: PhotoTileProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const source = useMemo(() => ({ uri }), [uri]);
  const { progress, failed, retry } = useUpload({ ...upload, uri: uploaded ? undefined : uri });
  return (
    <View>
      <Photo source={source} size={TILE_SIDE} label={t('photos.numbered', { position })} onPress={onPress} />
      {!uploaded && !failed && (
        <View style={[styles.veil, { backgroundColor: colors.scrim }]}>
          <ProgressBar label={t('photos.uploading')} value={progress} />
        </View>
      )}
      {failed && (
        <Touchable
          aria-label={t('photos.retry', { position })}
          feedback="fade"
          onPress={retry}
          style={[styles.retry, { backgroundColor: colors.dangerSoft, borderColor: colors.danger }]}
        >
          <Icon icon={RotateCw} size={16} tone="danger" />
          <Text variant="label" tone="danger">
            {t('photos.sendAgain')}
          </Text>
        </Touchable>
      )}
      <Touchable
        aria-label={t('photos.remove', { position })}
        feedback="fade"
        onPress={onRemove}
        style={styles.remove}
      >
        <View style={[styles.cross, { backgroundColor: colors.surface }]}>
          <Icon icon={X} size={16} />
        </View>
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  veil: {
    ...StyleSheet.absoluteFill,
    justifyContent: 'center',
    padding: space.md,
    borderRadius: radius.panel,
  },
  retry: {
    position: 'absolute',
    bottom: 0,
    width: TILE_SIDE,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
    paddingHorizontal: space.xs,
    borderWidth: 1,
    borderBottomLeftRadius: radius.panel,
    borderBottomRightRadius: radius.panel,
  },
  remove: { position: 'absolute', top: 0, right: 0, alignItems: 'flex-end', padding: space.xs },
  cross: { padding: space.xs, borderRadius: radius.round },
});
