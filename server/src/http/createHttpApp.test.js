import { describe, expect, it } from 'vitest';
import { createApiClient, setUpTestServer } from '../../test/testServer.js';
import { createResident } from '../../test/userFixtures.js';

setUpTestServer();

describe('HTTP conventions', () => {
  it('answers /health with 204 without a token', async () => {
    const response = await createApiClient().get('/health');

    expect(response.status).toBe(204);
  });

  it('returns 400 for malformed JSON', async () => {
    const response = await createApiClient().post('/auth/login').type('json').send('{"email":');

    expect(response).toMatchObject({ status: 400, body: { error: { code: 'malformed_request' } } });
  });

  it('returns 413 for a JSON body over 100 KB', async () => {
    const response = await createApiClient().post('/auth/login', { email: 'x'.repeat(110_000) });

    expect(response).toMatchObject({ status: 413, body: { error: { code: 'too_large' } } });
  });

  it('returns a message for each invalid field', async () => {
    const response = await createApiClient().post('/auth/login', { email: 'maya', constructor: 1 });

    expect(response.body.error.fields).toEqual({
      email: 'Enter an email like name@example.com.',
      password: 'Enter your password.',
    });
  });

  it('returns 404 for a path id that is not a UUID', async () => {
    const resident = await createResident();

    const response = await resident.client.get('/visitors/42');

    expect(response).toMatchObject({ status: 404, body: { error: { code: 'not_found' } } });
  });

  it.each(['not-json', Buffer.from('["x", 1]').toString('base64url')])(
    'returns 400 for the cursor %s',
    async (cursor) => {
      const resident = await createResident();

      const response = await resident.client.get('/visitors', { cursor });

      expect(response.status).toBe(400);
    },
  );
});
