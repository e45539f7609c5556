import { MAX_PHOTO_SIDE_PIXELS } from '@fanlight/contracts/uploads';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { launchCameraAsync, launchImageLibraryAsync, requestCameraPermissionsAsync } from 'expo-image-picker';

const JPEG_QUALITY = 0.8;

/** iOS returns HEIC, which the server cannot decode. */
async function convertToJpeg({ uri, width, height }) {
  const context = ImageManipulator.manipulate(uri);
  if (Math.max(width, height) > MAX_PHOTO_SIDE_PIXELS) {
    context.resize(width > height ? { width: MAX_PHOTO_SIDE_PIXELS } : { height: MAX_PHOTO_SIDE_PIXELS });
  }
  const image = await context.renderAsync();
  const file = await image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
  return { uri: file.uri };
}

function launchPicker(source, maxCount) {
  if (source === 'camera') {
    return launchCameraAsync({ mediaTypes: 'images' });
  }
  // The system's library picker runs outside the app and needs no permission.
  return launchImageLibraryAsync({
    mediaTypes: 'images',
    allowsMultipleSelection: maxCount > 1,
    selectionLimit: maxCount,
  });
}

/** Resolves to `{ photos: [{ uri }], isDenied }`. `source` is `camera` or `library`. */
export async function pickPhotos(source, maxCount) {
  if (source === 'camera' && !(await requestCameraPermissionsAsync()).granted) {
    return { photos: [], isDenied: true };
  }
  const { assets } = await launchPicker(source, maxCount);
  const photos = [];
  // One at a time, because each decoded photo takes tens of megabytes.
  for (const asset of (assets ?? []).slice(0, maxCount)) {
    photos.push(await convertToJpeg(asset));
  }
  return { photos, isDenied: false };
}
