import { isUnreachable } from '../services/backend';

const FIRST_BACKOFF_MS = 5_000;
const LONGEST_BACKOFF_MS = 300_000;
/** Covers a nudge from the server that never came. */
const POLL_MS = 60_000;

export interface WorkerStatus {
  syncing: boolean;
  /** The last round did not reach the server, or could not finish. */
  offline: boolean;
  problem?: string;
}

export interface WorkerHooks {
  round(): Promise<void>;
  onStatus(status: WorkerStatus): void;
  onFailure(error: unknown): void;
}

/** Decides when to sync: one round at a time, on demand and on a timer that backs off after failures. */
export class SyncWorker {
  private failures = 0;
  private status: WorkerStatus = { syncing: false, offline: false };
  private timer: ReturnType<typeof setTimeout> | undefined;
  private running: Promise<void> | undefined;
  private again = false;
  private stopped = false;

  constructor(private readonly hooks: WorkerHooks) {}

  /** There is something new to send. A device that is backing off keeps to its timer. */
  changed(): void {
    if (this.failures === 0) {
      this.wake();
    }
  }

  /** Syncs now, or straight after the round in progress. Never rejects. */
  wake(): Promise<void> {
    this.again = true;
    this.running ??= Promise.resolve().then(() => this.run());
    return this.running;
  }

  stop(): void {
    this.stopped = true;
    clearTimeout(this.timer);
  }

  private async run(): Promise<void> {
    clearTimeout(this.timer);
    while (this.again && !this.stopped) {
      this.again = false;
      this.report({ ...this.status, syncing: true });
      try {
        await this.hooks.round();
        this.failures = 0;
        this.report({ syncing: false, offline: false });
      } catch (error) {
        this.failures += 1;
        this.report({
          syncing: false,
          offline: true,
          problem: isUnreachable(error) ? undefined : (error as Error).message,
        });
        if (!this.stopped) {
          this.hooks.onFailure(error);
        }
      }
    }
    this.running = undefined;
    if (!this.stopped) {
      const wait =
        this.failures === 0 ? POLL_MS : Math.min(LONGEST_BACKOFF_MS, FIRST_BACKOFF_MS * 2 ** (this.failures - 1));
      this.timer = setTimeout(() => this.wake(), wait);
    }
  }

  private report(status: WorkerStatus): void {
    this.status = status;
    if (!this.stopped) {
      this.hooks.onStatus(status);
    }
  }
}
