import sharp from 'sharp';
import { describe, expect, it } from 'vitest';
import {
  advanceClock,
  createApiClient,
  getContext,
  runQueuedJobs,
  setUpTestServer,
} from '../../../test/testServer.js';
import { buildImage, createUpload } from '../../../test/uploadFixtures.js';
import { createResident } from '../../../test/userFixtures.js';
import { signPhotoUrl } from './photoUrls.js';
import { attachUploads, pruneUnattachedUploads } from './uploadService.js';

setUpTestServer();

async function postUpload(buffer) {
  const resident = await createResident();
  return resident.client.post('/uploads').attach('file', buffer, 'photo.jpg');
}

async function fetchMetadata(url) {
  const response = await createApiClient().get(url);
  return sharp(response.body).metadata();
}

function attachUpload(user, upload) {
  return attachUploads(getContext().pool, {
    ownerId: user.id,
    fieldName: 'photoIds',
    uploadIds: [upload.id],
  });
}

describe('POST /uploads', () => {
  it('applies the EXIF orientation', async () => {
    const image = buildImage({ width: 40, height: 20 }).withMetadata({ orientation: 6 });

    const { body } = await postUpload(await image.jpeg().toBuffer());

    expect(await fetchMetadata(body.url)).toMatchObject({ width: 20, height: 40 });
  });

  it('strips metadata', async () => {
    const image = buildImage().withExif({ IFD0: { Copyright: 'Maya Chen' } });

    const { body } = await postUpload(await image.jpeg().toBuffer());

    expect((await fetchMetadata(body.url)).exif).toBeUndefined();
  });

  it('stores a thumbnail', async () => {
    const { body } = await postUpload(await buildImage({ width: 1280, height: 960 }).webp().toBuffer());

    expect(await fetchMetadata(body.thumbnailUrl)).toMatchObject({ width: 640, height: 480 });
  });

  it.each([
    ['SVG', '<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>'],
    ['text', 'not an image'],
    ['empty', ''],
  ])('returns 415 for %s content named .jpg', async (_description, content) => {
    const response = await postUpload(Buffer.from(content));

    expect(response.status).toBe(415);
  });

  it('returns 413 for more than 50 megapixels', async () => {
    const response = await postUpload(await buildImage({ width: 7100, height: 7100 }).jpeg().toBuffer());

    expect(response.status).toBe(413);
  });

  it('returns 413 for more than 15 MB', async () => {
    const response = await postUpload(Buffer.alloc(15 * 1024 * 1024 + 1));

    expect(response.status).toBe(413);
  });
});

describe('GET /uploads/:id/:variant', () => {
  it('returns 404 for the signature of another variant', async () => {
    const upload = await createUpload(await createResident());

    const response = await createApiClient().get(upload.thumbnailUrl.replace('thumbnail', 'full'));

    expect(response.status).toBe(404);
  });

  it('returns 404 after the URL expires', async () => {
    const upload = await createUpload(await createResident());
    advanceClock({ days: 2 });

    const response = await createApiClient().get(upload.url);

    expect(response.status).toBe(404);
  });
});

describe('attachUploads', () => {
  it('rejects the upload of another user', async () => {
    const upload = await createUpload(await createResident());

    await expect(attachUpload(await createResident(), upload)).rejects.toMatchObject({
      code: 'upload_not_found',
    });
  });
});

describe('pruneUnattachedUploads', () => {
  async function fetchPhotoAfterPruning(upload, elapsedDuration) {
    advanceClock(elapsedDuration);
    await pruneUnattachedUploads(getContext());
    await runQueuedJobs();
    return createApiClient().get(signPhotoUrl(getContext(), upload.id));
  }

  it.each([
    [6, 200],
    [8, 404],
  ])('leaves an unattached upload of %i days with status %i', async (days, expectedStatus) => {
    const upload = await createUpload(await createResident());

    const response = await fetchPhotoAfterPruning(upload, { days });

    expect(response.status).toBe(expectedStatus);
  });

  it('keeps an attached upload', async () => {
    const resident = await createResident();
    const upload = await createUpload(resident);
    await attachUpload(resident, upload);

    const response = await fetchPhotoAfterPruning(upload, { days: 8 });

    expect(response.status).toBe(200);
  });
});
