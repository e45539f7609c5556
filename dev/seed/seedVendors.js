const VENDORS = [
  {
    name: 'Juniper Coffee & Bakery',
    category: 'Food & drink',
    description: 'Sourdough, pastries and espresso on the corner. Open daily from 6:30 AM to 5 PM.',
    dealText: '15% off everything before 10 AM',
    promoCode: 'ALDER15',
    contactUrl: 'juniper.example.com',
  },
  {
    name: 'Trattoria Lucia',
    category: 'Food & drink',
    description: 'Fresh pasta and wood-fired pizza, two blocks away. Closed on Mondays.',
    dealText: 'Free delivery and dessert over $40',
    contactUrl: '(212) 555-0142',
  },
  {
    name: 'Crisp Laundry',
    category: 'Cleaning',
    description:
      'Wash, fold and dry cleaning. Leave your bag at the desk by 9 AM and get it back the next day.',
    dealText: '$10 off your first two pickups',
    promoCode: 'CRISP10',
    contactUrl: 'crisp.example.com',
  },
  {
    name: 'Northside Strength',
    category: 'Fitness',
    description: 'A neighborhood gym with small classes, yoga and a sauna.',
    dealText: 'First month free, no joining fee',
    promoCode: 'NEIGHBOR',
    contactUrl: 'northside.example.com/join',
  },
  {
    name: 'Good Dog Walkers',
    category: 'Pets',
    description: 'Insured walkers and cat sitters who already know the building.',
    dealText: 'Your first three walks for $30',
    promoCode: 'WOOF30',
    contactUrl: 'hello@gooddog.example.com',
  },
  {
    name: 'Brush & Level',
    category: 'Home services',
    description: 'Painting, shelves, TV mounting and furniture assembly.',
    dealText: '10% off labor on weekdays',
    contactUrl: '(212) 555-0167',
  },
  {
    name: 'Two Rivers Moving',
    category: 'Moving',
    description: 'Local moves and storage. Their insurance certificate is on file with management.',
    contactUrl: '(212) 555-0188',
  },
  {
    name: 'Fern & Fir',
    category: 'Shopping',
    description: 'Flowers, house plants and holiday trees.',
    dealText: 'Free tree delivery in December',
    contactUrl: 'fernandfir.example.com',
    active: false,
  },
];

export async function seedVendors({ requestAs }) {
  for (const vendor of VENDORS) {
    await requestAs('dana', 'POST /vendors', vendor);
  }
}
