import { App } from '@fanlight/mobile/src/app/App';
import { rootNavigation } from '@fanlight/mobile/src/navigation/rootNavigation';
import { isDesktopWindow, PhoneFrame } from './PhoneFrame';
import { browserPushGateway } from './standIns/browserPushGateway';
import { DateTimePicker } from './standIns/DateTimePicker';
import { files } from './standIns/files';
import { biometrics, brightness, nfcReader } from './standIns/keyCardHardware';
import { scanner } from './standIns/scanner';
import { secureStore } from './standIns/secureStore';
import { sharing } from './standIns/sharing';
import { systemSettings } from './standIns/systemSettings';

// `npm run dev` names the API's port. The end-to-end tests serve the preview from the API itself.
const apiUrl = `http://${location.hostname}:${process.env.EXPO_PUBLIC_API_PORT ?? location.port}`;

const deviceAdapters = {
  biometrics,
  brightness,
  DateTimePicker,
  files,
  nfcReader,
  pushGateway: browserPushGateway,
  scanner,
  secureStore,
  sharing,
  systemSettings,
};

// Lets a screenshot test, or a developer in the browser console, open any screen directly.
globalThis.rootNavigation = rootNavigation;

// A multiline TextInput grows with its text on a phone. A textarea has to be told to.
document.head.insertAdjacentHTML('beforeend', '<style>textarea { field-sizing: content; }</style>');

function PreviewApp() {
  return <App apiUrl={apiUrl} deviceAdapters={deviceAdapters} />;
}

export const DevelopmentApp = isDesktopWindow() ? PhoneFrame : PreviewApp;
