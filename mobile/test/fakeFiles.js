export function createFakeFiles() {
  return { buildUploadPart: async ({ uri }) => uri };
}
