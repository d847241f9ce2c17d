import type { CameraType } from 'expo-camera';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { useDevice } from '../../device/device';
import { letModalLeave } from '../../device/modal-turns';
import { showToast } from '../../ui/toast';
import { Camera } from './camera';

/** What a 108-megapixel camera writes. The server's lower limit meets only the resized copy. */
const MOST_PIXELS = 12_032 * 9024;

interface Options {
  /** Gets each photo as a resized local JPEG. It may reject if there is no room to keep it. */
  onPicked: (uri: string) => unknown;
  facing?: CameraType;
  /** How many may be chosen from the gallery at once. */
  most?: number;
}

/** `open` starts the camera, or the file picker where the camera is denied. Render `camera` anywhere. */
export function usePhotoPicker({ onPicked, facing = 'back', most = 1 }: Options) {
  const { t } = useTranslation();
  const { picker } = useDevice();
  const [cameraOpen, setCameraOpen] = useState(false);
  const [busy, setBusy] = useState(false);

  const refuseFile = () => showToast.error(t('errors.notAPhoto'));

  async function accept(uri: string) {
    setCameraOpen(false);
    setBusy(true);
    await picker
      .resize({ uri })
      .then(onPicked, refuseFile)
      .catch(() => showToast.error(t('photos.notKept')));
    setBusy(false);
  }

  async function chooseFiles() {
    const files = await picker.chooseFiles(most).catch(() => null);
    if (!files) return refuseFile();
    // Not every system's picker keeps to the limit.
    if (files.length > most) showToast.error(t('photos.tooMany', { count: most }));
    for (const { uri, width, height } of files.slice(0, most)) {
      if (width * height > MOST_PIXELS) showToast.error(t('photos.tooLarge'));
      else await accept(uri);
    }
  }

  function chooseFilesInstead() {
    setCameraOpen(false);
    void letModalLeave().then(chooseFiles);
  }

  async function open() {
    Keyboard.dismiss();
    if (await picker.askForCamera()) setCameraOpen(true);
    else void chooseFiles();
  }

  const camera = cameraOpen && (
    <Camera
      facing={facing}
      onTaken={accept}
      onGallery={chooseFiles}
      onBroken={chooseFilesInstead}
      onClose={() => setCameraOpen(false)}
    />
  );

  return { open, camera, busy };
}
