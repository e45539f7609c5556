import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { setStringAsync } from 'expo-clipboard';
import { Linking } from 'react-native';
import { buildAccount } from '../../../test/accountFixtures';
import { buildErrorResponse, buildPage, stallResponse } from '../../../test/fakeBackend';
import { buildKeyCard } from '../../../test/keyCardFixtures';
import { fillField, pressButton, renderApp, waitForRequest } from '../../../test/renderApp';
import { MANAGER, STAFF } from '../../../test/userFixtures';

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn() }));

const ISSUED_CODE = { user: buildAccount(), code: 'K7MQ-2XRD', expiresAt: '2027-01-10T17:00:00.000Z' };

describe('ApprovalsScreen', () => {
  function renderApprovals() {
    const routes = {
      'GET /users/approvals': buildPage([
        buildAccount({ status: 'pending', unitResidentNames: ['Maya Chen'] }),
        buildAccount({ status: 'pending', id: 'user-2', name: 'Inês Carvalho' }),
      ]),
      'POST /users/user-1/approve': buildAccount(),
      'POST /users/user-1/reject': {},
      'POST /users/approve': ({ body }) => ({ approvedIds: body.userIds }),
    };
    return renderApp({ user: MANAGER, screenName: 'Approvals', routes });
  }

  it('names who already lives in the claimed unit', async () => {
    await renderApprovals();

    expect(await screen.findByText('Already in 12B: Maya Chen')).toBeVisible();
  });

  it('approves with one tap', async () => {
    await renderApprovals();

    await pressButton('Approve Noah Bennett');

    expect(await screen.findByText('Noah Bennett is approved')).toBeOnTheScreen();
  });

  it('rejects after confirmation', async () => {
    await renderApprovals();

    await pressButton('Reject Noah Bennett');
    await pressButton('Reject sign-up');

    expect(await screen.findByText('Sign-up rejected')).toBeOnTheScreen();
  });

  it('sends only the accounts that are still selected', async () => {
    const { backend } = await renderApprovals();
    await pressButton('Select all');
    fireEvent.press(await screen.findByRole('checkbox', { name: /Noah Bennett/, checked: true }));

    await pressButton('Approve 1 person');

    await screen.findByText('1 person approved');
    expect((await waitForRequest(backend, 'POST /users/approve')).body).toEqual({ userIds: ['user-2'] });
  });

  it('keeps the bulk button busy until the list is refetched', async () => {
    const { backend } = await renderApprovals();
    await pressButton('Select all');
    backend.setRoute('GET /users/approvals', stallResponse);

    await pressButton('Approve 2 people');

    await screen.findByText('2 people approved');
    expect(screen.getByRole('button', { name: 'Approve 2 people' })).toBeBusy();
  });
});

describe('PeopleScreen', () => {
  async function renderPeople() {
    const routes = { 'GET /users': buildPage([buildAccount()], { counts: { suspended: 2 } }) };
    const { backend } = await renderApp({ user: MANAGER, screenName: 'People', routes });
    return backend;
  }

  it('requests the chosen filter', async () => {
    const backend = await renderPeople();

    fireEvent.press(await screen.findByRole('tab', { name: 'Suspended · 2' }));

    await waitFor(() =>
      expect(backend.listRequests('GET /users').at(-1).query).toEqual({ status: 'suspended' }),
    );
  });

  it('searches without a filter', async () => {
    const backend = await renderPeople();

    await fillField('Name, unit or email', 'victor');

    await waitFor(() =>
      expect(backend.listRequests('GET /users').at(-1).query).toEqual({ search: 'victor' }),
    );
  });
});

describe('PersonScreen', () => {
  async function renderPerson(account, routes) {
    const { backend } = await renderApp({
      user: MANAGER,
      screenName: 'Person',
      params: { id: account.id },
      routes: { [`GET /users/${account.id}`]: account, ...routes },
    });
    return backend;
  }

  async function chooseStaffRole() {
    await pressButton('Change role');
    await pressButton('Staff');
    await pressButton('Change to staff');
  }

  it('changes the role after confirmation', async () => {
    const backend = await renderPerson(buildAccount(), { 'PATCH /users/user-1': buildAccount() });

    await chooseStaffRole();

    await screen.findByText('Role changed');
    expect((await waitForRequest(backend, 'PATCH /users/user-1')).body).toEqual({ role: 'staff' });
  });

  it('shows why the last manager cannot be demoted', async () => {
    const error = { code: 'last_manager', message: 'The building needs a manager.' };
    await renderPerson(buildAccount({ role: 'manager' }), {
      'PATCH /users/user-1': buildErrorResponse(409, error),
    });

    await chooseStaffRole();

    expect(await screen.findByText(error.message)).toBeOnTheScreen();
  });

  it('transfers to the chosen unit', async () => {
    const unit = { id: '00000000-0000-4000-8000-0000000000a2', label: '9D', residentNames: [] };
    const routes = {
      'GET /units': buildPage([unit]),
      'PATCH /users/user-1': buildAccount({ unitLabel: '9D' }),
    };
    const backend = await renderPerson(buildAccount(), routes);
    await pressButton('Transfer to another unit');
    await pressButton('New unit: Choose a unit');
    await pressButton('Unit 9D');

    await pressButton('Save unit');

    await screen.findByText('Noah Bennett is now in unit 9D');
    expect((await waitForRequest(backend, 'PATCH /users/user-1')).body).toEqual({ unitId: unit.id });
  });

  it('revokes the key card after confirmation', async () => {
    const keyCard = buildKeyCard();
    await renderPerson(buildAccount({ keyCard }), { 'POST /keycards/card-1/revoke': keyCard });

    await pressButton('Revoke card');
    await pressButton('Yes, revoke it');

    expect(await screen.findByText('Card revoked')).toBeOnTheScreen();
  });

  it('suspends after confirmation', async () => {
    await renderPerson(buildAccount(), { 'POST /users/user-1/suspend': buildAccount() });

    await pressButton('Suspend');
    await pressButton('Suspend account');

    expect(await screen.findByText('Noah Bennett is suspended')).toBeOnTheScreen();
  });

  it('reinstates after confirmation', async () => {
    await renderPerson(buildAccount({ status: 'suspended' }), {
      'POST /users/user-1/reinstate': buildAccount(),
    });

    await pressButton('Reinstate');
    await pressButton('Reinstate account');

    expect(await screen.findByText('Noah Bennett is reinstated')).toBeOnTheScreen();
  });

  it('does not offer managers their own suspension', async () => {
    await renderPerson(buildAccount(MANAGER));

    await screen.findByText('Change role');

    expect(screen.queryByText('Suspend')).toBeNull();
  });

  it('copies an issued code', async () => {
    await renderPerson(buildAccount(), { 'POST /users/user-1/one-time-code': ISSUED_CODE });
    await pressButton('Issue a one-time code');
    await pressButton('Issue code');

    await pressButton('Copy code');

    await screen.findByText('Code copied');
    expect(setStringAsync).toHaveBeenCalledWith(ISSUED_CODE.code);
  });
});

describe('InviteStaffScreen', () => {
  it('shows the code of the new invitation', async () => {
    await renderApp({
      user: MANAGER,
      screenName: 'InviteStaff',
      routes: { 'POST /users/invitations': ISSUED_CODE },
    });
    await fillField('Full name', 'Rosa Delgado');
    await fillField('Email', 'rosa@example.com');

    await pressButton('Create invitation');

    expect(await screen.findByText(ISSUED_CODE.code)).toBeVisible();
  });
});

describe('ResidentLookupScreen', () => {
  it.each([
    ['tel:+12125550111', '+1 (212) 555-0111'],
    ['mailto:noah@example.com', null],
  ])('opens %s for the phone %s', async (expectedUrl, phone) => {
    jest.spyOn(Linking, 'openURL').mockResolvedValue();
    const routes = { 'GET /users/residents': buildPage([buildAccount({ phone })]) };
    await renderApp({ user: STAFF, screenName: 'ResidentLookup', routes });

    await pressButton(/Noah Bennett, unit 12B/);

    expect(Linking.openURL).toHaveBeenCalledWith(expectedUrl);
  });
});
