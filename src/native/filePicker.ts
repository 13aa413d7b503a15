import { IMPORT_LIMITS } from '@baytill/domain';
import { errorCodes, isErrorWithCode, keepLocalCopy, pick, types } from '@react-native-documents/picker';
import type { FilePicker } from '../devices/FilePicker';

/** iOS may clear a picked file away before Confirm, and Android misjudges the length of one that a drive streams. */
async function ownCopy(uri: string): Promise<string> {
  const [copy] = await keepLocalCopy({ files: [{ uri, fileName: 'sheet.bin' }], destination: 'cachesDirectory' });
  if (copy.status === 'error') {
    throw new Error('That file is empty or could not be read. Save it to this device, and choose it again.');
  }
  return copy.localUri;
}

export const filePicker: FilePicker = {
  async pickSpreadsheet() {
    try {
      // Mail apps and drives give a CSV all sorts of types, so a filter would grey out good files.
      const [{ uri: picked, name, size }] = await pick({ type: types.allFiles });
      // One that is too large is never sent.
      const uri = (size ?? 0) > IMPORT_LIMITS.bytes ? picked : await ownCopy(picked);
      return {
        name: name ?? 'Your file',
        size,
        attachTo: (form, field) => form.append(field, { uri, name: 'sheet', type: 'application/octet-stream' }),
      };
    } catch (error) {
      if (isErrorWithCode(error) && error.code === errorCodes.OPERATION_CANCELED) {
        return null;
      }
      throw error;
    }
  },
};
