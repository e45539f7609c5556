import { addHours, addMinutes, min, startOfHour, subHours } from 'date-fns';

// `startHours` is relative to the current hour, so the desk has work whenever the demo starts.
const VISITS = [
  { host: 'maya', name: 'Lin Chen', startHours: -148, durationHours: 5, outcome: 'checkIn' },
  {
    host: 'maya',
    name: 'Furniture delivery',
    type: 'delivery',
    startHours: -78,
    durationHours: 3,
    outcome: 'checkIn',
  },
  { host: 'maya', name: 'Chris Novak', startHours: -50, durationHours: 2, outcome: 'cancel' },
  { host: 'maya', name: 'Dry cleaning', type: 'delivery', startHours: -28, durationHours: 2 },
  { host: 'ruth', name: 'Miriam Abramson', startHours: -6, durationHours: 7, outcome: 'checkIn' },
  { host: 'kenji', name: 'Piano tuner', startHours: -4, durationHours: 2, outcome: 'checkIn' },
  {
    host: 'amara',
    name: 'Flower delivery',
    type: 'delivery',
    startHours: -3,
    durationHours: 2,
    outcome: 'checkIn',
  },
  { host: 'priya', name: 'Ana Sousa', startHours: -1, durationHours: 5 },
  { host: 'sam', name: 'Grocery delivery', type: 'delivery', startHours: 0, durationHours: 2 },
  {
    host: 'maya',
    name: 'Jordan Lee',
    startHours: 0,
    durationHours: 4,
    note: 'Please send them up to the roof',
  },
  { host: 'elena', name: 'Tom Weiss', startHours: 2, durationHours: 3 },
  { host: 'theo', name: 'Dinner delivery', type: 'delivery', startHours: 3, durationHours: 1 },
  {
    host: 'maya',
    name: 'Lin Chen',
    startHours: 44,
    durationHours: 5,
    note: 'My mother. She may need a hand with bags.',
  },
];

export async function seedVisitors({ now, requestAs, setClock }) {
  for (const { host, type = 'guest', name, note, startHours, durationHours, outcome } of VISITS) {
    const windowStart = addHours(startOfHour(now), startHours);
    const windowEnd = addHours(windowStart, durationHours);
    setClock(subHours(min([windowStart, now]), 3));
    const visitor = await requestAs(host, 'POST /visitors', { name, type, note, windowStart, windowEnd });

    if (outcome === 'cancel') {
      await requestAs(host, `POST /visitors/${visitor.id}/cancel`);
    } else if (outcome === 'checkIn') {
      setClock(addMinutes(windowStart, 12));
      await requestAs('grace', `POST /visitors/${visitor.id}/check-in`);
    }
  }
}
