import { limits } from '@oddjobs/core/limits';
import { Camera } from 'expo-camera';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { launchImageLibraryAsync } from 'expo-image-picker';
import type { Device } from './device';
import { letModalLeave } from './modal-turns';

const JPEG_QUALITY = 0.8;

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
    const context = ImageManipulator.manipulate(source);
    const original = await context.renderAsync();
    const longSide = original.width >= original.height ? 'width' : 'height';
    if (original[longSide] > limits.photoEdgePixels) context.resize({ [longSide]: limits.photoEdgePixels });
    const resized = await context.renderAsync();
    const { uri } = await resized.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
    // A decoded photo takes tens of megabytes, which a small phone cannot leave to the garbage collector.
    for (const held of [original, resized, context]) held.release();
    return uri;
  },
};
