import { screen } from '@testing-library/react-native';
import { renderIdleApp } from '../../test/idleApp';
import { buildCredential } from '../../test/keyCardFixtures';
import { openScreen, restartApp } from '../../test/renderApp';
import { buildUpdate } from '../../test/updateFixtures';

const UPDATE = buildUpdate();

describe('a cold start while every request stays pending', () => {
  beforeEach(async () => {
    const routes = { 'GET /home': { updates: [UPDATE] }, 'GET /keycard': buildCredential() };
    const app = await renderIdleApp({ routes });
    for (const { route } of app.backend.listRequests()) {
      app.backend.setRoute(route, () => new Promise(() => {}));
    }
    await restartApp(app);
  });

  it('draws the cached Home in its first render', () => {
    expect(screen.getByText(UPDATE.title)).toBeOnTheScreen();
  });

  it('draws the key card before any request has timed out', async () => {
    openScreen('KeyCard');

    await screen.findByLabelText('Key card QR code');
    expect(screen.queryByText('Offline')).toBeNull();
  });
});
