import { restoreSystemBrightnessAsync, setBrightnessAsync } from 'expo-brightness';
import { Platform } from 'react-native';
import { brightness } from './brightness';

jest.mock('expo-brightness', () => ({
  getBrightnessAsync: async () => 0.4,
  setBrightnessAsync: jest.fn(),
  restoreSystemBrightnessAsync: jest.fn(),
}));

it('sets the maximum level', async () => {
  await brightness.maximizeBrightness();

  expect(setBrightnessAsync).toHaveBeenCalledWith(1);
});

it('restores after a change that is still pending', async () => {
  const expectedLevels = Platform.select({ ios: [1, 0.4], android: [1, 'system'] });
  const levels = [];
  setBrightnessAsync.mockImplementation(async (level) => levels.push(level));
  restoreSystemBrightnessAsync.mockImplementation(async () => levels.push('system'));

  await Promise.all([brightness.maximizeBrightness(), brightness.restoreBrightness()]);

  expect(levels).toEqual(expectedLevels);
});
