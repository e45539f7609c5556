import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { setStringAsync } from 'expo-clipboard';
import { buildPage } from '../../../test/fakeBackend';
import { buildKeyCard, HOLDER } from '../../../test/keyCardFixtures';
import { fillField, pressButton, renderApp, waitForRequest } from '../../../test/renderApp';
import { MANAGER, STAFF } from '../../../test/userFixtures';

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn() }));

function renderAsManager(screenName, routes) {
  return renderApp({ user: MANAGER, screenName, routes });
}

describe('KeyCardsScreen', () => {
  async function openCardActions(card) {
    const app = await renderAsManager('KeyCards', {
      'GET /keycards': buildPage([card]),
      'POST /keycards': card,
      'POST /keycards/card-1/revoke': card,
    });
    await pressButton(/Maya Chen/);
    await screen.findByText('View account');
    return app;
  }

  it('revokes a card after confirmation', async () => {
    await openCardActions(buildKeyCard());

    await pressButton('Revoke card');
    await pressButton('Yes, revoke it');

    expect(await screen.findByText('Card revoked')).toBeOnTheScreen();
  });

  it('reissues a revoked card to its holder', async () => {
    const { backend } = await openCardActions(buildKeyCard({ state: 'revoked', revokedAt: new Date() }));

    await pressButton('Issue a new card');
    await pressButton('Issue card');

    expect((await waitForRequest(backend, 'POST /keycards')).body).toEqual({ userId: HOLDER.id });
  });

  it('offers no new card for a suspended holder', async () => {
    await openCardActions(
      buildKeyCard({ state: 'revoked', revokedAt: new Date(), holderStatus: 'suspended' }),
    );

    expect(screen.queryByText('Issue a new card')).toBeNull();
  });
});

describe('ScanKeyCardScreen', () => {
  async function scanCard(decision) {
    await renderApp({
      user: STAFF,
      screenName: 'ScanKeyCard',
      routes: { 'POST /keycards/verify': decision },
    });
    fireEvent(await screen.findByTestId('camera'), 'scan', 'payload');
  }

  it('shows who holds a granted card', async () => {
    await scanCard({ granted: true, holder: HOLDER });

    await screen.findByText('Access granted');
    expect(screen.getByText('Maya Chen')).toBeVisible();
  });

  it('explains a refusal', async () => {
    await scanCard({ granted: false, reason: 'invalid_window', holder: HOLDER });

    expect(await screen.findByText(/It may be a screenshot/)).toBeVisible();
  });

  it('clears the result for the next scan', async () => {
    await scanCard({ granted: true, holder: HOLDER });

    await pressButton('Scan another');

    await waitFor(() => expect(screen.queryByText('Access granted')).toBeNull());
  });
});

describe('reader screens', () => {
  const READER = { id: 'reader-1', name: 'Garage', lastSeenAt: null };

  async function enrollReader() {
    await renderAsManager('ReaderForm', { 'POST /readers': { ...READER, token: 'reader-token' } });
    await fillField('Name', 'Garage');
    await pressButton('Create token');
    await screen.findByText('reader-token');
  }

  it('copies the token of a new reader', async () => {
    await enrollReader();

    await pressButton('Copy token');

    await waitFor(() => expect(setStringAsync).toHaveBeenCalledWith('reader-token'));
  });

  it('asks before leaving a token that was not copied', async () => {
    await enrollReader();

    await pressButton('Done');

    expect(await screen.findByText('Leave without copying?')).toBeVisible();
  });

  it('removes a reader after confirmation', async () => {
    await renderAsManager('Readers', {
      'GET /readers': buildPage([READER]),
      'POST /readers/reader-1/revoke': READER,
    });

    await pressButton('Remove Garage');
    await pressButton('Remove reader');

    expect(await screen.findByText('Reader removed')).toBeOnTheScreen();
  });
});

describe('logs', () => {
  it('shows the reason for a refusal in the access log', async () => {
    const event = {
      id: 'event-1',
      granted: false,
      reason: 'card_expired',
      readerName: 'Garage',
      holder: HOLDER,
      createdAt: new Date(),
    };

    await renderAsManager('AccessLog', { 'GET /access-events': buildPage([event]) });

    expect(await screen.findByText(/Garage\s+Card expired/)).toBeVisible();
  });

  it('filters the audit log by category', async () => {
    const entry = {
      id: 'entry-1',
      action: 'keycard.revoked',
      actorName: 'Dana',
      subjectName: 'Maya',
      createdAt: new Date(),
    };
    await renderAsManager('AuditLog', {
      'GET /audit-entries': ({ query }) => buildPage(query.category === 'keycard' ? [entry] : []),
    });

    fireEvent.press(await screen.findByRole('tab', { name: 'Key cards' }));

    expect(await screen.findByText('Dana revoked Maya’s key card')).toBeVisible();
  });
});
