import { format } from 'node:util';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { cleanup, configure } from '@testing-library/react-native';
import { Image } from 'expo-image';
import { setAppState } from './fakeAppState';
import { closeFakeBackends } from './fakeBackend';
import { setNetworkConnected } from './fakeNetwork';

configure({ asyncUtilTimeout: 15_000 });

jest.spyOn(Image, 'clearDiskCache').mockResolvedValue(true);

const consoleMessages = [];
for (const methodName of ['error', 'warn']) {
  jest.spyOn(console, methodName).mockImplementation((...parts) => consoleMessages.push(format(...parts)));
}

beforeEach(async () => {
  // The app talks to a real socket, so its updates arrive outside `act`, as they do on a phone.
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
  setNetworkConnected(true);
  setAppState('active');
  await AsyncStorage.clear();
});

afterEach(async () => {
  cleanup();
  jest.useRealTimers();
  await closeFakeBackends();
  expect(consoleMessages.splice(0)).toEqual([]);
});
