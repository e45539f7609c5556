export const files = {
  /** React Native's FormData reads the file from a `{ uri, name, type }` object. */
  buildUploadPart: async (file) => file,
};
