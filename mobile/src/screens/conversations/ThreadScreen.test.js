import { act, screen, waitFor } from '@testing-library/react-native';
import { buildConversation, buildMessage, NEIGHBOR } from '../../../test/conversationFixtures';
import { buildPage } from '../../../test/fakeBackend';
import { setNetworkConnected } from '../../../test/fakeNetwork';
import { fillField, openScreen, pressButton, renderApp, waitForRequest } from '../../../test/renderApp';
import { RESIDENT } from '../../../test/userFixtures';
import { AppText } from '../../components/AppText';
import { NextPageStatus } from '../../components/lists/NextPageStatus';

// The real components, wrapped to record their renders.
jest.mock('../../components/AppText', () => {
  const actualModule = jest.requireActual('../../components/AppText');
  return { ...actualModule, AppText: jest.fn(actualModule.AppText) };
});
jest.mock('../../components/lists/NextPageStatus', () => ({
  NextPageStatus: jest.fn(jest.requireActual('../../components/lists/NextPageStatus').NextPageStatus),
}));

const MESSAGES_ROUTE = 'GET /conversations/conversation-1/messages';

async function renderThread({ conversation = buildConversation(), routes } = {}) {
  const { backend } = await renderApp({
    routes: {
      'GET /conversations': buildPage([conversation], { unreadCount: 0 }),
      'GET /conversations/conversation-1': conversation,
      'POST /conversations/conversation-1/read': conversation,
      [MESSAGES_ROUTE]: buildPage([buildMessage(1)]),
      ...routes,
    },
  });
  // The socket's first connection refetches everything, which would hide a missing patch or refetch.
  await waitFor(() => expect(backend.listRequests('GET /me').length).toBeGreaterThan(1));
  openScreen('Thread', { id: conversation.id });
  await screen.findByText('9:32 AM');
  return backend;
}

/** Answers `message:send` with each of `refusals` in turn, and then accepts. Returns the received payloads. */
async function acknowledgeMessages(backend, refusals = []) {
  const payloads = [];
  function listenForMessages(socket) {
    socket.on('message:send', (payload, acknowledge) => {
      acknowledge(
        refusals[payloads.length] ?? {
          status: 201,
          message: buildMessage(2, { ...payload, sender: RESIDENT }),
        },
      );
      payloads.push(payload);
    });
  }
  listenForMessages(await backend.waitForSocket());
  backend.io.on('connection', listenForMessages);
  return payloads;
}

async function composeMessage(text) {
  await fillField('Message', text);
  await pressButton('Send');
}

describe('sending', () => {
  it('keeps a message pending until the network returns', async () => {
    await acknowledgeMessages(await renderThread());
    act(() => setNetworkConnected(false));
    await composeMessage('Hello');
    await screen.findByText('Pending');

    act(() => setNetworkConnected(true));

    expect(await screen.findByText('9:32 AM · Sent')).toBeVisible();
  });

  it('sends a failed message again under the same id on Retry', async () => {
    const refusal = { status: 409, error: { code: 'conversation_closed', message: 'Closed.' } };
    const payloads = await acknowledgeMessages(await renderThread(), [refusal]);
    await composeMessage('Hello');

    await pressButton('Retry');

    await screen.findByText('9:32 AM · Sent');
    expect(payloads).toEqual([payloads[0], payloads[0]]);
  });

  it('sends again without a Retry after a 401 acknowledgement', async () => {
    const refusal = { status: 401, error: { code: 'unauthenticated', message: 'Please sign in again.' } };
    await acknowledgeMessages(await renderThread(), [refusal]);

    await composeMessage('Hello');

    expect(await screen.findByText('9:32 AM · Sent')).toBeVisible();
  });
});

describe('receiving', () => {
  it('marks a message that arrives as read', async () => {
    const backend = await renderThread();

    await backend.emitEvent('message:new', buildMessage(2));

    expect((await waitForRequest(backend, 'POST /conversations/conversation-1/read')).body).toEqual({
      sequence: 2,
    });
  });

  it('fetches the messages in a sequence gap', async () => {
    const backend = await renderThread();
    backend.setRoute(MESSAGES_ROUTE, buildPage([buildMessage(3), buildMessage(2), buildMessage(1)]));

    await backend.emitEvent('message:new', buildMessage(3));

    expect(await screen.findByText('Text 2')).toBeVisible();
  });

  it('keeps a message that arrives during a refetch', async () => {
    const backend = await renderThread();
    const refetchStart = new Promise((resolveStart) =>
      backend.setRoute(MESSAGES_ROUTE, () => new Promise(resolveStart)),
    );
    await backend.emitEvent('message:new', buildMessage(3));
    const finishRefetch = await refetchStart;
    await backend.emitEvent('message:new', buildMessage(4));
    await screen.findByText('Text 4');

    finishRefetch(buildPage([buildMessage(3), buildMessage(2), buildMessage(1)]));

    await screen.findByText('Text 2');
    expect(screen.getByText('Text 4')).toBeVisible();
  });

  it('loads the earlier page on request', async () => {
    const listMessages = ({ query }) =>
      query.cursor ? buildPage([buildMessage(1)]) : buildPage([buildMessage(2)], { nextCursor: 'earlier' });
    await renderThread({ routes: { [MESSAGES_ROUTE]: listMessages } });

    await pressButton('Load more');

    expect(await screen.findByText('Text 1')).toBeVisible();
  });

  it('names the sender in a group', async () => {
    await renderThread({ conversation: buildConversation({ type: 'group', name: 'Book club', peer: null }) });

    expect(await screen.findByText('Sam Okafor')).toBeVisible();
  });
});

describe('rendering', () => {
  it('re-renders no earlier bubble for a new message', async () => {
    const backend = await renderThread();
    // The list mounts its rows from the bottom up, so the bubble can appear after its timestamp.
    await screen.findByText('Text 1');
    AppText.mockClear();

    await backend.emitEvent('message:new', buildMessage(2));
    await screen.findByText('Text 2');

    const bubbleProps = AppText.mock.calls.map(([props]) => props).filter((props) => props.selectable);
    expect(bubbleProps.map((props) => props.children)).toEqual(['Text 2']);
  });

  it('does not re-render the list while the user types', async () => {
    await renderThread();
    NextPageStatus.mockClear();

    await fillField('Message', 'Hello');

    expect(NextPageStatus).not.toHaveBeenCalled();
  });
});

describe('a closed conversation', () => {
  it('offers the plain conversation when the listing is sold', async () => {
    const backend = await renderThread({ conversation: buildConversation({ closedReason: 'listing_sold' }) });

    await pressButton('Message Sam directly');

    expect((await waitForRequest(backend, 'POST /conversations')).body).toEqual({ memberIds: [NEIGHBOR.id] });
  });

  it('gets its composer back after unblocking', async () => {
    const backend = await renderThread({
      conversation: buildConversation({ closedReason: 'blocked' }),
      routes: { 'DELETE /blocks/user-sam': {} },
    });
    backend.setRoute('GET /conversations/conversation-1', buildConversation());

    await pressButton('Unblock Sam');

    expect(await screen.findByLabelText('Message')).toBeVisible();
  });
});
