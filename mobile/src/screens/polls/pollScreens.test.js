import { act, fireEvent, screen } from '@testing-library/react-native';
import { addDays } from 'date-fns';
import { buildPage } from '../../../test/fakeBackend';
import { setNetworkConnected } from '../../../test/fakeNetwork';
import {
  fillField,
  openScreen,
  pressButton,
  renderApp,
  restartApp,
  waitForRequest,
} from '../../../test/renderApp';
import { MANAGER } from '../../../test/userFixtures';

const POLLS_SECTION = { screen: 'Community', params: { screen: 'Polls' } };

function buildPoll({ votes = [null, null], ...overrides } = {}) {
  return {
    id: 'poll-1',
    question: 'When should the gym open?',
    options: [
      { id: 'option-1', text: '5 AM', votes: votes[0] },
      { id: 'option-2', text: '6 AM', votes: votes[1] },
    ],
    totalVotes: null,
    closesAt: addDays(new Date(), 2).toISOString(),
    hasVoted: false,
    isClosed: false,
    ...overrides,
  };
}

async function renderPolls(poll, user) {
  const app = await renderApp({
    user,
    screenName: 'Tabs',
    params: structuredClone(POLLS_SECTION),
    routes: { 'GET /polls': buildPage([poll]) },
  });
  await screen.findByText(poll.question);
  return app;
}

async function voteFor(optionText) {
  fireEvent.press(screen.getByRole('radio', { name: optionText }));
  await pressButton('Vote');
}

describe('PollsScreen', () => {
  it('still marks the chosen option after a restart', async () => {
    const app = await renderPolls(buildPoll());
    const votedPoll = buildPoll({ votes: [3, 1], totalVotes: 4, hasVoted: true });
    app.backend.setRoute('POST /polls/poll-1/votes', () => {
      app.backend.setRoute('GET /polls', buildPage([votedPoll]));
      return votedPoll;
    });
    await voteFor('5 AM');
    await screen.findByText('Your vote is in');

    await restartApp(app);
    openScreen('Tabs', structuredClone(POLLS_SECTION));

    expect(await screen.findByLabelText('5 AM · 75% · 3 votes · Your vote')).toBeVisible();
  });

  it('refuses a vote offline without a request', async () => {
    const { backend } = await renderPolls(buildPoll());
    act(() => setNetworkConnected(false));

    await voteFor('5 AM');

    expect(await screen.findByText('No connection. Check your network and try again.')).toBeOnTheScreen();
    expect(backend.listRequests('POST /polls/poll-1/votes')).toEqual([]);
  });

  it('shows 0% for a poll that closed without votes', async () => {
    await renderPolls(buildPoll({ votes: [0, 0], totalVotes: 0, isClosed: true }));

    expect(screen.getAllByText('0%')).toHaveLength(2);
  });

  it('marks the leading option when the phone holds no choice', async () => {
    await renderPolls(buildPoll({ votes: [1, 3], totalVotes: 4, isClosed: true }));

    expect(screen.getByLabelText('6 AM · 75% · 3 votes · Most votes')).toBeVisible();
  });

  it('marks no leading option when there are no votes', async () => {
    await renderPolls(buildPoll({ votes: [0, 0], totalVotes: 0, isClosed: true }));

    expect(screen.queryByLabelText(/Most votes/)).toBeNull();
  });

  it('offers a resident no manager action', async () => {
    await renderPolls(buildPoll());

    expect(screen.queryByRole('button', { name: /New poll|Manage poll/ })).toBeNull();
  });

  it('lets a manager close voting', async () => {
    const { backend } = await renderPolls(buildPoll(), MANAGER);
    backend.setRoute('POST /polls/poll-1/close', buildPoll({ isClosed: true }));

    await pressButton(/Manage poll/);
    await pressButton('Close voting now');
    await pressButton('Close voting');

    expect(await screen.findByText('Voting closed')).toBeOnTheScreen();
  });
});

describe('PollFormScreen', () => {
  async function renderFilledForm([firstOption, secondOption]) {
    const app = await renderApp({ user: MANAGER, screenName: 'PollForm' });
    await fillField('Question', 'Which day?');
    await fillField('Option 1', firstOption);
    await fillField('Option 2', secondOption);
    return app;
  }

  it('publishes the options that remain after a removal', async () => {
    const { backend } = await renderFilledForm(['Monday', 'Tuesday']);
    await pressButton('Add option');
    await fillField('Option 3', 'Friday');
    await pressButton('Remove option 1');

    await pressButton('Publish poll');

    expect((await waitForRequest(backend, 'POST /polls')).body.options).toEqual(['Tuesday', 'Friday']);
  });

  it('refuses equal options', async () => {
    await renderFilledForm(['Monday', 'monday']);

    await pressButton('Publish poll');

    expect(await screen.findByText('Make each option different.')).toBeVisible();
  });

  it('offers no seventh option', async () => {
    await renderFilledForm(['Monday', 'Tuesday']);

    for (let optionCount = 2; optionCount < 6; optionCount += 1) {
      await pressButton('Add option');
    }

    expect(screen.queryByRole('button', { name: 'Add option' })).toBeNull();
  });
});
