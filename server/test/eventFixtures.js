import { addHours } from 'date-fns';
import { getSuccessBody, NOW } from './testServer.js';

export function buildEventInput(overrides = {}) {
  return {
    title: 'Winter social',
    place: 'Lounge',
    start: addHours(NOW, 7),
    end: addHours(NOW, 9),
    ...overrides,
  };
}

export function createEvent(manager, overrides) {
  return getSuccessBody(manager.client.post('/events', buildEventInput(overrides)));
}

export function createRsvp(user, event) {
  return getSuccessBody(user.client.put(`/events/${event.id}/rsvp`));
}
