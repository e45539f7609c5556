import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { buildPage } from '../../../test/fakeBackend';
import { buildKeyCard, HOLDER } from '../../../test/keyCardFixtures';
import { pressButton, renderApp, waitForRequest } from '../../../test/renderApp';
import { MANAGER, STAFF } from '../../../test/userFixtures';

describe('KeyCardsScreen', () => {
  async function openCardActions(card) {
    const routes = {
      'GET /keycards': buildPage([card]),
      'POST /keycards': card,
      'POST /keycards/card-1/revoke': card,
    };
    const app = await renderApp({ user: MANAGER, screenName: 'KeyCards', routes });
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
