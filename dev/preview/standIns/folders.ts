import type { Folder } from '../../../src/devices/Folder';

const base64Of = (file: Blob) =>
  new Promise<string>((resolve, reject) => {
    const reader = new FileReader();
    reader.onload = () => resolve(String(reader.result).split(',')[1]!);
    reader.onerror = () => reject(reader.error);
    reader.readAsDataURL(file);
  });

/** A folder in the browser's private file system. */
export function openFolder(folderName: string): Folder {
  const root = navigator.storage.getDirectory().then(top => top.getDirectoryHandle(folderName, { create: true }));
  const open = async (name: string) => (await (await root).getFileHandle(name)).getFile();

  async function adopt(uri: string, name: string) {
    const { body } = await fetch(uri);
    await body!.pipeTo(await (await (await root).getFileHandle(name, { create: true })).createWritable());
  }

  return {
    async list() {
      const files: (File | File[])[] = [];
      for await (const name of (await root).keys()) {
        // The browser lists its own scratch file while it writes one.
        files.push(await open(name).catch(() => []));
      }
      return files.flat().map(({ name, size, lastModified }) => ({ name, bytes: size, savedAt: lastModified }));
    },
    adopt,
    write: (name, contents) => adopt(`data:;base64,${contents}`, name),
    read: name => open(name).then(base64Of),
    remove: async name => (await root).removeEntry(name),
    locate: name => open(name).then(URL.createObjectURL, () => null),
  };
}
