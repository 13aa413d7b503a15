import { readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { gunzipSync, gzipSync } from 'node:zlib';
import type { Backend } from '../../dev/stack/startBackend';
import { createHttp } from '../../src/services/http';
import { httpTransport } from '../../src/sync/transport';
import { Clerk } from '../support/memoryShop';

export const SAVED_PHONE = { id: 'saved', installationId: 'saved', name: 'Saved phone' };

export const dumpOf = (release: string) => path.join(__dirname, release, 'server.dump');
const deviceOf = (release: string) => path.join(__dirname, release, 'device.json.gz');

export const readDevice = (release: string) => JSON.parse(gunzipSync(readFileSync(deviceOf(release))).toString());
export const writeDevice = (release: string, saved: object) =>
  writeFileSync(deviceOf(release), gzipSync(JSON.stringify(saved)));

export const phoneOn = ({ serverUrl }: Backend) =>
  new Clerk(httpTransport(createHttp({ serverAddress: () => serverUrl })));
