import { biometrics } from './biometrics';
import { brightness } from './brightness';
import { DateTimePicker } from './DateTimePicker';
import { files } from './files';
import { nfcReader } from './nfcReader';
import { pushGateway } from './pushGateway';
import { scanner } from './scanner';
import { secureStore } from './secureStore';
import { sharing } from './sharing';
import { systemSettings } from './systemSettings';

export const deviceAdapters = {
  biometrics,
  brightness,
  DateTimePicker,
  files,
  nfcReader,
  pushGateway,
  scanner,
  secureStore,
  sharing,
  systemSettings,
};
