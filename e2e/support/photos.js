import { getButton, pressButton } from './actions.js';

const PHOTO_PATH = `${import.meta.dirname}/../../mobile/assets/icon.png`;

export async function choosePhotos(page, photoCount = 1) {
  await pressButton(page, 'Add photo');
  const fileChooser = page.waitForEvent('filechooser');
  await pressButton(page, 'Choose from library');
  await (await fileChooser).setFiles(Array(photoCount).fill(PHOTO_PATH));
}

/** Adds `photoCount` photos to a form that has none. */
export async function addPhotos(page, photoCount = 1) {
  await choosePhotos(page, photoCount);
  await getButton(page, `Remove photo ${photoCount}`).waitFor();
}
