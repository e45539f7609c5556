import { fireEvent, screen } from '@testing-library/react-native';
import { buildPage } from '../../../test/fakeBackend';
import { renderApp } from '../../../test/renderApp';
import { MANAGER } from '../../../test/userFixtures';

describe('AuditLogScreen', () => {
  it('filters the audit log by category', async () => {
    const entry = {
      id: 'entry-1',
      action: 'keycard.revoked',
      actorName: 'Dana',
      subjectName: 'Maya',
      createdAt: new Date(),
    };
    const routes = {
      'GET /audit-entries': ({ query }) => buildPage(query.category === 'keycard' ? [entry] : []),
    };
    await renderApp({ user: MANAGER, screenName: 'AuditLog', routes });

    fireEvent.press(await screen.findByRole('tab', { name: 'Key cards' }));

    expect(await screen.findByText('Dana revoked Maya’s key card')).toBeVisible();
  });
});
