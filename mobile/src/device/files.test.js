import { File, Paths } from 'expo-file-system';
import { files } from './files';

// jest-expo backs expo-file-system with an in-memory file system.
function createCacheFile(name) {
  const file = new File(Paths.cache, name);
  file.create();
  file.write('photo bytes');
  return file;
}

describe('files', () => {
  it('copies a file into a new directory below the document directory', async () => {
    await files.copyToDocuments(createCacheFile('first.jpg').uri, 'outbox/first/0.jpg');

    expect(await new File(Paths.document, 'outbox/first/0.jpg').text()).toBe('photo bytes');
  });

  it('resolves a relative path against the document directory', async () => {
    await files.copyToDocuments(createCacheFile('second.jpg').uri, 'outbox/second/0.jpg');

    expect(files.findDocumentUri('outbox/second/0.jpg')).toBe(`${Paths.document.uri}outbox/second/0.jpg`);
  });

  it('finds no document after its directory is deleted', async () => {
    await files.copyToDocuments(createCacheFile('third.jpg').uri, 'outbox/third/0.jpg');

    await files.deleteDocuments('outbox/third');

    expect(files.findDocumentUri('outbox/third/0.jpg')).toBeNull();
  });

  it('ignores the deletion of a directory that does not exist', async () => {
    await expect(files.deleteDocuments('outbox/missing')).resolves.toBeUndefined();
  });
});
