import { getButton, pressButton } from './actions.js';

const PHOTO_PATH = `${import.meta.dirname}/../../mobile/assets/icon.png`;

/** Adds `photoCount` photos to a form that has none. */
export async function addPhotos(page, photoCount = 1) {
  await pressButton(page, 'Add photo');
  const fileChooser = page.waitForEvent('filechooser');
  await pressButton(page, 'Choose from library');
  await (await fileChooser).setFiles(Array(photoCount).fill(PHOTO_PATH));
  await getButton(page, `Remove photo ${photoCount}`).waitFor();
}
