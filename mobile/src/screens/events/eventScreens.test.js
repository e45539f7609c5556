import { fireEvent, screen } from '@testing-library/react-native';
import { addHours } from 'date-fns';
import { buildErrorResponse, buildPage } from '../../../test/fakeBackend';
import { fillField, pressButton, renderApp, waitForRequest } from '../../../test/renderApp';
import { MANAGER, RESIDENT } from '../../../test/userFixtures';

const EVENT = {
  id: 'event-1',
  title: 'Winter social',
  place: 'Lounge',
  scene: 'party',
  description: null,
  start: addHours(new Date(), 24).toISOString(),
  end: addHours(new Date(), 26).toISOString(),
  capacity: 6,
  rsvpCount: 4,
  revision: 4,
  isAttending: false,
  cancelledAt: null,
};

function renderEvent({ user = RESIDENT, event = EVENT, routes } = {}) {
  return renderApp({
    user,
    screenName: 'Event',
    params: { id: event.id },
    routes: { 'GET /events/event-1': event, ...routes },
  });
}

describe('EventsScreen', () => {
  function renderEvents(routes) {
    return renderApp({
      screenName: 'Tabs',
      params: { screen: 'Community', params: { screen: 'Events' } },
      routes,
    });
  }

  it('sends an RSVP from the card', async () => {
    await renderEvents({ 'GET /events': buildPage([EVENT]), 'PUT /events/event-1/rsvp': EVENT });

    await pressButton('RSVP to Winter social');

    expect(await screen.findByText('See you there!')).toBeOnTheScreen();
  });

  it('switches to past events', async () => {
    await renderEvents({ 'GET /events': ({ query }) => buildPage(query.period === 'past' ? [] : [EVENT]) });

    await pressButton('See past events');

    expect(await screen.findByText('No past events')).toBeVisible();
  });

  it('offers a resident no create button', async () => {
    await renderEvents({ 'GET /events': buildPage([]) });

    await screen.findByText('Nothing planned yet');

    expect(screen.queryByText('New event')).toBeNull();
  });
});

describe('EventScreen', () => {
  it('disables the button of a full event', async () => {
    await renderEvent({ event: { ...EVENT, rsvpCount: 6 } });

    expect(await screen.findByRole('button', { name: 'Event full' })).toBeDisabled();
  });

  it('shows "Event full" when the server refuses the RSVP', async () => {
    const refusal = buildErrorResponse(409, { code: 'event_full', message: 'Event full' });
    await renderEvent({ routes: { 'PUT /events/event-1/rsvp': refusal } });

    await pressButton('RSVP to Winter social');

    expect(await screen.findByText('Event full')).toBeOnTheScreen();
  });

  it('withdraws an RSVP after confirmation', async () => {
    await renderEvent({
      event: { ...EVENT, isAttending: true },
      routes: { 'DELETE /events/event-1/rsvp': {} },
    });

    await pressButton('Can’t make it');
    await pressButton('Give up my spot');

    expect(await screen.findByText('RSVP withdrawn')).toBeOnTheScreen();
  });

  it('offers no RSVP for a cancelled event', async () => {
    await renderEvent({ event: { ...EVENT, cancelledAt: new Date() } });

    await screen.findByText('This event was cancelled.');

    expect(screen.queryByText('RSVP')).toBeNull();
  });

  it('opens the attendees for a manager', async () => {
    const attendees = buildPage([{ ...RESIDENT, respondedAt: new Date() }]);
    await renderEvent({ user: MANAGER, routes: { 'GET /events/event-1/attendees': attendees } });

    await pressButton('4 people going');

    expect(await screen.findByText('Maya Chen')).toBeVisible();
  });

  it('cancels the event after confirmation', async () => {
    await renderEvent({ user: MANAGER, routes: { 'POST /events/event-1/cancel': EVENT } });

    await pressButton('Cancel event');
    await pressButton('Yes, cancel it');

    expect(await screen.findByText('Event cancelled')).toBeOnTheScreen();
  });
});

describe('EventFormScreen', () => {
  it('sends a cleared capacity as null', async () => {
    const { backend } = await renderEvent({ user: MANAGER, routes: { 'PATCH /events/event-1': EVENT } });
    await pressButton('Edit event');
    await fillField('Number of spots', '');

    await pressButton('Save changes');

    expect((await waitForRequest(backend, 'PATCH /events/event-1')).body.capacity).toBeNull();
  });

  it('sends the chosen scene', async () => {
    const { backend } = await renderEvent({ user: MANAGER, routes: { 'PATCH /events/event-1': EVENT } });
    await pressButton('Edit event');
    fireEvent.press(await screen.findByRole('radio', { name: 'Kitchen' }));

    await pressButton('Save changes');

    expect((await waitForRequest(backend, 'PATCH /events/event-1')).body.scene).toBe('kitchen');
  });

  it('opens the event after publishing it', async () => {
    const routes = { 'POST /events': EVENT, 'GET /events/event-1': EVENT };
    await renderApp({ user: MANAGER, screenName: 'EventForm', routes });
    await fillField('Title', 'Winter social');
    await fillField('Place', 'Lounge');

    await pressButton('Publish event');

    expect(await screen.findByText('2 spots left')).toBeVisible();
  });
});
