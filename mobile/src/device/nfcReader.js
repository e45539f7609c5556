export const nfcReader = {};
