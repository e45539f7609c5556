import { Readable } from 'node:stream';
import { gzipSync } from 'node:zlib';
import { describe, expect, it } from 'vitest';
import { connectSocket, waitForEvent } from '../socketFixtures.js';
import { getServerUrl, setUpTestServer } from '../testServer.js';
import { createManager } from '../userFixtures.js';

const BYTES_PER_MEGABYTE = 1024 * 1024;
const OVERSIZED_JSON = Buffer.from(JSON.stringify({ text: 'x'.repeat(110_000) }));
const JSON_HEADERS = { 'Content-Type': 'application/json' };
const MULTIPART_HEADERS = { 'Content-Type': 'multipart/form-data; boundary=part' };
const FILE_PART_START = Buffer.from(
  '--part\r\nContent-Disposition: form-data; name="file"; filename="upload"\r\n\r\n',
);
const FILE_PART_END = Buffer.from('\r\n--part--\r\n');

setUpTestServer();

/** A streamed body is sent with chunked transfer encoding, and so with no Content-Length. */
async function postChunks(path, headers, chunks) {
  const manager = await createManager();
  const response = await fetch(`${getServerUrl()}${path}`, {
    method: 'POST',
    headers: { ...headers, Authorization: `Bearer ${manager.accessToken}` },
    body: Readable.from(chunks),
    duplex: 'half',
  });
  return { status: response.status, body: await response.json() };
}

describe('a body with no Content-Length', () => {
  it('returns 413 for JSON over 100 KB', async () => {
    const response = await postChunks('/posts', JSON_HEADERS, [OVERSIZED_JSON]);

    expect(response).toMatchObject({ status: 413, body: { error: { code: 'too_large' } } });
  });

  it('returns 413 for JSON that is over 100 KB once decompressed', async () => {
    const headers = { ...JSON_HEADERS, 'Content-Encoding': 'gzip' };

    const response = await postChunks('/posts', headers, [gzipSync(OVERSIZED_JSON)]);

    expect(response).toMatchObject({ status: 413, body: { error: { code: 'too_large' } } });
  });

  it.each([
    ['/uploads', 15],
    ['/units/import', 1],
  ])('returns 413 from %s for a file over %i MB', async (path, maxMegabytes) => {
    const file = Buffer.alloc(maxMegabytes * BYTES_PER_MEGABYTE + 1);

    const response = await postChunks(path, MULTIPART_HEADERS, [FILE_PART_START, file, FILE_PART_END]);

    expect(response).toMatchObject({ status: 413, body: { error: { code: 'too_large' } } });
  });

  it('returns 400 for a multipart body that ends inside its file', async () => {
    const response = await postChunks('/uploads', MULTIPART_HEADERS, [FILE_PART_START, Buffer.alloc(100)]);

    expect(response).toMatchObject({ status: 400, body: { error: { code: 'malformed_request' } } });
  });
});

describe('a socket packet over 100 KB', () => {
  it('closes the connection', async () => {
    const socket = await connectSocket(await createManager());
    const disconnection = waitForEvent(socket, 'disconnect');

    socket.emit('message:send', { text: 'x'.repeat(110_000) });

    expect(await disconnection).toMatch(/^transport (close|error)$/);
  });
});
