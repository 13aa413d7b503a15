import type { ImportChoices, ImportKind, ImportPreview, ImportProgress } from '@baytill/domain';
import type { PickedFile } from '../devices/FilePicker';
import { backend } from './backend';
import type { Call } from './http';

export interface ImportUpload extends ImportChoices {
  kind: ImportKind;
  file: PickedFile;
}

/** The largest file, on a slow line. */
const UPLOAD_TIMEOUT_MS = 180_000;

function upload(url: string, { kind, file, columns, recount }: ImportUpload): Call {
  const data = new FormData();
  file.attachTo(data, 'file');
  const pairs = columns && Object.entries(columns).map(pair => pair.join(':'));
  return {
    method: 'POST',
    url,
    params: { kind, columns: pairs?.join(), recount },
    data,
    headers: { 'Content-Type': 'multipart/form-data' },
    timeout: UPLOAD_TIMEOUT_MS,
  };
}

export const { usePreviewImportMutation, useStartImportMutation, useImportProgressQuery } = backend.injectEndpoints({
  endpoints: build => ({
    previewImport: build.mutation<ImportPreview, ImportUpload>({ query: sent => upload('/imports/preview', sent) }),
    startImport: build.mutation<ImportProgress, ImportUpload>({ query: sent => upload('/imports', sent) }),
    importProgress: build.query<ImportProgress, string>({ query: id => ({ url: `/imports/${id}` }) }),
  }),
});
