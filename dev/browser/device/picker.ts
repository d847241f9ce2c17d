import type { Device } from '@oddjobs/app/src/device/device';
import { picker as phonePicker } from '@oddjobs/app/src/device/picker';
import { limits } from '@oddjobs/core/limits';

export const picker: Device['picker'] = {
  ...phonePicker,

  /** Shrinks first, as a phone does while decoding. Expo does it in JavaScript here, which freezes the page. */
  async resize({ uri, headers }) {
    const picture = await createImageBitmap(await (await fetch(uri, { headers })).blob());
    const scale = Math.min(1, limits.photoEdgePixels / Math.max(picture.width, picture.height));
    const scaled = (side: number) => Math.max(1, Math.round(side * scale));
    const canvas = new OffscreenCanvas(scaled(picture.width), scaled(picture.height));
    canvas.getContext('2d')?.drawImage(picture, 0, 0, canvas.width, canvas.height);
    picture.close();
    return phonePicker.resize({
      uri: URL.createObjectURL(await canvas.convertToBlob({ type: 'image/jpeg' })),
    });
  },
};
