import { limits } from '@oddjobs/core/limits';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';

const JPEG_QUALITY = 0.8;

/** Gives the URI of a JPEG copy that is small enough to send. Rejects what is not a picture. */
export async function resizePhoto(source: Parameters<typeof ImageManipulator.manipulate>[0]) {
  const context = ImageManipulator.manipulate(source);
  const original = await context.renderAsync();
  const longSide = original.width >= original.height ? 'width' : 'height';
  if (original[longSide] > limits.photoEdgePixels) context.resize({ [longSide]: limits.photoEdgePixels });
  const resized = await context.renderAsync();
  const { uri } = await resized.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
  // A decoded photo takes tens of megabytes, which a small phone cannot leave to the garbage collector.
  for (const held of [original, resized, context]) held.release();
  return uri;
}
