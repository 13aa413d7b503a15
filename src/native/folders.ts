import {
  CachesDirectoryPath,
  DocumentDirectoryPath,
  exists,
  mkdir,
  moveFile,
  readDir,
  readFile,
  unlink,
  writeFile,
} from '@dr.pogodin/react-native-fs';
import type { Folder } from '../devices/Folder';

export function openFolder(folderName: string): Folder {
  const root = `${DocumentDirectoryPath}/${folderName}`;
  const pathOf = (name: string) => `${root}/${name}`;
  const create = () => mkdir(root, { NSURLIsExcludedFromBackupKey: true });

  async function adopt(from: string, name: string) {
    await create();
    await moveFile(from, pathOf(name));
  }

  return {
    async list() {
      await create();
      return (await readDir(root)).map(({ name, size, mtime }) => ({ name, bytes: size, savedAt: Number(mtime) }));
    },
    adopt,
    async write(name, contents) {
      const draft = `${CachesDirectoryPath}/${name}`;
      await writeFile(draft, contents, 'base64');
      await adopt(draft, name);
    },
    read: name => readFile(pathOf(name), 'base64'),
    remove: name => unlink(pathOf(name)),
    locate: async name => ((await exists(pathOf(name))) ? `file://${pathOf(name)}` : null),
  };
}
