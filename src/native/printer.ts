import clone from '@ungap/structured-clone';
import TcpSocket from 'react-native-tcp-socket';
import { PRINTER_PATIENCE_MS, socketPrinters } from '../devices/socketPrinters';

// The receipt encoder calls this, and Hermes lacks it.
if (!('structuredClone' in globalThis)) {
  Object.assign(globalThis, { structuredClone: clone });
}

// Without its own timeout, a connection to a dead address holds one of Android's two socket threads for minutes.
export const printer = socketPrinters(address =>
  TcpSocket.createConnection({ ...address, connectTimeout: PRINTER_PATIENCE_MS }, () => {}),
);
