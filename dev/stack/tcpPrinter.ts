import { once } from 'node:events';
import { type AddressInfo, createServer, type Socket } from 'node:net';
import { type Paper, paperOf } from './paper';

const ASK_STATUS = Buffer.from([0x10, 0x04, 0x02]);
const ANSWERS = { ready: 0x12, dropping: 0x12, coverOpen: 0x16, outOfPaper: 0x32, silent: null };

/** An ESC/POS printer on this machine that keeps its paper. Set `state` to make it misbehave. */
export async function startTcpPrinter(port = 0) {
  const sockets = new Set<Socket>();
  const server = createServer(socket => {
    let received = Buffer.alloc(0);
    sockets.add(socket);
    socket.on('close', () => sockets.delete(socket)).on('error', () => {});
    socket.on('data', data => {
      received = Buffer.concat([received, data]);
      const hasJob = received.length > ASK_STATUS.length;
      if (hasJob && printer.state === 'dropping') {
        socket.destroy();
      } else if (received.subarray(-ASK_STATUS.length).equals(ASK_STATUS)) {
        if (hasJob) {
          printer.papers.push(paperOf(received));
        }
        received = Buffer.alloc(0);
        const answer = ANSWERS[printer.state];
        if (answer) {
          socket.write(Uint8Array.of(answer));
        }
      }
    });
  });
  await once(server.listen(port, '127.0.0.1'), 'listening');

  const printer = {
    host: '127.0.0.1',
    port: (server.address() as AddressInfo).port,
    state: 'ready' as keyof typeof ANSWERS,
    papers: [] as Paper[],
    stop() {
      sockets.forEach(socket => socket.destroy());
      return new Promise(resolve => server.close(resolve));
    },
  };
  return printer;
}

export type TcpPrinter = Awaited<ReturnType<typeof startTcpPrinter>>;
