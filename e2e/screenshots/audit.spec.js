import { openScreen } from '../support/actions.js';
import { captureScreen } from '../support/captureScreen.js';
import { test } from '../support/fixtures.js';
import { testListStates } from '../support/listStates.js';

test('audit log', async ({ openApp, backend }) => {
  const { cardId } = await backend.requestAs('omar', 'GET /keycard');
  const { userId } = await backend.requestAs('dana', `POST /keycards/${cardId}/revoke`);
  await backend.requestAs('dana', 'POST /keycards', { userId });
  const page = await openApp('dana');
  await openScreen(page, 'AuditLog');
  await captureScreen(page, 'audit/log', { readyText: 'Today', includeNarrow: true });
});

testListStates({
  name: 'audit/log',
  personKey: 'dana',
  pathname: '/audit-entries',
  emptyText: 'Nothing recorded yet',
  openList: (page) => openScreen(page, 'AuditLog'),
});
