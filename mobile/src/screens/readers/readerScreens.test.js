import { screen, waitFor } from '@testing-library/react-native';
import { subHours } from 'date-fns';
import { setStringAsync } from 'expo-clipboard';
import { buildPage } from '../../../test/fakeBackend';
import { HOLDER } from '../../../test/keyCardFixtures';
import { fillField, pressButton, renderApp } from '../../../test/renderApp';
import { MANAGER } from '../../../test/userFixtures';

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn() }));

function renderAsManager(screenName, routes) {
  return renderApp({ user: MANAGER, screenName, routes });
}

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

  it.each([
    ['Not connected', null],
    ['In use', subHours(new Date(), 23)],
    ['Idle', subHours(new Date(), 24)],
  ])('marks a reader "%s" by lastSeenAt', async (expectedLabel, lastSeenAt) => {
    await renderAsManager('Readers', { 'GET /readers': buildPage([{ ...READER, lastSeenAt }]) });

    expect(await screen.findByText(expectedLabel)).toBeVisible();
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

describe('AccessLogScreen', () => {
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
});
