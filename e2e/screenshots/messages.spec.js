import { DEMO_PASSWORD } from '@fanlight/dev/seed/demoPeople.js';
import { fillField, getText, openScreen, pressButton, setOffline } from '../support/actions.js';
import { captureScreen, LONG_NAME } from '../support/captureScreen.js';
import {
  composeMessage,
  findConversation,
  openMessages,
  openThread,
  submitMessagesAs,
} from '../support/conversations.js';
import { test } from '../support/fixtures.js';
import { testListStates } from '../support/listStates.js';

test('conversation list and listing thread', async ({ openApp, backend }) => {
  const page = await openApp('maya');
  await openMessages(page);
  await captureScreen(page, 'messages/list', { readyText: 'Roof garden crew' });
  await openThread(page, 'Velvet armchair');
  await getText(page, 'I am home after six.').waitFor();
  await setOffline(page, true);
  await composeMessage(page, 'I can bring a trolley.');
  await captureScreen(page, 'messages/thread-pending', { readyText: 'Pending' });

  const { listingId } = await findConversation(backend, 'sam', 'Velvet armchair');
  await backend.requestAs('sam', `POST /listings/${listingId}/mark-sold`);
  await setOffline(page, false);
  await captureScreen(page, 'messages/thread-sold-failed', { readyText: 'Retry', includeNarrow: true });
  await pressButton(page, 'Message Sam directly');
  await captureScreen(page, 'messages/thread-empty', { readyText: 'No messages yet' });
  await pressButton(page, 'Back');
  await captureScreen(page, 'messages/list-failed', { readyText: 'Not sent', includeNarrow: true });
});

testListStates({
  name: 'messages/list',
  personKey: 'maya',
  pathname: '/conversations',
  emptyText: 'No conversations yet',
  async openList(page) {
    // The tab's badge has already loaded the list.
    await page.reload();
    await openMessages(page);
  },
});

test('group thread and details', async ({ openApp }) => {
  const page = await openApp('maya');
  await openMessages(page);
  await openThread(page, 'Roof garden crew');
  await captureScreen(page, 'messages/group', { readyText: 'How much soil do we need?' });
  await pressButton(page, 'Conversation details');
  await captureScreen(page, 'messages/group-details', { readyText: '5 members' });
  await pressButton(page, 'Add people');
  await page.getByRole('checkbox', { name: 'Elena Rossi' }).click();
  await captureScreen(page, 'messages/group-add', { readyText: 'Elena' });
  await pressButton(page, 'Add to group');
  await getText(page, '6 members').waitFor();
  await pressButton(page, 'Leave group');
  await captureScreen(page, 'messages/group-leave', { readyText: 'Leave this group?' });
});

test('group with a long name and long text', async ({ openApp, backend }) => {
  await backend.context.pool.query(`UPDATE users SET name = $1 WHERE name = 'Theo Lindqvist'`, [LONG_NAME]);
  await submitMessagesAs(backend, 'theo', await findConversation(backend, 'theo', 'Roof garden crew'), [
    `The planters are these: https://example.com/${'cedarplanter'.repeat(5)}`,
  ]);
  const page = await openApp('maya');
  await page.setViewportSize({ width: 320, height: 640 });
  await openMessages(page);
  await openThread(page, 'Roof garden crew');
  await captureScreen(page, 'messages/group-long-320', { readyText: LONG_NAME });
});

test('new group', async ({ openApp }) => {
  const page = await openApp('maya');
  await openScreen(page, 'NewConversation');
  await captureScreen(page, 'messages/new', { readyText: 'Amara Diallo' });
  await getText(page, 'New group').click();
  await page.getByRole('checkbox', { name: 'Elena Rossi' }).click();
  await page.getByRole('checkbox', { name: 'Kenji Watanabe' }).click();
  await captureScreen(page, 'messages/new-group-people', { readyText: 'Kenji' });
  await pressButton(page, 'Next');
  await fillField(page, 'Group name', 'Dog walkers');
  await captureScreen(page, 'messages/new-group-name', { readyText: '3 members', includeNarrow: true });
  await pressButton(page, 'Create group');
  await captureScreen(page, 'messages/new-group-thread', { readyText: 'No messages yet' });
});

test('blocking', async ({ openApp }) => {
  const page = await openApp('maya');
  await openMessages(page);
  await openThread(page, 'Espresso machine');
  await pressButton(page, 'Conversation details');
  await captureScreen(page, 'messages/details', { readyText: 'Privacy' });
  await getText(page, 'Block Omar Haddad').click();
  await pressButton(page, 'Block');
  await getText(page, 'Unblock Omar Haddad').waitFor();
  await pressButton(page, 'Back');
  await captureScreen(page, 'messages/thread-blocked', { readyText: 'Unblock Omar' });
  await openScreen(page, 'BlockedPeople');
  await captureScreen(page, 'messages/blocked', { readyText: 'Unblock' });
});

testListStates({
  name: 'messages/blocked',
  personKey: 'maya',
  pathname: '/blocks',
  emptyText: 'No one is blocked',
  openList: (page) => openScreen(page, 'BlockedPeople'),
});

test('thread with a former resident', async ({ openApp, backend }) => {
  await backend.requestAs('ruth', 'POST /auth/delete-account', { password: DEMO_PASSWORD });
  const page = await openApp('maya');
  await openMessages(page);
  await openThread(page, 'Former resident');
  await captureScreen(page, 'messages/thread-former-resident', {
    readyText: 'No problem, I’ll knock when I’m back.',
  });
});

test('thread without cached messages', async ({ openApp }) => {
  const page = await openApp('maya');
  await openMessages(page);
  await getText(page, 'Roof garden crew').waitFor();
  await setOffline(page, true);
  await openThread(page, 'Priya Nair');
  await captureScreen(page, 'messages/thread-offline', { readyText: 'No connection' });
});

test('unavailable thread', async ({ openApp }) => {
  const page = await openApp('maya');
  await openScreen(page, 'Thread', { id: crypto.randomUUID() });
  await captureScreen(page, 'messages/thread-unavailable', {
    readyText: 'This conversation is no longer available.',
  });
});
