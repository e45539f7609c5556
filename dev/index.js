import { registerRootComponent } from 'expo';
import { Platform } from 'react-native';

// Each entry is loaded only where it runs, because native modules throw on import in a browser.
const { DevelopmentApp } =
  Platform.OS === 'web' ? require('./app/browserEntry') : require('./app/phoneEntry');

registerRootComponent(DevelopmentApp);
