import { Buffer } from 'node:buffer';
import { buildSelectApdu } from '@fanlight/contracts/doorApdus';
import { isRunningInExpoGo } from 'expo';
import manager, { NfcError } from 'react-native-nfc-manager';
import appConfig from '../../app.config';
import { nfcReader } from './nfcReader';

jest.mock('expo', () => ({ isRunningInExpoGo: jest.fn(() => false) }));
jest.mock('react-native-nfc-manager', () => ({
  __esModule: true,
  NfcAdapter: {},
  NfcError: { UserCancel: class extends Error {} },
  NfcTech: { IsoDep: 'IsoDep' },
  default: {
    start: jest.fn(),
    isSupported: jest.fn(async () => true),
    requestTechnology: jest.fn(),
    cancelTechnologyRequest: jest.fn(),
    isoDepHandler: { transceive: jest.fn(async () => [0x90, 0x00]) },
  },
}));

function selectApplication() {
  return nfcReader.runSession('Hold near the reader', (transceiveApdu) => transceiveApdu(buildSelectApdu()));
}

describe('isSupported', () => {
  it.each([true, false])('returns %s as the hardware reports', async (expected) => {
    manager.isSupported.mockResolvedValueOnce(expected);

    expect(await nfcReader.isSupported()).toBe(expected);
  });

  it('returns false in Expo Go', async () => {
    isRunningInExpoGo.mockReturnValueOnce(true);

    expect(await nfcReader.isSupported()).toBe(false);
  });
});

describe('runSession', () => {
  it('requests an ISO 14443-4 target', async () => {
    await selectApplication();

    expect(manager.requestTechnology).toHaveBeenCalledWith(
      'IsoDep',
      expect.objectContaining({ alertMessage: 'Hold near the reader' }),
    );
  });

  it('resolves to the result of the exchange', async () => {
    expect(await selectApplication()).toEqual([0x90, 0x00]);
  });

  it('resolves to null when the user cancels', async () => {
    manager.requestTechnology.mockRejectedValueOnce(new NfcError.UserCancel());

    expect(await selectApplication()).toBeNull();
  });

  it('closes the session after a failure', async () => {
    manager.isoDepHandler.transceive.mockRejectedValueOnce(new Error('tag was lost'));

    await expect(selectApplication()).rejects.toThrow('tag was lost');

    expect(manager.cancelTechnologyRequest).toHaveBeenCalled();
  });
});

it('declares the selected application id to iOS', () => {
  const [, { selectIdentifiers }] = appConfig.plugins.find(([name]) => name === 'react-native-nfc-manager');

  const applicationId = Buffer.from(buildSelectApdu().slice(5, -1)).toString('hex').toUpperCase();

  expect(selectIdentifiers).toEqual([applicationId]);
});
