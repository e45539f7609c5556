export function buildNotification(overrides = {}) {
  return {
    id: 'notification-1',
    category: 'visitors',
    title: 'Jordan Lee has arrived',
    body: 'Checked in at the front desk.',
    targetType: 'visitor',
    targetId: 'visitor-1',
    shouldAlert: true,
    createdAt: '2027-01-08T17:00:00.000Z',
    readAt: null,
    ...overrides,
  };
}
