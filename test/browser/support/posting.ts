import { photo } from '../../support/scenes';
import { button, fill, radio } from './locators';

export const jpeg = (buffer = photo) => ({ name: 'photo.jpg', mimeType: 'image/jpeg', buffer });

/** With the camera denied, the button opens the file picker. */
export async function pickFiles(page, files = [jpeg()], opener = 'Add photo') {
  const picker = page.waitForEvent('filechooser');
  await button(page, opener).click();
  await (await picker).setFiles(files);
}

/** Needs the camera permission. */
export async function takePhoto(page) {
  await button(page, 'Add photo').click();
  await page.waitForFunction(
    () => document.querySelector('video')?.readyState === HTMLMediaElement.HAVE_ENOUGH_DATA,
  );
  await button(page, 'Take photo').click();
}

/** Fills in New request, but for its photos and location. */
export async function describeYardJob(page, values = {}) {
  await fill(page, {
    Title: 'Tidy the terrace garden',
    Description: 'Twenty pots need weeding and fresh soil.',
    'Flat, building and landmark': 'Flat 304, Lotus Apartments',
    Budget: '500',
    ...values,
  });
  await radio(page, 'Yard').click();
}
