import axios, { type AxiosRequestConfig, isAxiosError } from 'axios';
import type { Network } from '../devices/basics';

/** A request that failed. `status` is absent when the server was not reached. */
export class RequestError extends Error {
  readonly status: number | undefined;

  constructor(message: string, status?: number) {
    super(message);
    this.name = 'RequestError';
    this.status = status;
  }
}

export type Call = AxiosRequestConfig & { url: string; token?: string };
export type Http = <Reply>(call: Call) => Promise<Reply>;

const TIMEOUT_MS = 30_000;

export const createHttp =
  (network: Pick<Network, 'serverAddress'>): Http =>
  async ({ token, headers, ...call }) => {
    try {
      const response = await axios.request({
        baseURL: network.serverAddress(),
        timeout: TIMEOUT_MS,
        headers: { ...headers, ...(token && { Authorization: `Bearer ${token}` }) },
        ...call,
      });
      return response.data;
    } catch (error) {
      if (!isAxiosError<{ message?: string }>(error)) {
        throw error;
      }
      const { response } = error;
      throw response
        ? new RequestError(
            response.data?.message ?? `The server answered with error ${response.status}.`,
            response.status,
          )
        : new RequestError('No connection to the server. Connect and try again.');
    }
  };
