/** `documents` maps each stored path to its source URI. Assign `documentDirectory` to move it, as iOS does. */
export function createFakeFiles() {
  const documents = new Map();
  const files = {
    documents,
    documentDirectory: 'file:///documents',
    buildUploadPart: async ({ uri }) => uri,
    copyToDocuments: async (sourceUri, filePath) => documents.set(filePath, sourceUri),
    findDocumentUri: (filePath) =>
      documents.has(filePath) ? `${files.documentDirectory}/${filePath}` : null,
    async deleteDocuments(directoryPath) {
      [...documents.keys()]
        .filter((filePath) => filePath.startsWith(`${directoryPath}/`))
        .forEach((filePath) => documents.delete(filePath));
    },
  };
  return files;
}
