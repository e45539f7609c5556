import { init as initializeSentry } from '@sentry/react-native';

/** Does nothing without a `dsn`. */
export function startCrashReporting(dsn) {
  if (!dsn) {
    return;
  }
  // Breadcrumbs record URLs, console output and control labels, which can hold pass codes and message text.
  initializeSentry({ dsn, sendDefaultPii: false, maxBreadcrumbs: 0 });
}
