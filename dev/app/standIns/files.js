// Documents are data URLs in localStorage, so that they survive a reload as files survive a restart.
const KEY_PREFIX = 'documents/';

async function readBlob(uri) {
  const response = await fetch(uri);
  return response.blob();
}

function encodeDataUrl(blob) {
  return new Promise((resolve, reject) => {
    const reader = new FileReader();
    reader.onload = () => resolve(reader.result);
    reader.onerror = () => reject(reader.error);
    reader.readAsDataURL(blob);
  });
}

async function buildUploadPart({ uri, name, type }) {
  return new File([await readBlob(uri)], name, { type });
}

async function copyToDocuments(sourceUri, filePath) {
  localStorage.setItem(`${KEY_PREFIX}${filePath}`, await encodeDataUrl(await readBlob(sourceUri)));
}

function findDocumentUri(filePath) {
  return localStorage.getItem(`${KEY_PREFIX}${filePath}`);
}

async function deleteDocuments(directoryPath) {
  Object.keys(localStorage)
    .filter((key) => key.startsWith(`${KEY_PREFIX}${directoryPath}/`))
    .forEach((key) => localStorage.removeItem(key));
}

export const files = { buildUploadPart, copyToDocuments, findDocumentUri, deleteDocuments };
