import { captureException, init, setTags } from '@sentry/react-native';
import type { CrashReporter } from '../devices/CrashReporter';
import { CRASH_OPTIONS } from './crashOptions';

/** Without a DSN Sentry is never started, and its calls do nothing. */
export function createCrashReporter(dsn: string | undefined): CrashReporter {
  if (dsn) {
    init({ dsn, ...CRASH_OPTIONS });
  }
  return {
    identify: ({ shopId, role }) => setTags({ shopId, role }),
    report: (error, source) => captureException(error, { tags: { source } }),
  };
}
