import { View } from 'react-native';
import { createFakeFiles } from './fakeFiles';
import { createFakeKeyCardHardware } from './fakeKeyCardHardware';
import { createFakePushGateway } from './fakePushGateway';

function createFakeSecureStore() {
  const values = new Map();
  return {
    values,
    getItem: async (key) => values.get(key) ?? null,
    setItem: async (key, value) => values.set(key, value),
    deleteItem: async (key) => values.delete(key),
  };
}

/** Pick with `fireEvent(screen.getByTestId('date-time-picker'), 'pick', date)`. */
function DateTimePicker({ onConfirm, onClose }) {
  function handlePick(date) {
    onClose();
    onConfirm(date);
  }
  return <View testID="date-time-picker" onPick={handlePick} />;
}

/** Scan with `fireEvent(screen.getByTestId('camera'), 'scan', text)`. */
function CameraPreview({ onScan }) {
  return <View testID="camera" onScan={onScan} />;
}

export function createFakeDeviceAdapters() {
  return {
    ...createFakeKeyCardHardware(),
    DateTimePicker,
    files: createFakeFiles(),
    pushGateway: createFakePushGateway(),
    scanner: {
      hasPermission: jest.fn(async () => true),
      requestPermission: jest.fn(async () => true),
      CameraPreview,
    },
    secureStore: createFakeSecureStore(),
    sharing: { shareFile: jest.fn(), shareTextFile: jest.fn() },
    systemSettings: { openSettings: jest.fn() },
  };
}
