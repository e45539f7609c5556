import { execFile } from 'node:child_process';
import path from 'node:path';
import { promisify } from 'node:util';
import { describe, expect, it } from 'vitest';
import { postLogin, postPasswordReset } from '../../test/accountFixtures.js';
import { connectSocket, waitForEvent } from '../../test/socketFixtures.js';
import { createApiClient, getContext, getSuccessBody, setUpTestServer } from '../../test/testServer.js';
import { createManager, createResident, PASSWORD } from '../../test/userFixtures.js';

setUpTestServer();

const SCRIPT_PATH = path.join(import.meta.dirname, 'createManager.js');
const EMAIL = 'dana@example.com';

/** Runs the command with DATABASE_URL as its whole environment, and returns the last line of its output. */
async function runCreateManager(commandArguments = ['--email', EMAIL, '--name', 'Dana Whitfield']) {
  const env = { DATABASE_URL: getContext().config.databaseUrl };
  const { stdout } = await promisify(execFile)(process.execPath, [SCRIPT_PATH, ...commandArguments], { env });
  return stdout.trimEnd().split('\n').at(-1);
}

async function signInWithPrintedCode() {
  return getSuccessBody(postPasswordReset(EMAIL, await runCreateManager()));
}

describe('create-manager', () => {
  it('prints a code that signs in an active manager', async () => {
    const { user } = await signInWithPrintedCode();

    expect(user).toMatchObject({ name: 'Dana Whitfield', role: 'manager', status: 'active' });
  });

  it('issues a key card', async () => {
    const { accessToken } = await signInWithPrintedCode();

    const response = await createApiClient(accessToken).get('/keycard');

    expect(response.body.state).toBe('active');
  });

  it('recovers a suspended manager', async () => {
    const manager = await createManager({ email: EMAIL, status: 'suspended' });

    const { user } = await signInWithPrintedCode();

    expect(user).toMatchObject({ id: manager.id, status: 'active' });
  });

  it('ends the sessions of an account that it promotes', async () => {
    const resident = await createResident({ email: EMAIL, status: 'pending' });

    await runCreateManager();

    expect((await resident.client.get('/users')).status).toBe(401);
  });

  it('closes the socket of a session that it ends', async () => {
    const socket = await connectSocket(await createResident({ email: EMAIL }));
    const disconnection = waitForEvent(socket, 'disconnect');

    await runCreateManager();

    await expect(disconnection).resolves.toBe('io server disconnect');
  });

  it('clears the password of an account that it promotes', async () => {
    await createResident({ email: EMAIL, status: 'pending' });

    await runCreateManager();

    expect((await postLogin(EMAIL, PASSWORD)).status).toBe(401);
  });

  it.each([
    ['--email', ['--email', 'dana', '--name', 'Dana']],
    ['--name', ['--email', EMAIL]],
  ])('exits with a message that names an invalid %s', async (optionName, commandArguments) => {
    await expect(runCreateManager(commandArguments)).rejects.toMatchObject({
      code: 1,
      stderr: expect.stringContaining(`${optionName} is missing or invalid`),
    });
  });
});
