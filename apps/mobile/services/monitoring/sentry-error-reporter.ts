import { addBreadcrumb, captureException, init, type ErrorEvent } from '@sentry/react-native';
import type { ErrorReporter } from './error-reporter';

const FAILED_REQUEST_CATEGORY = 'failed-request';

/** Keeps each error's type and stack trace. Its message and properties can quote any value, such as a trip's name. */
function removeErrorText(event: ErrorEvent): ErrorEvent {
  delete event.message;
  delete event.extra;
  for (const exception of event.exception?.values ?? []) exception.value = '[redacted]';
  return event;
}

/** Starts Sentry for unhandled JavaScript errors, with failed requests as the only breadcrumbs. */
export function createSentryErrorReporter(dsn: string): ErrorReporter {
  init({
    dsn,
    // The native SDKs attach an installation id and request URLs to their events, which bypass the filters below.
    enableNative: false,
    enableNativeNagger: false,
    enableAutoSessionTracking: false,
    sendClientReports: false,
    // The default breadcrumbs hold request URLs and console output.
    beforeBreadcrumb: breadcrumb => (breadcrumb.category === FAILED_REQUEST_CATEGORY ? breadcrumb : null),
    beforeSend: removeErrorText,
  });
  return {
    reportError: error => captureException(error),
    recordFailedRequest: request =>
      addBreadcrumb({ category: FAILED_REQUEST_CATEGORY, level: 'warning', data: request }),
  };
}
