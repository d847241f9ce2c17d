import { limits } from '@oddjobs/core/limits';
import CameraIcon from 'lucide-react-native/icons/camera';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { Icon } from '../../ui/icon';
import { Row } from '../../ui/layout';
import { PhotoViewer } from '../../ui/photo-viewer';
import { Text } from '../../ui/text';
import { radius, space, useTheme } from '../../ui/theme';
import { Touchable } from '../../ui/touchable';
import { PhotoTile, TILE_SIDE } from '../photos/photo-tile';
import { usePhotoPicker } from '../photos/use-photo-picker';
import type { DraftForm, DraftPhoto } from './draft';
import { useDraftPhotos } from './use-draft-photos';

interface DraftPhotosProps {
  form: DraftForm;
  photos: DraftPhoto[];
  pastUrls: string[];
}

export function DraftPhotos({ form, photos, pastUrls }: DraftPhotosProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const [viewing, setViewing] = useState<number>();
  const { add, remove, issueUrl, markUploaded, copying } = useDraftPhotos(form, pastUrls);
  const room = limits.requestPhotos.max - photos.length;
  const picker = usePhotoPicker({ most: room, onPicked: add });
  const busy = picker.busy || copying;

  return (
    <Row wrap>
      {photos.map((photo, index) => (
        <PhotoTile
          key={photo.key}
          uri={photo.uri}
          uploaded={photo.url !== undefined}
          position={index + 1}
          issueUrl={() => issueUrl(photo)}
          onUploaded={(url) => markUploaded(photo, url)}
          onPress={() => setViewing(index)}
          onRemove={() => remove(photo)}
        />
      ))}
      {room > 0 && (
        <Touchable
          aria-busy={busy}
          disabled={busy}
          feedback="fade"
          onPress={picker.open}
          style={[styles.add, { borderColor: colors.accent, backgroundColor: colors.accentSoft }]}
        >
          {busy ? (
            <ActivityIndicator aria-hidden color={colors.accent} />
          ) : (
            <Icon icon={CameraIcon} size={26} tone="accent" />
          )}
          <Text variant="label" tone="accent" align="center">
            {t('photos.add')}
          </Text>
        </Touchable>
      )}
      {picker.camera}
      {viewing !== undefined && (
        <PhotoViewer sources={photos} startAt={viewing} onClose={() => setViewing(undefined)} />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  add: {
    width: TILE_SIDE,
    minHeight: TILE_SIDE,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
    borderWidth: 1.5,
    borderStyle: 'dashed',
    borderRadius: radius.panel,
  },
});
