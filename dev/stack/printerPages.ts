import type { RequestListener } from 'node:http';
import { connect } from 'node:net';
import { buffer } from 'node:stream/consumers';
import { createElement as h } from 'react';
import { renderToStaticMarkup } from 'react-dom/server';
import { PRINTER_OFFLINE, PrinterUnanswered } from '../../src/devices/ReceiptPrinter';
import { socketPrinters } from '../../src/devices/socketPrinters';
import type { Paper } from './paper';
import type { TcpPrinter } from './tcpPrinter';

const LOOPBACK = '127.0.0.1';

/**
 * Prints for the preview, with the phone's own logic over Node's sockets. It serves only
 * the preview's page, and treats any address but this machine's as offline without trying it.
 */
export function printBridge(printerAt = socketPrinters(address => connect(address))): RequestListener {
  return async (request, response) => {
    const query = new URL(request.url!, 'http://localhost').searchParams;
    try {
      if (
        request.headers['sec-fetch-site'] !== 'same-origin' ||
        ![LOOPBACK, 'localhost'].includes(query.get('host')!)
      ) {
        throw new Error(PRINTER_OFFLINE);
      }
      const printer = printerAt({ host: LOOPBACK, port: Number(query.get('port')) });
      await printer.print(await buffer(request), { mute: query.get('mute') === 'true' });
      response.end();
    } catch (error) {
      const status = error instanceof PrinterUnanswered ? 504 : 502;
      response.writeHead(status, { 'content-type': 'text/plain; charset=utf-8' }).end((error as Error).message);
    }
  };
}

const SHEET = { width: 'fit-content', margin: '16px 0', padding: 20, background: 'white' };

const sheet = ({ lines, drawerOpened }: Paper, key: number) =>
  h(
    'pre',
    { key, style: SHEET },
    drawerOpened && h('mark', null, 'The drawer opened'),
    lines.map(({ text, bold, tall }, at) =>
      h(
        'div',
        { key: at, style: { fontWeight: bold ? 700 : 400, ...(tall && { scale: '1 2', margin: '0.6em 0' }) } },
        text || ' ',
      ),
    ),
  );

/** What the local printer has printed, newest first. */
export const paperPage =
  ({ host, port, papers }: TcpPrinter): RequestListener =>
  (_, response) => {
    const page = h(
      'body',
      { style: { fontFamily: 'sans-serif', background: '#E5E7EB' } },
      h('h1', null, 'Printed paper'),
      h('p', null, `In Settings, Printer, enter ${host} and port ${port}. This printer is an Epson.`),
      papers.map(sheet).reverse(),
    );
    response
      .writeHead(200, { 'content-type': 'text/html; charset=utf-8', refresh: '3' })
      .end(renderToStaticMarkup(page));
  };
