import { addHours, subHours } from 'date-fns';

// Oldest first, so that numbers follow the dates. A step's `afterHours` counts from the request's creation.
const REQUESTS = [
  {
    resident: 'maya',
    ageHours: 530,
    input: { category: 'hvac', description: 'The bedroom radiator knocks loudly when the heat comes on.' },
    steps: [
      { afterHours: 2.3, actor: 'luis', status: 'in_progress' },
      { afterHours: 3.1, actor: 'luis', text: 'I bled the radiator and replaced the vent.' },
      { afterHours: 3.2, actor: 'luis', status: 'completed' },
      { afterHours: 20, actor: 'maya', text: 'Quiet all night. Thank you!' },
    ],
  },
  {
    resident: 'maya',
    ageHours: 220,
    input: { category: 'electrical', description: 'The bathroom outlet has no power.' },
    steps: [{ afterHours: 0.4, actor: 'maya', status: 'cancelled' }],
  },
  {
    resident: 'theo',
    ageHours: 170,
    input: { category: 'plumbing', description: 'The shower drains very slowly.' },
    steps: [
      { afterHours: 21.2, actor: 'luis', status: 'in_progress' },
      { afterHours: 22.1, actor: 'luis', status: 'completed' },
    ],
  },
  {
    resident: 'sam',
    ageHours: 98,
    input: { category: 'appliance', description: 'The dishwasher stops mid-cycle and shows E24.' },
    steps: [
      { afterHours: 2.6, actor: 'luis', status: 'in_progress' },
      { afterHours: 3.3, actor: 'luis', status: 'on_hold' },
      { afterHours: 3.4, actor: 'luis', text: 'It needs a new drain pump. I have ordered one.' },
    ],
  },
  {
    resident: 'maya',
    ageHours: 55.1,
    illustrations: ['leaking-tap', 'wet-cabinet'],
    input: {
      category: 'plumbing',
      priority: 'urgent',
      description: 'The kitchen tap leaks at the base and water pools in the cabinet below.',
    },
    steps: [
      { afterHours: 2.3, actor: 'luis', status: 'in_progress' },
      { afterHours: 2.9, actor: 'luis', status: 'on_hold' },
      { afterHours: 48.8, actor: 'luis', status: 'in_progress' },
      { afterHours: 48.9, actor: 'luis', text: 'The part arrived. I will be up to fit it shortly.' },
    ],
  },
  {
    resident: 'elena',
    ageHours: 29,
    input: { category: 'other', description: 'The balcony door does not latch.', entryAllowed: false },
    steps: [
      { afterHours: 0.1, actor: 'elena', text: 'Please knock first. The baby naps after lunch.' },
      { afterHours: 24.5, actor: 'grace', status: 'in_progress' },
    ],
  },
  {
    resident: 'priya',
    ageHours: 20,
    input: { category: 'electrical', description: 'The hallway light flickers, even with a new bulb.' },
  },
  {
    resident: 'maya',
    ageHours: 4.2,
    input: {
      category: 'appliance',
      description: 'The seal on the fridge door is coming loose.',
      entryAllowed: false,
    },
  },
  {
    resident: 'ruth',
    filedBy: 'grace',
    ageHours: 0.6,
    illustrations: ['cold-radiator'],
    input: {
      category: 'hvac',
      priority: 'urgent',
      description: 'No heat in the living room. The radiator is cold with the valve fully open.',
    },
  },
];

export async function seedRequests({ now, people, requestAs, setClock, uploadIllustration }) {
  for (const { resident, filedBy = resident, ageHours, illustrations = [], input, steps = [] } of REQUESTS) {
    const createdAt = subHours(now, ageHours);
    setClock(createdAt);
    const photoIds = await Promise.all(illustrations.map((name) => uploadIllustration(filedBy, name)));
    const body = { entryAllowed: true, residentId: people[resident].id, photoIds, ...input };
    const { id } = await requestAs(filedBy, 'POST /requests', body);

    for (const { afterHours, actor, status, text } of steps) {
      setClock(addHours(createdAt, afterHours));
      if (status) {
        await requestAs(actor, `POST /requests/${id}/status`, { status });
      } else {
        await requestAs(actor, `POST /requests/${id}/comments`, { text });
      }
    }
  }
}
