import { addPhotos, deletePhoto, type PhotoStage } from '@baytill/domain';
import { readAlbum } from '../../storage/queries/orders';
import type { AppThunk } from '../types';
import { commit } from './commit';

/** `uris` are a picker's temporary files. */
export const attachPhotos =
  (orderId: string, stage: PhotoStage, uris: readonly string[]): AppThunk =>
  async (dispatch, _getState, { shop }) => {
    if (uris.length > 0) {
      await shop!.photos.add(uris, ids =>
        dispatch(commit(async (ctx, { read }) => addPhotos(ctx, await readAlbum(read, orderId), stage, ids))),
      );
    }
  };

export const discardPhoto =
  (orderId: string, id: string): AppThunk =>
  async (dispatch, _getState, { shop }) => {
    await dispatch(commit(async (ctx, { read }) => deletePhoto(ctx, await readAlbum(read, orderId), id)));
    await shop!.photos.tidy();
  };

export const openPicture =
  (id: string): AppThunk<Promise<string>> =>
  (_dispatch, _getState, { shop }) =>
    shop!.photos.open(id);

export const retryPhotos =
  (): AppThunk =>
  (_dispatch, _getState, { shop }) =>
    shop!.photos.retry();
