import { limits } from '@oddjobs/core/limits';
import { Camera } from 'expo-camera';
import { Image } from 'expo-image';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { launchImageLibraryAsync } from 'expo-image-picker';
import type { Device } from './device';
import { letModalLeave } from './modal-turns';

const JPEG_QUALITY = 0.8;
const EDGE = limits.photoEdgePixels;

export const picker: Device['picker'] = {
  askForCamera: async () => (await Camera.requestCameraPermissionsAsync()).granted,

  async chooseFiles(most) {
    const { assets } = await launchImageLibraryAsync({
      allowsMultipleSelection: most > 1,
      selectionLimit: most,
    });
    // The picker answers while it is still leaving, and the camera beneath it is closed next.
    await letModalLeave();
    return assets ?? [];
  },

  async resize(source) {
    // A phone shrinks it while decoding, or 50 megapixels would take 200 MB. A browser needs the second step.
    const decoded = await Image.loadAsync(source, { maxWidth: EDGE, maxHeight: EDGE });
    const context = ImageManipulator.manipulate(decoded);
    const original = await context.renderAsync();
    const longSide = original.width >= original.height ? 'width' : 'height';
    if (original[longSide] > EDGE) context.resize({ [longSide]: EDGE });
    const resized = await context.renderAsync();
    const { uri } = await resized.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
    // The garbage collector may be slow to free these megabytes.
    for (const held of [decoded, original, resized, context]) held.release();
    return uri;
  },
};
