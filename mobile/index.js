import './src/device/intlPolyfills';
import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';
import { App } from './src/app/App';
import { startCrashReporting } from './src/app/crashReporting';
import { deviceAdapters } from './src/device/deviceAdapters';

const { apiUrl, sentryDsn } = Constants.expoConfig.extra;
if (!apiUrl) {
  throw new Error('extra.apiUrl is missing: set FANLIGHT_API_URL when building the app');
}
startCrashReporting(sentryDsn);

function ProductionApp() {
  return <App apiUrl={apiUrl} deviceAdapters={deviceAdapters} />;
}

registerRootComponent(ProductionApp);
