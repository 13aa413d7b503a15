import type { Role } from '@baytill/domain';

/** All that a report may say about who met the error. */
export interface ReportTags {
  shopId?: string;
  role?: Role;
}

/** Also hears of unhandled errors by itself. No call waits for the network. */
export interface CrashReporter {
  identify(tags: ReportTags): void;
  report(error: unknown, source: 'screen' | 'sync'): void;
}
