export const BUILDING = {
  name: 'The Alder',
  timeZone: 'America/New_York',
  currency: 'USD',
  deskPhone: '+1 212 555 0100',
};

export const RESIDENT = {
  id: '00000000-0000-4000-8000-000000000001',
  email: 'maya@example.com',
  name: 'Maya Chen',
  role: 'resident',
  status: 'active',
  phone: null,
  avatarId: null,
  avatarUrl: null,
  unitId: '00000000-0000-4000-8000-0000000000a1',
  unitLabel: '12B',
  unitFloor: 12,
  isUnitVisible: false,
  mutedCategories: [],
  createdAt: '2026-06-01T12:00:00.000Z',
  building: BUILDING,
};

export const STAFF = {
  ...RESIDENT,
  id: '00000000-0000-4000-8000-000000000002',
  email: 'luis@example.com',
  name: 'Luis Ortega',
  role: 'staff',
  unitId: null,
  unitLabel: null,
  unitFloor: null,
};

export const MANAGER = {
  ...STAFF,
  id: '00000000-0000-4000-8000-000000000003',
  email: 'dana@example.com',
  name: 'Dana Whitfield',
  role: 'manager',
};
