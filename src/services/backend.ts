import { type BaseQueryFn, createApi } from '@reduxjs/toolkit/query/react';
import { type Call, type Http, RequestError } from './http';

/** A RequestError as the store holds it. */
export interface CallFailure {
  name: string;
  message: string;
  status?: number;
}

export const isUnreachable = (error: unknown) =>
  (error as CallFailure | undefined)?.name === 'RequestError' && !(error as CallFailure).status;

/** What the store must hand its thunks for these calls to work. */
export interface BackendAccess {
  /** Sends the signed-in user's token, and ends their session on a 401. */
  call: Http;
}

const overAxios: BaseQueryFn<Call, unknown, CallFailure> = async (call, { extra }) => {
  try {
    return { data: await (extra as BackendAccess).call(call) };
  } catch (error) {
    if (error instanceof RequestError) {
      return { error: { name: error.name, message: error.message, status: error.status } };
    }
    throw error;
  }
};

/** Calls that need a connection. Each resource's file injects its own. Records come from the local store. */
export const backend = createApi({
  reducerPath: 'backend',
  baseQuery: overAxios,
  refetchOnMountOrArgChange: true,
  endpoints: () => ({}),
});
