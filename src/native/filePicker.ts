import { errorCodes, isErrorWithCode, pick, types } from '@react-native-documents/picker';
import type { FilePicker } from '../devices/FilePicker';

export const filePicker: FilePicker = {
  async pickSpreadsheet() {
    try {
      // Mail apps and drives give a CSV all sorts of types, so a filter would grey out good files.
      const [{ uri, name, size }] = await pick({ type: types.allFiles });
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
