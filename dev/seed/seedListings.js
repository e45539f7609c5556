import { addMinutes, subHours } from 'date-fns';

const LISTINGS = [
  {
    seller: 'maya',
    ageHours: 290,
    isSold: true,
    title: 'Oak bookshelf',
    priceCents: 4500,
    condition: 'used',
    description: 'Three shelves, 32 inches wide. One small ring mark on top.',
    illustrations: ['bookshelf'],
  },
  {
    seller: 'ruth',
    ageHours: 200,
    title: 'Folding step stool',
    priceCents: 1250,
    condition: 'used',
    description:
      'Two steps, and folds flat enough to fit beside the fridge. My daughter bought me a taller one.',
    illustrations: [],
  },
  {
    seller: 'marco',
    ageHours: 170,
    title: 'Concert tickets, any show',
    priceCents: 40_000,
    condition: 'new',
    description: 'A friend can get seats for anything. Payment up front by wire transfer, no refunds.',
    illustrations: ['tickets'],
    reasonsByReporter: { ruth: 'Scam or misleading', theo: 'Scam or misleading' },
  },
  {
    seller: 'zoe',
    ageHours: 140,
    title: 'Moving boxes',
    priceCents: 0,
    condition: 'used',
    description: 'About 20 sturdy boxes and a roll of bubble wrap. Take some or take them all.',
    illustrations: ['moving-boxes'],
  },
  {
    seller: 'kenji',
    ageHours: 120,
    title: 'Acoustic guitar',
    priceCents: 9500,
    condition: 'like_new',
    description: 'Full size, with new strings, a soft case and a tuner. I am sticking to the piano.',
    illustrations: ['guitar'],
  },
  {
    seller: 'maya',
    ageHours: 96,
    title: 'Espresso machine',
    priceCents: 8000,
    condition: 'used',
    description:
      'Two years old and just descaled. Comes with a tamper and a milk jug. Try a cup before you buy.',
    illustrations: ['espresso-machine'],
  },
  {
    seller: 'elena',
    ageHours: 72,
    title: 'Ceramic table lamp',
    priceCents: 3500,
    condition: 'new',
    description: 'A wedding gift that we got twice. 18 inches tall with a linen shade, still in its box.',
    illustrations: ['lamp'],
  },
  {
    seller: 'priya',
    ageHours: 26,
    title: 'Snake plant',
    priceCents: 0,
    condition: 'used',
    description: 'It has outgrown our windowsill. Happy in low light with water twice a month. Pot included.',
    illustrations: ['snake-plant'],
  },
  {
    seller: 'theo',
    ageHours: 5,
    title: 'City bike, 54 cm',
    priceCents: 21_000,
    condition: 'used',
    description:
      'Seven speeds, with new tires and brake pads last fall. It is in the bike room if you want a test ride.',
    illustrations: ['bike'],
  },
  {
    seller: 'sam',
    ageHours: 2,
    title: 'Velvet armchair',
    priceCents: 12_000,
    condition: 'like_new',
    description:
      'Forest green velvet with walnut legs, bought last spring. No pets, no stains. 31 inches wide, so it fits in the elevator, and I can help carry it.',
    illustrations: ['armchair', 'armchair-side', 'armchair-room'],
  },
];

export async function seedListings({ now, requestAs, setClock, uploadIllustration }) {
  for (const { seller, ageHours, illustrations, isSold, reasonsByReporter = {}, ...details } of LISTINGS) {
    const createdAt = subHours(now, ageHours);
    setClock(createdAt);
    const photoIds = await Promise.all(
      illustrations.map((name) => uploadIllustration(seller, `listing-${name}`)),
    );
    const { id } = await requestAs(seller, 'POST /listings', { ...details, photoIds });

    setClock(addMinutes(createdAt, 90));
    if (isSold) {
      await requestAs(seller, `POST /listings/${id}/mark-sold`);
    }
    for (const [reporter, reason] of Object.entries(reasonsByReporter)) {
      await requestAs(reporter, 'POST /reports', { targetType: 'listing', targetId: id, reason });
    }
  }
}
