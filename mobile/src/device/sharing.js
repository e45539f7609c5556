import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

function shareFile({ uri, mimeType, title }) {
  // On iOS, view-shot returns a path with no scheme.
  const fileUri = uri.startsWith('/') ? `file://${uri}` : uri;
  return shareAsync(fileUri, { mimeType, dialogTitle: title });
}

async function shareTextFile({ fileName, text, mimeType }) {
  const file = new File(Paths.cache, fileName);
  file.create({ overwrite: true });
  file.write(text);
  await shareFile({ uri: file.uri, mimeType, title: fileName });
}

export const sharing = { shareFile, shareTextFile };
