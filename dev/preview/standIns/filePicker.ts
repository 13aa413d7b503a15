import type { FilePicker } from '../../../src/devices/FilePicker';

export const filePicker: FilePicker = {
  pickSpreadsheet: () =>
    new Promise(resolve => {
      const input = Object.assign(document.createElement('input'), { type: 'file' });
      input.oncancel = () => resolve(null);
      input.onchange = () => {
        const file = input.files![0]!;
        resolve({ name: file.name, size: file.size, attachTo: (form, field) => form.append(field, file) });
      };
      input.click();
    }),
};
