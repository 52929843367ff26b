import { addBreadcrumb, captureException, init } from '@sentry/react-native';
import type { ErrorReporter } from './error-reporter';

const FAILED_REQUEST_CATEGORY = 'failed-request';

/** UUIDs and station codes, which an error message can quote. */
const RIDER_DATA_PATTERN = /[\da-f]{8}(-[\da-f]{4}){3}-[\da-f]{12}|\b[A-Z]\d\d\b/gi;

/** Starts Sentry for unhandled JavaScript errors, with failed requests as the only breadcrumbs. */
export function createSentryErrorReporter(dsn: string): ErrorReporter {
  init({
    dsn,
    // The native SDKs attach an installation id and request URLs to their events, which bypass the filters below.
    enableNative: false,
    enableAutoSessionTracking: false,
    sendClientReports: false,
    // The default breadcrumbs hold request URLs and console output.
    beforeBreadcrumb: breadcrumb => (breadcrumb.category === FAILED_REQUEST_CATEGORY ? breadcrumb : null),
    beforeSend: event => {
      // `extra` holds the properties of a thrown object.
      delete event.extra;
      for (const exception of event.exception?.values ?? []) {
        exception.value = exception.value?.replace(RIDER_DATA_PATTERN, '[redacted]');
      }
      return event;
    },
  });
  return {
    reportError: error => captureException(error),
    recordFailedRequest: request =>
      addBreadcrumb({ category: FAILED_REQUEST_CATEGORY, level: 'warning', data: request }),
  };
}
