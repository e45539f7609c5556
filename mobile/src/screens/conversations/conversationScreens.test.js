import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { buildConversation, buildMessage, NEIGHBOR } from '../../../test/conversationFixtures';
import { buildPage } from '../../../test/fakeBackend';
import { fillField, openScreen, pressButton, renderApp, waitForRequest } from '../../../test/renderApp';

const GROUP = buildConversation({ type: 'group', name: 'Book club', peer: null });

describe('ConversationsScreen', () => {
  async function renderList(unreadCount) {
    const { backend } = await renderApp({
      routes: { 'GET /conversations': buildPage([buildConversation({ unreadCount })], { unreadCount }) },
    });
    await waitFor(() => expect(backend.listRequests('GET /me').length).toBeGreaterThan(1));
    openScreen('Tabs', { screen: 'Community', params: { screen: 'Messages' } });
    await screen.findByText('Text 1');
    return backend;
  }

  it('counts a message that is delivered twice once', async () => {
    const backend = await renderList(0);

    await backend.emitEvent('message:new', buildMessage(2));
    await backend.emitEvent('message:new', buildMessage(2));
    await backend.emitEvent('message:new', buildMessage(3));

    await screen.findByText('Text 3');
    expect(screen.getByText('Messages · 2')).toBeVisible();
  });

  it('clears the count when another device reads the conversation', async () => {
    const backend = await renderList(1);

    await backend.emitEvent('message:state', {
      conversationId: 'conversation-1',
      sequence: 1,
      state: 'read',
    });

    expect(await screen.findByText('Messages')).toBeVisible();
  });

  it('fetches the conversation of a message that is not listed', async () => {
    const backend = await renderList(0);
    backend.setRoute(
      'GET /conversations',
      buildPage([{ ...GROUP, id: 'conversation-2' }], { unreadCount: 1 }),
    );

    await backend.emitEvent('message:new', buildMessage(1, { conversationId: 'conversation-2' }));

    expect(await screen.findByText('Book club')).toBeVisible();
  });
});

describe('NewConversationScreen', () => {
  const routes = { 'GET /neighbors': ({ query }) => buildPage(query.search ? [] : [NEIGHBOR]) };

  it('opens the thread with the chosen neighbor', async () => {
    const conversation = buildConversation();
    await renderApp({
      screenName: 'NewConversation',
      routes: {
        ...routes,
        'POST /conversations': conversation,
        'GET /conversations/conversation-1': conversation,
      },
    });

    await pressButton(/Sam Okafor/);

    expect(await screen.findByLabelText('Message')).toBeVisible();
  });

  it('reports a search without matches', async () => {
    await renderApp({ screenName: 'NewConversation', routes });

    await fillField('Search neighbors', 'Zebediah');

    expect(await screen.findByText('No matches')).toBeVisible();
  });

  it('creates a named group of the chosen people', async () => {
    const { backend } = await renderApp({ screenName: 'NewConversation', routes });
    await pressButton(/New group/);
    fireEvent.press(await screen.findByRole('checkbox', { name: /Sam Okafor/ }));
    await pressButton('Next');
    await fillField('Group name', 'Book club');

    await pressButton('Create group');

    expect((await waitForRequest(backend, 'POST /conversations')).body).toEqual({
      name: 'Book club',
      memberIds: [NEIGHBOR.id],
    });
  });
});

describe('ConversationDetailsScreen', () => {
  function renderDetails(conversation, routes) {
    return renderApp({
      screenName: 'ConversationDetails',
      params: { id: conversation.id },
      routes: { 'GET /conversations/conversation-1': conversation, ...routes },
    });
  }

  it('leaves a group after confirmation', async () => {
    await renderDetails(GROUP, { 'POST /conversations/conversation-1/leave': {} });

    await pressButton('Leave group');
    await pressButton('Leave');

    expect(await screen.findByText('You left the group')).toBeOnTheScreen();
  });

  it('renames a group', async () => {
    const { backend } = await renderDetails(GROUP);
    await pressButton('Rename group');
    await fillField('Group name', 'Film club');

    await pressButton('Save name');

    expect((await waitForRequest(backend, 'PATCH /conversations/conversation-1')).body).toEqual({
      name: 'Film club',
    });
  });

  it('blocks the other person after confirmation', async () => {
    await renderDetails(buildConversation(), { 'PUT /blocks/user-sam': {} });

    await pressButton(/Block Sam Okafor/);
    await pressButton('Block');

    expect(await screen.findByText('Sam Okafor is blocked')).toBeOnTheScreen();
  });
});

describe('BlockedPeopleScreen', () => {
  it('removes a person who is unblocked', async () => {
    const { backend } = await renderApp({
      screenName: 'BlockedPeople',
      routes: { 'GET /blocks': buildPage([{ id: NEIGHBOR.id, person: NEIGHBOR }]) },
    });
    backend.setRoute('DELETE /blocks/user-sam', () => backend.setRoute('GET /blocks', buildPage([])));

    await pressButton('Unblock Sam Okafor');

    expect(await screen.findByText('No one is blocked')).toBeVisible();
  });
});
