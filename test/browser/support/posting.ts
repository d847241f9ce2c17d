import { expect } from '@playwright/test';
import { photo, yardJob } from '../../support/scenes';
import { button, fill, radio, text } from './locators';

const { title, description, addressText } = yardJob();

export const TITLE = title;

export const jpeg = (buffer = photo) => ({ name: 'photo.jpg', mimeType: 'image/jpeg', buffer });

/** With the camera denied, the button opens the file picker. */
export async function pickFiles(page, files = [jpeg()], opener = 'Add photo') {
  const picker = page.waitForEvent('filechooser');
  await button(page, opener).click();
  await (await picker).setFiles(files);
}

export const awaitCamera = (page) =>
  page.waitForFunction(
    () => document.querySelector('video')?.readyState === HTMLMediaElement.HAVE_ENOUGH_DATA,
  );

/** Needs the camera permission. */
export async function takePhoto(page) {
  await button(page, 'Add photo').click();
  await awaitCamera(page);
  await button(page, 'Take photo').click();
}

/** Fills in New request, but for its photos and location. */
export async function describeYardJob(page, values = {}) {
  await fill(page, {
    Title: title,
    Description: description,
    'Flat, building and landmark': addressText,
    Budget: '500',
    ...values,
  });
  await radio(page, 'Yard').click();
}

/** Needs a position. */
export async function pinOwnPosition(page) {
  await button(page, 'Use my location').click();
  await expect(text(page, 'Tap the map to move the pin')).toBeVisible();
}

/** Goes from Home to a New request that is ready to submit. */
export async function draftYardJob(page, { files, values } = {}) {
  await button(page, 'Request help').click();
  await pickFiles(page, files);
  await describeYardJob(page, values);
  await pinOwnPosition(page);
  await expect(button(page, 'Photo 1')).toBeVisible();
  await expect(button(page, 'Submit')).toBeEnabled();
}
