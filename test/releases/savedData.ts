import { readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { gunzipSync, gzipSync } from 'node:zlib';

export const SAVED_PIN = '2580';

export const dumpOf = (release: string) => path.join(__dirname, release, 'server.dump');
const deviceOf = (release: string) => path.join(__dirname, release, 'device.json.gz');

export const readDevice = (release: string) => JSON.parse(gunzipSync(readFileSync(deviceOf(release))).toString());
export const writeDevice = (release: string, saved: object) =>
  writeFileSync(deviceOf(release), gzipSync(JSON.stringify(saved)));
