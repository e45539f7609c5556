import { Directory, File, Paths } from 'expo-file-system';

/** React Native's FormData reads the file from a `{ uri, name, type }` object. */
async function buildUploadPart(file) {
  return file;
}

async function copyToDocuments(sourceUri, filePath) {
  const destination = new File(Paths.document, filePath);
  destination.parentDirectory.create({ intermediates: true, idempotent: true });
  await new File(sourceUri).copy(destination);
}

/** Returns null when the file does not exist. */
function findDocumentUri(filePath) {
  const file = new File(Paths.document, filePath);
  return file.exists ? file.uri : null;
}

async function deleteDocuments(directoryPath) {
  const directory = new Directory(Paths.document, directoryPath);
  if (directory.exists) {
    directory.delete();
  }
}

/** Paths are relative to the document directory, which the system never purges. */
export const files = { buildUploadPart, copyToDocuments, findDocumentUri, deleteDocuments };
