export const DEMO_PASSWORD = 'fanlight-demo';

/** By the key that seeds and tests use. The role defaults to resident, and the status to active. */
export const DEMO_PEOPLE = {
  dana: { name: 'Dana Whitfield', role: 'manager', phone: '+1 212 555 0101' },
  luis: { name: 'Luis Ortega', role: 'staff', phone: '+1 212 555 0102' },
  grace: { name: 'Grace Mensah', role: 'staff', phone: '+1 212 555 0103' },
  maya: { name: 'Maya Chen', unitLabel: '12B', phone: '+1 212 555 0111' },
  sam: { name: 'Sam Okafor', unitLabel: '7A', phone: '+1 212 555 0112', isUnitVisible: true },
  priya: { name: 'Priya Nair', unitLabel: '3C', phone: '+1 212 555 0113', isUnitVisible: true },
  elena: { name: 'Elena Rossi', unitLabel: '9D', phone: '+1 212 555 0114' },
  marco: { name: 'Marco Rossi', unitLabel: '9D' },
  theo: { name: 'Theo Lindqvist', unitLabel: '14A', phone: '+1 212 555 0116', isUnitVisible: true },
  amara: { name: 'Amara Diallo', unitLabel: '5B', phone: '+1 212 555 0117' },
  kenji: { name: 'Kenji Watanabe', unitLabel: '11C' },
  ruth: { name: 'Ruth Abramson', unitLabel: '2A', phone: '+1 212 555 0119', isUnitVisible: true },
  omar: { name: 'Omar Haddad', unitLabel: '8B', phone: '+1 212 555 0120' },
  zoe: { name: 'Zoë Martínez', unitLabel: '6D' },
  noah: { name: 'Noah Bennett', unitLabel: '4A', status: 'pending', accountAgeHours: 50 },
  ines: { name: 'Inês Carvalho', unitLabel: '10C', status: 'pending', accountAgeHours: 20 },
  wei: { name: 'Wei Chen', unitLabel: '12B', status: 'pending', accountAgeHours: 3 },
  victor: { name: 'Victor Hale', unitLabel: '13D', status: 'suspended' },
};

export const TEST_LOGINS = [
  { personKey: 'maya', description: 'Resident' },
  { personKey: 'sam', description: 'Resident' },
  { personKey: 'luis', description: 'Staff' },
  { personKey: 'dana', description: 'Manager' },
  { personKey: 'noah', description: 'Waiting for approval' },
];

export function getDemoEmail(personKey) {
  return `${personKey}@example.com`;
}
