import { addHours } from 'date-fns';

const HOURS_BETWEEN_RSVPS = 3;

// Days are offsets from today.
const EVENTS = [
  {
    title: 'Welcome breakfast',
    scene: 'kitchen',
    place: 'Lobby',
    description: 'Coffee and pastries to meet the neighbors who moved in this season.',
    schedule: { publishedDay: -30, day: -20, startTime: '08:30', endTime: '10:00' },
    attendees: ['ruth', 'zoe', 'omar', 'maya', 'kenji', 'amara'],
  },
  {
    title: 'Board game night',
    scene: 'lounge',
    place: 'Lounge',
    capacity: 12,
    schedule: { publishedDay: -16, day: -6, startTime: '19:00', endTime: '22:00' },
    attendees: ['theo', 'sam', 'marco', 'elena', 'priya'],
  },
  {
    title: 'Neighbors’ social',
    scene: 'party',
    place: 'Lounge',
    description:
      'Drinks, small plates and a playlist by the fourteenth floor. Bring a dish if you like, or just bring yourself. Children are welcome.',
    capacity: 14,
    schedule: { publishedDay: -9, day: 2, startTime: '19:00', endTime: '21:30' },
    attendees: ['priya', 'sam', 'elena', 'marco', 'ruth', 'theo', 'amara', 'zoe'],
  },
  {
    title: 'Pasta workshop',
    scene: 'kitchen',
    place: 'Kitchen',
    description: 'Elena from 9D shows how her grandmother made tagliatelle. Aprons and flour are on us.',
    capacity: 6,
    schedule: { publishedDay: -7, day: 6, startTime: '18:00', endTime: '20:00' },
    attendees: ['elena', 'marco', 'kenji', 'ruth', 'omar', 'priya'],
  },
  {
    title: 'Residents’ meeting',
    scene: 'meeting',
    place: 'Lobby',
    description: 'This year’s budget, the elevator works and your questions for management.',
    schedule: { publishedDay: -5, day: 12, startTime: '18:30', endTime: '19:30' },
    attendees: ['ruth', 'maya', 'omar', 'sam'],
  },
  {
    title: 'Morning yoga',
    scene: 'gym',
    place: 'Gym',
    description: 'A gentle hour for every level. Mats are provided.',
    capacity: 6,
    schedule: { publishedDay: -3, day: 4, startTime: '07:00', endTime: '08:00' },
    attendees: ['amara', 'zoe', 'priya', 'theo', 'kenji'],
  },
];

export async function seedEvents({ getLocalTime, requestAs, setClock }) {
  for (const { schedule, attendees, ...details } of EVENTS) {
    const publishedAt = getLocalTime(schedule.publishedDay, '10:00');
    setClock(publishedAt);
    const event = await requestAs('dana', 'POST /events', {
      ...details,
      start: getLocalTime(schedule.day, schedule.startTime),
      end: getLocalTime(schedule.day, schedule.endTime),
    });

    for (const [index, personKey] of attendees.entries()) {
      setClock(addHours(publishedAt, (index + 1) * HOURS_BETWEEN_RSVPS));
      await requestAs(personKey, `PUT /events/${event.id}/rsvp`);
    }
  }
}
