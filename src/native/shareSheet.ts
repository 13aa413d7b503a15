import {
  CachesDirectoryPath,
  downloadFile,
  type DownloadResultT,
  mkdir,
  readDir,
  unlink,
} from '@dr.pogodin/react-native-fs';
import Share, { type ShareOptions } from 'react-native-share';
import type { ShareSheet } from '../devices/ShareSheet';

// On Android, react-native-share can offer only what is in the cache.
const FOLDER = `${CachesDirectoryPath}/shared`;
/** The chosen app reads a file after the sheet has closed, so it stays a while. */
const KEPT_MS = 3_600_000;
const PATIENCE = { connectionTimeout: 15_000, readTimeout: 60_000 };

async function offer(options: ShareOptions): Promise<void> {
  await Share.open({ ...options, failOnCancel: false });
}

/** Each download has a folder, named by its time. */
async function removeOldDownloads(): Promise<void> {
  const old = (await readDir(FOLDER)).filter(({ name }) => Math.abs(Date.now() - Number(name)) > KEPT_MS);
  await Promise.all(old.map(({ path }) => unlink(path)));
}

export const shareSheet: ShareSheet = {
  shareText: message => offer({ message }),

  async download({ url, headers, name, type }) {
    const folder = `${FOLDER}/${Date.now()}`;
    const toFile = `${folder}/${name}`;
    await mkdir(folder);
    await removeOldDownloads();
    const { statusCode, body } = await new Promise<DownloadResultT>((resolve, reject) => {
      // On iOS a download that is cut, and could be resumed, never settles.
      const options = { fromUrl: url, toFile, headers, cacheable: false, resumable: reject, ...PATIENCE };
      downloadFile(options).promise.then(resolve, reject);
    });
    return { status: statusCode, body, share: () => offer({ url: encodeURI(`file://${toFile}`), type }) };
  },
};
