import { DEMO_PASSWORD } from '@fanlight/dev/seed/demoPeople.js';
import { fillField, getText, openScreen, pressButton, pressTab } from '../support/actions.js';
import { captureScreen, LONG_NAME } from '../support/captureScreen.js';
import { test } from '../support/fixtures.js';
import { testListStates } from '../support/listStates.js';

async function openPerson(page, backend, search) {
  const { items } = await backend.requestAs('dana', `GET /users?search=${search}`);
  await openScreen(page, 'Person', { id: items[0].id });
}

test('approvals', async ({ openApp }) => {
  const page = await openApp('dana');
  await openScreen(page, 'Approvals');
  await captureScreen(page, 'users/approvals', { readyText: 'Noah Bennett', includeNarrow: true });
  await pressButton(page, 'Reject Wei Chen');
  await captureScreen(page, 'users/approvals-reject', { readyText: 'Reject this sign-up?' });
  await pressButton(page, 'Not now');
  await getText(page, 'Noah Bennett').click();
  await getText(page, 'Inês Carvalho').click();
  await captureScreen(page, 'users/approvals-selection', { readyText: 'Approve 2 people' });
});

test('people', async ({ openApp }) => {
  const page = await openApp('dana');
  await openScreen(page, 'People');
  await captureScreen(page, 'users/people', { readyText: 'Amara Diallo' });
  await pressTab(page, 'Waiting');
  await captureScreen(page, 'users/people-waiting', { readyText: 'Wei Chen' });
});

test('active person', async ({ openApp, backend }) => {
  const page = await openApp('dana');
  await openPerson(page, backend, 'elena');
  await captureScreen(page, 'users/person', { readyText: 'End access', includeNarrow: true });
  await getText(page, 'Change role').click();
  await captureScreen(page, 'users/person-role', { readyText: 'Choose a role' });
  await pressButton(page, 'Close');
  await getText(page, 'Transfer to another unit').click();
  await captureScreen(page, 'users/person-transfer', { readyText: 'What happens' });
});

test('suspended person', async ({ openApp, backend }) => {
  const page = await openApp('dana');
  await openPerson(page, backend, 'victor');
  await captureScreen(page, 'users/person-suspended', { readyText: 'Reinstate' });
});

test('pending person with a long name', async ({ openApp, backend }) => {
  const email = 'maximiliana.featherstonehaugh@example.com';
  await backend.requestAs('dana', 'POST /auth/signup', {
    name: LONG_NAME,
    unit: '9D',
    email,
    password: DEMO_PASSWORD,
  });
  const page = await openApp('dana');
  await openPerson(page, backend, email);
  await captureScreen(page, 'users/person-pending', { readyText: 'Approve', includeNarrow: true });
});

test('staff invitation', async ({ openApp }) => {
  const page = await openApp('dana');
  await openScreen(page, 'InviteStaff');
  await fillField(page, 'Full name', 'Rosa Delgado');
  await fillField(page, 'Email', 'rosa@example.com');
  await captureScreen(page, 'users/invite', { readyText: 'Create invitation' });
  await pressButton(page, 'Create invitation');
  await captureScreen(page, 'users/issued-code', { readyText: 'Copy code', includeNarrow: true });
});

test('resident lookup', async ({ openApp }) => {
  const page = await openApp('luis');
  await openScreen(page, 'ResidentLookup');
  await captureScreen(page, 'users/lookup', { readyText: 'Amara Diallo', includeNarrow: true });
});

testListStates({
  name: 'users/approvals',
  personKey: 'dana',
  pathname: '/users/approvals',
  emptyText: 'No one is waiting',
  openList: (page) => openScreen(page, 'Approvals'),
});

testListStates({
  name: 'users/people',
  personKey: 'dana',
  pathname: '/users',
  emptyText: 'No residents yet',
  openList: (page) => openScreen(page, 'People'),
});

testListStates({
  name: 'users/lookup',
  personKey: 'luis',
  pathname: '/users/residents',
  emptyText: 'No residents yet',
  openList: (page) => openScreen(page, 'ResidentLookup'),
});
