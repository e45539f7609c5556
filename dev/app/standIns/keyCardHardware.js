export const biometrics = {};
export const brightness = {};
export const nfcReader = {};
