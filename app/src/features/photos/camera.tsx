import { CameraView, type CameraType } from 'expo-camera';
import { StatusBar } from 'expo-status-bar';
import Images from 'lucide-react-native/icons/images';
import SwitchCamera from 'lucide-react-native/icons/switch-camera';
import X from 'lucide-react-native/icons/x';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { Icon, type IconGlyph } from '../../ui/icon';
import { IconButton } from '../../ui/icon-button';
import { Row } from '../../ui/layout';
import { Overlay } from '../../ui/overlay';
import { Text } from '../../ui/text';
import { radius, space, useTheme } from '../../ui/theme';
import { showToast } from '../../ui/toast';
import { Touchable } from '../../ui/touchable';

interface CameraProps {
  facing: CameraType;
  onTaken: (uri: string) => void;
  onGallery: () => void;
  /** The camera would not start. */
  onBroken: () => void;
  onClose: () => void;
}

function SideButton({ icon, label, onPress }: { icon: IconGlyph; label: string; onPress: () => void }) {
  return (
    <Touchable feedback="fade" onPress={() => onPress()} style={styles.side}>
      <Icon icon={icon} size={26} tone="onCloth" />
      <Text variant="label" tone="onCloth" align="center">
        {label}
      </Text>
    </Touchable>
  );
}

/** Covers the screen for as long as it is rendered. */
export function Camera({ facing: firstFacing, onTaken, onGallery, onBroken, onClose }: CameraProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const view = useRef<CameraView>(null);
  const [facing, setFacing] = useState(firstFacing);
  const [ready, setReady] = useState(false);

  async function take() {
    setReady(false);
    const picture = await view.current?.takePictureAsync().catch(() => undefined);
    setReady(true);
    if (picture) onTaken(picture.uri);
    else showToast.error(t('photos.notTaken'));
  }

  return (
    <Overlay visible title={t('photos.camera')} onClose={onClose}>
      <SafeAreaView style={{ flex: 1, backgroundColor: colors.cloth }}>
        <StatusBar style="light" />
        <Row padding="xs" justify="flex-end">
          <IconButton variant="onCloth" icon={X} label={t('common.close')} onPress={onClose} />
        </Row>
        <CameraView
          ref={view}
          facing={facing}
          onCameraReady={() => setReady(true)}
          onMountError={onBroken}
          style={{ flex: 1 }}
        />
        <Row padding="xl">
          <SideButton icon={Images} label={t('photos.gallery')} onPress={onGallery} />
          <Touchable
            aria-label={t('photos.take')}
            feedback="fade"
            disabled={!ready}
            onPress={take}
            style={[styles.shutter, { borderColor: colors.onCloth }]}
          >
            <View style={{ flex: 1, borderRadius: radius.round, backgroundColor: colors.onCloth }} />
          </Touchable>
          <SideButton
            icon={SwitchCamera}
            label={t('photos.flip')}
            onPress={() => setFacing(facing === 'back' ? 'front' : 'back')}
          />
        </Row>
      </SafeAreaView>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  side: { flex: 1, alignItems: 'center', gap: space.xs },
  shutter: { width: 76, height: 76, padding: space.xs, borderWidth: 3, borderRadius: radius.round },
});
