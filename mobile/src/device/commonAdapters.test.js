import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { Camera } from 'expo-camera';
import { File } from 'expo-file-system';
import { setItemAsync } from 'expo-secure-store';
import { shareAsync } from 'expo-sharing';
import { Linking, Platform } from 'react-native';
import { DateTimePicker } from './DateTimePicker';
import { scanner } from './scanner';
import { secureStore } from './secureStore';
import { sharing } from './sharing';
import { systemSettings } from './systemSettings';

jest.mock('expo-secure-store', () => ({
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'deviceOnly',
  setItemAsync: jest.fn(),
}));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-camera', () => ({
  Camera: { requestCameraPermissionsAsync: jest.fn() },
  CameraView: 'CameraView',
}));
jest.mock('expo-file-system', () => ({
  Paths: { cache: 'file:///cache' },
  File: jest.fn((directory, name) => ({ uri: `${directory}/${name}`, create: jest.fn(), write: jest.fn() })),
}));
jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'NativePicker',
  DateTimePickerAndroid: { open: jest.fn() },
}));

describe('secureStore', () => {
  it('stores values for this device only', async () => {
    await secureStore.setItem('key', 'value');

    expect(setItemAsync).toHaveBeenCalledWith('key', 'value', { keychainAccessible: 'deviceOnly' });
  });
});

describe('sharing', () => {
  const CSV_FILE = { fileName: 'charges.csv', text: 'a,b', mimeType: 'text/csv' };

  it('adds the file scheme to a bare path', async () => {
    await sharing.shareFile({ uri: '/cache/pass.png', mimeType: 'image/png', title: 'Pass' });

    expect(shareAsync).toHaveBeenCalledWith('file:///cache/pass.png', expect.anything());
  });

  it('writes the text to a file', async () => {
    await sharing.shareTextFile(CSV_FILE);

    expect(File.mock.results[0].value.write).toHaveBeenCalledWith('a,b');
  });

  it('shares a text file under its fileName', async () => {
    await sharing.shareTextFile(CSV_FILE);

    expect(shareAsync).toHaveBeenCalledWith(
      'file:///cache/charges.csv',
      expect.objectContaining({ mimeType: 'text/csv' }),
    );
  });
});

describe('scanner', () => {
  it('reports a denied permission as false', async () => {
    Camera.requestCameraPermissionsAsync.mockResolvedValue({ granted: false });

    expect(await scanner.requestPermission()).toBe(false);
  });

  it('passes the text of a scanned code to onScan', () => {
    const onScan = jest.fn();
    render(<scanner.CameraPreview onScan={onScan} />);

    fireEvent(screen.root, 'barcodeScanned', { type: 'qr', data: '048291' });

    expect(onScan).toHaveBeenCalledWith('048291');
  });
});

describe('systemSettings', () => {
  it('opens the settings of the app', () => {
    systemSettings.openSettings();

    expect(Linking.openSettings).toHaveBeenCalled();
  });
});

describe('DateTimePicker', () => {
  const PICKED_DATE = new Date('2027-01-10T21:00:00Z');

  function renderPicker(overrides) {
    const props = {
      mode: 'date',
      value: new Date(),
      timeZone: 'America/New_York',
      onConfirm: jest.fn(),
      onClose: jest.fn(),
      ...overrides,
    };
    render(<DateTimePicker {...props} />);
    return props;
  }

  function getNativeProps() {
    return Platform.OS === 'android'
      ? DateTimePickerAndroid.open.mock.calls[0][0]
      : screen.UNSAFE_getByType('NativePicker').props;
  }

  function pickDate(date) {
    if (Platform.OS === 'android') {
      getNativeProps().onValueChange({}, date);
      return;
    }
    fireEvent(screen.UNSAFE_getByType('NativePicker'), 'valueChange', {}, date);
    fireEvent.press(screen.getByText('Done'));
  }

  it('passes timeZone to the native picker', () => {
    renderPicker();

    expect(getNativeProps().timeZoneName).toBe('America/New_York');
  });

  // Android's picker widens the limits itself.
  it('leaves every time of the first and last day selectable', () => {
    renderPicker({ minimumDate: PICKED_DATE, maximumDate: PICKED_DATE });

    expect(getNativeProps()).toMatchObject(
      Platform.select({
        ios: { minimumDate: new Date('2027-01-10T05:00:00Z'), maximumDate: new Date('2027-01-11T04:59:59Z') },
        android: { minimumDate: PICKED_DATE, maximumDate: PICKED_DATE },
      }),
    );
  });

  it('confirms the picked date', () => {
    const { onConfirm } = renderPicker();

    pickDate(PICKED_DATE);

    expect(onConfirm).toHaveBeenCalledWith(PICKED_DATE);
  });
});
