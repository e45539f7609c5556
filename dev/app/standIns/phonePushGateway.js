export const phonePushGateway = {};
