import { fillField, getText, openScreen, pressButton, setOffline } from '../support/actions.js';
import { captureScreen, LONG_NAME } from '../support/captureScreen.js';
import { test } from '../support/fixtures.js';
import { testListStates } from '../support/listStates.js';

function openEvents(page) {
  return openScreen(page, 'Tabs', { screen: 'Community', params: { screen: 'Events' } });
}

test('resident events', async ({ openApp }) => {
  const page = await openApp('maya');
  await openEvents(page);
  await captureScreen(page, 'events/upcoming', { readyText: 'Event full', includeNarrow: true });
  await getText(page, 'Neighbors’ social').click();
  await captureScreen(page, 'events/detail', { readyText: 'About' });
  await pressButton(page, 'RSVP to Neighbors’ social');
  await captureScreen(page, 'events/detail-going', { readyText: 'You’re going', includeNarrow: true });
  await pressButton(page, 'Back');
  await getText(page, 'Pasta workshop').click();
  await captureScreen(page, 'events/detail-full', { readyText: 'About' });
  await pressButton(page, 'Back');
  await pressButton(page, 'See past events');
  await captureScreen(page, 'events/past', { readyText: 'Board game night' });
  await getText(page, 'Welcome breakfast').click();
  await captureScreen(page, 'events/detail-ended', { readyText: 'This event has ended.' });
  await setOffline(page, true);
  await captureScreen(page, 'events/detail-offline', { readyText: 'Offline' });
});

test('manager events', async ({ openApp }) => {
  const page = await openApp('dana');
  await openEvents(page);
  await captureScreen(page, 'events/manager-list', { readyText: 'New event' });
  await getText(page, 'Morning yoga').click();
  await captureScreen(page, 'events/manager-detail', { readyText: 'About' });
  await getText(page, '5 people going').click();
  await captureScreen(page, 'events/manager-attendees', { readyText: 'Amara Diallo' });
  await pressButton(page, 'Back');
  await pressButton(page, 'Edit event');
  await fillField(page, 'Number of spots', '3');
  await pressButton(page, 'Save changes');
  await captureScreen(page, 'events/form-capacity', {
    readyText: '5 people are already going. Allow at least that many.',
  });
});

test('new event', async ({ openApp }) => {
  const page = await openApp('dana');
  await openScreen(page, 'EventForm');
  await captureScreen(page, 'events/form', { readyText: 'Publish event' });
  await fillField(page, 'Title', LONG_NAME);
  await fillField(page, 'Place', 'Roof terrace');
  await pressButton(page, 'Publish event');
  await pressButton(page, 'Cancel event');
  await pressButton(page, 'Yes, cancel it');
  await captureScreen(page, 'events/manager-cancelled', {
    readyText: 'This event was cancelled.',
    includeNarrow: true,
  });
});

testListStates({
  name: 'events/list',
  personKey: 'dana',
  pathname: '/events',
  emptyText: 'Nothing planned yet',
  openList: openEvents,
});
