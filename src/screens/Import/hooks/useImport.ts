import { FILE_TOO_LARGE, IMPORT_LIMITS, type ImportChoices, type ImportKind } from '@baytill/domain';
import { useState } from 'react';
import { useDevices } from '../../../devices/useDevices';
import { useAppDispatch } from '../../../redux/hooks';
import { syncNow } from '../../../redux/thunks/sync';
import { type ImportUpload, usePreviewImportMutation, useStartImportMutation } from '../../../services/importService';

/** One file's way from being picked, through its preview, to Confirm. */
export function useImport(kind: ImportKind) {
  const dispatch = useAppDispatch();
  const { filePicker } = useDevices();
  const [askPreview, { data: preview, reset: dropPreview }] = usePreviewImportMutation();
  const [start, { data: begun, reset: dropBegun }] = useStartImportMutation();
  const [upload, setUpload] = useState<ImportUpload>();
  const [failure, setFailure] = useState<unknown>();

  function show(next?: ImportUpload) {
    dropPreview();
    dropBegun();
    setFailure(undefined);
    setUpload(next);
  }

  async function read(next: ImportUpload) {
    show(next);
    if ((next.file.size ?? 0) > IMPORT_LIMITS.bytes) {
      return setFailure(FILE_TOO_LARGE);
    }
    // The file is compared with what the server has, so it must first have all that this device does.
    await dispatch(syncNow());
    await askPreview(next).unwrap().catch(setFailure);
  }

  return {
    upload,
    preview,
    begun,
    failure,
    async pickFile() {
      const file = await filePicker.pickSpreadsheet();
      return file && read({ kind, file });
    },
    readAgain: (choices?: ImportChoices) => read({ ...upload!, ...choices }),
    confirm: () => start(upload!).unwrap(),
    startOver: () => show(),
  };
}

export type Importing = ReturnType<typeof useImport>;
