import { localNotifications } from '@fanlight/mobile/src/device/localNotifications';
import { createStandInPushGateway } from './createStandInPushGateway';

/** Delivers a local notification when the backend emits an urgent update or any other alert. */
export const phonePushGateway = createStandInPushGateway(localNotifications);
