export const browserPushGateway = {};
