import { getText, pressButton, setOffline } from '../support/actions.js';
import {
  composeMessage,
  findConversation,
  openMessages,
  openThread,
  submitMessagesAs,
} from '../support/conversations.js';
import { expect, test } from '../support/fixtures.js';

const ACCESS_TOKEN_EXPIRY_MS = 16 * 60_000;

async function openPriyaThread(page) {
  await openMessages(page);
  await openThread(page, 'Priya Nair');
  await expect(getText(page, 'I saved you a bunch!')).toBeVisible();
}

/** The first socket that sends a message gets no further frame from the server. Later sockets work normally. */
async function dropFirstAcknowledgement(page) {
  let silencedSocket = null;
  await page.routeWebSocket(/socket\.io/, (socket) => {
    const serverSocket = socket.connectToServer();
    socket.onMessage((frame) => {
      if (frame.includes('message:send')) {
        silencedSocket ??= socket;
      }
      serverSocket.send(frame);
    });
    serverSocket.onMessage((frame) => {
      if (socket !== silencedSocket) {
        socket.send(frame);
      }
    });
  });
  await page.reload();
}

async function listStoredMessages(backend, textPrefix) {
  const { rows } = await backend.context.pool.query({
    text: 'SELECT conversation_id, text FROM messages WHERE starts_with(text, $1) ORDER BY sent_at, sequence',
    values: [textPrefix],
    rowMode: 'array',
  });
  return rows;
}

test('check 11: a message sent offline shows Pending, then Sent after reconnecting', async ({ openApp }) => {
  const page = await openApp('maya');
  await openPriyaThread(page);

  await setOffline(page, true);
  await composeMessage(page, 'Thank you!');
  await expect(getText(page, 'Pending')).toBeVisible();
  await setOffline(page, false);

  await expect(getText(page, /^3:2\d\sPM · Sent$/)).toBeVisible();
  await expect(getText(page, 'Pending')).toHaveCount(0);
  await expect(getText(page, 'Thank you!')).toHaveCount(1);
});

test('a message reaches the open thread of its recipient', async ({ openApp }) => {
  const senderPage = await openApp('maya');
  const recipientPage = await openApp('priya');
  await openPriyaThread(senderPage);
  await openMessages(recipientPage);
  await openThread(recipientPage, 'Maya Chen');

  await composeMessage(senderPage, 'Pesto tonight!');

  await expect(getText(recipientPage, 'Pesto tonight!')).toBeVisible();
});

test('queued messages arrive once each, in order, after a lost ack, a restart and token expiry', async ({
  openApp,
  backend,
}) => {
  const direct = await findConversation(backend, 'maya', 'Priya Nair');
  const group = await findConversation(backend, 'maya', 'Roof garden crew');
  const page = await openApp('maya');
  await dropFirstAcknowledgement(page);
  await openPriyaThread(page);
  await setOffline(page, true);
  await composeMessage(page, 'Queued A');
  await composeMessage(page, 'Queued A');
  await pressButton(page, 'Back');
  await openThread(page, 'Roof garden crew');
  await composeMessage(page, 'Queued A');
  await composeMessage(page, 'Queued B');
  await setOffline(page, false);
  await expect.poll(() => listStoredMessages(backend, 'Queued')).toEqual([[direct.id, 'Queued A']]);

  await backend.clock.advanceBy(ACCESS_TOKEN_EXPIRY_MS);
  await page.reload();

  await expect
    .poll(() => listStoredMessages(backend, 'Queued'))
    .toEqual([
      [direct.id, 'Queued A'],
      [direct.id, 'Queued A'],
      [group.id, 'Queued A'],
      [group.id, 'Queued B'],
    ]);
});

test('a recipient who missed more than two pages scrolls through all of them', async ({
  openApp,
  backend,
}) => {
  const missedTexts = Array.from({ length: 75 }, (_value, index) => `Missed ${index + 1}`);
  const page = await openApp('maya');
  await openPriyaThread(page);
  await setOffline(page, true);
  await expect(getText(page, 'Offline')).toBeVisible();
  await submitMessagesAs(
    backend,
    'priya',
    await findConversation(backend, 'priya', 'Maya Chen'),
    missedTexts,
  );

  await setOffline(page, false);

  await expect(getText(page, 'Missed 75')).toBeInViewport();
  await getText(page, 'Missed 75').hover();
  const seenTexts = new Set();
  await expect(async () => {
    (await getText(page, /^Missed \d+$/).allTextContents()).forEach((text) => seenTexts.add(text));
    await page.mouse.wheel(0, -300);
    expect(seenTexts).toEqual(new Set(missedTexts));
  }).toPass({ intervals: [200], timeout: 30_000 });
});
