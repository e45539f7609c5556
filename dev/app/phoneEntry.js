import '@fanlight/mobile/src/device/intlPolyfills';
import { App } from '@fanlight/mobile/src/app/App';
import { deviceAdapters } from '@fanlight/mobile/src/device/deviceAdapters';
import Constants from 'expo-constants';
import { phonePushGateway } from './standIns/phonePushGateway';

// The API runs on the machine that serves this bundle.
const [hostName] = Constants.expoConfig.hostUri.split(':');
const apiUrl = `http://${hostName}:${process.env.EXPO_PUBLIC_API_PORT}`;
const developmentAdapters = { ...deviceAdapters, pushGateway: phonePushGateway };

export function DevelopmentApp() {
  return <App apiUrl={apiUrl} deviceAdapters={developmentAdapters} />;
}
