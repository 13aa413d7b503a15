import type { Network } from '../devices/basics';

const FIRST_WAIT_MS = 1_000;

interface SocketPlan {
  path: string;
  /** Sent as the first message of each connection. */
  token(): string | undefined;
  onMessage(text: string): void;
  onClose?(code: number | undefined): void;
  /** The longest wait between tries. */
  longestWaitMs: number;
  /** A socket that says nothing for this long is taken for dead. */
  silenceMs?: number;
}

/** A WebSocket to the server that comes back by itself. What is sent while it is down is dropped. */
export function keepSocket(network: Pick<Network, 'openSocket' | 'onChange'>, plan: SocketPlan) {
  let socket: WebSocket | undefined;
  let timer: ReturnType<typeof setTimeout> | undefined;
  let failures = 0;
  let accepted = false;

  function connectIn(ms: number | undefined) {
    clearTimeout(timer);
    timer = ms === undefined ? undefined : setTimeout(connect, ms);
  }

  function drop() {
    clearTimeout(timer);
    accepted = false;
    if (socket) {
      Object.assign(socket, { onopen: null, onmessage: null, onclose: null }).close();
    }
  }

  function connect() {
    drop();
    connectIn(plan.silenceMs);
    socket = network.openSocket(plan.path);
    socket.onopen = () => socket?.send(JSON.stringify({ token: plan.token() }));
    socket.onmessage = ({ data }) => {
      [failures, accepted] = [0, true];
      connectIn(plan.silenceMs);
      plan.onMessage(data);
    };
    socket.onclose = ({ code }) => {
      accepted = false;
      connectIn(Math.min(plan.longestWaitMs, FIRST_WAIT_MS * 2 ** failures++));
      plan.onClose?.(code);
    };
  }

  connect();
  // A socket that has lived through a change of network may be dead without saying so.
  const stopListening = network.onChange(connect);
  return {
    send: (text: string) => accepted && socket?.send(text),
    stop() {
      stopListening();
      drop();
    },
  };
}
