import { screen, waitFor } from '@testing-library/react-native';
import { ImageManipulator } from 'expo-image-manipulator';
import { launchCameraAsync, launchImageLibraryAsync, requestCameraPermissionsAsync } from 'expo-image-picker';
import { pressButton, renderApp, waitForRequest } from '../../../test/renderApp';
import { renderFilledRequestForm } from '../../../test/requestFixtures';
import { pickPhotos } from './pickPhotos';

jest.mock('expo-image-picker', () => ({
  launchCameraAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
  requestCameraPermissionsAsync: jest.fn(),
}));
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));

const resizeImage = jest.fn();

function buildPickerResult({ count = 1, width = 800, height = 600 } = {}) {
  return {
    assets: Array.from({ length: count }, (_value, index) => ({
      uri: `file:///${index}.heic`,
      width,
      height,
    })),
  };
}

async function addPhotosFrom(sourceLabel) {
  await pressButton('Add photo');
  await pressButton(sourceLabel);
}

beforeEach(() => {
  requestCameraPermissionsAsync.mockResolvedValue({ granted: true });
  launchCameraAsync.mockResolvedValue(buildPickerResult());
  launchImageLibraryAsync.mockResolvedValue(buildPickerResult());
  ImageManipulator.manipulate.mockImplementation((uri) => ({
    resize: resizeImage,
    renderAsync: async () => ({ saveAsync: async ({ format }) => ({ uri: uri.replace('heic', format) }) }),
  }));
});

describe('pickPhotos', () => {
  it('converts a HEIC photo to JPEG', async () => {
    const { photos } = await pickPhotos('library', 1);

    expect(photos).toEqual([{ uri: 'file:///0.jpeg' }]);
  });

  it.each([
    [{ width: 4032, height: 3024 }, { width: 2048 }],
    [{ width: 3024, height: 4032 }, { height: 2048 }],
  ])('resizes a photo of %j to %j', async (size, expectedSize) => {
    launchImageLibraryAsync.mockResolvedValue(buildPickerResult(size));

    await pickPhotos('library', 1);

    expect(resizeImage).toHaveBeenCalledWith(expectedSize);
  });

  it('does not enlarge a small photo', async () => {
    await pickPhotos('library', 1);

    expect(resizeImage).not.toHaveBeenCalled();
  });

  it('returns at most maxCount photos', async () => {
    launchImageLibraryAsync.mockResolvedValue(buildPickerResult({ count: 5 }));

    const { photos } = await pickPhotos('library', 2);

    expect(photos).toHaveLength(2);
  });

  it('returns no photos when the picker is dismissed', async () => {
    launchImageLibraryAsync.mockResolvedValue({ canceled: true, assets: null });

    expect(await pickPhotos('library', 1)).toEqual({ photos: [], isDenied: false });
  });
});

describe('PhotoField', () => {
  it.each(['Take a photo', 'Choose from library'])('submits a photo added with "%s"', async (sourceLabel) => {
    const { backend } = await renderFilledRequestForm();
    await addPhotosFrom(sourceLabel);
    await screen.findByLabelText('Remove photo 1');

    await pressButton('Send request');

    expect((await waitForRequest(backend, 'POST /requests')).body.photoIds).toEqual(['upload-1']);
  });

  it('does not submit a removed photo', async () => {
    const { backend } = await renderFilledRequestForm();
    await addPhotosFrom('Choose from library');

    await pressButton('Remove photo 1');
    await pressButton('Send request');

    expect((await waitForRequest(backend, 'POST /requests')).body.photoIds).toEqual([]);
  });

  it('has no Add photo button at maxCount', async () => {
    launchImageLibraryAsync.mockResolvedValue(buildPickerResult({ count: 3 }));
    await renderFilledRequestForm();

    await addPhotosFrom('Choose from library');

    await screen.findByLabelText('Remove photo 3');
    expect(screen.queryByLabelText('Add photo')).toBeNull();
  });
});

describe('PhotoField without camera permission', () => {
  async function renderDeniedForm() {
    requestCameraPermissionsAsync.mockResolvedValue({ granted: false });
    const app = await renderFilledRequestForm();
    await addPhotosFrom('Take a photo');
    await screen.findByText(/Camera access is off/);
    return app;
  }

  it('links to the system settings', async () => {
    const { deviceAdapters } = await renderDeniedForm();

    await pressButton('Open Settings');

    expect(deviceAdapters.systemSettings.openSettings).toHaveBeenCalled();
  });

  it('lets the form be submitted without photos', async () => {
    const { backend } = await renderDeniedForm();

    await pressButton('Send request');

    expect((await waitForRequest(backend, 'POST /requests')).body.photoIds).toEqual([]);
  });
});

describe('photos of a post', () => {
  it('clears the error of an empty post when a photo is added', async () => {
    await renderApp({ screenName: 'PostForm' });
    await pressButton('Post');
    await screen.findByText('Write something or add a photo.');

    await addPhotosFrom('Choose from library');

    await waitFor(() => expect(screen.queryByText('Write something or add a photo.')).not.toBeOnTheScreen());
  });
});
