import { announceSuccess } from '@fanlight/mobile/src/components/toasts';

export const systemSettings = { openSettings: () => announceSuccess('On a phone, this opens Settings.') };
