function downloadFile(uri, fileName) {
  Object.assign(document.createElement('a'), { href: uri, download: fileName }).click();
}

/** Downloads the file that a phone would offer in its share sheet. */
export const sharing = {
  shareFile: async ({ uri, title }) => downloadFile(uri, title),
  shareTextFile: async ({ fileName, text, mimeType }) =>
    downloadFile(URL.createObjectURL(new Blob([text], { type: mimeType })), fileName),
};
