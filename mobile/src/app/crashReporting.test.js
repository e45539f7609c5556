import { init } from '@sentry/react-native';
import { startCrashReporting } from './crashReporting';

describe('startCrashReporting', () => {
  it('leaves Sentry off without a dsn', () => {
    startCrashReporting(undefined);

    expect(init).not.toHaveBeenCalled();
  });

  it('starts Sentry with no breadcrumbs', () => {
    startCrashReporting('https://key@sentry.example/1');

    expect(init).toHaveBeenCalledWith({
      dsn: 'https://key@sentry.example/1',
      sendDefaultPii: false,
      maxBreadcrumbs: 0,
    });
  });
});
