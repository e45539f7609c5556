import { addMinutes, subHours } from 'date-fns';

// In the order in which they read. Maya is late, so that she has something new.
const READER_KEYS = [
  'luis',
  'grace',
  'ruth',
  'priya',
  'theo',
  'elena',
  'amara',
  'sam',
  'maya',
  'kenji',
  'omar',
  'zoe',
];

const UPDATES = [
  {
    title: 'Thank you for a lovely year',
    body: 'From all of us at the desk and in the workshop: thank you for the cards, the cookies and your patience during the lobby repaint.',
    dayOffset: -16,
    readerCount: 12,
  },
  {
    title: 'Compost collection has started',
    body: 'There is now a green bin in the recycling room on P1. It takes food scraps, coffee grounds and plant trimmings.\n\nPlease use paper or compostable bags. Free kitchen caddies are at the front desk.',
    illustration: 'update-recycling',
    dayOffset: -9,
    readerCount: 12,
  },
  {
    title: 'Window cleaning next week',
    body: 'A crew will clean the outside of every window from Monday to Wednesday, 9 AM to 4 PM, working down from floor 14.\n\nPlease keep your windows closed and bring in anything on the sills. No one needs to enter your home.',
    dayOffset: -3,
    readerCount: 11,
  },
  {
    title: 'New bike racks on P1',
    body: 'We have added 24 spaces next to the elevator lobby, four of them wide enough for cargo bikes. There is a pump and a repair stand too.\n\nSpaces are free. Pick up a tag for your bike at the front desk.',
    illustration: 'update-bike-racks',
    dayOffset: -1,
    readerCount: 9,
  },
  {
    title: 'Water off on floors 10–14',
    body: 'A valve on the upper riser has failed, so hot and cold water are off on floors 10 to 14. The plumber is here and expects the repair to take about four hours.\n\nThe restrooms by the lounge are open, and the front desk has bottled water. When the water is back, run the cold tap for a minute.',
    urgent: true,
    ageHours: 2,
    readerCount: 7,
  },
];

export async function seedUpdates({ now, requestAs, uploadIllustration, setClock, getLocalTime }) {
  for (const { title, body, urgent, illustration, dayOffset, ageHours, readerCount } of UPDATES) {
    const createdAt = ageHours ? subHours(now, ageHours) : getLocalTime(dayOffset, '10:15');
    setClock(createdAt);
    const imageId = illustration && (await uploadIllustration('dana', illustration));
    const update = await requestAs('dana', 'POST /updates', { title, body, urgent, imageId });

    setClock(addMinutes(createdAt, 40));
    for (const personKey of READER_KEYS.slice(0, readerCount)) {
      await requestAs(personKey, `POST /updates/${update.id}/read`);
    }
  }
}
