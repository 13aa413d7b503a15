import type { Network } from '../devices/basics';

const FIRST_WAIT_MS = 1_000;
const LONGEST_WAIT_MS = 60_000;

/** Listens for the server's word that there is something to pull. Nothing depends on it: the worker's timer covers a gap. */
export class LiveUpdates {
  private socket: WebSocket | undefined;
  private timer: ReturnType<typeof setTimeout> | undefined;
  private failures = 0;

  constructor(
    private readonly network: Pick<Network, 'openSocket'>,
    private readonly token: () => string | undefined,
    private readonly onNudge: () => void,
  ) {}

  /** Replaces any socket, as one that has lived through an outage may be dead without saying so. */
  connect(): void {
    this.stop();
    const socket = this.network.openSocket('/sync/live');
    this.socket = socket;
    socket.onopen = () => socket.send(JSON.stringify({ token: this.token() }));
    socket.onmessage = () => {
      this.failures = 0;
      this.onNudge();
    };
    socket.onclose = () => {
      this.timer = setTimeout(() => this.connect(), Math.min(LONGEST_WAIT_MS, FIRST_WAIT_MS * 2 ** this.failures++));
    };
  }

  stop(): void {
    clearTimeout(this.timer);
    if (this.socket) {
      Object.assign(this.socket, { onopen: null, onmessage: null, onclose: null }).close();
      this.socket = undefined;
    }
  }
}
